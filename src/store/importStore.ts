import { produce } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_TEMPLATE_ID, getTemplate } from '@/data/templates';
import { createDefaultStyle } from '@/domain/editing/defaultStyle';
import { createResume } from '@/domain/editing/resumeFactories';
import { createImportTitle } from '@/domain/parsing/createImportTitle';
import {
  ImportError,
  type ImportFailure,
  assertImportableSize,
  rejectMissingReader,
} from '@/domain/parsing/ImportError';
import { type NotePlacement, placeNote } from '@/domain/parsing/notePlacement';
import type { ResumeDraft } from '@/domain/parsing/resumeDraft';

import type { ReadOptions } from '@/services/documents/readOptions';
import type { PickedFile } from '@/services/files/files.types';
import type { Resume, ResumeContent } from '@/types/resume.types';

import type { StoreDependencies } from './stores.types';

export const PASTED_TEXT_NAME = 'Pasted text';

export interface ImportReview extends Omit<ResumeDraft, 'content'> {
  /** Not stored until `confirmImport`. */
  resume: Resume;
  /** The user's choice for each note, by note id. */
  placements: Record<string, NotePlacement>;
  hasChanges: boolean;
}

interface ImportData {
  sourceName: string;
  /** From 0 to 1 while a file is read, else null. */
  progress: number | null;
  failure: ImportFailure | null;
  review: ImportReview | null;
}

export interface ImportState extends ImportData {
  importFile: (file: PickedFile) => Promise<void>;
  importText: (text: string) => Promise<void>;
  /** Stops a running import and drops the review. */
  cancelImport: () => void;
  editReview: (applyEdit: (draft: Resume) => void) => void;
  setPlacement: (noteId: string, placement: NotePlacement) => void;
  /** Saves the resume and returns its id. Returns null while a note is unplaced, or at the resume limit. */
  confirmImport: () => string | null;
}

export type ImportStore = StoreApi<ImportState>;

const IDLE: ImportData = { sourceName: '', progress: null, failure: null, review: null };

export function countUnplacedNotes({ notes, placements }: ImportReview): number {
  return notes.filter(({ id }) => !placements[id]).length;
}

function loadImporter(): Promise<typeof import('@/services/documents/importResume')> {
  return import('@/services/documents/importResume').catch(rejectMissingReader);
}

function getFailure(error: unknown): ImportFailure {
  return error instanceof ImportError ? error.failure : 'unreadable';
}

export function createImportStore({
  services,
  resumeLibraryStore,
}: StoreDependencies): ImportStore {
  const { createId, fileStore } = services;
  let abortController = new AbortController();

  function createReview({ content, ...draft }: ResumeDraft): ImportReview {
    const style = createDefaultStyle(
      getTemplate(DEFAULT_TEMPLATE_ID),
      services.device.getRegionCode(),
    );
    const options = {
      title: '',
      templateId: DEFAULT_TEMPLATE_ID,
      style,
      ...draft.settings,
      content,
    };
    return { ...draft, resume: createResume(options, services), placements: {}, hasChanges: false };
  }

  return createStore<ImportState>((set, get) => {
    function updateReview(applyChange: (review: ImportReview) => void): void {
      const { review } = get();
      if (review)
        set({
          review: { ...produce(review, (draft) => void applyChange(draft)), hasChanges: true },
        });
    }

    async function runImport(
      sourceName: string,
      readDraft: (options: ReadOptions) => Promise<ResumeDraft>,
    ): Promise<void> {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      const setUnlessAborted = (data: Partial<ImportData>): void => {
        if (!signal.aborted) set(data);
      };
      set({ ...IDLE, sourceName, progress: 0 });
      try {
        const draft = await readDraft({
          createId,
          signal,
          onProgress: (progress) => setUnlessAborted({ progress }),
        });
        setUnlessAborted({ progress: null, review: createReview(draft) });
      } catch (error) {
        setUnlessAborted({ progress: null, failure: getFailure(error) });
      }
    }

    return {
      ...IDLE,
      async importFile(file) {
        await runImport(file.name, async (options) => {
          assertImportableSize(file.size);
          return (await loadImporter()).importResumeFile(await fileStore.read(file), options);
        });
        // The picker's copy is in the cache directory, which the system clears if this fails.
        await fileStore.remove(file).catch(() => undefined);
      },
      importText: (text) =>
        runImport(PASTED_TEXT_NAME, async (options) =>
          (await loadImporter()).importResumeText(text, options),
        ),
      cancelImport() {
        abortController.abort();
        set(IDLE);
      },
      editReview: (applyEdit) => updateReview((review) => applyEdit(review.resume)),
      setPlacement(noteId, placement) {
        updateReview((review) => {
          review.placements[noteId] = placement;
        });
      },
      confirmImport() {
        const { review } = get();
        if (!review || countUnplacedNotes(review) > 0) return null;
        const { templateId, style, headline, contact, summary, sections, sectionOrder } =
          review.resume;
        const content = review.notes.reduce<ResumeContent>(
          (placedContent, note) =>
            placeNote(placedContent, note, review.placements[note.id] ?? 'custom', createId),
          { headline, contact, summary, sections, sectionOrder },
        );
        const title = createImportTitle({ content, settings: review.settings });
        return resumeLibraryStore.getState().addResume({ title, templateId, style, content });
      },
    };
  });
}
