import type { Page } from '@playwright/test';

import { MAX_XLSX_CELL_LENGTH } from '@/domain/tables/tableFormats';
import { buildJob } from '@test/fixtures/builders';

import { captureScreen } from './captureScreen';

const path = '/settings/export-center';
const jobs = [
  buildJob({ stage: 'applied', notes: 'Call back. '.repeat(MAX_XLSX_CELL_LENGTH / 10) }),
  buildJob({ company: 'Bluefern Care', role: 'Health Data Analyst', stage: 'interview' }),
  buildJob({ company: 'Sable Hospitals', role: 'Data Analyst II', stage: 'offer' }),
  buildJob({ company: 'Alder Clinics' }),
];

const selectJobs = (page: Page): Promise<void> => page.getByRole('radio', { name: 'Jobs' }).click();

captureScreen('export-center-empty', { path });
captureScreen('export-center-jobs', { path, seed: { jobs }, prepare: selectJobs });
captureScreen('export-center-long', {
  path,
  seed: { jobs: jobs.map((job) => ({ ...job, description: 'Duty\n'.repeat(4000) })) },
  async prepare(page) {
    await selectJobs(page);
    await page.getByRole('checkbox', { name: 'Description' }).click();
    await page.getByRole('radio', { name: 'PDF' }).click();
    await page.getByRole('button', { name: 'Export 4 jobs' }).click();
  },
});
captureScreen('export-center-refused', {
  path,
  seed: { jobs },
  async prepare(page) {
    await selectJobs(page);
    await page.getByRole('button', { name: 'Select all' }).click();
    await page.getByRole('radio', { name: 'Excel' }).click();
    await page.getByRole('button', { name: 'Export 4 jobs' }).click();
    await page.getByRole('row').last().scrollIntoViewIfNeeded();
  },
});
