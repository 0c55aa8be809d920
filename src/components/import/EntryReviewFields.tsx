import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { ENTRY_FORMS, EXTRA_FIELD_LABELS } from '@/data/entryForms';
import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';
import {
  applyDateRangeDraft,
  type DateField,
  findDateError,
  getDateText,
  setDateText,
} from '@/domain/editing/dateEdits';
import {
  type EntryTextKey,
  deleteEntry,
  getEntryText,
  setEntryText,
} from '@/domain/editing/entryEdits';
import { restoreEntry, setBulletLines } from '@/domain/parsing/reviewEdits';
import { useServices, useStoreActions } from '@/hooks/useStores';
import type { DetailSectionType, Entry } from '@/types/resume.types';

import { ReviewField } from './ReviewField';

export interface EntryReviewProps {
  sectionId: string;
  type: DetailSectionType;
  entry: Entry;
  /** The index of `entry` in its section. */
  entryIndex: number;
  doubtfulFields: readonly ('title' | 'org' | 'endDate')[];
}

export function EntryReviewFields({
  sectionId,
  type,
  entry,
  entryIndex,
  doubtfulFields,
}: EntryReviewProps): ReactElement {
  const { createId } = useServices();
  const { editReview } = useStoreActions('importStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const location = { sectionId, entryId: entry.id };
  const form = ENTRY_FORMS[type];
  const hasStartDate = !form.singleDateLabel || getDateText(entry, 'startDate') !== '';

  function removeEntry(): void {
    editReview((draft) => deleteEntry(draft, location));
    showSnackbar('Left out of the import', {
      label: 'Undo',
      onPress: () => editReview((draft) => restoreEntry(draft, sectionId, entry, entryIndex)),
    });
  }

  const renderTextField = (field: EntryTextKey, label: string): ReactElement => (
    <ReviewField
      key={field}
      label={label}
      storedText={getEntryText(entry, field)}
      isDoubtful={doubtfulFields.some((doubtfulField) => doubtfulField === field)}
      applyText={(draft, text) => setEntryText(draft, location, field, text.trim())}
    />
  );
  const renderDateField = (field: DateField, label: string): ReactElement => (
    <ReviewField
      label={label}
      storedText={getDateText(entry, field)}
      isDoubtful={field === 'endDate' && doubtfulFields.includes(field)}
      errorMessage={findDateError(entry, field)}
      containerStyle={styles.date}
      applyText={(draft, text) => setDateText(draft, location, field, text)}
      applyOnBlur={(draft) => applyDateRangeDraft(draft, location, field)}
    />
  );

  return (
    <View style={styles.fields}>
      {renderTextField('title', form.titleLabel)}
      {renderTextField('org', form.orgLabel)}
      {(form.hasLocation || entry.location !== '') && renderTextField('location', 'Location')}
      <View style={styles.dates}>
        {hasStartDate && renderDateField('startDate', 'Start')}
        {renderDateField('endDate', hasStartDate ? 'End' : (form.singleDateLabel ?? 'End'))}
      </View>
      {EXTRA_FIELD_KEYS[type].map((key) => renderTextField(key, EXTRA_FIELD_LABELS[key]))}
      <ReviewField
        label="Bullets, one on each line"
        storedText={entry.bullets.map(({ text }) => text).join('\n')}
        multiline
        contentStyle={styles.bullets}
        applyText={(draft, text) => setBulletLines(draft, location, text, createId)}
      />
      <Button
        label="Leave this out"
        icon="trash-can-outline"
        variant="destructive"
        isCompact
        style={styles.remove}
        onPress={removeEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  date: { flexGrow: 1, flexBasis: 110 },
  bullets: { minHeight: 132 },
  remove: { alignSelf: 'flex-end' },
});
