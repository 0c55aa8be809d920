import { joinList } from '@/domain/writing/formatText';

const MAX_LISTED_ITEM_COUNT = 3;

export function quoteText(text: string): string {
  return `“${text}”`;
}

/** "A", "A and B", "A, B, C and 2 more". Duplicates are listed once. */
export function formatShortList(items: string[]): string {
  const distinctItems = [...new Set(items)];
  const listedItems = distinctItems.slice(0, MAX_LISTED_ITEM_COUNT);
  const omittedCount = distinctItems.length - listedItems.length;
  return joinList(omittedCount > 0 ? [...listedItems, `${omittedCount} more`] : listedItems);
}
