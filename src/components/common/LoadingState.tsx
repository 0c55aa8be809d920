import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';

interface LoadingStateProps {
  message: string;
  /** Set when this replaces a whole screen, so that the screen has a title. */
  headingLevel?: 1 | 2;
}

export function LoadingState({ message, headingLevel }: LoadingStateProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText tone="neutral" headingLevel={headingLevel}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
});
