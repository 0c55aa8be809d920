import { useCallback, useSyncExternalStore } from 'react';

import { useStores } from '@/hooks/useStores';
import { selectResume } from '@/store/recordSelectors';
import type { Resume } from '@/types/resume.types';

/** Leaves time to lay out the page within 150 ms of a keystroke. */
const UPDATE_DELAY_MS = 50;

/** Like `useResume`, but re-renders after a delay, so a keystroke paints its own field first. */
export function useThrottledResume(resumeId: string): Resume | undefined {
  const { recordStore } = useStores();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = recordStore.subscribe(() => {
        timer ??= setTimeout(() => {
          timer = undefined;
          notify();
        }, UPDATE_DELAY_MS);
      });
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [recordStore],
  );
  return useSyncExternalStore(subscribe, () => selectResume(recordStore.getState(), resumeId));
}
