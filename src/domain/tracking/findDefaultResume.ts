import { sortResumes } from '@/domain/library/resumeList';
import { isSingleJobCopy } from '@/domain/tailoring/tailoredCopies';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

/** The resume for a job that links none: the latest edited, preferring one that is not tailored. */
export function findDefaultResume(
  resumes: readonly Resume[],
  jobs: readonly Job[],
): Resume | undefined {
  const sortedResumes = sortResumes(resumes, 'updated');
  return sortedResumes.find((resume) => !isSingleJobCopy(resume, jobs)) ?? sortedResumes[0];
}
