import { initializeApp, type FirebaseOptions } from 'firebase/app';

import type { CloudService } from './cloud.types';
import { createCloudService, createFirebaseClient } from './cloudService';
import { createAuth } from './createAuth';

export function connectFirebase(options: FirebaseOptions): CloudService {
  const app = initializeApp(options);
  return createCloudService(createFirebaseClient(app, createAuth(app)));
}
