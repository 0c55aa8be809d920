import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** In a shorter window the drawing is smaller, so that the buttons show without scrolling. */
export const MIN_TALL_WINDOW_HEIGHT = 740;

/** The headline is already large, and at 200% one long word would not fit a phone. */
const MAX_HEADLINE_FONT_SCALE = 1.5;

export interface EmptyStateProps {
  title: string;
  message: string;
  /** A drawing of about 260 × 220. Without it, `icon` is drawn in a circle. Large text hides both. */
  illustration?: ReactNode;
  icon?: IconName;
  headingLevel?: 1 | 2;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when the screen is too short. */
export function EmptyState({
  title,
  message,
  illustration,
  icon = 'file-document-outline',
  headingLevel = 2,
  children,
}: EmptyStateProps): ReactElement {
  const { hasLargeText, isNarrow } = useLayout();
  return (
    <ScrollView
      contentContainerStyle={[styles.scrollContent, isNarrow && styles.narrowScrollContent]}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.content}>
        {!hasLargeText && (
          <View aria-hidden style={styles.illustration}>
            {illustration ?? <IconCircle icon={icon} />}
          </View>
        )}
        <AppText
          variant="headline"
          headingLevel={headingLevel}
          maxFontSizeMultiplier={MAX_HEADLINE_FONT_SCALE}
          style={styles.text}
        >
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

function IconCircle({ icon }: { icon: IconName }): ReactElement {
  const { colors } = useVitaeTheme();
  const size = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT ? 64 : 104;
  return (
    <View
      style={[
        styles.iconCircle,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.42)} tone="primary" />
    </View>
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
  narrowScrollContent: { paddingHorizontal: SPACING.xl },
  content: { width: '100%', maxWidth: 360, gap: SPACING.sm },
  illustration: { alignItems: 'center', marginBottom: SPACING.sm },
  iconCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.full,
  },
  text: { textAlign: 'center' },
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
});
