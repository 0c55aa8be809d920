import type { DomainContext } from '@/types/common.types';
import type { Job, JobEvent, JobStage } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import type { JobFormValues } from './jobFormSchema';
import { isClosedStage } from './jobStages';

export function createJob(values: JobFormValues, context: DomainContext): Job {
  const timestamp = context.getNow().toISOString();
  return {
    ...values,
    id: context.createId(),
    createdAt: timestamp,
    updatedAt: timestamp,
    rev: 1,
    deleted: false,
  };
}

export function createJobEvent(
  fields: Pick<JobEvent, 'jobId' | 'type' | 'from' | 'to' | 'note'>,
  context: DomainContext,
): JobEvent {
  return { ...fields, id: context.createId(), at: context.getNow().toISOString() };
}

/** Leaving Wishlist copies `linkedResume` as sent. Offer and Rejected clear the follow-up. */
export function changeJobStage(job: Job, stage: JobStage, linkedResume: Resume | undefined): Job {
  const isSending = stage !== 'wishlist' && (job.stage === 'wishlist' || !job.sentResume);
  return {
    ...job,
    stage,
    ...(isClosedStage(stage) && { followUpDate: null }),
    ...(isSending && linkedResume && { sentResume: linkedResume }),
  };
}

/** A job that was sent with no resume on record takes `resume` as its sent copy too. */
export function linkJobResume(job: Job, resume: Resume | undefined): Job {
  const needsSentCopy = job.stage !== 'wishlist' && !job.sentResume;
  return {
    ...job,
    resumeId: resume?.id ?? null,
    ...(needsSentCopy && resume && { sentResume: resume }),
  };
}

/** Undoes a move or a completed follow-up. It keeps later edits to `job`, a new follow-up included. */
export function restoreTrackingFields(job: Job, previousJob: Job): Job {
  const { stage, sentResume } = previousJob;
  const followUpDate = isClosedStage(stage) ? null : (job.followUpDate ?? previousJob.followUpDate);
  return { ...job, stage, sentResume, followUpDate };
}
