import { formatCount } from '@/utils/formatCount';

/** "Meridian · 2 pages", or `label` alone while the page count is unknown. */
export function formatPageSummary(label: string, pageCount: number | null): string {
  return pageCount === null ? label : `${label} · ${formatCount(pageCount, 'page')}`;
}
