import type { KeyValueEntry, KeyValueStore } from './keyValueStore.types';

/** In UTF-16 code units. Each takes at most 3 bytes, and Android cannot read a row over 2 MB. */
export const MAX_CHUNK_LENGTH = 500_000;

const CHUNK_KEY_PATTERN = /^clearvitae\/chunk\/(\d+)\/([\s\S]+)$/;
/** Stored in place of a chunked value. It is not JSON, so it is never a value itself. */
const CHUNK_HEADER_PATTERN = /^chunks:(\d+)$/;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

function listChunkKeys(key: string, chunkCount = 0): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `clearvitae/chunk/${index}/${key}`);
}

/** Keeps each surrogate pair in one chunk, since half a pair does not survive UTF-8 encoding. */
function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if ((value.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) end--;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Spreads a value longer than `MAX_CHUNK_LENGTH` over several keys of `store`, whose `writeEntries`
 * must be atomic. `listKeys` must precede the first write, to find the chunks of earlier launches.
 */
export function createChunkedStore(store: KeyValueStore): KeyValueStore {
  /** An upper bound of the chunk keys that exist for each key. */
  const chunkCounts = new Map<string, number>();

  function registerChunks(key: string, chunkCount: number): void {
    if (chunkCount > (chunkCounts.get(key) ?? 0)) chunkCounts.set(key, chunkCount);
  }

  /** The chunks that a longer, earlier value used are emptied in the same write. */
  function splitEntry([key, value]: KeyValueEntry): KeyValueEntry[] {
    const chunks = value.length > MAX_CHUNK_LENGTH ? splitIntoChunks(value) : [];
    registerChunks(key, chunks.length);
    return [
      [key, chunks.length > 0 ? `chunks:${chunks.length}` : value],
      ...listChunkKeys(key, chunkCounts.get(key)).map((chunkKey, index): KeyValueEntry => [
        chunkKey,
        chunks[index] ?? '',
      ]),
    ];
  }

  async function joinChunks(key: string, value: string | undefined): Promise<string | undefined> {
    const [, chunkCount] = CHUNK_HEADER_PATTERN.exec(value ?? '') ?? [];
    if (!chunkCount) return value;
    return (await store.readValues(listChunkKeys(key, Number(chunkCount)))).join('');
  }

  return {
    ...store,
    async listKeys() {
      const keys: string[] = [];
      for (const storedKey of await store.listKeys()) {
        const [, chunkIndex, key] = CHUNK_KEY_PATTERN.exec(storedKey) ?? [];
        if (key) registerChunks(key, Number(chunkIndex) + 1);
        else keys.push(storedKey);
      }
      return keys;
    },
    async readValues(keys) {
      const values = await store.readValues(keys);
      return Promise.all(keys.map((key, index) => joinChunks(key, values[index])));
    },
    writeEntries: (entries) => store.writeEntries(entries.flatMap(splitEntry)),
    removeKeys: (keys) =>
      store.removeKeys(keys.flatMap((key) => [key, ...listChunkKeys(key, chunkCounts.get(key))])),
  };
}
