import type { RunStep } from './run-step';
import { HOLD_RULE } from './step';

export const MS_PER_MINUTE = 60_000;
export const WARNING_LEAD_MS = MS_PER_MINUTE;
const MIN_OVERRUN_TOLERANCE_MS = MS_PER_MINUTE;
const OVERRUN_TOLERANCE_RATIO = 0.05;

export type HoldTimer = { startedAt: number; endsAt: number };

/** In `overrun`, the end is so long past that only the user knows when the steel came out. */
export type StepPhase = 'untimed' | 'ready' | 'holding' | 'last_minute' | 'ended' | 'overrun';

export function isTimedStep({ step }: RunStep): boolean {
  return step.type !== 'quench' && (step.holdMinutes ?? 0) > 0;
}

/** Returns 0 for a step with no time. */
export function getPlannedDurationMs({ step }: RunStep): number {
  return step.type === 'quench' ? 0 : Math.round((step.holdMinutes ?? 0) * MS_PER_MINUTE);
}

/** Returns null unless the step's timer has started and the step has not ended. */
export function getHoldTimer(runStep: RunStep): HoldTimer | null {
  const { startedAt, endedAt } = runStep;
  if (startedAt === null || endedAt !== null) return null;
  return { startedAt, endsAt: startedAt + getPlannedDurationMs(runStep) };
}

export function getStepPhase(runStep: RunStep, currentTime: number): StepPhase {
  const timer = getHoldTimer(runStep);
  if (timer === null) return isTimedStep(runStep) ? 'ready' : 'untimed';
  const { startedAt, endsAt } = timer;
  if (currentTime < endsAt - WARNING_LEAD_MS) return 'holding';
  if (currentTime < endsAt) return 'last_minute';
  const toleranceMs = Math.max(
    MIN_OVERRUN_TOLERANCE_MS,
    (endsAt - startedAt) * OVERRUN_TOLERANCE_RATIO,
  );
  return currentTime <= endsAt + toleranceMs ? 'ended' : 'overrun';
}

/** Rounds to a tenth below ten minutes, else to a whole minute, within the limits of a record. */
export function getElapsedMinutes(startedAt: number, currentTime: number): number {
  const minutes = (currentTime - startedAt) / MS_PER_MINUTE;
  const roundedMinutes = minutes < 10 ? Math.round(minutes * 10) / 10 : Math.round(minutes);
  return Math.min(Math.max(roundedMinutes, HOLD_RULE.min), HOLD_RULE.max);
}
