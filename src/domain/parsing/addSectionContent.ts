import { DEFAULT_SECTION_TITLES } from '@/data/sectionTypes';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { createEntry, createSection } from '@/domain/editing/resumeFactories';
import { isDetailSection, isSkillSection } from '@/domain/editing/resumeSections';
import type {
  DetailSectionType,
  Section,
  SectionType,
  SkillSectionType,
} from '@/types/resume.types';

import type { Paragraph } from './documentLine';
import { type ParsedEntry, parseEntries } from './entries/parseEntries';
import { type SkillGroup, parseSkills } from './skills/parseSkills';
import type { ResumeDraft } from './resumeDraft';
import { collapseSpaces, convertCapitalsToTitleCase } from './textShape';

/** Paragraphs and the part of the resume that they belong in. */
export interface SectionContent {
  type: SectionType | 'summary';
  heading: string;
  paragraphs: readonly Paragraph[];
}

/** Sections with different headings, such as "Clinical Experience" and "Teaching Experience", stay apart. */
function findOrAddSection(
  { content }: ResumeDraft,
  type: SectionType,
  heading: string,
  createId: () => string,
): Section {
  const title = convertCapitalsToTitleCase(
    heading.replace(/\W{1,3}cont(?:inued|'?d|\.)\)?$/i, ''),
  ).replace(/\b(?:It|Ict|Hr)\b/, (acronym) => acronym.toUpperCase());
  const isDefaultTitle =
    !title || title.toLowerCase() === DEFAULT_SECTION_TITLES[type].toLowerCase();
  const existing = content.sections.find(
    (section) =>
      section.type === type &&
      ((isDefaultTitle && type !== 'custom') ||
        (section.title ?? '') === (isDefaultTitle ? '' : title)),
  );
  if (existing) return existing;
  const section = createSection(createId(), type);
  if (!isDefaultTitle) section.title = title;
  content.sections.push(section);
  content.sectionOrder.push(section.id);
  return section;
}

export function addNote(
  draft: ResumeDraft,
  heading: string,
  paragraphs: readonly Paragraph[],
  createId: () => string,
): void {
  const text = paragraphs.map((paragraph) => collapseSpaces(paragraph.text)).join('\n');
  if (heading || text)
    draft.notes.push({ id: createId(), heading, text, paragraphs: [...paragraphs] });
}

function listDoubtfulFields(
  { entry, isOrderDoubtful }: ParsedEntry,
  type: DetailSectionType,
): ('title' | 'org' | 'endDate')[] {
  if (type !== 'experience' && type !== 'education') return [];
  const endsBeforeStart =
    (entry.endDate ?? '9') < (entry.startDate ?? '').slice(0, entry.endDate?.length);
  return [
    ...(!entry.title || isOrderDoubtful ? (['title'] as const) : []),
    ...(!entry.org ? (['org'] as const) : []),
    ...(endsBeforeStart || (!entry.endDate && type === 'experience') ? (['endDate'] as const) : []),
  ];
}

function addEntries(
  draft: ResumeDraft,
  { type, heading, paragraphs }: SectionContent & { type: DetailSectionType },
  createId: () => string,
): void {
  const section = findOrAddSection(draft, type, heading, createId);
  if (!isDetailSection(section)) return;
  for (const parsed of parseEntries(paragraphs, type, createId)) {
    section.entries.push(parsed.entry);
    for (const field of listDoubtfulFields(parsed, type)) {
      draft.doubtfulPaths.push(
        formatFieldPath({ kind: 'entry', sectionId: section.id, entryId: parsed.entry.id, field }),
      );
    }
  }
}

function addSkillGroup(
  section: Section,
  { label, skills }: SkillGroup,
  isLabelKept: boolean,
  createId: () => string,
): void {
  for (const skill of skills) {
    if (isSkillSection(section))
      section.entries.push({
        id: createId(),
        ...skill,
        ...(isLabelKept && label && { group: label }),
      });
    else
      section.entries.push({
        ...createEntry(createId()),
        title: skill.level ? `${skill.name} (${skill.level})` : skill.name,
      });
  }
}

function addSkills(
  draft: ResumeDraft,
  { type, heading, paragraphs }: SectionContent & { type: SkillSectionType },
  createId: () => string,
): void {
  const { groups, remarks } = parseSkills(paragraphs, type);
  for (const group of groups) {
    const isOwnSection = group.type === type;
    const otherHeading = group.type === 'skills' ? '' : group.label;
    const section = findOrAddSection(
      draft,
      group.type,
      isOwnSection ? heading : otherHeading,
      createId,
    );
    addSkillGroup(section, group, isOwnSection || group.type === 'skills', createId);
  }
  addNote(draft, '', remarks, createId);
}

/** Parses `content` as its type and adds the result to `draft`. */
export function addSectionContent(
  draft: ResumeDraft,
  content: SectionContent,
  createId: () => string,
): void {
  const { type, paragraphs } = content;
  if (paragraphs.length === 0) return;
  if (type === 'summary') {
    const texts = paragraphs.map(({ text }) => collapseSpaces(text));
    draft.content.summary = [draft.content.summary, ...texts].filter(Boolean).join('\n');
  } else if (type === 'skills' || type === 'languages') {
    addSkills(draft, { ...content, type }, createId);
  } else {
    addEntries(draft, { ...content, type }, createId);
  }
}
