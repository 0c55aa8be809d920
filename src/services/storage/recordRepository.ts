import { z } from 'zod';

import {
  addRecordChange,
  applyRecordChanges,
  createEmptyRecordSet,
  listRecordAddresses,
} from '@/domain/records/recordSets';
import {
  RECORD_SCHEMAS,
  type RecordAddress,
  type RecordChanges,
  type RecordSet,
} from '@/types/records.types';
import { parseJson } from '@/utils/parseJson';

import type { KeyValueEntry, KeyValueStore } from './keyValueStore.types';
import {
  formatRecordKey,
  isQuarantineKey,
  MANIFEST_KEY,
  parseRecordKeys,
  QUARANTINE_KEY_PREFIX,
  type RecordKey,
} from './storageKeys';

export const STORAGE_FORMAT_VERSION = 1;

/** The UI can draw between two batches. */
const READ_BATCH_SIZE = 32;

const manifestSchema = z.object({
  formatVersion: z.int().positive(),
  generation: z.int().nonnegative(),
});

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(
      `Stored formatVersion ${formatVersion} is newer than the supported ${STORAGE_FORMAT_VERSION}.`,
    );
  }
}

/**
 * Stores one record per key. Each key holds a generation number and the manifest names the current
 * generation, so that one write of the manifest replaces all records atomically.
 */
export class RecordRepository {
  private generation = 0;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly createId: () => string,
  ) {}

  /** Reads the manifest and lists the stored records. It precedes every other call. */
  async openStorage(): Promise<{ recordKeys: RecordKey[]; quarantineCount: number }> {
    await this.loadManifest();
    const keys = await this.storage.listKeys();
    const recordKeys = parseRecordKeys(keys);
    // A full disk must not block the launch. After a failure, the next launch repeats the cleanup.
    await Promise.allSettled([this.removeOlderGenerations(recordKeys)]);
    return { recordKeys, quarantineCount: keys.filter(isQuarantineKey).length };
  }

  /** Loads the valid records of `recordKeys` and moves the invalid ones to quarantine. */
  async loadRecords(
    recordKeys: readonly RecordKey[],
  ): Promise<{ records: RecordSet; invalidCount: number }> {
    let records = createEmptyRecordSet();
    let invalidCount = 0;
    for (let start = 0; start < recordKeys.length; start += READ_BATCH_SIZE) {
      const { changes, invalidEntries } = await this.readRecords(
        recordKeys.slice(start, start + READ_BATCH_SIZE),
      );
      // After a failure the entries keep their keys, and the next launch moves them.
      await Promise.allSettled([this.quarantineEntries(invalidEntries)]);
      records = applyRecordChanges(records, changes);
      invalidCount += invalidEntries.length;
    }
    return { records, invalidCount };
  }

  /** Reads the records that `keys` name. A removed record has the value `undefined`. */
  async readChanges(keys: readonly string[]): Promise<RecordChanges> {
    return (await this.readRecords(parseRecordKeys(keys))).changes;
  }

  /** Writes the value that `records` holds for each address, or removes the key when it holds none. */
  async writeRecords(records: RecordSet, addresses: readonly RecordAddress[]): Promise<void> {
    const removedKeys = addresses
      .filter(({ collection, id }) => !records[collection][id])
      .map((address) => formatRecordKey(this.generation, address));
    await Promise.all([
      this.storage.writeEntries(serializeRecords(records, addresses, this.generation)),
      this.storage.removeKeys(removedKeys),
    ]);
  }

  /** Replaces every record, all or nothing. A rejection means that the old records are intact. */
  async replaceRecords(records: RecordSet): Promise<void> {
    const nextGeneration = this.generation + 1;
    const recordKeys = parseRecordKeys(await this.storage.listKeys());
    const interruptedKeys = recordKeys.filter(({ generation }) => generation >= nextGeneration);
    await this.storage.removeKeys(interruptedKeys.map(({ key }) => key));
    await this.storage.writeEntries(
      serializeRecords(records, listRecordAddresses(records), nextGeneration),
    );
    await this.writeManifest(nextGeneration);
    // The replacement is complete. If this cleanup fails, `openStorage` repeats it.
    await Promise.allSettled([this.removeOlderGenerations(recordKeys)]);
  }

  async readQuarantine(): Promise<KeyValueEntry[]> {
    const keys = (await this.storage.listKeys()).filter(isQuarantineKey);
    const values = await this.storage.readValues(keys);
    return keys.map((key, index) => [key, values[index] ?? '']);
  }

  async clearQuarantine(): Promise<void> {
    await this.storage.removeKeys((await this.storage.listKeys()).filter(isQuarantineKey));
  }

  private async loadManifest(): Promise<void> {
    const [text] = await this.storage.readValues([MANIFEST_KEY]);
    if (text === undefined) return this.writeManifest(0);
    const { formatVersion, generation } = manifestSchema.parse(parseJson(text));
    if (formatVersion > STORAGE_FORMAT_VERSION) throw new NewerFormatError(formatVersion);
    this.generation = generation;
  }

  private async writeManifest(generation: number): Promise<void> {
    await this.storage.writeEntries([
      [MANIFEST_KEY, JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, generation })],
    ]);
    this.generation = generation;
  }

  private async readRecords(
    recordKeys: readonly RecordKey[],
  ): Promise<{ changes: RecordChanges; invalidEntries: KeyValueEntry[] }> {
    const currentKeys = recordKeys.filter(({ generation }) => generation === this.generation);
    const changes: RecordChanges = {};
    const invalidEntries: KeyValueEntry[] = [];
    const values = await this.storage.readValues(currentKeys.map(({ key }) => key));
    currentKeys.forEach((recordKey, index) => {
      const text = values[index];
      if (text === undefined) return addRecordChange(changes, recordKey, undefined);
      const result = RECORD_SCHEMAS[recordKey.collection].safeParse(parseJson(text));
      if (result.success) addRecordChange(changes, recordKey, result.data);
      else invalidEntries.push([recordKey.key, text]);
    });
    return { changes, invalidEntries };
  }

  private async quarantineEntries(entries: readonly KeyValueEntry[]): Promise<void> {
    await this.storage.writeEntries(
      entries.map(([key, text]) => [`${QUARANTINE_KEY_PREFIX}${this.createId()}/${key}`, text]),
    );
    await this.storage.removeKeys(entries.map(([key]) => key));
  }

  private removeOlderGenerations(recordKeys: readonly RecordKey[]): Promise<void> {
    return this.storage.removeKeys(
      recordKeys.filter(({ generation }) => generation < this.generation).map(({ key }) => key),
    );
  }
}

function serializeRecords(
  records: RecordSet,
  addresses: readonly RecordAddress[],
  generation: number,
): KeyValueEntry[] {
  return addresses.flatMap((address): KeyValueEntry[] => {
    const record = records[address.collection][address.id];
    return record ? [[formatRecordKey(generation, address), JSON.stringify(record)]] : [];
  });
}
