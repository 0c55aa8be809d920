import { aiSettingsSchema } from '@/domain/writing/ai/aiSettingsSchema';
import { createBulletRequest } from '@/domain/writing/ai/createAiRequest';
import {
  createUnreachableBaseUrl,
  FAKE_REPLY,
  SLOW_REPLY_DELAY_MS,
  startFakeAiEndpoint,
  type FakeAiEndpoint,
  type FakeAiOptions,
} from '@test/fakes/fakeAiEndpoint';
import { buildResume } from '@test/fixtures/builders';
import { createTestStores, type TestStores } from '@test/support/createTestStores';

import type { AiState } from './aiStore';

const API_KEY = 'test-key-4821';
const request = createBulletRequest('Responsible for dashboards', buildResume(), false);
const endpoints: FakeAiEndpoint[] = [];
let stores: TestStores;
let actions: AiState;

async function startEndpoint(options?: FakeAiOptions) {
  const endpoint = await startFakeAiEndpoint(options);
  endpoints.push(endpoint);
  return endpoint;
}

async function setUpEndpoint(baseUrl: string, model = 'fake-reply', apiKey = '') {
  await actions.saveEndpoint(aiSettingsSchema.parse({ baseUrl, model, apiKey }));
  actions.grantConsent();
}

beforeEach(async () => {
  stores = await createTestStores();
  actions = stores.aiStore.getState();
});

afterEach(async () => {
  jest.useRealTimers();
  await Promise.all(endpoints.splice(0).map((endpoint) => endpoint.close()));
});

describe('a request', () => {
  test.each([
    ['/v1', ''],
    ['/v1', '/'],
    ['/v1', '/chat/completions'],
    ['/api', ''],
  ])(
    'to the base path %s typed with the suffix "%s" has one path and no key',
    async (basePath, suffix) => {
      const endpoint = await startEndpoint({ basePath });
      await setUpEndpoint(endpoint.baseUrl + suffix);
      expect(await actions.requestText(request)).toEqual({ status: 'success', text: FAKE_REPLY });
      expect(endpoint.requests).toEqual([
        {
          path: `${basePath}/chat/completions`,
          authorization: undefined,
          body: { model: 'fake-reply', messages: request.messages },
        },
      ]);
    },
  );

  test.each([
    ['fake-empty', 'emptyReply'],
    ['fake-think', 'emptyReply'],
    ['fake-error', 'serverError'],
    ['fake-error-body', 'serverError'],
    ['fake-refusal', 'refusal'],
  ])('to the model %s fails with %s', async (model, failure) => {
    await setUpEndpoint((await startEndpoint()).baseUrl, model);
    expect(await actions.requestText(request)).toEqual({ status: 'failure', failure });
  });

  async function requestAndAdvanceTime(model: string, durationMs: number) {
    const endpoint = await startEndpoint();
    await setUpEndpoint(endpoint.baseUrl, model);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const result = actions.requestText(request);
    await endpoint.waitForRequest();
    jest.advanceTimersByTime(durationMs);
    return result;
  }

  test('uses a reply that takes 50 s', async () => {
    expect(await requestAndAdvanceTime('fake-slow', SLOW_REPLY_DELAY_MS)).toEqual({
      status: 'success',
      text: FAKE_REPLY,
    });
  });

  test('times out within 60 s when the endpoint hangs', async () => {
    expect(await requestAndAdvanceTime('fake-hang', 59_999)).toEqual({
      status: 'failure',
      failure: 'timeout',
    });
  });

  test('ends when its signal is aborted', async () => {
    const endpoint = await startEndpoint();
    await setUpEndpoint(endpoint.baseUrl, 'fake-hang');
    const controller = new AbortController();
    const result = actions.requestText(request, controller.signal);
    await endpoint.waitForRequest();
    controller.abort();
    expect(await result).toEqual({ status: 'failure', failure: 'canceled' });
  });

  test('is not sent to a changed base URL before new consent', async () => {
    await setUpEndpoint((await startEndpoint()).baseUrl);
    const otherEndpoint = await startEndpoint();
    await actions.saveEndpoint({ baseUrl: otherEndpoint.baseUrl, model: 'fake-reply', apiKey: '' });
    await actions.requestText(request);
    expect(otherEndpoint.requests).toEqual([]);
  });
});

describe('the connection test', () => {
  const runTest = (baseUrl: string, model = 'fake-reply') =>
    actions.testEndpoint({ baseUrl, model, apiKey: '' });

  test('names an unreachable endpoint', async () => {
    expect(await runTest(await createUnreachableBaseUrl())).toMatchObject({
      failure: 'unreachable',
    });
  });

  test('names a refused key', async () => {
    expect(await runTest((await startEndpoint({ apiKey: API_KEY })).baseUrl)).toMatchObject({
      failure: 'keyRefused',
    });
  });

  test('names an unknown model', async () => {
    expect(await runTest((await startEndpoint()).baseUrl, 'llama9')).toMatchObject({
      failure: 'unknownModel',
    });
  });

  test('names a missing /v1', async () => {
    expect(await runTest((await startEndpoint()).baseUrl.replace('/v1', ''))).toMatchObject({
      failure: 'missingVersionPath',
    });
  });
});

describe('the key', () => {
  let endpoint: FakeAiEndpoint;

  beforeEach(async () => {
    endpoint = await startEndpoint({ apiKey: API_KEY });
    await setUpEndpoint(endpoint.baseUrl, 'fake-reply', API_KEY);
  });

  test('is sent as a bearer header', async () => {
    await actions.requestText(request);
    expect(endpoint.requests[0]?.authorization).toBe(`Bearer ${API_KEY}`);
  });

  test('is kept when only the model changes', async () => {
    await setUpEndpoint(endpoint.baseUrl, 'fake-empty');
    expect(await actions.hasStoredKey()).toBe(true);
  });

  test('is absent from storage', async () => {
    const { keyValueStore } = stores.services;
    await stores.recordStore.getState().flushChanges();
    const storedText = (await keyValueStore.readValues(await keyValueStore.listKeys())).join();
    expect(storedText).toContain(endpoint.baseUrl);
    expect(storedText).not.toContain(API_KEY);
  });

  test('is absent from a backup', async () => {
    await stores.backupStore.getState().exportBackup();
    const backupText = stores.services.sharedFiles[0]?.content.toString();
    expect(backupText).toContain('schemaVersion');
    expect(backupText).not.toContain(API_KEY);
  });

  test('is not sent to a newly saved base URL', async () => {
    const otherEndpoint = await startEndpoint();
    await setUpEndpoint(otherEndpoint.baseUrl);
    await actions.requestText(request);
    expect(otherEndpoint.requests).toMatchObject([{ authorization: undefined }]);
  });

  test('is not sent when an unsaved base URL is tested', async () => {
    const otherEndpoint = await startEndpoint();
    await actions.testEndpoint({ baseUrl: otherEndpoint.baseUrl, model: 'fake-reply', apiKey: '' });
    expect(otherEndpoint.requests).toMatchObject([{ authorization: undefined }]);
  });

  test('is not sent to a base URL that reached the settings another way', async () => {
    const { baseUrl } = await startEndpoint();
    stores.settingsStore
      .getState()
      .updateDeviceSettings({ aiBaseUrl: baseUrl, aiConsentUrl: baseUrl });
    expect(await actions.requestText(request)).toEqual({
      status: 'failure',
      failure: 'keyMissing',
    });
  });

  test('is removed with all other data', async () => {
    const secretName = stores.recordStore.getState().records.settings.preferences?.aiKeyRef ?? '';
    expect(await stores.services.secretStore.readSecret(secretName)).toContain(API_KEY);
    await stores.backupStore.getState().deleteAllData();
    expect(await stores.services.secretStore.readSecret(secretName)).toBeNull();
  });
});
