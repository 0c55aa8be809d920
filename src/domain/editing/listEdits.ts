interface Identified {
  id: string;
}

export function findItemIndex(items: readonly Identified[], id: string): number {
  return items.findIndex((item) => item.id === id);
}

/** Moves the item `id` to the index that `targetId` has. An unknown id changes nothing. */
export function moveItem<Item extends Identified>(
  items: Item[],
  id: string,
  targetId: string,
): void {
  const sourceIndex = findItemIndex(items, id);
  const targetIndex = findItemIndex(items, targetId);
  if (sourceIndex < 0 || targetIndex < 0 || sourceIndex === targetIndex) return;
  items.splice(targetIndex, 0, ...items.splice(sourceIndex, 1));
}

export function removeItem(items: Identified[], id: string): void {
  const index = findItemIndex(items, id);
  if (index >= 0) items.splice(index, 1);
}

/** Inserts `newItems` after the item `previousId`, or at the end when it is absent. */
export function insertItems<Item extends Identified>(
  items: Item[],
  newItems: Item[],
  previousId?: string,
): void {
  const previousIndex = previousId === undefined ? -1 : findItemIndex(items, previousId);
  items.splice(previousIndex < 0 ? items.length : previousIndex + 1, 0, ...newItems);
}
