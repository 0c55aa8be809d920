import { z } from 'zod';

import { idSchema, optionalRevisionSchema, timestampSchema } from './common.types';

export const jobDocumentSchema = optionalRevisionSchema.extend({
  id: idSchema,
  kind: z.enum(['summary', 'coverLetter', 'questions', 'skillGap']),
  /** `null` for a summary draft that belongs only to its resume. */
  jobId: idSchema.nullable(),
  resumeId: idSchema,
  text: z.string(),
  source: z.enum(['rules', 'ai']),
  createdAt: timestampSchema,
});

export type JobDocument = z.infer<typeof jobDocumentSchema>;
export type DocumentKind = JobDocument['kind'];
export type DocumentSource = JobDocument['source'];
