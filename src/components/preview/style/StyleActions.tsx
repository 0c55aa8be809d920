import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/common';
import { getDefaultStyle } from '@/domain/templates/resumeStyles';
import { useResume } from '@/hooks/useRecords';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';

import { useStyleEditor } from './useStyleEditor';

/** Undo and Reset. Undo is offered only for a style change: a text edit would go unnoticed here. */
export function StyleActions({ resumeId }: { resumeId: string }): ReactElement | null {
  const resume = useResume(resumeId);
  const previousStyle = useStoreValue(
    'editorStore',
    (state) => state.histories[resumeId]?.past.slice(-1)[0]?.style,
  );
  const { undoEdit } = useStoreActions('editorStore');
  const editStyle = useStyleEditor(resumeId);
  if (!resume) return null;
  const defaultStyle = getDefaultStyle(resume);

  return (
    <>
      <IconButton
        icon="undo"
        label="Undo style change"
        disabled={!previousStyle || isEqual(previousStyle, resume.style)}
        onPress={() => undoEdit(resumeId)}
      />
      <Button
        variant="text"
        label="Reset"
        disabled={isEqual(defaultStyle, resume.style)}
        onPress={() => editStyle(defaultStyle)}
      />
    </>
  );
}
