import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AiSettingsValues } from '@/domain/writing/ai/aiSettingsSchema';
import { CONNECTION_TEST_PROMPT, type AiRequest } from '@/domain/writing/ai/createAiRequest';
import { getAiEndpoint, hasAiConsent } from '@/domain/writing/ai/getAiEndpoint';
import type { AiResult } from '@/types/ai.types';
import type { Settings } from '@/types/settings.types';
import { parseJson } from '@/utils/parseJson';

import { selectSettings } from './recordSelectors';
import type { StoreDependencies } from './stores.types';

const SECRET_NAME = 'ai-api-key';
/** The key is stored with its base URL, so no change to the settings can send it elsewhere. */
const secretSchema = z.object({ baseUrl: z.string(), apiKey: z.string() });

export interface AiState {
  /** An empty `apiKey` keeps the stored key, unless `baseUrl` changed. Rejects when the secret store fails. */
  saveEndpoint: (values: AiSettingsValues) => Promise<void>;
  removeEndpoint: () => Promise<void>;
  removeKey: () => Promise<void>;
  hasStoredKey: () => Promise<boolean>;
  /** Sends `CONNECTION_TEST_PROMPT` to the endpoint in `values`, without saving them. */
  testEndpoint: (values: AiSettingsValues, signal?: AbortSignal) => Promise<AiResult>;
  grantConsent: () => void;
  /** Sends nothing until the user has consented to the saved endpoint. */
  requestText: (request: AiRequest, signal?: AbortSignal) => Promise<AiResult>;
}

export type AiStore = StoreApi<AiState>;

export function createAiStore({
  services,
  recordStore,
  settingsStore,
}: StoreDependencies): AiStore {
  const { aiClient, secretStore } = services;
  const { updateDeviceSettings } = settingsStore.getState();
  const getSettings = (): Settings => selectSettings(recordStore.getState());

  async function readKey(baseUrl: string | undefined): Promise<string | undefined> {
    if (!getSettings().aiKeyRef) return undefined;
    const storedText = await secretStore.readSecret(SECRET_NAME).catch(() => null);
    const secret = secretSchema.safeParse(parseJson(storedText ?? '')).data;
    return secret?.baseUrl === baseUrl ? secret?.apiKey : undefined;
  }

  // The secret store outlasts "Delete all data", a restore and, on iOS, an uninstall.
  recordStore.subscribe((state, previousState) => {
    const isReplaced =
      state.records !== previousState.records &&
      (state.changeOrigin === 'load' || state.changeOrigin === 'replacement');
    // A failed removal is repeated at the next launch, and `readKey` ignores the key until then.
    if (isReplaced && !getSettings().aiKeyRef)
      secretStore.removeSecret(SECRET_NAME).catch(() => undefined);
  });

  return createStore<AiState>((_set, get) => ({
    async saveEndpoint({ baseUrl, model, apiKey }) {
      const isSameUrl = baseUrl === getAiEndpoint(getSettings())?.baseUrl;
      if (apiKey) {
        await secretStore.writeSecret(SECRET_NAME, JSON.stringify({ baseUrl, apiKey }));
        updateDeviceSettings({ aiKeyRef: SECRET_NAME });
      } else if (!(await readKey(baseUrl))) {
        await get().removeKey();
      }
      updateDeviceSettings({
        aiBaseUrl: baseUrl,
        aiModel: model,
        ...(isSameUrl ? {} : { aiConsentUrl: null }),
      });
    },
    async removeEndpoint() {
      await get().removeKey();
      updateDeviceSettings({ aiBaseUrl: null, aiModel: null, aiConsentUrl: null });
    },
    async removeKey() {
      await secretStore.removeSecret(SECRET_NAME);
      updateDeviceSettings({ aiKeyRef: null });
    },
    hasStoredKey: async () => (await readKey(getAiEndpoint(getSettings())?.baseUrl)) !== undefined,
    async testEndpoint(values, signal) {
      const apiKey = values.apiKey || (await readKey(values.baseUrl));
      return aiClient.requestCompletion(
        { ...values, apiKey },
        [{ role: 'user', content: CONNECTION_TEST_PROMPT }],
        signal,
      );
    },
    grantConsent: () =>
      updateDeviceSettings({ aiConsentUrl: getAiEndpoint(getSettings())?.baseUrl }),
    async requestText({ messages, readReply }, signal) {
      const settings = getSettings();
      const endpoint = getAiEndpoint(settings);
      if (!endpoint || !hasAiConsent(settings)) return { status: 'failure', failure: 'canceled' };
      const apiKey = await readKey(endpoint.baseUrl);
      if (settings.aiKeyRef && !apiKey) return { status: 'failure', failure: 'keyMissing' };

      const result = await aiClient.requestCompletion({ ...endpoint, apiKey }, messages, signal);
      if (result.status === 'failure') return result;
      const text = readReply(result.text);
      return text ? { status: 'success', text } : { status: 'failure', failure: 'emptyReply' };
    },
  }));
}
