import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, getScoreTone, Icon } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { MAX_SCORE } from '@/domain/scoring/scoreCategories';
import type { ScoreReport } from '@/domain/scoring/scoring.types';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { FixCard, type FixActions } from './FixCard';

/** The total as a bar, followed by one segment for each fix. */
function GainSummary({ report: { total, fixes } }: { report: ScoreReport }): ReactElement {
  const { tones } = useVitaeTheme();
  const condition =
    fixes.length === 1 ? 'if you make this fix' : `if you make all ${fixes.length} fixes`;
  return (
    <View
      accessible
      role="img"
      aria-label={`From ${total} to ${MAX_SCORE} ${condition}`}
      style={styles.summary}
    >
      <View style={styles.scores}>
        <AppText variant="display">{total}</AppText>
        <Icon name="arrow-right" size={20} />
        <AppText variant="display" tone="green" style={styles.potentialScore}>
          {MAX_SCORE}
        </AppText>
        <AppText tone="neutral">{condition}</AppText>
      </View>
      <View style={styles.bar}>
        <View
          style={[
            styles.segment,
            { flexGrow: total, backgroundColor: tones[getScoreTone(total)].fill },
          ]}
        />
        {fixes.map(({ id, points }) => (
          <View
            key={id}
            style={[
              styles.segment,
              styles.gainSegment,
              { flexGrow: points, backgroundColor: tones.green.fill },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

export function FixList({
  report,
  ...actions
}: { report: ScoreReport } & FixActions): ReactElement {
  if (report.fixes.length === 0) {
    return (
      <Card style={styles.empty}>
        <Icon name="check-decagram" size={56} tone="green" />
        <AppText variant="titleLarge" headingLevel={2}>
          Nothing to fix
        </AppText>
        <AppText tone="neutral" style={styles.emptyText}>
          {report.jobMatch
            ? 'This resume passes every check for this job. Export it and apply.'
            : 'This resume passes every check. Match it to a job to see which keywords it lacks.'}
        </AppText>
      </Card>
    );
  }
  return (
    <View style={styles.list}>
      {report.total < MAX_SCORE && <GainSummary report={report} />}
      {report.fixes.map((fix) => (
        <FixCard key={fix.id} fix={fix} {...actions} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  summary: { gap: SPACING.sm, marginBottom: SPACING.sm },
  scores: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  potentialScore: { flexGrow: 1 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 6, height: 8, borderRadius: RADII.full },
  gainSegment: { opacity: 0.35 },
  empty: { alignItems: 'center', paddingTop: SPACING.xxl, paddingBottom: SPACING.xxl },
  emptyText: { textAlign: 'center' },
});
