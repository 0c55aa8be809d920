import type { Page } from '@playwright/test';

import { createBlankContent } from '@/domain/editing/resumeFactories';
import type { Resume } from '@/types/resume.types';
import {
  buildEntry,
  buildJob,
  buildResume,
  buildSection,
  createTestId,
} from '@test/fixtures/builders';
import { ONE_PAGE_RESUME } from '@test/fixtures/sampleResumes';
import { buildCompleteResume } from '@test/fixtures/scoringFixtures';

import { captureScreen } from './captureScreen';

const LONG_TEXT =
  'Senior Regional Director of Strategic Partnerships and Interdepartmental Operations';

const firstJob = buildEntry({
  title: 'Junior Analyst',
  org: 'Bluefern Care',
  startDate: '2019',
  endDate: '2020',
  bullets: ['Responsible for building weekly sales reports', 'Helped with the move to Tableau'],
});
const resume: Resume = {
  ...ONE_PAGE_RESUME,
  contact: { ...ONE_PAGE_RESUME.contact, phone: '' },
  sections: ONE_PAGE_RESUME.sections.map((section) =>
    section.type === 'experience'
      ? { ...section, entries: [...section.entries, firstJob] }
      : section,
  ),
};
const longTextResume = buildResume({
  title: LONG_TEXT,
  contact: { ...resume.contact, name: LONG_TEXT, email: `${'a'.repeat(60)}@example.com` },
  sections: [
    buildSection(
      'experience',
      [
        buildEntry({
          title: LONG_TEXT,
          org: LONG_TEXT,
          bullets: [`Responsible for leading the ${LONG_TEXT} office`],
        }),
      ],
      { title: LONG_TEXT },
    ),
  ],
});
const jobs = [
  buildJob({
    description:
      'Requirements\n- SQL, Python and Tableau\n- dbt and Snowflake\n- A/B testing, forecasting and HIPAA\n\nNice to have\n- Looker, Airflow, Git and Excel',
  }),
  buildJob({ role: LONG_TEXT, company: LONG_TEXT, stage: 'applied' }),
];

function captureReport(
  name: string,
  subject: Resume,
  query = '',
  prepare?: (page: Page) => Promise<void>,
): void {
  captureScreen(`report-${name}`, {
    path: `/resumes/${subject.id}/report${query}`,
    seed: { resumes: [subject], jobs },
    prepare,
  });
}

const openFixes = (page: Page): Promise<void> => page.getByRole('tab', { name: 'Fixes' }).click();

async function openParserView(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Parser view' }).click();
  await page.getByRole('heading', { name: 'Plain text' }).waitFor();
}

captureReport('score', resume);
captureReport('fixes', resume, '', openFixes);
captureReport('match', resume, `?jobId=${jobs[0]?.id}`);
captureReport('parser', resume, '', openParserView);
captureReport('two-columns', { ...resume, templateId: 'mosaic' }, '', openParserView);
captureReport('job-list', resume, '', (page) =>
  page.getByRole('button', { name: 'Match to a job' }).click(),
);
captureReport('blank', buildResume(createBlankContent([], createTestId)));
captureReport('no-fixes', buildCompleteResume(), '', openFixes);
captureReport('long-job', longTextResume, `?jobId=${jobs[1]?.id}`);
captureReport('long-fixes', longTextResume, '', openFixes);
captureReport('long-parser', longTextResume, '', openParserView);
