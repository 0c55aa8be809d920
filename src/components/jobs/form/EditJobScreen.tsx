import { useState, type ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/common';
import { createJobFormValues, type JobFormValues } from '@/domain/tracking/jobFormSchema';
import { useGoBack } from '@/hooks/useGoBack';
import { useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';

import { useRouteJob } from '../useRouteJob';
import { JobFormScreen } from './JobFormScreen';
import { useJobForm } from './useJobForm';

export function EditJobScreen(): ReactElement {
  const job = useRouteJob();
  return job ? <EditJobForm job={job} /> : <MissingRecordScreen kind="job" />;
}

function EditJobForm({ job }: { job: Job }): ReactElement {
  const [defaultValues] = useState(() => createJobFormValues(job));
  const form = useJobForm(defaultValues);
  const goBack = useGoBack('/jobs');
  const { updateJob } = useStoreActions('jobTrackerStore');

  /** Saves only the edited fields, so that a change from another tab or device is kept. */
  function saveJob(values: JobFormValues): boolean {
    const changes = Object.entries(values).filter(
      ([name, value]) => value !== defaultValues[name as keyof JobFormValues],
    );
    if (changes.length > 0) updateJob(job.id, Object.fromEntries(changes));
    return true;
  }

  return (
    <JobFormScreen
      title="Edit job"
      submitLabel="Save"
      form={form}
      onSubmit={saveJob}
      onSaved={goBack}
    />
  );
}
