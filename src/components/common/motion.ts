import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/designTokens';

export const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: DURATIONS_MS.press,
};

const SLIDE_UP = {
  animationName: {
    from: { transform: [{ translateY: 320 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: DURATIONS_MS.enter,
  animationTimingFunction: 'ease-out' as const,
};

/** The style of an `Animated.View` that slides up on mount, or fades in with reduced motion. */
export function useSlideUp(): typeof FADE_IN | typeof SLIDE_UP {
  return useReducedMotion() ? FADE_IN : SLIDE_UP;
}
