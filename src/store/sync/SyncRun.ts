import { formatRecordAddress } from '@/domain/records/recordSets';
import { mergeRemoteChanges } from '@/domain/sync/mergeRemoteChanges';
import {
  createSyncedTombstonePurge,
  listExpiredCloudTombstones,
  removeBaseVersions,
} from '@/domain/sync/planPurge';
import { planPush } from '@/domain/sync/planPush';
import { getPullCursors } from '@/domain/sync/pullCursors';
import { needsFullPull, repairLedger } from '@/domain/sync/syncLedger';
import { getCloudFailure, type CloudDatabase } from '@/services/firebase/cloud.types';
import { writeSyncLedger } from '@/services/storage/ledgerRepository';
import type { RecordAddress, RecordSet } from '@/types/records.types';
import type {
  PullResult,
  RecordWrite,
  SkippedRecord,
  SkipReason,
  SyncLedger,
} from '@/types/sync.types';

import type { BaseDependencies } from '../stores.types';

const MAX_PUSH_ATTEMPTS = 3;

/** Ends a run early. It is a decision, not a failure. */
export class SyncInterruption extends Error {
  constructor(readonly reason: 'cancelled' | 'cloudDeleted' | 'editorBusy') {
    super(`The sync run stopped with reason ${reason}.`);
  }
}

export interface SyncRunOptions extends Pick<BaseDependencies, 'services' | 'recordStore'> {
  database: CloudDatabase;
  /** Aborts when the account or the local data is replaced. */
  signal: AbortSignal;
  /** The resume that the user is typing in, which a pull must not replace. */
  getBusyResumeId: () => string | null;
  onConflicts: (conflictCount: number) => void;
}

/**
 * One synchronisation: pull, push, and pull again to confirm the push. Only a pull advances the
 * ledger, so a run that is interrupted at any step leaves a state that the next run completes.
 */
export class SyncRun {
  /** Keyed by `formatRecordAddress`. */
  private readonly skippedRecords = new Map<string, SkippedRecord>();

  constructor(
    private readonly options: SyncRunOptions,
    private ledger: SyncLedger,
  ) {}

  /** Resolves to the records that could not be synchronised. */
  async execute(): Promise<SkippedRecord[]> {
    this.ledger = repairLedger(this.ledger, this.getRecords());
    if (this.ledger.epochId === null) await this.joinEpoch();
    await this.pullChanges(needsFullPull(this.ledger, this.options.services.getNow()));
    await this.pushChanges(1);
    await this.purgeTombstones();
    return [...this.skippedRecords.values()];
  }

  private throwIfCancelled(): void {
    if (this.options.signal.aborted) throw new SyncInterruption('cancelled');
  }

  private skipRecord({ collection, id }: RecordAddress, reason: SkipReason): void {
    this.skippedRecords.set(formatRecordAddress({ collection, id }), { collection, id, reason });
  }

  private getRecords(): RecordSet {
    this.throwIfCancelled();
    return this.options.recordStore.getState().records;
  }

  private async joinEpoch(): Promise<void> {
    const { database, services } = this.options;
    const existingEpochId = await database.readEpochId();
    const epochId = existingEpochId ?? services.createId();
    if (existingEpochId === null) await database.createEpoch(epochId);
    this.ledger = { ...this.ledger, epochId };
  }

  private async pullChanges(isFull: boolean): Promise<void> {
    const { database, services, recordStore, onConflicts } = this.options;
    const startedAt = services.getNow().getTime();
    const remoteRecords = await database.pullRecords(isFull ? {} : getPullCursors(this.ledger));
    const pull = { remoteRecords, isFull, startedAt };
    // Checked after the pull: deleting the cloud data removes the epoch first, so a pull that saw
    // part of the deletion is never merged as if the records had been deleted one by one.
    if ((await database.readEpochId()) !== this.ledger.epochId)
      throw new SyncInterruption('cloudDeleted');
    if (this.changesBusyResume(pull)) throw new SyncInterruption('editorBusy');

    const { changes, ledger, conflictCount } = mergeRemoteChanges(
      { records: this.getRecords(), ledger: this.ledger },
      pull,
      services,
    );
    recordStore.getState().writeRecords(changes, 'sync');
    if (conflictCount > 0) onConflicts(conflictCount);
    for (const remote of remoteRecords) if (!remote.record) this.skipRecord(remote, 'unreadable');
    if (isFull || remoteRecords.length > 0) await this.saveLedger(ledger);
  }

  private changesBusyResume({ remoteRecords }: PullResult): boolean {
    const busyResumeId = this.options.getBusyResumeId();
    return remoteRecords.some(
      (remote) =>
        remote.collection === 'resumes' &&
        remote.id === busyResumeId &&
        remote.deviceId !== this.ledger.deviceId &&
        remote.syncedAt !== this.ledger.baseVersions[formatRecordAddress(remote)]?.syncedAt,
    );
  }

  private async pushChanges(attemptNumber: number): Promise<void> {
    const { batches, oversizedAddresses } = planPush(
      this.getRecords(),
      this.ledger,
      new Set(this.skippedRecords.keys()),
    );
    for (const address of oversizedAddresses) this.skipRecord(address, 'tooLarge');
    if (batches.length === 0) return;
    try {
      for (const batch of batches) await this.pushBatch(batch);
    } catch (error) {
      if (getCloudFailure(error) !== 'refused' || attemptNumber === MAX_PUSH_ATTEMPTS) throw error;
      // Another device wrote first. If its changes do not explain the refusal, a full pull does.
      await this.pullChanges(attemptNumber > 1);
      return this.pushChanges(attemptNumber + 1);
    }
    await this.pullChanges(false);
  }

  /** Firestore rejects a whole batch for one record past its limits. Bisection finds that record. */
  private async pushBatch(batch: readonly RecordWrite[]): Promise<void> {
    this.throwIfCancelled();
    try {
      await this.options.database.pushRecords(batch, this.ledger.deviceId);
    } catch (error) {
      if (getCloudFailure(error) !== 'invalidRequest') throw error;
      if (batch.length === 1) return batch.forEach((write) => this.skipRecord(write, 'tooLarge'));
      const middleIndex = Math.ceil(batch.length / 2);
      await this.pushBatch(batch.slice(0, middleIndex));
      await this.pushBatch(batch.slice(middleIndex));
    }
  }

  private async purgeTombstones(): Promise<void> {
    const { database, services, recordStore } = this.options;
    const addresses = listExpiredCloudTombstones(this.ledger, services.getNow());
    if (addresses.length > 0) {
      // The server refuses while the device clock is ahead. A later run repeats the purge.
      const [purge] = await Promise.allSettled([database.purgeTombstones(addresses)]);
      if (purge.status === 'fulfilled')
        await this.saveLedger(removeBaseVersions(this.ledger, addresses));
    }
    recordStore
      .getState()
      .writeRecords(
        createSyncedTombstonePurge(this.getRecords(), this.ledger, services.getNow()),
        'sync',
      );
  }

  /** The records are stored first, so the ledger never names a version that storage lacks. */
  private async saveLedger(ledger: SyncLedger): Promise<void> {
    const { services, recordStore } = this.options;
    if (!(await recordStore.getState().flushChanges()))
      throw new Error('flushChanges failed, so the sync ledger was not saved.');
    this.throwIfCancelled();
    await writeSyncLedger(services.keyValueStore, ledger);
    this.ledger = ledger;
  }
}
