import type { Page } from '@playwright/test';

import { createBlankContent } from '@/domain/editing/resumeFactories';
import type { Resume } from '@/types/resume.types';
import { refuseStorageWrites } from '@test/e2e/support/editorDriver';
import {
  buildEntry,
  buildResume,
  buildSection,
  buildSkillSection,
  createTestId,
} from '@test/fixtures/builders';

import { captureScreen, type ScreenState } from './captureScreen';

const job = buildEntry({
  location: 'Columbus, OH',
  startDate: '2023-03',
  endDate: 'present',
  bullets: [
    'Cut stockouts 18% with a demand forecasting model in Python',
    'Responsible for weekly sales dashboards for store managers',
    'Automated month-end reporting in SQL, saving 30 hours a month',
    'Designed A/B testing guidelines adopted by the pricing and loyalty teams',
    'Presented customer retention insights to finance and operations leaders',
  ],
});
const resume = buildResume({
  headline: 'Data Analyst',
  contact: { ...buildResume().contact, phone: '', links: ['example.com/priya'] },
  summary:
    'Data analyst with seven years in retail and healthcare reporting. Turns messy source data into forecasts, dashboards and experiments that stakeholders use every week.',
  sections: [
    buildSection('experience', [
      job,
      buildEntry({
        title: 'Reporting Analyst',
        org: 'Alder Clinics',
        startDate: '2020-08',
        endDate: '2023-02',
        bullets: ['Helped with data quality checks on billing records'],
      }),
      buildEntry({
        title: 'Junior Analyst',
        org: 'Copperline Transit',
        startDate: '2019-06',
        endDate: '2020-07',
      }),
    ]),
    buildSection(
      'education',
      [
        buildEntry({
          title: 'B.S. Statistics',
          org: 'Westmere University',
          startDate: '2015-09',
          endDate: '2019-05',
        }),
      ],
      { collapsed: true },
    ),
    { ...buildSkillSection(['SQL', 'Python', 'Tableau', 'Excel']), collapsed: true },
  ],
});

const LONG_TEXT = 'Interdisciplinary operations and continuous improvement '.repeat(3);
const longEntry = buildEntry({
  title: LONG_TEXT,
  org: LONG_TEXT,
  startDate: null,
  endDate: null,
  dateDrafts: { startDate: 'Mrach 23' },
  bullets: [LONG_TEXT.repeat(4), `https://example.com/${'a'.repeat(120)}`],
});
const longResume = buildResume({
  title: LONG_TEXT,
  sections: [
    buildSection('custom', [longEntry, buildEntry({ hidden: true })], { title: LONG_TEXT }),
    {
      ...buildSkillSection([]),
      hidden: true,
      entries: [
        { id: 'long', name: LONG_TEXT, level: 'Advanced', group: 'Operations' },
        { id: 'hidden', name: 'R', hidden: true },
      ],
    },
  ],
});
const blankResume = buildResume({
  title: 'My resume',
  ...createBlankContent(['experience', 'education', 'skills'], createTestId),
});

function createEditorState(shownResume: Resume, entryId?: string): ScreenState {
  return {
    path: `/resumes/${shownResume.id}${entryId ? `/entries/${entryId}` : ''}`,
    seed: { resumes: [shownResume] },
  };
}

function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).click();
  };
}

function waitForPreview(page: Page): Promise<void> {
  return page.getByText(/^Laying out/).waitFor({ state: 'hidden' });
}

function focusSecondBullet(page: Page): Promise<void> {
  return page.getByRole('textbox', { name: 'Bullet 2' }).click();
}

captureScreen('editor', {
  ...createEditorState(resume),
  prepare: async (page) => (page.viewportSize()?.width ?? 0) > 720 && focusSecondBullet(page),
});
captureScreen('editor-empty', { ...createEditorState(blankResume), prepare: waitForPreview });
captureScreen('editor-long', { ...createEditorState(longResume), prepare: waitForPreview });
captureScreen('editor-contact', {
  ...createEditorState(resume),
  prepare: pressButtons(/^Summary,/, 'Missing: Phone number'),
});
captureScreen('editor-skills', {
  ...createEditorState(resume),
  prepare: pressButtons('Missing: At least 5 skills'),
});
captureScreen('editor-skill', {
  ...createEditorState(resume),
  prepare: pressButtons('Missing: At least 5 skills', 'Edit Python'),
});
captureScreen('editor-add-section', {
  ...createEditorState(resume),
  prepare: pressButtons('Add section'),
});
captureScreen('editor-deleted', {
  ...createEditorState(resume),
  prepare: pressButtons('More options for Reporting Analyst entry', 'Delete'),
});
captureScreen('editor-failed', {
  ...createEditorState(blankResume),
  async prepare(page) {
    await refuseStorageWrites(page);
    await page.getByRole('textbox', { name: 'Full name' }).fill('Priya Raman');
    await page.getByText('Not saved', { exact: true }).waitFor();
  },
});
captureScreen('editor-new-entry', {
  ...createEditorState(blankResume),
  async prepare(page) {
    await pressButtons('Add section', 'Certifications')(page);
    await page.getByRole('textbox', { name: 'Issuer' }).waitFor();
    const doneButton = page.getByRole('button', { name: 'Done' });
    if (await doneButton.isVisible()) await doneButton.click();
    await page.getByRole('button', { name: 'Add section' }).scrollIntoViewIfNeeded();
  },
});
captureScreen('entry', { ...createEditorState(resume, job.id), prepare: focusSecondBullet });
captureScreen('entry-long', createEditorState(longResume, longEntry.id));
captureScreen('entry-missing', createEditorState(resume, 'deleted'));
