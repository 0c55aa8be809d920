import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText, Card } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { LIKELIHOOD_LABELS, type Likelihood } from '@/domain/tracking/interviewLikelihood';
import { isClosedStage } from '@/domain/tracking/jobStages';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { LIKELIHOOD_TONES, LikelihoodBars } from '../LikelihoodBars';
import { useJobAssessment, type AssessmentResult } from '../useJobAssessment';

function getExplanation(
  job: Job,
  resume: Resume | undefined,
  assessment: AssessmentResult,
): string {
  if (!job.description) return 'Add the job description to get an estimate.';
  if (!resume) return 'Link a resume to get an estimate.';
  if (assessment === null) return 'No estimate: we found no skills in the description.';
  if (isClosedStage(job.stage)) return 'This application is closed, so it has no estimate.';
  return 'An estimate, based on your match and ATS score.';
}

export function EstimateCard({
  job,
  resume,
}: {
  job: Job;
  resume: Resume | undefined;
}): ReactElement {
  const assessment = useJobAssessment(job, resume);
  const likelihood = isClosedStage(job.stage) ? undefined : assessment?.likelihood;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.figures}>
          <Figure
            label="Interview likelihood"
            value={likelihood && LIKELIHOOD_LABELS[likelihood]}
            likelihood={likelihood}
          />
        </View>
        <View style={styles.figures}>
          <Figure label="Job match" value={assessment && `${assessment.matchPercentage}%`} />
          <Figure label="ATS score" value={assessment && String(assessment.atsTotal)} />
        </View>
      </View>
      <Divider />
      <AppText variant="caption" tone="neutral">
        {getExplanation(job, resume, assessment)}
      </AppText>
    </Card>
  );
}

interface FigureProps {
  label: string;
  value: string | null | undefined;
  likelihood?: Likelihood;
}

function Figure({ label, value, likelihood }: FigureProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value ?? 'not available'}`}>
      <View style={styles.value}>
        <AppText variant="headline" tone={likelihood ? LIKELIHOOD_TONES[likelihood] : 'default'}>
          {value ?? '—'}
        </AppText>
        {likelihood && <LikelihoodBars likelihood={likelihood} size={18} />}
      </View>
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  /** A group of figures wraps to the next row together. */
  figures: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
