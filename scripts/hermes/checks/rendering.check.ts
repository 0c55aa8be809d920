import { TEMPLATES } from '@/data/templates';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { renderResumeHtml } from '@/domain/rendering/renderResumeHtml';
import { NON_ASCII_RESUME } from '@test/fixtures/sampleResumes';

export function run(): void {
  const layout = buildResumeLayout({ ...NON_ASCII_RESUME, summary: 'Kept <2% 🙂 waste\u0007' });
  for (const template of TEMPLATES) {
    const html = renderResumeHtml(layout, template, template.defaultStyle);
    for (const expectedText of [
      'Łucja',
      '<p>Kept &lt;2% 🙂 waste</p>',
      'href="https://example.com/łucja"',
    ]) {
      if (!html.includes(expectedText)) {
        throw new Error(`The HTML of template "${template.id}" lacks "${expectedText}".`);
      }
    }
  }
}
