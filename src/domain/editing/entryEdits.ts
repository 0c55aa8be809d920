import type { ExtraFieldKey } from '@/data/sectionTypes';
import { WORK_SECTION_TYPES } from '@/domain/scoring/collectResumeFacts';
import type { Entry, Resume } from '@/types/resume.types';

import { insertItems, moveItem, removeItem } from './listEdits';
import { createEntry } from './resumeFactories';
import { findDetailSection, findEntry, findSection, type EntryLocation } from './resumeLookup';

export type EntryTextKey = 'title' | 'org' | 'location' | ExtraFieldKey;

function isCommonField(field: EntryTextKey): field is 'title' | 'org' | 'location' {
  return field === 'title' || field === 'org' || field === 'location';
}

export function getEntryText(entry: Entry, field: EntryTextKey): string {
  return isCommonField(field) ? entry[field] : (entry.extra[field] ?? '');
}

export function setEntryText(
  draft: Resume,
  location: EntryLocation,
  field: EntryTextKey,
  text: string,
): void {
  const entry = findEntry(draft, location);
  if (!entry) return;
  if (isCommonField(field)) entry[field] = text;
  else if (text) entry.extra[field] = text;
  else delete entry.extra[field];
}

/** An entry of a work section starts with one blank bullet, since it is expected to have some. */
export function addEntry(
  draft: Resume,
  { sectionId, entryId }: EntryLocation,
  createId: () => string,
): void {
  const section = findDetailSection(draft, sectionId);
  if (!section) return;
  const bullets = WORK_SECTION_TYPES.includes(section.type) ? [{ id: createId(), text: '' }] : [];
  section.entries.push({ ...createEntry(entryId), bullets });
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
