import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

/** Text that is shown for reference, under a small `label`. */
export function TextPanel({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="caption" weight="semibold" tone="neutral">
        {label}
      </AppText>
      <AppText tone="neutral">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
});
