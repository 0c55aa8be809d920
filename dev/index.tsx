import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { ClearVitaeApp } from '@/components/app/ClearVitaeApp';
import { createServices } from '@/services/createServices';
import { createCloudService } from '@/services/firebase/cloudService';
import { createAuth } from '@/services/firebase/createAuth';
import { createStores } from '@/store/createStores';

import { DevToolbar } from './DevToolbar';
import { connectEmulators } from './emulators';

const stores = createStores({
  ...createServices(),
  loadCloud: async () => createCloudService(connectEmulators(createAuth)),
});
void stores.recordStore.getState().loadRecords();

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    <ClearVitaeApp stores={stores} />
    <DevToolbar stores={stores} />
  </View>
));
