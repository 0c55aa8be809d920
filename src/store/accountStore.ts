import { createStore, type StoreApi } from 'zustand/vanilla';

import { CloudError, type CloudService } from '@/services/firebase/cloud.types';
import { removeSyncLedger } from '@/services/storage/ledgerRepository';
import type { Account, Credentials } from '@/types/account.types';

import { selectSettings } from './recordSelectors';
import type { StoreDependencies } from './stores.types';
import type { SyncStore } from './syncStore';

/** The actions reject with a `CloudError`, and none of them removes local data. */
export interface AccountState {
  /** `null` for a guest, and while a stored session is being restored. */
  account: Account | null;
  signIn: (credentials: Credentials) => Promise<void>;
  createAccount: (credentials: Credentials) => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Merges this device's data with the account, after sync was off or the account changed. */
  enableSync: () => Promise<void>;
  deleteCloudData: () => Promise<void>;
  deleteAccount: (password: string) => Promise<void>;
  /** Signs out and removes every trace of the account from this device. */
  forgetAccount: () => Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(
  { services, recordStore, settingsStore, snackbarStore }: StoreDependencies,
  syncStore: SyncStore,
): AccountStore {
  const { startSync, stopSync, syncNow, resetSync } = syncStore.getState();
  const { updateDeviceSettings } = settingsStore.getState();
  const isSignedIn = (): boolean => selectSettings(recordStore.getState()).signedIn;
  let cloudPromise: Promise<CloudService> | undefined;

  /** Firebase loads here, so a guest's app never loads it or makes a request. */
  function loadCloud(): Promise<CloudService> {
    if (!services.loadCloud) return Promise.reject(new CloudError('unknown'));
    cloudPromise ??= services.loadCloud().catch((error: unknown) => {
      cloudPromise = undefined;
      throw new CloudError('unreachable', error);
    });
    return cloudPromise;
  }

  return createStore<AccountState>((set, get) => {
    let isWatchingSession = false;

    function openSession(cloud: CloudService, account: Account): void {
      if (get().account?.uid === account.uid) return;
      set({ account });
      void startSync({ uid: account.uid, database: cloud.openDatabase(account.uid) });
    }

    function closeSession(): void {
      void stopSync();
      set({ account: null });
      if (isSignedIn()) updateDeviceSettings({ signedIn: false });
    }

    async function watchSession(): Promise<void> {
      const cloud = await loadCloud();
      if (isWatchingSession) return;
      isWatchingSession = true;
      cloud.subscribeToAccount((account) => {
        if (!isSignedIn()) return;
        if (account) return openSession(cloud, account);
        closeSession();
        snackbarStore.getState().showSnackbar('You were signed out. Sign in again to sync.');
      });
    }

    async function authenticate(
      method: 'signIn' | 'createAccount',
      credentials: Credentials,
    ): Promise<void> {
      const cloud = await loadCloud();
      const account = await cloud[method](credentials);
      openSession(cloud, account);
      updateDeviceSettings({ signedIn: true });
    }

    /** Runs `deleteData` while no sync can write to the cloud copy. */
    async function runDeletion(
      deleteData: (cloud: CloudService, account: Account) => Promise<void>,
    ): Promise<void> {
      const cloud = await loadCloud();
      const { account } = get();
      if (!account) throw new CloudError('refused');
      await stopSync();
      try {
        await deleteData(cloud, account);
      } finally {
        if (get().account)
          void startSync({ uid: account.uid, database: cloud.openDatabase(account.uid) });
      }
    }

    // Follows `signedIn`, which a launch, a sign-in or another browser tab changes.
    recordStore.subscribe((state, previousState) => {
      const { signedIn } = selectSettings(state);
      if (signedIn === selectSettings(previousState).signedIn) return;
      if (signedIn) watchSession().catch(closeSession);
      else closeSession();
    });

    return {
      account: null,
      signIn: (credentials) => authenticate('signIn', credentials),
      createAccount: (credentials) => authenticate('createAccount', credentials),
      sendPasswordReset: async (email) => (await loadCloud()).sendPasswordReset(email),
      async signOut() {
        closeSession();
        await (await loadCloud()).signOut();
      },
      async enableSync() {
        const { account } = get();
        if (!account) return;
        await resetSync(account.uid, true);
        void syncNow();
      },
      deleteCloudData: () =>
        runDeletion(async (cloud, { uid }) => {
          await cloud.deleteCloudData();
          await resetSync(uid, false);
        }),
      deleteAccount: (password) =>
        runDeletion(async (cloud) => {
          await cloud.deleteAccount(password);
          closeSession();
          updateDeviceSettings({ lastSync: null });
          snackbarStore
            .getState()
            .showSnackbar('Account deleted. Your data is still on this device.');
        }),
      async forgetAccount() {
        if (isSignedIn()) await get().signOut();
        await removeSyncLedger(services.keyValueStore);
      },
    };
  });
}
