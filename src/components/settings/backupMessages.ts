import type { BackupProblem, BackupRejection } from '@/domain/backup/parseBackup';
import type { Backup } from '@/types/backup.types';
import { formatCount } from '@/utils/formatCount';

const BACKUP_PROBLEM_MESSAGES: Record<BackupProblem, string> = {
  tooLarge: 'This file is over 100 MB, which is more than a backup can be.',
  unreadable: 'This file couldn’t be opened. If it’s in cloud storage, download it first.',
  notJson: 'This file is incomplete, or it isn’t a ClearVitae backup.',
  notBackup: 'This file isn’t a ClearVitae backup. To open a single resume, use Import.',
  newerVersion:
    'This backup comes from a newer version of ClearVitae. Update the app to restore it.',
  invalidRecords: 'Part of this backup is damaged.',
};

export function describeRejection({ problem, invalidPath }: BackupRejection): string {
  const location = invalidPath ? ` The first problem is at “${invalidPath}”.` : '';
  return `${BACKUP_PROBLEM_MESSAGES[problem]}${location} Nothing was changed.`;
}

export function describeContents({ resumes, jobs, reports, documents }: Backup): string {
  const countActive = (records: { deleted?: boolean }[]): number =>
    records.filter(({ deleted }) => !deleted).length;
  return [
    formatCount(countActive(resumes), 'resume'),
    formatCount(countActive(jobs), 'job'),
    formatCount(countActive(reports), 'ATS report'),
    formatCount(countActive(documents), 'saved document'),
  ].join('\n');
}
