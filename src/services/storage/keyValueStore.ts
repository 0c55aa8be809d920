import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createChunkedStore } from './chunkedStore';
import type { KeyValueStore } from './keyValueStore.types';

/** AsyncStorage rejects an empty batch, so an empty list is not passed to it. */
function createAsyncStorageStore(): KeyValueStore {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    async readValues(keys) {
      if (keys.length === 0) return [];
      const values = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => values.get(key) ?? undefined);
    },
    async writeEntries(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeKeys(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    runExclusively: (_lockName, task) => task(),
  };
}

/** Android writes a row of any size, and then fails every read that includes one over 2 MB. */
export function createKeyValueStore(): KeyValueStore {
  const store = createAsyncStorageStore();
  return Platform.OS === 'android' ? createChunkedStore(store) : store;
}
