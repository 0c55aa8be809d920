import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Badge,
  Button,
  Card,
  Dialog,
  DiscardChangesGuard,
  Icon,
  Notice,
  Screen,
  ScreenScroll,
  type IconName,
} from '@/components/common';
import { FormTextField } from '@/components/common/FormTextField';
import { CONTENT_WIDTHS, SPACING } from '@/constants/designTokens';
import { CONNECTION_TEST_PROMPT } from '@/domain/writing/ai/createAiRequest';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useStores';

import { useAiSettingsForm, type KeyStatus } from './useAiSettingsForm';

const KEY_HINTS: Record<KeyStatus, string> = {
  none: 'Leave this empty if your server needs no key.',
  stored: 'A key is saved for this address. Leave this empty to keep it.',
  missing: 'Your key is no longer on this device. Enter it again.',
  otherUrl: 'The address changed, so the saved key will not be sent. Enter it again.',
};

const KEY_LOCATIONS = {
  secureStorage:
    'Your key is kept in this phone’s secure storage. It is never backed up or synced.',
  memory:
    'A browser has no secure storage, so your key is kept only in this tab’s memory. Enter it again after a reload. It is never backed up or synced.',
};

const PLAIN_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

function PrivacyFact({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} tone="primary" />
      <AppText style={styles.factText}>{children}</AppText>
    </View>
  );
}

function PrivacyCard(): ReactElement {
  const { secretStore } = useServices();
  return (
    <Card title="What leaves your device">
      <PrivacyFact icon="gesture-tap">
        Text is sent only when you tap Improve or an AI button. You see the exact text before the
        first send.
      </PrivacyFact>
      <PrivacyFact icon="account-off-outline">
        Your name and contact details are left out.
      </PrivacyFact>
      <PrivacyFact icon="lan-connect">{`The connection test sends only “${CONNECTION_TEST_PROMPT}”`}</PrivacyFact>
      <PrivacyFact icon="key-outline">{KEY_LOCATIONS[secretStore.location]}</PrivacyFact>
    </Card>
  );
}

export function AiSettingsScreen(): ReactElement {
  const { screenMargin } = useLayout();
  const form = useAiSettingsForm();
  const { control, feedback, hasEndpoint, isTesting, keyStatus } = form;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <Screen
      title="AI Settings"
      fallbackHref="/settings"
      footer={
        <>
          <Button
            variant="tonal"
            label={isTesting ? 'Cancel test' : 'Test connection'}
            onPress={isTesting ? form.cancelTest : form.testConnection}
            style={styles.button}
          />
          <Button label="Save" icon="check" onPress={form.saveSettings} style={styles.button} />
        </>
      }
    >
      {(isTesting || feedback) && (
        <View style={[styles.feedback, { paddingHorizontal: screenMargin }]}>
          <Notice
            tone={feedback?.tone}
            isBusy={isTesting}
            isAnnounced
            icon={feedback?.tone === 'green' ? 'check-circle-outline' : undefined}
          >
            {feedback?.message ?? 'Testing the connection. This can take up to a minute.'}
          </Notice>
        </View>
      )}
      <ScreenScroll>
        <Card
          title="Your own endpoint"
          accessory={
            <Badge label={hasEndpoint ? 'On' : 'Off'} tone={hasEndpoint ? 'green' : 'neutral'} />
          }
          style={styles.form}
        >
          <AppText tone="neutral">
            Optional. Connect a server that runs an open model, such as Ollama, LM Studio or vLLM.
            Without one, every writer uses offline rules.
          </AppText>
          <FormTextField
            control={control}
            name="baseUrl"
            label="Base URL"
            hint="For example, http://192.168.1.20:11434/v1"
            inputMode="url"
            {...PLAIN_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name="model"
            label="Model"
            hint="The name that your server lists it under."
            {...PLAIN_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name="apiKey"
            label="Key (optional)"
            hint={KEY_HINTS[keyStatus]}
            secureTextEntry
            {...PLAIN_INPUT_PROPS}
          />
          {hasEndpoint && (
            <View style={styles.removalRow}>
              {keyStatus !== 'none' && (
                <Button variant="text" label="Remove key" onPress={form.removeKey} />
              )}
              <Button
                variant="destructive"
                label="Remove endpoint"
                onPress={() => setIsConfirmingRemoval(true)}
              />
            </View>
          )}
        </Card>
        <PrivacyCard />
      </ScreenScroll>
      <Dialog
        visible={isConfirmingRemoval}
        title="Remove this endpoint?"
        message="Its address and key are deleted, and the writers go back to offline rules."
        confirmLabel="Remove"
        isDestructive
        onDismiss={() => setIsConfirmingRemoval(false)}
        onConfirm={() => {
          setIsConfirmingRemoval(false);
          form.removeEndpoint();
        }}
      />
      <DiscardChangesGuard hasChanges={form.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  form: { gap: SPACING.md },
  feedback: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.form,
    alignSelf: 'center',
    paddingBottom: SPACING.sm,
  },
  removalRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  fact: { flexDirection: 'row', gap: SPACING.md },
  factText: { flex: 1 },
});
