import { type ReactElement, useState } from 'react';

import { AppText, Chip, ChipGroup, TextPromptDialog } from '@/components/common';
import { SKILL_FORMS } from '@/data/entryForms';
import { deleteEntry } from '@/domain/editing/entryEdits';
import { setSkillText } from '@/domain/editing/skillEdits';
import { parseSkill } from '@/domain/parsing/skills/parseSkill';
import { useStoreActions } from '@/hooks/useStores';
import type { SkillEntry, SkillSection } from '@/types/resume.types';

function formatSkill({ name, level }: SkillEntry): string {
  return level ? `${name} (${level})` : name;
}

export function SkillsReview({ section }: { section: SkillSection }): ReactElement {
  const { editReview } = useStoreActions('importStore');
  const [editedSkill, setEditedSkill] = useState<SkillEntry>();
  const { noun, nameLabel } = SKILL_FORMS[section.type];

  function saveSkill(entryId: string, text: string): void {
    const location = { sectionId: section.id, entryId };
    const { name, level = '' } = parseSkill(text, section.type);
    editReview((draft) => {
      setSkillText(draft, location, 'name', name);
      setSkillText(draft, location, 'level', level);
      if (!name) deleteEntry(draft, location);
    });
    setEditedSkill(undefined);
  }

  return (
    <>
      <AppText variant="caption" tone="neutral">
        {`Choose a ${noun} to correct it. Clear its text to leave it out.`}
      </AppText>
      <ChipGroup>
        {section.entries.map((skill) => (
          <Chip key={skill.id} label={formatSkill(skill)} onPress={() => setEditedSkill(skill)} />
        ))}
      </ChipGroup>
      {editedSkill && (
        <TextPromptDialog
          title={`Correct this ${noun}`}
          fieldLabel={nameLabel}
          initialValue={formatSkill(editedSkill)}
          onConfirm={(text) => saveSkill(editedSkill.id, text)}
          onDismiss={() => setEditedSkill(undefined)}
        />
      )}
    </>
  );
}
