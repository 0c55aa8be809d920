import { useMemo, type ReactElement } from 'react';

import { AppText, Card, MeterBar } from '@/components/common';
import { rankMissingSkills } from '@/domain/analytics/missingSkills';
import { getResumeTitle } from '@/domain/library/resumeList';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

import { BarList } from './BarList';
import { useMissingTerms } from './useMissingTerms';

interface MissingSkillsCardProps {
  jobs: readonly Job[];
  resumes: readonly Resume[];
  /** Stands in for the linked resume of a job that has none. */
  defaultResume: Resume;
}

export function MissingSkillsCard({
  jobs,
  resumes,
  defaultResume,
}: MissingSkillsCardProps): ReactElement {
  const describedJobs = useMemo(() => jobs.filter((job) => job.description !== ''), [jobs]);
  const termLists = useMissingTerms(describedJobs, resumes, defaultResume);

  const jobTotal = describedJobs.length;
  const isReading = termLists.length < jobTotal;

  return (
    <Card title="Skills most often missing">
      {jobTotal === 0 && (
        <AppText tone="neutral">
          Paste a description into a job to see what it asks for that your resume lacks.
        </AppText>
      )}
      {isReading && (
        <>
          <AppText
            variant="caption"
            tone="neutral"
          >{`Reading postings: ${termLists.length} of ${jobTotal}`}</AppText>
          <MeterBar value={(100 * termLists.length) / jobTotal} />
        </>
      )}
      {jobTotal > 0 && termLists.length > 0 && (
        <SkillRanking termLists={termLists} defaultTitle={getResumeTitle(defaultResume)} />
      )}
    </Card>
  );
}

interface SkillRankingProps {
  termLists: readonly string[][];
  defaultTitle: string;
}

function SkillRanking({ termLists, defaultTitle }: SkillRankingProps): ReactElement {
  const skills = useMemo(() => rankMissingSkills(termLists), [termLists]);
  const jobTotal = termLists.length;
  if (skills.length === 0)
    return (
      <AppText tone="neutral">
        Your resumes cover every skill that we found in your saved jobs.
      </AppText>
    );
  return (
    <>
      <AppText variant="caption" tone="neutral">
        {`Each job is compared with its linked resume, or else with “${defaultTitle}”. Only add skills you truly have.`}
      </AppText>
      <BarList
        rows={skills.map(({ term, jobCount }) => ({
          label: term,
          valueLabel: `${jobCount} of ${formatCount(jobTotal, 'job')}`,
          value: (100 * jobCount) / jobTotal,
          tone: 'orange',
        }))}
      />
    </>
  );
}
