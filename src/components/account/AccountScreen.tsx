import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, LoadingState, Screen } from '@/components/common';
import { useSettings } from '@/hooks/useRecords';
import { useServices, useStoreActions, useStoreValue } from '@/hooks/useStores';

import { AccountDetails } from './AccountDetails';
import { SignInForm } from './SignInForm';

export function AccountScreen(): ReactElement {
  return (
    <Screen title="Account" fallbackHref="/settings">
      <AccountContent />
    </Screen>
  );
}

function AccountContent(): ReactElement {
  const { loadCloud } = useServices();
  const { signedIn } = useSettings();
  const account = useStoreValue('accountStore', (state) => state.account);
  const hasLoadFailed = useStoreValue('accountStore', (state) => state.hasLoadFailed);
  const { restoreSession } = useStoreActions('accountStore');

  if (!loadCloud) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Sync is not set up"
        message="This version of ClearVitae has no sync server. To move your data to another device, back it up and restore it there."
      >
        <Button
          label="Go to Settings"
          variant="tonal"
          onPress={() => router.dismissTo('/settings')}
        />
      </EmptyState>
    );
  }
  if (account) return <AccountDetails account={account} />;
  if (!signedIn) return <SignInForm />;
  if (!hasLoadFailed) return <LoadingState message="Opening your account…" />;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title="Couldn’t open your account"
      message="Check your connection. Your changes are safe on this device."
    >
      <Button label="Try again" icon="refresh" onPress={restoreSession} />
    </EmptyState>
  );
}
