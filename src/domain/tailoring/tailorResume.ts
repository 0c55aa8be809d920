import { getSectionTitle, isSkillSection } from '@/domain/editing/resumeSections';
import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import type { JobKeyword, KeywordImportance } from '@/types/keyword.types';
import type { DetailSection, Resume, SkillEntry, SkillSection } from '@/types/resume.types';

const IMPORTANCE_WEIGHTS: Record<KeywordImportance, number> = { required: 2, preferred: 1 };

export interface MovedItem {
  id: string;
  text: string;
  previousIndex: number;
  index: number;
}

/** A list of skills or bullets whose order changed. */
export interface TailoringChange {
  /** The id of the section or entry that holds the list. */
  id: string;
  kind: 'skills' | 'bullets';
  label: string;
  /** The items that moved up, in their new order. */
  movedItems: MovedItem[];
}

export interface TailoredResume {
  resume: Resume;
  changes: TailoringChange[];
}

function calculateRelevance(text: string, keywords: readonly JobKeyword[]): number {
  const found = new Set(findKeywordRanges(text, keywords).map((range) => range.keyword));
  return [...found].reduce((sum, { importance }) => sum + IMPORTANCE_WEIGHTS[importance], 0);
}

/** Most relevant first. Equally relevant items keep their order. */
function sortByRelevance<Item>(
  items: readonly Item[],
  getRelevance: (item: Item) => number,
): Item[] {
  return items
    .map((item, index) => ({ item, index, relevance: getRelevance(item) }))
    .sort((left, right) => right.relevance - left.relevance || left.index - right.index)
    .map(({ item }) => item);
}

function listMovedItems<Item extends { id: string }>(
  previousItems: readonly Item[],
  items: readonly Item[],
  getText: (item: Item) => string,
): MovedItem[] {
  return items
    .map((item, index) => ({
      id: item.id,
      text: getText(item),
      previousIndex: previousItems.indexOf(item),
      index,
    }))
    .filter(({ previousIndex, index }) => index < previousIndex);
}

/** Skills stay under their group label, and the group with the most relevant skill comes first. */
function sortSkills(skills: readonly SkillEntry[], keywords: readonly JobKeyword[]): SkillEntry[] {
  const getRelevance = (skill: SkillEntry | undefined): number =>
    skill && !skill.hidden ? calculateRelevance(skill.name, keywords) : 0;
  if (!skills.some(getRelevance)) return [...skills];
  const groups = [...new Set(skills.map(({ group }) => group ?? ''))].map((label) =>
    sortByRelevance(
      skills.filter(({ group }) => (group ?? '') === label),
      getRelevance,
    ),
  );
  return sortByRelevance(groups, (group) => getRelevance(group[0])).flat();
}

function tailorSkillSection(
  section: SkillSection,
  keywords: readonly JobKeyword[],
): { section: SkillSection; changes: TailoringChange[] } {
  const entries = sortSkills(section.entries, keywords);
  const isVisible = (skill: SkillEntry): boolean => !skill.hidden;
  const movedItems = listMovedItems(
    section.entries.filter(isVisible),
    entries.filter(isVisible),
    (skill) => skill.name,
  );
  return {
    section: { ...section, entries },
    changes: [{ id: section.id, kind: 'skills', label: getSectionTitle(section), movedItems }],
  };
}

function tailorDetailSection(
  section: DetailSection,
  keywords: readonly JobKeyword[],
): { section: DetailSection; changes: TailoringChange[] } {
  const changes: TailoringChange[] = [];
  const entries = section.entries.map((entry) => {
    if (entry.hidden) return entry;
    const bullets = sortByRelevance(entry.bullets, ({ text }) =>
      calculateRelevance(text, keywords),
    );
    changes.push({
      id: entry.id,
      kind: 'bullets',
      label: [entry.title, entry.org].filter(Boolean).join(', ') || getSectionTitle(section),
      movedItems: listMovedItems(entry.bullets, bullets, ({ text }) => text),
    });
    return { ...entry, bullets };
  });
  return { section: { ...section, entries }, changes };
}

/**
 * Moves the skills and bullets that say `keywords` to the front of their lists. No text is added,
 * removed or changed, and sections and entries keep their order.
 */
export function tailorResume(resume: Resume, keywords: readonly JobKeyword[]): TailoredResume {
  const results = resume.sections.map((section) => {
    if (section.hidden) return { section, changes: [] };
    return isSkillSection(section)
      ? tailorSkillSection(section, keywords)
      : tailorDetailSection(section, keywords);
  });
  return {
    resume: { ...resume, sections: results.map(({ section }) => section) },
    changes: results
      .flatMap(({ changes }) => changes)
      .filter(({ movedItems }) => movedItems.length > 0),
  };
}
