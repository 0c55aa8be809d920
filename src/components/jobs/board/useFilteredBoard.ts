import { useDeferredValue, useMemo, useState } from 'react';

import {
  buildBoard,
  EMPTY_BOARD_FILTER,
  type Board,
  type BoardFilter,
} from '@/domain/tracking/buildBoard';
import type { JobHistories } from '@/domain/tracking/jobHistory';
import { JOB_STAGES, type Job, type JobStage } from '@/types/job.types';

import { useToday } from '../useToday';

interface FilteredBoard {
  board: Board;
  filter: BoardFilter;
  isFiltered: boolean;
  changeFilter: (changes: Partial<BoardFilter>) => void;
  activeStage: JobStage;
  setActiveStage: (stage: JobStage) => void;
}

/** Applied comes first, as the stage that most often needs attention. */
const STAGE_PREFERENCE = ['applied', ...JOB_STAGES] as const;

function findStageWithJobs(board: Board, preferredStage: JobStage): JobStage {
  return (
    [preferredStage, ...STAGE_PREFERENCE].find((stage) => board[stage].length > 0) ?? preferredStage
  );
}

/** The board, and the stage to show: one that has a search result, or the job just added. */
export function useFilteredBoard(jobs: readonly Job[], histories: JobHistories): FilteredBoard {
  const today = useToday();
  const [filter, setFilter] = useState(EMPTY_BOARD_FILTER);
  const appliedFilter = useDeferredValue(filter);
  const board = useMemo(
    () => buildBoard(jobs, histories, appliedFilter, today),
    [jobs, histories, appliedFilter, today],
  );
  const [activeStage, setActiveStage] = useState(() => findStageWithJobs(board, 'applied'));

  const [previous, setPrevious] = useState({ jobs, appliedFilter });
  if (previous.jobs !== jobs || previous.appliedFilter !== appliedFilter) {
    setPrevious({ jobs, appliedFilter });
    const previousIds = new Set(previous.jobs.map((job) => job.id));
    const addedJob = jobs.find((job) => !previousIds.has(job.id));
    if (addedJob) setActiveStage(addedJob.stage);
    else if (previous.appliedFilter !== appliedFilter)
      setActiveStage(findStageWithJobs(board, activeStage));
  }

  return {
    board,
    filter,
    isFiltered:
      appliedFilter.query.trim() !== '' ||
      appliedFilter.resumeId !== null ||
      appliedFilter.status !== 'any',
    changeFilter: (changes) => setFilter({ ...filter, ...changes }),
    activeStage,
    setActiveStage,
  };
}
