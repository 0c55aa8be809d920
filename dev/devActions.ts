import type { Stores } from '@/store/createStores';

import { DEV_HOST } from './devHost';
import { loadSampleData } from './sampleData';

export interface DevAction {
  label: string;
  run: () => void;
}

async function connectFakeAiEndpoint({ aiStore, snackbarStore }: Stores): Promise<void> {
  await aiStore
    .getState()
    .saveEndpoint({ baseUrl: `http://${DEV_HOST}:8787/v1`, model: 'fake-reply', apiKey: '' });
  snackbarStore.getState().showSnackbar('AI actions now use the fake endpoint');
}

export function listDevActions(stores: Stores): DevAction[] {
  return [
    { label: 'Load sample data', run: () => loadSampleData(stores) },
    { label: 'Use fake AI endpoint', run: () => void connectFakeAiEndpoint(stores) },
  ];
}
