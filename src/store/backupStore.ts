import { createStore, type StoreApi } from 'zustand/vanilla';

import { createBackup, createRestoredRecords } from '@/domain/backup/backupRecords';
import { MAX_BACKUP_BYTES, parseBackup, type BackupParseResult } from '@/domain/backup/parseBackup';
import { supersedeRecords } from '@/domain/backup/supersedeRecords';
import { toCalendarDate } from '@/domain/dates/calendarDates';
import { createEmptyRecordSet } from '@/domain/records/recordSets';
import type { PickedFile } from '@/services/files/files.types';
import { saveAndShareFile } from '@/services/share/saveAndShareFile';
import { removeSyncLedger } from '@/services/storage/ledgerRepository';
import type { Backup } from '@/types/backup.types';
import { getErrorMessage } from '@/utils/getErrorMessage';

import type { AccountStore } from './accountStore';
import { selectSettings } from './recordSelectors';
import type { StoreDependencies } from './stores.types';

export interface BackupState {
  exportBackup: () => Promise<void>;
  /** Opens the picker and validates the file. Resolves to `null` when the user cancels. */
  pickBackup: () => Promise<BackupParseResult | null>;
  /** Resolves to `false`, with the old data intact, when storage refuses the write. */
  restoreBackup: (backup: Backup) => Promise<boolean>;
  /** Resolves to `false` when some data could not be removed. */
  deleteAllData: () => Promise<boolean>;
  exportQuarantine: () => Promise<void>;
}

export function createBackupStore(
  { services, recordStore, settingsStore, snackbarStore }: StoreDependencies,
  accountStore: AccountStore,
): StoreApi<BackupState> {
  const { fileStore, filePicker, getNow } = services;
  const { showSnackbar } = snackbarStore.getState();

  /** Resolves to `false` after reporting a failure. */
  async function shareJsonFile(description: string, getContent: () => unknown): Promise<boolean> {
    try {
      const name = `ClearVitae ${description} ${toCalendarDate(getNow())}.json`;
      await saveAndShareFile(services, {
        name,
        format: 'json',
        content: JSON.stringify(await getContent()),
      });
      return true;
    } catch (error) {
      showSnackbar(`Couldn’t save the file. ${getErrorMessage(error)}`);
      return false;
    }
  }

  async function readBackup(file: PickedFile): Promise<BackupParseResult> {
    try {
      if (file.size > MAX_BACKUP_BYTES) return { problem: 'tooLarge' };
      const { decodeText } = await import('@/services/documents/decodeText');
      return parseBackup(decodeText(await fileStore.read(file)));
    } finally {
      await fileStore.remove(file);
    }
  }

  return createStore<BackupState>(() => ({
    async exportBackup() {
      const isShared = await shareJsonFile('backup', () =>
        createBackup(recordStore.getState().records, getNow()),
      );
      if (isShared)
        settingsStore.getState().updateDeviceSettings({ lastBackup: getNow().toISOString() });
    },
    async pickBackup() {
      try {
        const file = await filePicker.pickFile();
        return file && (await readBackup(file));
      } catch {
        return { problem: 'unreadable' };
      }
    },
    async restoreBackup(backup) {
      const state = recordStore.getState();
      const settings = selectSettings(state);
      const records = createRestoredRecords(backup, settings);
      try {
        await state.replaceRecords(
          settings.signedIn ? supersedeRecords(state.records, records, getNow()) : records,
        );
      } catch {
        return false;
      }
      showSnackbar('Backup restored');
      return true;
    },
    async deleteAllData() {
      const { replaceRecords, clearQuarantine } = recordStore.getState();
      try {
        if (selectSettings(recordStore.getState()).signedIn)
          await accountStore.getState().signOut();
        await replaceRecords(createEmptyRecordSet());
        // The ledger names the owner of the records, so it is removed only after them.
        await removeSyncLedger(services.keyValueStore);
        await clearQuarantine();
        await Promise.all((await fileStore.list()).map(fileStore.remove));
      } catch {
        return false;
      }
      showSnackbar('All data deleted');
      return true;
    },
    async exportQuarantine() {
      await shareJsonFile('damaged items', async () =>
        Object.fromEntries(await recordStore.getState().readQuarantine()),
      );
    },
  }));
}
