import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText, Button, Card } from '@/components/common';
import { DEFAULT_SECTION_TITLES } from '@/data/sectionTypes';
import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import type { Section, SectionType } from '@/types/resume.types';

export interface SectionCountsCardProps {
  sections: readonly Section[];
  isExpanded: boolean;
  onToggle: () => void;
}

export function SectionCountsCard({
  sections,
  isExpanded,
  onToggle,
}: SectionCountsCardProps): ReactElement {
  const { isWide, isNarrow } = useLayout();
  const counts = new Map<SectionType, number>();
  for (const { type, entries } of sections)
    counts.set(type, (counts.get(type) ?? 0) + entries.length);

  function getCountStyle(): ViewStyle {
    if (isNarrow) return styles.halfCount;
    if (isWide) return styles.quarterCount;
    return counts.size === 4 ? styles.flexibleCount : styles.thirdCount;
  }

  return (
    <Card
      title="Sections found"
      accessory={
        <Button
          label={isExpanded ? 'Hide' : 'Review'}
          variant="text"
          isCompact
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={onToggle}
        />
      }
    >
      {counts.size === 0 && (
        <AppText tone="neutral">
          We found no headings such as Experience or Education. You can add sections in the editor.
        </AppText>
      )}
      <View style={styles.counts}>
        {[...counts].map(([type, count]) => (
          <View key={type} accessible style={[styles.count, getCountStyle()]}>
            <AppText variant="titleLarge" weight="bold">
              {count}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {type === 'custom' ? 'Other' : DEFAULT_SECTION_TITLES[type]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { margin: -SPACING.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  count: { paddingRight: SPACING.xs },
  halfCount: { minWidth: '50%' },
  thirdCount: { minWidth: '33%' },
  quarterCount: { minWidth: '25%' },
  flexibleCount: { flexGrow: 1 },
});
