import { useStores } from '@/hooks/useStores';
import type { Resume } from '@/types/resume.types';

import { useEditor } from './useEditor';

/** Returns a function that applies a deletion and offers to undo it in a snackbar. */
export function useUndoableDelete(): (
  message: string,
  applyDeletion: (draft: Resume) => void,
) => void {
  const { resumeId, editResume } = useEditor();
  const { editorStore, snackbarStore } = useStores();

  return (message, applyDeletion) => {
    editResume(applyDeletion);
    const { showSnackbar, dismissSnackbar } = snackbarStore.getState();
    showSnackbar(message, {
      label: 'Undo',
      onPress: () => editorStore.getState().undoEdit(resumeId),
    });
    const { snackbar } = snackbarStore.getState();

    // After another edit, Undo would revert that edit instead of the deletion.
    const unsubscribe = editorStore.subscribe((state, previousState) => {
      if (state.histories[resumeId] === previousState.histories[resumeId]) return;
      unsubscribe();
      if (snackbarStore.getState().snackbar === snackbar) dismissSnackbar();
    });
  };
}
