import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '@/services/firebase/cloudService';

import { emulators } from '../firebase.json';

/** A `demo-` project exists only in the emulators. */
export const DEMO_PROJECT_ID = 'demo-clearvitae';

export const TEST_LOGINS = [
  { email: 'first@clearvitae.test', password: 'test-password' },
  { email: 'second@clearvitae.test', password: 'test-password' },
] as const;

export function connectEmulators(
  createAuth: (app: FirebaseApp) => Auth,
  appName?: string,
  addresses = emulators,
): FirebaseClient {
  const app = initializeApp({ projectId: DEMO_PROJECT_ID, apiKey: 'demo-key' }, appName);
  const client = createFirebaseClient(app, createAuth(app));
  const { auth, firestore, functions } = addresses;
  connectAuthEmulator(client.auth, `http://${auth.host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, firestore.host, firestore.port);
  connectFunctionsEmulator(client.functions, functions.host, functions.port);
  return client;
}
