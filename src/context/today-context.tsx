import { createContext, type ReactNode, use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalDate, type LocalDate } from '../domain/local-date';
import { useServices } from './services-context';

const POLL_INTERVAL_MS = 60_000;

const TodayContext = createContext<LocalDate | null>(null);

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Keeps the date current in an app that stays open, or suspended, past midnight. */
export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { getCurrentTime } = useServices();
  const today = useSyncExternalStore(subscribeToClock, () => getLocalDate(getCurrentTime()));
  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  const today = use(TodayContext);
  if (today === null) throw new Error('useToday requires a TodayProvider ancestor');
  return today;
}
