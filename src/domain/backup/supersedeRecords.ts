import {
  addRecordChange,
  applyRecordChanges,
  listRecordAddresses,
} from '@/domain/records/recordSets';
import { createNextRevision, getUpdatedTime } from '@/domain/records/revisions';
import { createTombstone } from '@/domain/records/tombstones';
import type { RecordChanges, RecordSet } from '@/types/records.types';

/**
 * Turns a restore into edits that sync passes on: a record that differs from the current one gets
 * the next revision, and a current record that `restored` lacks gets a tombstone.
 */
export function supersedeRecords(current: RecordSet, restored: RecordSet, now: Date): RecordSet {
  const changes: RecordChanges = {};
  for (const address of listRecordAddresses(applyRecordChanges(current, restored))) {
    const { collection, id } = address;
    const [currentRecord, restoredRecord] = [current[collection][id], restored[collection][id]];
    if (restoredRecord) {
      const isUnchanged =
        currentRecord && getUpdatedTime(currentRecord) === getUpdatedTime(restoredRecord);
      addRecordChange(
        changes,
        address,
        isUnchanged
          ? restoredRecord
          : { ...restoredRecord, ...createNextRevision(currentRecord ?? restoredRecord, now) },
      );
    } else if (currentRecord && !currentRecord.deleted) {
      addRecordChange(changes, address, {
        ...createTombstone(collection, currentRecord),
        ...createNextRevision(currentRecord, now),
      });
    }
  }
  return applyRecordChanges(current, changes);
}
