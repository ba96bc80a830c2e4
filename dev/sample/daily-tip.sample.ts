import type { Services } from '../../src/services/services';
import { recordTipView } from '../../src/services/tip-state';
import { getOffsetDate } from './sample-time';

/** A streak of nine days, a missed day, then six days up to yesterday. */
const VIEW_DAY_OFFSETS = [-16, -15, -14, -13, -12, -11, -10, -9, -8, -6, -5, -4, -3, -2, -1];

export async function seedSample(services: Services): Promise<void> {
  for (const dayOffset of VIEW_DAY_OFFSETS) {
    await recordTipView(services, getOffsetDate(services, dayOffset));
  }
}
