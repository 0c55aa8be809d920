import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  writeBatch,
  type DocumentReference,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type CollectionName,
  type RecordAddress,
} from '@/types/records.types';
import { DEFAULT_SETTINGS } from '@/types/settings.types';
import type { RecordWrite, RemoteRecord } from '@/types/sync.types';

import type { CloudDatabase } from './cloud.types';
import { DATA_TIMEOUT_MS, runRequest } from './runRequest';

const PAGE_SIZE = 100;
const MICROSECONDS_PER_SECOND = 1_000_000;

function toMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / 1000);
}

function toTimestamp(microseconds: number): Timestamp {
  return new Timestamp(
    Math.floor(microseconds / MICROSECONDS_PER_SECOND),
    (microseconds % MICROSECONDS_PER_SECOND) * 1000,
  );
}

function toRemoteRecord(
  collectionName: CollectionName,
  snapshot: QueryDocumentSnapshot,
): RemoteRecord {
  const data = snapshot.data();
  const fields = collectionName === 'settings' ? { ...DEFAULT_SETTINGS, ...data } : data;
  return {
    collection: collectionName,
    id: decodeURIComponent(snapshot.id),
    record: RECORD_SCHEMAS[collectionName].safeParse(fields).data ?? null,
    syncedAt: toMicroseconds(data.syncedAt),
    deviceId: data.deviceId,
  };
}

/** Uses Firestore Lite, which reads from the server and never queues a write while offline. */
export function createCloudDatabase(firestore: Firestore, uid: string): CloudDatabase {
  const epochDocument = doc(firestore, 'users', uid, 'settings', 'epoch');
  const getDocument = (address: RecordAddress): DocumentReference =>
    doc(firestore, 'users', uid, address.collection, encodeURIComponent(address.id));

  async function pullCollection(
    collectionName: CollectionName,
    cursor = 0,
  ): Promise<RemoteRecord[]> {
    const orderedRecords = query(
      collection(firestore, 'users', uid, collectionName),
      orderBy('syncedAt'),
      limit(PAGE_SIZE),
    );
    const remoteRecords: RemoteRecord[] = [];
    let start: Timestamp | QueryDocumentSnapshot | undefined = toTimestamp(cursor);
    while (start) {
      const page: QueryDocumentSnapshot[] = (
        await runRequest(getDocs(query(orderedRecords, startAfter(start))), DATA_TIMEOUT_MS)
      ).docs;
      remoteRecords.push(...page.map((snapshot) => toRemoteRecord(collectionName, snapshot)));
      start = page[PAGE_SIZE - 1];
    }
    return remoteRecords;
  }

  /** Is `async` so that the SDK's synchronous validation errors become rejections. */
  async function commitWrites(writes: readonly RecordWrite[], deviceId: string): Promise<void> {
    const batch = writeBatch(firestore);
    for (const { fields, baseSyncedAt, ...address } of writes) {
      batch.set(getDocument(address), {
        ...fields,
        deviceId,
        syncedAt: serverTimestamp(),
        baseSyncedAt: baseSyncedAt === null ? null : toTimestamp(baseSyncedAt),
      });
    }
    await batch.commit();
  }

  return {
    readEpochId: async () =>
      (await runRequest(getDoc(epochDocument), DATA_TIMEOUT_MS)).get('epochId') ?? null,
    createEpoch: (epochId) => runRequest(setDoc(epochDocument, { epochId }), DATA_TIMEOUT_MS),
    pullRecords: async (cursors) =>
      (
        await Promise.all(COLLECTION_NAMES.map((name) => pullCollection(name, cursors[name])))
      ).flat(),
    pushRecords: (writes, deviceId) => runRequest(commitWrites(writes, deviceId), DATA_TIMEOUT_MS),
    purgeTombstones(addresses) {
      const batch = writeBatch(firestore);
      for (const address of addresses) batch.delete(getDocument(address));
      return runRequest(batch.commit(), DATA_TIMEOUT_MS);
    },
  };
}
