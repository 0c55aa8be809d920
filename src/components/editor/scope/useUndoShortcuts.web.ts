import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useStoreActions } from '@/hooks/useStores';

/** Ctrl or Cmd with Z undoes; with Shift+Z or Y it redoes. A dialog's inputs keep the browser's undo. */
export function useUndoShortcuts(resumeId: string): void {
  const { undoEdit, redoEdit } = useStoreActions('editorStore');

  useFocusEffect(
    useCallback(() => {
      function handleKeyDown(event: KeyboardEvent): void {
        const key = event.key?.toLowerCase();
        const isShortcut =
          (event.ctrlKey && (key === 'z' || key === 'y')) || (event.metaKey && key === 'z');
        if (!isShortcut || event.altKey || document.querySelector('[aria-modal="true"]')) return;
        event.preventDefault();
        if (key === 'y' || event.shiftKey) redoEdit(resumeId);
        else undoEdit(resumeId);
      }
      // The capture phase is needed because TextInput stops the propagation of key events.
      window.addEventListener('keydown', handleKeyDown, true);
      return () => window.removeEventListener('keydown', handleKeyDown, true);
    }, [redoEdit, resumeId, undoEdit]),
  );
}
