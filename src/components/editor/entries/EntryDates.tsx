import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { EntryForm } from '@/data/entryForms';
import {
  findDateError,
  getDateText,
  setDateText,
  type DateField,
} from '@/domain/editing/dateEdits';
import { findEntry, type EntryLocation } from '@/domain/editing/resumeLookup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';

import { FieldCell, FieldRow } from '../fields/FieldRow';
import { useEditor, useResumeValue } from '../scope/useEditor';
import { useLatchedCondition } from '../scope/useLatchedCondition';
import { EntryDateField } from './EntryDateField';

interface EntryDatesProps {
  location: EntryLocation;
  form: EntryForm;
  /** A field that shares the row with the dates. */
  children: ReactNode;
}

export function EntryDates({ location, form, children }: EntryDatesProps): ReactElement {
  const { editResume } = useEditor();
  const { hasLargeText } = useLayout();
  const [typedField, setTypedField] = useState<DateField>();
  // An imported certificate or award may have a range, although its form has one date.
  const isRange = useLatchedCondition((resume) => {
    const entry = findEntry(resume, location);
    return !form.singleDateLabel || Boolean(entry && getDateText(entry, 'startDate'));
  });
  const { isEndEmpty, ...errors } = useResumeValue((resume) => {
    const entry = findEntry(resume, location);
    return {
      startDate: entry && findDateError(entry, 'startDate'),
      endDate: entry && findDateError(entry, 'endDate'),
      isEndEmpty: Boolean(entry && !getDateText(entry, 'endDate')),
    };
  });

  const labels = { startDate: 'Start', endDate: isRange ? 'End' : (form.singleDateLabel ?? '') };
  const fields: DateField[] = isRange ? ['startDate', 'endDate'] : ['endDate'];
  const invalidFields = fields.filter((field) => errors[field] && field !== typedField);
  const isSideBySide = isRange && !hasLargeText;

  return (
    <View>
      <FieldRow>
        {children}
        <FieldCell minWidth={isRange ? 208 : 140}>
          <FieldRow>
            {fields.map((field) => (
              <FieldCell key={field} minWidth={100}>
                <EntryDateField
                  location={location}
                  field={field}
                  label={labels[field]}
                  hasError={invalidFields.includes(field)}
                  onTypingChange={(isTyping) => setTypedField(isTyping ? field : undefined)}
                />
                {!isSideBySide && invalidFields.includes(field) && (
                  <DateError message={errors[field] ?? ''} />
                )}
              </FieldCell>
            ))}
          </FieldRow>
          {isSideBySide &&
            invalidFields.map((field) => (
              <DateError
                key={field}
                message={`${labels[field]}: ${errors[field]}`}
                isEndAligned={field === 'endDate'}
              />
            ))}
        </FieldCell>
      </FieldRow>
      {isEndEmpty && form.currentLabel && (
        <Chip
          label={form.currentLabel}
          icon="calendar-check-outline"
          style={styles.currentChip}
          onPress={() => editResume((draft) => setDateText(draft, location, 'endDate', 'Present'))}
        />
      )}
    </View>
  );
}

/** The error of a date field. Fields that share a row are too narrow to wrap it under themselves. */
function DateError({
  message,
  isEndAligned,
}: {
  message: string;
  isEndAligned?: boolean;
}): ReactElement {
  useAnnouncement(message);
  return (
    <AppText
      variant="caption"
      tone="red"
      role="alert"
      style={[styles.error, isEndAligned && styles.endAligned]}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { paddingTop: SPACING.xs, paddingLeft: SPACING.lg },
  endAligned: { textAlign: 'right' },
  currentChip: { alignSelf: 'flex-end', marginBottom: -SPACING.sm },
});
