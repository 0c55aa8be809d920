import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  getScoreTone,
  Icon,
  MeterBar,
  Touchable,
} from '@/components/common';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { getTemplate } from '@/data/templates';
import { formatRate } from '@/domain/analytics/calculateFunnel';
import type { InterviewCounts, ResumeOutcome } from '@/domain/analytics/calculateResumeOutcomes';
import { sumInterviewCounts, type OutcomeGroup } from '@/domain/analytics/groupResumeOutcomes';
import { getResumeTitle } from '@/domain/library/resumeList';
import { calculateAtsTotal } from '@/domain/scoring/calculateAtsTotal';
import { useServices } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Resume } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

const COLLAPSED_GROUP_COUNT = 6;

export function ResumeVersionsCard({ groups }: { groups: readonly OutcomeGroup[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  return (
    <Card title="Resume versions">
      <View aria-hidden style={styles.spread}>
        <AppText variant="caption" tone="neutral">
          ATS score
        </AppText>
        <AppText variant="caption" tone="neutral">
          Interview rate
        </AppText>
      </View>
      {shownGroups.map(({ source, copies }, index) => (
        <View key={source.resume.id}>
          <VersionRow outcome={source} index={index} isHighlighted={index === 0} />
          {copies.length > 0 && <TailoredCopies copies={copies} isHighlighted={index === 0} />}
        </View>
      ))}
      {groups.length > COLLAPSED_GROUP_COUNT && (
        <Button
          variant="text"
          isCompact
          label={isExpanded ? 'Show fewer' : `Show all ${groups.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

interface VersionRowProps {
  outcome: ResumeOutcome;
  index: number;
  isHighlighted?: boolean;
}

function VersionRow({ outcome, index, isHighlighted }: VersionRowProps): ReactElement {
  const score = useResumeScore(outcome.resume);
  const title = getResumeTitle(outcome.resume) + (outcome.isDeleted ? ' (deleted)' : '');
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ATS score ${score}, ${describeInterviewRate(outcome)}`}
      style={styles.row}
    >
      <View style={styles.score}>
        <View style={styles.spread}>
          <AppText weight="medium" numberOfLines={4} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="label">{score}</AppText>
        </View>
        <MeterBar value={score} tone={getScoreTone(score)} index={index} />
      </View>
      <InterviewRate counts={outcome} isHighlighted={isHighlighted} />
    </View>
  );
}

/** The combined rate of `copies`, which expands to one row per copy. */
function TailoredCopies({
  copies,
  isHighlighted,
}: {
  copies: readonly ResumeOutcome[];
  isHighlighted: boolean;
}): ReactElement {
  const { colors } = useVitaeTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const counts = sumInterviewCounts(copies);
  const title = formatCount(copies.length, 'tailored copy', 'tailored copies');
  return (
    <View style={[styles.copies, { borderColor: colors.outlineVariant }]}>
      <Touchable
        aria-label={`${title}: ${describeInterviewRate(counts)}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.row, styles.toggle]}
      >
        <View style={styles.toggleLabel}>
          <AppText weight="medium" tone="primary" style={styles.toggleTitle}>
            {title}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} tone="primary" />
        </View>
        <InterviewRate counts={counts} isHighlighted={isHighlighted} />
      </Touchable>
      {isExpanded &&
        copies.map((copy, index) => (
          <VersionRow key={copy.resume.id} outcome={copy} index={index} />
        ))}
    </View>
  );
}

function describeInterviewRate({ applicationCount, interviewCount }: InterviewCounts): string {
  if (applicationCount === 0) return 'not sent';
  const rate = formatRate(interviewCount, applicationCount);
  return `interview rate ${rate}, ${interviewCount} of ${formatCount(applicationCount, 'application')}`;
}

function InterviewRate({
  counts: { applicationCount, interviewCount },
  isHighlighted,
}: {
  counts: InterviewCounts;
  isHighlighted?: boolean;
}): ReactElement {
  return (
    <View style={styles.rate}>
      <AppText variant="title" tone={isHighlighted && interviewCount > 0 ? 'primary' : 'default'}>
        {formatRate(interviewCount, applicationCount)}
      </AppText>
      <AppText variant="caption" tone="neutral">
        {applicationCount > 0 ? `${interviewCount} of ${applicationCount}` : 'Not sent'}
      </AppText>
    </View>
  );
}

function useResumeScore(resume: Resume): number {
  const { getNow } = useServices();
  return useMemo(
    () =>
      resume.lastScore ?? calculateAtsTotal(resume, getTemplate(resume.templateId), null, getNow()),
    [resume, getNow],
  );
}

const styles = StyleSheet.create({
  spread: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  score: { flex: 1, gap: SPACING.xs },
  title: { flex: 1 },
  rate: { minWidth: 68, alignItems: 'flex-end' },
  copies: { gap: SPACING.sm, marginTop: SPACING.xs, paddingLeft: SPACING.md, borderLeftWidth: 2 },
  toggle: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.control },
  toggleLabel: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  toggleTitle: { flexShrink: 1 },
});
