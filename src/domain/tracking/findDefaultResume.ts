import { sortResumes } from '@/domain/library/resumeList';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

/** A copy that exactly one job links was made for that job. */
function isTailoredCopy(resume: Resume, jobs: readonly Job[]): boolean {
  return Boolean(resume.parentId) && jobs.filter((job) => job.resumeId === resume.id).length === 1;
}

/** The resume for a job that links none: the latest edited, preferring one that is not tailored. */
export function findDefaultResume(
  resumes: readonly Resume[],
  jobs: readonly Job[],
): Resume | undefined {
  const sortedResumes = sortResumes(resumes, 'updated');
  return sortedResumes.find((resume) => !isTailoredCopy(resume, jobs)) ?? sortedResumes[0];
}
