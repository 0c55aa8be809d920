import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';

export interface CardProps extends ViewProps {
  title?: string;
  /** Drawn at the end of the title row. */
  accessory?: ReactNode;
  /** Leaves out the padding, for list rows that reach the border. */
  isFlush?: boolean;
}

export function Card({
  title,
  accessory,
  isFlush,
  children,
  style,
  ...props
}: CardProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
      {...props}
    >
      {title !== undefined && (
        <View style={[styles.titleRow, isFlush && styles.flushTitleRow]}>
          <AppText variant="title" headingLevel={2} style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card },
  padded: { padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
  flush: { overflow: 'hidden' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  flushTitleRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flexShrink: 1 },
});
