import { ExternalHyperlink, HeadingLevel, Paragraph, TextRun, type ParagraphChild } from 'docx';

import { splitContactsIntoRows } from '@/domain/rendering/splitContactsIntoRows';
import type { LayoutText, ResumeLayout } from '@/types/layout.types';

import { STYLE_IDS } from './docxStyles';

export const FIELD_SEPARATOR = ' | ';

function createFieldRun({ text, href }: LayoutText): ParagraphChild {
  return href
    ? new ExternalHyperlink({ link: href, children: [new TextRun({ text, style: 'Hyperlink' })] })
    : new TextRun(text);
}

export function createFieldRuns(fields: LayoutText[]): ParagraphChild[] {
  return fields.flatMap((field, index) =>
    index === 0 ? [createFieldRun(field)] : [new TextRun(FIELD_SEPARATOR), createFieldRun(field)],
  );
}

/** Goes in the document's body: many parsers skip Word's page header. */
export function createHeaderParagraphs({ name, headline, contacts }: ResumeLayout): Paragraph[] {
  return [
    name ? new Paragraph({ text: name, heading: HeadingLevel.TITLE }) : [],
    headline ? new Paragraph({ text: headline, style: STYLE_IDS.headline }) : [],
    splitContactsIntoRows(contacts).map(
      (row) => new Paragraph({ children: createFieldRuns(row), style: STYLE_IDS.contact }),
    ),
  ].flat();
}
