import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/common';
import { FormTextField } from '@/components/common/FormTextField';
import { MAX_JOB_DESCRIPTION_LENGTH } from '@/constants/limits';
import { getOpenableUrl } from '@/domain/tracking/jobFormSchema';
import { formatNumber } from '@/utils/formatCount';

import { textAreaStyles } from '../textAreaStyles';
import type { JobForm } from './useJobForm';

function getDescriptionHint(description: string): string {
  if (description === '') return 'We fill in the role and company from it.';
  if (getOpenableUrl(description.trim())) {
    return 'That’s only the link. Paste the posting’s text too to see your match.';
  }
  return `${formatNumber(description.length)} of ${formatNumber(MAX_JOB_DESCRIPTION_LENGTH)} characters`;
}

/** The posting, and the two fields that name the job. */
export function PostingFields({ form }: { form: JobForm }): ReactElement {
  const { control, changeDescription, pasteDescription } = form;
  const [description, company] = useWatch({ control, name: ['description', 'company'] });
  return (
    <>
      {description === '' && (
        <Button
          variant="tonal"
          icon="content-paste"
          label="Paste posting"
          onPress={pasteDescription}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label="Job description"
        hint={getDescriptionHint(description)}
        multiline
        onChangeText={changeDescription}
        contentStyle={textAreaStyles.description}
      />
      <FormTextField control={control} name="role" label="Role" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="company"
        label="Company"
        hint={
          description && !company
            ? 'Add the company, so that your cover letter names it.'
            : undefined
        }
        autoCapitalize="words"
      />
    </>
  );
}
