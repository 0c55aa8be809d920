import { z } from 'zod';

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime({ offset: true });
/** A local calendar date, `YYYY-MM-DD`. It is never converted through UTC. */
export const calendarDateSchema = z.iso.date();
export const hexColorSchema = z.string().regex(/^#[\da-f]{6}$/i);
export const scoreSchema = z.number().min(0).max(100);

/** Change tracking that sync compares. `deleted` marks a tombstone. */
export const revisionSchema = z.object({
  updatedAt: timestampSchema,
  rev: z.int().nonnegative(),
  deleted: z.boolean(),
});

/** For record types whose change tracking is absent from a minimal backup. */
export const optionalRevisionSchema = revisionSchema.partial();

export type Revision = z.infer<typeof revisionSchema>;

/** The sources of time and identifiers, passed in so that domain functions stay pure. */
export interface DomainContext {
  getNow: () => Date;
  createId: () => string;
}
