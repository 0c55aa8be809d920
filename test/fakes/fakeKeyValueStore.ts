import type { KeyValueStore } from '@/services/storage/keyValueStore.types';

export interface FakeKeyValueStore extends KeyValueStore {
  entries: Map<string, string>;
  /** Called before each key is written or removed. Throwing from it fails the write there. */
  onBeforeWrite?: (key: string) => void;
  /** Another connection to the same entries, as a second browser tab has. */
  openConnection: () => FakeKeyValueStore;
}

type Listener = (keys: readonly string[]) => void;

export function createFakeKeyValueStore(
  entries = new Map<string, string>(),
  listeners = new Map<KeyValueStore, Listener>(),
  lockReleases = new Map<string, Promise<unknown>>(),
): FakeKeyValueStore {
  function notifyOtherConnections(keys: readonly string[]) {
    for (const [connection, listener] of listeners)
      if (connection !== store && keys.length > 0) listener(keys);
  }

  const store: FakeKeyValueStore = {
    entries,
    listKeys: async () => [...entries.keys()],
    readValues: async (keys) => keys.map((key) => entries.get(key)),
    async writeEntries(newEntries) {
      for (const [key, value] of newEntries) {
        store.onBeforeWrite?.(key);
        entries.set(key, value);
      }
      notifyOtherConnections(newEntries.map(([key]) => key));
    },
    async removeKeys(keys) {
      for (const key of keys) {
        store.onBeforeWrite?.(key);
        entries.delete(key);
      }
      notifyOtherConnections(keys);
    },
    runExclusively(lockName, task) {
      const result = Promise.resolve(lockReleases.get(lockName)).then(task);
      lockReleases.set(lockName, Promise.allSettled([result]));
      return result;
    },
    subscribeToExternalChanges: (listener) => void listeners.set(store, listener),
    openConnection: () => createFakeKeyValueStore(entries, listeners, lockReleases),
  };
  return store;
}

export function throwDiskFullError(): never {
  throw new Error('database or disk is full');
}
