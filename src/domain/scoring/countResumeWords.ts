import { formatDateRange } from '@/domain/dates/resumeDates';
import { getSectionTitle, isSkillSection } from '@/domain/editing/resumeSections';
import type { Entry, ResumeContent, Section } from '@/types/resume.types';

import { analyzeWords } from './analyzeWords';

function getEntryText(entry: Entry): string {
  const { title, org, location, extra } = entry;
  return `${title} ${org} ${location} ${formatDateRange(entry)} ${Object.values(extra).join(' ')}`;
}

function getSectionText(section: Section): string {
  const texts = isSkillSection(section)
    ? [
        ...new Set(section.entries.map(({ group }) => group)),
        ...section.entries.map(({ name, level = '' }) => `${name} ${level}`),
      ]
    : section.entries.map(getEntryText);
  return `${getSectionTitle(section)} ${texts.join(' ')}`;
}

/** Counts the header, the headings and `visibleSections`, and adds `proseWordCount`. */
export function countResumeWords(
  { headline, contact, summary }: ResumeContent,
  visibleSections: Section[],
  proseWordCount: number,
): number {
  const { name, email, phone, location, links } = contact;
  const summaryHeading = summary.trim() && 'Summary';
  const texts = [name, headline, email, phone, location, ...links, summaryHeading];
  const text = [...texts, ...visibleSections.map(getSectionText)].join(' ');
  return proseWordCount + analyzeWords(text).wordCount;
}
