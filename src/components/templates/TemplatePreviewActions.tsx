import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common';
import { switchTemplate } from '@/domain/templates/resumeStyles';
import { useStoreActions } from '@/hooks/useStores';
import type { Resume } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

/** The template preview and the gallery under it. */
const CHANGE_TEMPLATE_SCREEN_COUNT = 2;

interface TemplatePreviewActionsProps {
  template: Template;
  resume: Resume | undefined;
  /** True when the user came from `resume` to change its template. */
  isChangingTemplate: boolean;
}

export function TemplatePreviewActions({
  template,
  resume,
  isChangingTemplate,
}: TemplatePreviewActionsProps): ReactElement {
  const navigation = useNavigation();
  const { editResume } = useStoreActions('editorStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const startResume = (): void =>
    router.replace({ pathname: '/resumes/new', params: { templateId: template.id } });

  function applyTemplate({ id, templateId, style }: Resume): void {
    if (templateId !== template.id) {
      editResume(id, (draft) =>
        Object.assign(draft, switchTemplate({ templateId, style }, template)),
      );
      // Restores these two fields only: the user may have typed since.
      const onPress = (): void =>
        editResume(id, (draft) => Object.assign(draft, { templateId, style }));
      showSnackbar(`Switched to ${template.name}`, { label: 'Undo', onPress });
    }
    // After a reload or a deep link, the screen that opened the gallery is not in the stack.
    const openerRoute = navigation.getState()?.routes.slice(0, -CHANGE_TEMPLATE_SCREEN_COUNT).pop();
    if (isChangingTemplate && openerRoute && openerRoute.name !== '(tabs)')
      router.dismiss(CHANGE_TEMPLATE_SCREEN_COUNT);
    else router.replace(`/resumes/${id}/preview`);
  }

  if (!resume)
    return (
      <Button label="Use this template" icon="check" onPress={startResume} style={styles.action} />
    );
  return (
    <>
      {!isChangingTemplate && (
        <Button label="New resume" variant="tonal" onPress={startResume} style={styles.action} />
      )}
      <Button
        label={isChangingTemplate ? 'Use this template' : 'Apply template'}
        onPress={() => applyTemplate(resume)}
        style={styles.action}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
