import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { sortResumes } from '@/domain/library/resumeList';
import { findDefaultResume } from '@/domain/tracking/findDefaultResume';
import { createJobFormValues, type JobFormValues } from '@/domain/tracking/jobFormSchema';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import { useFocusedRecords } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import { selectJobs, selectResumes } from '@/store/recordSelectors';
import { jobStageSchema } from '@/types/job.types';

import { openJob } from '../jobRoutes';
import { JobFormScreen } from './JobFormScreen';
import { NewJobNotices } from './NewJobNotices';
import { TrackingFields } from './TrackingFields';
import { useAddJob } from './useAddJob';
import { useJobForm } from './useJobForm';

export function NewJobScreen(): ReactElement {
  const stage = jobStageSchema.safeParse(useLocalSearchParams().stage).data;
  const resumes = sortResumes(useFocusedRecords(selectResumes), 'updated');
  const jobs = useFocusedRecords(selectJobs);
  const [defaultValues] = useState(() =>
    createJobFormValues({ stage, resumeId: findDefaultResume(resumes, jobs)?.id }),
  );
  const form = useJobForm(defaultValues);
  const addJob = useAddJob();
  const { showSnackbar } = useStoreActions('snackbarStore');

  function saveJob(values: JobFormValues): boolean {
    const jobId = addJob(values);
    if (!jobId) return false;
    showSnackbar(`Added to ${STAGE_LABELS[values.stage]}`, {
      label: 'Open',
      onPress: () => openJob(jobId),
    });
    return true;
  }

  return (
    <JobFormScreen
      title="Add a job"
      submitLabel="Add job"
      form={form}
      onSubmit={saveJob}
      onSaved={() => router.dismissTo('/jobs')}
      notices={
        <NewJobNotices
          control={form.control}
          duplicateActionLabel="View"
          onChooseDuplicate={openJob}
          onOpenJob={openJob}
        />
      }
    >
      <TrackingFields control={form.control} resumes={resumes} />
    </JobFormScreen>
  );
}
