import { ExpoRoot } from 'expo-router';
import { ctx as routeContext } from 'expo-router/_ctx';
import type { ReactElement } from 'react';

import { StoresContext } from '@/hooks/useStores';
import type { Stores } from '@/store/createStores';

/** The root component. The stores sit above the router, so they outlive any rendering error. */
export function ClearVitaeApp({ stores }: { stores: Stores }): ReactElement {
  return (
    <StoresContext value={stores}>
      <ExpoRoot context={routeContext} />
    </StoresContext>
  );
}
