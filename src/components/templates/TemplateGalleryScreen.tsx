import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  type ScreenProps,
} from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { DEFAULT_TEMPLATE_ID, TEMPLATES } from '@/data/templates';
import {
  EMPTY_TEMPLATE_FILTER,
  filterTemplates,
  type TemplateFilter,
} from '@/domain/templates/filterTemplates';
import { orderTemplates } from '@/domain/templates/orderTemplates';
import { useLayout } from '@/hooks/useLayout';
import type { Template } from '@/types/template.types';

import { TemplateFilters } from './TemplateFilters';
import { TemplateGrid } from './TemplateGrid';

interface TemplateGalleryScreenProps extends Omit<ScreenProps, 'children' | 'actions'> {
  /** The template that is selected when the screen opens is listed first. */
  selectedTemplateId?: string;
  onPressTemplate: (template: Template) => void;
  /** Drawn above the filters. */
  children?: ReactNode;
}

export function TemplateGalleryScreen({
  selectedTemplateId,
  onPressTemplate,
  children,
  ...screenProps
}: TemplateGalleryScreenProps): ReactElement {
  const { isWide, screenMargin, hasLargeText } = useLayout();
  const [allTemplates] = useState(() =>
    orderTemplates(TEMPLATES, selectedTemplateId ?? DEFAULT_TEMPLATE_ID),
  );
  const [filter, setFilter] = useState(EMPTY_TEMPLATE_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const templates = useMemo(() => filterTemplates(allTemplates, filter), [allTemplates, filter]);
  const updateFilter = (changes: Partial<TemplateFilter>): void =>
    setFilter({ ...filter, ...changes });

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    updateFilter({ query: '' });
  }

  // With a form or large text, fixed filters would leave little room for the grid.
  const hasFixedFilters = !children && !hasLargeText;
  const isSearchShown = isSearchOpen || filter.query !== '';
  const searchField = (
    <SearchField
      label="Search templates"
      value={filter.query}
      autoFocus={!isWide}
      onChangeText={(query) => updateFilter({ query })}
      style={isWide ? styles.wideSearch : !hasFixedFilters && styles.searchAboveGrid}
    />
  );
  const searchButton = (
    <IconButton
      icon={isSearchShown ? 'magnify-close' : 'magnify'}
      label={isSearchShown ? 'Close search' : 'Search templates'}
      onPress={toggleSearch}
    />
  );

  const filters = (
    <>
      {children}
      <TemplateFilters filter={filter} matchCount={templates.length} onChange={updateFilter} />
    </>
  );

  return (
    <Screen {...screenProps} actions={isWide ? searchField : searchButton}>
      <View style={{ paddingHorizontal: screenMargin }}>
        {isSearchShown && !isWide && searchField}
        {hasFixedFilters && filters}
      </View>
      <TemplateGrid
        templates={templates}
        selectedTemplateId={selectedTemplateId}
        onPressTemplate={onPressTemplate}
        header={hasFixedFilters ? undefined : filters}
        emptyState={
          <EmptyState
            icon="file-search-outline"
            title="No templates match"
            message="Try a name, a family, a font or “two columns”."
          >
            <Button
              label="Show all templates"
              variant="tonal"
              onPress={() => setFilter(EMPTY_TEMPLATE_FILTER)}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideSearch: { width: 280 },
  searchAboveGrid: { marginBottom: SPACING.xs },
});
