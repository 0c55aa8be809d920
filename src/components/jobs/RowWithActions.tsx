import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';

interface RowWithActionsProps {
  actions: ReactNode;
  /** A list row. */
  children: ReactNode;
}

/** A list row with buttons beside it, or below it when text is enlarged. */
export function RowWithActions({ actions, children }: RowWithActionsProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <View style={hasLargeText ? styles.stacked : styles.inline}>
      <View style={!hasLargeText && styles.inlineRow}>{children}</View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { paddingBottom: SPACING.sm },
  inline: { flexDirection: 'row' },
  inlineRow: { flex: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACING.md,
  },
});
