import { createStore, getMany, keys, promisifyRequest } from 'idb-keyval';

import type { KeyValueStore } from './keyValueStore.types';

export function createKeyValueStore(): KeyValueStore {
  const database = createStore('clearvitae', 'entries');
  const channel = new BroadcastChannel('clearvitae-storage');

  async function commitChanges(
    changedKeys: readonly string[],
    applyChanges: (store: IDBObjectStore) => void,
  ): Promise<void> {
    if (changedKeys.length === 0) return;
    await database('readwrite', (store) => {
      applyChanges(store);
      // Without an explicit commit, the browser aborts the transaction when the page unloads.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
    channel.postMessage(changedKeys);
  }

  return {
    listKeys: () => keys<string>(database),
    readValues: (requestedKeys) => getMany<string | undefined>([...requestedKeys], database),
    writeEntries: (entries) =>
      commitChanges(
        entries.map(([key]) => key),
        (store) => entries.forEach(([key, value]) => store.put(value, key)),
      ),
    removeKeys: (removedKeys) =>
      commitChanges(removedKeys, (store) => removedKeys.forEach((key) => store.delete(key))),
    async runExclusively(lockName, task) {
      await navigator.locks.request(lockName, task);
    },
    subscribeToExternalChanges(listener) {
      channel.addEventListener('message', (event: MessageEvent<string[]>) => listener(event.data));
    },
  };
}
