import type { Job } from '@/types/job.types';

/** The job to suggest for deletion: the oldest rejected one, or else the oldest. */
export function findOldestJob(jobs: readonly Job[]): Job | undefined {
  return [...jobs].sort(
    (left, right) =>
      Number(right.stage === 'rejected') - Number(left.stage === 'rejected') ||
      Date.parse(left.createdAt) - Date.parse(right.createdAt),
  )[0];
}
