import type { FirebaseApp } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { initializeFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { createAccountService } from './accountService';
import type { CloudService } from './cloud.types';
import { createCloudDatabase } from './cloudDatabase';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(app: FirebaseApp, auth: Auth): FirebaseClient {
  // Firestore's warning for a failed request prints the records in it.
  setLogLevel('error');
  return {
    auth,
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
}

export function createCloudService({ auth, firestore, functions }: FirebaseClient): CloudService {
  return {
    ...createAccountService(auth, functions),
    openDatabase: (uid) => createCloudDatabase(firestore, uid),
  };
}
