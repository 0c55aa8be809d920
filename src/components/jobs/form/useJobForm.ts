import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type Control, type UseFormHandleSubmit } from 'react-hook-form';

import { MAX_JOB_DESCRIPTION_LENGTH } from '@/constants/limits';
import { jobFormSchema, type JobFormValues } from '@/domain/tracking/jobFormSchema';
import { PROPOSED_FIELD_NAMES, proposeJobFields } from '@/domain/tracking/posting/proposeJobFields';
import { useServices } from '@/hooks/useStores';

export interface JobForm {
  control: Control<JobFormValues>;
  isDirty: boolean;
  handleSubmit: UseFormHandleSubmit<JobFormValues>;
  changeDescription: (description: string) => void;
  pasteDescription: () => Promise<void>;
}

export function useJobForm(defaultValues: JobFormValues): JobForm {
  const { device } = useServices();
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(jobFormSchema),
  });
  const { errors, isDirty } = formState;
  const lastProposal = useRef(proposeJobFields(''));

  /** A field follows the description until the user gives it another value. */
  function applyProposal(description: string): void {
    const proposal = proposeJobFields(description);
    for (const name of PROPOSED_FIELD_NAMES) {
      if (getValues(name) === lastProposal.current[name]) {
        setValue(name, proposal[name], { shouldDirty: true });
      }
    }
    lastProposal.current = proposal;
  }

  function changeDescription(description: string): void {
    const shouldValidate =
      description.length > MAX_JOB_DESCRIPTION_LENGTH || Boolean(errors.description);
    setValue('description', description, { shouldDirty: true, shouldValidate });
    if (defaultValues.description === '') applyProposal(description);
  }

  async function pasteDescription(): Promise<void> {
    const text = await device.readClipboardText();
    if (text.trim()) changeDescription(text);
    else
      setError('description', {
        message: 'Nothing to paste. Copy the posting, then paste it here.',
      });
  }

  return { control, isDirty, handleSubmit, changeDescription, pasteDescription };
}
