import type { Resume, SectionType } from '@/types/resume.types';

import { insertBullets } from './bulletEdits';
import { addEntry } from './entryEdits';
import type { FieldTarget } from './fieldPath';
import { findEntry, findSection } from './resumeLookup';
import { getOrderedSections, isDetailSection } from './resumeSections';
import { addSection } from './sectionEdits';

function resolveSectionType(draft: Resume, type: SectionType, createId: () => string): FieldTarget {
  const sections = getOrderedSections(draft).filter((section) => section.type === type);
  const existingSection = sections.find((section) => !section.hidden) ?? sections[0];
  const sectionId = existingSection?.id ?? createId();
  if (!existingSection) addSection(draft, sectionId, type);

  const section = findSection(draft, sectionId);
  if (!section || section.hidden || !isDetailSection(section)) {
    return { kind: 'section', sectionId };
  }
  const untitledEntry = section.entries.find((entry) => !entry.hidden && !entry.title.trim());
  if (!untitledEntry && section.entries.length > 0) return { kind: 'section', sectionId };

  const entryId = untitledEntry?.id ?? createId();
  if (!untitledEntry) addEntry(draft, { sectionId, entryId }, createId);
  return { kind: 'entry', sectionId, entryId, field: 'title' };
}

/**
 * Returns the input to focus for `target`. The section, first entry or blank bullet that the input
 * needs is added to `draft` when it is absent.
 */
export function resolveFieldTarget(
  draft: Resume,
  target: FieldTarget,
  createId: () => string,
): FieldTarget {
  if (target.kind === 'sectionType') return resolveSectionType(draft, target.sectionType, createId);
  if (target.kind !== 'entry' || target.field !== 'bullets') return target;

  const blankBullet = findEntry(draft, target)?.bullets.find((bullet) => !bullet.text.trim());
  const bulletId = blankBullet?.id ?? createId();
  if (!blankBullet) insertBullets(draft, target, [{ id: bulletId, text: '' }]);
  return { kind: 'bullet', sectionId: target.sectionId, entryId: target.entryId, bulletId };
}
