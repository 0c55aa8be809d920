import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, MeterBar } from '@/components/common';
import type { Tone } from '@/config/theme';
import { SPACING } from '@/constants/designTokens';

export interface BarListRow {
  label: string;
  valueLabel: string;
  /** The bar's length, from 0 to 100. */
  value: number;
  tone: Tone;
}

export function BarList({ rows }: { rows: readonly BarListRow[] }): ReactElement {
  return (
    <View style={styles.list}>
      {rows.map(({ label, valueLabel, value, tone }, index) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}: ${valueLabel}`}
          style={styles.row}
        >
          <View style={styles.labels}>
            <AppText weight="medium" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {valueLabel}
            </AppText>
          </View>
          <MeterBar value={value} tone={tone} index={index} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
