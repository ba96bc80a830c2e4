import { formatCount } from '../text';

export const RECORD_CATEGORIES = [
  'projects',
  'sessions',
  'heatTreatments',
  'photos',
  'recipes',
  'commissions',
  'shop',
  'lessons',
] as const;
export type RecordCategory = (typeof RECORD_CATEGORIES)[number];
export type RecordCounts = Record<RecordCategory, number>;

export const RECORD_CATEGORY_LABELS: Record<RecordCategory, string> = {
  projects: 'Pieces',
  sessions: 'Sessions',
  heatTreatments: 'Heat treatments',
  photos: 'Photos',
  recipes: 'Recipes',
  commissions: 'Quotes, payments',
  shop: 'Shop records',
  lessons: 'Lesson scores',
};

export const EMPTY_RECORD_COUNTS: RecordCounts = {
  projects: 0,
  sessions: 0,
  heatTreatments: 0,
  photos: 0,
  recipes: 0,
  commissions: 0,
  shop: 0,
  lessons: 0,
};

export function sumRecordCounts(counts: RecordCounts): number {
  return RECORD_CATEGORIES.reduce((total, category) => total + counts[category], 0);
}

/** Returns `replaces 2 pieces with 1`. */
export function describeReplacement(currentCounts: RecordCounts, nextCounts: RecordCounts): string {
  return `replaces ${formatCount(currentCounts.projects, 'piece')} with ${nextCounts.projects}`;
}
