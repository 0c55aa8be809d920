import { useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { DURATIONS_MS } from '@/constants/designTokens';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { ClosedSheet } from '@/store/overlayStore';

import { SHEET_SHAPE } from './shapes';
import { useAnimatedTarget } from './useAnimatedTarget';

/**
 * Slides out the empty surface of the bottom sheet that closed last. The sheet itself unmounts at
 * once, so the motion delays no action and takes no input.
 */
export function SheetExit(): ReactElement | null {
  const closedSheet = useStoreValue('overlayStore', (state) => state.closedSheet);
  return closedSheet && <ExitingSurface key={closedSheet.id} {...closedSheet} />;
}

function ExitingSurface({ height, hasScrim }: ClosedSheet): ReactElement {
  const { colors } = useVitaeTheme();
  const { setClosedSheet } = useStoreActions('overlayStore');
  const progress = useAnimatedTarget(1, DURATIONS_MS.exit);
  const opacity = progress.interpolate({ inputRange: [0, 1], outputRange: [1, 0] });
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [0, height] });

  useEffect(() => {
    const timer = setTimeout(() => setClosedSheet(null), DURATIONS_MS.exit);
    return () => clearTimeout(timer);
  }, [setClosedSheet]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {hasScrim && (
        <Animated.View
          style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.backdrop }]}
        />
      )}
      <Animated.View
        style={[
          SHEET_SHAPE,
          { height, backgroundColor: colors.surface, transform: [{ translateY }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
