import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { writeDraftText, type DraftKind } from '@/domain/writing/drafts/writeDraftText';
import { useServices, useStoreActions } from '@/hooks/useStores';
import type { Draft } from '@/store/writerStore';
import type { DocumentSource } from '@/types/document.types';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { useJobDocuments } from './useJobDocuments';

export interface DraftControls {
  drafts: Draft[];
  /** `undefined` when the resume has nothing to write from. */
  draft: Draft | undefined;
  isSaved: boolean;
  selectDraft: (draft: Draft | undefined) => void;
  addDraft: (text: string, source: DocumentSource) => void;
  writeAgain: () => void;
  /** Saves the selected draft with `text`. Every edit goes through it, so none can be lost. */
  saveText: (text: string) => void;
  deleteDraft: () => void;
}

/** The saved drafts of `kind`, followed by those written since the screen opened. */
export function useDrafts(kind: DraftKind, resume: Resume, job: Job | undefined): DraftControls {
  const { documentId } = useLocalSearchParams<{ documentId?: string }>();
  const { createId, getNow } = useServices();
  const actions = useStoreActions('writerStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const subject = { kind, resumeId: resume.id, jobId: job?.id ?? null };
  const savedDrafts: Draft[] = useJobDocuments(subject.jobId, kind).filter(
    ({ resumeId }) => job !== undefined || resumeId === resume.id,
  );

  const createDraft = (text: string, source: DocumentSource): Draft => ({
    id: createId(),
    text,
    source,
    createdAt: getNow().toISOString(),
  });
  function writeDraft(existingDrafts: readonly Draft[]): Draft | undefined {
    const text = writeDraftText(
      kind,
      { resume, job, today: getNow() },
      existingDrafts.map((existing) => existing.text),
    );
    return text ? createDraft(text, 'rules') : undefined;
  }

  const [newDrafts, setNewDrafts] = useState<Draft[]>([]);
  const [selectedId, setSelectedId] = useState(documentId);
  const drafts = [
    ...savedDrafts.filter(({ id }) => !newDrafts.some((newDraft) => newDraft.id === id)),
    ...newDrafts.map((newDraft) => savedDrafts.find(({ id }) => id === newDraft.id) ?? newDraft),
  ];
  const draft = drafts.find(({ id }) => id === selectedId) ?? drafts[drafts.length - 1];
  // Runs on opening, after the last draft is deleted, and when an empty resume gains content.
  const firstDraft = draft ? undefined : writeDraft([]);
  if (firstDraft) setNewDrafts([firstDraft]);

  function appendDraft(newDraft: Draft): void {
    setNewDrafts((current) => [...current, newDraft]);
    setSelectedId(newDraft.id);
  }

  return {
    drafts,
    draft,
    isSaved: draft !== undefined && savedDrafts.includes(draft),
    selectDraft: (selected) => setSelectedId(selected?.id),
    addDraft: (text, source) => appendDraft(createDraft(text, source)),
    writeAgain() {
      const newDraft = writeDraft(drafts);
      if (newDraft) appendDraft(newDraft);
      else showSnackbar('Add more to your resume to get a different draft');
    },
    saveText(text) {
      if (!draft) return;
      setSelectedId(draft.id);
      actions.saveDraft(subject, { ...draft, text });
    },
    deleteDraft() {
      if (!draft) return;
      actions.deleteDraft(subject, draft);
      setNewDrafts(newDrafts.filter(({ id }) => id !== draft.id));
    },
  };
}
