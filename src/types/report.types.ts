import { z } from 'zod';

import { idSchema, optionalRevisionSchema, scoreSchema, timestampSchema } from './common.types';

export const SCORE_CATEGORIES = [
  'parseability',
  'contact',
  'sections',
  'keywords',
  'experience',
  'language',
  'length',
  'dates',
  'design',
] as const;
export const scoreCategorySchema = z.enum(SCORE_CATEGORIES);

export const fixSchema = z.object({
  category: scoreCategorySchema,
  message: z.string(),
  /** A field path, as `formatFieldPath` writes it. */
  target: z.string(),
  detail: z.string().optional(),
  /** The points that the total gains when the fix is made. */
  points: z.number().optional(),
});

export const atsReportSchema = optionalRevisionSchema.extend({
  id: idSchema,
  resumeId: idSchema,
  jobId: idSchema.nullish(),
  total: scoreSchema,
  categories: z.record(scoreCategorySchema, scoreSchema),
  matched: z.array(z.string()),
  missing: z.array(z.string()),
  fixes: z.array(fixSchema),
  createdAt: timestampSchema,
});

export type ScoreCategory = z.infer<typeof scoreCategorySchema>;
export type AtsReport = z.infer<typeof atsReportSchema>;
