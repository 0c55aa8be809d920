import { type DocumentLine, getLineText } from '@/domain/parsing/documentLine';
import {
  ImportError,
  assertImportableSize,
  MAX_IMPORT_TEXT_LENGTH,
} from '@/domain/parsing/ImportError';
import { isJsonText, parseResumeJson } from '@/domain/parsing/json/parseResumeJson';
import { convertPagesToLines } from '@/domain/parsing/layout/convertPagesToLines';
import { convertTextToLines } from '@/domain/parsing/lines/convertTextToLines';
import { parseLinesInSteps } from '@/domain/parsing/parseResumeLines';

import type { ResumeDraft } from '@/domain/parsing/resumeDraft';

import { decodeText } from './decodeText';
import { detectFileFormat } from './detectFileFormat';
import { readDocxLines } from './readDocxLines';
import { type Checkpoint, type ReadOptions, createCheckpoint } from './readOptions';
import { readPdfPages } from './readPdfPages';

/** A scan may carry a few letters of real text, or a scanner app's watermark. */
const READABLE_TEXT_PATTERN = /^(?:\P{L}*\p{L}){8}/u;
const SCANNER_MARK_PATTERN = /^scanned (?:by|with) /i;

async function readPdfLines(bytes: Uint8Array, checkpoint: Checkpoint): Promise<DocumentLine[]> {
  const pages = await readPdfPages(bytes, checkpoint);
  await checkpoint(1);
  const lines = convertPagesToLines(pages);
  const text = lines
    .slice(0, 50)
    .map(getLineText)
    .filter((lineText) => !SCANNER_MARK_PATTERN.test(lineText))
    .join('');
  if (!READABLE_TEXT_PATTERN.test(text)) throw new ImportError('noText');
  return lines;
}

async function readWordLines(bytes: Uint8Array, checkpoint: Checkpoint): Promise<DocumentLine[]> {
  const lines = await readDocxLines(bytes, checkpoint);
  const textLength = lines.reduce((length, line) => length + getLineText(line).length, 0);
  if (textLength === 0) throw new ImportError('noText');
  if (textLength > MAX_IMPORT_TEXT_LENGTH) throw new ImportError('tooLong');
  return lines;
}

async function parseLines(
  lines: readonly DocumentLine[],
  createId: () => string,
  checkpoint: Checkpoint,
): Promise<ResumeDraft> {
  const steps = parseLinesInSteps(lines, createId);
  for (;;) {
    await checkpoint(1);
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Imports plain text, Markdown or JSON. Rejects with `ImportError` when it cannot be read. */
export async function importResumeText(text: string, options: ReadOptions): Promise<ResumeDraft> {
  const checkpoint = createCheckpoint(options);
  if (!text.trim()) throw new ImportError('empty');
  if (isJsonText(text)) return parseResumeJson(text, options.createId);
  if (text.length > MAX_IMPORT_TEXT_LENGTH) throw new ImportError('tooLong');
  return parseLines(convertTextToLines(text), options.createId, checkpoint);
}

/** Imports a PDF, DOCX, text or JSON file. Rejects with `ImportError` when it cannot be read. */
export async function importResumeFile(
  bytes: Uint8Array,
  options: ReadOptions,
): Promise<ResumeDraft> {
  assertImportableSize(bytes.length);
  const format = detectFileFormat(bytes);
  if (format === 'text') {
    return importResumeText(decodeText(bytes), options);
  }
  const checkpoint = createCheckpoint(options);
  const lines = await (format === 'pdf' ? readPdfLines : readWordLines)(bytes, checkpoint).catch(
    (error: unknown) => {
      throw error instanceof ImportError || options.signal?.aborted
        ? error
        : new ImportError('damaged', { cause: error });
    },
  );
  return parseLines(lines, options.createId, checkpoint);
}
