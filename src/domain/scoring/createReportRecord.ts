import { formatFieldPath } from '@/domain/editing/fieldPath';
import type { AtsReport } from '@/types/report.types';

import type { ScoreReport } from './scoring.types';

export interface ReportSubject {
  resumeId: string;
  jobId: string | null;
}

/** The same for every report on one resume and job, so that a later report replaces an earlier one. */
export function getReportId({ resumeId, jobId }: ReportSubject): string {
  return `${resumeId}_${jobId ?? 'general'}`;
}

/** The stored form of `report`. */
export function createReportRecord(
  { total, categories, matched, missing, fixes }: ScoreReport,
  subject: ReportSubject,
  now: Date,
): AtsReport {
  return {
    id: getReportId(subject),
    resumeId: subject.resumeId,
    jobId: subject.jobId,
    total,
    categories,
    matched,
    missing,
    fixes: fixes.map(({ category, message, detail, target, points }) => ({
      category,
      message,
      detail,
      target: formatFieldPath(target),
      points,
    })),
    createdAt: now.toISOString(),
  };
}
