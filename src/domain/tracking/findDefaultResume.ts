import { sortResumes } from '@/domain/library/resumeList';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

/** A copy that exactly one job links or has sent was made for that job. */
export function isTailoredCopy(resume: Resume, jobs: readonly Job[]): boolean {
  const usesResume = (job: Job): boolean =>
    job.resumeId === resume.id || job.sentResume?.id === resume.id;
  return Boolean(resume.parentId) && jobs.filter(usesResume).length === 1;
}

/** The resume for a job that links none: the latest edited, preferring one that is not tailored. */
export function findDefaultResume(
  resumes: readonly Resume[],
  jobs: readonly Job[],
): Resume | undefined {
  const sortedResumes = sortResumes(resumes, 'updated');
  return sortedResumes.find((resume) => !isTailoredCopy(resume, jobs)) ?? sortedResumes[0];
}
