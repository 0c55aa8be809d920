import type { Job } from '@/types/job.types';

type JobNames = Pick<Job, 'role' | 'company'>;

/** The first line of a job's card. `role` and `company` are both optional. */
export function getJobTitle({ role, company }: JobNames): string {
  return role || company || 'Untitled job';
}

/** Formats a job as "Data Analyst at Larkspur Health". */
export function formatJobName(job: JobNames): string {
  return job.role && job.company ? `${job.role} at ${job.company}` : getJobTitle(job);
}

export function getShortJobName(job: JobNames): string {
  return job.company || getJobTitle(job);
}
