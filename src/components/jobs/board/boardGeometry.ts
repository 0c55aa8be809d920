import { listOtherStages } from '@/domain/tracking/jobStages';
import { JOB_STAGES, type JobStage } from '@/types/job.types';

export const DROP_TRAY_HEIGHT = 88;
/** A finger covers the target, so the drop area extends this far above the tray. */
const DROP_TRAY_TOLERANCE = 16;

export interface Point {
  x: number;
  y: number;
}

/** The board's rectangle in window coordinates. */
export interface BoardFrame extends Point {
  width: number;
  height: number;
}

/** `columns` shows all five stages; `pages` shows one at a time and a tray of drop targets. */
export type BoardLayout = 'columns' | 'pages';

/** The stage that a card from `sourceStage` moves to when it is dropped at `pointer`, or null. */
export function findDropStage(
  pointer: Point,
  frame: BoardFrame,
  layout: BoardLayout,
  sourceStage: JobStage,
): JobStage | null {
  const stages = layout === 'columns' ? JOB_STAGES : listOtherStages(sourceStage);
  const minY =
    layout === 'columns'
      ? frame.y
      : frame.y + frame.height - DROP_TRAY_HEIGHT - DROP_TRAY_TOLERANCE;
  const stage = stages[Math.floor(((pointer.x - frame.x) / frame.width) * stages.length)];
  return stage && stage !== sourceStage && pointer.y >= minY ? stage : null;
}
