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

/** The stage of an added job, or of the job whose move has emptied `activeStage`. */
function findChangedStage(
  previousJobs: readonly Job[],
  jobs: readonly Job[],
  activeStage: JobStage,
): JobStage | undefined {
  const previousStages = new Map(previousJobs.map((job) => [job.id, job.stage]));
  const addedJob = jobs.find((job) => !previousStages.has(job.id));
  if (addedJob || jobs.some((job) => job.stage === activeStage)) return addedJob?.stage;
  return jobs.find((job) => previousStages.get(job.id) === activeStage)?.stage;
}

/** The board, and the stage to show: that of a search result, a new job or the last job moved out. */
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
    const changedStage = findChangedStage(previous.jobs, jobs, activeStage);
    if (changedStage) setActiveStage(changedStage);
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
