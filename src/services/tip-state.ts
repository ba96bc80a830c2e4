import { applyTipView, type TipState, tipStateSchema } from '../domain/daily-tip/tip-state';
import type { LocalDate } from '../domain/local-date';
import { type Preference, readPreference, writePreference } from './preferences';
import type { Services } from './services';

export const TIP_STATE_PREFERENCE: Preference<TipState> = {
  key: 'tipState',
  schema: tipStateSchema,
};

export function findTipState({ preferences }: Services): Promise<TipState | null> {
  return readPreference(preferences, TIP_STATE_PREFERENCE);
}

export async function recordTipView(services: Services, today: LocalDate): Promise<void> {
  const state = applyTipView(await findTipState(services), today);
  await writePreference(services.preferences, TIP_STATE_PREFERENCE, state);
}
