import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  title: string;
  message: string;
  /** A drawing of about 260 × 220. Without it, `icon` is drawn in a circle. */
  illustration?: ReactNode;
  icon?: IconName;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when the screen is too short. */
export function EmptyState({
  title,
  message,
  illustration,
  icon = 'file-document-outline',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
      <View style={styles.content}>
        <View aria-hidden style={styles.illustration}>
          {illustration ?? (
            <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
              <Icon name={icon} size={44} tone="primary" />
            </View>
          )}
        </View>
        <AppText variant="headline" headingLevel={2} style={styles.text}>
          {title}
        </AppText>
        <AppText variant="bodyLarge" tone="neutral" style={styles.text}>
          {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
  },
  content: { width: '100%', maxWidth: 360, gap: SPACING.sm },
  illustration: { alignItems: 'center', marginBottom: SPACING.sm },
  iconCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.full,
  },
  text: { textAlign: 'center' },
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
});
