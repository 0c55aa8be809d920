/** Returns a copy of `items`, sorted by timestamp with the newest first. */
export function sortNewestFirst<Item>(items: Item[], getTimestamp: (item: Item) => string): Item[] {
  return [...items].sort(
    (left, right) => Date.parse(getTimestamp(right)) - Date.parse(getTimestamp(left)),
  );
}
