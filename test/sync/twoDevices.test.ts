import { OVERLAP_WINDOW_MS } from '@/domain/sync/pullCursors';
import { CloudError } from '@/services/firebase/cloud.types';
import { selectSettings } from '@/store/recordSelectors';
import { buildEntry, buildJob, buildResume, buildSection } from '@test/fixtures/builders';
import backupV1 from '@test/fixtures/formats/backup-v1.json';
import { THREE_PAGE_RESUME } from '@test/fixtures/sampleResumes';
import { getRecordLists } from '@test/support/createTestStores';

import {
  closeOverlapWindow,
  createDevicePair,
  DAY_MS,
  readCloudDocuments,
  stopDevices,
  syncInOrder,
  updateCloudDocument,
} from './syncDevice';

const PAST_TIMESTAMP = '2020-01-01T00:00:00.000Z';
const resume = buildResume({ summary: 'Original', lastScore: 20, updatedAt: PAST_TIMESTAMP });
const job = buildJob({ updatedAt: PAST_TIMESTAMP });
const seed = { resumes: [resume], jobs: [job] };

function deleteResume(device) {
  device.resumeLibraryStore.getState().deleteResume(resume.id);
}

afterEach(stopDevices);

test('every kind of record reaches the other device unchanged', async () => {
  const { schemaVersion, exportedAt, settings, ...lists } = backupV1;
  const { phone } = await createDevicePair(lists);
  expect(getRecordLists(phone)).toEqual({
    ...lists,
    resumes: [{ ...lists.resumes[0], lastScore: expect.any(Number) }],
  });
});

test('of the settings, only theme and accent reach the cloud and the other device', async () => {
  const { laptop, phone } = await createDevicePair({});
  await laptop.aiStore.getState().saveEndpoint({
    baseUrl: 'http://127.0.0.1:1/v1',
    model: 'private-model',
    apiKey: 'private-key',
  });
  laptop.settingsStore.getState().setAppearance({ theme: 'black' });
  await syncInOrder(laptop, phone);
  expect(selectSettings(phone.recordStore.getState())).toMatchObject({
    theme: 'black',
    signedIn: true,
  });
  expect(JSON.stringify(await readCloudDocuments(laptop.getUid()))).not.toMatch(
    /private|127\.0\.0\.1/,
  );
});

test('an edit reaches the other device without a conflict copy', async () => {
  const { laptop, phone } = await createDevicePair(seed);
  phone.editSummary(resume.id, 'Edited');
  await syncInOrder(phone, laptop);
  expect(laptop.listSummaries()).toEqual(['Edited']);
});

test('a deletion reaches the other device', async () => {
  const { laptop, phone } = await createDevicePair(seed);
  deleteResume(laptop);
  await syncInOrder(laptop, phone);
  expect(phone.listResumes()).toEqual([]);
});

describe('concurrent changes', () => {
  test('the newer edit of a resume wins and the older becomes a conflict copy', async () => {
    const { laptop, phone } = await createDevicePair(seed);
    laptop.editSummary(resume.id, 'Older');
    phone.network.clockOffsetMs = 1000;
    phone.editSummary(resume.id, 'Newer');
    await syncInOrder(laptop, phone, laptop);
    expect(laptop.listResumes()).toMatchObject([
      { id: resume.id, summary: 'Newer' },
      { title: 'Data Analyst (conflict copy)', summary: 'Older' },
    ]);
  });

  test('the newer edit of a job wins and the older notes go to its history', async () => {
    const { laptop, phone } = await createDevicePair(seed);
    laptop.network.clockOffsetMs = 1000;
    laptop.jobTrackerStore.getState().updateJob(job.id, { notes: 'Newer' });
    phone.jobTrackerStore.getState().updateJob(job.id, { notes: 'Older' });
    await syncInOrder(laptop, phone, laptop);
    expect(phone.listJobs()).toMatchObject([{ notes: 'Newer' }]);
    expect(getRecordLists(laptop).jobEvents).toMatchObject([
      { note: expect.stringMatching(/Older$/) },
    ]);
  });

  test.each([
    ['newer', 1000],
    ['older', -1000],
  ])('an edit that is %s than a deletion is kept', async (_order, clockOffsetMs) => {
    const { laptop, phone } = await createDevicePair(seed);
    deleteResume(laptop);
    phone.network.clockOffsetMs = clockOffsetMs;
    phone.editSummary(resume.id, 'Edited');
    await syncInOrder(laptop, phone, laptop);
    expect(laptop.listSummaries()).toEqual(['Edited']);
  });

  test('a write between the pull and the push of another device is not overwritten', async () => {
    const { laptop, phone } = await createDevicePair(seed);
    laptop.editSummary(resume.id, 'Laptop');
    phone.editSummary(resume.id, 'Phone');
    laptop.network.interceptRequest = async (name, sendRequest) => {
      if (name === 'pushRecords') await phone.sync();
      return sendRequest();
    };
    await syncInOrder(laptop, phone);
    expect(phone.listSummaries()).toEqual(['Laptop', 'Phone']);
  });

  test('an edit made during a sync is kept', async () => {
    const { laptop, phone } = await createDevicePair(seed);
    laptop.editSummary(resume.id, 'Before');
    laptop.network.interceptRequest = (name, sendRequest) => {
      if (name === 'pushRecords') laptop.editSummary(resume.id, 'During');
      return sendRequest();
    };
    await syncInOrder(laptop, laptop, phone);
    expect(phone.listSummaries()).toEqual(['During']);
  });

  test('a resume is not replaced while the user types in it', async () => {
    const { laptop, phone } = await createDevicePair(seed);
    phone.network.clockOffsetMs = DAY_MS;
    phone.editSummary(resume.id, 'Phone');
    await phone.sync();
    laptop.editorStore.getState().setOpenResumeId(resume.id);
    laptop.editSummary(resume.id, 'Typing');
    await laptop.sync();
    expect(laptop.listSummaries()).toEqual(['Typing']);
    expect(laptop.getStatus()).toBe('pending');
  });
});

test.each([DAY_MS, -DAY_MS])('a clock that is %i ms wrong hides no edit', async (clockOffsetMs) => {
  const { laptop, phone } = await createDevicePair(seed);
  phone.network.clockOffsetMs = clockOffsetMs;
  for (const [editor, reader, summary] of [
    [laptop, phone, 'First'],
    [phone, laptop, 'Second'],
    [laptop, phone, 'Third'],
  ]) {
    editor.editSummary(resume.id, summary);
    await syncInOrder(editor, reader);
    expect(reader.listSummaries()).toEqual([summary]);
  }
});

describe('a failing connection', () => {
  test('an offline edit is not synced, and arrives once the device is back', async () => {
    const { laptop, phone } = await createDevicePair(seed);
    phone.setOffline(true);
    phone.editSummary(resume.id, 'Offline');
    await phone.sync();
    expect(phone.getStatus()).toBe('failed');
    phone.setOffline(false);
    await syncInOrder(phone, laptop);
    expect(laptop.listSummaries()).toEqual(['Offline']);
  });

  test.each([1, 2, 3, 4, 5])(
    'a lost response to request %i loses and duplicates nothing',
    async (failingNumber) => {
      const { laptop, phone } = await createDevicePair(seed);
      let requestCount = 0;
      laptop.network.interceptRequest = async (_name, sendRequest) => {
        const response = await sendRequest();
        if (++requestCount === failingNumber) throw new CloudError('unreachable');
        return response;
      };
      laptop.editSummary(resume.id, 'Before the failure');
      await laptop.sync();
      expect(laptop.getStatus()).toBe('failed');
      laptop.editSummary(resume.id, 'After the failure');
      await syncInOrder(laptop, phone);
      expect(phone.listSummaries()).toEqual(['After the failure']);
    },
  );
});

describe('after 31 days', () => {
  /** The laptop deletes the resume and, 31 days later, purges its tombstone. The phone is away. */
  async function createPairAfterPurge() {
    const { laptop, phone } = await createDevicePair(seed);
    deleteResume(laptop);
    await laptop.sync();
    await updateCloudDocument(laptop.getUid(), `resumes/${resume.id}`, { ageMs: 31 * DAY_MS });
    for (const device of [laptop, phone]) device.network.clockOffsetMs = 31 * DAY_MS;
    await laptop.sync();
    return { laptop, phone };
  }

  test('a tombstone is purged from the cloud and the device', async () => {
    const { laptop } = await createPairAfterPurge();
    expect((await readCloudDocuments(laptop.getUid())).filter(({ deleted }) => deleted)).toEqual(
      [],
    );
    expect(getRecordLists(laptop).resumes).toEqual([]);
  });

  test('a returning device revives no deleted record and keeps the others', async () => {
    const { laptop, phone } = await createPairAfterPurge();
    await syncInOrder(phone, laptop);
    expect([...phone.listResumes(), ...laptop.listResumes()]).toEqual([]);
    expect(phone.listJobs()).toEqual([job]);
  });

  test('a returning device keeps its edit of a deleted resume as a conflict copy', async () => {
    const { laptop, phone } = await createPairAfterPurge();
    phone.editSummary(resume.id, 'Edited while away');
    await syncInOrder(phone, laptop);
    expect(laptop.listResumes()).toMatchObject([
      { parentId: resume.id, summary: 'Edited while away' },
    ]);
  });
});

test('a cloud record that fails validation is skipped, and every run reports it', async () => {
  const { laptop, phone } = await createDevicePair(seed);
  await updateCloudDocument(laptop.getUid(), `resumes/${resume.id}`, { sections: ['unknown'] });
  phone.network.clockOffsetMs = DAY_MS;
  await phone.sync();
  await closeOverlapWindow(phone);
  await phone.sync();
  expect(phone.listSummaries()).toEqual(['Original']);
  expect(phone.syncStore.getState()).toMatchObject({
    status: 'partial',
    skippedRecords: [{ id: resume.id, reason: 'unreadable' }],
  });
});

test('a write with a timestamp behind the cursor arrives', async () => {
  const otherResume = buildResume({ summary: 'Other' });
  const { laptop, phone } = await createDevicePair({ resumes: [resume, otherResume] });
  await updateCloudDocument(laptop.getUid(), `resumes/${resume.id}`, {
    summary: 'Late',
    ageMs: OVERLAP_WINDOW_MS / 2,
  });
  await phone.sync();
  expect(phone.listSummaries()).toEqual(['Late', 'Other']);
});

test('a record that Firestore rejects does not stop the others', async () => {
  const entries = [buildEntry({ extra: { __reserved__: 'Firestore forbids this field name' } })];
  const invalidResume = buildResume({ sections: [buildSection('projects', entries)] });
  const { laptop, phone } = await createDevicePair({
    resumes: [invalidResume, resume],
    jobs: [buildJob({ id: '__reserved__' }), job],
  });
  expect([...phone.listResumes(), ...phone.listJobs()]).toMatchObject([
    { id: resume.id },
    { id: job.id },
  ]);
  expect(laptop.getStatus()).toBe('partial');
});

test('a restore replaces the data of the other device too', async () => {
  const { laptop, phone } = await createDevicePair(seed);
  laptop.editSummary(resume.id, 'After the backup');
  await syncInOrder(laptop, phone);
  await laptop.backupStore.getState().restoreBackup({ ...backupV1, resumes: [resume], jobs: [] });
  await syncInOrder(laptop, phone);
  expect(phone.listSummaries()).toEqual(['Original']);
  expect(phone.listJobs()).toEqual([]);
});

test('50 resumes and 500 jobs sync in full, and a later sync reads and writes no record', async () => {
  const resumes = Array.from({ length: 50 }, (_, index) => ({
    ...THREE_PAGE_RESUME,
    id: `resume-${index}`,
  }));
  const jobs = Array.from({ length: 500 }, () =>
    buildJob({ description: 'Analyse data. '.repeat(1428) }),
  );
  const { laptop, phone } = await createDevicePair({ resumes, jobs });
  expect([phone.listResumes().length, phone.listJobs().length]).toEqual([50, 500]);
  for (const device of [laptop, phone]) {
    await closeOverlapWindow(device);
    Object.assign(device.network, { readCount: 0, writeCount: 0 });
    await device.sync();
    expect(device.getStatus()).toBe('synced');
    expect(device.network).toMatchObject({ readCount: 0, writeCount: 0 });
  }
}, 180_000);
