import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices, useStoreActions } from '@/hooks/useStores';

import { useBoard, useDragState } from './BoardContext';
import { findDropStage, type Point } from './boardGeometry';
import type { JobCardProps } from './JobCardContent';

/** A finger must hold the card, since a swipe scrolls. A mouse drags at once. */
const TOUCH_HOLD_MS = 250;
const RETURN_SPRING = { damping: 20, stiffness: 220, mass: 1, overshootClamping: true };

export function useCardGesture({ job, stageTimestamp, resume }: JobCardProps): PanGesture {
  const { layout, dragStore, dragOffset } = useBoard();
  const isMouseInput = useDragState((state) => state.isMouseInput);
  const { device } = useServices();
  const { moveJob } = useStoreActions('jobTrackerStore');

  return useMemo(() => {
    /** False when a second finger has lifted another card, or the list has recycled this one. */
    const isDragged = (): boolean => dragStore.getState().card?.job.id === job.id;

    function liftCard(origin: Point): void {
      dragStore.setState({ card: { job, stageTimestamp, resume, origin }, targetStage: null });
      device.playHaptic('lift');
    }

    function updateTarget(pointer: Point): void {
      if (!isDragged()) return;
      const { boardFrame } = dragStore.getState();
      const targetStage = findDropStage(pointer, boardFrame, layout, job.stage);
      // Every update of the store runs a selector in each mounted card.
      if (targetStage !== dragStore.getState().targetStage) dragStore.setState({ targetStage });
    }

    function clearDrag(): void {
      dragStore.setState({ card: null, targetStage: null });
    }

    function dropCard(isReleased: boolean): void {
      const { targetStage } = dragStore.getState();
      if (isReleased && targetStage && isDragged()) {
        clearDrag();
        moveJob(job.id, targetStage);
        return;
      }
      dragOffset.set(
        withSpring({ x: 0, y: 0 }, RETURN_SPRING, (isFinished) => {
          'worklet';
          if (isFinished) scheduleOnRN(clearDrag);
        }),
      );
    }

    return Gesture.Pan()
      .activateAfterLongPress(isMouseInput ? 0 : TOUCH_HOLD_MS)
      .onStart(({ absoluteX, absoluteY, x, y }) => {
        dragOffset.set({ x: 0, y: 0 });
        scheduleOnRN(liftCard, { x: absoluteX - x, y: absoluteY - y });
      })
      .onUpdate(({ absoluteX, absoluteY, translationX, translationY }) => {
        dragOffset.set({ x: translationX, y: translationY });
        scheduleOnRN(updateTarget, { x: absoluteX, y: absoluteY });
      })
      .onEnd((_event, isReleased) => scheduleOnRN(dropCard, isReleased));
  }, [job, stageTimestamp, resume, layout, isMouseInput, dragStore, dragOffset, device, moveJob]);
}
