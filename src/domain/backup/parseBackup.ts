import { z } from 'zod';

import { BACKUP_SCHEMA_VERSION, backupSchema, type Backup } from '@/types/backup.types';
import { parseJson } from '@/utils/parseJson';

export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export type BackupProblem =
  'tooLarge' | 'unreadable' | 'notJson' | 'notBackup' | 'newerVersion' | 'invalidRecords';

export interface BackupRejection {
  problem: BackupProblem;
  /** For `invalidRecords`, the path of the first invalid value, such as `jobs[2].stage`. */
  invalidPath?: string;
}

export type BackupParseResult = { backup: Backup } | BackupRejection;

const versionSchema = z.object({ schemaVersion: z.number() });

/** A repeated id would make one record overwrite another. */
function findCollectionWithRepeatedId(backup: Backup): string | undefined {
  const { schemaVersion, exportedAt, settings, ...collections } = backup;
  return Object.entries(collections).find(
    ([, records]) => new Set(records.map(({ id }) => id)).size < records.length,
  )?.[0];
}

export function parseBackup(text: string): BackupParseResult {
  const json = parseJson(text);
  if (json === undefined) return { problem: 'notJson' };
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) return { problem: 'notBackup' };
  if (version > BACKUP_SCHEMA_VERSION) return { problem: 'newerVersion' };
  const { data: backup, error } = backupSchema.safeParse(json);
  const invalidPath = backup
    ? findCollectionWithRepeatedId(backup)
    : z.core.toDotPath(error.issues[0]?.path ?? []);
  return backup && !invalidPath ? { backup } : { problem: 'invalidRecords', invalidPath };
}
