import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Tone } from '@/config/theme';
import { DURATIONS_MS, RADII } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

const STAGGER_MS = 30;
const GROW_KEYFRAMES = { from: { transform: [{ scaleX: 0 }] }, to: { transform: [{ scaleX: 1 }] } };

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
  const motion = !useReducedMotion() && {
    animationName: GROW_KEYFRAMES,
    animationDuration: DURATIONS_MS.countUp,
    animationDelay: index * STAGGER_MS,
    animationFillMode: 'backwards' as const,
    transitionProperty: 'width' as const,
    transitionDuration: DURATIONS_MS.change,
  };
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}>
      <Animated.View
        style={[styles.fill, { width: `${value}%`, backgroundColor: tones[tone].fill }, motion]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.full, transformOrigin: 'left' },
});
