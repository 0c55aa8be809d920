import { createStores } from '@/store/createStores';
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices';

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
