import { readFileSync } from 'node:fs';

import { getResumeFont } from '@/data/resumeFonts';
import { TEMPLATES, getTemplate } from '@/data/templates';
import { FAMILY_SAMPLES } from '@/data/templates/samples';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { renderResumeText } from '@/domain/rendering/renderResumeText';
import { importResumeFile } from '@/services/documents/importResume';
import { createResumeDocx } from '@/services/documentWriters/createResumeDocx';
import type { ResumeContent } from '@/types/resume.types';
import type { Template } from '@/types/template.types';
import { buildEntry, buildResume, buildSection, createTestId } from '@test/fixtures/builders';
import { describeContent } from '@test/fixtures/describeContent';
import { NON_ASCII_RESUME, THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { expect, test } from './support/fixtures';

const ATS_SAFE_TEMPLATES = TEMPLATES.filter((template) => template.atsSafe);
const SAMPLE_RESUMES = [THREE_PAGE_RESUME, NON_ASCII_RESUME, ...Object.values(FAMILY_SAMPLES)];

async function expectEveryField(bytes: Uint8Array, resume: ResumeContent) {
  const { content, notes } = await importResumeFile(bytes, { createId: createTestId });
  expect(describeContent(content)).toEqual(describeContent(resume));
  expect(notes).toEqual([]);
}

function exportDocx(resume: ResumeContent, template: Template) {
  const { packageName, files } = getResumeFont(template.defaultStyle.font);
  const readFont = (file: string) =>
    readFileSync(require.resolve(`${packageName}/${file}`), 'base64');
  const fontFiles = {
    regular: readFont(files.regular),
    bold: readFont(files.bold),
    italic: readFont(files.italic),
  };
  return createResumeDocx({
    layout: buildResumeLayout(resume),
    template,
    style: template.defaultStyle,
    fontFiles,
  });
}

test('the round trip covers 70 templates and 15 resumes', () => {
  expect([ATS_SAFE_TEMPLATES.length, SAMPLE_RESUMES.length]).toEqual([70, 15]);
});

for (const template of ATS_SAFE_TEMPLATES) {
  test(`a PDF from ${template.name} imports with every field`, async ({ renderer }) => {
    await expectEveryField(
      await renderer.renderPdf(THREE_PAGE_RESUME, template),
      THREE_PAGE_RESUME,
    );
  });
}

test('a PDF with several scripts imports with every field', async ({ renderer }) => {
  await expectEveryField(
    await renderer.renderPdf(NON_ASCII_RESUME, getTemplate('meridian')),
    NON_ASCII_RESUME,
  );
});

test('five jobs of two bullets each import in order', async ({ renderer }) => {
  const jobs = ['Alder', 'Birch', 'Cedar', 'Damson', 'Elm'].map((org, index) =>
    buildEntry({
      title: `${org} Site Manager`,
      org,
      startDate: `${2022 - index * 2}-01`,
      endDate: `${2023 - index * 2}-12`,
      bullets: [`Opened ${index + 2} stores`, `Hired ${index + 20} people`],
    }),
  );
  const resume = buildResume({ sections: [buildSection('experience', jobs)] });
  await expectEveryField(await renderer.renderPdf(resume, getTemplate('meridian')), resume);
});

for (const [index, resume] of SAMPLE_RESUMES.entries()) {
  test(`the text export of sample ${index + 1} imports with every field`, async () => {
    await expectEveryField(Buffer.from(renderResumeText(buildResumeLayout(resume))), resume);
  });
}

for (const entryLayout of new Set(TEMPLATES.map(({ traits }) => traits.entry))) {
  test(`a DOCX with ${entryLayout} entries imports with every field`, async () => {
    const template = getTemplate(
      TEMPLATES.find(({ traits }) => traits.entry === entryLayout)?.id ?? '',
    );
    for (const resume of SAMPLE_RESUMES)
      await expectEveryField(await exportDocx(resume, template), resume);
  });
}
