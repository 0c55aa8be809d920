import type { ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { useStoreValue } from '@/hooks/useStores';

import { useEditHistory } from './scope/useEditHistory';
import { useEditor } from './scope/useEditor';
import { useUndoShortcuts } from './scope/useUndoShortcuts';

/** The header's Undo and Redo, and their keyboard shortcuts. */
export function UndoButtons(): ReactElement {
  const { resumeId } = useEditor();
  const { undoStep, redoStep } = useEditHistory();
  useUndoShortcuts();
  const canUndo = useStoreValue('editorStore', ({ histories }) =>
    Boolean(histories[resumeId]?.past.length),
  );
  const canRedo = useStoreValue('editorStore', ({ histories }) =>
    Boolean(histories[resumeId]?.future.length),
  );
  return (
    <>
      <IconButton icon="undo" label="Undo" tone="default" disabled={!canUndo} onPress={undoStep} />
      <IconButton icon="redo" label="Redo" tone="default" disabled={!canRedo} onPress={redoStep} />
    </>
  );
}
