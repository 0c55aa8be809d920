import { getActiveRecord, listActiveRecords } from '@/domain/records/recordSets';
import type { Job } from '@/types/job.types';
import { SETTINGS_ID } from '@/types/records.types';
import type { Resume } from '@/types/resume.types';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings.types';

import type { RecordState } from './recordStore';

type OptionalId = string | null | undefined;

export function selectResumes({ records }: RecordState): Resume[] {
  return listActiveRecords(records.resumes);
}

export function selectResume({ records }: RecordState, resumeId: OptionalId): Resume | undefined {
  return getActiveRecord(records.resumes, resumeId);
}

export function selectJobs({ records }: RecordState): Job[] {
  return listActiveRecords(records.jobs);
}

export function selectJob({ records }: RecordState, jobId: OptionalId): Job | undefined {
  return getActiveRecord(records.jobs, jobId);
}

export function selectSettings({ records }: RecordState): Settings {
  return records.settings[SETTINGS_ID] ?? DEFAULT_SETTINGS;
}
