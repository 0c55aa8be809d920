import { getVisibleSections, isDetailSection } from '@/domain/editing/resumeSections';
import type { DetailSection, Entry, Resume, Section, SectionType } from '@/types/resume.types';

import { countResumeWords } from './countResumeWords';
import { listProseFields, type ProseField } from './listProseFields';

export interface SectionEntry {
  section: DetailSection;
  entry: Entry;
}

/** The visible content of a resume, in the forms that the categories read. */
export interface ResumeFacts {
  sections: Section[];
  entries: SectionEntry[];
  /** The entries of the experience sections. */
  jobs: SectionEntry[];
  /** The summary and every bullet. */
  proseFields: ProseField[];
  proseWordCount: number;
  skillNames: string[];
  /** False when the resume has neither a summary nor a section. */
  hasBody: boolean;
  wordCount: number;
}

/** Section types that describe work done. Their bullets are expected to state results. */
export const WORK_SECTION_TYPES: readonly SectionType[] = [
  'experience',
  'projects',
  'volunteering',
];

export function listEntries(sections: Section[]): SectionEntry[] {
  const entries: SectionEntry[] = [];
  for (const section of sections.filter(isDetailSection)) {
    for (const entry of section.entries) entries.push({ section, entry });
  }
  return entries;
}

export function listSkillNames(sections: Section[]): string[] {
  const names: string[] = [];
  for (const section of sections) {
    if (section.type !== 'skills') continue;
    for (const { name } of section.entries) names.push(name.trim());
  }
  return names;
}

export function countDistinctSkills(skillNames: string[]): number {
  return new Set(skillNames.map((name) => name.toLowerCase())).size;
}

export function hasDate(entry: Entry): boolean {
  return entry.startDate !== null || entry.endDate !== null;
}

/** `previousFacts`, of an earlier version of `resume`, spares the analysis of unchanged text. */
export function collectResumeFacts(resume: Resume, previousFacts?: ResumeFacts): ResumeFacts {
  const sections = getVisibleSections(resume);
  const entries = listEntries(sections);
  const proseFields = listProseFields(resume.summary, entries, previousFacts?.proseFields);
  const proseWordCount = proseFields.reduce((sum, { analysis }) => sum + analysis.wordCount, 0);
  return {
    sections,
    entries,
    jobs: entries.filter(({ section }) => section.type === 'experience'),
    proseFields,
    proseWordCount,
    skillNames: listSkillNames(sections),
    hasBody: sections.length > 0 || resume.summary.trim() !== '',
    wordCount: countResumeWords(resume, sections, proseWordCount),
  };
}
