import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

const listeners = new Set<() => void>();
let isReduced = false;

function setIsReduced(value: boolean): void {
  isReduced = value;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// Read at launch, so that the value is known before the first animation starts.
void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isReduced);
}
