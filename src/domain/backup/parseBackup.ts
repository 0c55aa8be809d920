import { z } from 'zod';

import { BACKUP_SCHEMA_VERSION, backupSchema, type Backup } from '@/types/backup.types';
import { parseJson } from '@/utils/parseJson';

export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export type BackupProblem =
  'tooLarge' | 'unreadable' | 'notJson' | 'notBackup' | 'newerVersion' | 'invalidRecords';
export type BackupParseResult = { backup: Backup } | { problem: BackupProblem };

const versionSchema = z.object({ schemaVersion: z.number() });

/** A repeated id would make one record overwrite another. */
function hasRepeatedId({ resumes, jobs, jobEvents, reports, documents }: Backup): boolean {
  return [resumes, jobs, jobEvents, reports, documents].some(
    (records) => new Set(records.map(({ id }) => id)).size < records.length,
  );
}

export function parseBackup(text: string): BackupParseResult {
  const json = parseJson(text);
  if (json === undefined) return { problem: 'notJson' };
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) return { problem: 'notBackup' };
  if (version > BACKUP_SCHEMA_VERSION) return { problem: 'newerVersion' };
  const backup = backupSchema.safeParse(json).data;
  return backup && !hasRepeatedId(backup) ? { backup } : { problem: 'invalidRecords' };
}
