import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { DragStore } from './dragStore';

/** Adapts a browser's input to a drag. On a phone the gesture system does that itself. */
export function useBrowserDragInput(
  _boardRef: RefObject<View | null>,
  _dragStore: DragStore,
): void {}
