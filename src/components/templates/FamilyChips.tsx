import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { TEMPLATE_FAMILIES, type TemplateFamily } from '@/types/template.types';

interface FamilyChipsProps {
  value: TemplateFamily | null;
  onChange: (family: TemplateFamily | null) => void;
}

/** Scrolls sideways on a phone, and wraps on a wide screen, where a mouse cannot swipe. */
export function FamilyChips({ value, onChange }: FamilyChipsProps): ReactElement {
  const { isWide, screenMargin } = useLayout();
  const chips = [null, ...TEMPLATE_FAMILIES].map((family) => (
    <Chip
      key={family ?? 'All'}
      label={family ?? 'All'}
      isSelected={family === value}
      onPress={() => onChange(family === value ? null : family)}
    />
  ));
  if (isWide) return <ChipGroup>{chips}</ChipGroup>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -screenMargin }}
      contentContainerStyle={[styles.row, { paddingHorizontal: screenMargin }]}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
});
