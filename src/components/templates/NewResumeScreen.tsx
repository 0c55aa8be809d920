import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, DiscardChangesGuard, Notice, TextField } from '@/components/common';
import { CONTENT_WIDTHS, SPACING } from '@/constants/designTokens';
import { DEFAULT_TEMPLATE_ID, getTemplate } from '@/data/templates';
import { useLayout } from '@/hooks/useLayout';
import { useStoreActions } from '@/hooks/useStores';
import { RESUME_LIMIT_MESSAGE } from '@/store/resumeLibraryStore';

import { TemplateGalleryScreen } from './TemplateGalleryScreen';

export function NewResumeScreen(): ReactElement {
  const { templateId = DEFAULT_TEMPLATE_ID } = useLocalSearchParams<{ templateId?: string }>();
  const { addResume } = useStoreActions('resumeLibraryStore');
  const { isWide } = useLayout();
  const [title, setTitle] = useState('');
  const [template, setTemplate] = useState(() => getTemplate(templateId));
  const [isAtLimit, setIsAtLimit] = useState(false);
  const [createdId, setCreatedId] = useState<string | null>(null);

  // In an effect, so that DiscardChangesGuard has released the screen first.
  useEffect(() => {
    if (createdId) router.replace(`/resumes/${createdId}`);
  }, [createdId]);

  function createResume(): void {
    if (createdId) return;
    Keyboard.dismiss();
    const resumeId = addResume({ title: title.trim(), templateId: template.id });
    setIsAtLimit(resumeId === null);
    setCreatedId(resumeId);
  }

  return (
    <TemplateGalleryScreen
      title="New resume"
      subtitle={`Template: ${template.name}`}
      navigation="close"
      selectedTemplateId={template.id}
      onPressTemplate={setTemplate}
      footer={
        <View style={styles.footer}>
          {isAtLimit && <Notice tone="red">{RESUME_LIMIT_MESSAGE}</Notice>}
          <Button label="Create resume" icon="check" onPress={createResume} />
        </View>
      }
    >
      <View style={styles.form}>
        <TextField
          label="Resume title"
          hint="The role you’re aiming for. It isn’t printed."
          value={title}
          onChangeText={setTitle}
          autoCapitalize="words"
          returnKeyType="done"
          // On a phone the key only closes the keyboard, which covers the templates.
          onSubmitEditing={isWide ? createResume : undefined}
        />
      </View>
      <DiscardChangesGuard
        hasChanges={title.trim() !== '' && !createdId}
        title="Discard this resume?"
        message="It hasn’t been created yet."
      />
    </TemplateGalleryScreen>
  );
}

const styles = StyleSheet.create({
  form: { maxWidth: CONTENT_WIDTHS.form, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  footer: { flex: 1, gap: SPACING.sm },
});
