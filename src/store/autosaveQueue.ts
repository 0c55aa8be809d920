import { formatRecordAddress } from '@/domain/records/recordSets';
import type { RecordAddress } from '@/types/records.types';

export type SaveStatus = 'saved' | 'saving' | 'failed';

export const AUTOSAVE_DELAY_MS = 250;
export const SAVE_RETRY_DELAY_MS = 3000;

/** Writes changed records after `AUTOSAVE_DELAY_MS`, and retries until the write succeeds. */
export class AutosaveQueue {
  /** An address stays here until a write that started after its last change has succeeded. */
  private readonly unsavedAddresses = new Map<string, RecordAddress>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private status: SaveStatus = 'saved';
  private pendingReplacement: Promise<unknown> | undefined;

  constructor(
    private readonly writeRecords: (addresses: RecordAddress[]) => Promise<void>,
    private readonly onStatusChange: (status: SaveStatus) => void,
  ) {}

  add(addresses: readonly RecordAddress[]): void {
    if (addresses.length === 0) return;
    for (const address of addresses)
      this.unsavedAddresses.set(formatRecordAddress(address), { ...address });
    if (this.status === 'saved') this.setStatus('saving');
    this.scheduleFlush(AUTOSAVE_DELAY_MS);
  }

  has(address: RecordAddress): boolean {
    return this.unsavedAddresses.has(formatRecordAddress(address));
  }

  /**
   * Runs `replaceRecords` while no write can start, since a write would put a replaced record among
   * the new ones. Replacements run one at a time.
   */
  async runReplacement<Result>(replaceRecords: () => Promise<Result>): Promise<Result> {
    while (this.pendingReplacement) await this.pendingReplacement;
    const replacement = replaceRecords();
    this.pendingReplacement = Promise.allSettled([replacement]).then(() => {
      this.pendingReplacement = undefined;
    });
    await this.pendingReplacement;
    return replacement;
  }

  clear(): void {
    this.unsavedAddresses.clear();
    this.setStatus('saved');
  }

  async waitForReplacement(): Promise<void> {
    while (this.pendingReplacement) await this.pendingReplacement;
  }

  /** Starts the write synchronously, since the page may be unloading. Resolves to its success. */
  async flush(): Promise<boolean> {
    while (this.pendingReplacement) await this.pendingReplacement;
    clearTimeout(this.timer);
    this.timer = undefined;
    const addresses = [...this.unsavedAddresses.values()];
    if (addresses.length === 0) return true;
    try {
      await this.writeRecords(addresses);
    } catch {
      this.setStatus('failed');
      this.scheduleFlush(SAVE_RETRY_DELAY_MS);
      return false;
    }
    for (const address of addresses) {
      const key = formatRecordAddress(address);
      if (this.unsavedAddresses.get(key) === address) this.unsavedAddresses.delete(key);
    }
    this.setStatus(this.unsavedAddresses.size === 0 ? 'saved' : 'saving');
    return true;
  }

  private scheduleFlush(delayMs: number): void {
    this.timer ??= setTimeout(() => void this.flush(), delayMs);
  }

  private setStatus(status: SaveStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.onStatusChange(status);
  }
}
