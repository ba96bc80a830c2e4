import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar date in the phone's time zone, as `YYYY-MM-DD`. Compares correctly as a string. */
export type LocalDate = string;

export const localDateSchema = z.iso.date('Choose a date.');

export function getLocalDate(instant: Date | number): LocalDate {
  return format(instant, 'yyyy-MM-dd');
}

/** Noon stays on the same date across a daylight-saving change; midnight may not. */
export function getLocalNoon(date: LocalDate): Date {
  return parseISO(`${date}T12:00:00`);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(getLocalNoon(endDate), getLocalNoon(startDate));
}

export function formatFullDate(date: LocalDate): string {
  return format(getLocalNoon(date), 'd MMM yyyy');
}

export function formatDayAndMonth(date: LocalDate): string {
  return format(getLocalNoon(date), 'd MMM');
}

/** Returns `Today`, `22 Jan`, or `22 Jan 2025` outside the current year. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return isCurrentYear ? formatDayAndMonth(date) : formatFullDate(date);
}
