import type { Page } from '@playwright/test';

import { MAX_JOB_COUNT, MAX_JOB_DESCRIPTION_LENGTH } from '@/constants/limits';
import { getCenter, startTouch } from '@test/e2e/support/appDriver';
import { buildJob, buildResume, TEST_TIMESTAMP } from '@test/fixtures/builders';
import { buildSampleJobs, SAMPLE_POSTING } from '@test/fixtures/sampleJobs';
import { ONE_PAGE_RESUME, THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';
import type { SeedData } from '@test/support/storageEntries';

import { captureScreen } from './captureScreen';

const sentResumes = [
  ONE_PAGE_RESUME,
  { ...ONE_PAGE_RESUME, id: 'healthcare', title: 'Healthcare Analyst' },
  THREE_PAGE_RESUME,
];
const { jobs, jobEvents } = buildSampleJobs(sentResumes);
const jobId = jobs[0]?.id ?? '';
const jobPath = `/jobs/${jobId}`;
const seed: SeedData = {
  jobs,
  jobEvents,
  resumes: [...sentResumes, buildResume({ title: 'First draft' })],
  documents: [
    {
      id: 'letter',
      kind: 'coverLetter',
      jobId,
      resumeId: ONE_PAGE_RESUME.id,
      text: 'Dear Hiring Manager,',
      source: 'rules',
      createdAt: TEST_TIMESTAMP,
    },
  ],
};

const longResume = {
  ...ONE_PAGE_RESUME,
  title: 'Principal Population Health Informatics Analyst, tailored for hospitals',
};
const longJob = buildJob({
  role: 'Senior Principal Population Health Informatics and Reporting Analyst (Night Shift, Fixed Term)',
  company: 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerk und Söhne',
  location: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, Anglesey, Wales',
  description: SAMPLE_POSTING,
  stage: 'applied',
  followUpDate: '2025-03-01',
  createdAt: '2025-02-01T12:00:00Z',
  resumeId: longResume.id,
});
const longSeed: SeedData = { jobs: [longJob], resumes: [longResume] };

const tailoredCopies = ['Larkspur Health', 'Tidewater Freight', 'Bluefern Care'].map((company) => ({
  ...ONE_PAGE_RESUME,
  id: company,
  parentId: ONE_PAGE_RESUME.id,
  title: `Data Analyst – ${company}`,
}));
const tailoredSeed: SeedData = {
  resumes: [ONE_PAGE_RESUME, ...tailoredCopies],
  jobs: tailoredCopies.map(({ id }, index) =>
    buildJob({ resumeId: id, stage: index === 0 ? 'interview' : 'applied' }),
  ),
};

function clickButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

function scrollToButton(name: RegExp): (page: Page) => Promise<void> {
  return (page) =>
    page.getByRole('button', { name }).evaluate((button) => button.scrollIntoView(false));
}

/** Matches are calculated after the first render. */
function waitForMatches(matchCount: number): (page: Page) => Promise<void> {
  return (page) =>
    page
      .getByText(/^\d+%$/)
      .nth(matchCount - 1)
      .waitFor({ state: 'attached' });
}

function fillDescription(text: string): (page: Page) => Promise<void> {
  return (page) => page.getByLabel('Job description').fill(text);
}

async function holdCard(page: Page): Promise<void> {
  const start = await getCenter(page.getByRole('button', { name: /^BI Analyst/ }));
  const touch = await startTouch(page, start);
  await page.waitForTimeout(500);
  await touch.moveTo({ x: start.x + 20, y: (page.viewportSize()?.height ?? 0) - 150 });
}

captureScreen('jobs-empty', { path: '/jobs' });
captureScreen('jobs-board', { path: '/jobs', seed, prepare: waitForMatches(jobs.length) });
captureScreen('jobs-long-text', { path: '/jobs', seed: longSeed });
captureScreen('jobs-drag', { path: '/jobs', seed, prepare: holdCard });
captureScreen('jobs-filter', { path: '/jobs', seed, prepare: clickButtons('Filter') });
captureScreen('jobs-follow-ups', { path: '/jobs', seed, prepare: clickButtons(/follow-ups due/) });
captureScreen('jobs-follow-up-done', {
  path: '/jobs',
  seed,
  prepare: clickButtons(/follow-ups due/, /^Done/),
});
captureScreen('jobs-no-match', {
  path: '/jobs',
  seed: { jobs: [buildJob()] },
  async prepare(page) {
    await clickButtons('Filter')(page);
    await page.getByText('No reply').click();
  },
});
captureScreen('job-new', { path: '/jobs/new', seed });
captureScreen('job-new-duplicate', {
  path: '/jobs/new',
  seed,
  prepare: fillDescription(SAMPLE_POSTING),
});
captureScreen('job-new-limits', {
  path: '/jobs/new',
  seed: { jobs: Array.from({ length: MAX_JOB_COUNT }, () => buildJob()) },
  prepare: fillDescription('word '.repeat(MAX_JOB_DESCRIPTION_LENGTH / 4)),
});
captureScreen('job-detail', {
  path: jobPath,
  seed,
  prepare: (page) => page.getByRole('group', { name: /^Job match: \d/ }).waitFor(),
});
captureScreen('job-detail-description', {
  path: jobPath,
  seed,
  async prepare(page) {
    const row = page.getByRole('button', { name: /Description and notes/ });
    await row.click();
    await row.evaluate((button) => button.scrollIntoView());
  },
});
captureScreen('job-detail-history', { path: jobPath, seed, prepare: scrollToButton(/Job added/) });
captureScreen('job-detail-blank', {
  path: '/jobs/new-job',
  seed: { jobs: [buildJob({ id: 'new-job' })] },
});
captureScreen('job-detail-long-text', { path: `/jobs/${longJob.id}`, seed: longSeed });
captureScreen('job-edit', { path: `${jobPath}/edit`, seed });
captureScreen('job-not-found', { path: '/jobs/deleted' });
captureScreen('job-note', { path: jobPath, seed, prepare: clickButtons('Add note') });
captureScreen('job-date-picker', {
  path: jobPath,
  seed,
  prepare: clickButtons(/Follow up today/, 'Choose a date'),
});
captureScreen('job-sent-resume', { path: `${jobPath}/sent-resume`, seed });
captureScreen('analytics-empty', { path: '/analytics' });
captureScreen('analytics-full', { path: '/analytics', seed });
captureScreen('analytics-trends', {
  path: '/analytics',
  seed,
  async prepare(page) {
    await page.getByText(`${jobs.length} of ${jobs.length} jobs`).first().waitFor();
    await scrollToButton(/Export your data/)(page);
  },
});
captureScreen('analytics-tailored-copies', {
  path: '/analytics',
  seed: tailoredSeed,
  prepare: clickButtons(/tailored copies/),
});
captureScreen('analytics-long-text', { path: '/analytics', seed: longSeed });
