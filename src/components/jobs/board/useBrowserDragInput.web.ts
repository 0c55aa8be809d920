import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import type { DragStore } from './dragStore';

export function useBrowserDragInput(boardRef: RefObject<View | null>, dragStore: DragStore): void {
  useEffect(() => {
    const board = boardRef.current;
    if (!(board instanceof HTMLElement)) return;
    const controller = new AbortController();
    const options = { capture: true, passive: false, signal: controller.signal };
    let hasDragged = false;

    function trackPointerType(event: PointerEvent): void {
      const isMouseInput = event.pointerType === 'mouse';
      if (isMouseInput !== dragStore.getState().isMouseInput) dragStore.setState({ isMouseInput });
    }

    /** A browser that starts to scroll cancels the pointer, which would end the drag. */
    function preventScroll(event: TouchEvent): void {
      if (dragStore.getState().card && event.cancelable) event.preventDefault();
    }

    /** The release of a drag is followed by a click, which would open the job. */
    function stopClickAfterDrag(event: MouseEvent): void {
      if (hasDragged) event.stopPropagation();
      hasDragged = false;
    }

    board.addEventListener('pointerover', trackPointerType, options);
    board.addEventListener('touchmove', preventScroll, options);
    board.addEventListener('pointerdown', () => (hasDragged = false), options);
    board.addEventListener(
      'pointerup',
      () => (hasDragged = dragStore.getState().card !== null),
      options,
    );
    board.addEventListener('click', stopClickAfterDrag, options);
    return () => controller.abort();
  }, [boardRef, dragStore]);
}
