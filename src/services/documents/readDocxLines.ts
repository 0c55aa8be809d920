import type { DocumentLine } from '@/domain/parsing/documentLine';
import { rejectMissingReader } from '@/domain/parsing/ImportError';
import {
  type WordElement,
  convertWordBodyToLines,
} from '@/domain/parsing/word/convertWordBodyToLines';

import { prepareDocx } from './prepareDocx';
import type { Checkpoint } from './readOptions';

/** Reads the paragraphs, tables, text boxes, headers and footers of a Word file. */
export async function readDocxLines(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<DocumentLine[]> {
  const { buffer } = prepareDocx(bytes);
  const { default: mammoth } = await import('mammoth').catch(rejectMissingReader);
  await checkpoint(0.4);
  // mammoth's Node build reads `buffer`; its browser build, which Metro bundles, reads `arrayBuffer`.
  const input = { buffer, arrayBuffer: buffer as ArrayBuffer };
  let body: WordElement[] = [];
  await mammoth.convertToHtml(input, {
    // The document model has the font sizes and indents that the HTML lacks, so no HTML is made.
    transformDocument: (document: WordElement) => {
      body = document.children ?? [];
      return { ...document, children: [] };
    },
  });
  await checkpoint(0.8);
  return convertWordBodyToLines(body);
}
