import type { StoreApi } from 'zustand/vanilla';

import { createTombstonePurge } from '@/domain/records/tombstones';
import type { Services } from '@/services/services.types';
import { NewerFormatError, type RecordRepository } from '@/services/storage/recordRepository';
import type { RecordKey } from '@/services/storage/storageKeys';

import type { AutosaveQueue } from './autosaveQueue';
import { selectSettings } from './recordSelectors';
import type { RecordState } from './recordStore';

interface LoaderDependencies extends Pick<StoreApi<RecordState>, 'getState' | 'setState'> {
  services: Services;
  repository: RecordRepository;
  autosaveQueue: AutosaveQueue;
}

function isJobKey({ collection }: RecordKey): boolean {
  return collection === 'jobs' || collection === 'jobEvents';
}

/**
 * Returns the function that loads storage into the store. Jobs are most of the data and Home does
 * not need them, so a launch publishes the other records first, with the status `loadingJobs`.
 */
export function createRecordLoader({
  services,
  repository,
  autosaveQueue,
  getState,
  setState,
}: LoaderDependencies): () => Promise<void> {
  let lastLoad = Promise.resolve();

  /** Resolves to the keys that are left for `loadJobs`. */
  async function loadInitialRecords(): Promise<RecordKey[]> {
    const { recordKeys, quarantineCount } = await repository.openStorage();
    const isDeferred = getState().loadStatus === 'ready' ? () => false : isJobKey;
    const deferredKeys = recordKeys.filter(isDeferred);
    const { records, invalidCount } = await repository.loadRecords(
      recordKeys.filter((key) => !isDeferred(key)),
    );
    autosaveQueue.clear();
    setState({
      records,
      invalidRecordCount: invalidCount,
      quarantineCount: quarantineCount + invalidCount,
      loadStatus: deferredKeys.length > 0 ? 'loadingJobs' : 'ready',
      changeOrigin: 'load',
    });
    return deferredKeys;
  }

  async function loadJobs(keys: readonly RecordKey[]): Promise<void> {
    const { records: storedRecords, invalidCount } = await repository.loadRecords(keys);
    setState(({ records, invalidRecordCount, quarantineCount }) => ({
      // A job in memory came from another tab during the load, so it is the newer version.
      records: {
        ...records,
        jobs: { ...storedRecords.jobs, ...records.jobs },
        jobEvents: { ...storedRecords.jobEvents, ...records.jobEvents },
      },
      invalidRecordCount: invalidRecordCount + invalidCount,
      quarantineCount: quarantineCount + invalidCount,
      loadStatus: 'ready',
      changeOrigin: 'load',
    }));
  }

  /** On a device that syncs, a tombstone stays until the cloud has received it. */
  function purgeTombstones(): void {
    const state = getState();
    const { signedIn, lastSync } = selectSettings(state);
    if (!signedIn && !lastSync)
      state.writeRecords(createTombstonePurge(state.records, services.getNow()), 'derived');
  }

  async function loadAllRecords(): Promise<void> {
    try {
      const deferredKeys = await autosaveQueue.runReplacement(loadInitialRecords);
      if (deferredKeys.length > 0) await loadJobs(deferredKeys);
      purgeTombstones();
    } catch (error) {
      setState({ loadStatus: error instanceof NewerFormatError ? 'newerFormat' : 'failed' });
    }
  }

  return () => (lastLoad = lastLoad.then(loadAllRecords));
}
