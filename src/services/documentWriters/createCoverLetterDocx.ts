import { Paragraph, TextRun } from 'docx';

import { splitIntoParagraphs } from '@/domain/rendering/normalizeText';

import { STYLE_IDS } from './docxStyles';
import { packDocx, type DocxSource } from './packDocx';

/** In `text`, a blank line starts a paragraph and a single line break is kept. */
export function createCoverLetterDocx(source: DocxSource, text: string): Promise<Uint8Array> {
  const body = splitIntoParagraphs(text).map(
    (lines) =>
      new Paragraph({
        style: STYLE_IDS.letterText,
        children: lines.map((line, index) => new TextRun({ text: line, break: index > 0 ? 1 : 0 })),
      }),
  );
  return packDocx(source, 'Cover letter', body);
}
