import type { ReactElement } from 'react';

import { MatchPanel } from '@/components/match/MatchPanel';
import type { ScoreReport } from '@/domain/scoring/scoring.types';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { BreakdownCard } from './BreakdownCard';
import { JobPicker } from './JobPicker';
import { MatchCard } from './MatchCard';
import { TailoredCopyNotice } from './TailoredCopyNotice';
import { TotalCard } from './TotalCard';

interface ScoreOverviewProps {
  resume: Resume;
  job: Job | undefined;
  report: ScoreReport;
  onShowFixes?: () => void;
}

export function ScoreOverview({
  resume,
  job,
  report,
  onShowFixes,
}: ScoreOverviewProps): ReactElement {
  return (
    <>
      {report.jobMatch ? (
        <MatchCard match={report.jobMatch} total={report.total} />
      ) : (
        <TotalCard report={report} onShowFixes={onShowFixes} />
      )}
      <JobPicker resume={resume} job={job} />
      {job && <TailoredCopyNotice resumeId={resume.id} job={job} />}
      {job && <MatchPanel resume={resume} job={job} match={report.jobMatch} />}
      <BreakdownCard report={report} hasJob={job !== undefined} />
    </>
  );
}
