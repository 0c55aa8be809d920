import { fireEvent, screen } from '@testing-library/react-native';

import { selectResumes } from '@/store/recordSelectors';
import { RESUME_TEXT, UNKNOWN_SECTION_TEXT } from '@test/fixtures/import/resumeText';
import { advanceTime, renderApp } from '@test/support/renderApp';

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function importFile(content: string) {
  const app = await renderApp('/');
  await app.services.queuePickedFile('cv.txt', content);
  await pressButton('Import resume');
  return app;
}

test('opens the report two taps after Home', async () => {
  const { getPathname, recordStore } = await importFile(RESUME_TEXT);
  await pressButton('Confirm');
  expect(getPathname()).toBe(`/resumes/${selectResumes(recordStore.getState())[0]?.id}/report`);
});

test('swaps a title and its employer in one tap', async () => {
  const { recordStore } = await importFile(RESUME_TEXT);
  await pressButton('Review');
  await pressButton('Swap job title and company: Dispatcher');
  await pressButton('Confirm');
  expect(selectResumes(recordStore.getState())[0]?.sections[0]?.entries[1]).toMatchObject({
    title: 'Iberia Parcels',
    org: 'Dispatcher',
  });
});

test('restores an entry that was left out', async () => {
  const { recordStore } = await importFile(RESUME_TEXT);
  await pressButton('Review');
  await pressButton(/^Dispatcher/);
  await pressButton('Leave this out');
  expect(screen.queryByText('Dispatcher')).toBeNull();
  await pressButton('Undo');
  await pressButton('Confirm');
  expect(selectResumes(recordStore.getState())[0]?.sections[0]?.entries[1]).toMatchObject({
    title: 'Dispatcher',
  });
});

test('fills both date fields from a range typed in Start', async () => {
  await importFile(RESUME_TEXT);
  await pressButton('Review');
  await pressButton(/^Dispatcher/);
  fireEvent.changeText(screen.getByLabelText('Start'), 'May 2017 - Jan 2020');
  fireEvent(screen.getByLabelText('Start'), 'blur');
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('May 2017');
  expect(screen.getByLabelText('End')).toHaveDisplayValue('Jan 2020');
});

test('marks a doubtful field until it is corrected', async () => {
  await importFile(RESUME_TEXT.replace('50 01', '5O 01'));
  expect(screen.getByText('1 to check')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByDisplayValue('+34 655 5O 01 42'), '+34 655 50 01 42');
  expect(screen.queryByText('1 to check')).toBeNull();
});

test('enables Confirm once every note is placed', async () => {
  await importFile(RESUME_TEXT + UNKNOWN_SECTION_TEXT);
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Volunteering' }));
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

test('asks before corrections are discarded', async () => {
  await importFile(RESUME_TEXT + UNKNOWN_SECTION_TEXT);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Discard' }));
  await pressButton('Cancel');
  expect(screen.getByText('Discard this import?')).toBeOnTheScreen();
});

test('names the cause when a file cannot be read', async () => {
  await importFile('');
  expect(screen.getByText('This file is empty')).toBeOnTheScreen();
});
