import { isDetailSection } from '@/domain/editing/resumeSections';
import { createTestId } from '@test/fixtures/builders';
import { describeContent } from '@test/fixtures/describeContent';
import { type PositionedText, createPdf } from '@test/fixtures/import/createDocuments';

import { importResumeFile } from './importResume';

const HEADING = { size: 13, isBold: true };
const BOLD = { isBold: true };
const HEADER: PositionedText[] = [
  [50, 50, 'Ana Ruiz', { size: 22 }],
  [50, 68, 'ana@example.com'],
];
const FULL_LINE =
  'Wrote the seasonal menus with the owner and costed every dish to a target of 28% before its presen-';

const importPdf = (...pages: PositionedText[][]) =>
  importResumeFile(createPdf(pages), { createId: createTestId });
const importEntries = async (...pages: PositionedText[][]) =>
  (await importPdf(...pages)).content.sections
    .filter(isDetailSection)
    .flatMap(({ entries }) => entries);

test('reads each of two columns to its end, across pages', async () => {
  const { content } = await importPdf(
    [
      ...HEADER,
      [50, 100, 'Skills', HEADING],
      [200, 100, 'Experience', HEADING],
      [50, 120, 'Butchery'],
      [200, 120, 'Chef, Nord', BOLD],
      [500, 120, '2020 – 2022'],
      [50, 134, 'Pastry'],
      [200, 134, '• Halved food waste'],
    ],
    [
      [50, 50, 'Rostering'],
      [200, 50, '• Trained nine apprentices'],
      [50, 64, 'Costing'],
      [200, 64, '• Wrote menus'],
    ],
  );
  expect(describeContent(content).slice(2)).toEqual([
    'section: experience "Experience"',
    'title: Chef',
    'org: Nord',
    'dates: 2020 – 2022',
    'bullet: Halved food waste',
    'bullet: Trained nine apprentices',
    'bullet: Wrote menus',
    'section: skills "Skills"',
    'skill: Butchery',
    'skill: Pastry',
    'skill: Rostering',
    'skill: Costing',
  ]);
});

test('joins a date that wraps in a left gutter', async () => {
  expect(
    await importEntries([
      ...HEADER,
      [50, 100, 'Experience', HEADING],
      [50, 120, 'March 2020 –'],
      [150, 120, 'Chef, Nord', BOLD],
      [50, 132, 'June 2022'],
      [150, 132, '• Halved food waste'],
    ]),
  ).toMatchObject([
    {
      title: 'Chef',
      startDate: '2020-03',
      endDate: '2022-06',
      bullets: [{ text: 'Halved food waste' }],
    },
  ]);
});

test('reads a location, dates and a duration that are stacked at the right', async () => {
  expect(
    await importEntries([
      ...HEADER,
      [50, 100, 'Experience', HEADING],
      [50, 120, 'Chef, Nord', BOLD],
      [500, 120, 'Salem, OR'],
      [50, 132, '• Halved waste'],
      [495, 132, '2020 – 2022'],
      [50, 144, '• Wrote menus'],
      [515, 144, '2 years'],
    ]),
  ).toMatchObject([
    {
      location: 'Salem, OR',
      endDate: '2022',
      bullets: [{ text: 'Halved waste' }, { text: 'Wrote menus' }],
    },
  ]);
});

test('separates bullets without markers and joins a hyphenated word', async () => {
  const [entry] = await importEntries([
    ...HEADER,
    [50, 100, 'Experience', HEADING],
    [50, 120, 'Chef, Nord, 2020', BOLD],
    [70, 134, FULL_LINE],
    [70, 146, 'tation'],
    [70, 158, 'Pastry Section'],
  ]);
  expect(entry?.bullets.map(({ text }) => text)).toEqual([
    FULL_LINE.replace(/-$/, 'tation'),
    'Pastry Section',
  ]);
});

test('starts a bullet without a marker at a verb that follows a full line', async () => {
  const sentence = FULL_LINE.replace('its presen-', 'its launch.');
  const [entry] = await importEntries([
    ...HEADER,
    [50, 100, 'Experience', HEADING],
    [50, 120, 'Chef, Nord, 2020', BOLD],
    [70, 134, FULL_LINE],
    [70, 146, 'tation.'],
    [70, 158, sentence],
    [70, 170, 'Halved food waste.'],
  ]);
  expect(entry?.bullets.slice(1)).toMatchObject([
    { text: sentence },
    { text: 'Halved food waste.' },
  ]);
});

test('omits running headers and page numbers', async () => {
  const [entry] = await importEntries(
    [
      ...HEADER,
      [50, 100, 'Experience', HEADING],
      [50, 120, 'Chef, Nord, 2020', BOLD],
      [50, 134, '• Halved waste'],
      [280, 770, 'Page 1 of 2'],
    ],
    [
      [50, 30, 'Ana Ruiz'],
      [50, 60, '• Wrote menus'],
      [280, 770, 'Page 2 of 2'],
    ],
  );
  expect(entry).toMatchObject({ bullets: [{ text: 'Halved waste' }, { text: 'Wrote menus' }] });
});

test('keeps the word breaks of a letter-spaced name', async () => {
  const { content } = await importPdf([
    [50, 50, 'ANA MARIA RUIZ', { size: 20, letterSpacing: 3 }],
    [50, 70, 'hello@example.com'],
  ]);
  expect(content.contact.name).toBe('Ana Maria Ruiz');
});

test('recognises a letter-spaced heading with a word of two letters', async () => {
  const { content } = await importPdf([
    ...HEADER,
    [50, 100, 'Areas of Expertise', { ...HEADING, letterSpacing: 3 }],
    [50, 120, 'Pastry'],
  ]);
  expect(content.sections).toMatchObject([{ type: 'skills', title: 'Areas of Expertise' }]);
});

test('reads skill chips', async () => {
  const { content } = await importPdf([
    ...HEADER,
    [50, 100, 'Skills', HEADING],
    [50, 120, 'Menu design'],
    [125, 120, 'Pastry'],
    [170, 120, 'Stock control'],
  ]);
  expect(content.sections[0]?.entries).toMatchObject([
    { name: 'Menu design' },
    { name: 'Pastry' },
    { name: 'Stock control' },
  ]);
});

test('keeps a gutter heading apart from the one-line section above it', async () => {
  const { content } = await importPdf([
    ...HEADER,
    [50, 100, 'Summary', BOLD],
    [170, 100, 'Primary teacher with a focus on literacy.'],
    [50, 117, 'Experience', BOLD],
    [170, 117, 'Teacher, Merri Creek School, 2020 – 2022'],
  ]);
  expect(content.sections).toMatchObject([{ type: 'experience', entries: [{ title: 'Teacher' }] }]);
});

test('does not take gutter labels with the words of a heading for a column', async () => {
  const { content } = await importPdf([
    ...HEADER,
    [150, 100, 'Skills', HEADING],
    [90, 120, 'Statistics'],
    [150, 120, 'Stan, JAGS'],
    [90, 134, 'Other'],
    [150, 134, 'QGIS, LaTeX'],
    [150, 160, 'Languages', HEADING],
    [90, 180, 'Swedish'],
    [150, 180, 'Native'],
  ]);
  expect(content.sections[1]?.entries).toMatchObject([{ name: 'Swedish', level: 'Native' }]);
});

test('reports progress for each page', async () => {
  const onProgress = jest.fn();
  await importResumeFile(createPdf([HEADER, [], []]), { createId: createTestId, onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('stops at the next page once aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(
    importResumeFile(createPdf([HEADER, [], []]), {
      createId: createTestId,
      signal: controller.signal,
      onProgress,
    }),
  ).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});

describe('in a narrow sidebar that an email address overflows', () => {
  const importSidebar = (sidebarTexts: PositionedText[]) =>
    importPdf([
      [220, 50, 'Ana Ruiz, BSN,', { size: 22 }],
      [220, 74, 'RN', { size: 22 }],
      [220, 90, 'Critical Care Nurse'],
      [220, 110, 'Experience', HEADING],
      [220, 130, 'Nurse, Riverside Hospital, 2020', BOLD],
      [220, 144, '• Led the night shift'],
      [30, 110, 'Contact', HEADING],
      [30, 130, 'ana.ruiz.critical.care.rn@example.com'],
      ...sidebarTexts,
    ]);

  test('joins a wrapped title and a wrapped issuer', async () => {
    const { content } = await importSidebar([
      [30, 160, 'Licenses', HEADING],
      [30, 180, 'Critical Care', BOLD],
      [30, 192, 'Registered Nurse', BOLD],
      [30, 204, 'American Board of'],
      [30, 216, 'Specialty Nursing'],
      [30, 228, '2020'],
    ]);
    expect(content.sections.find(({ type }) => type === 'certifications')?.entries).toMatchObject([
      { title: 'Critical Care Registered Nurse', org: 'American Board of Specialty Nursing' },
    ]);
  });

  test('ends an item at its closing bracket', async () => {
    const { content } = await importSidebar([
      [30, 160, 'Languages', HEADING],
      [30, 180, 'Brazilian Portuguese (native speaker)'],
      [30, 192, 'Igbo (conversational)'],
    ]);
    expect(content.sections.find(({ type }) => type === 'languages')?.entries).toHaveLength(2);
  });

  test('puts the references of the main column after the sections of the sidebar', async () => {
    const { content } = await importSidebar([
      [220, 170, 'References', HEADING],
      [220, 190, 'Available on request'],
      [30, 160, 'Skills', HEADING],
      [30, 180, 'Triage'],
    ]);
    expect(content.sections.map(({ type }) => type)).toEqual(['experience', 'skills', 'custom']);
  });

  test('keeps the letters that wrapped below the name with the others', async () => {
    const { content, notes } = await importSidebar([]);
    expect([content.headline, notes]).toEqual(['Critical Care Nurse | BSN, RN', []]);
  });
});
