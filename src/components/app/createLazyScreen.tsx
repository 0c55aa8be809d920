import type { ComponentType, ReactElement } from 'react';

import { LazyContent, LoadingState } from '@/components/common';
import { useStoreValue } from '@/hooks/useStores';
import { LazyModule } from '@/utils/LazyModule';

const LOADING_MESSAGE = 'Opening…';

export const featureScreensModule = new LazyModule(() => import('./featureScreens'));

/** A route component that waits until these screens, and every record, have loaded. */
export function createLazyScreen(name: keyof typeof import('./featureScreens')): ComponentType {
  return function LazyScreen(): ReactElement {
    const isDataLoaded = useStoreValue('recordStore', (state) => state.loadStatus === 'ready');
    return (
      <LazyContent module={featureScreensModule} loadingMessage={LOADING_MESSAGE} headingLevel={1}>
        {({ [name]: FeatureScreen }) =>
          isDataLoaded ? (
            <FeatureScreen />
          ) : (
            <LoadingState message={LOADING_MESSAGE} headingLevel={1} />
          )
        }
      </LazyContent>
    );
  };
}
