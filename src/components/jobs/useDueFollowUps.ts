import { useMemo } from 'react';

import { findDueFollowUps, type FollowUpJob } from '@/domain/tracking/followUps';
import { useJobs } from '@/hooks/useRecords';

import { useToday } from './useToday';

/** The jobs whose follow-up is due, the longest overdue first. */
export function useDueFollowUps(): FollowUpJob[] {
  const jobs = useJobs();
  const today = useToday();
  return useMemo(() => findDueFollowUps(jobs, today), [jobs, today]);
}
