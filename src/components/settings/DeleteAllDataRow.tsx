import { useState, type ReactElement } from 'react';

import { AppText, Dialog, ListRow, Notice } from '@/components/common';
import { useSettings } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';

export function DeleteAllDataRow(): ReactElement {
  const { deleteAllData } = useStoreActions('backupStore');
  const { signedIn } = useSettings();
  const [status, setStatus] = useState<'closed' | 'open' | 'deleting' | 'failed'>('closed');

  async function handleConfirm(): Promise<void> {
    setStatus('deleting');
    setStatus((await deleteAllData()) ? 'closed' : 'failed');
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        tone="red"
        title="Delete all data"
        description="Remove everything from this device"
        onPress={() => setStatus('open')}
      />
      <Dialog
        visible={status !== 'closed'}
        title="Delete all data?"
        message="Every resume, job, report and setting on this device is removed. This can’t be undone, so back up first if you may need them."
        confirmLabel="Delete everything"
        isDestructive
        isBusy={status === 'deleting'}
        onConfirm={() => void handleConfirm()}
        onDismiss={() => setStatus('closed')}
      >
        {signedIn && (
          <AppText tone="neutral">
            You’ll be signed out. Your cloud copy stays: to remove it too, use “Delete cloud data”
            in Account first.
          </AppText>
        )}
        {status === 'failed' && (
          <Notice tone="red">Couldn’t delete everything. Please try again.</Notice>
        )}
      </Dialog>
    </>
  );
}
