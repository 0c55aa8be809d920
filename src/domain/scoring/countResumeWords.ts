import { getSectionTitle, isSkillSection } from '@/domain/editing/resumeSections';
import type { Entry, ResumeContent, Section, SkillSection } from '@/types/resume.types';
import { memoizeShortText } from '@/utils/memoizeShortText';

import { analyzeWords } from './analyzeWords';

/** Titles, employers and skills are counted again after each edit and for each automatic fix. */
const analyzeShortField = memoizeShortText(analyzeWords);

function countTextWords(text: string | undefined): number {
  return text ? analyzeShortField(text).wordCount : 0;
}

function sumCounts<Item>(items: readonly Item[], getCount: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getCount(item);
  return sum;
}

/** `YYYY-MM` is printed as two words, and `YYYY` and `present` as one. */
function countDateWords(date: string | null): number {
  if (date === null) return 0;
  return date.includes('-') ? 2 : 1;
}

function countEntryWords({ title, org, location, extra, startDate, endDate }: Entry): number {
  return (
    countTextWords(title) +
    countTextWords(org) +
    countTextWords(location) +
    sumCounts(Object.values(extra), countTextWords) +
    countDateWords(startDate) +
    (endDate === startDate ? 0 : countDateWords(endDate))
  );
}

function countSkillWords({ entries }: SkillSection): number {
  const groups = [...new Set(entries.map(({ group }) => group))];
  return (
    sumCounts(groups, countTextWords) +
    sumCounts(entries, ({ name, level }) => countTextWords(name) + countTextWords(level))
  );
}

function countSectionWords(section: Section): number {
  return (
    countTextWords(getSectionTitle(section)) +
    (isSkillSection(section)
      ? countSkillWords(section)
      : sumCounts(section.entries, countEntryWords))
  );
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
  return (
    proseWordCount +
    sumCounts(texts, countTextWords) +
    sumCounts(visibleSections, countSectionWords)
  );
}
