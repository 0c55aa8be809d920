import { formatRecordAddress } from '@/domain/records/recordSets';
import {
  CloudError,
  type CloudDatabase,
  type CloudFailure,
  type CloudService,
} from '@/services/firebase/cloud.types';
import type { Account, Credentials } from '@/types/account.types';
import type { AnyRecord, RemoteRecord } from '@/types/sync.types';

export const FIRST_LOGIN = { email: 'first@example.com', password: 'first-password' };
export const SECOND_LOGIN = { email: 'second@example.com', password: 'second-password' };

interface CloudCopy {
  epochId: string | null;
  records: Map<string, RemoteRecord>;
}

/** An in-memory backend with two accounts. The uid of an account is its email address. */
export function createFakeCloud() {
  const passwords = new Map(
    [FIRST_LOGIN, SECOND_LOGIN].map((login) => [login.email, login.password]),
  );
  const copies = new Map<string, CloudCopy>();
  let serverTime = 0;

  function getCopy(uid: string): CloudCopy {
    const copy = copies.get(uid) ?? { epochId: null, records: new Map() };
    copies.set(uid, copy);
    return copy;
  }

  function verifyPassword({ email, password }: Credentials) {
    if (passwords.get(email) !== password) throw new CloudError('wrongCredentials');
  }

  /** One app instance. It keeps its session, so a relaunch passes the same `loadCloud`. */
  function createClient() {
    let account: Account | null = null;
    let listener: ((account: Account | null) => void) | undefined;

    function setAccount(email: string | null) {
      account = email ? { uid: email, email } : null;
      listener?.(account);
    }

    async function sendRequest<Result>(name: string, getResult: () => Result): Promise<Result> {
      client.requestNames.push(name);
      if (client.failure) throw new CloudError(client.failure);
      const result = getResult();
      await client.onBeforeResponse?.(name);
      return result;
    }

    function startSession(credentials: Credentials): Account {
      verifyPassword(credentials);
      setAccount(credentials.email);
      return { uid: credentials.email, email: credentials.email };
    }

    function openDatabase(uid: string): CloudDatabase {
      return {
        readEpochId: () => sendRequest('readEpochId', () => getCopy(uid).epochId),
        createEpoch: (epochId) =>
          sendRequest('createEpoch', () => void (getCopy(uid).epochId = epochId)),
        pullRecords: (cursors) =>
          sendRequest('pullRecords', () =>
            [...getCopy(uid).records.values()].filter(
              ({ collection, syncedAt }) => syncedAt > (cursors[collection] ?? 0),
            ),
          ),
        pushRecords: (writes, deviceId) =>
          sendRequest('pushRecords', () => {
            const { records } = getCopy(uid);
            const isOutdated = writes.some(
              (write) =>
                write.baseSyncedAt !== (records.get(formatRecordAddress(write))?.syncedAt ?? null),
            );
            if (writes.some(({ id }) => id === client.invalidRecordId))
              throw new CloudError('invalidRequest');
            if (isOutdated) throw new CloudError('refused');
            serverTime = Math.max(serverTime + 1, Date.now() * 1000);
            const syncedAt = serverTime - client.commitDelayMs * 1000;
            for (const { collection, id, fields } of writes) {
              const remote = { collection, id, record: fields as AnyRecord, syncedAt, deviceId };
              records.set(formatRecordAddress(remote), remote);
            }
          }),
        purgeTombstones: () => Promise.reject(new CloudError('refused')),
      };
    }

    const service: CloudService = {
      openDatabase,
      subscribeToAccount(newListener) {
        listener = newListener;
        void Promise.resolve().then(() => newListener(account));
      },
      signIn: (credentials) => sendRequest('signIn', () => startSession(credentials)),
      createAccount: (credentials) =>
        sendRequest('createAccount', () => {
          if (passwords.has(credentials.email)) throw new CloudError('emailInUse');
          passwords.set(credentials.email, credentials.password);
          return startSession(credentials);
        }),
      sendPasswordReset: () => sendRequest('sendPasswordReset', () => undefined),
      signOut: async () => setAccount(null),
      verifySession: () => sendRequest('verifySession', () => undefined),
      deleteCloudData: () =>
        sendRequest('deleteCloudData', () => void copies.delete(account?.uid ?? '')),
      deleteAccount: (password) =>
        sendRequest('deleteAccount', () => {
          const email = account?.email ?? '';
          verifyPassword({ email, password });
          copies.delete(email);
          passwords.delete(email);
          setAccount(null);
        }),
    };

    const client = {
      loadCloud: async () => service,
      /** Changes the session from outside the app, as another tab or the server does. */
      setAccount,
      requestNames: [] as string[],
      /** Fails every request while it is set. */
      failure: undefined as CloudFailure | undefined,
      /** The server rejects every push that holds this record. */
      invalidRecordId: undefined as string | undefined,
      /** How long before a push becomes visible the server took its timestamp. */
      commitDelayMs: 0,
      /** Runs after a request has taken effect, and delays its response. */
      onBeforeResponse: undefined as ((name: string) => unknown) | undefined,
    };
    return client;
  }

  return {
    createClient,
    listRecords: ({ email }: Credentials) =>
      [...getCopy(email).records.values()].map(({ record }) => record),
  };
}
