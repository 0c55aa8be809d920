import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { MatchPanel } from '@/components/match/MatchPanel';
import type { ScoreReport } from '@/domain/scoring/scoring.types';
import type { Job } from '@/types/job.types';

import { BreakdownCard } from './BreakdownCard';
import { JobPicker } from './JobPicker';
import { MatchCard } from './MatchCard';
import { TailoredCopyNotice } from './TailoredCopyNotice';
import { TotalCard } from './TotalCard';

interface ScoreOverviewProps {
  resumeId: string;
  job: Job | undefined;
  report: ScoreReport;
  onShowFixes?: () => void;
}

export function ScoreOverview({
  resumeId,
  job,
  report,
  onShowFixes,
}: ScoreOverviewProps): ReactElement {
  const router = useRouter();
  return (
    <>
      {report.jobMatch ? (
        <MatchCard match={report.jobMatch} total={report.total} />
      ) : (
        <TotalCard report={report} onShowFixes={onShowFixes} />
      )}
      <JobPicker resumeId={resumeId} job={job} onChange={(jobId) => router.setParams({ jobId })} />
      {job && <TailoredCopyNotice resumeId={resumeId} job={job} />}
      {job && <MatchPanel resumeId={resumeId} jobId={job.id} />}
      <BreakdownCard report={report} hasJob={job !== undefined} />
    </>
  );
}
