import type { Stores } from '@/store/createStores';

import { TEST_LOGINS } from './emulators';
import { loadSampleData } from './sampleData';

export interface DevAction {
  label: string;
  run: () => void;
}

async function connectFakeAiEndpoint({ aiStore, snackbarStore }: Stores): Promise<void> {
  await aiStore
    .getState()
    .saveEndpoint({ baseUrl: 'http://127.0.0.1:8787/v1', model: 'fake-reply', apiKey: '' });
  snackbarStore.getState().showSnackbar('AI actions now use the fake endpoint');
}

async function signInWithTestLogin({ accountStore, snackbarStore }: Stores): Promise<void> {
  const [login] = TEST_LOGINS;
  const [result] = await Promise.allSettled([accountStore.getState().signIn(login)]);
  snackbarStore
    .getState()
    .showSnackbar(
      result.status === 'fulfilled'
        ? `Signed in as ${login.email}`
        : 'The Firebase emulators are not running',
    );
}

export function listDevActions(stores: Stores): DevAction[] {
  return [
    { label: 'Load sample data', run: () => loadSampleData(stores) },
    { label: 'Use fake AI endpoint', run: () => void connectFakeAiEndpoint(stores) },
    { label: 'Sign in with a test login', run: () => void signInWithTestLogin(stores) },
  ];
}
