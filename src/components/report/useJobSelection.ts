import { useRouter } from 'expo-router';

import { getResumeTitle } from '@/domain/library/resumeList';
import { findOriginalResume, findTailoredCopy } from '@/domain/tailoring/tailoredCopies';
import { useFocusedRecords, useJobs } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import { selectResumes } from '@/store/recordSelectors';
import type { Resume } from '@/types/resume.types';

export interface JobSelection {
  /** The resume that a newly pasted job links. */
  originalResumeId: string;
  /** `undefined` clears the selection. */
  selectJob: (jobId: string | undefined) => void;
}

/**
 * Selecting a job also moves the report to that job's tailored copy, or back to the original, so
 * that edits for one job never reach the copy for another.
 */
export function useJobSelection(resume: Resume): JobSelection {
  const router = useRouter();
  const jobs = useJobs();
  const resumes = useFocusedRecords(selectResumes);
  const { showSnackbar } = useStoreActions('snackbarStore');
  const original = findOriginalResume(resume, resumes, jobs);

  function selectJob(jobId: string | undefined): void {
    const job = jobs.find(({ id }) => id === jobId);
    const keepsResume = jobId === undefined || job?.resumeId === resume.id;
    const copy = job && findTailoredCopy(original, job, resumes, jobs);
    const nextResume = keepsResume ? resume : (copy ?? original);
    router.setParams({ id: nextResume.id, jobId });
    if (nextResume.id === resume.id) return;
    const description = copy ? 'this job’s copy' : 'your original';
    showSnackbar(`Showing ${description}, “${getResumeTitle(nextResume)}”`);
  }

  return { originalResumeId: original.id, selectJob };
}
