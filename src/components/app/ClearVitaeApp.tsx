import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { StoresContext } from '@/hooks/useStores';
import type { Stores } from '@/store/createStores';

const routeContext = require.context('../../../app');

/** The root component. The stores sit above the router, so they outlive any rendering error. */
export function ClearVitaeApp({ stores }: { stores: Stores }): ReactElement {
  return (
    <StoresContext value={stores}>
      <ExpoRoot context={routeContext} />
    </StoresContext>
  );
}
