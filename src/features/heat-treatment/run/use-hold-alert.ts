import { useEffect } from 'react';
import { createScreenStore } from '../../../context/screen-store';
import { useServices } from '../../../context/services-context';
import { getHoldTimer, getStepPhase } from '../../../domain/heat-treatment/hold-timer';
import type { RunStep } from '../../../domain/heat-treatment/run-step';

/** The end of a hold vibrates once a second for this long. */
const END_ALERT_DURATION_MS = 10_000;

/** The last alert of each run, by run id: the tabs and a run's screen watch the same hold. */
const useLastAlerts = createScreenStore<Record<string, string>>({});

/** Vibrates when the hold enters its last minute and when it ends. */
export function useHoldAlert(runId: string, runStep: RunStep, currentTime: number): void {
  const { playHaptic } = useServices();
  const alertKey = getAlertKey(runStep, currentTime);
  useEffect(() => {
    if (alertKey === null || useLastAlerts.getState()[runId] === alertKey) return;
    useLastAlerts.setState({ [runId]: alertKey });
    playHaptic('warning');
  }, [runId, alertKey, playHaptic]);
}

/** Returns a value that changes whenever a vibration is due, or null while none is. */
function getAlertKey(runStep: RunStep, currentTime: number): string | null {
  const timer = getHoldTimer(runStep);
  const phase = getStepPhase(runStep, currentTime);
  if (timer === null || phase === 'holding') return null;
  if (phase === 'last_minute') return `${timer.endsAt}:warning`;
  return `${timer.endsAt}:${Math.min(currentTime - timer.endsAt, END_ALERT_DURATION_MS)}`;
}
