import { TEMPLATES, getTemplate } from '@/data/templates';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import type { BrowserRenderer } from '../../scripts/rendering/BrowserRenderer';
import { expect, test } from './support/fixtures';
import { readWithPdfjs } from './support/readPdf';

const LINK = `https://example.com/${'reports/annual-review_'.repeat(7)}`.slice(0, 160);
const EMAIL = `${'maximiliana.featherstonehaugh.'.repeat(2).slice(0, 48)}@example.com`;
const RESUME = buildResume({
  headline:
    'Senior Vice President of International Regulatory Affairs and Corporate Responsibility',
  contact: {
    name: 'Maximiliana Featherstonehaugh-Cholmondeley',
    email: EMAIL,
    phone: '+44 20 7946 0958',
    location: 'Llanfairpwllgwyngyll, United Kingdom',
    links: [LINK],
  },
  sections: [
    buildSection('projects', [buildEntry({ bullets: [`Published at ${LINK}`] })]),
    buildSection('certifications', [buildEntry({ extra: { url: LINK } })], {
      title: 'Licences, Registrations and Professional Certifications',
    }),
    buildSkillSection(['Pharmacovigilance/Pharmacoepidemiology', 'SQL']),
  ],
});

/** The text that leaves its column or the header, or that is drawn over other text. */
function findMisplacedText({ page }: BrowserRenderer): Promise<string[]> {
  return page
    .locator('.sheet')
    .first()
    .evaluate((sheet) => {
      const walker = document.createTreeWalker(sheet, NodeFilter.SHOW_TEXT);
      const range = document.createRange();
      const earlierBoxes: DOMRect[] = [];
      const misplacedTexts: string[] = [];
      for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        const column = node.parentElement?.closest('.header, .contact-bar, .main, .sidebar');
        if (!column || !node.textContent?.trim()) continue;
        range.selectNodeContents(node);
        const boxes = [...range.getClientRects()];
        const isMisplaced = boxes.some((box) => {
          const middleY = box.top + box.height / 2;
          const isInside = [...column.getClientRects()].some(
            ({ left, right }) => box.left >= left - 1 && box.right <= right + 1,
          );
          const overlaps = earlierBoxes.some(
            (other) =>
              other.left < box.right - 1 &&
              box.left < other.right - 1 &&
              other.top < middleY &&
              middleY < other.bottom,
          );
          return !isInside || overlaps;
        });
        if (isMisplaced) misplacedTexts.push(node.textContent);
        earlierBoxes.push(...boxes);
      }
      return misplacedTexts;
    });
}

test('long words wrap inside their column and overlap nothing, in every template', async ({
  renderer,
}) => {
  expect([LINK.length, EMAIL.length, TEMPLATES.length]).toEqual([160, 60, 93]);
  for (const template of TEMPLATES) {
    await renderer.renderPreview(RESUME, template, { ...template.defaultStyle, sizePt: 12 });

    expect.soft(await findMisplacedText(renderer), template.name).toEqual([]);
  }
});

test('a long name with credentials takes two lines at most in a single column', async ({
  renderer,
}) => {
  const name = 'María Fernanda Rodríguez-Villanueva, MSN, RN';
  const resume = buildResume({ contact: { ...RESUME.contact, name } });
  for (const template of TEMPLATES.filter(({ singleColumn }) => singleColumn)) {
    await renderer.renderPreview(resume, template);
    const lineCount = await renderer.page
      .locator('.name')
      .evaluate(
        (heading) => heading.clientHeight / parseFloat(getComputedStyle(heading).lineHeight),
      );

    expect.soft(lineCount, template.name).toBeLessThanOrEqual(2);
  }
});

for (const template of ['meridian', 'mosaic'].map(getTemplate)) {
  test(`${template.name}: a long link and email address lose no characters`, async ({
    renderer,
  }) => {
    const { text } = await readWithPdfjs(await renderer.renderPdf(RESUME, template));

    expect(text.replace(/\s/g, '')).toContain(`Publishedat${LINK}`);
    expect(text.replace(/\s/g, '')).toContain(EMAIL);
  });
}
