import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { Button, EmptyState, Notice, ScreenScroll } from '@/components/common';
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

  if (ranking.length === 0) {
    return (
      <EmptyState title="No resumes yet" message="Make one to see how well it fits this job.">
        <Button icon="plus" label="New resume" onPress={() => router.push('/resumes/new')} />
      </EmptyState>
    );
  }
  return (
    <ScreenScroll>
      {getJobKeywords(job).active.length === 0 && (
        <Notice action={{ label: 'Edit job', onPress: () => openJobEditor(job.id) }}>
          No keywords to match. Paste the whole posting to see which resume fits best.
        </Notice>
      )}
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
