import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import { addCalendarDays, parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDates';
import type { JobHistories } from '@/domain/tracking/jobHistory';
import type { Job } from '@/types/job.types';

import { hasReachedStage } from './calculateFunnel';

const WEEK_COUNT = 8;
const DAYS_PER_WEEK = 7;

export interface WeeklyApplications {
  /** The Monday of the week, `YYYY-MM-DD`. */
  startDate: string;
  applicationCount: number;
}

/** When `job` first left Wishlist. A job with no such event was added after it was sent. */
export function getApplicationTimestamp(job: Job, histories: JobHistories): string {
  const sentEvents = (histories.get(job.id) ?? []).filter(
    (event) => event.to && event.to !== 'wishlist',
  );
  const firstEvent = sentEvents[sentEvents.length - 1];
  return firstEvent && (firstEvent.from ?? 'wishlist') === 'wishlist'
    ? firstEvent.at
    : job.createdAt;
}

/** The last eight weeks, oldest first, ending with the week of `today`. */
export function countWeeklyApplications(
  jobs: readonly Job[],
  histories: JobHistories,
  today: string,
): WeeklyApplications[] {
  const weekStartTimes = jobs
    .filter((job) => hasReachedStage(job, histories, 'applied'))
    .map((job) => startOfISOWeek(new Date(getApplicationTimestamp(job, histories))).getTime());
  const currentStartDate = toCalendarDate(startOfISOWeek(parseCalendarDate(today)));
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const startDate = addCalendarDays(
      currentStartDate,
      (weekIndex + 1 - WEEK_COUNT) * DAYS_PER_WEEK,
    );
    const startTime = parseCalendarDate(startDate).getTime();
    return {
      startDate,
      applicationCount: weekStartTimes.filter((time) => time === startTime).length,
    };
  });
}
