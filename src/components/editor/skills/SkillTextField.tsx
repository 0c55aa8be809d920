import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipGroup, TextField } from '@/components/common';
import type { EntryLocation } from '@/domain/editing/resumeLookup';
import { findSkill, setSkillText, type SkillField } from '@/domain/editing/skillEdits';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';
import { selectResume } from '@/store/recordSelectors';

interface SkillTextFieldProps {
  resumeId: string;
  location: EntryLocation;
  field: SkillField;
  label: string;
  suggestions?: readonly string[];
}

/**
 * One field of a skill, with chips that fill it. It subscribes to the stores itself, because a sheet's
 * portal has no editor context and passes props on one render late, which moves the caret.
 */
export function SkillTextField({
  resumeId,
  location,
  field,
  label,
  suggestions = [],
}: SkillTextFieldProps): ReactElement {
  const { editResume } = useStoreActions('editorStore');
  const text = useStoreValue('recordStore', (state) => {
    const resume = selectResume(state, resumeId);
    return (resume && findSkill(resume, location)?.[field]) ?? '';
  });

  function handleChange(newText: string): void {
    editResume(resumeId, (draft) => setSkillText(draft, location, field, newText), {
      undoGroup: `${location.entryId}.${field}`,
    });
  }

  return (
    <View>
      <TextField
        label={label}
        value={text}
        autoComplete="off"
        autoCorrect={false}
        onChangeText={handleChange}
      />
      <ChipGroup>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === text}
            onPress={() => handleChange(suggestion === text ? '' : suggestion)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
