import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

import { applyStandardEasing } from '@/config/motion';

/** A value that starts at 0 and animates to `target`, also when `target` changes. */
export function useAnimatedTarget(target: number, durationMs: number, delayMs = 0): Animated.Value {
  const [value] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: durationMs,
      delay: delayMs,
      easing: applyStandardEasing,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, durationMs, delayMs]);
  return value;
}
