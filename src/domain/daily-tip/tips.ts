import { addDays } from 'date-fns/addDays';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import tips from '../content/tips.json';
import type { ContentLink } from '../content-link';
import type { ContentTopic } from '../content-topic';
import { getLocalDate, getLocalNoon, type LocalDate } from '../local-date';

const RECENT_DAY_OFFSETS = [-1, -2, -3];

export type Tip = {
  id: string;
  topic: ContentTopic;
  title: string;
  /** Holds unit markup and term links. */
  body: string;
  links: ContentLink[];
};

/** Ordered so that consecutive days have different topics. The content tests validate the file. */
export const TIPS = tips as Tip[];

export function getDailyTip(date: LocalDate): Tip {
  const tip = TIPS[getDayOfYear(getLocalNoon(date)) % TIPS.length];
  if (!tip) throw new Error(`No tip for date=${date}`);
  return tip;
}

/** Returns the dates before `today` whose tips can still be read, latest first. */
export function listRecentTipDates(today: LocalDate): LocalDate[] {
  return RECENT_DAY_OFFSETS.map((dayOffset) =>
    getLocalDate(addDays(getLocalNoon(today), dayOffset)),
  );
}
