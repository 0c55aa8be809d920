import { expect, test, type Locator, type Page } from '@playwright/test';

import { addCalendarDays, toCalendarDate } from '@/domain/dates/calendarDates';
import { buildJob, buildResume } from '@test/fixtures/builders';
import { buildTrackedJob, listTrackedRecords, SAMPLE_POSTING } from '@test/fixtures/sampleJobs';

import { DESKTOP, getCenter, openApp, pressBrowserBack, startTouch } from './support/appDriver';

function getCard(page: Page, role: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${role}`) });
}

async function dragWithMouse(page: Page, source: Locator, stageLabel: string) {
  const start = await getCenter(source);
  const end = await getCenter(page.getByRole('group', { name: stageLabel }));
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 8: dragging a job to Rejected clears its follow-up and logs the move', async ({
  page,
}) => {
  const followUpDate = addCalendarDays(toCalendarDate(new Date()), -1);
  await openApp(
    page,
    '/jobs',
    listTrackedRecords([buildTrackedJob(['applied'], { followUpDate })]),
  );
  await expect(page.getByText('1 follow-up due')).toBeVisible();

  const touch = await startTouch(page, await getCenter(getCard(page, 'Senior Data Analyst')));
  const target = page.getByRole('group', { name: 'Drop targets' }).getByText('Rejected');
  await expect(target).toBeInViewport({ ratio: 1 });
  await touch.moveTo(await getCenter(target));
  await touch.release();

  await expect(page.getByText('1 follow-up due')).toBeHidden();
  await page.getByRole('tab', { name: 'Rejected, 1 job' }).tap();
  await getCard(page, 'Senior Data Analyst').tap();
  await expect(
    page.getByRole('button', { name: /Moved to Rejected .+ From Applied/ }),
  ).toBeVisible();
});

test('a swipe that starts on a card scrolls to the next stage', async ({ page }) => {
  await openApp(page, '/jobs', { jobs: [buildJob({ stage: 'applied' })] });
  const { y } = await getCenter(getCard(page, 'Senior Data Analyst'));
  const touch = await startTouch(page, { x: 270, y });
  await touch.moveTo({ x: 20, y }, 5);
  await touch.release();
  await expect(page.getByRole('tab', { name: 'Interview, 0 jobs', selected: true })).toBeVisible();
});

test('a pasted posting becomes a job in two taps and survives a reload', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, '/jobs/new');
  await page.evaluate((text) => navigator.clipboard.writeText(text), SAMPLE_POSTING);
  await page.getByRole('button', { name: 'Paste posting' }).tap();
  await expect(page.getByLabel('Company')).toHaveValue('Larkspur Health');
  await page.getByRole('button', { name: 'Add job' }).tap();
  await expect(page.getByRole('tab', { name: 'Wishlist, 1 job', selected: true })).toBeVisible();
  await page.reload();
  await expect(getCard(page, 'Senior Data Analyst Larkspur Health')).toBeInViewport();
});

test('back from the link of a job leads to the board', async ({ page }) => {
  const job = buildJob();
  await openApp(page, `/jobs/${job.id}`, { jobs: [job] });
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('tab', { name: 'Wishlist, 1 job' })).toBeVisible();
});

test('the browser’s back button asks before it discards a typed job', async ({ page }) => {
  await openApp(page, '/jobs');
  await page.getByRole('button', { name: 'Add job' }).tap();
  await page.getByLabel('Role').pressSequentially('Nurse');
  await pressBrowserBack(page);
  await expect(page.getByLabel('Role')).toHaveValue('Nurse');
  await page.getByRole('button', { name: 'Discard' }).tap();
  await expect(page).toHaveURL('/jobs');
});

test.describe('on a wide screen', () => {
  test.use(DESKTOP);

  test('a job rejected after its interview counts toward the interview rate', async ({ page }) => {
    const resume = buildResume();
    const jobs = ['BI Analyst', 'Risk Analyst'].map((role) =>
      buildJob({ role, stage: 'applied', resumeId: resume.id }),
    );
    await openApp(page, '/jobs', { jobs, resumes: [resume] });
    for (const stageLabel of ['Interview', 'Rejected']) {
      await dragWithMouse(page, getCard(page, 'BI Analyst'), stageLabel);
      await expect(page.getByRole('group', { name: stageLabel })).toContainText('BI Analyst');
    }

    await page.getByRole('navigation').getByText('Analytics').click();
    await expect(page.getByRole('img', { name: /^Applied: 2 jobs/ })).toBeVisible();
    await expect(page.getByRole('img', { name: /^Interview: 1 job/ })).toBeVisible();
    await expect(
      page.getByRole('img', { name: /interview rate 50%, 1 of 2 applications/ }),
    ).toBeVisible();
  });

  test('a card dropped in its own column neither moves nor opens', async ({ page }) => {
    await openApp(page, '/jobs', { jobs: [buildJob()] });
    await dragWithMouse(page, getCard(page, 'Senior Data Analyst'), 'Wishlist');
    await expect(page.getByText('Senior Data Analyst')).toHaveCount(1);
    await expect(page.getByRole('group', { name: 'Wishlist' })).toContainText(
      'Senior Data Analyst',
    );
    await expect(page).toHaveURL('/jobs');
  });
});

for (const [timezoneId, offset] of [
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test.describe(`at UTC${offset}`, () => {
    test.use({ timezoneId });

    test('a follow-up on 1 March becomes due at local midnight', async ({ page }) => {
      await page.clock.install({ time: `2027-02-28T23:50:00${offset}` });
      const job = buildJob({ stage: 'applied', followUpDate: '2027-03-01' });
      await openApp(page, '/jobs', { jobs: [job] });
      await getCard(page, 'Senior Data Analyst').tap();
      await expect(
        page.getByRole('button', { name: 'Follow up tomorrow Mon 1 Mar' }),
      ).toBeVisible();
      await page.getByRole('button', { name: 'Back' }).tap();

      await page.clock.pauseAt(`2027-02-28T23:59:59${offset}`);
      await expect(page.getByRole('tab', { name: 'Applied, 1 job' })).toBeVisible();
      await expect(page.getByText('1 follow-up due')).toBeHidden();
      await page.clock.runFor(1_000);
      await expect(page.getByText('1 follow-up due')).toBeVisible();
    });
  });
}
