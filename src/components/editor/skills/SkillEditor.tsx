import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { SKILL_FORMS } from '@/data/entryForms';
import { moveEntry } from '@/domain/editing/entryEdits';
import { findSkillSection } from '@/domain/editing/resumeLookup';
import { groupSkills } from '@/domain/editing/skillEdits';
import type { SkillEntry, SkillSectionType } from '@/types/resume.types';

import { useEditor, useResumeValue } from '../scope/useEditor';
import { CardBody } from '../sections/CardBody';
import { useDragProps } from '../sorting/useDragProps';
import { CHIP_GAP, SkillChip } from './SkillChip';
import { SkillInput } from './SkillInput';
import { SkillSheet } from './SkillSheet';

interface SkillEditorProps {
  sectionId: string;
  sectionType: SkillSectionType;
}

/** The body of a skills or languages card: an input, and the entries as chips under their groups. */
export function SkillEditor({ sectionId, sectionType }: SkillEditorProps): ReactElement {
  const skills = useResumeValue((resume) => findSkillSection(resume, sectionId)?.entries ?? []);
  const [editedSkillId, setEditedSkillId] = useState<string>();
  const editedSkill = skills.find(({ id }) => id === editedSkillId);
  const form = SKILL_FORMS[sectionType];
  const groups = groupSkills(skills);

  return (
    <CardBody>
      <SkillInput sectionId={sectionId} sectionType={sectionType} />
      {groups.map((group) => (
        <View key={group.name}>
          {(group.name !== '' || groups.length > 1) && (
            <AppText variant="caption" weight="semibold" tone="neutral" style={styles.groupName}>
              {group.name || 'No group'}
            </AppText>
          )}
          <SkillChips sectionId={sectionId} skills={group.skills} onEdit={setEditedSkillId} />
        </View>
      ))}
      {editedSkill && (
        <SkillSheet
          sectionId={sectionId}
          skill={editedSkill}
          groups={groups}
          form={form}
          onDismiss={() => setEditedSkillId(undefined)}
        />
      )}
    </CardBody>
  );
}

interface SkillChipsProps {
  sectionId: string;
  skills: SkillEntry[];
  onEdit: (skillId: string) => void;
}

function SkillChips({ sectionId, skills, onEdit }: SkillChipsProps): ReactElement {
  const { editResume } = useEditor();
  // Sortable.Flex does not limit an item to its own width.
  const [width, setWidth] = useState<number>();
  const dragProps = useDragProps(
    skills.map(({ id }) => id),
    (entryId, targetId) =>
      editResume((draft) => moveEntry(draft, { sectionId, entryId }, targetId)),
  );
  return (
    <View
      style={styles.chips}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || undefined)}
    >
      <Sortable.Flex {...dragProps}>
        {skills.map((skill) => (
          <SkillChip
            key={skill.id}
            skill={skill}
            maxWidth={width}
            onPress={() => onEdit(skill.id)}
          />
        ))}
      </Sortable.Flex>
    </View>
  );
}

const styles = StyleSheet.create({
  groupName: { paddingTop: SPACING.xs },
  chips: { marginLeft: -CHIP_GAP },
});
