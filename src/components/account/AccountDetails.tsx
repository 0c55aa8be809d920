import { useState, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Card, ListRow, Notice, ScreenScroll } from '@/components/common';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { useStoreActions } from '@/hooks/useStores';
import type { Account } from '@/types/account.types';

import { DeleteAccountDialog, DeleteCloudDataDialog } from './DeletionDialogs';
import { SyncCard } from './SyncCard';
import { useCloudAction } from './useCloudAction';

export function AccountDetails({ account }: { account: Account }): ReactElement {
  const { signOut } = useStoreActions('accountStore');
  const { errorMessage, runAction } = useCloudAction();
  const [openDialog, setOpenDialog] = useState<'cloudData' | 'account'>();
  const closeDialog = (): void => setOpenDialog(undefined);

  return (
    <ScreenScroll>
      <SyncCard email={account.email} />
      <Card isFlush>
        <ListRow icon="account-circle-outline" title={account.email} description="Signed in" />
        <Divider />
        <ListRow
          icon="logout"
          title="Sign out"
          description="Your data stays on this device"
          onPress={() => void runAction(signOut)}
        />
      </Card>
      {errorMessage && <Notice tone="red">{errorMessage}</Notice>}
      <SettingsGroup title="Remove your data">
        <ListRow
          icon="cloud-remove-outline"
          tone="red"
          title="Delete cloud data"
          description="Your devices keep their copies"
          onPress={() => setOpenDialog('cloudData')}
        />
        <Divider />
        <ListRow
          icon="account-remove-outline"
          tone="red"
          title="Delete account"
          description="Also deletes your cloud data"
          onPress={() => setOpenDialog('account')}
        />
      </SettingsGroup>
      {openDialog === 'cloudData' && <DeleteCloudDataDialog onDismiss={closeDialog} />}
      {openDialog === 'account' && <DeleteAccountDialog onDismiss={closeDialog} />}
    </ScreenScroll>
  );
}
