import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Notice } from '@/components/common';
import { MAX_JOB_COUNT } from '@/constants/limits';
import { findDuplicateJob } from '@/domain/tracking/findDuplicateJob';
import { findOldestJob } from '@/domain/tracking/findOldestJob';
import type { JobFormValues } from '@/domain/tracking/jobFormSchema';
import { formatJobName } from '@/domain/tracking/jobLabels';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import { useJobs } from '@/hooks/useRecords';

interface NewJobNoticesProps {
  control: Control<JobFormValues>;
  duplicateActionLabel: string;
  onChooseDuplicate: (jobId: string) => void;
  /** Opens a job above the form, so that it can be deleted while the form keeps its text. */
  onOpenJob?: (jobId: string) => void;
}

/** Says when the tracker is full, and when it seems to hold this job already. */
export function NewJobNotices({
  control,
  duplicateActionLabel,
  onChooseDuplicate,
  onOpenJob,
}: NewJobNoticesProps): ReactElement {
  const jobs = useJobs();
  const [description, role, company, url] = useWatch({
    control,
    name: ['description', 'role', 'company', 'url'],
  });
  const duplicate = findDuplicateJob({ description, role, company, url }, jobs);

  function openOldestJob(): void {
    const oldestJob = findOldestJob(jobs);
    if (oldestJob) onOpenJob?.(oldestJob.id);
  }

  return (
    <>
      {jobs.length >= MAX_JOB_COUNT && (
        <Notice tone="red" action={onOpenJob && { label: 'View oldest', onPress: openOldestJob }}>
          {`You’ve reached the limit of ${MAX_JOB_COUNT} jobs. Delete one to add another.`}
        </Notice>
      )}
      {duplicate && (
        <Notice
          tone="orange"
          icon="content-duplicate"
          action={{ label: duplicateActionLabel, onPress: () => onChooseDuplicate(duplicate.id) }}
        >
          {`You may have this one already: ${formatJobName(duplicate)}, in ${STAGE_LABELS[duplicate.stage]}.`}
        </Notice>
      )}
    </>
  );
}
