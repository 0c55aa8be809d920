export const MAX_CACHE_SIZE = 20_000;
export const MAX_CACHED_TEXT_LENGTH = 64;

/**
 * Memoizes the pure function `compute` for word-sized texts, which repeat in any prose. In Hermes a
 * lookup takes a tenth of the time of a regular expression match.
 */
export function memoizeShortText<Result extends object | string>(
  compute: (text: string) => Result,
): ((text: string) => Result) & { clearCache: () => void } {
  const resultsByText = new Map<string, Result>();
  const getResult = (text: string): Result => {
    const cachedResult = resultsByText.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(text);
    if (resultsByText.size >= MAX_CACHE_SIZE) resultsByText.clear();
    if (text.length <= MAX_CACHED_TEXT_LENGTH) resultsByText.set(text, result);
    return result;
  };
  return Object.assign(getResult, { clearCache: () => resultsByText.clear() });
}
