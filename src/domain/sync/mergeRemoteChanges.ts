import {
  addRecordChange,
  formatRecordAddress,
  listActiveRecords,
  listRecordAddresses,
  parseRecordAddress,
} from '@/domain/records/recordSets';
import {
  createConflictCopy,
  hasSameContent,
  isSameConflictCopy,
} from '@/domain/records/resumeConflicts';
import { getUpdatedTime } from '@/domain/records/revisions';
import type { DomainContext } from '@/types/common.types';
import type { RecordAddress, RecordChanges, RecordSet } from '@/types/records.types';
import type { Resume } from '@/types/resume.types';
import type { AnyRecord, PullResult, RemoteRecord, SyncLedger } from '@/types/sync.types';

import { preserveConflictText } from './preserveConflictText';
import { advanceCursors } from './pullCursors';
import { applySyncedFields } from './syncedFields';
import { isDirty } from './syncLedger';

export interface MergeResult {
  /** What to write to the local records. */
  changes: RecordChanges;
  ledger: SyncLedger;
  /** The number of resume conflict copies in `changes`. */
  conflictCount: number;
}

interface Merge extends MergeResult {
  records: RecordSet;
  context: DomainContext;
}

function isResume(record: AnyRecord): record is Resume {
  return 'sections' in record;
}

/** Keeps `loser` as a conflict copy when it is a resume with content that `winner` lacks. */
function addConflictCopy(merge: Merge, loser: AnyRecord, winner?: AnyRecord): void {
  if (!isResume(loser) || loser.deleted) return;
  if (winner && isResume(winner) && hasSameContent(loser, winner)) return;
  const copy = createConflictCopy(loser, merge.context);
  // A pull is merged again when its ledger was not saved.
  const storedResumes = listActiveRecords(merge.records.resumes);
  if (storedResumes.some((resume) => isSameConflictCopy(resume, copy))) return;
  addRecordChange(merge.changes, { collection: 'resumes', id: copy.id }, copy);
  merge.conflictCount++;
}

function resolveConflict(merge: Merge, loser: AnyRecord, winner: AnyRecord): void {
  addConflictCopy(merge, loser, winner);
  const changes = preserveConflictText(loser, winner);
  for (const address of listRecordAddresses(changes)) {
    const { collection, id } = address;
    if (!merge.records[collection][id] && !merge.changes[collection]?.[id])
      addRecordChange(merge.changes, address, changes[collection]?.[id]);
  }
}

function mergeRemoteRecord(merge: Merge, remote: RemoteRecord): void {
  const { collection, id, record, syncedAt } = remote;
  const { baseVersions, deviceId } = merge.ledger;
  const key = formatRecordAddress(remote);
  const baseVersion = baseVersions[key];
  if (!record || baseVersion?.syncedAt === syncedAt) return;

  const remoteTime = getUpdatedTime(record);
  baseVersions[key] = { syncedAt, updatedAt: remoteTime, deleted: Boolean(record.deleted) };
  const local = merge.records[collection][id];

  if (local && isDirty(local, baseVersion)) {
    const localTime = getUpdatedTime(local);
    // This device's own write is the local record or its ancestor, not a concurrent edit.
    if (remote.deviceId === deviceId && localTime >= remoteTime) return;
    if (localTime > remoteTime) return resolveConflict(merge, record, local);
    resolveConflict(merge, local, record);
  }
  if (local || !record.deleted)
    addRecordChange(merge.changes, remote, applySyncedFields(collection, local, record));
}

/** The record was deleted on another device, and its tombstone has been purged since. */
function mergePurgedRecord(merge: Merge, address: RecordAddress): void {
  const key = formatRecordAddress(address);
  const local = merge.records[address.collection][address.id];
  const hasLocalEdit = local && !local.deleted && isDirty(local, merge.ledger.baseVersions[key]);
  delete merge.ledger.baseVersions[key];
  // An edited record that cannot have a conflict copy stays, and is uploaded again.
  if (!local || (hasLocalEdit && !isResume(local))) return;
  if (hasLocalEdit) addConflictCopy(merge, local);
  addRecordChange(merge.changes, address, undefined);
}

/** Merges a pull into the local records: the newer `updatedAt` wins, and the cloud wins a tie. */
export function mergeRemoteChanges(
  local: { records: RecordSet; ledger: SyncLedger },
  pull: PullResult,
  context: DomainContext,
): MergeResult {
  const { remoteRecords, isFull } = pull;
  const ledger = {
    ...local.ledger,
    ...advanceCursors(local.ledger, pull, context.getNow()),
    baseVersions: { ...local.ledger.baseVersions },
  };
  const merge: Merge = { records: local.records, context, ledger, changes: {}, conflictCount: 0 };
  for (const remote of remoteRecords) mergeRemoteRecord(merge, remote);

  if (isFull) {
    const remoteKeys = new Set(remoteRecords.map(formatRecordAddress));
    const purgedKeys = Object.keys(ledger.baseVersions).filter((key) => !remoteKeys.has(key));
    for (const key of purgedKeys) mergePurgedRecord(merge, parseRecordAddress(key));
    ledger.lastFullPullAt = context.getNow().getTime();
  }
  return { changes: merge.changes, ledger, conflictCount: merge.conflictCount };
}
