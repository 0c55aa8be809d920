import type { Resume } from '@/types/resume.types';

/** File systems allow 255 bytes. The remainder is for the extension and a " (1)" suffix. */
const MAX_BASE_NAME_BYTES = 200;
const FALLBACK_BASE_NAME = 'Resume';
const NAME_PART_SEPARATOR = ' - ';

/** Reserved on Windows, Android or iOS, or significant in a `file:` URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|%\p{Cc}\p{Cs}]/gu;
/** A bidirectional override can make a file name display a different extension. */
const BIDIRECTIONAL_CONTROLS = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

export interface ExportNameOptions {
  /** The role of the job that the document is for. */
  jobRole?: string;
  /** Appended to the name, such as "Cover letter". */
  documentLabel?: string;
}

function truncateToByteCount(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let truncatedText = '';
  for (const character of text) {
    if (encoder.encode(truncatedText + character).length > maxByteCount) break;
    truncatedText += character;
  }
  return truncatedText;
}

function sanitizeNamePart(text: string): string {
  const validText = text
    .normalize('NFC')
    .replace(BIDIRECTIONAL_CONTROLS, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ .]+/, '');
  return truncateToByteCount(validText, MAX_BASE_NAME_BYTES).replace(/[ .]+$/, '');
}

/** "Name - Role". The role is `jobRole`, else the headline, else the resume's title. */
export function createExportBaseName(
  resume: Pick<Resume, 'contact' | 'headline' | 'title'>,
  { jobRole = '', documentLabel = '' }: ExportNameOptions = {},
): string {
  const role = [jobRole, resume.headline ?? '', resume.title].map(sanitizeNamePart).find(Boolean);
  const parts = [sanitizeNamePart(resume.contact.name), role, documentLabel].filter(Boolean);
  return [...new Set(parts)].join(NAME_PART_SEPARATOR) || FALLBACK_BASE_NAME;
}

/** Makes `baseName` valid on every platform, keeping letters of any script, and adds `extension` once. */
export function createExportFileName(baseName: string, extension: string): string {
  const suffix = `.${extension}`;
  const stem = baseName.toLowerCase().endsWith(suffix)
    ? baseName.slice(0, -suffix.length)
    : baseName;
  return (
    (sanitizeNamePart(stem).replace(WINDOWS_DEVICE_NAME, '$&_') || FALLBACK_BASE_NAME) + suffix
  );
}
