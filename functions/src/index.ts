import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

initializeApp();

/** Deletes every document of the caller. It takes no argument, and a repeated call is harmless. */
export const deleteUserData = onCall(async ({ auth }): Promise<void> => {
  if (!auth) throw new HttpsError('unauthenticated', 'deleteUserData requires a signed-in caller.');
  const firestore = getFirestore();
  const userDocument = firestore.collection('users').doc(auth.uid);
  const epochDocument = userDocument.collection('settings').doc('epoch');
  // The epoch goes first: without it the rules refuse new records, and a device stops syncing.
  await epochDocument.delete();
  await firestore.recursiveDelete(userDocument);
  // A device that joined during the deletion must not treat the missing records as deletions.
  await epochDocument.delete();
});
