import { countCalendarDays, formatCalendarDate } from '@/domain/dates/calendarDates';
import type { Job } from '@/types/job.types';
import { formatCount } from '@/utils/formatCount';

import { getShortJobName } from './jobLabels';
import { isPendingStage } from './jobStages';

export type FollowUpJob = Job & { followUpDate: string };

export function hasActiveFollowUp(job: Job): job is FollowUpJob {
  return Boolean(job.followUpDate) && isPendingStage(job.stage);
}

export function isFollowUpDue(job: Job, today: string): boolean {
  return hasActiveFollowUp(job) && job.followUpDate <= today;
}

/** The jobs whose follow-up is due, the longest overdue first. */
export function findDueFollowUps(jobs: readonly Job[], today: string): FollowUpJob[] {
  return jobs
    .filter(hasActiveFollowUp)
    .filter((job) => isFollowUpDue(job, today))
    .sort((left, right) => Date.parse(left.followUpDate) - Date.parse(right.followUpDate));
}

/** Formats a follow-up as "Follow up 14 Jan", "Follow up today" or "Due 3 days ago". */
export function formatFollowUp(followUpDate: string, today: string): string {
  const dayCount = countCalendarDays(today, followUpDate);
  if (dayCount < -1) return `Due ${-dayCount} days ago`;
  if (dayCount === -1) return 'Due yesterday';
  if (dayCount === 0) return 'Follow up today';
  if (dayCount === 1) return 'Follow up tomorrow';
  return `Follow up ${formatCalendarDate(followUpDate, today)}`;
}

export function formatDueCount(dueCount: number): string {
  return `${formatCount(dueCount, 'follow-up')} due`;
}

/** Formats a due follow-up as "Larkspur Health today" or "Larkspur Health since 4 Jan". */
export function formatDueJob(job: FollowUpJob, today: string): string {
  const name = getShortJobName(job);
  const overdueDayCount = countCalendarDays(job.followUpDate, today);
  if (overdueDayCount === 0) return `${name} today`;
  if (overdueDayCount === 1) return `${name} since yesterday`;
  return `${name} since ${formatCalendarDate(job.followUpDate, today)}`;
}
