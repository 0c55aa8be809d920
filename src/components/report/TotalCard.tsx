import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, getScoreTone, ScoreRing } from '@/components/common';
import { getScoreBand, SCORE_BAND_LABELS } from '@/domain/scoring/getScoreBand';
import type { ScoreReport } from '@/domain/scoring/scoring.types';
import { summarizeReport } from '@/domain/scoring/summarizeReport';
import { useLayout } from '@/hooks/useLayout';
import { formatCount } from '@/utils/formatCount';

import { RingCard } from './RingCard';

interface TotalCardProps {
  report: ScoreReport;
  /** Absent when the fixes are already on screen. */
  onShowFixes?: () => void;
}

/** Prevents a line break between a number and the word after it. */
function bindNumbersToNouns(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

export function TotalCard({ report, onShowFixes }: TotalCardProps): ReactElement {
  const { total, fixes } = report;
  const { isNarrow } = useLayout();
  return (
    <RingCard
      ring={
        <ScoreRing
          size="large"
          value={total}
          caption="out of 100"
          label={`ATS score: ${total} out of 100`}
        />
      }
    >
      <AppText variant="headline" tone={getScoreTone(total)} headingLevel={2}>
        {SCORE_BAND_LABELS[getScoreBand(total)]}
      </AppText>
      <AppText tone="neutral">{bindNumbersToNouns(summarizeReport(report))}</AppText>
      {onShowFixes && fixes.length > 0 && (
        <Button
          isCompact
          label={`See ${formatCount(fixes.length, 'fix', 'fixes')}`}
          trailingIcon={isNarrow ? undefined : 'arrow-right'}
          onPress={onShowFixes}
          style={styles.button}
        />
      )}
    </RingCard>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
