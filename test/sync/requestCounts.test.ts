import { COLLECTION_NAMES } from '@/types/records.types';
import { buildJob, buildResume } from '@test/fixtures/builders';

import { closeOverlapWindow, createDevice, createDevicePair, stopDevices } from './syncDevice';

const resume = buildResume({ lastScore: 20, updatedAt: '2020-01-01T00:00:00.000Z' });
const seed = { resumes: [resume], jobs: Array.from({ length: 49 }, () => buildJob()) };

/** Firestore bills an empty query as one read. A push counts one for the epoch check in the rules. */
function countBilledReads(requestName, response) {
  if (requestName !== 'pullRecords') return 1;
  return COLLECTION_NAMES.map(
    (name) => response.filter(({ collection }) => collection === name).length,
  ).reduce((total, documentCount) => total + Math.max(1, documentCount), 0);
}

async function countOperations(devices, runScenario) {
  let readCount = 0;
  for (const { network } of devices) {
    network.writeCount = 0;
    network.interceptRequest = async (name, sendRequest) => {
      const response = await sendRequest();
      readCount += countBilledReads(name, response);
      return response;
    };
  }
  await runScenario();
  const writeCount = devices.reduce((total, { network }) => total + network.writeCount, 0);
  return { readCount, writeCount };
}

afterEach(stopDevices);

test('a sync with no changes costs 7 reads', async () => {
  const { laptop } = await createDevicePair(seed);
  await closeOverlapWindow(laptop);
  expect(await countOperations([laptop], laptop.sync)).toEqual({ readCount: 7, writeCount: 0 });
});

test('a sync of one edit costs 15 reads and 1 write', async () => {
  const { laptop } = await createDevicePair(seed);
  await closeOverlapWindow(laptop);
  laptop.editSummary(resume.id, 'Edited');
  expect(await countOperations([laptop], laptop.sync)).toEqual({ readCount: 15, writeCount: 1 });
});

test('the first download of 50 records costs 56 reads, and 55 more in the overlap window', async () => {
  const { credentials } = await createDevicePair(seed);
  const tablet = await createDevice();
  const counts = await countOperations([tablet], async () => {
    await tablet.account.signIn(credentials);
    await tablet.sync();
  });
  // The explicit sync follows the one that the sign-in starts, and reads the overlap window again.
  expect(counts).toEqual({ readCount: 56 + 55, writeCount: 0 });
});
