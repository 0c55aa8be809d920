import type { ExtraFieldKey } from '@/data/sectionTypes';
import type { Entry, Resume } from '@/types/resume.types';

import { insertItems, moveItem, removeItem } from './listEdits';
import { createEntry } from './resumeFactories';
import { findDetailSection, findEntry, findSection, type EntryLocation } from './resumeLookup';

export type EntryTextField = 'title' | 'org' | 'location' | ExtraFieldKey;

function isCommonField(field: EntryTextField): field is 'title' | 'org' | 'location' {
  return field === 'title' || field === 'org' || field === 'location';
}

export function getEntryText(entry: Entry, field: EntryTextField): string {
  return isCommonField(field) ? entry[field] : (entry.extra[field] ?? '');
}

export function setEntryText(
  draft: Resume,
  location: EntryLocation,
  field: EntryTextField,
  text: string,
): void {
  const entry = findEntry(draft, location);
  if (!entry) return;
  if (isCommonField(field)) entry[field] = text;
  else if (text) entry.extra[field] = text;
  else delete entry.extra[field];
}

export function addEntry(draft: Resume, { sectionId, entryId }: EntryLocation): void {
  findDetailSection(draft, sectionId)?.entries.push(createEntry(entryId));
}

/** Inserts a copy after the entry. The copy and its bullets get new ids. */
export function duplicateEntry(
  draft: Resume,
  location: EntryLocation,
  createId: () => string,
): void {
  const section = findDetailSection(draft, location.sectionId);
  const entry = findEntry(draft, location);
  if (!section || !entry) return;
  const copy: Entry = {
    ...entry,
    id: createId(),
    extra: { ...entry.extra },
    bullets: entry.bullets.map(({ text }) => ({ id: createId(), text })),
  };
  insertItems(section.entries, [copy], entry.id);
}

/** The entries of a section of any type, reduced to the fields that all of them share. */
function getEntries(resume: Resume, sectionId: string): Pick<Entry, 'id' | 'hidden'>[] {
  return findSection(resume, sectionId)?.entries ?? [];
}

export function setEntryHidden(draft: Resume, location: EntryLocation, hidden: boolean): void {
  const entry = getEntries(draft, location.sectionId).find(({ id }) => id === location.entryId);
  if (entry) entry.hidden = hidden;
}

export function moveEntry(draft: Resume, location: EntryLocation, targetId: string): void {
  moveItem(getEntries(draft, location.sectionId), location.entryId, targetId);
}

export function deleteEntry(draft: Resume, location: EntryLocation): void {
  removeItem(getEntries(draft, location.sectionId), location.entryId);
}
