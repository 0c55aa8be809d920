import fc from 'fast-check';

import {
  applyRecordChanges,
  createEmptyRecordSet,
  listActiveRecords,
} from '@/domain/records/recordSets';
import { createNextRevision } from '@/domain/records/revisions';
import { createTombstone } from '@/domain/records/tombstones';
import { buildResume, createTestId, TEST_TIMESTAMP } from '@test/fixtures/builders';

import { mergeRemoteChanges } from './mergeRemoteChanges';
import { planPush } from './planPush';
import { getPullCursors } from './pullCursors';
import { createSyncLedger } from './syncLedger';

const DAY_MS = 86_400_000;

/** Three devices, two with a wrong clock, and a server that checks base versions as the rules do. */
function createSimulation() {
  const cloud = new Map();
  let time = Date.parse(TEST_TIMESTAMP);
  /** Edits that a user removed knowingly, by deleting a resume that held them. */
  const deletedEdits = new Set();
  const allEdits = [];

  const devices = [0, DAY_MS, -DAY_MS].map((clockOffsetMs, index) => {
    const context = { getNow: () => new Date(time + clockOffsetMs), createId: createTestId };
    const device = {
      records: createEmptyRecordSet(),
      ledger: createSyncLedger('user', `device-${index}`),
    };
    const listResumes = () => listActiveRecords(device.records.resumes);
    const pickResume = (choice) => listResumes()[choice % listResumes().length];

    function saveResume(resume) {
      const revision = createNextRevision(device.records.resumes[resume.id], context.getNow());
      device.records = applyRecordChanges(device.records, {
        resumes: { [resume.id]: { ...resume, ...revision } },
      });
    }

    function appendEdit(resume) {
      allEdits.push(`edit-${allEdits.length}`);
      saveResume({ ...resume, summary: `${resume.summary} ${allEdits.at(-1)}` });
    }

    return {
      listResumes,
      create: () => appendEdit(buildResume()),
      edit: (choice) => pickResume(choice) && appendEdit(pickResume(choice)),
      delete(choice) {
        const resume = pickResume(choice);
        if (!resume) return;
        resume.summary.split(' ').forEach((edit) => deletedEdits.add(edit));
        saveResume(createTombstone('resumes', resume));
      },
      pull(choice = 1) {
        const isFull = choice % 10 === 0;
        const cursor = isFull ? 0 : (getPullCursors(device.ledger).resumes ?? 0);
        const remoteRecords = [...cloud.values()].filter(({ syncedAt }) => syncedAt > cursor);
        const pull = { remoteRecords, isFull, startedAt: context.getNow().getTime() };
        const { changes, ledger } = mergeRemoteChanges(device, pull, context);
        Object.assign(device, { records: applyRecordChanges(device.records, changes), ledger });
      },
      push() {
        for (const batch of planPush(device.records, device.ledger).batches) {
          if (
            batch.some(({ id, baseSyncedAt }) => (cloud.get(id)?.syncedAt ?? null) !== baseSyncedAt)
          )
            return;
          const syncedAt = ++time;
          for (const { collection, id, fields } of batch)
            cloud.set(id, {
              collection,
              id,
              record: fields,
              syncedAt,
              deviceId: device.ledger.deviceId,
            });
        }
      },
    };
  });

  return {
    runOperation({ deviceIndex, name, choice }) {
      time += choice % 3;
      devices[deviceIndex][name](choice);
    },
    syncAllDevices() {
      for (const device of [...devices, ...devices]) {
        device.pull();
        device.push();
        device.pull();
      }
      return devices.map((device) =>
        [...device.listResumes()].sort((left, right) => left.id.localeCompare(right.id)),
      );
    },
    listExpectedEdits: () => allEdits.filter((edit) => !deletedEdits.has(edit)),
  };
}

const operationArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  name: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'edit',
    'edit',
    'delete',
    'delete',
    'pull',
    'pull',
    'push',
    'push',
  ),
  choice: fc.nat(1000),
});

function assertAfterSimulation(assertResult) {
  const property = fc.property(
    fc.array(operationArbitrary, { minLength: 1000, maxLength: 1000 }),
    (operations) => {
      const simulation = createSimulation();
      operations.forEach(simulation.runOperation);
      assertResult(simulation.syncAllDevices(), simulation.listExpectedEdits());
    },
  );
  fc.assert(property, { seed: 20270111, numRuns: 10, endOnFailure: true });
}

test('three devices converge after 1,000 random operations', () => {
  assertAfterSimulation(([first, second, third]) => {
    expect(first.length).toBeGreaterThan(0);
    expect(second).toEqual(first);
    expect(third).toEqual(first);
  });
});

test('no resume edit is lost in 1,000 random operations', () => {
  assertAfterSimulation(([resumes], expectedEdits) => {
    const keptEdits = new Set(resumes.flatMap(({ summary }) => summary.split(' ')));
    expect(expectedEdits.length).toBeGreaterThan(0);
    expect(expectedEdits.filter((edit) => !keptEdits.has(edit))).toEqual([]);
  });
});
