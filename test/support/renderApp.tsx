import { act, renderRouter } from 'expo-router/testing-library';

import { StoresContext } from '@/hooks/useStores';
import type { FakeServices } from '@test/fakes/createFakeServices';

import { createTestStores } from './createTestStores';
import type { SeedData } from './storageEntries';

/** Renders the real routes and stores on fake services. The router turns on Jest's fake timers. */
export async function renderApp(
  initialUrl = '/',
  seed: SeedData = {},
  serviceOverrides: Partial<FakeServices> = {},
) {
  const stores = await createTestStores(seed, serviceOverrides);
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
