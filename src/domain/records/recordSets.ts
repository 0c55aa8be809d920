import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordAddress,
  type RecordChanges,
  type RecordSet,
  type RecordTypes,
} from '@/types/records.types';

type Collection<Item> = Record<string, Item | undefined>;

const activeRecordCache = new WeakMap<object, unknown[]>();

export function createEmptyRecordSet(): RecordSet {
  return { resumes: {}, jobs: {}, jobEvents: {}, reports: {}, documents: {}, settings: {} };
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Collection<Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** The records of `collection` that are not tombstones. The array is stable while `collection` is. */
export function listActiveRecords<Item extends { deleted?: boolean }>(
  collection: Collection<Item>,
): Item[] {
  const cachedRecords = activeRecordCache.get(collection);
  if (cachedRecords) return cachedRecords as Item[];
  const records = Object.values(collection).filter(
    (record): record is Item => record !== undefined && !record.deleted,
  );
  activeRecordCache.set(collection, records);
  return records;
}

/** Returns `undefined` when `id` is absent, unknown or names a tombstone. */
export function getActiveRecord<Item extends { deleted?: boolean }>(
  collection: Collection<Item>,
  id: string | null | undefined,
): Item | undefined {
  const record =
    id && Object.prototype.hasOwnProperty.call(collection, id) ? collection[id] : undefined;
  return record?.deleted ? undefined : record;
}

/** True when `records` holds anything besides settings and tombstones. */
export function hasUserContent({ settings, ...collections }: RecordSet): boolean {
  return Object.values<Collection<{ deleted?: boolean }>>(collections).some(
    (collection) => listActiveRecords(collection).length > 0,
  );
}

export function formatRecordAddress({ collection, id }: RecordAddress): string {
  return `${collection}/${id}`;
}

/** The inverse of `formatRecordAddress`. */
export function parseRecordAddress(key: string): RecordAddress {
  const separatorIndex = key.indexOf('/');
  return {
    collection: key.slice(0, separatorIndex) as CollectionName,
    id: key.slice(separatorIndex + 1),
  };
}

export function listRecordAddresses(changes: RecordChanges): RecordAddress[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    Object.keys(changes[collection] ?? {}).map((id) => ({ collection, id })),
  );
}

/** Adds one record to `changes`, in place. */
export function addRecordChange<Name extends CollectionName>(
  changes: RecordChanges,
  { collection, id }: { collection: Name; id: string },
  record: RecordTypes[Name] | undefined,
): void {
  const records: Collection<unknown> = (changes[collection] ??= {});
  records[id] = record;
}

/** Returns a new set. Collections that `changes` omits keep their identity. */
export function applyRecordChanges(records: RecordSet, changes: RecordChanges): RecordSet {
  const result: Record<CollectionName, Collection<unknown>> = { ...records };
  for (const { collection, id } of listRecordAddresses(changes)) {
    if (result[collection] === records[collection]) result[collection] = { ...records[collection] };
    const record = changes[collection]?.[id];
    if (record) result[collection][id] = record;
    else delete result[collection][id];
  }
  return result as RecordSet;
}
