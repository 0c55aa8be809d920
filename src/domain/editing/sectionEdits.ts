import { DEFAULT_SECTION_TITLES } from '@/data/sectionTypes';
import type { Resume, SectionType } from '@/types/resume.types';

import { moveItem, removeItem } from './listEdits';
import { createSection } from './resumeFactories';
import { findSection } from './resumeLookup';
import { getOrderedSections } from './resumeSections';

/** The types that `resume` lacks, followed by `custom`, which may repeat. */
export function getAddableSectionTypes(resume: Resume): SectionType[] {
  return (Object.keys(DEFAULT_SECTION_TITLES) as SectionType[]).filter(
    (type) => type === 'custom' || !resume.sections.some((section) => section.type === type),
  );
}

export function addSection(draft: Resume, sectionId: string, type: SectionType): void {
  draft.sectionOrder = [...getOrderedSections(draft).map((section) => section.id), sectionId];
  draft.sections.push(createSection(sectionId, type));
}

/** A blank `title` restores the default heading. */
export function renameSection(draft: Resume, sectionId: string, title: string): void {
  const section = findSection(draft, sectionId);
  if (!section) return;
  if (title.trim()) section.title = title.trim();
  else delete section.title;
}

export function setSectionHidden(draft: Resume, sectionId: string, hidden: boolean): void {
  const section = findSection(draft, sectionId);
  if (section) section.hidden = hidden;
}

export function moveSection(draft: Resume, sectionId: string, targetId: string): void {
  if (sectionId === targetId) return;
  const sections = getOrderedSections(draft);
  moveItem(sections, sectionId, targetId);
  draft.sectionOrder = sections.map((section) => section.id);
}

export function deleteSection(draft: Resume, sectionId: string): void {
  removeItem(draft.sections, sectionId);
  draft.sectionOrder = getOrderedSections(draft).map((section) => section.id);
}
