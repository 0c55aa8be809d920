import { type EntryLocation, findEntry } from '@/domain/editing/resumeLookup';
import type { Resume } from '@/types/resume.types';

export function swapTitleAndOrganization(draft: Resume, location: EntryLocation): void {
  const entry = findEntry(draft, location);
  if (entry) [entry.title, entry.org] = [entry.org, entry.title];
}

export function splitNonBlankLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Replaces the bullets of an entry with one for each line of `text`. */
export function setBulletLines(
  draft: Resume,
  location: EntryLocation,
  text: string,
  createId: () => string,
): void {
  const entry = findEntry(draft, location);
  if (!entry) return;
  entry.bullets = splitNonBlankLines(text).map((line, index) => ({
    id: entry.bullets[index]?.id ?? createId(),
    text: line,
  }));
}
