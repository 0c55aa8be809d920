import {
  formatRecordAddress,
  listRecordAddresses,
  addRecordChange,
  parseRecordAddress,
} from '@/domain/records/recordSets';
import { createTombstonePurge, TOMBSTONE_RETENTION_MS } from '@/domain/records/tombstones';
import type { RecordAddress, RecordChanges, RecordSet } from '@/types/records.types';
import type { SyncLedger } from '@/types/sync.types';

import { MAX_BATCH_WRITE_COUNT } from './planPush';

/** The cloud tombstones past their retention, at most one batch of them. */
export function listExpiredCloudTombstones(
  { baseVersions }: SyncLedger,
  now: Date,
): RecordAddress[] {
  return Object.entries(baseVersions)
    .filter(
      ([, { deleted, syncedAt }]) =>
        deleted && now.getTime() - syncedAt / 1000 > TOMBSTONE_RETENTION_MS,
    )
    .slice(0, MAX_BATCH_WRITE_COUNT)
    .map(([key]) => parseRecordAddress(key));
}

export function removeBaseVersions(
  ledger: SyncLedger,
  addresses: readonly RecordAddress[],
): SyncLedger {
  const baseVersions = { ...ledger.baseVersions };
  for (const address of addresses) delete baseVersions[formatRecordAddress(address)];
  return { ...ledger, baseVersions };
}

/** Removes the expired local tombstones whose record the cloud no longer holds. */
export function createSyncedTombstonePurge(
  records: RecordSet,
  { baseVersions }: SyncLedger,
  now: Date,
): RecordChanges {
  const changes: RecordChanges = {};
  for (const address of listRecordAddresses(createTombstonePurge(records, now))) {
    if (!baseVersions[formatRecordAddress(address)]) addRecordChange(changes, address, undefined);
  }
  return changes;
}
