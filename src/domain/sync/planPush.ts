import { formatRecordAddress, listRecordAddresses } from '@/domain/records/recordSets';
import type { RecordAddress, RecordSet } from '@/types/records.types';
import type { RecordWrite, SyncLedger } from '@/types/sync.types';

import { getSyncedFields } from './syncedFields';
import { isDirty } from './syncLedger';

/** Firestore allows 1 MiB a document; the rest is a margin for its own encoding. */
export const MAX_DOCUMENT_BYTES = 900_000;
export const MAX_BATCH_WRITE_COUNT = 200;
/** Far below Firestore's 10 MiB, so that a batch completes on a slow connection. */
export const MAX_BATCH_BYTES = 1_000_000;

export interface PushPlan {
  batches: RecordWrite[][];
  /** The dirty records that exceed `MAX_DOCUMENT_BYTES`. They stay on the device. */
  oversizedAddresses: RecordAddress[];
}

function listDirtyWrites(records: RecordSet, { baseVersions }: SyncLedger): RecordWrite[] {
  return listRecordAddresses(records).flatMap((address) => {
    const record = records[address.collection][address.id];
    const baseVersion = baseVersions[formatRecordAddress(address)];
    if (!record || !isDirty(record, baseVersion)) return [];
    const isUnknownDeletion = record.deleted && !baseVersion;
    const isDefaultAppearance = address.collection === 'settings' && !record.updatedAt;
    if (isUnknownDeletion || isDefaultAppearance) return [];
    return [
      { ...address, fields: getSyncedFields(record), baseSyncedAt: baseVersion?.syncedAt ?? null },
    ];
  });
}

/** Splits the dirty records into batches, leaving out those that `excludedKeys` names. */
export function planPush(
  records: RecordSet,
  ledger: SyncLedger,
  excludedKeys: ReadonlySet<string> = new Set(),
): PushPlan {
  const plan: PushPlan = { batches: [], oversizedAddresses: [] };
  let batchBytes = 0;
  for (const write of listDirtyWrites(records, ledger)) {
    if (excludedKeys.has(formatRecordAddress(write))) continue;
    const byteCount = new TextEncoder().encode(JSON.stringify(write.fields)).length;
    const batch = plan.batches.at(-1);
    if (byteCount > MAX_DOCUMENT_BYTES) {
      plan.oversizedAddresses.push({ collection: write.collection, id: write.id });
    } else if (
      batch &&
      batch.length < MAX_BATCH_WRITE_COUNT &&
      batchBytes + byteCount <= MAX_BATCH_BYTES
    ) {
      batch.push(write);
      batchBytes += byteCount;
    } else {
      plan.batches.push([write]);
      batchBytes = byteCount;
    }
  }
  return plan;
}
