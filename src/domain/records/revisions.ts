import type { Revision } from '@/types/common.types';

/**
 * The revision that follows `previous`. `updatedAt` always increases, so an edit supersedes the
 * version that it was made on even when the device clock is behind.
 */
export function createNextRevision(
  previous: Partial<Revision> | undefined,
  now: Date,
): Pick<Revision, 'updatedAt' | 'rev'> {
  const earliestTime = previous?.updatedAt ? Date.parse(previous.updatedAt) + 1 : 0;
  return {
    updatedAt: new Date(Math.max(now.getTime(), earliestTime)).toISOString(),
    rev: (previous?.rev ?? 0) + 1,
  };
}
