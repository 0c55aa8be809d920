import JSZip from 'jszip';
import { extractRawText } from 'mammoth';

import { getTemplate } from '@/data/templates';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import type { Resume } from '@/types/resume.types';
import { createFakeFontService } from '@test/fakes/fakeFontService';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import { NON_ASCII_RESUME, ONE_PAGE_RESUME, THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { createCoverLetterDocx, createResumeDocx } from './docxWriters';
import type { DocxSource } from './packDocx';

async function buildSource(resume: Resume): Promise<DocxSource> {
  return {
    layout: buildResumeLayout(resume),
    template: getTemplate(resume.templateId),
    style: resume.style,
    fontFiles: await createFakeFontService().loadFontFiles(resume.style.font),
  };
}

async function readPart(resume: Resume, partName: string): Promise<string> {
  const archive = await JSZip.loadAsync(await createResumeDocx(await buildSource(resume)));
  const part = archive.file(partName);
  if (!part) throw new Error(`The DOCX has no part ${partName}.`);
  return part.async('string');
}

async function readText(resume: Resume): Promise<string> {
  const docx = await createResumeDocx(await buildSource(resume));
  return (await extractRawText({ buffer: Buffer.from(docx) })).value;
}

/** The XML of the paragraph that contains `text`. */
async function readParagraph(resume: Resume, text: string): Promise<string | undefined> {
  const xml = await readPart(resume, 'word/document.xml');
  return xml.split('<w:p>').find((paragraph) => paragraph.includes(text));
}

const entry = buildEntry({ org: 'Hale & Moss <UK>\v', bullets: ['Kept "R&D" waste <2%\v'] });
const resume = buildResume({ sections: [buildSection('experience', [entry])] });

test('writes markup characters as typed', async () => {
  const text = await readText(resume);
  expect(text).toContain('Hale & Moss <UK>');
  expect(text).toContain('\nKept "R&D" waste <2%\n');
});

test('puts the links of long contact details in a paragraph of their own', async () => {
  const link = 'https://example.com/in/priya-raman-1a2b3c4d5';
  const text = await readText({ ...resume, contact: { ...resume.contact, links: [link] } });
  expect(text.split('\n')).toContain(link);
});

test.each(['word/document.xml', 'docProps/core.xml'])(
  '%s holds no character that XML forbids',
  async (partName) => {
    const contact = { ...resume.contact, name: 'Priya\u0000 \uD800Raman\uFFFF' };
    expect(await readPart({ ...resume, contact }, partName)).not.toMatch(
      /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFC]/,
    );
  },
);

test.each([
  ['three-page', THREE_PAGE_RESUME],
  ['non-ASCII', NON_ASCII_RESUME],
])('holds every field of a %s resume', async (_name, sampleResume) => {
  const { name, contacts, sections } = buildResumeLayout(sampleResume);
  const fields = sections.flatMap((section) => {
    if (section.kind === 'summary') return section.paragraphs;
    if (section.kind === 'skills')
      return section.groups.flatMap(({ label, skills }) => [
        label,
        ...skills.map(({ text }) => text),
      ]);
    return section.entries.flatMap(({ title, organization, location, dates, details, bullets }) => [
      title,
      organization,
      location,
      dates,
      ...[...details, ...bullets].map(({ text }) => text),
    ]);
  });
  const text = await readText(sampleResume);
  expect(fields.length).toBeGreaterThan(10);
  expect(
    [name, ...contacts.map((contact) => contact.text), ...fields].filter(
      (field) => !text.includes(field),
    ),
  ).toEqual([]);
});

test.each([
  ['Priya Raman', 'Title'],
  ['Experience', 'Heading1'],
  ['Data Analyst', 'Heading2'],
])('gives "%s" the style %s', async (text, styleId) => {
  expect(await readParagraph(resume, text)).toContain(`<w:pStyle w:val="${styleId}"/>`);
});

test('makes a bullet a list item with one paragraph style', async () => {
  const paragraph = await readParagraph(resume, 'waste');
  expect(paragraph).toContain('<w:numPr>');
  expect(paragraph?.match(/<w:pStyle /g)).toHaveLength(1);
});

test('aligns the dates with a right tab stop', async () => {
  expect(await readText(resume)).toContain('\tJan 2022 – Mar 2023');
  expect(await readPart(resume, 'word/styles.xml')).toContain('<w:tab w:val="right"');
});

test('uses no table, text box or columns for a two-column template', async () => {
  const xml = await readPart({ ...ONE_PAGE_RESUME, templateId: 'mosaic' }, 'word/document.xml');
  expect(xml).not.toMatch(/<w:(?:tbl|txbxContent|framePr|cols)\b/);
});

test('links the email address', async () => {
  expect(await readPart(resume, 'word/_rels/document.xml.rels')).toContain(
    'Target="mailto:priya.raman@example.com"',
  );
});

describe('with a changed style', () => {
  const styledResume = buildResume({
    style: { accent: '#1565C0', font: 'Lora', sizePt: 11.5, spacing: 'relaxed', paper: 'letter' },
  });

  test.each([
    ['font', 'word/styles.xml', /w:ascii="Lora"/],
    ['embedded font', 'word/fontTable.xml', /w:name="Lora".*<w:embedRegular .*<w:embedBold /],
    ['text size', 'word/styles.xml', /<w:sz w:val="23"\/>/],
    ['accent', 'word/styles.xml', /<w:color w:val="1565C0"\/>/i],
    ['paper', 'word/document.xml', /<w:pgSz w:w="12240" w:h="15840"/],
  ])('sets the %s', async (_name, partName, expectedPattern) => {
    expect(await readPart(styledResume, partName)).toMatch(expectedPattern);
  });
});

test("a cover letter has the resume's header and its own paragraphs", async () => {
  const docx = await createCoverLetterDocx(
    await buildSource(resume),
    'Dear Ms Hale,\r\n\r\nI <3 data.',
  );
  const { value } = await extractRawText({ buffer: Buffer.from(docx) });
  expect(value.trim().split('\n\n')).toEqual([
    'Priya Raman',
    'priya.raman@example.com | (614) 555-0142 | Columbus, OH',
    'Dear Ms Hale,',
    'I <3 data.',
  ]);
});
