import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DURATIONS_MS } from '@/constants/designTokens';
import { useAnimatedNumber } from '@/hooks/useAnimatedNumber';

interface CollapsibleProps {
  isExpanded: boolean;
  children: ReactNode;
}

/** Animates its height when `isExpanded` changes. `children` are unmounted while it is collapsed. */
export function Collapsible({ isExpanded, children }: CollapsibleProps): ReactElement | null {
  const [contentHeight, setContentHeight] = useState(0);
  const targetFraction = isExpanded ? 1 : 0;
  const fraction = useAnimatedNumber(targetFraction, {
    initialValue: targetFraction,
    durationMs: DURATIONS_MS.collapse,
  });
  const isAnimating = fraction !== targetFraction;
  if (!isExpanded && !isAnimating) return null;

  return (
    <View style={isAnimating && [styles.clip, { height: fraction * contentHeight }]}>
      <View
        style={isAnimating && styles.unconstrained}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // In the flow, the content would be measured against the clipped height.
  unconstrained: { position: 'absolute', top: 0, left: 0, right: 0 },
});
