import { useState, type ReactElement } from 'react';

import { Button, Dialog, Sheet } from '@/components/common';
import { createJobFormValues } from '@/domain/tracking/jobFormSchema';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

import { NewJobNotices } from './form/NewJobNotices';
import { PostingFields } from './form/PostingFields';
import { useAddJob } from './form/useAddJob';
import { useJobForm } from './form/useJobForm';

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
  const addJob = useAddJob(onAdded);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useUnloadWarning(form.isDirty);

  return (
    <>
      <Sheet
        title="Add a job"
        onDismiss={form.isDirty ? () => setIsConfirmingDiscard(true) : onDismiss}
        footer={<Button label="Add job" icon="check" onPress={form.handleSubmit(addJob)} />}
      >
        <NewJobNotices
          control={form.control}
          duplicateActionLabel="Use it"
          onChooseDuplicate={onAdded}
        />
        <PostingFields form={form} />
      </Sheet>
      <Dialog
        visible={isConfirmingDiscard}
        title="Discard this job?"
        message="It hasn’t been added yet."
        dismissLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={onDismiss}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
