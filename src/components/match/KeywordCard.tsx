import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ChipGroup } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { JobKeyword, KeywordImportance } from '@/types/keyword.types';

const IMPORTANCE_LABELS: [KeywordImportance, string][] = [
  ['required', 'Required'],
  ['preferred', 'Preferred'],
];

export interface KeywordCardProps<Keyword extends JobKeyword> {
  title: string;
  count: number;
  hint: string;
  /** Drawn at the end of the title row. */
  accessory?: ReactNode;
  keywords: readonly Keyword[];
  renderChip: (keyword: Keyword) => ReactElement;
}

/** A card of keyword chips, with the required and the preferred ones apart. */
export function KeywordCard<Keyword extends JobKeyword>({
  title,
  count,
  hint,
  accessory,
  keywords,
  renderChip,
}: KeywordCardProps<Keyword>): ReactElement {
  return (
    <Card role="group" aria-label={`${title} keywords`} style={count > 0 && styles.card}>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <AppText variant="title" headingLevel={2}>
            {title}{' '}
            <AppText variant="title" tone="neutral" weight="regular">
              {count}
            </AppText>
          </AppText>
          <AppText variant="chip" tone="neutral" weight="regular">
            {hint}
          </AppText>
        </View>
        {accessory}
      </View>
      {IMPORTANCE_LABELS.map(([importance, label]) => {
        const group = keywords.filter((keyword) => keyword.importance === importance);
        if (group.length === 0) return null;
        return (
          <View key={importance} role="group" aria-label={label}>
            <AppText variant="caption" weight="semibold" headingLevel={3}>
              {label}
            </AppText>
            <ChipGroup>{group.map(renderChip)}</ChipGroup>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  headerText: { flex: 1 },
});
