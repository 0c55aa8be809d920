import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '@/config/theme';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { getScoreTone } from './scoreTones';

const RING_SIZES = {
  small: { diameter: 52, strokeWidth: 5 },
  large: { diameter: 132, strokeWidth: 11 },
};

export interface ScoreRingProps {
  /** From 0 to 100. */
  value: number;
  /** What a screen reader says, with the value. */
  label: string;
  size?: keyof typeof RING_SIZES;
  /** The colour of the value's band by default. */
  tone?: Tone;
  unit?: string;
  caption?: string;
}

export function ScoreRing({
  value,
  label,
  size = 'small',
  tone = getScoreTone(value),
  unit,
  caption,
}: ScoreRingProps): ReactElement {
  const { colors, tones } = useVitaeTheme();
  const isLarge = size === 'large';
  const shownValue = useAnimatedNumber(value, { isEnabled: isLarge });
  const { diameter, strokeWidth } = RING_SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.graphic}>
        <Circle {...circleProps} stroke={colors.surfaceVariant} />
        {shownValue > 0 && (
          <Circle
            {...circleProps}
            stroke={tones[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[(circumference * shownValue) / 100, circumference]}
          />
        )}
      </Svg>
      <AppText
        variant={isLarge ? 'score' : 'title'}
        weight="bold"
        allowFontScaling={false}
        style={Boolean(unit) && isLarge && styles.valueWithUnit}
      >
        {Math.round(shownValue)}
        {unit && (
          <AppText
            variant={isLarge ? 'titleLarge' : 'chart'}
            weight="bold"
            allowFontScaling={false}
          >
            {unit}
          </AppText>
        )}
      </AppText>
      {caption && (
        <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  valueWithUnit: { fontSize: 42, lineHeight: 46 },
});
