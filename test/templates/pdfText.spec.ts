import { RESUME_FONTS } from '@/data/resumeFonts';
import { getTemplate } from '@/data/templates';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import { expect, test } from './support/fixtures';
import { buildResumeWithBullets } from './support/generatedResumes';
import { readWithBothExtractors } from './support/readPdf';

const TEMPLATE = getTemplate('meridian');
const NAMES = [
  'Олена Ткачук',
  'Łucja Żółć',
  'Nguyễn Thị Ánh',
  '林美玲',
  'Seán O’Farrell',
  'ĐỖ QUỐC TUẤN',
];

for (const { family } of RESUME_FONTS) {
  const style = { ...TEMPLATE.defaultStyle, font: family };

  test(`${family}: ff, fi and fl are extracted as plain letters`, async ({ renderer }) => {
    const bullet = 'Certified staff on efficient office workflows';
    const pdf = await renderer.renderPdf(buildResumeWithBullets([bullet]), TEMPLATE, style);

    for (const text of await readWithBothExtractors(pdf)) expect(text).toContain(bullet);
  });

  // pdfjs maps each glyph back to a character, so an empty box would not extract as the name.
  test(`${family}: a name in any script is drawn and extracted as typed`, async ({ renderer }) => {
    for (const name of NAMES) {
      const resume = buildResume({
        contact: { name, email: '', phone: '', location: '', links: [] },
      });
      const texts = await readWithBothExtractors(await renderer.renderPdf(resume, TEMPLATE, style));

      expect(texts.map((text) => text.trim())).toEqual([name, name]);
    }
  });
}

test('a hyphen is never lost at the end of a line', async ({ renderer }) => {
  const bullet = 'month-end cross-team follow-up '.repeat(15).trim();
  const pdf = await renderer.renderPdf(buildResumeWithBullets([bullet]), TEMPLATE);

  for (const text of await readWithBothExtractors(pdf)) {
    expect(text.replace(/\s+/g, ' ')).toContain(bullet);
  }
});

test.describe('text with markup characters and a trailing vertical tab', () => {
  const organization = 'Hale & Moss <UK>';
  const bullet = 'Kept "R&D" waste <2%';
  const entry = buildEntry({ org: organization, bullets: [`${bullet}\u000b`] });
  const resume = buildResume({ sections: [buildSection('experience', [entry])] });

  test('is shown as typed in the preview', async ({ renderer }) => {
    await renderer.renderPreview(resume, TEMPLATE);

    expect(await renderer.page.locator('.entry-subtitle').textContent()).toBe(organization);
    expect(await renderer.page.getByRole('listitem').textContent()).toBe(bullet);
  });

  test('is extracted as typed from the PDF', async ({ renderer }) => {
    for (const text of await readWithBothExtractors(await renderer.renderPdf(resume, TEMPLATE))) {
      expect(text).toContain(organization);
      expect(text.split('\n')).toContain(`• ${bullet}`);
    }
  });
});
