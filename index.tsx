import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { ClearVitaeApp } from '@/components/app/ClearVitaeApp';
import { createServices } from '@/services/createServices';
import { enableOfflineUse } from '@/services/offline/enableOfflineUse';
import { createStores } from '@/store/createStores';

const stores = createStores(createServices());
void stores.recordStore.getState().loadRecords();
enableOfflineUse();

registerRootComponent(() => <ClearVitaeApp stores={stores} />);
