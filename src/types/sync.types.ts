import { z } from 'zod';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordAddress,
  type RecordTypes,
} from './records.types';

export type AnyRecord = RecordTypes[CollectionName];

/** The cloud version of a record that this device saw last. */
const baseVersionSchema = z.object({
  /** The server time of the write, in microseconds. */
  syncedAt: z.number(),
  /** The version's `updatedAt`, in milliseconds. A local record with a later one is dirty. */
  updatedAt: z.number(),
  deleted: z.boolean(),
});

const numbersByCollectionSchema = z.partialRecord(z.enum(COLLECTION_NAMES), z.number());

/** What this device knows about the cloud copy of one account. */
export const syncLedgerSchema = z.object({
  uid: z.string(),
  deviceId: z.string(),
  /** False after the cloud data was deleted, until the user turns sync on again. */
  isEnabled: z.boolean(),
  /** Identifies the cloud copy. It changes when the cloud data is deleted. */
  epochId: z.string().nullable(),
  /** The device time of the last full pull, in milliseconds. */
  lastFullPullAt: z.number().nullable(),
  /** The `syncedAt` up to which each collection has been pulled. */
  cursors: numbersByCollectionSchema,
  /** The device time, in milliseconds, until which a write can still commit behind each cursor. */
  overlapDeadlines: numbersByCollectionSchema.default({}),
  /** Keyed by `formatRecordAddress`. */
  baseVersions: z.record(z.string(), baseVersionSchema),
});

export type BaseVersion = z.infer<typeof baseVersionSchema>;
export type SyncLedger = z.infer<typeof syncLedgerSchema>;
export type PullCursors = SyncLedger['cursors'];

export interface RemoteRecord extends RecordAddress {
  /** `null` when the cloud document fails this release's schema. */
  record: AnyRecord | null;
  syncedAt: number;
  /** The device that wrote this version. */
  deviceId: string;
}

export interface PullResult {
  remoteRecords: RemoteRecord[];
  /** True when `remoteRecords` is the whole cloud copy, not only its changes. */
  isFull: boolean;
  /** The device time of the request, in milliseconds. */
  startedAt: number;
}

/** `unreadable` means that the cloud document fails this release's schema. */
export type SkipReason = 'tooLarge' | 'unreadable';

export interface SkippedRecord extends RecordAddress {
  reason: SkipReason;
}

export interface RecordWrite extends RecordAddress {
  fields: object;
  /** The `syncedAt` that the cloud document must still have; `null` when it must not exist. */
  baseSyncedAt: number | null;
}
