import { z } from 'zod';

import { timestampSchema } from './common.types';
import { jobDocumentSchema } from './document.types';
import { jobEventSchema, jobSchema } from './job.types';
import { atsReportSchema } from './report.types';
import { resumeSchema } from './resume.types';
import { settingsSchema } from './settings.types';

export const BACKUP_SCHEMA_VERSION = 1;

/** Parsing drops the omitted keys, so neither a written nor a restored backup holds them. */
export const backupSettingsSchema = settingsSchema.omit({
  accountId: true,
  aiKeyRef: true,
  aiConsentUrl: true,
});

export const backupSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: timestampSchema,
  resumes: z.array(resumeSchema),
  jobs: z.array(jobSchema),
  jobEvents: z.array(jobEventSchema),
  reports: z.array(atsReportSchema),
  documents: z.array(jobDocumentSchema),
  settings: backupSettingsSchema,
});

export type Backup = z.infer<typeof backupSchema>;
