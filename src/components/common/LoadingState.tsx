import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText tone="neutral">{message}</AppText>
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
