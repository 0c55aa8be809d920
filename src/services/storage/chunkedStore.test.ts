import { selectResumes } from '@/store/recordSelectors';
import { createFakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';
import { buildResume } from '@test/fixtures/builders';
import storageV1 from '@test/fixtures/formats/storage-v1.json';
import { createTestStores } from '@test/support/createTestStores';

import { createChunkedStore, MAX_CHUNK_LENGTH } from './chunkedStore';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const LARGE_VALUE = '林'.repeat(3 * MAX_CHUNK_LENGTH);
let entries;

/** A launch on Android, which stores UTF-8, accepts a row of any size and fails to read a large one. */
async function openStore() {
  const database = createFakeKeyValueStore(entries);
  const store = createChunkedStore({
    ...database,
    async readValues(keys) {
      const rows = (await database.readValues(keys)).map((value) => value && Buffer.from(value));
      if (rows.some((row) => row?.length > CURSOR_WINDOW_BYTES))
        throw new Error('Row too big to fit into CursorWindow');
      return rows.map((row) => row?.toString());
    },
  });
  await store.listKeys();
  return store;
}

async function writeValue(value) {
  await (await openStore()).writeEntries([['key', value]]);
}

async function readValue() {
  return (await (await openStore()).readValues(['key']))[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  entries = new Map();
});

test('a resume over the row limit loads with the other records', async () => {
  const resumes = [buildResume({ summary: LARGE_VALUE, lastScore: 20 }), buildResume()];
  await createTestStores({ resumes }, { keyValueStore: await openStore() });
  const { recordStore } = await createTestStores({}, { keyValueStore: await openStore() });
  expect(selectResumes(recordStore.getState())).toEqual(resumes);
});

test('keeps a surrogate pair that lies on a chunk boundary', async () => {
  await writeValue(`${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🎉b`);
  expect((await readValue()).slice(MAX_CHUNK_LENGTH - 2)).toBe('a🎉b');
});

test('stores the entries of format 1 unchanged', async () => {
  await (await openStore()).writeEntries(Object.entries(storageV1));
  expect(Object.fromEntries(entries)).toEqual(storageV1);
});

test('does not list chunk keys', async () => {
  await writeValue(LARGE_VALUE);
  expect(await (await openStore()).listKeys()).toEqual(['key']);
});

test('a shorter value leaves no text of the earlier one', async () => {
  await writeValue(LARGE_VALUE);
  await writeValue('short');
  expect([...entries.values()].join('')).toBe('short');
  expect(await readValue()).toBe('short');
});

test('removing a key removes its chunks', async () => {
  await writeValue(LARGE_VALUE);
  await (await openStore()).removeKeys(['key']);
  expect(entries.size).toBe(0);
});
