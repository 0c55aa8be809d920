import { formatRecordAddress, listRecordAddresses } from '@/domain/records/recordSets';
import { getUpdatedTime } from '@/domain/records/revisions';
import { TOMBSTONE_RETENTION_MS } from '@/domain/records/tombstones';
import type { RecordSet } from '@/types/records.types';
import type { AnyRecord, BaseVersion, SyncLedger } from '@/types/sync.types';

const CLOCK_TOLERANCE_MS = 2 * 24 * 60 * 60 * 1000;

export function createSyncLedger(uid: string, deviceId: string): SyncLedger {
  return {
    uid,
    deviceId,
    isEnabled: true,
    epochId: null,
    lastFullPullAt: null,
    cursors: {},
    overlapDeadlines: {},
    baseVersions: {},
  };
}

/** Every edit increases `updatedAt`, whatever the device clock says, so no edit is missed. */
export function isDirty(record: AnyRecord, baseVersion: BaseVersion | undefined): boolean {
  return !baseVersion || getUpdatedTime(record) > baseVersion.updatedAt;
}

/**
 * Drops the base versions whose local record is missing or older, as after a restore, and then
 * requests a full pull. Such a record is downloaded again and is never treated as a deletion.
 */
export function repairLedger(ledger: SyncLedger, records: RecordSet): SyncLedger {
  const localTimes = new Map(
    listRecordAddresses(records).map((address) => [
      formatRecordAddress(address),
      getUpdatedTime(records[address.collection][address.id]),
    ]),
  );
  const entries = Object.entries(ledger.baseVersions);
  const validEntries = entries.filter(([key, { updatedAt, deleted }]) => {
    const localTime = localTimes.get(key);
    return localTime === undefined ? deleted : localTime >= updatedAt;
  });
  return validEntries.length === entries.length
    ? ledger
    : { ...ledger, lastFullPullAt: null, baseVersions: Object.fromEntries(validEntries) };
}

/** True when a tombstone that this device has not seen may have been purged from the cloud. */
export function needsFullPull({ lastFullPullAt }: SyncLedger, now: Date): boolean {
  return (
    lastFullPullAt === null ||
    Math.abs(now.getTime() - lastFullPullAt) > TOMBSTONE_RETENTION_MS - CLOCK_TOLERANCE_MS
  );
}
