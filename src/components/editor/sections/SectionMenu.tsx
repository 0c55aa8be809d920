import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/common';
import { getOrderedSections } from '@/domain/editing/resumeSections';
import { deleteSection, moveSection, setSectionHidden } from '@/domain/editing/sectionEdits';

import { createDeleteAction, createMoveActions, createVisibilityAction } from '../menuActions';
import { useEditor, useResumeValue } from '../scope/useEditor';
import { useUndoableDelete } from '../scope/useUndoableDelete';

interface SectionMenuProps {
  sectionId: string;
  title: string;
  isHidden: boolean;
  onRename: () => void;
}

export function SectionMenu({
  sectionId,
  title,
  isHidden,
  onRename,
}: SectionMenuProps): ReactElement {
  const { editResume } = useEditor();
  const deleteWithUndo = useUndoableDelete();
  const sectionIds = useResumeValue((resume) => getOrderedSections(resume).map(({ id }) => id));
  return (
    <ActionMenu
      title={title}
      actions={[
        ...createMoveActions(sectionIds, sectionId, (targetId) =>
          editResume((draft) => moveSection(draft, sectionId, targetId)),
        ),
        { label: 'Rename', icon: 'pencil-outline', onPress: onRename },
        createVisibilityAction(isHidden, (hidden) =>
          editResume((draft) => setSectionHidden(draft, sectionId, hidden)),
        ),
        createDeleteAction(() =>
          deleteWithUndo('Section deleted', (draft) => deleteSection(draft, sectionId)),
        ),
      ]}
    />
  );
}
