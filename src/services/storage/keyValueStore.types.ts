export type KeyValueEntry = [key: string, value: string];

/** Durable string storage. Writes take effect in the order in which they are called. */
export interface KeyValueStore {
  listKeys: () => Promise<readonly string[]>;
  /** The values of `keys`, in order; `undefined` for an absent key. */
  readValues: (keys: readonly string[]) => Promise<(string | undefined)[]>;
  writeEntries: (entries: readonly KeyValueEntry[]) => Promise<void>;
  removeKeys: (keys: readonly string[]) => Promise<void>;
  /** Runs `task` while no other browser tab runs a task with the same `lockName`. */
  runExclusively: (lockName: string, task: () => Promise<void>) => Promise<void>;
  /** Reports the keys that another browser tab changed. Absent where the app runs only once. */
  subscribeToExternalChanges?: (listener: (keys: readonly string[]) => void) => void;
}
