import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { featureScreensModule } from '@/components/app/createLazyScreen';
// Imported here, so that transforming every screen does not count toward the first test's timeout.
import '@/components/app/featureScreens';
import { StoresContext } from '@/hooks/useStores';
import type { FakeServices } from '@test/fakes/createFakeServices';

import { createTestStores } from './createTestStores';
import type { SeedData } from './storageEntries';

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

/** Renders the real routes and stores on fake services. The router turns on Jest's fake timers. */
export async function renderApp(
  initialUrl = '/',
  seed: SeedData = {},
  serviceOverrides: Partial<FakeServices> = {},
) {
  const stores = await createTestStores(seed, serviceOverrides);
  await featureScreensModule.load();
  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
  });
  await act(async () => {});
  return { ...stores, getPathname: view.getPathname };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
