import type { ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';

import { useEditor } from './scope/useEditor';

export function UndoButtons(): ReactElement {
  const { resumeId } = useEditor();
  const { undoEdit, redoEdit } = useStoreActions('editorStore');
  const canUndo = useStoreValue('editorStore', ({ histories }) =>
    Boolean(histories[resumeId]?.past.length),
  );
  const canRedo = useStoreValue('editorStore', ({ histories }) =>
    Boolean(histories[resumeId]?.future.length),
  );
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        tone="default"
        disabled={!canUndo}
        onPress={() => undoEdit(resumeId)}
      />
      <IconButton
        icon="redo"
        label="Redo"
        tone="default"
        disabled={!canRedo}
        onPress={() => redoEdit(resumeId)}
      />
    </>
  );
}
