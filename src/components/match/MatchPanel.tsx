import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common';
import { openJobEditor } from '@/components/jobs/jobRoutes';
import { SPACING } from '@/constants/designTokens';
import { getJobKeywords, matchJob } from '@/domain/keywords/matchJob';
import { useFocusedRecords } from '@/hooks/useRecords';
import { selectJob, selectResume } from '@/store/recordSelectors';

import { DismissedKeywords } from './DismissedKeywords';
import { MatchedKeywords } from './MatchedKeywords';
import { MissingKeywords } from './MissingKeywords';
import { TailorCard } from './TailorCard';

export interface MatchPanelProps {
  resumeId: string;
  jobId: string;
}

/** The keywords of a job that a resume lacks and has, with the actions on them. */
export function MatchPanel({ resumeId, jobId }: MatchPanelProps): ReactElement | null {
  const resume = useFocusedRecords((state) => selectResume(state, resumeId));
  const job = useFocusedRecords((state) => selectJob(state, jobId));
  const match = useMemo(() => resume && job && matchJob(resume, job), [resume, job]);
  if (!resume || !job || !match) return null;

  const { active, dismissed } = getJobKeywords(job);
  if (active.length + dismissed.length === 0) {
    return (
      <Notice action={{ label: 'Edit job', onPress: () => openJobEditor(jobId) }}>
        No keywords found. Paste the whole posting, with its duties and requirements.
      </Notice>
    );
  }

  return (
    <View style={styles.panel}>
      {active.length > 0 && (
        <>
          <MissingKeywords resumeId={resumeId} jobId={jobId} keywords={match.missing} />
          <MatchedKeywords resume={resume} jobId={jobId} keywords={match.matched} />
          <TailorCard resumeId={resumeId} jobId={jobId} keywords={active} />
        </>
      )}
      {dismissed.length > 0 && <DismissedKeywords jobId={jobId} keywords={dismissed} />}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.md } });
