import { type DocumentLine, getLineText } from '@/domain/parsing/documentLine';
import {
  ImportError,
  assertImportableSize,
  MAX_IMPORT_TEXT_LENGTH,
} from '@/domain/parsing/ImportError';
import { isJsonText, parseResumeJson } from '@/domain/parsing/json/parseResumeJson';
import { convertPagesToLines } from '@/domain/parsing/layout/convertPagesToLines';
import { parseResumeLines } from '@/domain/parsing/parseResumeLines';
import { parseResumeText } from '@/domain/parsing/parseResumeText';
import type { ResumeDraft } from '@/domain/parsing/resumeDraft';

import { decodeText } from './decodeText';
import { detectFileFormat } from './detectFileFormat';
import { readDocxLines } from './readDocxLines';
import { type Checkpoint, type ReadOptions, createCheckpoint } from './readOptions';
import { readPdfPages } from './readPdfPages';

/** A scan may carry a few words of real text, such as a scanner app's watermark. */
const MIN_PDF_LETTER_COUNT = 8;
const SCANNER_MARK_PATTERN = /^scanned (?:by|with) /i;

async function readPdfLines(bytes: Uint8Array, checkpoint: Checkpoint): Promise<DocumentLine[]> {
  const lines = convertPagesToLines(await readPdfPages(bytes, checkpoint));
  const text = lines
    .slice(0, 50)
    .map(getLineText)
    .filter((lineText) => !SCANNER_MARK_PATTERN.test(lineText))
    .join('');
  if (text.replace(/\P{L}/gu, '').length < MIN_PDF_LETTER_COUNT) throw new ImportError('noText');
  return lines;
}

async function readWordLines(bytes: Uint8Array, checkpoint: Checkpoint): Promise<DocumentLine[]> {
  const lines = await readDocxLines(bytes, checkpoint);
  const textLength = lines.reduce((length, line) => length + getLineText(line).length, 0);
  if (textLength === 0) throw new ImportError('noText');
  if (textLength > MAX_IMPORT_TEXT_LENGTH) throw new ImportError('tooLong');
  return lines;
}

/** Imports plain text, Markdown or JSON. Throws `ImportError` when it cannot be read. */
export function importResumeText(text: string, createId: () => string): ResumeDraft {
  if (!text.trim()) throw new ImportError('empty');
  if (isJsonText(text)) return parseResumeJson(text, createId);
  if (text.length > MAX_IMPORT_TEXT_LENGTH) throw new ImportError('tooLong');
  return parseResumeText(text, createId);
}

/** Imports a PDF, DOCX, text or JSON file. Rejects with `ImportError` when it cannot be read. */
export async function importResumeFile(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<ResumeDraft> {
  assertImportableSize(bytes.length);
  const format = detectFileFormat(bytes);
  if (format === 'text') {
    return importResumeText(decodeText(bytes), options.createId);
  }
  const checkpoint = createCheckpoint(options);
  const lines = await (format === 'pdf' ? readPdfLines : readWordLines)(bytes, checkpoint).catch(
    (error: unknown) => {
      throw error instanceof ImportError || options.signal?.aborted
        ? error
        : new ImportError('damaged', { cause: error });
    },
  );
  await checkpoint(1);
  return parseResumeLines(lines, options.createId);
}
