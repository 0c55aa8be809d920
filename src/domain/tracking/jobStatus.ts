import {
  countCalendarDays,
  formatCalendarDate,
  toCalendarDate,
} from '@/domain/dates/calendarDates';
import type { Job, JobStage } from '@/types/job.types';

import { formatFollowUp, hasActiveFollowUp, isFollowUpDue } from './followUps';
import { isPendingStage } from './jobStages';

const NO_REPLY_DAY_COUNT = 30;

const STAGE_DATE_PREFIXES: Record<JobStage, string> = {
  wishlist: 'Saved',
  applied: 'Applied',
  interview: 'Interviewing since',
  offer: 'Offer on',
  rejected: 'Closed',
};

export interface JobStatus {
  kind: 'due' | 'noReply' | 'normal';
  label: string;
}

function countDaysInStage(stageTimestamp: string, today: string): number {
  return countCalendarDays(toCalendarDate(stageTimestamp), today);
}

/** True for an open application whose stage has not changed for 30 days. */
export function hasNoReply(job: Job, stageTimestamp: string, today: string): boolean {
  return isPendingStage(job.stage) && countDaysInStage(stageTimestamp, today) >= NO_REPLY_DAY_COUNT;
}

export function formatNoReply(stageTimestamp: string, today: string): string {
  return `No reply in ${countDaysInStage(stageTimestamp, today)} days`;
}

/** The most urgent fact about `job`, for the last line of its card. */
export function getJobStatus(job: Job, stageTimestamp: string, today: string): JobStatus {
  if (hasActiveFollowUp(job) && isFollowUpDue(job, today)) {
    return { kind: 'due', label: formatFollowUp(job.followUpDate, today) };
  }
  if (hasNoReply(job, stageTimestamp, today)) {
    return {
      kind: 'noReply',
      label: formatNoReply(stageTimestamp, today),
    };
  }
  if (hasActiveFollowUp(job)) {
    return { kind: 'normal', label: formatFollowUp(job.followUpDate, today) };
  }
  const stageDate = formatCalendarDate(toCalendarDate(stageTimestamp), today);
  return { kind: 'normal', label: `${STAGE_DATE_PREFIXES[job.stage]} ${stageDate}` };
}
