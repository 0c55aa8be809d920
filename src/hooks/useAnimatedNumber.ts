import { useEffect, useRef, useState } from 'react';

import { applyStandardEasing } from '@/config/motion';
import { DURATIONS_MS } from '@/constants/designTokens';

import { useReducedMotion } from './useReducedMotion';

interface AnimationOptions {
  initialValue?: number;
  /** By default a count from 0 takes longer than a change. */
  durationMs?: number;
  isEnabled?: boolean;
}

/** Counts from `initialValue` to `target` on mount, and from the shown value when `target` changes. */
export function useAnimatedNumber(
  target: number,
  { initialValue = 0, durationMs, isEnabled = true }: AnimationOptions,
): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [value, setValue] = useState(initialValue);
  const shownValue = useRef(initialValue);

  useEffect(() => {
    const startValue = shownValue.current;
    if (!isAnimated || startValue === target) return;
    const totalMs = durationMs ?? (startValue === 0 ? DURATIONS_MS.countUp : DURATIONS_MS.change);
    const startTime = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = (performance.now() - startTime) / totalMs;
      shownValue.current =
        progress < 1 ? startValue + (target - startValue) * applyStandardEasing(progress) : target;
      setValue(shownValue.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isAnimated, durationMs]);

  return isAnimated ? value : target;
}
