import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, DiscardChangesGuard, Screen, ScreenScroll } from '@/components/common';
import { FormTextField } from '@/components/common/FormTextField';
import { SPACING } from '@/constants/designTokens';
import type { JobFormValues } from '@/domain/tracking/jobFormSchema';

import { textAreaStyles } from '../textAreaStyles';
import { PostingFields } from './PostingFields';
import type { JobForm } from './useJobForm';

interface JobFormScreenProps {
  title: string;
  submitLabel: string;
  form: JobForm;
  /** Returns whether the values were saved. */
  onSubmit: (values: JobFormValues) => boolean;
  /** Closes the screen. */
  onSaved: () => void;
  notices?: ReactElement;
  /** Drawn between the posting's fields and the optional ones. */
  children?: ReactElement;
}

export function JobFormScreen({
  title,
  submitLabel,
  form,
  onSubmit,
  onSaved,
  notices,
  children,
}: JobFormScreenProps): ReactElement {
  const { control, isDirty, handleSubmit } = form;
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = isDirty && !isSaved;
  const closeScreen = useEffectEvent(onSaved);

  // The screen closes after the render that turns the guard off.
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);

  const submitForm = handleSubmit((values) => setIsSaved(onSubmit(values)));

  return (
    <Screen
      title={title}
      navigation="close"
      fallbackHref="/jobs"
      background="surface"
      footer={
        <Button label={submitLabel} icon="check" onPress={submitForm} style={styles.submit} />
      }
    >
      <DiscardChangesGuard hasChanges={hasChanges} />
      <ScreenScroll contentContainerStyle={styles.content}>
        {!isSaved && notices}
        <PostingFields form={form} />
        {children}
        <FormTextField
          control={control}
          name="url"
          label="Link to the posting"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField control={control} name="location" label="Location" autoCapitalize="words" />
        <FormTextField control={control} name="salary" label="Salary" />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          multiline
          contentStyle={textAreaStyles.note}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  /** The first field's floating label extends above its outline. */
  content: { paddingTop: SPACING.sm },
  submit: { flexGrow: 1 },
});
