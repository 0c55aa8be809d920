import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { ClearVitaeApp } from '@/components/app/ClearVitaeApp';
import { createServices } from '@/services/createServices';
import { createStores } from '@/store/createStores';

const stores = createStores(createServices());
void stores.recordStore.getState().loadRecords();

registerRootComponent(() => <ClearVitaeApp stores={stores} />);
