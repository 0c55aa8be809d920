import fc from 'fast-check';

import { MAX_BACKUP_BYTES } from '@/domain/backup/parseBackup';
import { throwDiskFullError } from '@test/fakes/fakeKeyValueStore';
import { buildEntry, buildJob, buildResume, buildSection } from '@test/fixtures/builders';
import backupV1 from '@test/fixtures/formats/backup-v1.json';
import { recordListsArbitrary } from '@test/fixtures/recordArbitraries';
import { createTestStores, getRecordLists, relaunchStores } from '@test/support/createTestStores';

import { selectSettings } from './recordSelectors';

const NO_RECORDS = { resumes: [], jobs: [], jobEvents: [], reports: [], documents: [] };
const existingRecords = { ...NO_RECORDS, resumes: [buildResume()], jobs: [buildJob(), buildJob()] };
const backupText = JSON.stringify(backupV1);

async function exportBackup(seed) {
  const { backupStore, services } = await createTestStores(seed);
  await backupStore.getState().exportBackup();
  return services.sharedFiles[0].content;
}

async function pickBackup(stores, content, size?) {
  await stores.services.queuePickedFile('backup.json', content, size);
  return stores.backupStore.getState().pickBackup();
}

async function restoreOnFreshInstall(content) {
  const stores = await createTestStores();
  await stores.backupStore.getState().restoreBackup((await pickBackup(stores, content)).backup);
  return getRecordLists(await relaunchStores(stores));
}

beforeEach(() => jest.useFakeTimers());

describe('backup and restore', () => {
  test('return any records unchanged', async () => {
    const property = fc.asyncProperty(recordListsArbitrary, async (lists) => {
      expect(await restoreOnFreshInstall(await exportBackup(lists))).toEqual(lists);
    });
    await fc.assert(property, { seed: 20270111, numRuns: 100 });
  });

  test('return a blank resume, a null end date and emoji notes unchanged', async () => {
    const contact = { name: '', email: '', phone: '', location: '', links: [] };
    const lists = {
      ...NO_RECORDS,
      resumes: [
        buildResume({ title: '', contact }),
        buildResume({
          contact: { ...contact, name: 'Inés' },
          sections: [buildSection('experience', [buildEntry({ endDate: null })])],
        }),
      ],
      jobs: [buildJob({ notes: 'Great call 🎉👩🏽‍⚕️' })],
    };
    expect(await restoreOnFreshInstall(await exportBackup(lists))).toEqual(lists);
  });

  test('a backup holds no reference to the AI key', async () => {
    const content = await exportBackup({
      settings: { aiBaseUrl: 'http://127.0.0.1:1/v1', aiKeyRef: 'key-name' },
    });
    expect(content.toString()).not.toContain('key-name');
  });

  test('a backup records its date', async () => {
    const { backupStore, recordStore, services } = await createTestStores();
    await backupStore.getState().exportBackup();
    expect(selectSettings(recordStore.getState()).lastBackup).toBe(services.getNow().toISOString());
  });

  test('a restore does not adopt the sign-in state of the backup', async () => {
    const stores = await createTestStores();
    await stores.backupStore
      .getState()
      .restoreBackup({ ...backupV1, settings: { ...backupV1.settings, signedIn: true } });
    expect(selectSettings(stores.recordStore.getState()).signedIn).toBe(false);
  });

  test.each([
    ['a byte order mark', Buffer.from(`\uFEFF${backupText}`)],
    ['UTF-16', Buffer.from(`\uFEFF${backupText}`, 'utf16le')],
    ['CRLF line ends', JSON.stringify(backupV1, null, 2).replaceAll('\n', '\r\n')],
  ])('a file saved with %s restores like the original', async (_name, content) => {
    expect(await restoreOnFreshInstall(content)).toEqual(await restoreOnFreshInstall(backupText));
  });
});

describe('an unrecognised file', () => {
  test.each([
    ['empty', '', 'notJson'],
    ['truncated', backupText.slice(0, -40), 'notJson'],
    ['a single resume', JSON.stringify(buildResume()), 'notBackup'],
    ['of a newer version', JSON.stringify({ ...backupV1, schemaVersion: 2 }), 'newerVersion'],
    [
      'holding an invalid record',
      JSON.stringify({ ...backupV1, jobs: [{ id: 'a' }] }),
      'invalidRecords',
    ],
    [
      'repeating an id',
      JSON.stringify({ ...backupV1, jobs: [...backupV1.jobs, ...backupV1.jobs] }),
      'invalidRecords',
    ],
  ])('that is %s is refused and changes nothing', async (_name, content, problem) => {
    const stores = await createTestStores(existingRecords);
    expect(await pickBackup(stores, content)).toMatchObject({ problem });
    expect(getRecordLists(stores)).toEqual(existingRecords);
  });

  test('is reported with the path of its first invalid value', async () => {
    const content = JSON.stringify({ ...backupV1, jobs: [buildJob({ stage: 'hired' })] });
    expect((await pickBackup(await createTestStores(), content)).invalidPath).toBe('jobs[0].stage');
  });

  test('over 100 MB is refused before it is read', async () => {
    const stores = await createTestStores();
    const readFile = jest.spyOn(stores.services.fileStore, 'read');
    expect(await pickBackup(stores, backupText, MAX_BACKUP_BYTES + 1)).toEqual({
      problem: 'tooLarge',
    });
    expect(readFile).not.toHaveBeenCalled();
  });
});

describe('an interrupted restore', () => {
  /** Restores with every write from `failingIndex` on failing, as when the app is killed there. */
  async function restoreWithFailure(failingIndex) {
    const stores = await createTestStores(existingRecords);
    let writeCount = 0;
    stores.services.keyValueStore.onBeforeWrite = () =>
      writeCount++ >= failingIndex && throwDiskFullError();
    const isRestored = await stores.backupStore.getState().restoreBackup(backupV1);
    return { stores, isRestored, writeCount };
  }

  test('leaves all the old data or all the new, whichever write fails', async () => {
    const restoredRecords = await restoreOnFreshInstall(backupText);
    const { writeCount } = await restoreWithFailure(Infinity);
    const outcomes = new Set();
    for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
      const { stores, isRestored } = await restoreWithFailure(failingIndex);
      const expected = isRestored ? restoredRecords : existingRecords;
      expect(getRecordLists(stores)).toEqual(expected);
      expect(getRecordLists(await relaunchStores(stores))).toEqual(expected);
      outcomes.add(isRestored);
    }
    expect(outcomes).toEqual(new Set([false, true]));
  });

  test('leaves nothing that a later restore picks up', async () => {
    const stores = await relaunchStores((await restoreWithFailure(2)).stores);
    await stores.backupStore.getState().restoreBackup({ ...backupV1, ...NO_RECORDS });
    expect(getRecordLists(await relaunchStores(stores))).toEqual(NO_RECORDS);
  });
});

test('deleting all data removes records, damaged items and exported files', async () => {
  const { backupStore, services } = await createTestStores({
    ...existingRecords,
    reports: [{ id: 'damaged' }],
  });
  await backupStore.getState().exportBackup();
  await backupStore.getState().deleteAllData();
  expect([...services.keyValueStore.entries.keys()]).toEqual(['clearvitae/manifest']);
  expect(await services.fileStore.list()).toEqual([]);
});
