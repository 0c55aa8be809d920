import { createStores } from '@/store/createStores';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';
import { createFakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';

import { createStorageEntries, type SeedData } from './storageEntries';

/** Launches the stores on fake services whose storage holds `seed`. */
export async function createTestStores(
  seed: SeedData = {},
  serviceOverrides: Partial<FakeServices> = {},
) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  await services.keyValueStore.writeEntries(createStorageEntries(seed));
  const stores = createStores(services);
  await stores.recordStore.getState().loadRecords();
  return { ...stores, services };
}

export type TestStores = Awaited<ReturnType<typeof createTestStores>>;

/** Launches new stores on a copy of what `stores` has written to storage so far. */
export function relaunchStores(
  { services }: TestStores,
  serviceOverrides: Partial<FakeServices> = {},
) {
  return createTestStores(
    {},
    {
      keyValueStore: createFakeKeyValueStore(new Map(services.keyValueStore.entries)),
      ...serviceOverrides,
    },
  );
}

export function getRecordLists({ recordStore }: TestStores) {
  const { settings, ...collections } = recordStore.getState().records;
  return Object.fromEntries(
    Object.entries(collections).map(([name, records]) => [name, Object.values(records)]),
  );
}
