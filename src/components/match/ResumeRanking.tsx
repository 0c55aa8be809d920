import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { Button, EmptyState, ScreenScroll } from '@/components/common';
import { openJobEditor } from '@/components/jobs/jobRoutes';
import { getJobKeywords } from '@/domain/keywords/matchJob';
import { rankResumes } from '@/domain/tailoring/rankResumes';
import { useFocusedRecords } from '@/hooks/useRecords';
import { selectResumes } from '@/store/recordSelectors';
import type { Job } from '@/types/job.types';

import { RankedResumeCard } from './RankedResumeCard';

export function ResumeRanking({ job }: { job: Job }): ReactElement {
  const resumes = useFocusedRecords(selectResumes);
  const ranking = useMemo(() => rankResumes(resumes, job), [resumes, job]);

  if (getJobKeywords(job).active.length === 0) {
    return (
      <EmptyState
        icon="text-search"
        title="No keywords to match"
        message="Paste the whole posting, with its duties and requirements, to see which resume fits best."
      >
        <Button label="Edit job" onPress={() => openJobEditor(job.id)} />
      </EmptyState>
    );
  }
  if (ranking.length === 0) {
    return (
      <EmptyState title="No resumes yet" message="Make one to see how well it fits this job.">
        <Button icon="plus" label="New resume" onPress={() => router.push('/resumes/new')} />
      </EmptyState>
    );
  }
  return (
    <ScreenScroll>
      {ranking.map(({ resume, match }, index) => (
        <RankedResumeCard
          key={resume.id}
          resume={resume}
          match={match}
          job={job}
          isBestMatch={index === 0 && ranking.length > 1 && match.matched.length > 0}
        />
      ))}
    </ScreenScroll>
  );
}
