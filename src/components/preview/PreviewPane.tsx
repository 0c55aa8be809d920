import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip } from '@/components/common';
import { TemplateBadge } from '@/components/templates/TemplateBadge';
import { SPACING } from '@/constants/designTokens';
import { getTemplate } from '@/data/templates';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Resume } from '@/types/resume.types';

import { formatPageSummary } from './formatPageSummary';
import { PageView } from './PageView';
import { MAX_PAGE_VIEW_WIDTH } from './previewZoom';
import { PAPER_LABELS } from './style/styleOptions';
import { StylePanel } from './style/StylePanel';
import { usePagePreview } from './usePagePreview';
import { useThrottledResume } from './useThrottledResume';
import { ZoomControl } from './ZoomControl';

const MIN_SIDE_PANEL_PANE_WIDTH = 880;

export interface PreviewPaneProps {
  resumeId: string;
  /** Tinted and scrolled into view. The tint is never exported. */
  highlightedBulletId?: string | null;
  isStyleInitiallyOpen?: boolean;
}

/** The live page under its toolbar, for a wide screen. Fills its parent. */
export function PreviewPane({ resumeId, ...props }: PreviewPaneProps): ReactElement | null {
  const resume = useThrottledResume(resumeId);
  return resume ? <ResumePreviewPane resume={resume} {...props} /> : null;
}

function ResumePreviewPane({
  resume,
  highlightedBulletId,
  isStyleInitiallyOpen = false,
}: Omit<PreviewPaneProps, 'resumeId'> & { resume: Resume }): ReactElement {
  const { colors } = useVitaeTheme();
  const preview = usePagePreview(resume, highlightedBulletId);
  const [isStyleOpen, setIsStyleOpen] = useState(isStyleInitiallyOpen);
  const [hasSidePanel, setHasSidePanel] = useState(false);
  const template = getTemplate(resume.templateId);

  return (
    <View
      style={[styles.fill, hasSidePanel && styles.row, { backgroundColor: colors.surfaceVariant }]}
      onLayout={({ nativeEvent }) =>
        setHasSidePanel(nativeEvent.layout.width >= MIN_SIDE_PANEL_PANE_WIDTH)
      }
    >
      <View style={styles.fill}>
        <View style={styles.toolbar}>
          <View style={styles.toolbarGroup}>
            <Chip
              icon="view-grid-outline"
              label={template.name}
              aria-label={`${template.name}, change template`}
              onPress={() => router.push(`/resumes/${resume.id}/templates`)}
            />
            <Chip
              icon="palette-outline"
              label="Style"
              aria-label="Style"
              tone={isStyleOpen ? 'primary' : undefined}
              aria-expanded={isStyleOpen}
              onPress={() => setIsStyleOpen(!isStyleOpen)}
            />
            <TemplateBadge isAtsSafe={template.atsSafe} />
          </View>
          <View style={styles.toolbarGroup}>
            <AppText variant="caption" tone="neutral">
              {formatPageSummary(PAPER_LABELS[resume.style.paper ?? 'a4'], preview.pageCount)}
            </AppText>
            <ZoomControl preview={preview} />
          </View>
        </View>
        <PageView preview={preview} />
      </View>
      {isStyleOpen && (
        <StylePanel
          resumeId={resume.id}
          preview={preview}
          edge={hasSidePanel ? 'right' : 'bottom'}
          onClose={() => setIsStyleOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minHeight: 0 },
  row: { flexDirection: 'row' },
  toolbar: {
    width: '100%',
    maxWidth: MAX_PAGE_VIEW_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  toolbarGroup: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
