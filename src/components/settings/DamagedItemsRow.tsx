import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { ListRow } from '@/components/common';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';
import { formatCount } from '@/utils/formatCount';

/** Offers the records in quarantine as a file. It is absent while there are none. */
export function DamagedItemsRow(): ReactElement | null {
  const quarantineCount = useStoreValue('recordStore', (state) => state.quarantineCount);
  const { exportQuarantine } = useStoreActions('backupStore');
  if (quarantineCount === 0) return null;
  return (
    <>
      <ListRow
        icon="file-alert-outline"
        tone="orange"
        title="Damaged items"
        description={`${formatCount(quarantineCount, 'item')} couldn’t be opened. Save a file to recover the text.`}
        onPress={() => void exportQuarantine()}
      />
      <Divider />
    </>
  );
}
