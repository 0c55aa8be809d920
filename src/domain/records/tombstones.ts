import { TOMBSTONE_RETENTION_DAYS } from '@/constants/limits';
import type { Revision } from '@/types/common.types';
import type { CollectionName, RecordChanges, RecordSet, RecordTypes } from '@/types/records.types';
import { DEFAULT_SETTINGS } from '@/types/settings.types';

import { addRecordChange, listRecordAddresses } from './recordSets';

export const TOMBSTONE_RETENTION_MS = TOMBSTONE_RETENTION_DAYS * 24 * 60 * 60 * 1000;

const CONTENT_REMOVERS: {
  [Name in CollectionName]: (record: RecordTypes[Name]) => RecordTypes[Name];
} = {
  resumes: ({ id, templateId, style, createdAt, updatedAt, rev, deleted }) => ({
    id,
    templateId,
    style,
    createdAt,
    updatedAt,
    rev,
    deleted,
    title: '',
    contact: { name: '', email: '', phone: '', location: '', links: [] },
    summary: '',
    sections: [],
    sectionOrder: [],
  }),
  jobs: ({ id, stage, createdAt, updatedAt, rev, deleted }) => ({
    id,
    stage,
    createdAt,
    updatedAt,
    rev,
    deleted,
    company: '',
    role: '',
    description: '',
    notes: '',
  }),
  jobEvents: ({ note, ...event }) => event,
  reports: (report) => ({ ...report, matched: [], missing: [], fixes: [] }),
  documents: (document) => ({ ...document, text: '' }),
  settings: () => DEFAULT_SETTINGS,
};

/** The record that replaces a deleted one. It is valid for its schema and holds no user text. */
export function createTombstone<Name extends CollectionName>(
  collection: Name,
  record: RecordTypes[Name],
): RecordTypes[Name] {
  return { ...CONTENT_REMOVERS[collection](record), deleted: true };
}

export function isExpiredTombstone(record: Partial<Revision>, now: Date): boolean {
  return Boolean(
    record.deleted &&
    record.updatedAt &&
    now.getTime() - Date.parse(record.updatedAt) > TOMBSTONE_RETENTION_MS,
  );
}

/** The changes that remove every tombstone older than `TOMBSTONE_RETENTION_DAYS`. */
export function createTombstonePurge(records: RecordSet, now: Date): RecordChanges {
  const changes: RecordChanges = {};
  for (const address of listRecordAddresses(records)) {
    const record = records[address.collection][address.id];
    if (record && isExpiredTombstone(record, now)) addRecordChange(changes, address, undefined);
  }
  return changes;
}
