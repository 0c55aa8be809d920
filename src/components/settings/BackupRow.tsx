import { useState, type ReactElement } from 'react';

import { ListRow } from '@/components/common';
import { formatUpdatedDate } from '@/domain/library/resumeList';
import { useSettings } from '@/hooks/useRecords';
import { useServices, useStoreActions } from '@/hooks/useStores';

export function BackupRow(): ReactElement {
  const { lastBackup } = useSettings();
  const { getNow } = useServices();
  const { exportBackup } = useStoreActions('backupStore');
  const [isBusy, setIsBusy] = useState(false);
  const status = lastBackup
    ? `Last backup: ${formatUpdatedDate(lastBackup, getNow())}.`
    : 'No backup yet.';

  async function handlePress(): Promise<void> {
    setIsBusy(true);
    await exportBackup();
    setIsBusy(false);
  }

  return (
    <ListRow
      icon="content-save-outline"
      title="Back up"
      description={isBusy ? 'Preparing your backup…' : `One file with everything. ${status}`}
      disabled={isBusy}
      onPress={() => void handlePress()}
    />
  );
}
