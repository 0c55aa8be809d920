import { hasReachedStage } from '@/domain/analytics/calculateFunnel';
import { getApplicationTimestamp } from '@/domain/analytics/countWeeklyApplications';
import { toCalendarDate } from '@/domain/dates/calendarDates';
import { getActiveRecord, listActiveRecords } from '@/domain/records/recordSets';
import { groupEventsByJob, type JobHistories } from '@/domain/tracking/jobHistory';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import type { Job } from '@/types/job.types';
import type { RecordSet } from '@/types/records.types';
import { sortNewestFirst } from '@/utils/sortNewestFirst';

import { defineEntity } from '../defineEntity';

interface JobRow {
  job: Job;
  resumeTitle: string | undefined;
  histories: JobHistories;
}

function listJobRows(records: RecordSet): JobRow[] {
  const histories = groupEventsByJob(listActiveRecords(records.jobEvents));
  return sortNewestFirst(listActiveRecords(records.jobs), (job) => job.createdAt).map((job) => ({
    job,
    histories,
    resumeTitle: (getActiveRecord(records.resumes, job.resumeId) ?? job.sentResume)?.title,
  }));
}

function getApplicationDate({ job, histories }: JobRow): string | null {
  const hasApplied = hasReachedStage(job, histories, 'applied');
  return hasApplied ? toCalendarDate(getApplicationTimestamp(job, histories)) : null;
}

export const JOB_ENTITY = defineEntity<JobRow>({
  title: 'Jobs',
  noun: 'job',
  defaultLabels: ['Company', 'Role', 'Stage'],
  listRows: listJobRows,
  fields: [
    { label: 'Company', kind: 'text', getCell: ({ job }) => job.company },
    { label: 'Role', kind: 'text', getCell: ({ job }) => job.role },
    { label: 'Stage', kind: 'text', getCell: ({ job }) => STAGE_LABELS[job.stage] },
    { label: 'Linked resume', kind: 'text', getCell: ({ resumeTitle }) => resumeTitle },
    { label: 'Date added', kind: 'date', getCell: ({ job }) => toCalendarDate(job.createdAt) },
    { label: 'Date applied', kind: 'date', getCell: getApplicationDate },
    { label: 'Follow-up date', kind: 'date', getCell: ({ job }) => job.followUpDate },
    { label: 'Location', kind: 'text', getCell: ({ job }) => job.location },
    { label: 'Salary', kind: 'text', getCell: ({ job }) => job.salary },
    { label: 'Link', kind: 'longText', getCell: ({ job }) => job.url },
    { label: 'Notes', kind: 'longText', getCell: ({ job }) => job.notes },
    { label: 'Description', kind: 'longText', getCell: ({ job }) => job.description },
  ],
});
