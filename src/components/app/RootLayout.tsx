import { SplashScreen } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useStoreValue } from '@/hooks/useStores';

import { AppFrame } from './AppFrame';
import { AppProviders } from './AppProviders';
import { LoadFailureScreen } from './LoadFailureScreen';
import { useAppFonts } from './useAppFonts';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const areFontsSettled = useAppFonts();
  const loadStatus = useStoreValue('recordStore', (state) => state.loadStatus);
  const isLoading = !areFontsSettled || loadStatus === 'loading';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <AppProviders>
      {loadStatus === 'ready' || loadStatus === 'loadingJobs' ? (
        <AppFrame />
      ) : (
        <LoadFailureScreen isNewerFormat={loadStatus === 'newerFormat'} />
      )}
    </AppProviders>
  );
}
