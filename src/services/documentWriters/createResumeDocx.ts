import { HeadingLevel, Paragraph, Tab, TextRun } from 'docx';

import { isOrganizationFirst } from '@/domain/rendering/isOrganizationFirst';
import type { LayoutEntry, LayoutSection, LayoutSkillGroup } from '@/types/layout.types';
import type { TemplateTraits } from '@/types/template.types';

import { createFieldRuns, FIELD_SEPARATOR } from './docxHeader';
import { BULLET_LIST_REFERENCE, STYLE_IDS } from './docxStyles';
import { packDocx, type DocxSource } from './packDocx';

/** A longer heading would run into the dates at 12 pt. */
const MAX_ONE_LINE_HEADING_LENGTH = 60;

function getHeadingFields(
  { title, organization, location }: LayoutEntry,
  startsWithOrganization: boolean,
): string[] {
  const names = startsWithOrganization ? [organization, title] : [title, organization];
  return [...names, location].filter(Boolean);
}

/** Without `isOneLine`, the fields after the first move to a second line. */
function createEntryParagraphs(
  entry: LayoutEntry,
  fields: string[],
  isOneLine: boolean,
): Paragraph[] {
  const { dates, details, bullets } = entry;
  const [primaryField = '', ...otherFields] = fields;
  const detailLines = [
    isOneLine ? [] : otherFields.map((text) => ({ text, href: null })),
    details,
  ].filter((line) => line.length > 0);

  const heading = new Paragraph({
    heading: HeadingLevel.HEADING_2,
    keepNext: detailLines.length + bullets.length > 0,
    children: [
      new TextRun({ text: primaryField, bold: true }),
      ...(isOneLine ? otherFields.map((text) => new TextRun(FIELD_SEPARATOR + text)) : []),
      ...(dates
        ? [new TextRun({ children: [new Tab(), dates], style: STYLE_IDS.secondaryText })]
        : []),
    ],
  });
  return [
    ...(fields.length > 0 || dates ? [heading] : []),
    ...detailLines.map(
      (line) =>
        new Paragraph({
          children: createFieldRuns(line),
          style: STYLE_IDS.entryDetails,
          keepNext: bullets.length > 0,
        }),
    ),
    ...bullets.map(
      ({ text }) =>
        new Paragraph({
          text,
          style: STYLE_IDS.bullet,
          numbering: { reference: BULLET_LIST_REFERENCE, level: 0 },
        }),
    ),
  ];
}

function createSkillParagraph({ label, skills }: LayoutSkillGroup): Paragraph {
  const labelRuns = label ? [new TextRun({ text: `${label}: `, bold: true })] : [];
  return new Paragraph({
    children: [...labelRuns, new TextRun(skills.map(({ text }) => text).join(', '))],
  });
}

function createSectionBody(section: LayoutSection, traits: TemplateTraits): Paragraph[] {
  switch (section.kind) {
    case 'summary':
      return section.paragraphs.map((text) => new Paragraph(text));
    case 'entries': {
      const getFields = (entry: LayoutEntry): string[] =>
        getHeadingFields(entry, isOrganizationFirst(section.type, traits));
      const isOneLine =
        traits.entry === 'oneLine' &&
        section.entries.every(
          (entry) => getFields(entry).join(FIELD_SEPARATOR).length <= MAX_ONE_LINE_HEADING_LENGTH,
        );
      return section.entries.flatMap((entry) =>
        createEntryParagraphs(entry, getFields(entry), isOneLine),
      );
    }
    case 'skills':
      return section.groups.map(createSkillParagraph);
  }
}

/** One column of paragraphs whatever the template: parsers misread tables and text boxes. */
export function createResumeDocx(source: DocxSource): Promise<Uint8Array> {
  const body = source.layout.sections.flatMap((section) => [
    new Paragraph({ text: section.heading, heading: HeadingLevel.HEADING_1 }),
    ...createSectionBody(section, source.template.traits),
  ]);
  return packDocx(source, 'Resume', body);
}
