import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionMenu,
  AppText,
  Chip,
  MissingRecordScreen,
  Notice,
  Screen,
} from '@/components/common';
import { formatPageSummary } from '@/components/preview/formatPageSummary';
import { PageView } from '@/components/preview/PageView';
import { MAX_PAGE_VIEW_WIDTH } from '@/components/preview/previewZoom';
import { usePagePreview, type PreviewedResume } from '@/components/preview/usePagePreview';
import { ZoomControl } from '@/components/preview/ZoomControl';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { getTemplate } from '@/data/templates';
import { FAMILY_SAMPLES } from '@/data/templates/samples';
import { switchTemplate } from '@/domain/templates/resumeStyles';
import { getResumeTitle, sortResumes } from '@/domain/library/resumeList';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { useLayout } from '@/hooks/useLayout';
import { useFocusedRecords } from '@/hooks/useRecords';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { selectResumes } from '@/store/recordSelectors';
import type { Resume } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import { TemplateBadge } from './TemplateBadge';
import { TemplatePreviewActions } from './TemplatePreviewActions';

export function TemplatePreviewScreen(): ReactElement {
  const { id, resumeId } = useLocalSearchParams<{ id: string; resumeId?: string }>();
  const allResumes = useFocusedRecords(selectResumes);
  const resumes = sortResumes(allResumes, 'updated').filter(
    (resume) => !resumeId || resume.id === resumeId,
  );
  const template = getTemplate(id);
  if (template.id !== id) return <MissingRecordScreen kind="page" />;
  if (resumeId && resumes.length === 0) return <MissingRecordScreen kind="resume" />;
  return (
    <TemplatePreview template={template} resumes={resumes} isChangingTemplate={Boolean(resumeId)} />
  );
}

/** A resume without sections would not show the design, so sample content takes its place. */
function createTemplateDemo(
  template: Template,
  resume: Resume | undefined,
): { previewedResume: PreviewedResume; isSample: boolean } {
  const content = resume && buildResumeLayout(resume).sections.length > 0 ? resume : undefined;
  const appearance = resume
    ? switchTemplate(resume, template)
    : { templateId: template.id, style: template.defaultStyle };
  return {
    previewedResume: { ...(content ?? FAMILY_SAMPLES[template.family]), ...appearance },
    isSample: !content,
  };
}

interface TemplatePreviewProps {
  template: Template;
  /** The resumes that the template can be tried on; the first is shown initially. */
  resumes: Resume[];
  isChangingTemplate: boolean;
}

function TemplatePreview({
  template,
  resumes,
  isChangingTemplate,
}: TemplatePreviewProps): ReactElement {
  const { colors } = useVitaeTheme();
  const { hasLargeText } = useLayout();
  const [chosenId, setChosenId] = useState<string>();
  const resume = resumes.find(({ id }) => id === chosenId) ?? resumes[0];
  const { previewedResume, isSample } = useMemo(
    () => createTemplateDemo(template, resume),
    [template, resume],
  );
  const preview = usePagePreview(previewedResume);
  const resumeChoices = resumes.map((choice) => ({
    label: getResumeTitle(choice),
    isSelected: choice === resume,
    onPress: () => setChosenId(choice.id),
  }));

  return (
    <Screen
      title={template.name}
      subtitle={formatPageSummary(template.family, preview.pageCount)}
      fallbackHref="/templates"
      actions={<ZoomControl preview={preview} />}
      footer={
        <TemplatePreviewActions
          template={template}
          resume={resume}
          isChangingTemplate={isChangingTemplate}
        />
      }
    >
      <View style={{ backgroundColor: colors.surfaceVariant }}>
        <View style={styles.details}>
          <View style={styles.row}>
            <View style={styles.source}>
              {resume && resumes.length > 1 && (
                <ActionMenu
                  title="Preview with"
                  actions={resumeChoices}
                  renderAnchor={(openMenu) => (
                    <Chip
                      label={getResumeTitle(resume)}
                      icon="file-document-outline"
                      trailingIcon="menu-down"
                      onPress={openMenu}
                    />
                  )}
                />
              )}
              {resume && resumes.length === 1 && (
                <AppText weight="medium" numberOfLines={1}>
                  {getResumeTitle(resume)}
                </AppText>
              )}
              {isSample && (
                <AppText variant="chip" tone="neutral">
                  Sample content
                </AppText>
              )}
            </View>
            {(template.atsSafe || !hasLargeText) && <TemplateBadge isAtsSafe={template.atsSafe} />}
          </View>
          {!template.atsSafe && (
            <Notice tone="orange">
              {hasLargeText
                ? 'Two columns lower your ATS score.'
                : 'Some tracking systems read two columns out of order, so this lowers your ATS score.'}
            </Notice>
          )}
        </View>
      </View>
      <PageView preview={preview} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: {
    width: '100%',
    maxWidth: MAX_PAGE_VIEW_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  source: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
});
