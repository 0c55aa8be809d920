import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RESUME_COUNT } from '@/constants/limits';
import { DEFAULT_TEMPLATE_ID, getTemplate } from '@/data/templates';
import { createDefaultStyle } from '@/domain/editing/defaultStyle';
import {
  createBlankContent,
  createResume,
  createResumeCopy,
} from '@/domain/editing/resumeFactories';
import { createCopyTitle, type ResumeSortOrder } from '@/domain/library/resumeList';
import { listActiveRecords } from '@/domain/records/recordSets';
import type { Resume, ResumeContent } from '@/types/resume.types';

import { updateLastScores } from './lastScores';
import { selectResume, selectResumes } from './recordSelectors';
import type { BaseDependencies } from './stores.types';

export const RESUME_LIMIT_MESSAGE = `You have ${MAX_RESUME_COUNT} resumes, the most ClearVitae keeps. Delete one to add another.`;

/** What is left out takes the template's default. */
export type ResumeSeed = Pick<Resume, 'title'> &
  Partial<Pick<Resume, 'templateId' | 'style'>> & { content?: ResumeContent };

export interface ResumeLibraryState {
  sortOrder: ResumeSortOrder;
  setSortOrder: (sortOrder: ResumeSortOrder) => void;
  /** Returns the new id, or `null` at `MAX_RESUME_COUNT`. The caller shows `RESUME_LIMIT_MESSAGE`. */
  addResume: (seed: ResumeSeed) => string | null;
  /** Adds a copy of `source`, which may be an edited version of a stored resume. Returns as `addResume`. */
  duplicateResume: (source: Resume, title?: string) => string | null;
  /** Offers an undo in the snackbar. */
  deleteResume: (resumeId: string) => void;
}

export type ResumeLibraryStore = StoreApi<ResumeLibraryState>;

export function createResumeLibraryStore({
  services,
  recordStore,
  snackbarStore,
}: BaseDependencies): ResumeLibraryStore {
  function insertResume(resume: Resume): string | null {
    if (selectResumes(recordStore.getState()).length >= MAX_RESUME_COUNT) return null;
    recordStore.getState().saveRecords({ resumes: [resume] });
    updateLastScores({ services, recordStore }, [resume.id]);
    return resume.id;
  }

  return createStore<ResumeLibraryState>((set) => ({
    sortOrder: 'updated',
    setSortOrder: (sortOrder) => set({ sortOrder }),
    addResume({ title, templateId = DEFAULT_TEMPLATE_ID, style, content }) {
      const template = getTemplate(templateId);
      const options = {
        title,
        templateId: template.id,
        style: style ?? createDefaultStyle(template, services.device.getRegionCode()),
        content: content ?? createBlankContent(template.sectionTypes, services.createId),
      };
      return insertResume(createResume(options, services));
    },
    duplicateResume(
      source,
      title = createCopyTitle(source, selectResumes(recordStore.getState())),
    ) {
      return insertResume(createResumeCopy(source, title, services));
    },
    deleteResume(resumeId) {
      const state = recordStore.getState();
      const resume = selectResume(state, resumeId);
      if (!resume) return;
      const reports = listActiveRecords(state.records.reports).filter(
        (report) => report.resumeId === resumeId,
      );
      const documents = listActiveRecords(state.records.documents).filter(
        (document) => document.resumeId === resumeId && document.jobId === null,
      );
      const lists = { resumes: [resume], reports, documents };
      state.deleteRecords(lists);
      snackbarStore
        .getState()
        .showSnackbar('Resume deleted', { label: 'Undo', onPress: () => state.saveRecords(lists) });
    },
  }));
}
