import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, MissingRecordScreen, Screen, Sheet } from '@/components/common';
import { ResumeExportSheet } from '@/components/export/ResumeExportSheet';
import { getTemplate } from '@/data/templates';
import { getResumeTitle } from '@/domain/library/resumeList';
import { useLayout } from '@/hooks/useLayout';
import { useResume } from '@/hooks/useRecords';
import type { Resume } from '@/types/resume.types';

import { formatPageSummary } from './formatPageSummary';
import { PageView } from './PageView';
import { PreviewPane } from './PreviewPane';
import { StyleActions } from './style/StyleActions';
import { StyleControls } from './style/StyleControls';
import { usePagePreview } from './usePagePreview';
import { ZoomControl } from './ZoomControl';

interface PreviewLayoutProps {
  resume: Resume;
  isStyleInitiallyOpen: boolean;
  onExport: () => void;
}

export function PreviewScreen(): ReactElement {
  const { id, sheet, jobId } = useLocalSearchParams<{
    id: string;
    sheet?: string;
    jobId?: string;
  }>();
  const resume = useResume(id);
  const { isWide } = useLayout();
  const [isExportOpen, setIsExportOpen] = useState(false);
  if (!resume) return <MissingRecordScreen kind="resume" />;
  const PreviewLayout = isWide ? WidePreview : PhonePreview;

  return (
    <>
      <PreviewLayout
        resume={resume}
        isStyleInitiallyOpen={sheet === 'style'}
        onExport={() => setIsExportOpen(true)}
      />
      <ResumeExportSheet
        resumeId={id}
        jobId={jobId}
        visible={isExportOpen}
        onDismiss={() => setIsExportOpen(false)}
      />
    </>
  );
}

function WidePreview({ resume, isStyleInitiallyOpen, onExport }: PreviewLayoutProps): ReactElement {
  return (
    <Screen
      title="Preview"
      subtitle={getResumeTitle(resume)}
      fallbackHref={`/resumes/${resume.id}`}
      actions={<Button label="Export" icon="export-variant" onPress={onExport} />}
    >
      <PreviewPane resumeId={resume.id} isStyleInitiallyOpen={isStyleInitiallyOpen} />
    </Screen>
  );
}

function PhonePreview({
  resume,
  isStyleInitiallyOpen,
  onExport,
}: PreviewLayoutProps): ReactElement {
  const preview = usePagePreview(resume);
  const [isStyleOpen, setIsStyleOpen] = useState(isStyleInitiallyOpen);

  return (
    <Screen
      title="Preview"
      subtitle={formatPageSummary(getTemplate(resume.templateId).name, preview.pageCount)}
      fallbackHref={`/resumes/${resume.id}`}
      actions={<ZoomControl preview={preview} />}
      footer={
        <>
          <IconButton
            icon="view-grid-outline"
            label="Change template"
            tone="primary"
            onPress={() => router.push(`/resumes/${resume.id}/templates`)}
          />
          <Button
            label="Style"
            icon="palette-outline"
            variant="tonal"
            onPress={() => setIsStyleOpen(true)}
            style={styles.action}
          />
          <Button label="Export" icon="export-variant" onPress={onExport} style={styles.action} />
        </>
      }
    >
      <PageView preview={preview} />
      <Sheet
        visible={isStyleOpen}
        title="Style"
        hasScrim={false}
        accessory={<StyleActions resumeId={resume.id} />}
        onDismiss={() => setIsStyleOpen(false)}
      >
        <StyleControls resumeId={resume.id} preview={preview} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
