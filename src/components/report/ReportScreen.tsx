import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button, IconButton, MissingRecordScreen, Screen } from '@/components/common';
import { ResumeExportSheet } from '@/components/export/ResumeExportSheet';
import { getResumeTitle } from '@/domain/library/resumeList';
import { useLayout } from '@/hooks/useLayout';
import { useFocusedRecords, useJob } from '@/hooks/useRecords';
import { selectResume } from '@/store/recordSelectors';

import { Disclaimer } from './Disclaimer';
import { ReportContent } from './ReportContent';

export function ReportScreen(): ReactElement {
  const { id, jobId } = useLocalSearchParams<{ id: string; jobId?: string }>();
  const resume = useFocusedRecords((state) => selectResume(state, id));
  const job = useJob(jobId);
  const { isWide } = useLayout();
  const [isExporting, setIsExporting] = useState(false);
  if (!resume) return <MissingRecordScreen kind="resume" />;

  const exportProps = {
    icon: 'export-variant',
    label: 'Export',
    onPress: () => setIsExporting(true),
  } as const;
  return (
    <Screen
      title="ATS Report"
      subtitle={getResumeTitle(resume)}
      fallbackHref={{ pathname: '/resumes/[id]', params: { id } }}
      actions={isWide ? <Button {...exportProps} /> : <IconButton {...exportProps} />}
    >
      <ReportContent resume={resume} job={job} />
      <Disclaimer />
      <ResumeExportSheet
        resumeId={id}
        jobId={job?.id}
        visible={isExporting}
        onDismiss={() => setIsExporting(false)}
      />
    </Screen>
  );
}
