import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useEditHistory } from './useEditHistory';
import { useEditor } from './useEditor';

/**
 * Ctrl or Cmd with Z undoes; with Shift+Z or Y it redoes. A dialog's inputs and unsubmitted text
 * keep the browser's undo.
 */
export function useUndoShortcuts(): void {
  const { viewStore } = useEditor();
  const { undoStep, redoStep } = useEditHistory();
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    // The event that autofill dispatches has no `key`.
    const key = event.key?.toLowerCase();
    const isShortcut =
      (event.ctrlKey && (key === 'z' || key === 'y')) || (event.metaKey && key === 'z');
    if (!isShortcut || event.altKey) return;
    if (viewStore.getState().hasUnsubmittedText || document.querySelector('[aria-modal="true"]'))
      return;
    event.preventDefault();
    if (key === 'y' || event.shiftKey) redoStep();
    else undoStep();
  });

  useEffect(() => {
    if (!isFocused) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    // The capture phase is needed because TextInput stops the propagation of key events.
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
