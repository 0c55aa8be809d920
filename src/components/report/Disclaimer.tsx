import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/common';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

export function Disclaimer(): ReactElement {
  const { screenMargin, isNarrow } = useLayout();
  const { colors } = useVitaeTheme();
  return (
    <View
      style={[styles.row, { paddingHorizontal: screenMargin, borderColor: colors.outlineVariant }]}
    >
      {!isNarrow && <Icon name="information-outline" size={16} />}
      <AppText
        variant="caption"
        tone="neutral"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        This score is a rules-based readiness estimate, not a promise of an interview or a job.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  text: { flexShrink: 1 },
});
