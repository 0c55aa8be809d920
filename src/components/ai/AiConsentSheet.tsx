import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Notice, Sheet } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { getAiEndpoint } from '@/domain/writing/ai/getAiEndpoint';
import { useSettings } from '@/hooks/useRecords';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import type { AiRequestControls } from './useAiRequest';

/** Shows the exact text of a request that waits for consent. */
export function AiConsentSheet({ controls }: { controls: AiRequestControls }): ReactElement | null {
  const { colors } = useVitaeTheme();
  const endpoint = getAiEndpoint(useSettings());
  const { state, cancelRequest, confirmConsent } = controls;
  if (state.status !== 'needsConsent' || !endpoint) return null;

  return (
    <Sheet
      title="Send this text to your AI endpoint?"
      onDismiss={cancelRequest}
      footer={
        <>
          <Button variant="text" label="Use offline rules" onPress={cancelRequest} />
          <Button
            label="Send"
            icon="send-outline"
            onPress={confirmConsent}
            style={styles.mainButton}
          />
        </>
      }
    >
      <AppText>
        This is exactly what will leave your device for{' '}
        <AppText weight="semibold">{endpoint.baseUrl}</AppText>, model {endpoint.model}.
      </AppText>
      <Notice icon="shield-check-outline">
        Your contact details are left out. Later AI actions send a bullet, or your resume and the
        job, without asking again, until you change the address.
      </Notice>
      {state.request.messages.map(({ role, content }) => (
        <View key={role} style={[styles.message, { backgroundColor: colors.surfaceVariant }]}>
          <AppText variant="caption" weight="semibold" tone="neutral">
            {role === 'system' ? 'Instructions' : 'Your text'}
          </AppText>
          <AppText variant="monospace" selectable>
            {content}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.card },
  mainButton: { flexGrow: 1 },
});
