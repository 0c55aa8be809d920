import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectResumes } from '@/store/recordSelectors';
import { createFakeCloud, FIRST_LOGIN, SECOND_LOGIN } from '@test/fakes/fakeCloud';
import { buildResume } from '@test/fixtures/builders';
import { advanceTime, renderApp } from '@test/support/renderApp';

const resume = buildResume({ lastScore: 20 });
const SIGNED_IN_SETTINGS = { signedIn: true, accountId: FIRST_LOGIN.email };
let cloud;
let client;

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function submitCredentials({ email, password }, buttonName = 'Sign in') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton(buttonName);
}

function renderAsGuest() {
  return renderApp('/settings/account', { resumes: [resume] }, { loadCloud: client.loadCloud });
}

/** Launches the app with the session that an earlier launch stored. */
async function renderSignedIn(loadCloud = client.loadCloud) {
  client.setAccount(FIRST_LOGIN.email);
  const seed = { resumes: [resume], settings: SIGNED_IN_SETTINGS };
  const app = await renderApp('/settings/account', seed, { loadCloud });
  await advanceTime(0);
  return app;
}

beforeEach(() => {
  cloud = createFakeCloud();
  client = cloud.createClient();
});

test('a build without a Firebase project says that sync is not set up', async () => {
  await renderApp('/settings/account');
  expect(screen.getByText('Sync is not set up')).toBeOnTheScreen();
});

describe('a guest', () => {
  test('creates an account, which uploads the local data', async () => {
    const login = { email: 'new@example.com', password: 'long-password' };
    await renderAsGuest();
    fireEvent.press(screen.getByRole('radio', { name: 'Create account' }));
    await submitCredentials({ ...login, email: ` ${login.email} ` }, 'Create account');
    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(cloud.listRecords(login)).toMatchObject([{ id: resume.id }]);
  });

  test('sees invalid fields before any request', async () => {
    await renderAsGuest();
    await submitCredentials({ email: 'first', password: '' });
    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(client.requestNames).toEqual([]);
  });

  test.each([
    ['wrongCredentials', /email or password isn’t right/],
    ['unreachable', /Couldn’t reach the server/],
    ['timeout', /took too long/],
  ])('sees the cause of a sign-in that fails with %s', async (failure, message) => {
    await renderAsGuest();
    client.failure = failure;
    await submitCredentials(FIRST_LOGIN);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(FIRST_LOGIN.email);
  });

  test('sees no error of the sign-in after switching to Create account', async () => {
    await renderAsGuest();
    await submitCredentials({ ...FIRST_LOGIN, password: 'wrong' });
    fireEvent.press(screen.getByRole('radio', { name: 'Create account' }));
    expect(screen.queryByText(/password isn’t right/)).toBeNull();
  });

  test('requests a password reset', async () => {
    await renderAsGuest();
    await submitCredentials({ ...FIRST_LOGIN, password: '' }, 'Forgot password?');
    expect(screen.getByText(/a reset link is on its way/)).toBeOnTheScreen();
  });
});

describe('a stored session', () => {
  test('is restored at launch', async () => {
    await renderSignedIn();
    expect(screen.getByText(FIRST_LOGIN.email)).toBeOnTheScreen();
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('survives a failed download of the cloud client', async () => {
    await renderSignedIn(jest.fn(client.loadCloud).mockRejectedValueOnce(new Error('Offline')));
    await pressButton('Try again');
    expect(screen.getByText('Synced')).toBeOnTheScreen();
  });

  test('ends with a message when the server revokes it', async () => {
    await renderSignedIn();
    act(() => client.setAccount(null));
    expect(screen.getByText(/^You were signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});

describe('a signed-in user', () => {
  test('sees a failed sync and its cause', async () => {
    await renderSignedIn();
    client.failure = 'unreachable';
    await pressButton('Sync now');
    expect(screen.getByText('Not synced')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn’t reach the server/)).toBeOnTheScreen();
  });

  test('is asked before the data goes to another account', async () => {
    await renderSignedIn();
    await pressButton(/Sign out/);
    await submitCredentials(SECOND_LOGIN);
    expect(cloud.listRecords(SECOND_LOGIN)).toEqual([]);
    await pressButton('Upload and sync');
    expect(cloud.listRecords(SECOND_LOGIN)).toHaveLength(1);
  });

  test('retries a failed deletion of the cloud data', async () => {
    await renderSignedIn();
    await pressButton(/Delete cloud data/);
    client.failure = 'unreachable';
    await pressButton('Delete');
    client.failure = undefined;
    await pressButton('Try again');
    expect(screen.getByText('Sync is off')).toBeOnTheScreen();
    expect(cloud.listRecords(FIRST_LOGIN)).toEqual([]);
  });

  test('deletes the account and keeps the local data', async () => {
    const { recordStore } = await renderSignedIn();
    await pressButton(/Delete account/);
    fireEvent.changeText(screen.getByLabelText('Password'), FIRST_LOGIN.password);
    await pressButton('Delete account');
    expect(screen.getByText(/^Account deleted/)).toBeOnTheScreen();
    expect(selectResumes(recordStore.getState())).toEqual([resume]);
  });
});
