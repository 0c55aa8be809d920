import { setHours } from 'date-fns/setHours';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDates';
import type { Job } from '@/types/job.types';

import { hasActiveFollowUp } from './followUps';
import { formatJobName, getShortJobName } from './jobLabels';

/** iOS keeps only the 64 soonest pending notifications of an app. */
const MAX_REMINDER_COUNT = 64;
const REMINDER_HOUR = 9;
const MAX_LISTED_JOB_COUNT = 3;

export interface Reminder {
  id: string;
  /** Milliseconds since the epoch. */
  time: number;
  title: string;
  body: string;
  /** The job to open, or null when the reminder covers several jobs. */
  jobId: string | null;
}

function createReminder(date: string, jobs: readonly Job[]): Reminder {
  const id = `follow-up-${date}`;
  const time = setHours(parseCalendarDate(date), REMINDER_HOUR).getTime();
  const [firstJob] = jobs;
  if (firstJob && jobs.length === 1) {
    return {
      id,
      time,
      title: 'Follow up today',
      body: formatJobName(firstJob),
      jobId: firstJob.id,
    };
  }
  const names = jobs.map(getShortJobName).sort().slice(0, MAX_LISTED_JOB_COUNT).join(', ');
  const unlistedCount = jobs.length - MAX_LISTED_JOB_COUNT;
  return {
    id,
    time,
    title: `${jobs.length} follow-ups today`,
    body: unlistedCount > 0 ? `${names} and ${unlistedCount} more` : names,
    jobId: null,
  };
}

/**
 * One reminder per follow-up date, at 09:00 local time: the soonest 64 from the date of `now`.
 * That date's reminder is included after 09:00 too, since its delivery may be delayed.
 */
export function planReminders(jobs: readonly Job[], now: Date): Reminder[] {
  const today = toCalendarDate(now);
  const jobsByDate = new Map<string, Job[]>();
  for (const job of jobs.filter(hasActiveFollowUp)) {
    jobsByDate.set(job.followUpDate, [...(jobsByDate.get(job.followUpDate) ?? []), job]);
  }
  return [...jobsByDate]
    .filter(([date]) => date >= today)
    .map(([date, dateJobs]) => createReminder(date, dateJobs))
    .sort((left, right) => left.time - right.time)
    .slice(0, MAX_REMINDER_COUNT);
}
