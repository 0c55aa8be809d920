import { type EntryLocation, findEntry } from '@/domain/editing/resumeLookup';
import { isDetailSection } from '@/domain/editing/resumeSections';
import type { Entry, Resume } from '@/types/resume.types';

export function swapTitleAndOrganization(draft: Resume, location: EntryLocation): void {
  const entry = findEntry(draft, location);
  if (entry) [entry.title, entry.org] = [entry.org, entry.title];
}

/** Puts `entry` back at `index` of its section, unless the section is gone or has it. */
export function restoreEntry(draft: Resume, sectionId: string, entry: Entry, index: number): void {
  const section = draft.sections.filter(isDetailSection).find(({ id }) => id === sectionId);
  if (section?.entries.every(({ id }) => id !== entry.id)) section.entries.splice(index, 0, entry);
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
