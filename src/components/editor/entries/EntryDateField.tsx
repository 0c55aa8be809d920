import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import {
  applyDateRangeDraft,
  getDateText,
  setDateText,
  type DateField,
} from '@/domain/editing/dateEdits';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { findEntry, type EntryLocation } from '@/domain/editing/resumeLookup';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Resume } from '@/types/resume.types';

import { EditorTextField } from '../fields/EditorTextField';
import { useEditor, useResumeValue } from '../scope/useEditor';

interface EntryDateFieldProps {
  location: EntryLocation;
  field: DateField;
  label: string;
  hasError: boolean;
  onTypingChange: (isTyping: boolean) => void;
}

/** Shows the user's own spelling while they type, and the stored date afterwards. */
export function EntryDateField({
  location,
  field,
  label,
  hasError,
  onTypingChange,
}: EntryDateFieldProps): ReactElement {
  const { colors } = useVitaeTheme();
  const { getResume, editResume } = useEditor();
  const path = formatFieldPath({ kind: 'entry', ...location, field });
  const [typedInput, setTypedInput] = useState<{ text: string; storedText: string }>();

  function selectText(resume: Resume): string {
    const entry = findEntry(resume, location);
    return entry ? getDateText(entry, field) : '';
  }
  const storedText = useResumeValue(selectText);
  // An undo changes `storedText`, which then replaces what was typed.
  const shownText = typedInput?.storedText === storedText ? typedInput.text : storedText;

  function handleChange(text: string): void {
    const isPaste = text.length > shownText.length + 1;
    editResume(
      (draft) => {
        setDateText(draft, location, field, text);
        if (isPaste) applyDateRangeDraft(draft, location, field);
      },
      { undoGroup: path },
    );
    setTypedInput({ text, storedText: selectText(getResume()) });
    onTypingChange(true);
  }

  function handleBlur(): void {
    // A typed range is applied only now, because a prefix such as "Jun 2025 - Sep 20" is a range too.
    editResume((draft) => applyDateRangeDraft(draft, location, field), { undoGroup: path });
    setTypedInput(undefined);
    onTypingChange(false);
  }

  return (
    <EditorTextField
      path={path}
      label={label}
      placeholder="Mar 2023"
      value={shownText}
      autoCorrect={false}
      aria-invalid={hasError}
      {...(hasError && { outlineColor: colors.error, activeOutlineColor: colors.error })}
      contentStyle={styles.content}
      onChangeText={handleChange}
      onBlur={handleBlur}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingRight: SPACING.xs },
});
