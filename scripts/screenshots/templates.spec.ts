import { MAX_RESUME_COUNT } from '@/constants/limits';
import { waitForPreview } from '@test/e2e/support/previewDriver';
import { buildResume } from '@test/fixtures/builders';
import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';

import { captureScreen } from './captureScreen';

const seed = { resumes: [ONE_PAGE_RESUME, buildResume({ title: 'First draft' })] };

captureScreen('gallery', {
  path: '/templates',
  prepare: (page) => page.getByRole('switch').click(),
});
captureScreen('gallery-empty', {
  path: '/templates',
  async prepare(page) {
    const searchButton = page.getByRole('button', { name: 'Search templates' });
    if (await searchButton.isVisible()) await searchButton.click();
    await page.getByRole('searchbox').fill('xylophone');
  },
});
captureScreen('gallery-change', { path: `/resumes/${ONE_PAGE_RESUME.id}/templates`, seed });
captureScreen('template-sample', { path: '/templates/harbor', prepare: waitForPreview });
captureScreen('template-own', { path: '/templates/mosaic', seed, prepare: waitForPreview });
captureScreen('template-long-title', {
  path: '/templates/harbor',
  seed: {
    resumes: seed.resumes.map((resume) => ({
      ...resume,
      title: 'Principal research scientist, applied statistics '.repeat(4),
    })),
  },
  prepare: waitForPreview,
});
captureScreen('new-resume', { path: '/resumes/new' });
captureScreen('new-resume-limit', {
  path: '/resumes/new',
  seed: { resumes: Array.from({ length: MAX_RESUME_COUNT }, () => buildResume()) },
  async prepare(page) {
    await page.getByLabel('Resume title').fill('Ward Manager');
    await page.getByRole('button', { name: 'Create resume' }).click();
  },
});
