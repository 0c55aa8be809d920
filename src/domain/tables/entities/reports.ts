import { toCalendarDate } from '@/domain/dates/calendarDates';
import { getResumeTitle } from '@/domain/library/resumeList';
import { getActiveRecord, listActiveRecords } from '@/domain/records/recordSets';
import { CATEGORY_LABELS } from '@/domain/scoring/categoryLabels';
import { formatJobName } from '@/domain/tracking/jobLabels';
import type { RecordSet } from '@/types/records.types';
import { SCORE_CATEGORIES, type AtsReport } from '@/types/report.types';
import { sortNewestFirst } from '@/utils/sortNewestFirst';

import { defineEntity } from '../defineEntity';
import type { TableField } from '../table.types';

interface ReportRow {
  report: AtsReport;
  resumeTitle: string;
  jobName: string | undefined;
}

/** Omits the reports of a deleted resume or job. */
function listReportRows(records: RecordSet): ReportRow[] {
  const reports = sortNewestFirst(listActiveRecords(records.reports), (report) => report.createdAt);
  return reports.flatMap((report) => {
    const resume = getActiveRecord(records.resumes, report.resumeId);
    const job = getActiveRecord(records.jobs, report.jobId);
    if (!resume || (report.jobId && !job)) return [];
    return [{ report, resumeTitle: getResumeTitle(resume), jobName: job && formatJobName(job) }];
  });
}

const CATEGORY_FIELDS = SCORE_CATEGORIES.map((category): TableField<ReportRow> => ({
  label: CATEGORY_LABELS[category],
  kind: 'number',
  getCell: ({ report }) => report.categories[category],
}));

export const REPORT_ENTITY = defineEntity<ReportRow>({
  title: 'ATS reports',
  noun: 'report',
  defaultLabels: ['Resume', 'Job', 'Date', 'Total score'],
  listRows: listReportRows,
  fields: [
    { label: 'Resume', kind: 'text', getCell: ({ resumeTitle }) => resumeTitle },
    { label: 'Job', kind: 'text', getCell: ({ jobName }) => jobName },
    { label: 'Date', kind: 'date', getCell: ({ report }) => toCalendarDate(report.createdAt) },
    { label: 'Total score', kind: 'number', getCell: ({ report }) => report.total },
    ...CATEGORY_FIELDS,
    {
      label: 'Matched keywords',
      kind: 'longText',
      getCell: ({ report }) => report.matched.join(', '),
    },
    {
      label: 'Missing keywords',
      kind: 'longText',
      getCell: ({ report }) => report.missing.join(', '),
    },
    {
      label: 'Fixes',
      kind: 'longText',
      getCell: ({ report }) => report.fixes.map(({ message }) => message).join('\n'),
    },
  ],
});
