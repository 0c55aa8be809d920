import { useRef } from 'react';

import { MAX_JOB_COUNT } from '@/constants/limits';
import type { JobFormValues } from '@/domain/tracking/jobFormSchema';
import { useStoreActions } from '@/hooks/useStores';

/** Returns a submit handler that adds one job however often a double tap calls it. */
export function useAddJob(onAdded: (jobId: string) => void): (values: JobFormValues) => void {
  const { addJob } = useStoreActions('jobTrackerStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const addedJobId = useRef<string | null>(null);

  return (values) => {
    if (addedJobId.current) return;
    addedJobId.current = addJob(values);
    if (addedJobId.current) onAdded(addedJobId.current);
    else showSnackbar(`Not added: the tracker holds up to ${MAX_JOB_COUNT} jobs.`);
  };
}
