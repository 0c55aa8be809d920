import { Document, Packer, type Paragraph } from 'docx';

import { createDesign } from '@/domain/rendering/createDesign';
import type { FontFiles } from '@/services/fonts/fonts.types';
import type { ResumeLayout } from '@/types/layout.types';
import type { ResumeStyle } from '@/types/resume.types';
import type { Template } from '@/types/template.types';
import { decodeBase64 } from '@/utils/decodeBase64';

import { createHeaderParagraphs } from './docxHeader';
import { createDocxStyles, createPageProperties, DOCX_NUMBERING } from './docxStyles';

export interface DocxSource {
  layout: ResumeLayout;
  template: Template;
  style: ResumeStyle;
  /** Embedded, because few recipients have the resume fonts installed. */
  fontFiles: FontFiles;
}

/** docx declares font data as Buffer, which Hermes lacks, and uses only Uint8Array's methods. */
function decodeFontFile(base64: string): Buffer {
  return decodeBase64(base64) as Buffer;
}

/** Writes a DOCX file of the person's name and contact details, followed by `body`. */
export async function packDocx(
  { layout, template, style, fontFiles }: DocxSource,
  documentLabel: string,
  body: Paragraph[],
): Promise<Uint8Array> {
  const design = createDesign(layout, template, style, {});
  const document = new Document({
    title: [layout.name, documentLabel].filter(Boolean).join(' – '),
    creator: layout.name,
    lastModifiedBy: layout.name,
    styles: createDocxStyles(design),
    numbering: DOCX_NUMBERING,
    fonts: [
      {
        name: design.font.family,
        data: decodeFontFile(fontFiles.regular),
        bold: decodeFontFile(fontFiles.bold),
      },
    ],
    sections: [
      {
        properties: createPageProperties(design.page),
        children: [...createHeaderParagraphs(layout), ...body],
      },
    ],
  });
  return new Uint8Array(await Packer.toArrayBuffer(document));
}
