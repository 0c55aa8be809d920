import { getResumeTitle } from '@/domain/library/resumeList';
import { getActiveRecord } from '@/domain/records/recordSets';
import { formatJobName } from '@/domain/tracking/jobLabels';
import type { RecordAddress, RecordSet } from '@/types/records.types';
import type { SkippedRecord, SkipReason } from '@/types/sync.types';
import { formatCount } from '@/utils/formatCount';

const MAX_NAME_LENGTH = 80;

const DETAILS_BY_REASON: Record<SkipReason, string> = {
  tooLarge:
    'Too large to upload. Nothing is lost on this device. Remove some text, or use a backup to move your data.',
  unreadable: 'Saved by a newer version of ClearVitae. Update the app on this device.',
};

function describeRecord({ collection, id }: RecordAddress, records: RecordSet): string {
  const quoteName = (name: string): string =>
    name.length > MAX_NAME_LENGTH ? `“${name.slice(0, MAX_NAME_LENGTH)}…”` : `“${name}”`;
  const resume = collection === 'resumes' && getActiveRecord(records.resumes, id);
  if (resume) return `The resume ${quoteName(getResumeTitle(resume))}`;
  const job = collection === 'jobs' && getActiveRecord(records.jobs, id);
  if (job) return `The job ${quoteName(formatJobName(job))}`;
  const jobId = collection === 'documents' ? getActiveRecord(records.documents, id)?.jobId : null;
  const documentJob = getActiveRecord(records.jobs, jobId);
  return documentJob ? `Text saved for ${quoteName(formatJobName(documentJob))}` : 'One item';
}

/** One message for each reason. It names the first record and counts the others. */
export function describeSkippedRecords(
  skippedRecords: readonly SkippedRecord[],
  records: RecordSet,
): { title: string; detail: string }[] {
  return Object.entries(DETAILS_BY_REASON).flatMap(([reason, detail]) => {
    const [first, ...others] = skippedRecords.filter((skipped) => skipped.reason === reason);
    if (!first) return [];
    const otherCount = others.length > 0 ? ` and ${formatCount(others.length, 'other item')}` : '';
    return [{ title: `${describeRecord(first, records)}${otherCount} didn’t sync`, detail }];
  });
}
