import { once } from 'node:events';
import { createServer } from 'node:net';

import { httpsCallable } from 'firebase/functions';

import { CloudError } from '@/services/firebase/cloud.types';
import { selectSettings } from '@/store/recordSelectors';
import { buildJob, buildResume } from '@test/fixtures/builders';
import { createTestStores } from '@test/support/createTestStores';

import { emulators } from '../../firebase.json';
import {
  createCredentials,
  createDevice,
  createDevicePair,
  deleteCloudDocuments,
  readCloudDocuments,
  stopDevices,
  syncInOrder,
} from './syncDevice';

const resume = buildResume({ summary: 'Original', lastScore: 20 });
const seed = { resumes: [resume] };

function isSignedIn(device) {
  return selectSettings(device.recordStore.getState()).signedIn;
}

function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

/** A loopback server that accepts connections and never answers. */
async function startSilentServer() {
  const sockets = [];
  const server = createServer((socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = { host: '127.0.0.1', port: server.address().port };
  function close() {
    sockets.forEach((socket) => socket.destroy());
    server.close();
  }
  return { server, addresses: { ...emulators, auth: address }, close };
}

afterEach(async () => {
  jest.useRealTimers();
  await stopDevices();
});

describe('a failed sign-in leaves a guest with all local data', () => {
  async function expectFailure(device, request, failure) {
    await expect(request).rejects.toMatchObject({ failure });
    expect(isSignedIn(device)).toBe(false);
    expect(device.listResumes()).toEqual([resume]);
  }

  test('when the password is wrong', async () => {
    const { credentials } = await createDevicePair({});
    const device = await createDevice(seed);
    await expectFailure(
      device,
      device.account.signIn({ ...credentials, password: 'wrong' }),
      'wrongCredentials',
    );
  });

  test('when the email already has an account', async () => {
    const { credentials } = await createDevicePair({});
    const device = await createDevice(seed);
    await expectFailure(device, device.account.createAccount(credentials), 'emailInUse');
  });

  test('when the server is unreachable', async () => {
    const { addresses, close } = await startSilentServer();
    close();
    const device = await createDevice(seed, addresses);
    // After a failed request, Firebase leaves a 30 s timer that would keep the process alive.
    installFakeTimers();
    await expectFailure(device, device.account.signIn(createCredentials()), 'unreachable');
  });

  test('when the server takes more than 15 s', async () => {
    const { server, addresses, close } = await startSilentServer();
    const device = await createDevice(seed, addresses);
    installFakeTimers();
    const request = device.account.signIn(createCredentials());
    await once(server, 'connection');
    jest.advanceTimersByTime(15_000);
    await expectFailure(device, request, 'timeout');
    close();
  });
});

test('a guest never loads Firebase', async () => {
  const loadCloud = jest.fn();
  const { resumeLibraryStore, services, syncStore } = await createTestStores({}, { loadCloud });
  resumeLibraryStore.getState().addResume({ title: 'Nurse' });
  services.device.emitActivity('foreground');
  await syncStore.getState().syncNow();
  expect(loadCloud).not.toHaveBeenCalled();
});

test('a password reset sends a link to the account', async () => {
  const { phone, credentials } = await createDevicePair({});
  await phone.account.sendPasswordReset(credentials.email);
  const response = await fetch(
    `http://${emulators.auth.host}:${emulators.auth.port}/emulator/v1/projects/demo-clearvitae/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: credentials.email, requestType: 'PASSWORD_RESET' }),
  );
});

describe('switching accounts', () => {
  async function switchAccount() {
    const { laptop } = await createDevicePair(seed);
    await laptop.account.signOut();
    await laptop.account.createAccount(createCredentials());
    await laptop.sync();
    return laptop;
  }

  test('uploads nothing before the user agrees', async () => {
    const device = await switchAccount();
    expect(device.getStatus()).toBe('otherAccount');
    expect(await readCloudDocuments(device.getUid())).toEqual([]);
  });

  test('uploads the local data once the user agrees', async () => {
    const device = await switchAccount();
    await device.account.enableSync();
    await device.sync();
    expect(await readCloudDocuments(device.getUid())).toContainEqual(
      expect.objectContaining({ id: resume.id }),
    );
  });
});

describe('deleting cloud data', () => {
  test('removes the documents of the caller only', async () => {
    const { laptop } = await createDevicePair(seed);
    const otherUser = (await createDevicePair(seed)).laptop;
    await laptop.account.deleteCloudData();
    await laptop.sync();
    expect(await readCloudDocuments(laptop.getUid())).toEqual([]);
    expect(await readCloudDocuments(otherUser.getUid())).toContainEqual(
      expect.objectContaining({ id: resume.id }),
    );
  });

  test('turns sync off on both devices and keeps their local data', async () => {
    const { laptop, phone } = await createDevicePair(seed);
    await laptop.account.deleteCloudData();
    await syncInOrder(laptop, phone);
    expect([laptop.getStatus(), phone.getStatus()]).toEqual(['off', 'off']);
    expect([...laptop.listSummaries(), ...phone.listSummaries()]).toEqual(['Original', 'Original']);
  });

  test('can be retried after a failure, and repeated', async () => {
    const { laptop } = await createDevicePair(seed);
    laptop.setOffline(true);
    await expect(laptop.account.deleteCloudData()).rejects.toMatchObject({
      failure: 'unreachable',
    });
    laptop.setOffline(false);
    await laptop.account.deleteCloudData();
    await laptop.account.deleteCloudData();
    expect(await readCloudDocuments(laptop.getUid())).toEqual([]);
  });

  test('refuses the upload that another device had started', async () => {
    const { laptop, phone } = await createDevicePair(seed);
    phone.resumeLibraryStore.getState().addResume({ title: 'Nurse' });
    phone.network.interceptRequest = async (name, sendRequest) => {
      if (name === 'pushRecords') await laptop.account.deleteCloudData();
      return sendRequest();
    };
    await phone.sync();
    expect(await readCloudDocuments(laptop.getUid())).toEqual([]);
    expect(phone.getStatus()).toBe('off');
  });

  test('keeps all local data when it stops halfway and sync is turned on again', async () => {
    const { laptop, phone } = await createDevicePair({ ...seed, jobs: [buildJob()] });
    await deleteCloudDocuments(laptop.getUid(), ['settings/epoch', `resumes/${resume.id}`]);
    await phone.sync();
    expect(phone.getStatus()).toBe('off');
    await phone.account.enableSync();
    await phone.sync();
    expect([phone.listResumes().length, phone.listJobs().length]).toEqual([1, 1]);
    expect(await readCloudDocuments(phone.getUid())).toHaveLength(3);
  });

  test('is refused for a guest', async () => {
    const { client } = await createDevice();
    await expect(httpsCallable(client.functions, 'deleteUserData')()).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });
});

test('deleting the account removes it and its cloud data, and keeps the local data', async () => {
  const { laptop, credentials } = await createDevicePair(seed);
  const uid = laptop.getUid();
  await laptop.account.deleteAccount(credentials.password);
  expect(await readCloudDocuments(uid)).toEqual([]);
  await expect(laptop.account.signIn(credentials)).rejects.toMatchObject({
    failure: 'wrongCredentials',
  });
  expect(laptop.listSummaries()).toEqual(['Original']);
});

test('another device cannot upload to a deleted account', async () => {
  const { laptop, phone, credentials } = await createDevicePair(seed);
  const uid = laptop.getUid();
  await laptop.account.deleteAccount(credentials.password);
  await phone.sync();
  await expect(phone.account.enableSync()).rejects.toBeInstanceOf(CloudError);
  await phone.sync();
  expect(await readCloudDocuments(uid)).toEqual([]);
});

test('a sign-in that completes after its timeout is undone', async () => {
  const { credentials } = await createDevicePair(seed);
  const device = await createDevice();
  const { auth } = device.client;
  const laterCredentials = createCredentials();
  await device.account.createAccount(laterCredentials);
  const undone = new Promise((resolve) => {
    const emails = [];
    auth.onAuthStateChanged((user) => emails.push(user?.email) === 3 && resolve(emails));
  });
  installFakeTimers();
  const request = device.account.signIn(credentials);
  await new Promise(setImmediate);
  jest.advanceTimersByTime(15_000);
  jest.useRealTimers();
  await expect(request).rejects.toMatchObject({ failure: 'timeout' });
  expect(await undone).toEqual([laterCredentials.email, credentials.email, laterCredentials.email]);
  await device.sync();
  expect(device.listResumes()).toEqual([]);
});

test('deleting all local data signs out and leaves the cloud copy', async () => {
  const { laptop, credentials } = await createDevicePair(seed);
  await laptop.backupStore.getState().deleteAllData();
  expect(isSignedIn(laptop)).toBe(false);
  await laptop.account.signIn(credentials);
  await laptop.sync();
  expect(laptop.listSummaries()).toEqual(['Original']);
});
