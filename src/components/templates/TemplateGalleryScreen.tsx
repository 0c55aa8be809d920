import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  Icon,
  IconButton,
  Screen,
  SearchField,
  SwitchRow,
  type ScreenProps,
} from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { DEFAULT_TEMPLATE_ID, TEMPLATES } from '@/data/templates';
import {
  EMPTY_TEMPLATE_FILTER,
  filterTemplates,
  type TemplateFilter,
} from '@/domain/exporting/filterTemplates';
import { orderTemplates } from '@/domain/exporting/orderTemplates';
import { useLayout } from '@/hooks/useLayout';
import type { Template } from '@/types/template.types';

import { FamilyChips } from './FamilyChips';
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
  const { isWide, screenMargin } = useLayout();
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

  const isSearchShown = isSearchOpen || filter.query !== '';
  const searchField = (
    <SearchField
      label="Search templates"
      value={filter.query}
      autoFocus={!isWide}
      onChangeText={(query) => updateFilter({ query })}
      style={isWide && styles.wideSearch}
    />
  );
  const searchButton = (
    <IconButton
      icon={isSearchShown ? 'magnify-close' : 'magnify'}
      label={isSearchShown ? 'Close search' : 'Search templates'}
      onPress={toggleSearch}
    />
  );

  return (
    <Screen {...screenProps} actions={isWide ? searchField : searchButton}>
      <View style={{ paddingHorizontal: screenMargin }}>
        {children}
        {isSearchShown && !isWide && searchField}
        <FamilyChips value={filter.family} onChange={(family) => updateFilter({ family })} />
        <View style={styles.countRow}>
          <AppText tone="neutral" role="status" aria-live="polite">
            <AppText variant="title" weight="bold">
              {templates.length}
            </AppText>
            {` of ${TEMPLATES.length}`}
          </AppText>
          <SwitchRow
            label="ATS-safe only"
            leading={<Icon name="shield-check" size={18} tone="green" />}
            isOn={filter.isAtsSafeOnly}
            onChange={(isAtsSafeOnly) => updateFilter({ isAtsSafeOnly })}
          />
        </View>
      </View>
      {templates.length > 0 ? (
        // The key returns the list to its top when the filter changes.
        <TemplateGrid
          key={JSON.stringify(filter)}
          templates={templates}
          selectedTemplateId={selectedTemplateId}
          onPressTemplate={onPressTemplate}
        />
      ) : (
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
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideSearch: { width: 280 },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
