import { useEffectEvent, useId, useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useStoreActions } from '@/hooks/useStores';

/** Starts `SheetExit` when the calling sheet unmounts. Returns the panel's `onLayout` handler. */
export function useSheetExit(
  hasScrim: boolean,
  getDragDistance: () => number,
): (event: LayoutChangeEvent) => void {
  const id = useId();
  const height = useRef(0);
  const { isWide } = useLayout();
  const isMotionReduced = useReducedMotion();
  const { setClosedSheet } = useStoreActions('overlayStore');

  const startExit = useEffectEvent(() => {
    const visibleHeight = height.current - getDragDistance();
    if (visibleHeight > 0 && !isWide && !isMotionReduced)
      setClosedSheet({ id, height: visibleHeight, hasScrim });
  });
  // A layout effect, so that no frame is drawn between the sheet and its exit.
  useLayoutEffect(() => () => startExit(), []);

  return ({ nativeEvent }) => {
    height.current = nativeEvent.layout.height;
  };
}
