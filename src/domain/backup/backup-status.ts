import { format } from 'date-fns/format';
import { countDaysBetween, getLocalDate, type LocalDate } from '../local-date';

const REMINDER_INTERVAL_DAYS = 30;

export type BackupStatus = {
  /** When the last export that the user confirmed as saved was made. */
  lastExportedAt: number | null;
  unexportedChangeCount: number;
  /** The latest of the first launch, an export, an import, an erase and a dismissal. */
  reminderResetAt: number | null;
};

export function isReminderDue(
  { unexportedChangeCount, reminderResetAt }: BackupStatus,
  today: LocalDate,
): boolean {
  if (unexportedChangeCount === 0 || reminderResetAt === null) return false;
  // The absolute value keeps a clock that was once set years ahead from silencing the reminder.
  return Math.abs(countDaysBetween(getLocalDate(reminderResetAt), today)) >= REMINDER_INTERVAL_DAYS;
}

/** Includes the time, which tells two backups of one day apart. */
export function formatBackupTime(instant: number): string {
  return format(instant, "d MMM yyyy 'at' HH:mm");
}
