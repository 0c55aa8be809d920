import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { ClearVitaeApp } from '@/components/app/ClearVitaeApp';
import { createServices } from '@/services/createServices';
import { createStores } from '@/store/createStores';

import { DevToolbar } from './DevToolbar';

const stores = createStores(createServices());
void stores.recordStore.getState().loadRecords();

registerRootComponent(() => (
  <>
    <ClearVitaeApp stores={stores} />
    <DevToolbar stores={stores} />
  </>
));
