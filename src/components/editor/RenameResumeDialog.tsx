import type { ReactElement } from 'react';

import { TextPromptDialog } from '@/components/common';

import { useEditor, useViewValue } from './scope/useEditor';

export function RenameResumeDialog(): ReactElement | null {
  const { getResume, editResume, updateView } = useEditor();
  const isRenaming = useViewValue((view) => view.isRenaming);
  if (!isRenaming) return null;

  function handleConfirm(title: string): void {
    updateView({ isRenaming: false });
    editResume((draft) => {
      draft.title = title;
    });
  }

  return (
    <TextPromptDialog
      title="Rename resume"
      fieldLabel="Title"
      initialValue={getResume().title}
      requiredMessage="Give it a title, such as the role you want"
      onConfirm={handleConfirm}
      onDismiss={() => updateView({ isRenaming: false })}
    />
  );
}
