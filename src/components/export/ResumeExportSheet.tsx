import type { ReactElement } from 'react';

import { ExportSheet } from './ExportSheet';

const FORMATS = ['pdf', 'docx', 'txt', 'json', 'jsonResume'] as const;

export interface ResumeExportSheetProps {
  resumeId: string;
  /** The job whose role names the file. */
  jobId?: string;
  visible: boolean;
  onDismiss: () => void;
}

export function ResumeExportSheet({
  visible,
  ...props
}: ResumeExportSheetProps): ReactElement | null {
  return visible ? <ExportSheet title="Export resume" formats={FORMATS} {...props} /> : null;
}
