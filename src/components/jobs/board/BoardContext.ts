import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { BoardLayout, Point } from './boardGeometry';
import type { DragState, DragStore } from './dragStore';

export interface BoardContextValue {
  layout: BoardLayout;
  cardWidth: number;
  hasLargeText: boolean;
  dragStore: DragStore;
  /** How far the dragged card has moved from its origin. */
  dragOffset: SharedValue<Point>;
}

export const BoardContext = createContext<BoardContextValue | null>(null);

export function useBoard(): BoardContextValue {
  const board = useContext(BoardContext);
  if (!board) throw new Error('useBoard was called outside BoardContext.');
  return board;
}

export function useDragState<Value>(selectValue: (state: DragState) => Value): Value {
  return useStore(useBoard().dragStore, selectValue);
}
