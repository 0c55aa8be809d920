import type { Job } from '@/types/job.types';

const MAX_PREVIEW_LENGTH = 48;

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

/** The start of the notes, or else of the description, cut after a whole word where one fits. */
export function formatJobPreview({
  notes,
  description,
}: Pick<Job, 'notes' | 'description'>): string {
  const text = (notes || description)
    .replace(/^[ \t]*[-*•] /gm, '')
    .trim()
    .replace(/\s+/g, (space) => (space.includes('\n') ? ' · ' : ' '));
  if (text.length <= MAX_PREVIEW_LENGTH) return text;
  const spaceIndex = text.lastIndexOf(' ', MAX_PREVIEW_LENGTH);
  const prefix =
    spaceIndex > 0 ? text.slice(0, spaceIndex) : [...text].slice(0, MAX_PREVIEW_LENGTH).join('');
  return `${prefix.replace(/ ?[.,;:·–-]$/, '')}…`;
}
