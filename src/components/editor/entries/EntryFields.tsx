import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import { ENTRY_FORMS, EXTRA_FIELD_LABELS } from '@/data/entryForms';
import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';
import { findEntry, type EntryLocation } from '@/domain/editing/resumeLookup';
import type { DetailSectionType } from '@/types/resume.types';

import { BulletList } from '../bullets/BulletList';
import { FieldCell, FieldRow } from '../fields/FieldRow';
import { useLatchedCondition } from '../scope/useLatchedCondition';
import { EntryDates } from './EntryDates';
import { EntryTextField } from './EntryTextField';

/** A job title shares a phone's row with its company. A degree or a publication needs the whole row. */
const NAME_MIN_WIDTHS = { short: 170, long: 220 };

interface EntryFieldsProps extends EntryLocation {
  sectionType: DetailSectionType;
}

/** The form of one entry, with the fields and labels of its section type. */
export const EntryFields = memo(function EntryFields({
  sectionType,
  ...location
}: EntryFieldsProps): ReactElement {
  const form = ENTRY_FORMS[sectionType];
  // An imported location is printed for every type, so it must be editable.
  const hasLocation = useLatchedCondition(
    (resume) => form.hasLocation || Boolean(findEntry(resume, location)?.location),
  );

  const nameWidth = NAME_MIN_WIDTHS[sectionType === 'experience' ? 'short' : 'long'];

  return (
    <View style={styles.form}>
      <FieldRow>
        <FieldCell minWidth={nameWidth}>
          <EntryTextField location={location} field="title" label={form.titleLabel} />
        </FieldCell>
        <FieldCell minWidth={nameWidth}>
          <EntryTextField location={location} field="org" label={form.orgLabel} />
        </FieldCell>
      </FieldRow>
      <EntryDates location={location} form={form}>
        {hasLocation && (
          <FieldCell minWidth={140}>
            <EntryTextField location={location} field="location" label="Location" />
          </FieldCell>
        )}
      </EntryDates>
      {EXTRA_FIELD_KEYS[sectionType].map((field) => (
        <EntryTextField
          key={field}
          location={location}
          field={field}
          label={EXTRA_FIELD_LABELS[field]}
        />
      ))}
      <BulletList sectionType={sectionType} {...location} />
    </View>
  );
});

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
});
