import { TEMPLATES, getTemplate } from '@/data/templates';
import { getPageGeometry } from '@/domain/rendering/pageGeometry';
import type { Resume } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import { expect, test } from './support/fixtures';
import {
  buildResumeWithBullets,
  findOnePageBulletCount,
  listBullets,
} from './support/generatedResumes';
import { getPageText, readWithPdfjs, readWithPdftotext, type PdfContent } from './support/readPdf';

const TEMPLATE = getTemplate('meridian');

function findPageIndex(pdf: PdfContent, text: string): number {
  return pdf.pages.findIndex((page) => getPageText(page).includes(text));
}

function readPageTexts(pdf: Buffer): string[] {
  return readWithPdftotext(pdf).split('\f').slice(0, -1);
}

function buildGrowingResume(bulletCount: number): Resume {
  return buildResume({
    sections: [
      buildSection('experience', [
        buildEntry({ bullets: listBullets(bulletCount) }),
        buildEntry({ title: 'Night Porter', bullets: ['Greeted guests', 'Balanced the till'] }),
      ]),
      buildSection('education', [buildEntry({ title: 'B.S. Statistics' })]),
    ],
  });
}

test('a heading stays with its first entry, and a job title with its first bullet', async ({
  renderer,
}) => {
  const fittingCount = await findOnePageBulletCount((count) =>
    renderer.renderPreview(buildGrowingResume(count), TEMPLATE),
  );
  const pageIndexPairs = new Set<string>();
  for (let count = fittingCount; count < fittingCount + 10; count++) {
    const pdf = await readWithPdfjs(await renderer.renderPdf(buildGrowingResume(count), TEMPLATE));
    const jobPageIndex = findPageIndex(pdf, 'Night Porter');
    const headingPageIndex = findPageIndex(pdf, 'EDUCATION');

    expect(findPageIndex(pdf, 'Greeted guests')).toBe(jobPageIndex);
    expect(findPageIndex(pdf, 'B.S. Statistics')).toBe(headingPageIndex);
    pageIndexPairs.add(`${jobPageIndex},${headingPageIndex}`);
  }

  expect([...pageIndexPairs]).toEqual(['0,0', '0,1', '1,1']);
});

test('a long entry fills its page and breaks between bullets', async ({ renderer }) => {
  const bullets = listBullets(40, `Started ${'a long piece of work '.repeat(7)}and finished`);
  const pdf = await readWithPdfjs(
    await renderer.renderPdf(buildResumeWithBullets(bullets), TEMPLATE),
  );
  const { height, marginY } = getPageGeometry(TEMPLATE, TEMPLATE.defaultStyle);
  const lastLine = pdf.pages[0]?.at(-1);

  expect(lastLine?.baseline).toBeGreaterThan(height - marginY - 50);
  expect(pdf.pages[1]?.find((line) => line.text.includes('piece'))?.text).toMatch(/^• +Started/);
});

for (const template of TEMPLATES) {
  test(`${template.name}: a name and one job print on one page`, async ({ renderer }) => {
    const resume = buildResumeWithBullets([]);
    resume.contact = { name: 'Priya Raman', email: '', phone: '', location: '', links: [] };

    expect(readPageTexts(await renderer.renderPdf(resume, template))).toHaveLength(1);
  });

  test(`${template.name}: a full page prints no blank page, and one more line moves alone`, async ({
    renderer,
  }) => {
    const buildFilledResume = (count: number): Resume => buildResumeWithBullets(listBullets(count));
    const count = await findOnePageBulletCount((bulletCount) =>
      renderer.renderPreview(buildFilledResume(bulletCount), template),
    );
    const fullPages = readPageTexts(await renderer.renderPdf(buildFilledResume(count), template));
    const overflowPages = readPageTexts(
      await renderer.renderPdf(buildFilledResume(count + 1), template),
    );

    expect(fullPages).toHaveLength(1);
    expect(overflowPages).toHaveLength(2);
    expect(overflowPages[1]?.match(/Shipped release \d+/g)).toEqual([
      `Shipped release ${count + 1}`,
    ]);
  });
}
