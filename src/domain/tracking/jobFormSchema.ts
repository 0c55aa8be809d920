import { z } from 'zod';

import { MAX_JOB_DESCRIPTION_LENGTH } from '@/constants/limits';
import { calendarDateSchema } from '@/types/common.types';
import { jobStageSchema, type Job } from '@/types/job.types';
import { formatNumber } from '@/utils/formatCount';

const MAX_JOB_FIELD_LENGTH = 200;
const MAX_URL_LENGTH = 2_000;
const MAX_JOB_NOTE_LENGTH = 20_000;

const WEB_ADDRESS = /^(?:https?:\/\/)?(?:[^\s./:?#]+\.)+[^\s./:?#]+(?::\d+)?(?:[/?#]\S*)?$/i;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      abort: true,
      error: ({ input }) =>
        `Too long: the limit is ${formatNumber(maxLength)} characters. ` +
        `Remove ${formatNumber(String(input).length - maxLength)} to save it.`,
    });
}

const jobNoteSchema = createTextSchema(MAX_JOB_NOTE_LENGTH);

export const jobFormSchema = z
  .object({
    description: createTextSchema(MAX_JOB_DESCRIPTION_LENGTH),
    role: createTextSchema(MAX_JOB_FIELD_LENGTH),
    company: createTextSchema(MAX_JOB_FIELD_LENGTH),
    url: createTextSchema(MAX_URL_LENGTH).refine(
      (url) => url === '' || WEB_ADDRESS.test(url),
      'Enter a web address, such as example.com/jobs/123.',
    ),
    location: createTextSchema(MAX_JOB_FIELD_LENGTH),
    salary: createTextSchema(MAX_JOB_FIELD_LENGTH),
    notes: jobNoteSchema,
    stage: jobStageSchema,
    resumeId: z.string().nullable(),
  })
  .refine(({ description, role, company }) => Boolean(description || role || company), {
    path: ['description'],
    error: 'Paste the posting, or enter a role or a company.',
  });

export type JobFormValues = z.infer<typeof jobFormSchema>;

export function createJobFormValues(job: Partial<Job> = {}): JobFormValues {
  return {
    description: job.description ?? '',
    role: job.role ?? '',
    company: job.company ?? '',
    url: job.url ?? '',
    location: job.location ?? '',
    salary: job.salary ?? '',
    notes: job.notes ?? '',
    stage: job.stage ?? 'wishlist',
    resumeId: job.resumeId ?? null,
  };
}

/** The `http` or `https` URL to open, or null. Restored and synced jobs bypass the form's check. */
export function getOpenableUrl(url: string | undefined): string | null {
  if (!url || !WEB_ADDRESS.test(url)) return null;
  return /^https?:\/\//i.test(url) ? url : `https://${url}`;
}

/** A history entry's form. Only an entry that is itself a note needs text. */
export const eventFormSchema = z
  .object({ note: jobNoteSchema, date: calendarDateSchema, isNoteRequired: z.boolean() })
  .refine(({ note, isNoteRequired }) => note !== '' || !isNoteRequired, {
    path: ['note'],
    error: 'Write a note to save.',
  });

export type EventFormValues = z.infer<typeof eventFormSchema>;
