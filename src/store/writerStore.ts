import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentKind, JobDocument } from '@/types/document.types';

import type { StoreDependencies } from './stores.types';

export type Draft = Pick<JobDocument, 'id' | 'text' | 'source' | 'createdAt'>;

/** What a draft is written for. Only a summary can have no `jobId`. */
export interface DraftSubject {
  kind: DocumentKind;
  resumeId: string;
  jobId?: string;
}

export interface WriterState {
  /** Edited summaries that belong to no job, by resume id. They last until the app closes. */
  summaryDrafts: Record<string, Draft[] | undefined>;
  /** Saves `draft` as a document of its job, or else in `summaryDrafts`. */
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

  return createStore<WriterState>((set, get) => {
    function replaceSummaryDraft(resumeId: string, draftId: string, replacements: Draft[]): void {
      const otherDrafts = get().summaryDrafts[resumeId]?.filter(({ id }) => id !== draftId) ?? [];
      set({
        summaryDrafts: { ...get().summaryDrafts, [resumeId]: [...otherDrafts, ...replacements] },
      });
    }

    recordStore.subscribe((state, previousState) => {
      if (state.changeOrigin === 'replacement' && state.records !== previousState.records)
        set({ summaryDrafts: {} });
    });

    return {
      summaryDrafts: {},
      saveDraft({ kind, resumeId, jobId }, draft) {
        if (jobId)
          recordStore.getState().saveRecords({ documents: [{ ...draft, kind, resumeId, jobId }] });
        else replaceSummaryDraft(resumeId, draft.id, [draft]);
      },
      deleteDraft(subject, draft) {
        const { kind, resumeId, jobId } = subject;
        if (jobId)
          recordStore
            .getState()
            .deleteRecords({ documents: [{ ...draft, kind, resumeId, jobId }] });
        else replaceSummaryDraft(resumeId, draft.id, []);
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
    };
  });
}
