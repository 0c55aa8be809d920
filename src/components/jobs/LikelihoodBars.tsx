import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/config/theme';
import { LIKELIHOOD_LEVELS, type Likelihood } from '@/domain/tracking/interviewLikelihood';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

export const LIKELIHOOD_TONES: Record<Likelihood, Tone> = {
  low: 'red',
  medium: 'orange',
  high: 'green',
};

interface LikelihoodBarsProps {
  likelihood: Likelihood;
  size?: number;
}

/** Three rising bars, filled up to `likelihood`. The text beside them carries the value. */
export function LikelihoodBars({ likelihood, size = 12 }: LikelihoodBarsProps): ReactElement {
  const { colors, tones } = useVitaeTheme();
  const { fill } = tones[LIKELIHOOD_TONES[likelihood]];
  const lastFilledIndex = LIKELIHOOD_LEVELS.indexOf(likelihood);
  return (
    <View aria-hidden style={styles.bars}>
      {LIKELIHOOD_LEVELS.map((level, index) => (
        <View
          key={level}
          style={[
            styles.bar,
            {
              width: size / 4,
              height: (size * (index + 1.5)) / 3.5,
              backgroundColor: index <= lastFilledIndex ? fill : colors.outlineVariant,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { borderRadius: 1 },
});
