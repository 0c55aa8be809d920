import { DEFAULT_SECTION_TITLES } from '@/data/sectionTypes';
import type {
  Bullet,
  DetailSection,
  Entry,
  ResumeContent,
  Section,
  SkillSection,
} from '@/types/resume.types';

type SectionList = Pick<ResumeContent, 'sections' | 'sectionOrder'>;

export function isSkillSection(section: Section): section is SkillSection {
  return section.type === 'skills' || section.type === 'languages';
}

export function isDetailSection(section: Section): section is DetailSection {
  return !isSkillSection(section);
}

export function getSectionTitle(section: Pick<Section, 'type' | 'title'>): string {
  return section.title?.trim() || DEFAULT_SECTION_TITLES[section.type];
}

/** Sorts by `sectionOrder`, which may name a section by id or type. Unlisted sections come last. */
export function getOrderedSections({ sections, sectionOrder }: SectionList): Section[] {
  const getOrderIndex = ({ id, type }: Section): number => {
    const index = sectionOrder.indexOf(sectionOrder.includes(id) ? id : type);
    return index >= 0 ? index : sectionOrder.length;
  };
  return [...sections].sort((left, right) => getOrderIndex(left) - getOrderIndex(right));
}

function hasText({ text }: Bullet): boolean {
  return text.trim() !== '';
}

/** An entry that has only dates is blank too. */
export function isBlankEntry({ title, org, location, extra, bullets }: Entry): boolean {
  return (
    !bullets.some(hasText) &&
    ![title, org, location, ...Object.values(extra)].some((text) => text.trim())
  );
}

function removeBlankBullets(entry: Entry): Entry {
  return entry.bullets.every(hasText)
    ? entry
    : { ...entry, bullets: entry.bullets.filter(hasText) };
}

function removeInvisibleEntries(section: Section): Section {
  if (isSkillSection(section)) {
    return {
      ...section,
      entries: section.entries.filter((entry) => !entry.hidden && entry.name.trim()),
    };
  }
  const entries = section.entries
    .filter((entry) => !entry.hidden && !isBlankEntry(entry))
    .map(removeBlankBullets);
  return { ...section, entries };
}

/** The sections that are exported, scored and matched: in order, without hidden or blank content. */
export function getVisibleSections(resume: SectionList): Section[] {
  return getOrderedSections(resume)
    .filter((section) => !section.hidden)
    .map(removeInvisibleEntries)
    .filter((section) => section.entries.length > 0);
}
