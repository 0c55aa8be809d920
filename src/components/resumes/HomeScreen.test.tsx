import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, BackHandler } from 'react-native';

import { SNACKBAR_DURATION_MS } from '@/components/app/SnackbarHost';
import { MAX_RESUME_COUNT } from '@/constants/limits';
import * as resumeList from '@/domain/library/resumeList';
import { selectResumes, selectSettings } from '@/store/recordSelectors';
import { RESUME_LIMIT_MESSAGE } from '@/store/resumeLibraryStore';
import { throwDiskFullError } from '@test/fakes/fakeKeyValueStore';
import { buildResume } from '@test/fixtures/builders';
import { relaunchStores } from '@test/support/createTestStores';
import { advanceTime, renderApp } from '@test/support/renderApp';

const seed = {
  resumes: [
    buildResume({ title: 'Analyst', lastScore: 82 }),
    buildResume({ title: 'Nurse', lastScore: 46 }),
  ],
};

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function chooseMenuAction(name) {
  pressButton('More options for Analyst');
  pressButton(name);
}

function deleteAnalyst() {
  chooseMenuAction('Delete');
  pressButton('Delete');
}

afterEach(() => jest.restoreAllMocks());

test('search hides the resumes that do not match', async () => {
  await renderApp('/', seed);
  fireEvent.changeText(screen.getByLabelText('Search resumes'), 'nur');
  expect(screen.getByText('1 of 2 resumes')).toBeOnTheScreen();
  expect(screen.getByText('Nurse')).toBeOnTheScreen();
  expect(screen.queryByText('Analyst')).toBeNull();
});

test('a search without results hides the floating button, which would cover its action', async () => {
  await renderApp('/', seed);
  fireEvent.changeText(screen.getByLabelText('Search resumes'), 'plumber');
  expect(screen.getByRole('button', { name: 'Show all resumes' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New resume' })).toBeNull();
});

test('rename changes the title', async () => {
  await renderApp('/', seed);
  chooseMenuAction('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), 'BI Analyst');
  pressButton('Save');
  expect(screen.getByText('BI Analyst')).toBeOnTheScreen();
});

test('duplicate adds a copy', async () => {
  await renderApp('/', seed);
  chooseMenuAction('Duplicate');
  expect(screen.getByText('Analyst (copy)')).toBeOnTheScreen();
});

test('duplicate at the limit names the limit', async () => {
  const otherResumes = Array.from({ length: MAX_RESUME_COUNT - 2 }, () =>
    buildResume({ lastScore: 1 }),
  );
  await renderApp('/', { resumes: [...seed.resumes, ...otherResumes] });
  chooseMenuAction('Duplicate');
  expect(screen.getByText(RESUME_LIMIT_MESSAGE)).toBeOnTheScreen();
});

test('undo restores a deleted resume until the snackbar closes', async () => {
  await renderApp('/', seed);
  deleteAnalyst();
  expect(screen.queryByText('Analyst')).toBeNull();
  await advanceTime(SNACKBAR_DURATION_MS - 1);
  pressButton('Undo');
  expect(screen.getByText('Analyst')).toBeOnTheScreen();
});

test('the undo offer ends after 5 seconds', async () => {
  await renderApp('/', seed);
  deleteAnalyst();
  await advanceTime(5000);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('the back button closes a dialog without confirming it', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('/', seed);
  chooseMenuAction('Delete');
  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => expect(handleBackPress()).toBe(true));
  expect(screen.queryByText('Delete “Analyst”?')).toBeNull();
  expect(screen.getByText('Analyst')).toBeOnTheScreen();
});

test('a failed save is shown and announced', async () => {
  const { services } = await renderApp('/', seed);
  services.keyValueStore.onBeforeWrite = throwDiskFullError;
  chooseMenuAction('Duplicate');
  await advanceTime(500);
  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('aren’t saved yet'),
  );
});

test('a rendering error shows the recovery screen and saves the pending edit', async () => {
  const stores = await renderApp('/', seed);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(resumeList, 'formatUpdatedDate').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  chooseMenuAction('Duplicate');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(selectResumes((await relaunchStores(stores)).recordStore.getState())).toHaveLength(3);
});

test('a retry after a rendering error reopens the same route', async () => {
  const path = `/resumes/${seed.resumes[0].id}/report`;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { getPathname, editorStore } = await renderApp(path, seed);
  const titleSpy = jest.spyOn(resumeList, 'getResumeTitle').mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  act(() =>
    editorStore.getState().editResume(seed.resumes[0].id, (draft) => (draft.title = 'New')),
  );
  titleSpy.mockRestore();
  await act(async () => pressButton('Try again'));
  expect(getPathname()).toBe(path);
});

test('the system appearance follows the chosen theme', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp('/');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  pressButton('Switch to dark theme');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('Settings stores the chosen theme and accent', async () => {
  const { recordStore } = await renderApp('/settings');
  fireEvent.press(screen.getByRole('radio', { name: 'Black' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
  expect(selectSettings(recordStore.getState())).toMatchObject({
    theme: 'black',
    accent: '#00695C',
  });
});
