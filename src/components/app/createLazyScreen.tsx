import { use, type ComponentType, type ReactElement } from 'react';

import { useStoreValue } from '@/hooks/useStores';

import { RouteFallback } from './RouteFallback';

type FeatureScreens = typeof import('./featureScreens');

let loadedScreens: FeatureScreens | undefined;
let screensPromise: Promise<FeatureScreens> | undefined;

export function loadFeatureScreens(): Promise<FeatureScreens> {
  screensPromise ??= import('./featureScreens').then((screens) => (loadedScreens = screens));
  return screensPromise;
}

/** Lets the next render request the screens again, after a download that failed. */
export function resetFeatureScreens(): void {
  screensPromise = undefined;
}

/** A route component that waits until these screens, and every record, have loaded. */
export function createLazyScreen(name: keyof FeatureScreens): ComponentType {
  return function LazyScreen(): ReactElement {
    const isDataLoaded = useStoreValue('recordStore', (state) => state.loadStatus === 'ready');
    const FeatureScreen = (loadedScreens ?? use(loadFeatureScreens()))[name];
    return isDataLoaded ? <FeatureScreen /> : <RouteFallback />;
  };
}
