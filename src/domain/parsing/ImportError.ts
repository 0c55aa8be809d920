const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_FILE_SIZE = 10 * MEGABYTE;
export const MAX_EXPANDED_DOCX_SIZE = 50 * MEGABYTE;
export const MAX_IMPORT_PAGE_COUNT = 30;
/** The limit for formats without pages: 30 pages of 7,000 characters. */
export const MAX_IMPORT_TEXT_LENGTH = MAX_IMPORT_PAGE_COUNT * 7000;

/** What the user reads for each cause: what is wrong, then what to do. */
export const IMPORT_FAILURES = {
  noText: [
    'No readable text found',
    'This looks like a scan or a picture. Import the original Word file, or paste the text.',
  ],
  empty: ['This file is empty', 'Choose the file that has your resume in it.'],
  passwordProtected: [
    'This file is password-protected',
    'Save a copy without the password and import that.',
  ],
  legacyWord: ['This is an old .doc file', 'Open it in Word and save it as .docx or PDF.'],
  damaged: ['This file is damaged', 'Download or save it again, then import the new copy.'],
  tooLarge: [
    'This file is over 10 MB',
    'Remove large pictures and save it again, or paste the text.',
  ],
  tooLong: ['This document is over 30 pages', 'Import a file that holds only your resume.'],
  expandsTooLarge: [
    'This Word file expands to over 50 MB',
    'Save it as PDF and import that, or paste the text.',
  ],
  unsupported: [
    'This kind of file can’t be imported',
    'Save your resume as PDF, Word (.docx) or plain text.',
  ],
  backup: ['This is a ClearVitae backup', 'To load it, use Restore in Settings.'],
  invalidJson: [
    'This file isn’t valid JSON',
    'Look for a missing bracket or an extra comma, or export it again.',
  ],
  unknownJson: [
    'This JSON file isn’t a resume',
    'Import a ClearVitae export or a JSON Resume file.',
  ],
  unreadable: [
    'This file couldn’t be opened',
    'Check that it is saved on this device, then try again.',
  ],
  readerUnavailable: ['The importer couldn’t be loaded', 'Check your connection, then try again.'],
} as const satisfies Record<string, readonly [title: string, advice: string]>;

export type ImportFailure = keyof typeof IMPORT_FAILURES;

/** A file that cannot be imported. `message` is the title that the user sees. */
export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure, options?: ErrorOptions) {
    super(IMPORT_FAILURES[failure][0], options);
    this.name = 'ImportError';
    this.failure = failure;
  }
}

export function assertImportableSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_FILE_SIZE) throw new ImportError('tooLarge');
}

/** Handles the failure of an `import()`, which on the web is a network request. */
export function rejectMissingReader(cause: unknown): never {
  throw new ImportError('readerUnavailable', { cause });
}
