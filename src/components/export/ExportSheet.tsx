import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Notice, Sheet, TextField } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { createExportBaseName } from '@/domain/exporting/createExportFileName';
import { useJob, useResume } from '@/hooks/useRecords';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';
import type { ExportFormat } from '@/services/documentWriters/exportDocument';

import { EXPORT_FORMAT_OPTIONS } from './exportFormatOptions';
import { ExportFormatRow } from './ExportFormatRow';
import { ExportWarnings } from './ExportWarnings';

interface ExportSheetProps {
  title: string;
  formats: readonly ExportFormat[];
  resumeId: string;
  jobId?: string;
  letterText?: string;
  onDismiss: () => void;
}

/** Mounted only while open, so that each opening proposes a file name afresh. */
export function ExportSheet({
  title,
  formats,
  resumeId,
  jobId,
  letterText,
  onDismiss,
}: ExportSheetProps): ReactElement | null {
  const resume = useResume(resumeId);
  const job = useJob(jobId);
  const status = useStoreValue('resumeExportStore', (state) => state.status);
  const { startExport, resetExport } = useStoreActions('resumeExportStore');
  const [typedName, setTypedName] = useState('');
  useEffect(() => resetExport, [resetExport]);
  if (!resume) return null;

  const proposedName = createExportBaseName(resume, {
    jobRole: job?.role,
    documentLabel: letterText === undefined ? '' : 'Cover letter',
  });
  const exportAs = (format: ExportFormat): void => {
    Keyboard.dismiss();
    void startExport({ resume, format, letterText, baseName: typedName.trim() || proposedName });
  };

  return (
    <Sheet title={title} onDismiss={onDismiss} isFlush>
      <View style={styles.form}>
        <TextField
          label="File name"
          defaultValue={proposedName}
          onChangeText={setTypedName}
          autoCorrect={false}
          returnKeyType="done"
        />
        <ExportWarnings resume={resume} isCoverLetter={letterText !== undefined} />
        {status.state === 'failed' && (
          <Notice
            tone="red"
            action={{ label: 'Try again', onPress: () => exportAs(status.format) }}
          >
            {`${EXPORT_FORMAT_OPTIONS[status.format].title} export failed. ${status.reason}`}
          </Notice>
        )}
      </View>
      {formats.map((format) => (
        <ExportFormatRow key={format} format={format} onPress={() => exportAs(format)} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
