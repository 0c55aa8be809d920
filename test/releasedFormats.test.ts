// The files in fixtures/formats are frozen: every release must open them whole.
import { parseBackup } from '@/domain/backup/parseBackup';
import { createFakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';
import minimalBackupV1 from '@test/fixtures/formats/backup-v1-minimal.json';
import backupV1 from '@test/fixtures/formats/backup-v1.json';
import storageV1 from '@test/fixtures/formats/storage-v1.json';
import { createTestStores, getRecordLists } from '@test/support/createTestStores';

beforeEach(() => jest.useFakeTimers());

test('a version 1 backup opens with every field', () => {
  expect(parseBackup(JSON.stringify(backupV1))).toEqual({ backup: backupV1 });
});

test('a version 1 backup without any optional field opens', () => {
  expect(parseBackup(JSON.stringify(minimalBackupV1))).toMatchObject({ backup: minimalBackupV1 });
});

test('a version 1 storage dump opens with every record', async () => {
  const { schemaVersion, exportedAt, settings, ...expected } = backupV1;
  const stores = await createTestStores(
    {},
    { keyValueStore: createFakeKeyValueStore(new Map(Object.entries(storageV1))) },
  );
  expect(getRecordLists(stores)).toEqual(expected);
  expect(stores.recordStore.getState().records.settings.preferences).toEqual(settings);
});
