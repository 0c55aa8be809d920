import type { KeyValueEntry } from '@/services/storage/keyValueStore.types';
import { formatRecordKey } from '@/services/storage/storageKeys';
import type { RecordLists } from '@/store/recordStore';
import { SETTINGS_ID } from '@/types/records.types';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings.types';

export type SeedData = RecordLists & { settings?: Partial<Settings> };

/** The storage entries of a fresh install that holds `seed`. */
export function createStorageEntries({ settings, ...lists }: SeedData): KeyValueEntry[] {
  const entries = Object.entries(lists).flatMap(([collection, records]) =>
    records.map((record): KeyValueEntry => [
      formatRecordKey(0, { collection: collection as keyof RecordLists, id: record.id }),
      JSON.stringify(record),
    ]),
  );
  if (settings)
    entries.push([
      formatRecordKey(0, { collection: 'settings', id: SETTINGS_ID }),
      JSON.stringify({ ...DEFAULT_SETTINGS, ...settings }),
    ]);
  return entries;
}
