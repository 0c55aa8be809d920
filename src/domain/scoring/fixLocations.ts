import { DEFAULT_SECTION_TITLES, SINGLE_DATE_SECTION_TYPES } from '@/data/sectionTypes';
import type { EntryField } from '@/domain/editing/fieldPath';
import { getSectionTitle } from '@/domain/editing/resumeSections';
import type { SectionType } from '@/types/resume.types';

import type { SectionEntry } from './collectResumeFacts';
import type { ProseField } from './listProseFields';
import type { FixLocation } from './scoring.types';

export const SUMMARY_LOCATION: FixLocation = { target: { kind: 'summary' }, label: 'Summary' };

function getEntryLabel({ section, entry }: SectionEntry): string {
  return entry.org.trim() || entry.title.trim() || getSectionTitle(section);
}

export function createSectionTypeLocation(sectionType: SectionType): FixLocation {
  return {
    target: { kind: 'sectionType', sectionType },
    label: DEFAULT_SECTION_TITLES[sectionType],
  };
}

export function createEntryLocation(parent: SectionEntry, field: EntryField): FixLocation {
  return {
    target: { kind: 'entry', sectionId: parent.section.id, entryId: parent.entry.id, field },
    label: getEntryLabel(parent),
  };
}

export function createProseLocation({ text, target, parent }: ProseField): FixLocation {
  if (!parent || target.kind !== 'bullet') return { ...SUMMARY_LOCATION, text };
  const bulletNumber = parent.entry.bullets.findIndex(({ id }) => id === target.bulletId) + 1;
  return { target, text, label: `${getEntryLabel(parent)}, bullet ${bulletNumber}` };
}

/** The first date field that the editor shows for the entry. */
export function createUndatedLocation(parent: SectionEntry): FixLocation {
  const hasSingleDate = SINGLE_DATE_SECTION_TYPES.includes(parent.section.type);
  return createEntryLocation(parent, hasSingleDate ? 'endDate' : 'startDate');
}
