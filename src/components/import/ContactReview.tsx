import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText, Badge, Card, Icon, Touchable } from '@/components/common';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { useLayout } from '@/hooks/useLayout';
import type { Contact } from '@/types/resume.types';

import { ReviewField } from './ReviewField';

type ContactField = Exclude<keyof Contact, 'links'>;

const CONTACT_FIELDS: readonly {
  field: ContactField;
  label: string;
  inputProps: Pick<TextInputProps, 'inputMode' | 'autoCapitalize'>;
}[] = [
  { field: 'name', label: 'Name', inputProps: { autoCapitalize: 'words' } },
  { field: 'email', label: 'Email', inputProps: { inputMode: 'email', autoCapitalize: 'none' } },
  { field: 'phone', label: 'Phone', inputProps: { inputMode: 'tel' } },
  { field: 'location', label: 'Location', inputProps: { autoCapitalize: 'words' } },
];

/** A longer address would break in the middle beside its label on a phone. */
const MAX_INLINE_EMAIL_LENGTH = 24;

interface ContactRowProps {
  label: string;
  value: string;
  /** Puts the label above the value. */
  isStacked: boolean;
  onPress: () => void;
}

function ContactRow({ label, value, isStacked, onPress }: ContactRowProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label} ${value || 'Not found'}, edit`}
      style={styles.row}
      onPress={onPress}
    >
      <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
        <AppText variant={isStacked ? 'caption' : 'body'} tone="neutral" style={styles.label}>
          {label}
        </AppText>
        <AppText weight="medium" tone={value ? 'default' : 'neutral'} style={styles.value}>
          {value || 'Not found'}
        </AppText>
      </View>
      <Icon name={value ? 'check' : 'plus'} size={20} tone={value ? 'green' : 'primary'} />
    </Touchable>
  );
}

export interface ContactReviewProps {
  contact: Contact;
  doubtfulPaths: readonly string[];
}

/** Fields that were read with confidence are rows, which open on a tap. Doubtful ones start open. */
export function ContactReview({ contact, doubtfulPaths }: ContactReviewProps): ReactElement {
  const [importedContact] = useState(contact);
  const [openedFields, setOpenedFields] = useState<readonly ContactField[]>([]);
  const { isWide, isNarrow } = useLayout();
  const isStacked = isNarrow || (!isWide && importedContact.email.length > MAX_INLINE_EMAIL_LENGTH);
  const isDoubtful = (field: ContactField): boolean =>
    doubtfulPaths.includes(formatFieldPath({ kind: 'contact', field }));
  const isOpen = (field?: ContactField): boolean =>
    field === undefined || isDoubtful(field) || openedFields.includes(field);
  const checkCount = CONTACT_FIELDS.filter(
    ({ field }) => isDoubtful(field) && contact[field] === importedContact[field],
  ).length;

  return (
    <Card
      title="Contact"
      accessory={checkCount > 0 && <Badge label={`${checkCount} to check`} tone="orange" />}
      style={styles.card}
    >
      {CONTACT_FIELDS.map(({ field, label, inputProps }, index) =>
        isOpen(field) ? (
          <ReviewField
            key={field}
            label={label}
            storedText={contact[field]}
            isDoubtful={isDoubtful(field)}
            autoFocus={!isDoubtful(field)}
            autoCorrect={false}
            containerStyle={styles.field}
            applyText={(draft, text) => {
              draft.contact[field] = text.trim();
            }}
            {...inputProps}
          />
        ) : (
          <Fragment key={field}>
            <ContactRow
              label={label}
              value={contact[field]}
              isStacked={isStacked}
              onPress={() => setOpenedFields([...openedFields, field])}
            />
            {!isOpen(CONTACT_FIELDS[index + 1]?.field) && <Divider />}
          </Fragment>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1, minWidth: 0 },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 72 },
  value: { flexShrink: 1, minWidth: 0 },
  field: { marginVertical: SPACING.xs },
});
