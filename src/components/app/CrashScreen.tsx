import { router, SplashScreen, useUnstableGlobalHref, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button } from '@/components/common';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';

import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';

/** Replaces the app after a rendering error. The stores are intact, and their edits are saved. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { flushChanges } = useStoreActions('recordStore');
  const hasSaveFailed = useStoreValue('recordStore', (state) => state.saveStatus === 'failed');
  // The error unmounts the navigators, which resets the route after the first render.
  const [failedHref] = useState(useUnstableGlobalHref());

  useEffect(() => {
    SplashScreen.hide();
    void flushChanges();
  }, [flushChanges]);

  async function reopenFailedRoute(): Promise<void> {
    await retry();
    router.navigate(failedHref);
  }

  async function openHome(): Promise<void> {
    await retry();
    router.replace('/');
  }

  return (
    <AppProviders>
      <FailureScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message={
          hasSaveFailed
            ? 'Your latest changes aren’t saved yet. Keep the app open.'
            : 'Your resumes and jobs are safe on this device.'
        }
      >
        <Button label="Try again" icon="refresh" onPress={() => void reopenFailedRoute()} />
        <Button label="Go to your resumes" variant="tonal" onPress={() => void openHome()} />
        <AppText
          variant="monospace"
          tone="neutral"
          numberOfLines={4}
          selectable
          style={styles.errorMessage}
        >
          {error.message}
        </AppText>
      </FailureScreen>
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  errorMessage: { textAlign: 'center' },
});
