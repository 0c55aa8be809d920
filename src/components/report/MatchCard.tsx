import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, getScoreTone, MeterBar, ScoreRing } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { KeywordMatch } from '@/domain/keywords/matchKeywords';
import type { JobKeyword } from '@/types/keyword.types';
import { formatCount } from '@/utils/formatCount';

import { RingCard } from './RingCard';

interface ImportanceBarProps {
  label: string;
  importance: JobKeyword['importance'];
  match: KeywordMatch;
}

function ImportanceBar({ label, importance, match }: ImportanceBarProps): ReactElement | null {
  const countKeywords = (keywords: JobKeyword[]): number =>
    keywords.filter((keyword) => keyword.importance === importance).length;
  const matchedCount = countKeywords(match.matched);
  const totalCount = matchedCount + countKeywords(match.missing);
  if (totalCount === 0) return null;
  return (
    <View accessible style={styles.bar}>
      <View style={styles.row}>
        <AppText variant="chip" weight="regular" tone="neutral">
          {label}
        </AppText>
        <AppText variant="chip" weight="semibold">{`${matchedCount} of ${totalCount}`}</AppText>
      </View>
      <MeterBar value={(100 * matchedCount) / totalCount} />
    </View>
  );
}

export function MatchCard({ match, total }: { match: KeywordMatch; total: number }): ReactElement {
  const { matched, missing, percentage } = match;
  return (
    <RingCard
      ring={
        <ScoreRing
          size="large"
          tone="primary"
          value={percentage}
          unit="%"
          caption="job match"
          label={`Job match: ${percentage}%`}
        />
      }
    >
      <AppText variant="title" headingLevel={2}>
        {`${matched.length} of ${formatCount(matched.length + missing.length, 'keyword')}`}
      </AppText>
      <ImportanceBar label="Required" importance="required" match={match} />
      <ImportanceBar label="Preferred" importance="preferred" match={match} />
      <View accessible style={styles.row}>
        <AppText variant="chip" weight="regular" tone="neutral" style={styles.totalLabel}>
          Score for this job
        </AppText>
        <Badge label={String(total)} tone={getScoreTone(total)} />
      </View>
    </RingCard>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 2, marginBottom: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  totalLabel: { flex: 1 },
});
