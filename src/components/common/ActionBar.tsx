import { createContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';

/** True inside an action bar that is narrow for its text size. A `Button` there is condensed. */
export const CondensedButtonContext = createContext(false);

/** The buttons at the bottom of a screen or sheet. They stack only when condensing is not enough. */
export function ActionBar({ style, ...props }: ViewProps): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <CondensedButtonContext value={isNarrow}>
      <View style={[styles.bar, isNarrow && styles.narrowBar, style]} {...props} />
    </CondensedButtonContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  narrowBar: { columnGap: SPACING.sm },
});
