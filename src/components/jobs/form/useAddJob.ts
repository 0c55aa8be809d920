import { useRef } from 'react';

import { MAX_JOB_COUNT } from '@/constants/limits';
import type { JobFormValues } from '@/domain/tracking/jobFormSchema';
import { useStoreActions } from '@/hooks/useStores';

/** Returns `addJob` for one form: a double tap adds one job, and a refusal is announced. */
export function useAddJob(): (values: JobFormValues) => string | null {
  const { addJob } = useStoreActions('jobTrackerStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const addedJobId = useRef<string | null>(null);

  return (values) => {
    addedJobId.current ??= addJob(values);
    if (!addedJobId.current)
      showSnackbar(`Not added: the tracker holds up to ${MAX_JOB_COUNT} jobs.`);
    return addedJobId.current;
  };
}
