import { addDays } from 'date-fns/addDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/**
 * The days of `month` in weeks from Monday, with null for a day of another month. Every month has
 * six weeks, so that the calendar's buttons keep their position from one month to the next.
 */
export function listMonthWeeks(month: Date): (Date | null)[][] {
  const firstMonday = startOfISOWeek(startOfMonth(month));
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = addDays(firstMonday, weekIndex * DAYS_PER_WEEK + dayIndex);
      return isSameMonth(day, month) ? day : null;
    }),
  );
}
