import type { ReactElement } from 'react';

import { ExportSheet } from './ExportSheet';

const FORMATS = ['pdf', 'docx'] as const;

export interface CoverLetterExportSheetProps {
  /** The resume whose header, template and style the letter takes. */
  resumeId: string;
  jobId: string;
  text: string;
  visible: boolean;
  onDismiss: () => void;
}

export function CoverLetterExportSheet({
  visible,
  text,
  ...props
}: CoverLetterExportSheetProps): ReactElement | null {
  return visible ? (
    <ExportSheet title="Export cover letter" formats={FORMATS} letterText={text} {...props} />
  ) : null;
}
