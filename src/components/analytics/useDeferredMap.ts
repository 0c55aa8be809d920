import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { scheduleTask } from '@/utils/scheduleTask';

/**
 * Maps `items` in time slices while the screen has the focus. Returns undefined until the first
 * pass ends, and the previous results during a later one. Both arguments must be stable.
 */
export function useDeferredMap<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Result[] | undefined {
  const isFocused = useIsFocused();
  const [results, setResults] = useState<Result[]>();

  useEffect(() => {
    if (!isFocused) return;
    const mappedItems: Result[] = [];
    const cancellers = [
      ...items.map((item) => scheduleTask(() => mappedItems.push(mapItem(item)))),
      scheduleTask(() => setResults(mappedItems)),
    ];
    return () => cancellers.forEach((cancelTask) => cancelTask());
  }, [items, mapItem, isFocused]);

  return results;
}
