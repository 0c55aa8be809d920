import { formatDateRange } from '@/domain/dates/resumeDates';
import { getSectionTitle, isSkillSection } from '@/domain/editing/resumeSections';
import type { Entry, ResumeContent, Section } from '@/types/resume.types';

import { countWords } from './countWords';

function getEntryText(entry: Entry): string {
  const { title, org, location, extra, bullets } = entry;
  const bulletText = bullets.map(({ text }) => text).join(' ');
  return `${title} ${org} ${location} ${formatDateRange(entry)} ${Object.values(extra).join(' ')} ${bulletText}`;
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

/** Counts the header, the summary with its heading, and `visibleSections`. */
export function countResumeWords(resume: ResumeContent, visibleSections: Section[]): number {
  const { headline, contact, summary } = resume;
  const { name, email, phone, location, links } = contact;
  const summaryText = summary.trim() && `Summary ${summary}`;
  const header = [name, headline, email, phone, location, ...links];
  return countWords([...header, summaryText, ...visibleSections.map(getSectionText)].join(' '));
}
