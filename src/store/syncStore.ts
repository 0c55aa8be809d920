import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasUserContent } from '@/domain/records/recordSets';
import { createSyncLedger } from '@/domain/sync/syncLedger';
import {
  getCloudFailure,
  type CloudDatabase,
  type CloudFailure,
} from '@/services/firebase/cloud.types';
import { readSyncLedger, writeSyncLedger } from '@/services/storage/ledgerRepository';
import type { SkippedRecord, SyncLedger } from '@/types/sync.types';
import { formatCount } from '@/utils/formatCount';

import type { StoreDependencies } from './stores.types';
import { SyncInterruption, SyncRun } from './sync/SyncRun';

export const SYNC_AFTER_EDIT_DELAY_MS = 5000;
export const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;
/** Browser tabs share one ledger, so they take turns to sync. */
const SYNC_LOCK_NAME = 'clearvitae-sync';

/**
 * `partial` means that the last run skipped some records. `otherAccount` means that the device holds
 * data of another account, and waits for consent.
 */
export type SyncStatus =
  'pending' | 'syncing' | 'synced' | 'partial' | 'failed' | 'off' | 'otherAccount';

export interface SyncSession {
  uid: string;
  database: CloudDatabase;
}

export interface SyncState {
  status: SyncStatus;
  failure: CloudFailure | null;
  /** The records that the last completed run skipped. */
  skippedRecords: SkippedRecord[];
  startSync: (session: SyncSession) => Promise<void>;
  /** Resolves once no request of the stopped run can still reach the cloud. */
  stopSync: () => Promise<void>;
  syncNow: () => Promise<void>;
  /** Forgets what is known about the cloud copy of `uid`, and turns its sync on or off. */
  resetSync: (uid: string, isEnabled: boolean) => Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore({
  services,
  recordStore,
  editorStore,
  settingsStore,
  snackbarStore,
}: StoreDependencies): SyncStore {
  let session: (SyncSession & { controller: AbortController }) | null = null;
  let lastRun = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let lastEditTime = -Infinity;

  function getBusyResumeId(): string | null {
    return Date.now() - lastEditTime < SYNC_AFTER_EDIT_DELAY_MS
      ? editorStore.getState().openResumeId
      : null;
  }

  function reportConflicts(conflictCount: number): void {
    snackbarStore
      .getState()
      .showSnackbar(
        `Edited on two devices. We kept ${formatCount(conflictCount, 'conflict copy', 'conflict copies')} in Resumes.`,
      );
  }

  /** The stored ledger marks the local data as belonging to `uid`, even if no run succeeds. */
  async function saveNewLedger(uid: string, isEnabled: boolean): Promise<SyncLedger> {
    const ledger = { ...createSyncLedger(uid, services.createId()), isEnabled };
    await writeSyncLedger(services.keyValueStore, ledger);
    return ledger;
  }

  /** Returns `null` when the device holds data that belongs to another account. */
  async function loadLedger(uid: string, signal: AbortSignal): Promise<SyncLedger | null> {
    const ledger = await readSyncLedger(services.keyValueStore);
    if (signal.aborted) throw new SyncInterruption('cancelled');
    if (ledger?.uid === uid) return ledger;
    if (ledger && hasUserContent(recordStore.getState().records)) return null;
    return saveNewLedger(uid, true);
  }

  return createStore<SyncState>((set, get) => {
    function scheduleSync(delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(() => void get().syncNow(), delayMs);
    }

    async function runSync({ uid, database }: SyncSession, signal: AbortSignal): Promise<void> {
      // The end of the load starts another run.
      if (recordStore.getState().loadStatus !== 'ready') return;
      const ledger = await loadLedger(uid, signal);
      if (!ledger?.isEnabled) return set({ status: ledger ? 'off' : 'otherAccount' });
      set({ status: 'syncing' });
      const editTimeAtStart = lastEditTime;
      const skippedRecords = await new SyncRun(
        { services, recordStore, database, signal, getBusyResumeId, onConflicts: reportConflicts },
        ledger,
      ).execute();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      settingsStore.getState().updateDeviceSettings({ lastSync: services.getNow().toISOString() });
      const completedStatus = skippedRecords.length > 0 ? 'partial' : 'synced';
      set({
        status: lastEditTime === editTimeAtStart ? completedStatus : 'pending',
        failure: null,
        skippedRecords,
      });
    }

    async function handleRunError(uid: string, error: unknown): Promise<void> {
      if (!(error instanceof SyncInterruption)) {
        set({ status: 'failed', failure: getCloudFailure(error) });
        scheduleSync(retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      } else if (error.reason === 'editorBusy') {
        set({ status: 'pending' });
        scheduleSync(SYNC_AFTER_EDIT_DELAY_MS);
      } else if (error.reason === 'cloudDeleted') {
        set({ status: 'off' });
        snackbarStore.getState().showSnackbar('Your cloud data was deleted, so sync is off.');
        // If the ledger cannot be written, the next run detects the deletion again.
        await Promise.allSettled([get().resetSync(uid, false)]);
      }
    }

    recordStore.subscribe((state, previousState) => {
      if (!session || state.records === previousState.records) return;
      // A run that started on the replaced records must not merge into the new ones.
      if (state.changeOrigin === 'replacement' || state.changeOrigin === 'load')
        void get().startSync(session);
      if (state.changeOrigin !== 'user') return;
      lastEditTime = Date.now();
      if (['synced', 'partial'].includes(get().status)) set({ status: 'pending' });
      scheduleSync(SYNC_AFTER_EDIT_DELAY_MS);
    });

    services.device.subscribeToActivity((activity) => {
      if (activity === 'foreground' || get().status === 'pending') void get().syncNow();
    });

    return {
      status: 'pending',
      failure: null,
      skippedRecords: [],
      startSync(newSession) {
        session?.controller.abort();
        session = { ...newSession, controller: new AbortController() };
        set({ status: 'pending', failure: null, skippedRecords: [] });
        return get().syncNow();
      },
      stopSync() {
        session?.controller.abort();
        session = null;
        clearTimeout(timer);
        return lastRun;
      },
      syncNow() {
        const currentSession = session;
        if (!currentSession) return lastRun;
        const { signal } = currentSession.controller;
        clearTimeout(timer);
        lastRun = lastRun
          .then(() =>
            services.keyValueStore.runExclusively(SYNC_LOCK_NAME, () =>
              runSync(currentSession, signal),
            ),
          )
          .catch((error: unknown) =>
            signal.aborted ? undefined : handleRunError(currentSession.uid, error),
          );
        return lastRun;
      },
      async resetSync(uid, isEnabled) {
        await saveNewLedger(uid, isEnabled);
        set({ status: isEnabled ? 'pending' : 'off', failure: null });
      },
    };
  });
}
