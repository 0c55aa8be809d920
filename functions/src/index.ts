import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

initializeApp();

/** Deletes every document of the caller. It takes no argument, and a repeated call is harmless. */
export const deleteUserData = onCall(async ({ auth }): Promise<void> => {
  if (!auth) throw new HttpsError('unauthenticated', 'deleteUserData requires a signed-in caller.');
  const firestore = getFirestore();
  const userDocument = firestore.collection('users').doc(auth.uid);
  // The epoch goes first: a device that finds it missing stops syncing and keeps its local data.
  await userDocument.collection('settings').doc('epoch').delete();
  await firestore.recursiveDelete(userDocument);
});
