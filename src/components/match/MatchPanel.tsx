import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common';
import { openJobEditor } from '@/components/jobs/jobRoutes';
import { SPACING } from '@/constants/designTokens';
import { getJobKeywords } from '@/domain/keywords/matchJob';
import type { KeywordMatch } from '@/domain/keywords/matchKeywords';
import { isExclusiveTailoredCopy } from '@/domain/tailoring/tailoredCopies';
import { useJobs } from '@/hooks/useRecords';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { DismissedKeywords } from './DismissedKeywords';
import { MatchedKeywords } from './MatchedKeywords';
import { MissingKeywords } from './MissingKeywords';
import { TailorCard } from './TailorCard';
import { TailoredCopyCard } from './TailoredCopyCard';

export interface MatchPanelProps {
  resume: Resume;
  job: Job;
  /** `null` when no keyword of `job` counts. */
  match: KeywordMatch | null;
}

/** The keywords of a job that a resume lacks and has, with the actions on them. */
export function MatchPanel({ resume, job, match }: MatchPanelProps): ReactElement {
  const jobs = useJobs();
  const { active, dismissed } = getJobKeywords(job);
  if (!match && dismissed.length === 0) {
    return (
      <Notice action={{ label: 'Edit job', onPress: () => openJobEditor(job.id) }}>
        No keywords found. Paste the whole posting, with its duties and requirements.
      </Notice>
    );
  }

  return (
    <View style={styles.panel}>
      {match && (
        <>
          <MissingKeywords resumeId={resume.id} jobId={job.id} keywords={match.missing} />
          <MatchedKeywords resume={resume} jobId={job.id} keywords={match.matched} />
          {isExclusiveTailoredCopy(resume, job, jobs) ? (
            <TailoredCopyCard resumeId={resume.id} />
          ) : (
            <TailorCard resumeId={resume.id} jobId={job.id} keywords={active} />
          )}
        </>
      )}
      {dismissed.length > 0 && <DismissedKeywords jobId={job.id} keywords={dismissed} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.md } });
