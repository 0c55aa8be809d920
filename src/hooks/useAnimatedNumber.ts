import { useEffect, useRef, useState } from 'react';

import { applyStandardEasing } from '@/config/motion';
import { DURATIONS_MS } from '@/constants/designTokens';

import { useReducedMotion } from './useReducedMotion';

/** Counts from 0 to `target` on mount, and from the shown value to `target` when it changes. */
export function useAnimatedNumber(target: number, isEnabled = true): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [value, setValue] = useState(0);
  const shownValue = useRef(0);

  useEffect(() => {
    if (!isAnimated) return;
    const startValue = shownValue.current;
    const durationMs = startValue === 0 ? DURATIONS_MS.countUp : DURATIONS_MS.change;
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = Math.min(1, (performance.now() - startTime) / durationMs);
      shownValue.current = startValue + (target - startValue) * applyStandardEasing(progress);
      setValue(shownValue.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isAnimated]);

  return isAnimated ? value : target;
}
