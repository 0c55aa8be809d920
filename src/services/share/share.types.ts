import type { FileReference } from '@/services/files/files.types';

/** The MIME type and Apple Uniform Type Identifier of each format that the app shares. */
export const FILE_FORMATS = {
  pdf: { mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  docx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    uti: 'org.openxmlformats.wordprocessingml.document',
  },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
  },
  csv: { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' },
  txt: { mimeType: 'text/plain', uti: 'public.plain-text' },
  json: { mimeType: 'application/json', uti: 'public.json' },
} as const;

export type FileFormat = keyof typeof FILE_FORMATS;

export interface ShareService {
  /** Opens the share sheet on a phone and starts a download on the web. */
  shareFile: (file: FileReference, format: FileFormat) => Promise<void>;
}
