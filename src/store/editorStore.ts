import { produce, type Draft } from 'immer';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_UNDO_STEPS } from '@/constants/limits';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import { hasSameContent } from '@/domain/records/resumeConflicts';
import type { Resume } from '@/types/resume.types';

import { selectResume } from './recordSelectors';
import type { BaseDependencies } from './stores.types';

export interface EditHistory {
  past: Resume[];
  future: Resume[];
  /** The `undoGroup` of the latest edit. */
  undoGroup?: string;
}

export interface EditOptions {
  /** Consecutive edits with the same `undoGroup`, such as a field's path, form one undo step. */
  undoGroup?: string;
}

export interface EditorState {
  histories: Record<string, EditHistory | undefined>;
  /** The field that the editor is asked to scroll to and focus. */
  focusRequest: { resumeId: string; target: FieldTarget } | null;
  /** The resume open in the editor. Sync does not replace it while it is being edited. */
  openResumeId: string | null;
  editResume: (
    resumeId: string,
    applyEdit: (draft: Draft<Resume>) => void,
    options?: EditOptions,
  ) => void;
  /** Makes the next edit a new undo step, whatever its `undoGroup`. */
  endUndoGroup: (resumeId: string) => void;
  undoEdit: (resumeId: string) => void;
  redoEdit: (resumeId: string) => void;
  /** Is no undo step and does not change `updatedAt`. */
  setSectionCollapsed: (resumeId: string, sectionId: string, collapsed: boolean) => void;
  setFocusRequest: (focusRequest: EditorState['focusRequest']) => void;
  setOpenResumeId: (resumeId: string | null) => void;
}

export type EditorStore = StoreApi<EditorState>;

const EMPTY_HISTORY: EditHistory = { past: [], future: [] };

/** Returns `snapshot` with the `collapsed` flags of `current`, which undo leaves alone. */
function keepCollapsedSections(snapshot: Resume, current: Resume): Resume {
  return produce(snapshot, (draft) => {
    for (const section of draft.sections) {
      section.collapsed =
        current.sections.find(({ id }) => id === section.id)?.collapsed ?? section.collapsed;
    }
  });
}

export function createEditorStore({ recordStore }: BaseDependencies): EditorStore {
  const getResume = (resumeId: string): Resume | undefined =>
    selectResume(recordStore.getState(), resumeId);

  return createStore<EditorState>((set, get) => {
    const getHistory = (resumeId: string): EditHistory =>
      get().histories[resumeId] ?? EMPTY_HISTORY;

    function setHistory(resumeId: string, history: EditHistory | undefined): void {
      set({ histories: { ...get().histories, [resumeId]: history } });
    }

    function restoreSnapshot(resumeId: string, source: 'past' | 'future'): void {
      const current = getResume(resumeId);
      const history = getHistory(resumeId);
      const snapshot = history[source][history[source].length - 1];
      if (!current || !snapshot) return;
      const { past, future } = history;
      setHistory(
        resumeId,
        source === 'past'
          ? { past: past.slice(0, -1), future: [...future, current] }
          : { past: [...past, current], future: future.slice(0, -1) },
      );
      recordStore.getState().saveRecords({ resumes: [keepCollapsedSections(snapshot, current)] });
    }

    // Undoing past a change from another tab, device or backup would discard that change.
    recordStore.subscribe((state, previousState) => {
      if (state.records.resumes === previousState.records.resumes) return;
      if (state.changeOrigin === 'user' || state.changeOrigin === 'derived') return;
      for (const resumeId of Object.keys(get().histories)) {
        const [resume, previousResume] = [
          selectResume(state, resumeId),
          selectResume(previousState, resumeId),
        ];
        if (!resume || !previousResume || !hasSameContent(resume, previousResume))
          setHistory(resumeId, undefined);
      }
    });

    return {
      histories: {},
      focusRequest: null,
      openResumeId: null,
      editResume(resumeId, applyEdit, { undoGroup } = {}) {
        const current = getResume(resumeId);
        if (!current) return;
        const edited = produce(current, (draft) => {
          applyEdit(draft);
        });
        if (edited === current) return;
        const history = getHistory(resumeId);
        if (undoGroup === undefined || undoGroup !== history.undoGroup) {
          setHistory(resumeId, {
            past: [...history.past, current].slice(-MAX_UNDO_STEPS),
            future: [],
            undoGroup,
          });
        }
        recordStore.getState().saveRecords({ resumes: [edited] });
      },
      endUndoGroup(resumeId) {
        const { past, future, undoGroup } = getHistory(resumeId);
        if (undoGroup !== undefined) setHistory(resumeId, { past, future });
      },
      undoEdit: (resumeId) => restoreSnapshot(resumeId, 'past'),
      redoEdit: (resumeId) => restoreSnapshot(resumeId, 'future'),
      setSectionCollapsed(resumeId, sectionId, collapsed) {
        const current = getResume(resumeId);
        if (!current) return;
        const edited = produce(current, (draft) => {
          const section = draft.sections.find(({ id }) => id === sectionId);
          if (section) section.collapsed = collapsed;
        });
        if (edited !== current)
          recordStore.getState().writeRecords({ resumes: { [resumeId]: edited } }, 'derived');
      },
      setFocusRequest: (focusRequest) => set({ focusRequest }),
      setOpenResumeId: (openResumeId) => set({ openResumeId }),
    };
  });
}
