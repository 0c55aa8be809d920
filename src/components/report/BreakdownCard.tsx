import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, getScoreTone, MeterBar } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { CATEGORY_LABELS } from '@/domain/scoring/categoryLabels';
import type { ScoreReport } from '@/domain/scoring/scoring.types';
import { useLayout } from '@/hooks/useLayout';
import { SCORE_CATEGORIES } from '@/types/report.types';

interface CategoryBarProps {
  label: string;
  /** `null` when there was nothing to measure against. */
  score: number | null;
  isCounted: boolean;
  index: number;
}

function CategoryBar({ label, score, isCounted, index }: CategoryBarProps): ReactElement {
  const { hasLargeText } = useLayout();
  const tone = isCounted && score !== null ? getScoreTone(score) : 'neutral';
  const scoreText = score === null ? 'not measured' : `${score} out of 100`;
  const bar = (
    <MeterBar value={score ?? 0} tone={tone} index={index} style={!hasLargeText && styles.fill} />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${scoreText}${isCounted ? '' : ', not counted'}`}
    >
      <View style={styles.row}>
        <AppText weight="medium" style={hasLargeText ? styles.fill : styles.label}>
          {isCounted ? label : `${label}*`}
        </AppText>
        {!hasLargeText && bar}
        <AppText variant="label" tone={tone === 'green' ? 'default' : tone} style={styles.score}>
          {score ?? '—'}
        </AppText>
      </View>
      {hasLargeText && bar}
    </View>
  );
}

interface BreakdownCardProps {
  report: ScoreReport;
  hasJob: boolean;
}

export function BreakdownCard({ report, hasJob }: BreakdownCardProps): ReactElement {
  const { categories, jobMatch, keywordRole } = report;
  const countingCondition = hasJob ? 'the posting has keywords' : 'you pick a job';
  return (
    <Card title="Breakdown" style={styles.card}>
      <View>
        {SCORE_CATEGORIES.map((category, index) => {
          const isCounted = category !== 'keywords' || jobMatch !== null;
          const score = isCounted || keywordRole ? categories[category] : null;
          return (
            <CategoryBar
              key={category}
              label={CATEGORY_LABELS[category]}
              score={score}
              isCounted={isCounted}
              index={index}
            />
          );
        })}
      </View>
      {!jobMatch && (
        <AppText variant="caption" tone="neutral">
          {`* ${keywordRole ? `Usual ${keywordRole} skills. ` : ''}Counts toward the score once ${countingCondition}.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  row: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { width: 104 },
  fill: { flex: 1 },
  score: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
