import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';
import type { EntryField, FieldTarget } from '@/domain/editing/fieldPath';
import { getVisibleSections, isSkillSection } from '@/domain/editing/resumeSections';
import type { DetailSection, Entry, ResumeContent, Section } from '@/types/resume.types';

export interface ResumeField {
  text: string;
  target: FieldTarget;
}

function listEntryFields(section: DetailSection, entry: Entry): ResumeField[] {
  const sectionId = section.id;
  const entryId = entry.id;
  const texts: [EntryField, string][] = [
    ['title', entry.title],
    ['org', entry.org],
    ...EXTRA_FIELD_KEYS[section.type].map((key): [EntryField, string] => [
      key,
      entry.extra[key] ?? '',
    ]),
  ];
  return [
    ...entry.bullets.map(({ id, text }): ResumeField => ({
      text,
      target: { kind: 'bullet', sectionId, entryId, bulletId: id },
    })),
    ...texts.map(([field, text]): ResumeField => ({
      text,
      target: { kind: 'entry', sectionId, entryId, field },
    })),
  ];
}

function listSectionFields(section: Section): ResumeField[] {
  if (!isSkillSection(section)) {
    return section.entries.flatMap((entry) => listEntryFields(section, entry));
  }
  const target: FieldTarget = { kind: 'section', sectionId: section.id };
  const texts = new Set(section.entries.flatMap(({ name, group }) => [name, group ?? '']));
  return [...texts].map((text) => ({ text, target }));
}

/**
 * The printed text that can hold a keyword, strongest evidence first: entries, then the summary
 * and headline, then skill lists. Contact details are left out: a person named Ruby is no match.
 */
export function listResumeFields(resume: ResumeContent): ResumeField[] {
  const sections = getVisibleSections(resume);
  const fields: ResumeField[] = [
    ...sections.filter((section) => !isSkillSection(section)).flatMap(listSectionFields),
    { text: resume.summary, target: { kind: 'summary' } },
    { text: resume.headline ?? '', target: { kind: 'headline' } },
    ...sections.filter(isSkillSection).flatMap(listSectionFields),
  ];
  return fields.filter((field) => field.text !== '');
}
