import { COLLECTION_NAMES, type RecordAddress } from '@/types/records.types';

export const MANIFEST_KEY = 'clearvitae/manifest';
export const SYNC_LEDGER_KEY = 'clearvitae/sync-ledger';
export const QUARANTINE_KEY_PREFIX = 'clearvitae/quarantine/';

const RECORD_KEY_PATTERN = /^clearvitae\/(\d+)\/(\w+)\/([\s\S]+)$/;

export interface RecordKey extends RecordAddress {
  key: string;
  generation: number;
}

export function isQuarantineKey(key: string): boolean {
  return key.startsWith(QUARANTINE_KEY_PREFIX);
}

export function formatRecordKey(generation: number, { collection, id }: RecordAddress): string {
  return `clearvitae/${generation}/${collection}/${id}`;
}

/** Parses the keys that name a record and skips the others. */
export function parseRecordKeys(keys: readonly string[]): RecordKey[] {
  return keys.flatMap((key) => {
    const [, generation, collectionName, id] = RECORD_KEY_PATTERN.exec(key) ?? [];
    const collection = COLLECTION_NAMES.find((name) => name === collectionName);
    return collection && id ? [{ key, generation: Number(generation), collection, id }] : [];
  });
}
