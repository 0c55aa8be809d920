const MAX_CACHE_SIZE = 5000;
const MAX_KEY_LENGTH = 500;

const caches: Map<string, unknown>[] = [];

/** Several stages ask the same question about a line. Callers must not mutate the result. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const cache = new Map<string, Result>();
  caches.push(cache);
  return (text) => {
    if (text.length > MAX_KEY_LENGTH) return compute(text);
    const cachedResult = cache.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(text);
    cache.set(text, result);
    return result;
  };
}

/** Releases the text of the document that was just parsed. */
export function clearTextCaches(): void {
  for (const cache of caches) cache.clear();
}
