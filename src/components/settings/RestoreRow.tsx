import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';

import { AppText, Dialog, ListRow, Notice } from '@/components/common';
import type { BackupParseResult } from '@/domain/backup/parseBackup';
import { useSettings } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import type { Backup } from '@/types/backup.types';

import { describeContents, describeRejection } from './backupMessages';

export function RestoreRow(): ReactElement {
  const { pickBackup } = useStoreActions('backupStore');
  const [selection, setSelection] = useState<BackupParseResult | 'reading' | null>(null);
  const closeDialog = (): void => setSelection(null);

  async function handlePress(): Promise<void> {
    setSelection('reading');
    setSelection(await pickBackup());
  }

  return (
    <>
      <ListRow
        icon="backup-restore"
        title="Restore"
        description={
          selection === 'reading' ? 'Opening the backup…' : 'Replace all data from a backup'
        }
        onPress={() => void handlePress()}
      />
      {selection !== null &&
        selection !== 'reading' &&
        ('backup' in selection ? (
          <RestoreDialog backup={selection.backup} onDismiss={closeDialog} />
        ) : (
          <Dialog
            title="Backup not recognised"
            message={describeRejection(selection)}
            onDismiss={closeDialog}
          />
        ))}
    </>
  );
}

function RestoreDialog({
  backup,
  onDismiss,
}: {
  backup: Backup;
  onDismiss: () => void;
}): ReactElement {
  const { restoreBackup } = useStoreActions('backupStore');
  const { signedIn } = useSettings();
  const [status, setStatus] = useState<'idle' | 'restoring' | 'failed'>('idle');

  async function handleConfirm(): Promise<void> {
    setStatus('restoring');
    if (await restoreBackup(backup)) onDismiss();
    else setStatus('failed');
  }

  return (
    <Dialog
      title="Replace all data?"
      message={`This backup from ${format(new Date(backup.exportedAt), 'd MMM yyyy')} holds:`}
      confirmLabel="Replace"
      isDestructive
      isBusy={status === 'restoring'}
      onConfirm={() => void handleConfirm()}
      onDismiss={onDismiss}
    >
      <AppText weight="semibold">{describeContents(backup)}</AppText>
      <AppText tone="neutral">
        It replaces every resume and job on this device. This can’t be undone.
      </AppText>
      {signedIn && (
        <AppText tone="neutral">
          Your cloud copy and your other devices will change to match it.
        </AppText>
      )}
      {status === 'failed' && (
        <Notice tone="red">
          Couldn’t restore. Nothing was changed. Free up some space and try again.
        </Notice>
      )}
    </Dialog>
  );
}
