import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';

/** Fields side by side, each in a `FieldCell`. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface FieldCellProps {
  /** The cell moves to the next line when it would be narrower. With large text it has its own line. */
  minWidth: number;
  children: ReactNode;
}

export function FieldCell({ minWidth, children }: FieldCellProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.cell, { flexBasis: hasLargeText ? '100%' : minWidth }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
