import { createCopyTitle, getResumeTitle } from '@/domain/library/resumeList';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

/** "Data Analyst – Larkspur Health", with a copy suffix when one of `resumes` has that title. */
export function createTailoredTitle(
  source: Resume,
  job: Pick<Job, 'role' | 'company'>,
  resumes: readonly Resume[],
): string {
  const title = `${job.role.trim() || getResumeTitle(source)} – ${job.company.trim() || 'tailored'}`;
  const isUsed = resumes.some((resume) => resume.title === title);
  return isUsed ? createCopyTitle({ ...source, title }, resumes) : title;
}
