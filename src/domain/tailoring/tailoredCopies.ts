import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

/** Whether `resume` is a copy that exactly one of `jobs` links or has sent, whenever it was made. */
export function isSingleJobCopy(resume: Resume, jobs: readonly Job[]): boolean {
  const usesResume = (job: Job): boolean =>
    job.resumeId === resume.id || job.sentResume?.id === resume.id;
  return Boolean(resume.parentId) && jobs.filter(usesResume).length === 1;
}

/** Whether `resume` is a copy that was made after `job` was added, and that `job` links. */
function isTailoredCopy(resume: Resume, job: Job): boolean {
  return (
    Boolean(resume.parentId) &&
    job.resumeId === resume.id &&
    Date.parse(resume.createdAt) >= Date.parse(job.createdAt)
  );
}

/** Whether `resume` is the tailored copy for `job`, and an edit to it affects no other job. */
export function isExclusiveTailoredCopy(resume: Resume, job: Job, jobs: readonly Job[]): boolean {
  return isTailoredCopy(resume, job) && isSingleJobCopy(resume, jobs);
}

/** `resume` or its nearest ancestor that is not the tailored copy for one of `jobs`. */
export function findOriginalResume(
  resume: Resume,
  resumes: readonly Resume[],
  jobs: readonly Job[],
): Resume {
  // Removing `resume` ends the recursion when restored records have a `parentId` cycle.
  const otherResumes = resumes.filter(({ id }) => id !== resume.id);
  const parent = otherResumes.find(({ id }) => id === resume.parentId);
  return parent && jobs.some((job) => isTailoredCopy(resume, job))
    ? findOriginalResume(parent, otherResumes, jobs)
    : resume;
}

/** The copy for `job` that was tailored from `original`, or from one of its tailored copies. */
export function findTailoredCopy(
  original: Resume,
  job: Job,
  resumes: readonly Resume[],
  jobs: readonly Job[],
): Resume | undefined {
  const copy = resumes.find((resume) => isTailoredCopy(resume, job));
  return copy && findOriginalResume(copy, resumes, jobs).id === original.id ? copy : undefined;
}
