import { createEmptyRecordSet } from '@/domain/records/recordSets';
import { MANIFEST_KEY } from '@/services/storage/storageKeys';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { createFakeCloud, FIRST_LOGIN } from '@test/fakes/fakeCloud';
import { createFakeKeyValueStore, throwDiskFullError } from '@test/fakes/fakeKeyValueStore';
import { buildJob, buildResume } from '@test/fixtures/builders';
import { createTestStores, relaunchStores } from '@test/support/createTestStores';

import { SAVE_RETRY_DELAY_MS } from './autosaveQueue';
import { createStores } from './createStores';
import { selectJobs, selectResume, selectResumes } from './recordSelectors';

const resume = buildResume({ lastScore: 20 });

function saveSummary(stores, summary) {
  stores.recordStore.getState().saveRecords({ resumes: [{ ...resume, summary }] });
}

function getResume(stores) {
  return selectResume(stores.recordStore.getState(), resume.id);
}

async function createTwoTabs() {
  const firstTab = await createTestStores({ resumes: [resume] });
  const secondTab = await createTestStores(
    {},
    { keyValueStore: firstTab.services.keyValueStore.openConnection() },
  );
  return [firstTab, secondTab];
}

beforeEach(() => jest.useFakeTimers());

describe('autosave', () => {
  test('writes an edit within 500 ms', async () => {
    const stores = await createTestStores({ resumes: [resume] });
    saveSummary(stores, 'Edited');
    await jest.advanceTimersByTimeAsync(500);
    expect(getResume(await relaunchStores(stores)).summary).toBe('Edited');
  });

  test('writes during continuous typing', async () => {
    const stores = await createTestStores({ resumes: [resume] });
    for (const summary of ['a', 'ab', 'abc', 'abcd', 'abcde']) {
      saveSummary(stores, summary);
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(getResume(await relaunchStores(stores)).summary).toContain('abc');
  });

  test('writes at once when the app goes to the background', async () => {
    const stores = await createTestStores({ resumes: [resume] });
    saveSummary(stores, 'Edited');
    stores.services.device.emitActivity('background');
    expect(getResume(await relaunchStores(stores)).summary).toBe('Edited');
  });

  test('writes an edit made while the previous write is in progress', async () => {
    const stores = await createTestStores({ resumes: [resume] });
    saveSummary(stores, 'First');
    const firstWrite = stores.recordStore.getState().flushChanges();
    saveSummary(stores, 'Second');
    await firstWrite;
    await jest.advanceTimersByTimeAsync(500);
    expect(getResume(await relaunchStores(stores)).summary).toBe('Second');
  });

  test('reports a failed write and keeps the edit in memory', async () => {
    const stores = await createTestStores({ resumes: [resume] });
    stores.services.keyValueStore.onBeforeWrite = throwDiskFullError;
    saveSummary(stores, 'Edited');
    await jest.advanceTimersByTimeAsync(500);
    expect(stores.recordStore.getState().saveStatus).toBe('failed');
    expect(getResume(stores).summary).toBe('Edited');
  });

  test('retries a failed write', async () => {
    const stores = await createTestStores({ resumes: [resume] });
    stores.services.keyValueStore.onBeforeWrite = throwDiskFullError;
    saveSummary(stores, 'Edited');
    await jest.advanceTimersByTimeAsync(500);
    stores.services.keyValueStore.onBeforeWrite = undefined;
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_DELAY_MS);
    expect(stores.recordStore.getState().saveStatus).toBe('saved');
    expect(getResume(await relaunchStores(stores)).summary).toBe('Edited');
  });
});

test('a write during a replacement does not revive a replaced record', async () => {
  const stores = await createTestStores({ resumes: [resume] });
  const { recordStore, services } = stores;
  services.keyValueStore.onBeforeWrite = (key) => {
    if (!key.startsWith('clearvitae/0/')) return;
    services.keyValueStore.onBeforeWrite = undefined;
    saveSummary(stores, 'Edited');
    void recordStore.getState().flushChanges();
  };
  await recordStore.getState().replaceRecords(createEmptyRecordSet());
  expect(getResume(await relaunchStores(stores))).toBeUndefined();
});

describe('revisions', () => {
  test('an edit is newer than its base version when the clock is behind', async () => {
    const stores = await createTestStores(
      { resumes: [resume] },
      { getNow: () => new Date('2020-01-01') },
    );
    saveSummary(stores, 'Edited');
    expect(getResume(stores)).toMatchObject({ rev: 2, updatedAt: '2027-01-11T09:30:00.001Z' });
  });

  test('a deleted record leaves none of its text in storage', async () => {
    const job = buildJob({ notes: 'Recruiter call', sentResume: resume });
    const { recordStore, services } = await createTestStores({ resumes: [resume], jobs: [job] });
    recordStore.getState().deleteRecords({ resumes: [resume], jobs: [job] });
    await recordStore.getState().flushChanges();
    expect([...services.keyValueStore.entries.values()].join()).not.toMatch(
      /Priya|Recruiter|Larkspur/,
    );
  });

  test.each([
    ['keeps', '2026-12-13T09:30:00.000Z', 1],
    ['purges', '2026-12-11T09:30:00.000Z', 0],
  ])('%s a tombstone from %s', async (_action, updatedAt, expectedCount) => {
    const { recordStore } = await createTestStores({
      jobs: [buildJob({ deleted: true, updatedAt })],
    });
    expect(Object.keys(recordStore.getState().records.jobs)).toHaveLength(expectedCount);
  });
});

describe('loading', () => {
  const invalidJob = { id: 'damaged', company: 42 };

  test('loads the valid records beside an invalid one and reports it', async () => {
    const state = (
      await createTestStores({ jobs: [invalidJob, buildJob()] })
    ).recordStore.getState();
    expect(selectJobs(state)).toHaveLength(1);
    expect(state.invalidRecordCount).toBe(1);
  });

  test('keeps the text of an invalid record in quarantine across launches', async () => {
    const stores = await relaunchStores(await createTestStores({ jobs: [invalidJob] }));
    expect(await stores.recordStore.getState().readQuarantine()).toEqual([
      [expect.any(String), JSON.stringify(invalidJob)],
    ]);
  });

  test('refuses a newer format and writes nothing', async () => {
    const entries = [
      [MANIFEST_KEY, '{"formatVersion":2,"generation":0}'],
      ['clearvitae/0/jobs/a', '{"future":true}'],
    ];
    const keyValueStore = createFakeKeyValueStore(new Map(entries));
    const { recordStore } = await createTestStores({}, { keyValueStore });
    expect(recordStore.getState().loadStatus).toBe('newerFormat');
    expect([...keyValueStore.entries]).toEqual(entries);
  });

  test('reports unreadable storage instead of starting empty', async () => {
    const keyValueStore = { ...createFakeKeyValueStore(), listKeys: throwDiskFullError };
    const { recordStore } = await createTestStores({}, { keyValueStore });
    expect(recordStore.getState().loadStatus).toBe('failed');
  });
});

describe('while the jobs load', () => {
  const job = buildJob();

  /** A second tab whose first read of the jobs has not returned yet. */
  async function startLaunch(serviceOverrides = {}) {
    const firstTab = await createTestStores(
      {
        resumes: [resume],
        jobs: [job],
        settings: { signedIn: true, accountId: FIRST_LOGIN.email },
      },
      { loadCloud: () => new Promise(() => undefined) },
    );
    const connection = firstTab.services.keyValueStore.openConnection();
    let resumeRead;
    async function readValues(keys) {
      const values = await connection.readValues(keys);
      if (!resumeRead && keys.some((key) => key.includes('/jobs/')))
        await new Promise((resolve) => (resumeRead = resolve));
      return values;
    }
    const keyValueStore = { ...connection, readValues };
    const stores = createStores({ ...createFakeServices(), keyValueStore, ...serviceOverrides });
    void stores.recordStore.getState().loadRecords();
    await jest.advanceTimersByTimeAsync(0);
    async function finishLaunch() {
      resumeRead();
      await jest.advanceTimersByTimeAsync(0);
      return stores.recordStore.getState();
    }
    return { firstTab, stores, finishLaunch };
  }

  test('a resume can be edited and is saved', async () => {
    const { firstTab, stores, finishLaunch } = await startLaunch();
    saveSummary(stores, 'Edited');
    await jest.advanceTimersByTimeAsync(500);
    expect(getResume(firstTab).summary).toBe('Edited');
    expect(selectJobs(await finishLaunch())).toEqual([job]);
    expect(getResume(stores).summary).toBe('Edited');
  });

  test('an edit of a job in another tab is kept', async () => {
    const { firstTab, finishLaunch } = await startLaunch();
    firstTab.jobTrackerStore.getState().updateJob(job.id, { notes: 'Edited' });
    await jest.advanceTimersByTimeAsync(500);
    expect(selectJobs(await finishLaunch())).toMatchObject([{ notes: 'Edited' }]);
  });

  test('deleting all data in another tab leaves no job', async () => {
    const { firstTab, finishLaunch } = await startLaunch();
    await firstTab.recordStore.getState().replaceRecords(createEmptyRecordSet());
    expect(selectJobs(await finishLaunch())).toEqual([]);
  });

  test('sync waits', async () => {
    const client = createFakeCloud().createClient();
    client.setAccount(FIRST_LOGIN.email);
    const { stores, finishLaunch } = await startLaunch({ loadCloud: client.loadCloud });
    expect(client.requestNames).toEqual([]);
    await finishLaunch();
    expect(stores.syncStore.getState().status).toBe('synced');
  });
});

describe('two browser tabs', () => {
  test('an edit in one tab appears in the other', async () => {
    const [firstTab, secondTab] = await createTwoTabs();
    saveSummary(firstTab, 'From the first tab');
    await jest.advanceTimersByTimeAsync(500);
    expect(getResume(secondTab).summary).toBe('From the first tab');
  });

  test('simultaneous edits of one resume are both kept', async () => {
    const [firstTab, secondTab] = await createTwoTabs();
    saveSummary(firstTab, 'First');
    await jest.advanceTimersByTimeAsync(100);
    saveSummary(secondTab, 'Second');
    await jest.advanceTimersByTimeAsync(1000);
    const summaries = selectResumes((await relaunchStores(firstTab)).recordStore.getState()).map(
      ({ summary }) => summary,
    );
    expect(summaries.sort()).toEqual(['First', 'Second']);
  });

  test('deleting all data in one tab empties the other', async () => {
    const [firstTab, secondTab] = await createTwoTabs();
    await firstTab.backupStore.getState().deleteAllData();
    await jest.advanceTimersByTimeAsync(0);
    expect(selectResumes(secondTab.recordStore.getState())).toEqual([]);
  });

  test('undo does not discard the edit of another tab', async () => {
    const [firstTab, secondTab] = await createTwoTabs();
    firstTab.editorStore.getState().editResume(resume.id, (draft) => (draft.title = 'Renamed'));
    await jest.advanceTimersByTimeAsync(1000);
    saveSummary(secondTab, 'Second');
    await jest.advanceTimersByTimeAsync(1000);
    firstTab.editorStore.getState().undoEdit(resume.id);
    expect(getResume(firstTab).summary).toBe('Second');
  });
});
