import type { ReactElement } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/config/theme';
import { DURATIONS_MS, RADII } from '@/constants/designTokens';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useAnimatedTarget } from './useAnimatedTarget';

const STAGGER_MS = 30;

export interface MeterBarProps {
  /** From 0 to 100. */
  value: number;
  tone?: Tone;
  /** The bar's index in a list, which staggers its first animation. */
  index?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative bar. The text beside it carries the value. */
export function MeterBar({
  value,
  tone = 'primary',
  index = 0,
  style,
}: MeterBarProps): ReactElement {
  const { colors, tones } = useVitaeTheme();
  const isAnimated = !useReducedMotion();
  const scaleX = useAnimatedTarget(1, DURATIONS_MS.countUp, index * STAGGER_MS);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}>
      <Animated.View
        style={[
          styles.fill,
          { width: `${value}%`, backgroundColor: tones[tone].fill },
          isAnimated && { transform: [{ scaleX }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full, transformOrigin: 'left' },
});
