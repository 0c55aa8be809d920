import { useMemo, useState } from 'react';
import type { SortableFlexProps } from 'react-native-sortables';

import { DURATIONS_MS } from '@/constants/designTokens';
import { useServices } from '@/hooks/useStores';

import { useEditor } from '../scope/useEditor';

export type MoveHandler = (id: string, targetId: string) => void;

/** A handle lifts its item at once, so movement before the lift must not cancel the drag. */
const ACTIVATION_FAIL_OFFSET = 200;

const DRAG_SETTINGS = {
  customHandle: true,
  dragActivationDelay: 0,
  dragActivationFailOffset: ACTIVATION_FAIL_OFFSET,
  activationAnimationDuration: DURATIONS_MS.press,
  dropAnimationDuration: DURATIONS_MS.collapse,
  activeItemScale: 1.02,
  inactiveItemOpacity: 1,
  enableActiveItemSnap: false,
  reorderTriggerOrigin: 'touch',
  itemsLayoutTransitionMode: 'reorder',
  itemEntering: null,
  itemExiting: null,
} as const;

type DragProps = typeof DRAG_SETTINGS &
  Pick<
    SortableFlexProps,
    'scrollableRef' | 'autoScrollEnabled' | 'onDragStart' | 'onActiveItemDropped'
  > & {
    onDragEnd: (event: { fromIndex: number; toIndex: number }) => void;
  };

/** The props that every sortable container of the items `ids` shares. */
export function useDragProps(ids: readonly string[], onMove: MoveHandler): DragProps {
  const { scrollViewRef } = useEditor();
  const { device } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  return useMemo(
    () => ({
      ...DRAG_SETTINGS,
      scrollableRef: scrollViewRef,
      // While it is enabled, the library runs a callback on every frame.
      autoScrollEnabled: isDragging,
      onDragStart: () => {
        setIsDragging(true);
        device.playHaptic('lift');
      },
      onActiveItemDropped: () => setIsDragging(false),
      onDragEnd: ({ fromIndex, toIndex }) => {
        device.playHaptic('drop');
        const [id, targetId] = [ids[fromIndex], ids[toIndex]];
        if (id && targetId) onMove(id, targetId);
      },
    }),
    [device, ids, isDragging, onMove, scrollViewRef],
  );
}
