import { z } from 'zod';

import {
  calendarDateSchema,
  idSchema,
  optionalRevisionSchema,
  revisionSchema,
  timestampSchema,
} from './common.types';
import { resumeSchema } from './resume.types';

export const JOB_STAGES = ['wishlist', 'applied', 'interview', 'offer', 'rejected'] as const;
export const jobStageSchema = z.enum(JOB_STAGES);

export const jobSchema = revisionSchema.extend({
  id: idSchema,
  company: z.string(),
  role: z.string(),
  description: z.string(),
  stage: jobStageSchema,
  resumeId: idSchema.nullish(),
  followUpDate: calendarDateSchema.nullish(),
  notes: z.string(),
  createdAt: timestampSchema,
  url: z.string().optional(),
  location: z.string().optional(),
  salary: z.string().optional(),
  /** Keywords that the user marked as wrong for this job. */
  dismissedKeywords: z.array(z.string()).optional(),
  /** A copy of the linked resume, taken when the job moved to Applied. */
  sentResume: resumeSchema.optional(),
});

export const jobEventSchema = optionalRevisionSchema.extend({
  id: idSchema,
  jobId: idSchema,
  type: z.enum(['created', 'stageChange', 'note', 'followUpDone']),
  from: jobStageSchema.nullish(),
  to: jobStageSchema.nullish(),
  at: timestampSchema,
  note: z.string().optional(),
});

export type JobStage = z.infer<typeof jobStageSchema>;
export type Job = z.infer<typeof jobSchema>;
export type JobEvent = z.infer<typeof jobEventSchema>;

/** The part of a job that keyword extraction and scoring read. */
export type JobPosting = Pick<Job, 'description'> &
  Partial<Pick<Job, 'company' | 'role' | 'dismissedKeywords'>>;
