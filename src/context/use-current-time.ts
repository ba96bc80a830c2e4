import { useSyncExternalStore } from 'react';
import { useServices } from './services-context';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns epoch milliseconds, truncated to a second. It re-renders each second: call it in a leaf component. */
export function useCurrentTime(): number {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () => Math.floor(getCurrentTime() / 1000) * 1000);
}
