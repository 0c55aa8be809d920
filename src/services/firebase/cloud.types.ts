import type { Account, Credentials } from '@/types/account.types';
import type { RecordAddress } from '@/types/records.types';
import type { PullCursors, RecordWrite, RemoteRecord } from '@/types/sync.types';

export type CloudFailure =
  | 'unreachable'
  | 'timeout'
  | 'refused'
  | 'invalidRequest'
  | 'wrongCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'unknown';

export class CloudError extends Error {
  constructor(
    readonly failure: CloudFailure,
    cause?: unknown,
  ) {
    super(`The cloud request failed with ${failure}.`, { cause });
  }
}

export function getCloudFailure(error: unknown): CloudFailure {
  return error instanceof CloudError ? error.failure : 'unknown';
}

/** Every method rejects with a `CloudError`, and none waits without a timeout. */
export interface AccountService {
  /** Reports the stored session first, and then each change. */
  subscribeToAccount: (listener: (account: Account | null) => void) => void;
  signIn: (credentials: Credentials) => Promise<Account>;
  createAccount: (credentials: Credentials) => Promise<Account>;
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Rejects when the account no longer exists. Its last token stays valid for up to an hour. */
  verifySession: () => Promise<void>;
  deleteCloudData: () => Promise<void>;
  /** Checks `password`, then deletes the cloud data and the account. */
  deleteAccount: (password: string) => Promise<void>;
}

/** The cloud copy of one account. Every method rejects with a `CloudError`. */
export interface CloudDatabase {
  readEpochId: () => Promise<string | null>;
  /** Is `refused` when the cloud copy already has an epoch. */
  createEpoch: (epochId: string) => Promise<void>;
  /** The records written after `cursors`. */
  pullRecords: (cursors: PullCursors) => Promise<RemoteRecord[]>;
  /**
   * Writes all or nothing. Is `refused` when a `baseSyncedAt` is out of date, and an
   * `invalidRequest` when a record exceeds a limit of Firestore.
   */
  pushRecords: (writes: readonly RecordWrite[], deviceId: string) => Promise<void>;
  /** Is `refused` unless each address holds a tombstone that is expired by the server's clock. */
  purgeTombstones: (addresses: readonly RecordAddress[]) => Promise<void>;
}

export interface CloudService extends AccountService {
  openDatabase: (uid: string) => CloudDatabase;
}
