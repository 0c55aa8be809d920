import { useCallback, useSyncExternalStore } from 'react';

import type { RecordState } from '@/store/recordStore';

import { useStores } from './useStores';

/** Counted from the next frame. Leaves time to lay out the preview within 150 ms of a keystroke. */
const UPDATE_DELAY_MS = 30;

/**
 * Subscribes to one value of the record store, but renders only after the next frame, so a keystroke
 * paints its own field first. `selectValue` must return a stable reference.
 */
export function useThrottledRecords<Value>(selectValue: (state: RecordState) => Value): Value {
  const { recordStore } = useStores();
  const subscribe = useCallback(
    (notify: () => void) => {
      let frameId: number | undefined;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = recordStore.subscribe(() => {
        frameId ??= requestAnimationFrame(() => {
          timer = setTimeout(() => {
            frameId = undefined;
            notify();
          }, UPDATE_DELAY_MS);
        });
      });
      return () => {
        if (frameId !== undefined) cancelAnimationFrame(frameId);
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [recordStore],
  );
  return useSyncExternalStore(subscribe, () => selectValue(recordStore.getState()));
}
