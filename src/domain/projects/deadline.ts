import { countDaysBetween, formatShortDate, type LocalDate } from '../local-date';
import { formatCount } from '../text';
import type { ProjectSummary } from './project';

export type DeadlineLabel = { text: string; isOverdue: boolean };

/** Returns null when the project has no deadline or is no longer being worked on. */
export function getDeadlineLabel(
  { deadline, status }: Pick<ProjectSummary, 'deadline' | 'status'>,
  today: LocalDate,
): DeadlineLabel | null {
  if (deadline === null || status === 'done' || status === 'abandoned') return null;
  if (deadline < today) {
    return {
      text: `${formatCount(countDaysBetween(deadline, today), 'day')} overdue`,
      isOverdue: true,
    };
  }
  return {
    text: deadline === today ? 'Due today' : `Due ${formatShortDate(deadline, today)}`,
    isOverdue: false,
  };
}
