import { createStore, type StoreApi } from 'zustand/vanilla';

import { CloudError, type CloudService } from '@/services/firebase/cloud.types';
import type { Account, Credentials } from '@/types/account.types';

import { selectSettings } from './recordSelectors';
import type { RecordState } from './recordStore';
import type { StoreDependencies } from './stores.types';
import type { SyncStore } from './syncStore';

/** The actions reject with a `CloudError`, and none of them removes local data. */
export interface AccountState {
  /** `null` for a guest, and while a stored session is being restored. */
  account: Account | null;
  /** True when the cloud client failed to load, so the stored session is not restored. */
  hasLoadFailed: boolean;
  restoreSession: () => void;
  signIn: (credentials: Credentials) => Promise<void>;
  createAccount: (credentials: Credentials) => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Merges this device's data with the account, after sync was off or the account changed. */
  enableSync: () => Promise<void>;
  deleteCloudData: () => Promise<void>;
  deleteAccount: (password: string) => Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

/** The uid that the user signed in as on this device, or `null` for a guest. */
function selectAccountId(state: RecordState): string | null {
  const { signedIn, accountId } = selectSettings(state);
  return signedIn ? (accountId ?? '') : null;
}

/**
 * A session is open only while the settings and Firebase Authentication name the same account.
 * Another browser tab changes both, and this tab learns of the two changes in either order.
 */
export function createAccountStore(
  { services, recordStore, settingsStore, snackbarStore }: StoreDependencies,
  syncStore: SyncStore,
): AccountStore {
  const { startSync, stopSync, syncNow, resetSync } = syncStore.getState();
  const { updateDeviceSettings } = settingsStore.getState();
  const { showSnackbar } = snackbarStore.getState();
  const getAccountId = (): string | null => selectAccountId(recordStore.getState());
  let cloudPromise: Promise<CloudService> | undefined;
  /** What Firebase Authentication reported last; `undefined` before its first report. */
  let authState: { cloud: CloudService; account: Account | null } | undefined;

  function clearAccountSettings(): void {
    if (getAccountId() !== null) updateDeviceSettings({ signedIn: false, accountId: null });
  }

  return createStore<AccountState>((set, get) => {
    function restartSync(): void {
      const uid = get().account?.uid;
      if (uid && authState) void startSync({ uid, database: authState.cloud.openDatabase(uid) });
      else void stopSync();
    }

    function updateSession(): void {
      const account = authState?.account?.uid === getAccountId() ? authState.account : null;
      if (account?.uid === get().account?.uid) return;
      set({ account });
      restartSync();
    }

    function handleAuthChange(cloud: CloudService, account: Account | null): void {
      const accountId = getAccountId();
      const isOtherStoredSession = authState === undefined && account?.uid !== accountId;
      authState = { cloud, account };
      if (accountId !== null && (!account || isOtherStoredSession)) {
        clearAccountSettings();
        showSnackbar('You were signed out. Sign in again to sync.');
      }
      updateSession();
    }

    /** Firebase loads here, so a guest's app never loads it or makes a request. */
    function loadCloud(): Promise<CloudService> {
      if (!services.loadCloud) return Promise.reject(new CloudError('unknown'));
      cloudPromise ??= services.loadCloud().then(
        (cloud) => {
          cloud.subscribeToAccount((account) => handleAuthChange(cloud, account));
          return cloud;
        },
        (error: unknown) => {
          cloudPromise = undefined;
          throw new CloudError('unreachable', error);
        },
      );
      return cloudPromise;
    }

    async function authenticate(
      method: 'signIn' | 'createAccount',
      credentials: Credentials,
    ): Promise<void> {
      const cloud = await loadCloud();
      const account = await cloud[method](credentials);
      authState = { cloud, account };
      updateDeviceSettings({ signedIn: true, accountId: account.uid });
      updateSession();
    }

    async function getSession(): Promise<{ cloud: CloudService; uid: string }> {
      const cloud = await loadCloud();
      const { account } = get();
      if (!account) throw new CloudError('refused');
      return { cloud, uid: account.uid };
    }

    /** Runs `deleteData` while this tab's sync is stopped. */
    async function runDeletion(
      deleteData: (cloud: CloudService, uid: string) => Promise<void>,
    ): Promise<void> {
      const { cloud, uid } = await getSession();
      await stopSync();
      try {
        if (get().account?.uid !== uid) throw new CloudError('refused');
        await deleteData(cloud, uid);
      } finally {
        restartSync();
      }
    }

    recordStore.subscribe((state, previousState) => {
      if (selectAccountId(state) === selectAccountId(previousState)) return;
      updateSession();
      get().restoreSession();
    });
    services.device.subscribeToActivity((activity) => {
      if (activity === 'foreground' && get().hasLoadFailed) get().restoreSession();
    });

    return {
      account: null,
      hasLoadFailed: false,
      restoreSession() {
        set({ hasLoadFailed: false });
        if (!services.loadCloud) clearAccountSettings();
        if (getAccountId() !== null) loadCloud().catch(() => set({ hasLoadFailed: true }));
      },
      signIn: (credentials) => authenticate('signIn', credentials),
      createAccount: (credentials) => authenticate('createAccount', credentials),
      sendPasswordReset: async (email) => (await loadCloud()).sendPasswordReset(email),
      async signOut() {
        clearAccountSettings();
        await (await loadCloud()).signOut();
      },
      async enableSync() {
        const { cloud, uid } = await getSession();
        await cloud.verifySession();
        await resetSync(uid, true);
        void syncNow();
      },
      deleteCloudData: () =>
        runDeletion(async (cloud, uid) => {
          await cloud.deleteCloudData();
          await resetSync(uid, false);
        }),
      deleteAccount: (password) =>
        runDeletion(async (cloud) => {
          await cloud.deleteAccount(password);
          clearAccountSettings();
          updateDeviceSettings({ lastSync: null });
          showSnackbar('Account deleted. Your data is still on this device.');
        }),
    };
  });
}
