import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';

import { FailureScreen } from './FailureScreen';

const STORAGE_ADVICE = Platform.select({
  web: 'Free up some space or allow site data in your browser, then try again.',
  default: 'Free up some space, then try again.',
});

export function LoadFailureScreen({ isNewerFormat }: { isNewerFormat: boolean }): ReactElement {
  const { loadRecords } = useStoreActions('recordStore');
  if (isNewerFormat) {
    return (
      <FailureScreen
        icon="update"
        title="Update ClearVitae"
        message="Your data was saved by a newer version of the app. It’s safe, and opens once you update."
      />
    );
  }
  return (
    <FailureScreen
      icon="database-alert-outline"
      title="Couldn’t open your data"
      message={`This device’s storage isn’t available. Nothing was changed. ${STORAGE_ADVICE}`}
    >
      <Button label="Try again" icon="refresh" onPress={() => void loadRecords()} />
    </FailureScreen>
  );
}
