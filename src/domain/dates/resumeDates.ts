import type { Entry } from '@/types/resume.types';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** Formats `YYYY-MM` as "Mar 2023", `YYYY` as "2023" and `present` as "Present". */
export function formatResumeDate(date: string | null): string {
  if (date === null) return '';
  if (date === 'present') return 'Present';
  const [year = '', month] = date.split('-');
  const monthName = MONTH_NAMES[Number(month) - 1];
  return monthName ? `${monthName.slice(0, 3)} ${year}` : year;
}

/** Formats an entry's dates as "Jan 2022 – Mar 2023", or as one date when it has only one. */
export function formatDateRange({
  startDate,
  endDate,
}: Pick<Entry, 'startDate' | 'endDate'>): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map(formatResumeDate).filter(Boolean).join(' – ');
}
