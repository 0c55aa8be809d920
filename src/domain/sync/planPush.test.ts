import { createEmptyRecordSet, indexById } from '@/domain/records/recordSets';
import { DEFAULT_SETTINGS } from '@/types/settings.types';
import { buildJob, TEST_TIMESTAMP } from '@test/fixtures/builders';

import { MAX_BATCH_WRITE_COUNT, MAX_DOCUMENT_BYTES, planPush } from './planPush';
import { createSyncLedger } from './syncLedger';

function planFirstPush(collections) {
  return planPush(
    { ...createEmptyRecordSet(), ...collections },
    createSyncLedger('user', 'device'),
  );
}

function getBatchSizes(jobCount, description) {
  const jobs = indexById(Array.from({ length: jobCount }, () => buildJob({ description })));
  return planFirstPush({ jobs }).batches.map((batch) => batch.length);
}

test('starts a new batch at the write limit', () => {
  expect(getBatchSizes(MAX_BATCH_WRITE_COUNT + 1, '')).toEqual([MAX_BATCH_WRITE_COUNT, 1]);
});

test('starts a new batch at the byte limit, counting UTF-8 bytes', () => {
  expect(getBatchSizes(20, '林'.repeat(20_000))).toEqual([16, 4]);
});

test('skips and lists a record over the document limit', () => {
  const jobs = indexById([buildJob({ notes: 'a'.repeat(MAX_DOCUMENT_BYTES) })]);
  expect(planFirstPush({ jobs })).toEqual({
    batches: [],
    oversizedAddresses: [{ collection: 'jobs', id: Object.keys(jobs)[0] }],
  });
});

test('pushes only the theme and accent of the settings', () => {
  const preferences = {
    ...DEFAULT_SETTINGS,
    aiBaseUrl: 'http://127.0.0.1:1',
    aiKeyRef: 'key',
    updatedAt: TEST_TIMESTAMP,
    rev: 1,
  };
  expect(planFirstPush({ settings: { preferences } }).batches[0][0].fields).toEqual({
    theme: 'system',
    accent: '#6200EE',
    updatedAt: TEST_TIMESTAMP,
    rev: 1,
    deleted: false,
  });
});

test('does not push an appearance that the user never changed', () => {
  expect(planFirstPush({ settings: { preferences: DEFAULT_SETTINGS } }).batches).toEqual([]);
});
