import { router, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to `fallbackHref` when the screen was opened from a link and has no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  return useCallback(
    () => (router.canGoBack() ? router.back() : router.replace(fallbackHref)),
    [fallbackHref],
  );
}
