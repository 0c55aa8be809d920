import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  Timestamp,
} from 'firebase/firestore';

import { getSyncedFields } from '@/domain/sync/syncedFields';
import { COLLECTION_NAMES } from '@/types/records.types';
import backupV1 from '@test/fixtures/formats/backup-v1.json';

const OLD_TIMESTAMP = Timestamp.fromMillis(Date.now() - 31 * 86_400_000);
const EPOCH_PATH = 'users/owner/settings/epoch';
const RECENT_TIMESTAMP = Timestamp.fromMillis(Date.now() - 29 * 86_400_000);

let environment;
let databases;

function getPath(collectionName) {
  return `users/owner/${collectionName}/${collectionName === 'settings' ? 'preferences' : 'record'}`;
}

/** A valid document with every optional field of its record type. */
function buildDocument(collectionName, overrides = {}) {
  const record =
    collectionName === 'settings' ? backupV1.settings : backupV1[collectionName].at(-1);
  return {
    ...getSyncedFields(record),
    deviceId: 'device',
    syncedAt: serverTimestamp(),
    baseSyncedAt: null,
    ...overrides,
  };
}

function writeAsServer(path, data) {
  return environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), path), data),
  );
}

function storeDocument(collectionName, overrides = {}) {
  return writeAsServer(
    getPath(collectionName),
    buildDocument(collectionName, { syncedAt: OLD_TIMESTAMP, ...overrides }),
  );
}

function createAsOwner(collectionName, overrides) {
  return setDoc(
    doc(databases.owner, getPath(collectionName)),
    buildDocument(collectionName, overrides),
  );
}

function getVerdict(request) {
  return request.then(
    () => 'allowed',
    (error) => (error.code === 'permission-denied' ? 'denied' : Promise.reject(error)),
  );
}

const OPERATIONS = {
  get: (database, name) => getDoc(doc(database, getPath(name))),
  list: (database, name) => getDocs(collection(database, `users/owner/${name}`)),
  create: (database, name) => setDoc(doc(database, getPath(name)), buildDocument(name)),
  async update(database, name) {
    await storeDocument(name);
    await setDoc(
      doc(database, getPath(name)),
      buildDocument(name, { baseSyncedAt: OLD_TIMESTAMP }),
    );
  },
  async delete(database, name) {
    await storeDocument(name, { deleted: true });
    await deleteDoc(doc(database, getPath(name)));
  },
};

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  databases = {
    owner: environment.authenticatedContext('owner').firestore(),
    'other user': environment.authenticatedContext('other').firestore(),
    guest: environment.unauthenticatedContext().firestore(),
  };
});
beforeEach(async () => {
  await environment.clearFirestore();
  await writeAsServer(EPOCH_PATH, { epochId: 'first' });
});
afterAll(() => environment.cleanup());

describe.each(COLLECTION_NAMES)('%s', (name) => {
  describe.each(Object.keys(OPERATIONS))('%s', (operation) => {
    test.each([
      ['allowed', 'owner'],
      ['denied', 'other user'],
      ['denied', 'guest'],
    ])('is %s for the %s', async (expected, caller) => {
      expect(await getVerdict(OPERATIONS[operation](databases[caller], name))).toBe(expected);
    });
  });

  test.each(['plan', 'isAdmin', 'aiKey'])('denies the field %s', async (field) => {
    expect(await getVerdict(createAsOwner(name, { [field]: 'value' }))).toBe('denied');
  });

  test('denies a wrong type in any field', async () => {
    for (const [field, value] of Object.entries(buildDocument(name))) {
      const verdict = await getVerdict(
        createAsOwner(name, { [field]: typeof value === 'boolean' ? 1 : true }),
      );
      expect({ field, verdict }).toEqual({ field, verdict: 'denied' });
    }
  });
});

test.each(['role', 'aiKeyRef', 'aiBaseUrl'])(
  'denies the field %s in the settings',
  async (field) => {
    expect(await getVerdict(createAsOwner('settings', { [field]: 'value' }))).toBe('denied');
  },
);

test('allows any role as the title of a job', async () => {
  expect(await getVerdict(createAsOwner('jobs', { role: 'admin' }))).toBe('allowed');
});

test('denies a syncedAt that the client chose', async () => {
  expect(await getVerdict(createAsOwner('jobs', { syncedAt: OLD_TIMESTAMP }))).toBe('denied');
});

test('denies an update that names an outdated version', async () => {
  await storeDocument('resumes', { syncedAt: RECENT_TIMESTAMP });
  expect(await getVerdict(createAsOwner('resumes', { baseSyncedAt: OLD_TIMESTAMP }))).toBe(
    'denied',
  );
});

test.each([
  ['a live record', { deleted: false }],
  ['a tombstone of 29 days', { deleted: true, syncedAt: RECENT_TIMESTAMP }],
])('denies deleting %s', async (_description, overrides) => {
  await storeDocument('resumes', overrides);
  expect(await getVerdict(deleteDoc(doc(databases.owner, getPath('resumes'))))).toBe('denied');
});

describe.each(['owner', 'other user', 'guest'])('the %s', (caller) => {
  test.each([
    'users/owner',
    'users/owner/plans/current',
    'users/owner/settings/plan',
    'users/owner/resumes/record/notes/first',
    'resumes/record',
  ])('cannot create %s', async (path) => {
    expect(await getVerdict(setDoc(doc(databases[caller], path), buildDocument('settings')))).toBe(
      'denied',
    );
  });

  test('cannot change the plan that the server wrote', async () => {
    await writeAsServer('users/owner', { plan: 'free' });
    expect(await getVerdict(setDoc(doc(databases[caller], 'users/owner'), { plan: 'paid' }))).toBe(
      'denied',
    );
  });

  test('cannot delete the user document', async () => {
    expect(await getVerdict(deleteDoc(doc(databases[caller], 'users/owner')))).toBe('denied');
  });

  test('cannot query the resumes of all users', async () => {
    expect(await getVerdict(getDocs(collectionGroup(databases[caller], 'resumes')))).toBe('denied');
  });
});

describe('the epoch', () => {
  beforeEach(() => environment.clearFirestore());

  test('is required to create a record', async () => {
    expect(await getVerdict(createAsOwner('jobs', {}))).toBe('denied');
  });

  test.each([
    ['allowed', 'owner', { epochId: 'first' }],
    ['denied', 'owner', { epochId: 'first', plan: 'paid' }],
    ['denied', 'other user', { epochId: 'first' }],
    ['denied', 'guest', { epochId: 'first' }],
  ])('creation is %s for the %s with %j', async (expected, caller, data) => {
    expect(await getVerdict(setDoc(doc(databases[caller], EPOCH_PATH), data))).toBe(expected);
  });

  test('cannot be replaced', async () => {
    await writeAsServer(EPOCH_PATH, { epochId: 'first' });
    expect(await getVerdict(setDoc(doc(databases.owner, EPOCH_PATH), { epochId: 'second' }))).toBe(
      'denied',
    );
  });
});
