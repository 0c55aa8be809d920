import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ActionMenu,
  AppText,
  Button,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  Icon,
  SearchField,
  Touchable,
} from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { searchResumes, sortResumes, type ResumeSortOrder } from '@/domain/library/resumeList';
import { useLayout } from '@/hooks/useLayout';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';
import type { Resume } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

import { ResumeCard } from './ResumeCard';

const MIN_CARD_WIDTH = 360;
const ROW_HEIGHT = 119;
const SORT_LABELS: Record<ResumeSortOrder, string> = {
  updated: 'Last updated',
  title: 'Title',
  score: 'Highest score',
};

export function ResumeList({
  resumes,
  onCreate,
}: {
  resumes: Resume[];
  onCreate: () => void;
}): ReactElement {
  const [query, setQuery] = useState('');
  const sortOrder = useStoreValue('resumeLibraryStore', (state) => state.sortOrder);
  const { contentWidth, screenMargin, isWide } = useLayout();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.floor((contentWidth - 2 * screenMargin) / (MIN_CARD_WIDTH * fontScale)),
  );
  const shownResumes = sortResumes(searchResumes(resumes, query), sortOrder);

  return (
    <>
      <View style={{ paddingHorizontal: screenMargin }}>
        <SearchField label="Search resumes" value={query} onChangeText={setQuery} />
        <View style={styles.summary}>
          <AppText variant="label" aria-live="polite">
            {shownResumes.length < resumes.length && `${shownResumes.length} of `}
            {formatCount(resumes.length, 'resume')}
          </AppText>
          <SortMenu sortOrder={sortOrder} />
        </View>
      </View>
      {shownResumes.length === 0 ? (
        <EmptyState
          icon="magnify"
          title="No matching resumes"
          message="Search by title, name or template."
        >
          <Button label="Show all resumes" variant="tonal" onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <FlatList
          key={columnCount}
          data={shownResumes}
          numColumns={columnCount}
          initialNumToRender={Math.ceil(windowHeight / ROW_HEIGHT) - 1}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.list, { paddingHorizontal: screenMargin - SPACING.xs }]}
          renderItem={({ item }) => (
            <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <ResumeCard resume={item} />
            </View>
          )}
        />
      )}
      {shownResumes.length > 0 && !isWide && (
        <FloatingButton label="New resume" icon="plus" onPress={onCreate} />
      )}
    </>
  );
}

function SortMenu({ sortOrder }: { sortOrder: ResumeSortOrder }): ReactElement {
  const { setSortOrder } = useStoreActions('resumeLibraryStore');
  const actions = (Object.keys(SORT_LABELS) as ResumeSortOrder[]).map((order) => ({
    label: SORT_LABELS[order],
    isSelected: order === sortOrder,
    onPress: () => setSortOrder(order),
  }));
  return (
    <ActionMenu
      title="Sort by"
      actions={actions}
      renderAnchor={(openMenu) => (
        <Touchable
          aria-label={`Sort by: ${SORT_LABELS[sortOrder]}`}
          onPress={openMenu}
          style={styles.sortButton}
        >
          <AppText variant="chip" tone="neutral">
            {SORT_LABELS[sortOrder]}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  sortButton: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    borderRadius: RADII.control,
  },
  list: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  cell: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
