import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton, Touchable } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { ENTRY_FORMS } from '@/data/entryForms';
import { formatDateRange } from '@/domain/dates/resumeDates';
import { swapTitleAndOrganization } from '@/domain/parsing/reviewEdits';
import { useStoreActions } from '@/hooks/useStores';
import { formatCount } from '@/utils/formatCount';

import { EntryReviewFields, type EntryReviewProps } from './EntryReviewFields';

/** One imported entry: a row that opens its fields, and a button that swaps its two names. */
export function EntryReview(props: EntryReviewProps): ReactElement {
  const { sectionId, type, entry, doubtfulFields } = props;
  const { editReview } = useStoreActions('importStore');
  const [isOpen, setIsOpen] = useState(false);
  const [swapCount, setSwapCount] = useState(0);
  const { titleLabel, orgLabel } = ENTRY_FORMS[type];
  const bulletLabel = entry.bullets.length > 0 && formatCount(entry.bullets.length, 'bullet');
  const details = [formatDateRange(entry), bulletLabel].filter(Boolean).join(' · ');
  const doubtLabels = doubtfulFields.map((field) =>
    ({ title: titleLabel, org: orgLabel, endDate: 'dates' })[field].toLowerCase(),
  );

  function swapNames(): void {
    editReview((draft) => swapTitleAndOrganization(draft, { sectionId, entryId: entry.id }));
    setSwapCount(swapCount + 1);
  }

  return (
    <View>
      <View style={styles.row}>
        <Touchable aria-expanded={isOpen} style={styles.summary} onPress={() => setIsOpen(!isOpen)}>
          <View style={styles.texts}>
            <AppText weight="medium" tone={entry.title ? 'default' : 'neutral'} numberOfLines={2}>
              {entry.title || `No ${titleLabel.toLowerCase()}`}
            </AppText>
            {entry.org !== '' && (
              <AppText variant="caption" numberOfLines={2}>
                {entry.org}
              </AppText>
            )}
            {details !== '' && (
              <AppText variant="caption" tone="neutral" numberOfLines={2}>
                {details}
              </AppText>
            )}
            {doubtLabels.length > 0 && !isOpen && (
              <AppText variant="caption" tone="orange">
                {`Check the ${doubtLabels.join(' and ')}`}
              </AppText>
            )}
          </View>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
        </Touchable>
        <IconButton
          icon="swap-vertical"
          tone="primary"
          label={`Swap ${titleLabel.toLowerCase()} and ${orgLabel.toLowerCase()}: ${entry.title || entry.org}`}
          style={styles.swap}
          onPress={swapNames}
        />
      </View>
      {isOpen && <EntryReviewFields key={swapCount} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  swap: { marginRight: -SPACING.md },
});
