import { getUpdatedTime } from '@/domain/records/revisions';
import type { JobEvent } from '@/types/job.types';
import type { RecordChanges } from '@/types/records.types';
import type { AnyRecord } from '@/types/sync.types';

/** The text that the user typed into a job, a job event or an editable document. */
function getTypedText(record: AnyRecord): string {
  if ('notes' in record) return record.notes;
  if ('at' in record) return record.note ?? '';
  return 'text' in record && ['summary', 'coverLetter'].includes(record.kind) ? record.text : '';
}

/**
 * The records that keep the text of `loser` which `winner` lacks: another draft for a document, and
 * a history note for a job or its event. Their id derives from `loser`, so a repeated merge
 * creates no duplicate.
 */
export function preserveConflictText(loser: AnyRecord, winner: AnyRecord): RecordChanges {
  const text = getTypedText(loser).trim();
  if (!('id' in loser) || winner.deleted || getTypedText(winner).includes(text)) return {};
  const id = `${loser.id}-conflict-${getUpdatedTime(loser)}`;
  if ('text' in loser) {
    // The writer opens the draft with the latest `createdAt`, which must stay `winner`.
    const createdAt = new Date(Date.parse(loser.createdAt) - 1).toISOString();
    return { documents: { [id]: { ...loser, id, createdAt } } };
  }

  const updatedAt = new Date(getUpdatedTime(loser)).toISOString();
  const event: JobEvent = {
    id,
    jobId: 'at' in loser ? loser.jobId : loser.id,
    type: 'note',
    at: updatedAt,
    note: `Edited on two devices. The other version said:\n${text}`,
    updatedAt,
    rev: 1,
    deleted: false,
  };
  return { jobEvents: { [id]: event } };
}
