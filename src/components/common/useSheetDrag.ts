import { useRef, useState } from 'react';
import { Animated, Platform, type GestureResponderHandlers } from 'react-native';

import { applyStandardEasing } from '@/config/motion';
import { DURATIONS_MS } from '@/constants/designTokens';

const DISMISS_DISTANCE = 40;

export interface SheetDrag {
  /** The sheet's vertical translation. */
  dragOffset: Animated.Value;
  /** Props for the view by which the sheet is dragged. */
  dragHandlers: GestureResponderHandlers;
  /** The distance of the drag in progress, or of the one that has just ended. */
  getDragDistance: () => number;
}

/** Moves a bottom sheet with a downward drag, and calls `onDismiss` past `DISMISS_DISTANCE`. */
export function useSheetDrag(onDismiss: () => void): SheetDrag {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startY = useRef(0);
  const distance = useRef(0);

  // Also runs after `onDismiss`, which may keep the sheet open to ask about unsaved text.
  function resetOffset(): void {
    Animated.timing(dragOffset, {
      toValue: 0,
      duration: DURATIONS_MS.exit,
      easing: applyStandardEasing,
      useNativeDriver: Platform.OS !== 'web',
    }).start(() => (distance.current = 0));
  }

  return {
    dragOffset,
    getDragDistance: () => distance.current,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent }) {
        startY.current = nativeEvent.pageY;
      },
      onResponderMove({ nativeEvent }) {
        distance.current = Math.max(0, nativeEvent.pageY - startY.current);
        dragOffset.setValue(distance.current);
      },
      onResponderRelease() {
        if (distance.current > DISMISS_DISTANCE) onDismiss();
        resetOffset();
      },
      onResponderTerminate: resetOffset,
    },
  };
}
