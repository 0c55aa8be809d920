import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { AI_FAILURE_MESSAGES } from '@/data/writing/aiFailureMessages';
import {
  aiSettingsSchema,
  normalizeBaseUrl,
  type AiSettingsValues,
} from '@/domain/writing/ai/aiSettingsSchema';
import { getAiEndpoint } from '@/domain/writing/ai/getAiEndpoint';
import { useSettings } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';

/** `missing`: the settings name a key that is gone. `otherUrl`: the key belongs to the saved address. */
export type KeyStatus = 'none' | 'stored' | 'missing' | 'otherUrl';

export interface Feedback {
  tone: 'neutral' | 'green' | 'red';
  message: string;
}

export interface AiSettingsForm {
  control: Control<AiSettingsValues>;
  isDirty: boolean;
  hasEndpoint: boolean;
  keyStatus: KeyStatus;
  isTesting: boolean;
  feedback: Feedback | undefined;
  saveSettings: () => void;
  testConnection: () => void;
  cancelTest: () => void;
  removeKey: () => void;
  removeEndpoint: () => void;
}

const SECRET_STORE_FAILURE: Feedback = {
  tone: 'red',
  message: 'This device’s secure storage refused the change. Try again.',
};

export function useAiSettingsForm(): AiSettingsForm {
  const settings = useSettings();
  const endpoint = getAiEndpoint(settings);
  const actions = useStoreActions('aiStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const { control, handleSubmit, reset, subscribe, formState } = useForm<AiSettingsValues>({
    resolver: zodResolver(aiSettingsSchema),
    defaultValues: { baseUrl: endpoint?.baseUrl ?? '', model: endpoint?.model ?? '', apiKey: '' },
  });
  const typedUrl = useWatch({ control, name: 'baseUrl' });
  const [isKeyStored, setIsKeyStored] = useState(true);
  const [feedback, setFeedback] = useState<Feedback>();
  const [testController, setTestController] = useState<AbortController>();

  useEffect(() => {
    void actions.hasStoredKey().then(setIsKeyStored);
  }, [actions, settings]);
  useEffect(() => () => testController?.abort(), [testController]);
  // A test result describes the values that were tested, so an edit discards it.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => {
          if (type !== 'change') return;
          setFeedback(undefined);
          setTestController(undefined);
        },
      }),
    [subscribe],
  );

  function applyChange(
    change: Promise<void>,
    message: string,
    values?: Omit<AiSettingsValues, 'apiKey'>,
  ): void {
    change.then(
      () => {
        if (values) reset({ ...values, apiKey: '' });
        showSnackbar(message);
      },
      () => setFeedback(SECRET_STORE_FAILURE),
    );
  }

  async function testValues(values: AiSettingsValues): Promise<void> {
    const controller = new AbortController();
    setFeedback(undefined);
    setTestController(controller);
    const result = await actions.testEndpoint(values, controller.signal);
    if (controller.signal.aborted) return;
    setTestController(undefined);
    setFeedback(
      result.status === 'success'
        ? { tone: 'green', message: `Connected. ${values.model} replied.` }
        : { tone: 'red', message: AI_FAILURE_MESSAGES[result.failure] },
    );
  }

  function getKeyStatus(): KeyStatus {
    if (!settings.aiKeyRef) return 'none';
    if (!isKeyStored) return 'missing';
    return normalizeBaseUrl(typedUrl) === endpoint?.baseUrl ? 'stored' : 'otherUrl';
  }

  return {
    control,
    isDirty: formState.isDirty,
    hasEndpoint: endpoint !== undefined,
    keyStatus: getKeyStatus(),
    isTesting: testController !== undefined,
    feedback,
    saveSettings: () =>
      void handleSubmit((values) =>
        applyChange(actions.saveEndpoint(values), 'AI Settings saved', values),
      )(),
    testConnection: () => void handleSubmit(testValues)(),
    cancelTest: () => setTestController(undefined),
    removeKey: () => applyChange(actions.removeKey(), 'Key removed'),
    removeEndpoint: () =>
      applyChange(actions.removeEndpoint(), 'Endpoint removed', { baseUrl: '', model: '' }),
  };
}
