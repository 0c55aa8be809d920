import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JobDocument } from '@/types/document.types';

import type { StoreDependencies } from './stores.types';

export type Draft = Pick<JobDocument, 'id' | 'text' | 'source' | 'createdAt'>;

/** What a draft is written for. Only a summary can have a `jobId` of `null`. */
export type DraftSubject = Pick<JobDocument, 'kind' | 'resumeId' | 'jobId'>;

export interface WriterState {
  saveDraft: (subject: DraftSubject, draft: Draft) => void;
  /** Offers to undo the deletion. */
  deleteDraft: (subject: DraftSubject, draft: Draft) => void;
  /** Replaces the resume's summary as one undo step. */
  applySummary: (resumeId: string, summary: string) => void;
}

export type WriterStore = StoreApi<WriterState>;

export function createWriterStore({
  recordStore,
  editorStore,
  snackbarStore,
}: StoreDependencies): WriterStore {
  const { showSnackbar } = snackbarStore.getState();

  return createStore<WriterState>((_set, get) => ({
    saveDraft(subject, draft) {
      recordStore.getState().saveRecords({ documents: [{ ...draft, ...subject }] });
    },
    deleteDraft(subject, draft) {
      recordStore.getState().deleteRecords({ documents: [{ ...draft, ...subject }] });
      showSnackbar('Draft deleted', {
        label: 'Undo',
        onPress: () => get().saveDraft(subject, draft),
      });
    },
    applySummary(resumeId, summary) {
      const { editResume } = editorStore.getState();
      const previousSummary = recordStore.getState().records.resumes[resumeId]?.summary ?? '';
      const setSummary = (text: string): void =>
        editResume(resumeId, (draft) => {
          draft.summary = text;
        });
      setSummary(summary.trim());
      showSnackbar('Summary saved to your resume', {
        label: 'Undo',
        onPress: () => setSummary(previousSummary),
      });
    },
  }));
}
