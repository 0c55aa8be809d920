import { JOB_STAGES, type JobStage } from '@/types/job.types';

export const STAGE_LABELS: Record<JobStage, string> = {
  wishlist: 'Wishlist',
  applied: 'Applied',
  interview: 'Interview',
  offer: 'Offer',
  rejected: 'Rejected',
};

/** A closed job has no follow-up and no interview likelihood. */
export function isClosedStage(stage: JobStage): boolean {
  return stage === 'offer' || stage === 'rejected';
}

/** The stages in which the user waits for the employer, so that a follow-up can be due. */
export function isPendingStage(stage: JobStage): boolean {
  return stage === 'applied' || stage === 'interview';
}

export function listOtherStages(stage: JobStage): JobStage[] {
  return JOB_STAGES.filter((otherStage) => otherStage !== stage);
}
