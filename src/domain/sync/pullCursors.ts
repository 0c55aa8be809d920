import { COLLECTION_NAMES } from '@/types/records.types';
import type { PullCursors, PullResult, SyncLedger } from '@/types/sync.types';

/** How long after its `syncedAt` a write may still commit and become visible to a pull. */
export const OVERLAP_WINDOW_MS = 60_000;

type CursorState = Pick<SyncLedger, 'cursors' | 'overlapDeadlines'>;

/**
 * Where the next pull starts. Writes can commit out of `syncedAt` order, so a collection with an
 * overlap deadline is read from `OVERLAP_WINDOW_MS` before its cursor.
 */
export function getPullCursors({ cursors, overlapDeadlines }: CursorState): PullCursors {
  const pullCursors = { ...cursors };
  for (const name of COLLECTION_NAMES) {
    if (overlapDeadlines[name] !== undefined)
      pullCursors[name] = Math.max(0, (cursors[name] ?? 0) - OVERLAP_WINDOW_MS * 1000);
  }
  return pullCursors;
}

/**
 * A cursor that moves gets an overlap deadline, which the first pull to start after it removes.
 * A cursor stays before an unreadable record, so that each pull reports it until an update reads it.
 */
export function advanceCursors(
  previous: CursorState,
  { remoteRecords, startedAt }: PullResult,
  now: Date,
): CursorState {
  const cursors = { ...previous.cursors };
  const overlapDeadlines = { ...previous.overlapDeadlines };
  for (const { collection, syncedAt } of remoteRecords)
    cursors[collection] = Math.max(cursors[collection] ?? 0, syncedAt);
  for (const { collection, syncedAt, record } of remoteRecords)
    if (!record) cursors[collection] = Math.min(cursors[collection] ?? 0, syncedAt - 1);

  for (const name of COLLECTION_NAMES) {
    if (cursors[name] !== previous.cursors[name])
      overlapDeadlines[name] = now.getTime() + OVERLAP_WINDOW_MS;
    else if (startedAt >= (overlapDeadlines[name] ?? 0)) delete overlapDeadlines[name];
  }
  return { cursors, overlapDeadlines };
}
