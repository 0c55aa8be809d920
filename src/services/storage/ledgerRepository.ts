import { syncLedgerSchema, type SyncLedger } from '@/types/sync.types';
import { parseJson } from '@/utils/parseJson';

import type { KeyValueStore } from './keyValueStore.types';
import { SYNC_LEDGER_KEY } from './storageKeys';

/** Returns `null` for an absent or invalid ledger; a first sync rebuilds it without data loss. */
export async function readSyncLedger(storage: KeyValueStore): Promise<SyncLedger | null> {
  const [text = ''] = await storage.readValues([SYNC_LEDGER_KEY]);
  return syncLedgerSchema.safeParse(parseJson(text)).data ?? null;
}

export function writeSyncLedger(storage: KeyValueStore, ledger: SyncLedger): Promise<void> {
  return storage.writeEntries([[SYNC_LEDGER_KEY, JSON.stringify(ledger)]]);
}

export function removeSyncLedger(storage: KeyValueStore): Promise<void> {
  return storage.removeKeys([SYNC_LEDGER_KEY]);
}
