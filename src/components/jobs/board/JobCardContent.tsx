import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import type { BoardItem } from '@/domain/tracking/buildBoard';
import { LIKELIHOOD_LABELS, type Likelihood } from '@/domain/tracking/interviewLikelihood';
import { getJobTitle } from '@/domain/tracking/jobLabels';
import { isClosedStage } from '@/domain/tracking/jobStages';
import { getJobStatus, type JobStatus } from '@/domain/tracking/jobStatus';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Resume } from '@/types/resume.types';

import { LIKELIHOOD_TONES, LikelihoodBars } from '../LikelihoodBars';
import { STAGE_APPEARANCES } from '../stageAppearance';
import { useJobAssessment, type AssessmentResult } from '../useJobAssessment';
import { useToday } from '../useToday';
import { useBoard } from './BoardContext';

/** The part of the card's width that its menu button covers. */
const MENU_CLEARANCE = 24;

export interface JobCardProps extends BoardItem {
  resume: Resume | undefined;
}

export function JobCardContent({ job, stageTimestamp, resume }: JobCardProps): ReactElement {
  const { colors, tones } = useVitaeTheme();
  const { layout, hasLargeText } = useBoard();
  const isNarrow = layout === 'columns' || hasLargeText;
  const assessment = useJobAssessment(job, resume);
  const status = <StatusLabel status={getJobStatus(job, stageTimestamp, useToday())} />;
  const match = <MatchLabel assessment={assessment} isInline={isNarrow} />;
  const likelihood = assessment && !isClosedStage(job.stage) && (
    <LikelihoodLabel likelihood={assessment.likelihood} hasCaption={layout === 'pages'} />
  );

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <View
        style={[styles.stripe, { backgroundColor: tones[STAGE_APPEARANCES[job.stage].tone].fill }]}
      />
      <View style={[styles.body, isNarrow && styles.narrowBody]}>
        <View style={styles.header}>
          <View style={styles.names}>
            <AppText variant={isNarrow ? 'label' : 'title'} numberOfLines={hasLargeText ? 3 : 2}>
              {getJobTitle(job)}
            </AppText>
            <AppText tone="neutral" numberOfLines={hasLargeText ? 2 : 1}>
              {(job.role && job.company) || job.location || ' '}
            </AppText>
          </View>
          {!isNarrow && match}
        </View>
        <View style={styles.row}>
          {isNarrow ? match : status}
          {likelihood}
        </View>
        {isNarrow && <View style={styles.row}>{status}</View>}
      </View>
    </View>
  );
}

function MatchLabel({
  assessment,
  isInline,
}: {
  assessment: AssessmentResult;
  isInline: boolean;
}): ReactElement {
  return (
    <View
      style={[
        isInline ? styles.inlineMatch : styles.stackedMatch,
        assessment === undefined && styles.pending,
      ]}
    >
      <AppText variant="title" tone={assessment ? 'default' : 'neutral'}>
        {assessment ? `${assessment.matchPercentage}%` : '—'}
      </AppText>
      <AppText variant="caption" tone="neutral">
        match
      </AppText>
    </View>
  );
}

function StatusLabel({ status: { kind, label } }: { status: JobStatus }): ReactElement {
  if (kind === 'due') return <Badge label={label} tone="orange" icon="bell-ring-outline" />;
  if (kind === 'noReply') return <Badge label={label} icon="timer-sand" />;
  return (
    <AppText variant="caption" tone="neutral">
      {label}
    </AppText>
  );
}

function LikelihoodLabel({
  likelihood,
  hasCaption,
}: {
  likelihood: Likelihood;
  hasCaption: boolean;
}): ReactElement {
  return (
    <View style={styles.likelihood}>
      <LikelihoodBars likelihood={likelihood} />
      <AppText variant="caption" weight="semibold" tone={LIKELIHOOD_TONES[likelihood]}>
        {LIKELIHOOD_LABELS[likelihood]}
      </AppText>
      {hasCaption && (
        <AppText variant="caption" tone="neutral">
          est.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderWidth: 1, borderRadius: RADII.card, overflow: 'hidden' },
  stripe: { width: 4 },
  body: { flex: 1, gap: SPACING.sm, padding: SPACING.md, paddingBottom: 10 },
  narrowBody: { gap: SPACING.xs },
  header: { flexDirection: 'row', gap: SPACING.sm, paddingRight: MENU_CLEARANCE },
  names: { flex: 1 },
  row: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  stackedMatch: { minWidth: 44, alignItems: 'flex-end', gap: 2 },
  inlineMatch: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  pending: { opacity: 0 },
  likelihood: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
