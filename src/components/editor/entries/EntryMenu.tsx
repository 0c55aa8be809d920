import type { ReactElement } from 'react';

import { ActionMenu, IconButton } from '@/components/common';
import {
  deleteEntry,
  duplicateEntry,
  moveEntry,
  setEntryHidden,
} from '@/domain/editing/entryEdits';
import { findSection, type EntryLocation } from '@/domain/editing/resumeLookup';
import { useServices } from '@/hooks/useStores';

import { createDeleteAction, createMoveActions, createVisibilityAction } from '../menuActions';
import { useEditor, useResumeValue } from '../scope/useEditor';
import { useUndoableDelete } from '../scope/useUndoableDelete';

interface EntryMenuProps {
  location: EntryLocation;
  title: string;
  isHidden: boolean;
}

export function EntryMenu({ location, title, isHidden }: EntryMenuProps): ReactElement {
  const { editResume } = useEditor();
  const { createId } = useServices();
  const deleteWithUndo = useUndoableDelete();
  const entryIds = useResumeValue(
    (resume) => findSection(resume, location.sectionId)?.entries.map(({ id }) => id) ?? [],
  );

  return (
    <ActionMenu
      title={title}
      renderAnchor={(openMenu) => (
        <IconButton
          icon="dots-vertical"
          size={20}
          label={`More options for ${title} entry`}
          onPress={openMenu}
        />
      )}
      actions={[
        ...createMoveActions(entryIds, location.entryId, (targetId) =>
          editResume((draft) => moveEntry(draft, location, targetId)),
        ),
        {
          label: 'Duplicate',
          icon: 'content-copy',
          onPress: () => editResume((draft) => duplicateEntry(draft, location, createId)),
        },
        createVisibilityAction(isHidden, (hidden) =>
          editResume((draft) => setEntryHidden(draft, location, hidden)),
        ),
        createDeleteAction(() =>
          deleteWithUndo('Entry deleted', (draft) => deleteEntry(draft, location)),
        ),
      ]}
    />
  );
}
