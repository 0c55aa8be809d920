import { getAuth } from 'firebase/auth';

import { createCloudService } from '@/services/firebase/cloudService';

import { connectEmulators, TEST_LOGINS } from './emulators';

/** Creates the test logins, then stays alive: `emulators:exec` stops when its script exits. */
async function seedTestLogins(): Promise<void> {
  const cloud = createCloudService(connectEmulators(getAuth));
  for (const login of TEST_LOGINS) {
    await cloud.createAccount(login);
    console.log(`Test login: ${login.email} / ${login.password}`);
  }
  setInterval(() => undefined, 60_000);
}

void seedTestLogins();
