import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecordScreen, Screen } from '@/components/common';
import { formatJobName } from '@/domain/tracking/jobLabels';
import { useJob } from '@/hooks/useRecords';

import { ResumeRanking } from './ResumeRanking';

export function ResumeRankingScreen(): ReactElement {
  const job = useJob(useLocalSearchParams<{ id: string }>().id);
  if (!job) return <MissingRecordScreen kind="job" />;
  return (
    <Screen title="Best resume" subtitle={formatJobName(job)} fallbackHref={`/jobs/${job.id}`}>
      <ResumeRanking job={job} />
    </Screen>
  );
}
