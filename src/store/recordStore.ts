import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  addRecordChange,
  applyRecordChanges,
  createEmptyRecordSet,
  listRecordAddresses,
} from '@/domain/records/recordSets';
import { createConflictCopy, hasSameContent } from '@/domain/records/resumeConflicts';
import { createNextRevision } from '@/domain/records/revisions';
import { createTombstone } from '@/domain/records/tombstones';
import type { Services } from '@/services/services.types';
import type { KeyValueEntry } from '@/services/storage/keyValueStore.types';
import { RecordRepository } from '@/services/storage/recordRepository';
import { MANIFEST_KEY } from '@/services/storage/storageKeys';
import type { CollectionName, RecordChanges, RecordSet, RecordTypes } from '@/types/records.types';

import { AutosaveQueue, type SaveStatus } from './autosaveQueue';
import { createRecordLoader } from './recordLoader';

export type ChangeOrigin = 'load' | 'user' | 'derived' | 'otherTab' | 'sync' | 'replacement';
export type RecordLists = {
  [Name in Exclude<CollectionName, 'settings'>]?: readonly RecordTypes[Name][];
};

export interface RecordState {
  /** During `loadingJobs`, `records` holds everything except the jobs and their events. */
  loadStatus: 'loading' | 'loadingJobs' | 'ready' | 'failed' | 'newerFormat';
  saveStatus: SaveStatus;
  records: RecordSet;
  /** What caused the latest change to `records`. */
  changeOrigin: ChangeOrigin;
  /** The number of records that this launch moved to quarantine, until the user dismisses it. */
  invalidRecordCount: number;
  /** The number of records in quarantine, from any launch. */
  quarantineCount: number;
  loadRecords: () => Promise<void>;
  /** Stores user edits. Each record gets the next `updatedAt` and `rev`. */
  saveRecords: (lists: RecordLists) => void;
  /** Replaces records with tombstones. Passing the same `lists` to `saveRecords` undoes it. */
  deleteRecords: (lists: RecordLists) => void;
  /** Stores records as given, without a new revision. */
  writeRecords: (changes: RecordChanges, origin: ChangeOrigin) => void;
  /** Replaces every record, all or nothing. Rejects when storage refuses the write. */
  replaceRecords: (records: RecordSet) => Promise<void>;
  /** Writes unsaved changes now. Resolves to `false` when the write failed. */
  flushChanges: () => Promise<boolean>;
  dismissInvalidRecords: () => void;
  readQuarantine: () => Promise<KeyValueEntry[]>;
  clearQuarantine: () => Promise<void>;
}

export type RecordStore = StoreApi<RecordState>;

/** Holds every record in memory and keeps storage equal to it. */
export function createRecordStore(services: Services): RecordStore {
  const repository = new RecordRepository(services.keyValueStore, services.createId);

  return createStore<RecordState>((set, get) => {
    const autosaveQueue = new AutosaveQueue(
      (addresses) => repository.writeRecords(get().records, addresses),
      (saveStatus) => set({ saveStatus }),
    );

    function writeNextRevisions(lists: RecordLists, isDeletion: boolean): void {
      const changes: RecordChanges = {};
      for (const collection of Object.keys(lists) as (keyof RecordLists)[]) {
        for (const record of lists[collection] ?? []) {
          const revision = createNextRevision(
            get().records[collection][record.id],
            services.getNow(),
          );
          const content = isDeletion
            ? createTombstone(collection, record)
            : { ...record, deleted: false };
          addRecordChange(changes, { collection, id: record.id }, { ...content, ...revision });
        }
      }
      get().writeRecords(changes, 'user');
    }

    /** An unsaved edit in this tab wins; the other tab's resume is then kept as a conflict copy. */
    async function adoptExternalChanges(keys: readonly string[]): Promise<void> {
      if (keys.includes(MANIFEST_KEY)) return get().loadRecords();
      await autosaveQueue.waitForReplacement();
      const changes = await repository.readChanges(keys);
      for (const address of listRecordAddresses(changes)) {
        if (!autosaveQueue.has(address)) continue;
        const { collection, id } = address;
        const [ownResume, otherResume] = [get().records.resumes[id], changes.resumes?.[id]];
        if (
          collection === 'resumes' &&
          ownResume &&
          otherResume &&
          !otherResume.deleted &&
          !hasSameContent(ownResume, otherResume)
        ) {
          get().saveRecords({ resumes: [createConflictCopy(otherResume, services)] });
        }
        delete changes[collection]?.[id];
      }
      if (listRecordAddresses(changes).length > 0)
        set({ records: applyRecordChanges(get().records, changes), changeOrigin: 'otherTab' });
    }

    services.keyValueStore.subscribeToExternalChanges?.((keys) => {
      adoptExternalChanges(keys).catch(() => set({ loadStatus: 'failed' }));
    });
    services.device.subscribeToActivity((activity) => {
      if (activity === 'background') void autosaveQueue.flush();
    });

    return {
      loadStatus: 'loading',
      saveStatus: 'saved',
      records: createEmptyRecordSet(),
      changeOrigin: 'load',
      invalidRecordCount: 0,
      quarantineCount: 0,
      loadRecords: createRecordLoader({
        services,
        repository,
        autosaveQueue,
        getState: get,
        setState: set,
      }),
      saveRecords: (lists) => writeNextRevisions(lists, false),
      deleteRecords: (lists) => writeNextRevisions(lists, true),
      writeRecords(changes, changeOrigin) {
        const addresses = listRecordAddresses(changes);
        if (addresses.length === 0) return;
        set({ records: applyRecordChanges(get().records, changes), changeOrigin });
        autosaveQueue.add(addresses);
      },
      async replaceRecords(records) {
        await autosaveQueue.flush();
        await autosaveQueue.runReplacement(async () => {
          await repository.replaceRecords(records);
          autosaveQueue.clear();
          set({ records, changeOrigin: 'replacement' });
        });
      },
      flushChanges: () => autosaveQueue.flush(),
      dismissInvalidRecords: () => set({ invalidRecordCount: 0 }),
      readQuarantine: () => repository.readQuarantine(),
      async clearQuarantine() {
        await repository.clearQuarantine();
        set({ invalidRecordCount: 0, quarantineCount: 0 });
      },
    };
  });
}
