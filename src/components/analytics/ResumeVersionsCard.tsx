import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, getScoreTone, MeterBar } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { getTemplate } from '@/data/templates';
import { formatRate } from '@/domain/analytics/calculateFunnel';
import type { ResumeOutcome } from '@/domain/analytics/calculateResumeOutcomes';
import { getResumeTitle } from '@/domain/library/resumeList';
import { calculateAtsTotal } from '@/domain/scoring/calculateAtsTotal';
import { useServices } from '@/hooks/useStores';
import type { Resume } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

const COLLAPSED_ROW_COUNT = 6;

export function ResumeVersionsCard({
  outcomes,
}: {
  outcomes: readonly ResumeOutcome[];
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownOutcomes = isExpanded ? outcomes : outcomes.slice(0, COLLAPSED_ROW_COUNT);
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
      {shownOutcomes.map((outcome, index) => (
        <VersionRow key={outcome.resume.id} outcome={outcome} index={index} />
      ))}
      {outcomes.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          isCompact
          label={isExpanded ? 'Show fewer' : `Show all ${outcomes.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

function VersionRow({ outcome, index }: { outcome: ResumeOutcome; index: number }): ReactElement {
  const { resume, isDeleted, applicationCount, interviewCount } = outcome;
  const score = useResumeScore(resume);
  const title = getResumeTitle(resume) + (isDeleted ? ' (deleted)' : '');
  const rate = formatRate(interviewCount, applicationCount);
  const isSent = applicationCount > 0;
  const rateLabel = isSent
    ? `interview rate ${rate}, ${interviewCount} of ${formatCount(applicationCount, 'application')}`
    : 'not sent';

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ATS score ${score}, ${rateLabel}`}
      style={styles.row}
    >
      <View style={styles.score}>
        <View style={styles.spread}>
          <AppText weight="medium" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="label">{score}</AppText>
        </View>
        <MeterBar value={score} tone={getScoreTone(score)} index={index} />
      </View>
      <View style={styles.rate}>
        <AppText variant="title" tone={index === 0 && interviewCount > 0 ? 'primary' : 'default'}>
          {rate}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {isSent ? `${interviewCount} of ${applicationCount}` : 'Not sent'}
        </AppText>
      </View>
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
});
