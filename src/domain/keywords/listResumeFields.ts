import type { EntryField, FieldTarget } from '@/domain/editing/fieldPath';
import { getVisibleSections, isSkillSection } from '@/domain/editing/resumeSections';
import type { Entry, ResumeContent, Section } from '@/types/resume.types';

export interface ResumeField {
  text: string;
  target: FieldTarget;
}

function listEntryFields(sectionId: string, entry: Entry): ResumeField[] {
  const entryId = entry.id;
  const createField = (field: EntryField, text: string): ResumeField => ({
    text,
    target: { kind: 'entry', sectionId, entryId, field },
  });
  return [
    ...entry.bullets.map(({ id, text }): ResumeField => ({
      text,
      target: { kind: 'bullet', sectionId, entryId, bulletId: id },
    })),
    createField('title', entry.title),
    createField('org', entry.org),
    ...Object.values(entry.extra).map((text) => createField('title', text)),
  ];
}

function listSectionFields(section: Section): ResumeField[] {
  if (!isSkillSection(section)) {
    return section.entries.flatMap((entry) => listEntryFields(section.id, entry));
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
