import { describeSkippedRecords } from '@/domain/sync/describeSkippedRecords';
import { MAX_DOCUMENT_BYTES } from '@/domain/sync/planPush';
import { OVERLAP_WINDOW_MS } from '@/domain/sync/pullCursors';
import { MANIFEST_KEY, SYNC_LEDGER_KEY } from '@/services/storage/storageKeys';
import { createFakeCloud, FIRST_LOGIN, SECOND_LOGIN } from '@test/fakes/fakeCloud';
import { throwDiskFullError } from '@test/fakes/fakeKeyValueStore';
import { buildJob, buildResume } from '@test/fixtures/builders';
import backupV1 from '@test/fixtures/formats/backup-v1.json';
import { createTestStores, getRecordLists, relaunchStores } from '@test/support/createTestStores';

import { selectResumes, selectSettings } from './recordSelectors';
import { FIRST_RETRY_DELAY_MS, SYNC_AFTER_EDIT_DELAY_MS } from './syncStore';

const resume = buildResume({ summary: 'Original', lastScore: 20 });
const seed = { resumes: [resume] };
let cloud;

async function createDevice(deviceSeed = {}, serviceOverrides = {}) {
  const client = cloud.createClient();
  const services = { loadCloud: client.loadCloud, getNow: () => new Date(), ...serviceOverrides };
  const stores = await createTestStores(deviceSeed, services);
  return { ...stores, client, account: stores.accountStore.getState() };
}

async function signIn(device, login = FIRST_LOGIN) {
  await device.account.signIn(login);
  await jest.advanceTimersByTimeAsync(500);
  return device;
}

/** A second tab, whose Firebase client has restored the session of `login`. */
async function openTab({ services }, login?) {
  const client = cloud.createClient();
  client.setAccount(login?.email ?? null);
  const keyValueStore = services.keyValueStore.openConnection();
  const tab = await createDevice({}, { keyValueStore, loadCloud: client.loadCloud });
  await jest.advanceTimersByTimeAsync(500);
  return { ...tab, client };
}

function editSummary({ editorStore }, summary) {
  jest.setSystemTime(Date.now() + 1000);
  editorStore.getState().editResume(resume.id, (draft) => (draft.summary = summary));
}

function listSummaries({ recordStore }) {
  return selectResumes(recordStore.getState())
    .map(({ summary }) => summary)
    .sort();
}

const syncNow = ({ syncStore }) => syncStore.getState().syncNow();
const getStatus = ({ syncStore }) => syncStore.getState().status;
const getEmail = ({ accountStore }) => accountStore.getState().account?.email;

function failWritesTo({ services }, failingKey) {
  services.keyValueStore.onBeforeWrite = (key) => key === failingKey && throwDiskFullError();
}

/** The laptop holds an unsynced edit that is newer than the phone's edit in the cloud. */
async function createConflict() {
  const laptop = await signIn(await createDevice(seed));
  const phone = await signIn(await createDevice());
  editSummary(phone, 'Phone');
  await syncNow(phone);
  editSummary(laptop, 'Laptop');
  return laptop;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01') });
  cloud = createFakeCloud();
});

describe('sync runs', () => {
  test('on launch', async () => {
    const device = await signIn(await createDevice(seed));
    const relaunched = await relaunchStores(device, { loadCloud: device.client.loadCloud });
    await jest.advanceTimersByTimeAsync(0);
    expect(getStatus(relaunched)).toBe('synced');
  });

  test('on return to the foreground', async () => {
    const phone = await signIn(await createDevice());
    await signIn(await createDevice(seed));
    phone.services.device.emitActivity('foreground');
    await jest.advanceTimersByTimeAsync(0);
    expect(listSummaries(phone)).toEqual(['Original']);
  });

  test('once after a series of edits', async () => {
    const device = await signIn(await createDevice(seed));
    device.client.requestNames = [];
    for (const summary of ['E', 'Edi', 'Edited']) {
      editSummary(device, summary);
      await jest.advanceTimersByTimeAsync(SYNC_AFTER_EDIT_DELAY_MS - 1);
    }
    await jest.advanceTimersByTimeAsync(1);
    expect(device.client.requestNames.filter((name) => name === 'pushRecords')).toHaveLength(1);
    expect(cloud.listRecords(FIRST_LOGIN)).toMatchObject([{ summary: 'Edited' }]);
  });

  test('again after a failure, with a doubling delay', async () => {
    const device = await signIn(await createDevice(seed));
    device.client.failure = 'unreachable';
    await syncNow(device);
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    device.client.failure = undefined;
    await jest.advanceTimersByTimeAsync(2 * FIRST_RETRY_DELAY_MS - 1);
    expect(getStatus(device)).toBe('failed');
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatus(device)).toBe('synced');
  });
});

describe('a write that commits out of timestamp order', () => {
  /** The laptop has pulled its own, later write before the write of the phone becomes visible. */
  async function commitLateWrite() {
    const laptop = await signIn(await createDevice(seed));
    const phone = await signIn(await createDevice());
    jest.setSystemTime(Date.now() + 10 * OVERLAP_WINDOW_MS);
    laptop.recordStore.getState().saveRecords({ resumes: [buildResume({ summary: 'Laptop' })] });
    await syncNow(laptop);
    await syncNow(laptop);
    phone.client.commitDelayMs = OVERLAP_WINDOW_MS / 2;
    editSummary(phone, 'Phone');
    await syncNow(phone);
    return laptop;
  }

  test.each([0, 10 * OVERLAP_WINDOW_MS])('arrives with a run %i ms later', async (delayMs) => {
    const laptop = await commitLateWrite();
    jest.setSystemTime(Date.now() + delayMs);
    await syncNow(laptop);
    expect(listSummaries(laptop)).toEqual(['Laptop', 'Phone']);
  });

  test('arrives after a relaunch', async () => {
    const laptop = await commitLateWrite();
    await laptop.recordStore.getState().flushChanges();
    const relaunched = await relaunchStores(laptop, { loadCloud: laptop.client.loadCloud });
    await jest.advanceTimersByTimeAsync(0);
    expect(listSummaries(relaunched)).toEqual(['Laptop', 'Phone']);
  });
});

test('a ledger without overlapDeadlines keeps its base versions', async () => {
  const device = await signIn(await createDevice(seed));
  const { entries } = device.services.keyValueStore;
  const { overlapDeadlines, ...ledger } = JSON.parse(entries.get(SYNC_LEDGER_KEY));
  entries.set(SYNC_LEDGER_KEY, JSON.stringify(ledger));
  editSummary(device, 'Edited');
  await syncNow(device);
  expect(listSummaries(device)).toEqual(['Edited']);
});

describe('a record that is too large to upload', () => {
  const oversizedSummary = 'a'.repeat(MAX_DOCUMENT_BYTES);
  const oversizedResume = { ...resume, summary: oversizedSummary };
  const jobs = [buildJob(), buildJob(), buildJob()];

  test('stays on the device while the other records sync', async () => {
    const device = await signIn(await createDevice({ resumes: [oversizedResume], jobs }));
    expect(listSummaries(device)).toEqual([oversizedSummary]);
    expect(cloud.listRecords(FIRST_LOGIN)).toEqual(jobs);
    expect(getStatus(device)).toBe('partial');
  });

  test('does not block its batch when only the server detects the size', async () => {
    const device = await createDevice({ jobs });
    device.client.invalidRecordId = jobs[1].id;
    await signIn(device);
    expect(cloud.listRecords(FIRST_LOGIN)).toEqual([jobs[0], jobs[2]]);
    expect(getStatus(device)).toBe('partial');
  });

  test('is named in the message', async () => {
    const { syncStore, recordStore } = await signIn(
      await createDevice({
        resumes: [oversizedResume],
        jobs: [buildJob({ sentResume: oversizedResume })],
      }),
    );
    expect(
      describeSkippedRecords(syncStore.getState().skippedRecords, recordStore.getState().records),
    ).toEqual([
      {
        title: 'The resume “Data Analyst” and 1 other item didn’t sync',
        detail: expect.stringMatching(/^Too large/),
      },
    ]);
  });

  test('syncs once it is shortened', async () => {
    const device = await signIn(await createDevice({ resumes: [oversizedResume] }));
    editSummary(device, 'Short');
    await syncNow(device);
    expect(cloud.listRecords(FIRST_LOGIN)).toMatchObject([{ summary: 'Short' }]);
    expect(getStatus(device)).toBe('synced');
  });
});

describe('one conflict creates one conflict copy', () => {
  test('when the ledger cannot be saved at first', async () => {
    const laptop = await createConflict();
    failWritesTo(laptop, SYNC_LEDGER_KEY);
    await syncNow(laptop);
    failWritesTo(laptop, null);
    await syncNow(laptop);
    expect(listSummaries(laptop)).toEqual(['Laptop', 'Phone']);
  });

  test('when two tabs sync at once', async () => {
    const laptop = await signIn(await createDevice(seed));
    const secondTab = await openTab(laptop, FIRST_LOGIN);
    const phone = await signIn(await createDevice());
    editSummary(phone, 'Phone');
    await syncNow(phone);
    editSummary(laptop, 'Laptop');
    await jest.advanceTimersByTimeAsync(500);
    await Promise.all([syncNow(laptop), syncNow(secondTab)]);
    await jest.advanceTimersByTimeAsync(500);
    expect(listSummaries(await relaunchStores(laptop))).toEqual(['Laptop', 'Phone']);
  });
});

describe.each(['laptop', 'phone'])('when the %s syncs a concurrent edit first', (firstName) => {
  const revision = { updatedAt: '2020-01-01T00:00:00.000Z' };
  const job = buildJob({ notes: 'Call Ana', ...revision });

  /** Resolves to the records of the laptop. The edit of the phone is the newer one. */
  async function editOnBothDevices(collection, record, laptopChanges, phoneChanges) {
    const laptop = await signIn(await createDevice({ [collection]: [record] }));
    const phone = await signIn(await createDevice());
    laptop.recordStore.getState().saveRecords({ [collection]: [{ ...record, ...laptopChanges }] });
    jest.setSystemTime(Date.now() + 1000);
    phone.recordStore.getState().saveRecords({ [collection]: [{ ...record, ...phoneChanges }] });
    const devices = firstName === 'laptop' ? [laptop, phone] : [phone, laptop];
    for (const device of [...devices, ...devices]) await syncNow(device);
    return getRecordLists(laptop);
  }

  test('the older notes of a job are kept in its history', async () => {
    expect(
      await editOnBothDevices('jobs', job, { notes: 'Offer is 52k' }, { stage: 'offer' }),
    ).toMatchObject({
      jobs: [{ stage: 'offer', notes: 'Call Ana' }],
      jobEvents: [{ jobId: job.id, type: 'note', note: expect.stringMatching(/Offer is 52k$/) }],
    });
  });

  test('notes that the newer job contains add no history', async () => {
    expect(
      await editOnBothDevices('jobs', job, { stage: 'offer' }, { notes: 'Call Ana today' }),
    ).toMatchObject({ jobEvents: [] });
  });

  test('the older cover letter is kept as an earlier draft', async () => {
    const letter = { ...backupV1.documents[0], kind: 'coverLetter', ...revision };
    const { documents } = await editOnBothDevices(
      'documents',
      letter,
      { text: 'Older' },
      { text: 'Newer' },
    );
    expect(documents).toMatchObject([{ id: letter.id, text: 'Newer' }, { text: 'Older' }]);
    expect(Date.parse(documents[1].createdAt)).toBeLessThan(Date.parse(letter.createdAt));
  });
});

describe('during a pull', () => {
  function runDuringPull({ client }, action) {
    client.onBeforeResponse = (name) => {
      if (name !== 'pullRecords') return;
      client.onBeforeResponse = undefined;
      return action();
    };
  }

  test('deleting all data leaves nothing in storage', async () => {
    const laptop = await createConflict();
    runDuringPull(laptop, laptop.backupStore.getState().deleteAllData);
    await syncNow(laptop);
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);
    expect([...laptop.services.keyValueStore.entries.keys()]).toEqual([MANIFEST_KEY]);
  });

  test('a restore reaches the cloud and keeps the session', async () => {
    const device = await signIn(await createDevice(seed));
    runDuringPull(device, () => device.backupStore.getState().restoreBackup(backupV1));
    await syncNow(device);
    await jest.advanceTimersByTimeAsync(0);
    expect(listSummaries(await signIn(await createDevice()))).toEqual([
      backupV1.resumes[0].summary,
    ]);
    expect(getStatus(device)).toBe('synced');
  });

  test('signing out stops the download', async () => {
    await signIn(await createDevice(seed));
    const phone = await createDevice();
    runDuringPull(phone, phone.account.signOut);
    expect(listSummaries(await signIn(phone))).toEqual([]);
  });
});

describe('a second account receives nothing of the first', () => {
  async function expectNoUpload(device) {
    await signIn(device, SECOND_LOGIN);
    expect(getStatus(device)).toBe('otherAccount');
    expect(cloud.listRecords(SECOND_LOGIN)).toEqual([]);
  }

  test('when no sync of the first account succeeded', async () => {
    const device = await createDevice(seed);
    device.client.onBeforeResponse = () => (device.client.failure = 'unreachable');
    await signIn(device);
    await device.account.signOut();
    Object.assign(device.client, { onBeforeResponse: undefined, failure: undefined });
    await expectNoUpload(device);
  });

  test('when deleting all data failed', async () => {
    const device = await signIn(await createDevice(seed));
    failWritesTo(device, MANIFEST_KEY);
    expect(await device.backupStore.getState().deleteAllData()).toBe(false);
    await expectNoUpload(device);
  });

  test('when only a saved document remains', async () => {
    const device = await signIn(await createDevice({ documents: backupV1.documents }));
    await device.account.signOut();
    await expectNoUpload(device);
  });

  test('when another tab still holds the session of the first', async () => {
    const firstTab = await signIn(await createDevice(seed));
    const staleTab = await openTab(firstTab, FIRST_LOGIN);
    await firstTab.backupStore.getState().deleteAllData();
    await signIn(firstTab, SECOND_LOGIN);
    await syncNow(staleTab);
    expect(getEmail(staleTab)).toBeUndefined();
    expect(listSummaries(staleTab)).toEqual([]);
  });
});

describe('the session', () => {
  test.each(['before', 'after'])(
    'of another tab is adopted when Firebase reports it %s the settings do',
    async (order) => {
      const firstTab = await createDevice();
      const secondTab = await openTab(firstTab);
      await secondTab.account.sendPasswordReset(FIRST_LOGIN.email);
      if (order === 'before') secondTab.client.setAccount(FIRST_LOGIN.email);
      await signIn(firstTab);
      if (order === 'after') secondTab.client.setAccount(FIRST_LOGIN.email);
      await jest.advanceTimersByTimeAsync(500);
      expect([getEmail(firstTab), getEmail(secondTab)]).toEqual([
        FIRST_LOGIN.email,
        FIRST_LOGIN.email,
      ]);
    },
  );

  test('does not switch to an account whose sign-in completes late', async () => {
    await signIn(await createDevice(seed));
    const device = await signIn(await createDevice(), SECOND_LOGIN);
    device.client.setAccount(FIRST_LOGIN.email);
    await jest.advanceTimersByTimeAsync(500);
    expect(listSummaries(device)).toEqual([]);
  });

  test('ends at launch when Firebase has stored another account', async () => {
    const device = await signIn(await createDevice(seed));
    const tab = await openTab(device, SECOND_LOGIN);
    expect(selectSettings(tab.recordStore.getState()).signedIn).toBe(false);
  });

  test('is not in a backup', async () => {
    const { backupStore, services } = await signIn(await createDevice(seed));
    await backupStore.getState().exportBackup();
    expect(String(services.sharedFiles[0].content)).not.toContain(FIRST_LOGIN.email);
  });
});
