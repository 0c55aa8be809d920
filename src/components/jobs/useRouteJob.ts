import { useLocalSearchParams } from 'expo-router';

import { useJob } from '@/hooks/useRecords';
import type { Job } from '@/types/job.types';

/** The job that the route's `id` parameter names. */
export function useRouteJob(): Job | undefined {
  return useJob(useLocalSearchParams<{ id: string }>().id);
}
