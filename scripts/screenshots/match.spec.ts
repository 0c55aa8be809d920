import type { Page } from '@playwright/test';

import {
  buildEntry,
  buildJob,
  buildResume,
  buildSection,
  buildSkillSection,
} from '@test/fixtures/builders';
import { DATA_ANALYST_POSTING } from '@test/fixtures/postings';

import { captureScreen } from './captureScreen';

const resume = buildResume({
  sections: [
    buildSection('experience', [
      buildEntry({
        bullets: [
          'Presented weekly results to 12 store managers',
          'Built 14 Tableau dashboards on SQL models, used by 200 people a week',
          'Forecasted demand in Python and cut waste by 9%',
          'Raised data quality by testing every ETL job',
        ],
      }),
    ]),
    buildSkillSection(['Public speaking', 'Jira', 'SQL', 'Excel', 'Git', 'KPIs']),
  ],
});
const otherResumes = [
  buildResume({
    title: 'Retail Manager',
    templateId: 'harbor',
    sections: [buildSkillSection(['Excel'])],
  }),
  buildResume({
    title:
      'Analytics Engineer for hospital groups, insurers and public health agencies in the Midwest',
    templateId: 'mosaic',
    sections: [buildSkillSection(['SQL', 'dbt', 'Snowflake', 'Airflow', 'Python'])],
  }),
];
const job = buildJob({
  description: DATA_ANALYST_POSTING,
  resumeId: resume.id,
  createdAt: '2020-01-01T00:00:00.000Z',
  dismissedKeywords: ['Claims data'],
});
const jobWithoutKeywords = buildJob({ description: 'Come and work with us.' });
const seed = { resumes: [resume, ...otherResumes], jobs: [job, jobWithoutKeywords] };
const reportPath = `/resumes/${resume.id}/report?jobId=`;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

const PANEL_STATES: Record<string, (page: Page) => Promise<void>> = {
  'match-keywords': (page) =>
    page.getByRole('group', { name: 'Missing keywords' }).evaluate((card) => card.scrollIntoView()),
  'match-dismissed': (page) => getButton(page, 'Restore Claims data').scrollIntoViewIfNeeded(),
  'match-add-dialog': (page) => getButton(page, 'Add dbt').click(),
  'match-location-dialog': (page) => getButton(page, 'SQL, matched').click(),
  'match-tailored': (page) => getButton(page, 'Tailor for this job').click(),
  'match-tailored-copy': async (page) => {
    await getButton(page, 'Tailor for this job').click();
    await getButton(page, 'Use copy').click();
    await getButton(page, 'Edit copy').scrollIntoViewIfNeeded();
  },
};

for (const [name, prepare] of Object.entries(PANEL_STATES)) {
  captureScreen(name, { path: reportPath + job.id, seed, prepare });
}
captureScreen('match-no-keywords', { path: reportPath + jobWithoutKeywords.id, seed });
captureScreen('ranking', { path: `/jobs/${job.id}/resumes`, seed });
captureScreen('ranking-no-resumes', { path: `/jobs/${job.id}/resumes`, seed: { jobs: [job] } });
captureScreen('ranking-no-keywords', { path: `/jobs/${jobWithoutKeywords.id}/resumes`, seed });
