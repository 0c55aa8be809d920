import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { deleteApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';

import { OVERLAP_WINDOW_MS } from '@/domain/sync/pullCursors';
import { CloudError } from '@/services/firebase/cloud.types';
import { createCloudService } from '@/services/firebase/cloudService';
import { selectJobs, selectResumes } from '@/store/recordSelectors';
import { createTestStores } from '@test/support/createTestStores';

import { connectEmulators, DEMO_PROJECT_ID } from '../../dev/emulators';

export const DAY_MS = 86_400_000;

const serverDatabase = getFirestore(initializeApp({ projectId: DEMO_PROJECT_ID }));
const openDevices = [];

export function createCredentials() {
  return { email: `${randomUUID()}@clearvitae.test`, password: 'test-password' };
}

/** The real stores and Firebase client on the emulators, with a clock and a network that a test sets. */
export async function createDevice(seed = {}, addresses?) {
  const client = connectEmulators(getAuth, randomUUID(), addresses);
  const cloud = createCloudService(client);
  const network = {
    clockOffsetMs: 0,
    readCount: 0,
    writeCount: 0,
    interceptRequest: (_name, sendRequest) => sendRequest(),
  };

  function openDatabase(uid) {
    const methods = Object.entries(cloud.openDatabase(uid)).map(([name, method]) => [
      name,
      (...parameters) =>
        network.interceptRequest(name, async () => {
          const result = await method(...parameters);
          if (name === 'pullRecords') network.readCount += result.length;
          if (name === 'pushRecords') network.writeCount += parameters[0].length;
          return result;
        }),
    ]);
    return Object.fromEntries(methods);
  }

  const services = {
    createId: randomUUID,
    getNow: () => new Date(Date.now() + network.clockOffsetMs),
    loadCloud: async () => ({
      ...cloud,
      openDatabase,
      deleteCloudData: () => network.interceptRequest('deleteCloudData', cloud.deleteCloudData),
    }),
  };
  const stores = await createTestStores(seed, services);
  const device = {
    ...stores,
    client,
    network,
    account: stores.accountStore.getState(),
    getUid: () => client.auth.currentUser.uid,
    getStatus: () => stores.syncStore.getState().status,
    sync: () => stores.syncStore.getState().syncNow(),
    listResumes: () => selectResumes(stores.recordStore.getState()),
    listSummaries: () =>
      device
        .listResumes()
        .map(({ summary }) => summary)
        .sort(),
    listJobs: () => selectJobs(stores.recordStore.getState()),
    editSummary: (resumeId, summary) =>
      stores.editorStore.getState().editResume(resumeId, (draft) => (draft.summary = summary)),
    setOffline(isOffline) {
      network.interceptRequest = (_name, sendRequest) =>
        isOffline ? Promise.reject(new CloudError('unreachable')) : sendRequest();
    },
  };
  openDevices.push(device);
  return device;
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

/** Advances the clock of `device` and runs the last pull that reads recent writes again. */
export function closeOverlapWindow(device) {
  device.network.clockOffsetMs += OVERLAP_WINDOW_MS;
  return device.sync();
}

/** Two devices on one new account, both holding `seed`. */
export async function createDevicePair(seed) {
  const credentials = createCredentials();
  const [laptop, phone] = [await createDevice(seed), await createDevice()];
  await laptop.account.createAccount(credentials);
  await laptop.sync();
  await phone.account.signIn(credentials);
  await phone.sync();
  return { laptop, phone, credentials };
}

export async function stopDevices() {
  for (const { syncStore, recordStore, client } of openDevices.splice(0)) {
    await syncStore.getState().stopSync();
    await recordStore.getState().flushChanges();
    await deleteApp(client.auth.app);
  }
}

afterAll(() => serverDatabase.terminate());

export async function readCloudDocuments(uid) {
  const collections = await serverDatabase.doc(`users/${uid}`).listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
}

export function deleteCloudDocuments(uid, paths) {
  return Promise.all(paths.map((path) => serverDatabase.doc(`users/${uid}/${path}`).delete()));
}

/** Changes a cloud document as the server, without the rules. */
export function updateCloudDocument(uid, path, { ageMs = 0, ...fields }) {
  return serverDatabase
    .doc(`users/${uid}/${path}`)
    .update({ ...fields, syncedAt: Timestamp.fromMillis(Date.now() - ageMs) });
}
