import { useRef, type ReactElement } from 'react';

import { Dialog, Notice, TextField } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';

import { useCloudAction } from './useCloudAction';

export function DeleteCloudDataDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { deleteCloudData } = useStoreActions('accountStore');
  const { isBusy, errorMessage, runAction } = useCloudAction();

  async function handleConfirm(): Promise<void> {
    if (await runAction(deleteCloudData)) onDismiss();
  }

  return (
    <Dialog
      title="Delete cloud data?"
      message="Your resumes and jobs are removed from the cloud, and sync turns off on every device. Each device keeps its own copy."
      confirmLabel={errorMessage ? 'Try again' : 'Delete'}
      isDestructive
      isBusy={isBusy}
      onConfirm={() => void handleConfirm()}
      onDismiss={onDismiss}
    >
      {errorMessage && (
        <Notice tone="red">
          {errorMessage} Until it succeeds, some of your data may remain in the cloud.
        </Notice>
      )}
    </Dialog>
  );
}

export function DeleteAccountDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { deleteAccount } = useStoreActions('accountStore');
  const { isBusy, errorMessage, runAction } = useCloudAction({
    wrongCredentials: 'That password isn’t right.',
  });
  const password = useRef('');
  const handleConfirm = (): void => void runAction(() => deleteAccount(password.current));

  return (
    <Dialog
      title="Delete your account?"
      message="Your account and its cloud data are removed for good. What’s on this device stays. Enter your password to confirm."
      confirmLabel="Delete account"
      isDestructive
      isBusy={isBusy}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      <TextField
        label="Password"
        secureTextEntry
        autoFocus
        autoComplete="current-password"
        autoCapitalize="none"
        errorMessage={errorMessage}
        onChangeText={(text) => (password.current = text)}
        onSubmitEditing={isBusy ? undefined : handleConfirm}
      />
    </Dialog>
  );
}
