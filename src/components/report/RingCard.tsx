import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';

/** A ring beside its explanation, or above it when the text is enlarged. */
export function RingCard({
  ring,
  children,
}: {
  ring: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Card style={[styles.card, !hasLargeText && styles.row]}>
      {ring}
      <View style={[styles.details, hasLargeText ? styles.stacked : styles.beside]}>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row' },
  details: { gap: SPACING.xs },
  stacked: { alignSelf: 'stretch' },
  beside: { flex: 1 },
});
