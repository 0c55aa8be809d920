import type { IconName } from '@/components/common';
import type { Tone } from '@/config/theme';
import type { ExportFormat } from '@/services/documentWriters/exportDocument';

export interface ExportFormatOption {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const PRINT_DIALOG_DESCRIPTION = 'Choose “Save as PDF” in the print dialog.';

export const EXPORT_FORMAT_OPTIONS: Record<ExportFormat, ExportFormatOption> = {
  pdf: {
    title: 'PDF',
    description: 'Best for applying. The text is selectable.',
    icon: 'file-pdf-box',
    tone: 'red',
  },
  docx: {
    title: 'Word',
    description: 'One column, editable in Word or Docs.',
    icon: 'file-word-outline',
    tone: 'blue',
  },
  txt: {
    title: 'Plain text',
    description: 'For pasting into application forms.',
    icon: 'text-long',
    tone: 'neutral',
  },
  json: {
    title: 'ClearVitae JSON',
    description: 'To import on another device.',
    icon: 'code-json',
    tone: 'primary',
  },
  jsonResume: {
    title: 'JSON Resume',
    description: 'The open format other builders read.',
    icon: 'file-code-outline',
    tone: 'teal',
  },
};
