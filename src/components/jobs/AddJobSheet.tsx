import type { ReactElement } from 'react';

import { Button } from '@/components/common';
import { createJobFormValues } from '@/domain/tracking/jobFormSchema';

import { NewJobNotices } from './form/NewJobNotices';
import { PostingFields } from './form/PostingFields';
import { useAddJob } from './form/useAddJob';
import { useJobForm } from './form/useJobForm';
import { GuardedSheet } from './GuardedSheet';

export interface AddJobSheetProps {
  visible: boolean;
  /** The resume to link to the new job. */
  resumeId?: string;
  /** Receives the new job, or the saved duplicate that the user chose. The caller hides the sheet. */
  onAdded: (jobId: string) => void;
  onDismiss: () => void;
}

/** Adds a job to the wishlist in two taps: paste, then add. */
export function AddJobSheet({ visible, ...props }: AddJobSheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  resumeId,
  onAdded,
  onDismiss,
}: Omit<AddJobSheetProps, 'visible'>): ReactElement {
  const form = useJobForm(createJobFormValues({ resumeId }));
  const addJob = useAddJob();

  const submitForm = form.handleSubmit((values) => {
    const jobId = addJob(values);
    if (jobId) onAdded(jobId);
  });

  return (
    <GuardedSheet
      title="Add a job"
      hasChanges={form.isDirty}
      onDismiss={onDismiss}
      footer={<Button label="Add job" icon="check" onPress={submitForm} />}
    >
      <NewJobNotices
        control={form.control}
        duplicateActionLabel="Use it"
        onChooseDuplicate={onAdded}
      />
      <PostingFields form={form} />
    </GuardedSheet>
  );
}
