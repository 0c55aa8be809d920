import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { DURATIONS_MS } from '@/constants/designTokens';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { useAnimatedTarget } from './useAnimatedTarget';

const SLIDE_DISTANCE = 320;

export interface EntranceProps extends ViewProps {
  /** With reduced motion, `slideUp` fades too. */
  effect?: 'fade' | 'slideUp';
  /** A further vertical translation, such as a drag. */
  offsetY?: Animated.Value;
}

/** A view that animates in when it mounts. */
export function Entrance({
  effect = 'fade',
  offsetY,
  style,
  ...props
}: EntranceProps): ReactElement {
  const isSliding = !useReducedMotion() && effect === 'slideUp';
  const progress = useAnimatedTarget(1, isSliding ? DURATIONS_MS.enter : DURATIONS_MS.press);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const offset = offsetY ? [{ translateY: offsetY }] : [];
  const animatedStyle = isSliding
    ? { transform: [{ translateY }, ...offset] }
    : { opacity: progress, transform: offset };
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
