export interface ReadOptions {
  createId: () => string;
  /** Stops the import between two pages or two steps. */
  signal?: Pick<AbortSignal, 'aborted'>;
  /** Receives the fraction of the work that is done, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** After this long, which browsers call a long task, the next checkpoint yields to the event loop. */
const MAX_BUSY_MS = 50;

/** Returns a function that reports progress, lets the screen update, and throws once cancelled. */
export function createCheckpoint({ signal, onProgress }: ReadOptions): Checkpoint {
  let lastYieldTime = Date.now();
  let lastProgress = 0;
  return async (progress) => {
    if (progress !== lastProgress) onProgress?.(progress);
    lastProgress = progress;
    if (Date.now() - lastYieldTime > MAX_BUSY_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) throw new Error('The import was aborted through options.signal.');
  };
}

export type Checkpoint = (progress: number) => Promise<void>;
