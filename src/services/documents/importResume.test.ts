import { strToU8, zipSync } from 'fflate';

import { getTemplate } from '@/data/templates';
import { convertToJsonResume } from '@/domain/exporting/convertToJsonResume';
import { serializeResumeJson } from '@/domain/exporting/serializeResumeJson';
import {
  MAX_EXPANDED_DOCX_SIZE,
  MAX_IMPORT_FILE_SIZE,
  MAX_IMPORT_TEXT_LENGTH,
} from '@/domain/parsing/ImportError';
import { createTestId } from '@test/fixtures/builders';
import { describeContent } from '@test/fixtures/describeContent';
import {
  createDocx,
  createPdf,
  renderWordParagraph,
  renderWordTable,
} from '@test/fixtures/import/createDocuments';
import { RESUME_TEXT } from '@test/fixtures/import/resumeText';
import { THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { importResumeFile, importResumeText } from './importResume';

const importFile = (bytes: Uint8Array) => importResumeFile(bytes, { createId: createTestId });
const describeFile = async (bytes: Uint8Array) =>
  describeContent((await importFile(bytes)).content);

describe('Word files', () => {
  const contactXml =
    renderWordParagraph('Tobias Wrenfield') + renderWordParagraph('tobias@example.com');
  const skillsXml = renderWordParagraph('Skills', true) + renderWordParagraph('Joinery, Glazing');
  const boxXml = `<w:txbxContent>${contactXml}</w:txbxContent>`;

  test.each([
    ['the page header', createDocx(skillsXml, contactXml)],
    [
      'a legacy text box',
      createDocx(
        `<w:p><w:r><w:pict><v:shape><v:textbox>${boxXml}</v:textbox></v:shape></w:pict></w:r></w:p>${skillsXml}`,
      ),
    ],
    [
      'a drawing text box',
      createDocx(
        `<w:p><w:r><w:drawing><wps:txbx>${boxXml}</wps:txbx></w:drawing></w:r></w:p>${skillsXml}`,
      ),
    ],
    [
      'a text box anchored below a heading',
      createDocx(
        `${skillsXml}<w:p><w:r><w:drawing><wps:txbx>${boxXml}</wps:txbx></w:drawing></w:r></w:p>`,
      ),
    ],
  ])('reads a name and an email address that are only in %s', async (_, bytes) => {
    expect(await describeFile(bytes)).toEqual([
      'name: Tobias Wrenfield',
      'email: tobias@example.com',
      'section: skills "Skills"',
      'skill: Joinery',
      'skill: Glazing',
    ]);
  });

  test('reads a table with dates beside each job', async () => {
    const jobXml =
      renderWordParagraph('Joiner, Oakfield') + renderWordParagraph('• Fitted 30 kitchens');
    const bytes = createDocx(
      contactXml +
        renderWordParagraph('Experience', true) +
        renderWordTable([[renderWordParagraph('2019 - 2022'), jobXml]]),
    );
    expect((await describeFile(bytes)).slice(3)).toEqual([
      'title: Joiner',
      'org: Oakfield',
      'dates: 2019 – 2022',
      'bullet: Fitted 30 kitchens',
    ]);
  });

  test('reads each cell of a table of references as one entry', async () => {
    const cells = ['Ada Byrne', 'Sam Okoro'].map((name) =>
      [name, 'Site Manager', 'Oakfield', '0161 496 0000']
        .map((text) => renderWordParagraph(text))
        .join(''),
    );
    const bytes = createDocx(
      contactXml + skillsXml + renderWordParagraph('References', true) + renderWordTable([cells]),
    );
    expect((await describeFile(bytes)).filter((field) => field.startsWith('title'))).toEqual([
      'title: Ada Byrne',
      'title: Sam Okoro',
    ]);
  });

  test('takes bold text for a heading', async () => {
    const bytes = createDocx(
      contactXml +
        skillsXml +
        renderWordParagraph('Off The Clock', true) +
        renderWordParagraph('I restore boats.'),
    );
    expect((await importFile(bytes)).notes).toMatchObject([
      { heading: 'Off The Clock', text: 'I restore boats.' },
    ]);
  });
});

test.each([
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${RESUME_TEXT}`)],
  ['UTF-16 LE', Buffer.from(`\ufeff${RESUME_TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\ufeff${RESUME_TEXT}`, 'utf16le').swap16()],
  [
    'Windows-1252',
    Buffer.from(RESUME_TEXT.replace(/•/g, '\u0095').replace(/–/g, '\u0096'), 'latin1'),
  ],
])('reads text in %s like UTF-8', async (_, bytes) => {
  expect(await describeFile(bytes)).toEqual(await describeFile(strToU8(RESUME_TEXT)));
});

describe('JSON', () => {
  test('keeps the content, title, template and style of the app’s export', async () => {
    const { title, style, sections, contact } = THREE_PAGE_RESUME;
    const templateId = getTemplate('quill').id;
    expect(
      await importFile(strToU8(serializeResumeJson({ ...THREE_PAGE_RESUME, templateId }))),
    ).toMatchObject({
      content: { sections, contact },
      settings: { title, style, templateId },
    });
  });

  test('reads every field of the app’s JSON Resume export', async () => {
    // The format requires a scheme in links, and has no section order.
    const normalizeFields = (fields: string[]) =>
      fields.map((field) => field.replace(/https:\/\//g, '')).sort();
    const fields = await describeFile(
      strToU8(JSON.stringify(convertToJsonResume(THREE_PAGE_RESUME))),
    );
    expect(normalizeFields(fields)).toEqual(normalizeFields(describeContent(THREE_PAGE_RESUME)));
  });

  test('reads JSON in a code fence', async () => {
    expect(await describeFile(strToU8('```json\n{"basics": {"name": "Ana Ruiz"}}\n```\n'))).toEqual(
      ['name: Ana Ruiz'],
    );
  });

  test('reads older field names, null values and other date spellings in a JSON Resume', async () => {
    const resume = {
      basics: { name: 'Ana Ruiz', phone: null },
      work: [
        {
          company: 'Nord',
          position: 'Chef',
          startDate: 'March 2020',
          endDate: '2022-06-30T00:00:00Z',
        },
      ],
    };
    expect(await describeFile(strToU8(JSON.stringify(resume)))).toEqual([
      'name: Ana Ruiz',
      'section: experience "Experience"',
      'title: Chef',
      'org: Nord',
      'dates: Mar 2020 – Jun 2022',
    ]);
  });
});

function createCompoundFile(streamName: string): Uint8Array {
  const bytes = Buffer.alloc(1024);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write(streamName, 640, 'utf16le');
  return bytes;
}

function createExpandingDocx(): Uint8Array {
  return zipSync({ 'word/document.xml': new Uint8Array(MAX_EXPANDED_DOCX_SIZE + 1) }, { level: 1 });
}

const PASSWORD_HASH = `<${'ab'.repeat(32)}>`;
const ENCRYPTION = `/ID [<00> <00>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${PASSWORD_HASH} /U ${PASSWORD_HASH} >>`;

test.each<[string, string, () => Uint8Array]>([
  ['a scanned PDF', 'No readable text found', () => createPdf([[]])],
  [
    'a scan with a watermark',
    'No readable text found',
    () => createPdf([[[50, 400, 'Scanned with PocketScan']]]),
  ],
  ['a photo', 'No readable text found', () => Buffer.from('ffd8ffe00010', 'hex')],
  ['an encrypted PDF', 'This file is password-protected', () => createPdf([[]], ENCRYPTION)],
  [
    'an encrypted DOCX',
    'This file is password-protected',
    () => createCompoundFile('EncryptedPackage'),
  ],
  ['a .doc file', 'This is an old .doc file', () => createCompoundFile('WordDocument')],
  ['a truncated PDF', 'This file is damaged', () => createPdf([[]]).slice(0, 40)],
  ['a truncated DOCX', 'This file is damaged', () => createDocx('').slice(0, 80)],
  ['truncated JSON', 'This file isn’t valid JSON', () => strToU8('{"basics": {')],
  ['a large file', 'This file is over 10 MB', () => new Uint8Array(MAX_IMPORT_FILE_SIZE + 1)],
  ['a PDF of 31 pages', 'This document is over 30 pages', () => createPdf(Array(31).fill([]))],
  [
    'a very long text',
    'This document is over 30 pages',
    () => strToU8('a'.repeat(MAX_IMPORT_TEXT_LENGTH + 1)),
  ],
  ['an expanding DOCX', 'This Word file expands to over 50 MB', createExpandingDocx],
  [
    'a spreadsheet',
    'This kind of file can’t be imported',
    () => zipSync({ 'xl/workbook.xml': strToU8('<a/>') }),
  ],
  ['RTF', 'This kind of file can’t be imported', () => strToU8('{\\rtf1 Ana}')],
  ['an empty file', 'This file is empty', () => new Uint8Array()],
  ['a backup', 'This is a ClearVitae backup', () => strToU8('{"schemaVersion": 1}')],
  ['other JSON', 'This JSON file isn’t a resume', () => strToU8('{"name": "package"}')],
])('rejects %s with "%s"', async (_, message, createBytes) => {
  await expect(importFile(createBytes())).rejects.toThrow(message);
});

test('lets a timer cancel the parse of a long text', async () => {
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 30));
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(
    importResumeText(RESUME_TEXT, { createId: createTestId, signal: controller.signal }),
  ).rejects.toThrow('aborted');
  clock.mockRestore();
});
