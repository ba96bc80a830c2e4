import { z } from 'zod';
import { countDaysBetween, type LocalDate, localDateSchema } from '../local-date';

export const tipStateSchema = z.object({
  lastViewedDate: localDateSchema,
  streakDays: z.int().positive(),
  bestStreakDays: z.int().positive(),
});
export type TipState = z.infer<typeof tipStateSchema>;

/** Returns the state after the tip is opened on `today`. `state` is null before the first view. */
export function applyTipView(state: TipState | null, today: LocalDate): TipState {
  if (state === null) return { lastViewedDate: today, streakDays: 1, bestStreakDays: 1 };

  const elapsedDays = countDaysBetween(state.lastViewedDate, today);
  // Travelling west can put the date back by one day; that day has already been counted.
  if (elapsedDays === 0 || elapsedDays === -1) return state;
  // Further back is a corrected clock. Keeping the future date would freeze the streak until then.
  if (elapsedDays < -1) return { ...state, lastViewedDate: today };

  const streakDays = getCurrentStreakDays(state, today) + 1;
  return {
    lastViewedDate: today,
    streakDays,
    bestStreakDays: Math.max(state.bestStreakDays, streakDays),
  };
}

/** Returns 0 once a whole day has passed without a view. */
export function getCurrentStreakDays(state: TipState | null, today: LocalDate): number {
  if (state === null || countDaysBetween(state.lastViewedDate, today) > 1) return 0;
  return state.streakDays;
}
