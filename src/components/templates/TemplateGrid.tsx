import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import type { Template } from '@/types/template.types';

import { TemplateTile, TILE_GAP } from './TemplateTile';

const MIN_TILE_WIDTH = 210;
const MIN_COLUMN_COUNT = 2;
/** The narrowest tile in which the longest family name fits beside its badge. */
const MIN_INLINE_DETAILS_WIDTH = 176;

interface TemplateGridProps {
  /** A new array scrolls the grid to its top. */
  templates: Template[];
  selectedTemplateId?: string;
  onPressTemplate: (template: Template) => void;
  /** Scrolls with the grid. */
  header?: ReactElement;
  emptyState: ReactElement;
}

export function TemplateGrid({
  templates,
  selectedTemplateId,
  onPressTemplate,
  header,
  emptyState,
}: TemplateGridProps): ReactElement {
  const { contentWidth, screenMargin, hasLargeText } = useLayout();
  const gridWidth = contentWidth - 2 * screenMargin;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_TILE_WIDTH));
  const hasStackedDetails = hasLargeText || gridWidth / columnCount < MIN_INLINE_DETAILS_WIDTH;
  const listRef = useRef<FlashListRef<Template>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [templates]);

  return (
    <FlashList
      ref={listRef}
      data={templates}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <TemplateTile
          template={item}
          isSelected={item.id === selectedTemplateId}
          hasStackedDetails={hasStackedDetails}
          onPress={onPressTemplate}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: screenMargin - TILE_GAP / 2,
        paddingBottom: SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: TILE_GAP / 2 },
});
