import { indexById, listActiveRecords } from '@/domain/records/recordSets';
import { BACKUP_SCHEMA_VERSION, backupSettingsSchema, type Backup } from '@/types/backup.types';
import { SETTINGS_ID, type RecordSet } from '@/types/records.types';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings.types';

export function createBackup(records: RecordSet, now: Date): Backup {
  return {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    resumes: listActiveRecords(records.resumes),
    jobs: listActiveRecords(records.jobs),
    jobEvents: listActiveRecords(records.jobEvents),
    reports: listActiveRecords(records.reports),
    documents: listActiveRecords(records.documents),
    settings: backupSettingsSchema.parse(records.settings[SETTINGS_ID] ?? DEFAULT_SETTINGS),
  };
}

/** The records that restoring `backup` stores. The device keeps its session and, for the same endpoint, its AI key. */
export function createRestoredRecords(backup: Backup, deviceSettings: Settings): RecordSet {
  const { signedIn, accountId, lastSync, aiBaseUrl, aiKeyRef, aiConsentUrl } = deviceSettings;
  const aiAccess = aiBaseUrl === backup.settings.aiBaseUrl ? { aiKeyRef, aiConsentUrl } : {};
  return {
    resumes: indexById(backup.resumes),
    jobs: indexById(backup.jobs),
    jobEvents: indexById(backup.jobEvents),
    reports: indexById(backup.reports),
    documents: indexById(backup.documents),
    settings: {
      [SETTINGS_ID]: {
        ...backup.settings,
        ...aiAccess,
        signedIn,
        accountId,
        lastSync,
        lastBackup: backup.exportedAt,
      },
    },
  };
}
