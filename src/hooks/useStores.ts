import { createContext, useContext } from 'react';
import { useStore, type ExtractState, type StoreApi } from 'zustand';

import type { Services } from '@/services/services.types';
import type { Stores } from '@/store/createStores';

type StoreName = Exclude<keyof Stores, 'services'>;
type StoreState<Name extends StoreName> = ExtractState<Stores[Name]>;

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresContext.');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}

/** Subscribes to one value of the store `name`. `selectValue` must return a stable reference. */
export function useStoreValue<Name extends StoreName, Value>(
  name: Name,
  selectValue: (state: StoreState<Name>) => Value,
): Value {
  const store: StoreApi<unknown> = useStores()[name];
  return useStore(store, (state) => selectValue(state as StoreState<Name>));
}

/** The actions of the store `name`. It does not subscribe, so do not read state from the result. */
export function useStoreActions<Name extends StoreName>(name: Name): StoreState<Name> {
  return useStores()[name].getInitialState() as StoreState<Name>;
}
