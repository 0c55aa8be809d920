import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Button, Icon } from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { AI_FAILURE_MESSAGES, AI_FALLBACK_MESSAGE } from '@/data/writing/aiFailureMessages';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import type { AiRequestControls } from './useAiRequest';

/** The progress of a pending request, or the fallback message and its cause. */
export function AiRequestStatus({
  controls,
}: {
  controls: AiRequestControls;
}): ReactElement | null {
  const { colors, tones } = useVitaeTheme();
  const { state, cancelRequest } = controls;

  if (state.status === 'pending') {
    return (
      <View style={[styles.banner, styles.withButton, { backgroundColor: colors.surfaceVariant }]}>
        <ActivityIndicator size={20} color={colors.primary} aria-hidden />
        <AppText weight="medium" role="status" style={styles.message}>
          Waiting for your AI endpoint…
        </AppText>
        <Button variant="text" label="Cancel" onPress={cancelRequest} />
      </View>
    );
  }
  if (state.status !== 'failed') return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones.orange.container }]}
    >
      <Icon name="cloud-alert-outline" size={20} tone="orange" />
      <View style={styles.message}>
        <AppText weight="semibold" tone="orange">
          {AI_FALLBACK_MESSAGE}
        </AppText>
        <AppText variant="caption" tone="orange">
          {AI_FAILURE_MESSAGES[state.failure]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
  },
  withButton: { paddingRight: SPACING.xs },
  message: { flex: 1, paddingVertical: SPACING.md },
});
