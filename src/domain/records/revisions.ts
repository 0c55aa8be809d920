import type { Revision } from '@/types/common.types';

/** `updatedAt` in milliseconds, or 0 for a record that has none. */
export function getUpdatedTime(record: Partial<Revision> | undefined): number {
  return record?.updatedAt ? Date.parse(record.updatedAt) : 0;
}

/**
 * The revision that follows `previous`. `updatedAt` always increases, so an edit supersedes the
 * version that it was made on even when the device clock is behind.
 */
export function createNextRevision(
  previous: Partial<Revision> | undefined,
  now: Date,
): Pick<Revision, 'updatedAt' | 'rev'> {
  const earliestTime = getUpdatedTime(previous) + 1;
  return {
    updatedAt: new Date(Math.max(now.getTime(), earliestTime)).toISOString(),
    rev: (previous?.rev ?? 0) + 1,
  };
}
