import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card } from '@/components/common';
import { FONT_FAMILIES, SPACING } from '@/constants/designTokens';
import { findChangedRanges, type TextRange } from '@/domain/writing/textRanges';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { formatCount } from '@/utils/formatCount';

import { createMarks, MarkedText } from './MarkedText';
import { TextPanel } from './TextPanel';
import { getUnsupportedNumberStyle, UnsupportedNumbersNotice } from './UnsupportedNumbersNotice';

export interface BulletComparisonProps {
  before: string;
  after: string;
  gainedPoints: number;
  unsupportedNumbers: readonly TextRange[];
}

export function BulletComparison({
  before,
  after,
  gainedPoints,
  unsupportedNumbers,
}: BulletComparisonProps): ReactElement {
  const theme = useVitaeTheme();
  const { green } = theme.tones;
  if (before === after) return <TextPanel label="Your bullet">{before}</TextPanel>;

  const afterMarks = [
    ...createMarks(findChangedRanges(after, before), [
      styles.added,
      { color: green.text, backgroundColor: green.container },
    ]),
    ...createMarks(unsupportedNumbers, getUnsupportedNumberStyle(theme)),
  ];
  return (
    <>
      <TextPanel label="Before">
        <MarkedText
          text={before}
          marks={createMarks(findChangedRanges(before, after), styles.removed)}
        />
      </TextPanel>
      <Card style={styles.after}>
        <View style={[styles.stripe, { backgroundColor: green.fill }]} />
        <View style={styles.labelRow}>
          <AppText variant="caption" weight="semibold" tone="green">
            After
          </AppText>
          {gainedPoints > 0 && unsupportedNumbers.length === 0 && (
            <Badge tone="green" label={`+${formatCount(gainedPoints, 'point')}`} />
          )}
        </View>
        <AppText variant="bodyLarge" aria-live="polite">
          <MarkedText text={after} marks={afterMarks} />
        </AppText>
      </Card>
      <UnsupportedNumbersNotice text={after} ranges={unsupportedNumbers} />
    </>
  );
}

const styles = StyleSheet.create({
  after: { gap: SPACING.xs, paddingBottom: SPACING.md, overflow: 'hidden' },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  labelRow: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  added: { fontFamily: FONT_FAMILIES.semibold },
  removed: { textDecorationLine: 'line-through' },
});
