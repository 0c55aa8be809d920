import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Sheet, SwitchRow } from '@/components/common';
import type { SkillForm } from '@/data/entryForms';
import { deleteEntry, moveEntry, setEntryHidden } from '@/domain/editing/entryEdits';
import type { SkillGroup } from '@/domain/editing/skillEdits';
import type { SkillEntry } from '@/types/resume.types';

import { createMoveActions } from '../menuActions';
import { useEditor } from '../scope/useEditor';
import { useUndoableDelete } from '../scope/useUndoableDelete';
import { SkillTextField } from './SkillTextField';

interface SkillSheetProps {
  sectionId: string;
  skill: SkillEntry;
  groups: SkillGroup[];
  form: SkillForm;
  onDismiss: () => void;
}

/** Edits one skill or language. Every change is stored at once. */
export function SkillSheet({
  sectionId,
  skill,
  groups,
  form,
  onDismiss,
}: SkillSheetProps): ReactElement {
  const { resumeId, editResume } = useEditor();
  const deleteWithUndo = useUndoableDelete();
  const location = { sectionId, entryId: skill.id };
  const fieldProps = { resumeId, location };
  const siblingIds =
    groups.find((group) => group.skills.includes(skill))?.skills.map(({ id }) => id) ?? [];
  const moveActions = createMoveActions(siblingIds, skill.id, (targetId) =>
    editResume((draft) => moveEntry(draft, location, targetId)),
  );
  const otherGroupNames = groups
    .filter((group) => group.name && group.skills.some((other) => other !== skill))
    .map((group) => group.name);

  function handleDelete(): void {
    onDismiss();
    deleteWithUndo(`${form.nameLabel} deleted`, (draft) => deleteEntry(draft, location));
  }

  return (
    <Sheet
      title={`Edit ${form.noun}`}
      onDismiss={onDismiss}
      accessory={moveActions.map(
        ({ label, icon, isDisabled, onPress }) =>
          icon && (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              size={20}
              disabled={isDisabled}
              onPress={onPress}
            />
          ),
      )}
      footer={
        <>
          <Button
            label="Delete"
            variant="destructive"
            icon="trash-can-outline"
            onPress={handleDelete}
          />
          <Button label="Done" style={styles.doneButton} onPress={onDismiss} />
        </>
      }
    >
      <SkillTextField {...fieldProps} field="name" label={form.nameLabel} />
      <SkillTextField {...fieldProps} field="level" label="Level" suggestions={form.levels} />
      {form.hasGroups && (
        <SkillTextField {...fieldProps} field="group" label="Group" suggestions={otherGroupNames} />
      )}
      <SwitchRow
        label="Show on resume"
        isOn={!skill.hidden}
        onChange={(isOn) => editResume((draft) => setEntryHidden(draft, location, !isOn))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  doneButton: { flexGrow: 1 },
});
