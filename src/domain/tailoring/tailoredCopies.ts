import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

/** Whether `resume` is a copy that was made after `job` was added, and that `job` links. */
export function isTailoredCopy(resume: Resume, job: Job): boolean {
  return (
    Boolean(resume.parentId) &&
    job.resumeId === resume.id &&
    Date.parse(resume.createdAt) >= Date.parse(job.createdAt)
  );
}

/** The source of `resume` if it is the tailored copy for one of `jobs`, else `resume` itself. */
export function findOriginalResume(
  resume: Resume,
  resumes: readonly Resume[],
  jobs: readonly Job[],
): Resume {
  const isCopy = jobs.some((job) => isTailoredCopy(resume, job));
  return (isCopy ? resumes.find(({ id }) => id === resume.parentId) : undefined) ?? resume;
}

/** The copy of `original` that is tailored for `job`. */
export function findTailoredCopy(
  original: Resume,
  job: Job,
  resumes: readonly Resume[],
): Resume | undefined {
  return resumes.find((resume) => resume.parentId === original.id && isTailoredCopy(resume, job));
}
