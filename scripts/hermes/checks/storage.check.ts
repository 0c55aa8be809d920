import { createEmptyRecordSet, indexById } from '@/domain/records/recordSets';
import { RecordRepository } from '@/services/storage/recordRepository';
import { createFakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';
import { buildJob, createTestId } from '@test/fixtures/builders';
import { NON_ASCII_RESUME } from '@test/fixtures/sampleResumes';

import { assertEqual } from '../assertEqual';

export async function run(): Promise<void> {
  const storage = createFakeKeyValueStore();
  const records = {
    ...createEmptyRecordSet(),
    resumes: indexById([NON_ASCII_RESUME]),
    jobs: indexById([buildJob()]),
  };
  await new RecordRepository(storage, createTestId).replaceRecords(records);
  const repository = new RecordRepository(storage, createTestId);
  const loaded = await repository.loadRecords((await repository.openStorage()).recordKeys);
  assertEqual('The loaded record set', loaded.records, JSON.parse(JSON.stringify(records)));
}
