import type { ExtraFieldKey } from '@/data/sectionTypes';
import type { Contact, SectionType } from '@/types/resume.types';

export type EntryField =
  'title' | 'org' | 'location' | 'startDate' | 'endDate' | 'bullets' | ExtraFieldKey;

/** A location in a resume that a fix or a completeness check opens. */
export type FieldTarget =
  | { kind: 'title' | 'headline' | 'summary' | 'template' | 'style' }
  | { kind: 'contact'; field: keyof Contact }
  /** The first section of `sectionType`. The editor creates the section when it is absent. */
  | { kind: 'sectionType'; sectionType: SectionType }
  | { kind: 'section'; sectionId: string }
  | { kind: 'entry'; sectionId: string; entryId: string; field: EntryField }
  | { kind: 'bullet'; sectionId: string; entryId: string; bulletId: string };

/** Writes `target` as a dotted path that is unique within its resume, such as `contact.email`. */
export function formatFieldPath(target: FieldTarget): string {
  switch (target.kind) {
    case 'contact':
      return `contact.${target.field}`;
    case 'sectionType':
      return `sections.${target.sectionType}`;
    case 'section':
      return `sections.${target.sectionId}`;
    case 'entry':
      return `sections.${target.sectionId}.entries.${target.entryId}.${target.field}`;
    case 'bullet':
      return `sections.${target.sectionId}.entries.${target.entryId}.bullets.${target.bulletId}`;
    default:
      return target.kind;
  }
}
