import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { scheduleTask } from '@/utils/scheduleTask';

const PROGRESS_INTERVAL_MS = 400;

/**
 * Maps `items` in time slices while the screen has the focus, and returns the results so far.
 * Both arguments must be stable.
 */
export function useDeferredMap<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Result[] {
  const isFocused = useIsFocused();
  const [results, setResults] = useState<Result[]>([]);

  useEffect(() => {
    if (!isFocused) return;
    const mappedItems: Result[] = [];
    let publishTime = Date.now() + PROGRESS_INTERVAL_MS;

    function mapNextItem(item: Item): void {
      mappedItems.push(mapItem(item));
      if (mappedItems.length < items.length && Date.now() < publishTime) return;
      publishTime = Date.now() + PROGRESS_INTERVAL_MS;
      setResults([...mappedItems]);
    }

    const cancellers = items.map((item) => scheduleTask(() => mapNextItem(item)));
    return () => cancellers.forEach((cancelTask) => cancelTask());
  }, [items, mapItem, isFocused]);

  return results;
}
