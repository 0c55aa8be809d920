import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BoardItem } from '@/domain/tracking/buildBoard';
import type { JobStage } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import type { BoardFrame, Point } from './boardGeometry';

export interface DraggedCard extends BoardItem {
  resume: Resume | undefined;
  /** The card's top left corner in window coordinates, when it was lifted. */
  origin: Point;
}

/** Kept outside React state, so that a drag renders only the parts that it changes. */
export interface DragState {
  card: DraggedCard | null;
  targetStage: JobStage | null;
  boardFrame: BoardFrame;
  isMouseInput: boolean;
}

export type DragStore = StoreApi<DragState>;

export function createDragStore(): DragStore {
  return createStore<DragState>(() => ({
    card: null,
    targetStage: null,
    boardFrame: { x: 0, y: 0, width: 0, height: 0 },
    isMouseInput: false,
  }));
}
