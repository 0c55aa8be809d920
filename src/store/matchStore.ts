import { createStore, type StoreApi } from 'zustand/vanilla';

import { addKeywordToSkills, withdrawSkill } from '@/domain/keywords/addKeywordToSkills';
import { getJobKeywords, isSameTerm } from '@/domain/keywords/matchJob';
import { createTailoredTitle } from '@/domain/tailoring/createTailoredTitle';
import { tailorResume, type TailoringChange } from '@/domain/tailoring/tailorResume';
import { linkJobResume } from '@/domain/tracking/jobRecords';
import type { Job } from '@/types/job.types';

import { selectJob, selectResume, selectResumes } from './recordSelectors';
import { RESUME_LIMIT_MESSAGE } from './resumeLibraryStore';
import type { StoreDependencies } from './stores.types';

export interface TailoredCopy {
  resumeId: string;
  jobId: string;
  title: string;
  changes: TailoringChange[];
  /** The job's link before the copy replaced it. */
  previousLink: Pick<Job, 'resumeId' | 'sentResume'>;
}

export interface MatchState {
  /** Adds `term` to the resume's skills as one undo step. */
  addKeyword: (resumeId: string, term: string) => void;
  /** Leaves `term` out of every match with the job. */
  dismissKeyword: (jobId: string, term: string) => void;
  restoreKeyword: (jobId: string, term: string) => void;
  /** Adds a reordered copy and links it to the job. At the resume limit it says so and returns null. */
  createTailoredCopy: (resumeId: string, jobId: string) => TailoredCopy | null;
  /** Deletes the copy and restores the job's previous link. */
  discardTailoredCopy: (copy: TailoredCopy) => void;
}

export type MatchStore = StoreApi<MatchState>;

export function createMatchStore(dependencies: StoreDependencies): MatchStore {
  const { services, recordStore, editorStore, resumeLibraryStore, snackbarStore } = dependencies;
  const { saveRecords, deleteRecords } = recordStore.getState();
  const { showSnackbar } = snackbarStore.getState();

  function editJob(jobId: string, applyEdit: (job: Job) => Job): void {
    const job = selectJob(recordStore.getState(), jobId);
    if (job) saveRecords({ jobs: [applyEdit(job)] });
  }

  function setKeywordDismissed(jobId: string, term: string, isDismissed: boolean): void {
    editJob(jobId, (job) => {
      const otherTerms = (job.dismissedKeywords ?? []).filter((other) => !isSameTerm(other, term));
      return { ...job, dismissedKeywords: isDismissed ? [...otherTerms, term] : otherTerms };
    });
  }

  return createStore<MatchState>(() => ({
    addKeyword(resumeId, term) {
      const resume = selectResume(recordStore.getState(), resumeId);
      const edited = resume && addKeywordToSkills(resume, term, services.createId);
      if (!edited || edited === resume) return;
      const { editResume } = editorStore.getState();
      editResume(resumeId, (draft) => {
        draft.sections = edited.sections;
        draft.sectionOrder = edited.sectionOrder;
      });
      showSnackbar(`Added “${term}” to Skills`, {
        label: 'Undo',
        // Not undoEdit, which would revert an edit that was made since.
        onPress: () => editResume(resumeId, (draft) => withdrawSkill(draft, resume, term)),
      });
    },
    dismissKeyword(jobId, term) {
      setKeywordDismissed(jobId, term, true);
      showSnackbar(`Dismissed “${term}” for this job`, {
        label: 'Undo',
        onPress: () => setKeywordDismissed(jobId, term, false),
      });
    },
    restoreKeyword: (jobId, term) => setKeywordDismissed(jobId, term, false),
    createTailoredCopy(sourceId, jobId) {
      const state = recordStore.getState();
      const source = selectResume(state, sourceId);
      const job = selectJob(state, jobId);
      if (!source || !job) return null;
      const { resume, changes } = tailorResume(source, getJobKeywords(job).active);
      const title = createTailoredTitle(source, job, selectResumes(state));
      const resumeId = resumeLibraryStore.getState().duplicateResume(resume, title);
      if (!resumeId) {
        showSnackbar(RESUME_LIMIT_MESSAGE);
        return null;
      }
      saveRecords({ jobs: [linkJobResume(job, selectResume(recordStore.getState(), resumeId))] });
      const previousLink = { resumeId: job.resumeId, sentResume: job.sentResume };
      return { resumeId, jobId, title, changes, previousLink };
    },
    discardTailoredCopy({ resumeId, jobId, previousLink }) {
      const resume = selectResume(recordStore.getState(), resumeId);
      if (resume) deleteRecords({ resumes: [resume] });
      editJob(jobId, (job) => ({ ...job, ...previousLink }));
    },
  }));
}
