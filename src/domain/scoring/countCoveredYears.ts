import type { Entry } from '@/types/resume.types';

const MONTHS_PER_YEAR = 12;

/** Months since year 0. `end` is exclusive. */
interface MonthRange {
  start: number;
  end: number;
}

/** A date without a month is read as January, so "2014 – 2018" is four years. */
function getMonthIndex(date: string): number {
  const month = Number(date.slice('YYYY-'.length)) || 1;
  return parseInt(date, 10) * MONTHS_PER_YEAR + month - 1;
}

/** An entry without both dates covers no months. */
function getMonthRange({ startDate, endDate }: Entry, currentMonthEnd: number): MonthRange {
  if (!startDate || !endDate) return { start: 0, end: 0 };
  const start = getMonthIndex(startDate);
  if (endDate === 'present') return { start, end: currentMonthEnd };
  const end = getMonthIndex(endDate) + (endDate.includes('-') ? 1 : 0);
  return { start, end: Math.min(end, currentMonthEnd) };
}

/** Whole years that `jobs` cover up to `today`. Overlapping jobs count once. */
export function countCoveredYears(jobs: Entry[], today: Date): number {
  const currentMonthEnd = today.getFullYear() * MONTHS_PER_YEAR + today.getMonth() + 1;
  const ranges = jobs
    .map((entry) => getMonthRange(entry, currentMonthEnd))
    .filter(({ start, end }) => start < end)
    .sort((left, right) => left.start - right.start);

  let monthCount = 0;
  let coveredEnd = 0;
  for (const { start, end } of ranges) {
    monthCount += Math.max(0, end - Math.max(start, coveredEnd));
    coveredEnd = Math.max(coveredEnd, end);
  }
  return Math.floor(monthCount / MONTHS_PER_YEAR);
}
