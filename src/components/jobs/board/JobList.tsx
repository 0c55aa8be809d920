import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { getActiveRecord } from '@/domain/records/recordSets';
import type { BoardItem } from '@/domain/tracking/buildBoard';
import { useFocusedRecords } from '@/hooks/useRecords';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { JobStage } from '@/types/job.types';

import { JobCard } from './JobCard';

const EMPTY_MESSAGES: Record<JobStage, string> = {
  wishlist: 'Save jobs here that you might apply for.',
  applied: 'Move a job here when you’ve applied.',
  interview: 'Move a job here when you’re invited to talk.',
  offer: 'Offers go here.',
  rejected: 'Closed applications go here.',
};

/** A card that arrives at the top must be visible, not inserted above the viewport. */
const CONTENT_POSITION = { disabled: true };

interface JobListProps {
  stage: JobStage;
  items: readonly BoardItem[];
  isFiltered: boolean;
}

export const JobList = memo(function JobList({
  stage,
  items,
  isFiltered,
}: JobListProps): ReactElement {
  const { colors } = useVitaeTheme();
  const resumes = useFocusedRecords(({ records }) => records.resumes);
  const renderCard = useCallback<ListRenderItem<BoardItem>>(
    ({ item }) => <JobCard {...item} resume={getActiveRecord(resumes, item.job.resumeId)} />,
    [resumes],
  );

  if (items.length === 0) {
    return (
      <View style={[styles.empty, { borderColor: colors.outline }]}>
        <AppText tone="neutral" style={styles.emptyText}>
          {isFiltered ? 'No matches in this stage.' : EMPTY_MESSAGES[stage]}
        </AppText>
      </View>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.job.id}
      renderItem={renderCard}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});

const styles = StyleSheet.create({
  empty: {
    minHeight: 96,
    justifyContent: 'center',
    padding: SPACING.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  emptyText: { textAlign: 'center' },
});
