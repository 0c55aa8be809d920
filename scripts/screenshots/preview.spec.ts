import type { Page } from '@playwright/test';

import { createBlankContent } from '@/domain/editing/resumeFactories';
import { waitForPreview } from '@test/e2e/support/previewDriver';
import { buildJob, buildResume, createTestId } from '@test/fixtures/builders';
import { ONE_PAGE_RESUME, THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { captureScreen } from './captureScreen';

const onePage = {
  path: `/resumes/${ONE_PAGE_RESUME.id}/preview`,
  seed: { resumes: [ONE_PAGE_RESUME] },
};
const longResume = {
  ...THREE_PAGE_RESUME,
  title: 'Principal research scientist, applied statistics '.repeat(4),
};
const threePages = { path: `/resumes/${longResume.id}/preview`, seed: { resumes: [longResume] } };
const blankResume = buildResume(createBlankContent(['experience'], createTestId));
const job = buildJob({ resumeId: ONE_PAGE_RESUME.id, description: 'Requirements: SQL.' });
const RESUME_FONT_URL = /_400Regular_Italic.*\.ttf/;

function pressButtons(...names: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    await waitForPreview(page);
    for (const name of names) await page.getByRole('button', { name }).last().click();
  };
}

captureScreen('preview', { ...onePage, prepare: waitForPreview });
captureScreen('preview-blank', {
  path: `/resumes/${blankResume.id}/preview`,
  seed: { resumes: [blankResume] },
  prepare: waitForPreview,
});
captureScreen('preview-long', { ...threePages, prepare: pressButtons('Zoom out', 'Zoom out') });
captureScreen('preview-loading', {
  ...onePage,
  setUp: (page) => page.route(RESUME_FONT_URL, () => undefined),
});
captureScreen('preview-failed', {
  ...onePage,
  setUp: (page) => page.route(RESUME_FONT_URL, (route) => route.abort()),
  prepare: (page) => page.getByText('The preview didn’t load').waitFor(),
});
captureScreen('style', { ...onePage, prepare: pressButtons('Style') });
captureScreen('style-too-long', {
  ...threePages,
  prepare: pressButtons('Style', 'Fit to one page'),
});
captureScreen('style-color', { ...onePage, prepare: pressButtons('Style', 'Any colour') });
captureScreen('export', { ...onePage, prepare: pressButtons('Export') });
captureScreen('export-cover-letter', {
  path: `/jobs/${job.id}/cover-letter`,
  seed: { resumes: [ONE_PAGE_RESUME], jobs: [job] },
  prepare: (page) => page.getByRole('button', { name: 'Export' }).click(),
});
captureScreen('export-failed', {
  ...onePage,
  setUp: (page) => page.route(RESUME_FONT_URL, (route) => route.abort()),
  async prepare(page) {
    await page.getByRole('button', { name: 'Export' }).click();
    await page.getByRole('button', { name: /^PDF/ }).click();
    await page.getByText(/export failed/).waitFor();
  },
});
