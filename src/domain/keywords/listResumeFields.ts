import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import {
  getVisibleSections,
  isDetailSection,
  isSkillSection,
} from '@/domain/editing/resumeSections';
import type { DetailSection, Entry, ResumeContent, SkillSection } from '@/types/resume.types';

export interface ResumeField {
  text: string;
  target: FieldTarget;
}

function addEntryFields(fields: ResumeField[], section: DetailSection, entry: Entry): void {
  const sectionId = section.id;
  const entryId = entry.id;
  for (const { id, text } of entry.bullets) {
    fields.push({ text, target: { kind: 'bullet', sectionId, entryId, bulletId: id } });
  }
  for (const field of ['title', 'org', ...EXTRA_FIELD_KEYS[section.type]] as const) {
    const text = field === 'title' || field === 'org' ? entry[field] : entry.extra[field];
    if (text) fields.push({ text, target: { kind: 'entry', sectionId, entryId, field } });
  }
}

function addSkillFields(fields: ResumeField[], section: SkillSection): void {
  const target: FieldTarget = { kind: 'section', sectionId: section.id };
  const texts = new Set<string>();
  for (const { name, group } of section.entries) {
    texts.add(name);
    if (group) texts.add(group);
  }
  for (const text of texts) fields.push({ text, target });
}

/**
 * The printed text that can hold a keyword, strongest evidence first: entries, then the summary
 * and headline, skill lists and the user's own headings. Contact details are left out: a person
 * named Ruby is no match.
 */
export function listResumeFields(resume: ResumeContent): ResumeField[] {
  const sections = getVisibleSections(resume);
  const fields: ResumeField[] = [];
  for (const section of sections.filter(isDetailSection)) {
    for (const entry of section.entries) addEntryFields(fields, section, entry);
  }
  if (resume.summary) fields.push({ text: resume.summary, target: { kind: 'summary' } });
  if (resume.headline) fields.push({ text: resume.headline, target: { kind: 'headline' } });
  for (const section of sections.filter(isSkillSection)) addSkillFields(fields, section);
  for (const { id, title } of sections) {
    if (title) fields.push({ text: title, target: { kind: 'section', sectionId: id } });
  }
  return fields;
}
