import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import type { Template } from '@/types/template.types';

import { TemplateTile, TILE_GAP } from './TemplateTile';

const MIN_TILE_WIDTH = 210;
const MIN_COLUMN_COUNT = 2;
/** The narrowest tile in which the longest family name fits beside its badge. */
const MIN_INLINE_DETAILS_WIDTH = 176;

interface TemplateGridProps {
  templates: Template[];
  selectedTemplateId?: string;
  onPressTemplate: (template: Template) => void;
}

export function TemplateGrid({
  templates,
  selectedTemplateId,
  onPressTemplate,
}: TemplateGridProps): ReactElement {
  const { contentWidth, screenMargin, hasLargeText } = useLayout();
  const gridWidth = contentWidth - 2 * screenMargin;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / MIN_TILE_WIDTH));
  const hasStackedDetails = hasLargeText || gridWidth / columnCount < MIN_INLINE_DETAILS_WIDTH;

  return (
    <FlashList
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
