import { buildJob, buildResume } from '@test/fixtures/builders';
import { advanceTime, renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const URL = '/settings/export-center';
const seed = { resumes: [buildResume({ title: 'Analyst <v2>' })] };

async function exportPdf() {
  fireEvent.press(screen.getByRole('radio', { name: 'PDF' }));
  fireEvent.press(screen.getByRole('button', { name: 'Export 1 resume as PDF' }));
  await advanceTime(10);
}

test('a PDF export hands the table to the print service', async () => {
  const { services } = await renderApp(URL, seed);
  await exportPdf();
  expect(services.print.requests).toMatchObject([
    {
      fileName: 'ClearVitae Resumes 2027-01-11.pdf',
      html: expect.stringContaining('Analyst &lt;v2&gt;'),
    },
  ]);
});

test('a PDF of hundreds of pages is exported only after a confirmation', async () => {
  const jobs = Array.from({ length: 4 }, () => buildJob({ description: 'Duty\n'.repeat(4000) }));
  const { services } = await renderApp(URL, { jobs });
  fireEvent.press(screen.getByRole('radio', { name: 'Jobs' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Description' }));
  fireEvent.press(screen.getByRole('radio', { name: 'PDF' }));
  fireEvent.press(screen.getByRole('button', { name: 'Export 4 jobs as PDF' }));
  await advanceTime(10);
  expect(screen.getByText(/about \d+ pages/)).toBeOnTheScreen();
  expect(services.print.requests).toHaveLength(0);

  fireEvent.press(screen.getByRole('button', { name: 'Export anyway' }));
  await advanceTime(10);
  expect(services.print.requests).toHaveLength(1);
});

test('a failed export is shown', async () => {
  const { services } = await renderApp(URL, seed);
  jest.spyOn(services.print, 'exportPdf').mockRejectedValue(new Error('No space left on device'));
  await exportPdf();
  expect(screen.getByText(/couldn’t be exported/)).toBeOnTheScreen();
});

test('export is disabled without a field', async () => {
  await renderApp(URL, seed);
  fireEvent.press(screen.getByRole('button', { name: 'Select all' }));
  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));
  expect(screen.getByRole('button', { name: 'Export 1 resume as CSV' })).toBeDisabled();
});
