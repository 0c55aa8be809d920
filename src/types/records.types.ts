import type { z } from 'zod';

import { jobDocumentSchema, type JobDocument } from './document.types';
import { jobEventSchema, jobSchema, type Job, type JobEvent } from './job.types';
import { atsReportSchema, type AtsReport } from './report.types';
import { resumeSchema, type Resume } from './resume.types';
import { settingsSchema, type Settings } from './settings.types';

export const COLLECTION_NAMES = [
  'resumes',
  'jobs',
  'jobEvents',
  'reports',
  'documents',
  'settings',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** The id of the only record in the `settings` collection. */
export const SETTINGS_ID = 'preferences';

export interface RecordTypes {
  resumes: Resume;
  jobs: Job;
  jobEvents: JobEvent;
  reports: AtsReport;
  documents: JobDocument;
  settings: Settings;
}

export const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = {
  resumes: resumeSchema,
  jobs: jobSchema,
  jobEvents: jobEventSchema,
  reports: atsReportSchema,
  documents: jobDocumentSchema,
  settings: settingsSchema,
};

/** Every record by collection and id, tombstones included. */
export type RecordSet = { [Name in CollectionName]: Record<string, RecordTypes[Name] | undefined> };

/** Records to write, by collection and id. The value `undefined` removes the record. */
export type RecordChanges = Partial<RecordSet>;

export interface RecordAddress {
  collection: CollectionName;
  id: string;
}
