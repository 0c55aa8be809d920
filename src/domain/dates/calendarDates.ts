import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

/** The local calendar date, `YYYY-MM-DD`, of a `Date` or an ISO timestamp. */
export function toCalendarDate(instant: Date | string): string {
  return format(new Date(instant), 'yyyy-MM-dd');
}

/** Local midnight of `date`. `new Date(date)` would give midnight in UTC. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function formatDayAndMonth(date: string): string {
  return format(parseCalendarDate(date), 'd MMM');
}

/** Formats `date` as "14 Jan", or as "14 Jan 2026" when its year is not the year of `today`. */
export function formatCalendarDate(date: string, today: string): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatDayAndMonth(date) : `${formatDayAndMonth(date)} ${year}`;
}

/** Formats `date` as "Thu 14 Jan". */
export function formatCalendarDateWithWeekday(date: string, today: string): string {
  return `${format(parseCalendarDate(date), 'EEE')} ${formatCalendarDate(date, today)}`;
}

export function getMillisecondsUntilMidnight(now: Date): number {
  return startOfDay(addDays(now, 1)).getTime() - now.getTime();
}

/** Moves `timestamp` to `date` and keeps its local time of day. */
export function replaceCalendarDate(timestamp: string, date: string): string {
  const dayCount = countCalendarDays(toCalendarDate(timestamp), date);
  return addDays(new Date(timestamp), dayCount).toISOString();
}
