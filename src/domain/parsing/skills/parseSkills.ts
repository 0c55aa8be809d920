import type { SkillSectionType } from '@/types/resume.types';

import { classifyHeading } from '../classifyHeading';
import { type Paragraph, hasSameStyle } from '../documentLine';
import { splitAtWhitespace, splitIntoRuns, trimSeparators } from '../textShape';
import { flattenLanguageGrid } from './flattenLanguageGrid';
import {
  type Skill,
  isLevel,
  isSpokenLanguage,
  mentionsSpokenLanguage,
  parseSkill,
} from './parseSkill';
import { isSkillSentence, isSkillTableRow, splitSkillLine } from './splitSkillLine';

/** One line of a skills section. */
export interface SkillGroup {
  label: string;
  /** The section that the line belongs in, such as `languages` for "Languages: French, Urdu". */
  type: SkillSectionType | 'certifications' | 'awards' | 'custom';
  skills: Skill[];
}

export interface ParsedSkills {
  groups: SkillGroup[];
  /** Remarks below a list, which are not skills. */
  remarks: Paragraph[];
}

const RATING_PATTERN = /[●○◐★☆■□▪▫◼◻⬤◯█░▰▱•]{2,}|(?:[●○★☆■□] ){2,9}[●○★☆■□]/g;
const LIST_SEPARATOR_PATTERN = /[,\t·•|]/;
const MIN_WRAPPED_LIST_LENGTH = 60;
const MAX_GROUP_HEADING_WORD_COUNT = 5;

function getGroupType(
  label: string,
  items: readonly string[],
  sectionType: SkillSectionType,
): SkillGroup['type'] {
  const heading = classifyHeading(label);
  const languageCount = items.filter(mentionsSpokenLanguage).length;
  if (sectionType === 'languages')
    return languageCount === 0 && label !== '' && heading?.type !== 'languages'
      ? 'skills'
      : 'languages';
  if (heading?.type === 'languages' && languageCount > items.length / 2) return 'languages';
  if (
    items.every((item) => isLevel(item) || isSpokenLanguage(parseSkill(item, 'languages').name)) &&
    languageCount > 0
  )
    return 'languages';
  if (!heading?.isExact) return 'skills';
  if (heading.type === 'certifications' || heading.type === 'awards') return heading.type;
  return /interests|hobbies/i.test(label) ? 'custom' : 'skills';
}

/** Plain text does not show where it wrapped, but a lone item below a long list is the end of that list. */
function isListRemainder(paragraph: Paragraph, previous: Paragraph, isLast: boolean): boolean {
  const { text } = previous;
  if (paragraph.isListItem || /[:\t]/.test(paragraph.text) || !hasSameStyle(paragraph, previous))
    return false;
  if (text.lastIndexOf('(') > text.lastIndexOf(')')) return true;
  const isLongList =
    text.length >= MIN_WRAPPED_LIST_LENGTH && text.includes(',') && !text.endsWith('.');
  return isLongList && isLast && paragraph.spaceBefore === 1 && !paragraph.text.includes(',');
}

function joinSkillLists(paragraphs: readonly Paragraph[]): Paragraph[] {
  const unrated = paragraphs
    .map((paragraph) => ({
      ...paragraph,
      text: paragraph.text
        .replace(RATING_PATTERN, '\t')
        .replace(/ ?\t[\t ]*/g, '\t')
        .trim(),
    }))
    .filter(({ text }) => trimSeparators(text));
  const followers = new Map(unrated.map((paragraph, index) => [paragraph, unrated[index + 1]]));
  const endsGroup = (paragraph: Paragraph): boolean =>
    followers.get(paragraph)?.text.includes(':') ?? true;
  return splitIntoRuns(
    unrated,
    (paragraph, previous) => !isListRemainder(paragraph, previous, endsGroup(paragraph)),
  ).map((run) => ({ ...run[0], text: run.map(({ text }) => text).join(' ') }));
}

/** True for a line such as "Databases" that stands above its skills, in another style or above a list. */
function isGroupHeading(
  paragraph: Paragraph,
  next: Paragraph | undefined,
  expectsHeadings: boolean,
): boolean {
  const { text, left, size } = paragraph;
  if (
    !next ||
    next.text.split('\t').every(isLevel) ||
    (text.length < MIN_WRAPPED_LIST_LENGTH && isSpokenLanguage(parseSkill(text, 'languages').name))
  )
    return false;
  if (/^[^:]{1,45}:$/.test(text)) return true;
  if (/[,\t·•|:]/.test(text) || splitAtWhitespace(text).length > MAX_GROUP_HEADING_WORD_COUNT)
    return false;
  if (paragraph.isListItem)
    return next.isListItem && next.left > left + 3 && next.left < left + size * 5;
  const isAboveList = LIST_SEPARATOR_PATTERN.test(next.text) && !next.text.includes(':');
  if (next.isListItem || (isAboveList && classifyHeading(text))) return true;
  const hasOwnStyle = !hasSameStyle(paragraph, next);
  return hasOwnStyle && (expectsHeadings || isAboveList) && !isSkillSentence(next.text);
}

/** Gives a row of levels to the row of skills above it. Returns false when `text` is no such row. */
function assignLevels(text: string, skills: readonly Skill[]): boolean {
  const levels = text.split('\t');
  const ratedSkills = skills.slice(-levels.length);
  if (
    text.endsWith(':') ||
    !levels.every(isLevel) ||
    ratedSkills.length < levels.length ||
    ratedSkills.some(({ level }) => level)
  )
    return false;
  ratedSkills.forEach((skill, index) => {
    skill.level = levels[index];
  });
  return true;
}

function parseItems(items: readonly string[], type: SkillGroup['type']): Skill[] {
  const skills: Skill[] = [];
  for (const item of items) {
    const isSkillName = type === 'skills' && /^(?:bi|tri|multi)lingual$/i.test(item);
    if (isSkillName || !assignLevels(item, skills)) skills.push(parseSkill(item, type));
  }
  return skills;
}

/** Reads a skills or languages section. */
export function parseSkills(
  sectionParagraphs: readonly Paragraph[],
  sectionType: SkillSectionType,
): ParsedSkills {
  const paragraphs = joinSkillLists(
    sectionType === 'languages' ? flattenLanguageGrid(sectionParagraphs) : sectionParagraphs,
  );
  const isTable = paragraphs.some(isSkillTableRow);
  const groups: SkillGroup[] = [];
  const remarks: Paragraph[] = [];
  /** The group heading above the current line. Unused until a skill takes it as its label. */
  let heading: { paragraph: Paragraph; isUsed: boolean } | undefined;
  for (const [index, paragraph] of paragraphs.entries()) {
    if (assignLevels(paragraph.text, groups[groups.length - 1]?.skills ?? [])) continue;
    const matchesHeading =
      !heading || (heading.isUsed && hasSameStyle(heading.paragraph, paragraph));
    const next = paragraphs[index + 1];
    if (
      matchesHeading &&
      isGroupHeading(paragraph, next, index === 0 || heading !== undefined) &&
      next &&
      !splitSkillLine(next, isTable).label
    ) {
      heading = { paragraph, isUsed: false };
      continue;
    }
    const line = splitSkillLine(paragraph, isTable);
    const isRemark =
      !next &&
      !line.label &&
      !paragraph.isListItem &&
      paragraph.text.endsWith('.') &&
      isSkillSentence(paragraph.text);
    if (isRemark && heading?.isUsed !== false && groups[0] && groups[0].skills.length > 1) {
      remarks.push(paragraph);
      continue;
    }
    const hasOwnLabel = line.label !== '' && line.items.length > 0;
    const label = hasOwnLabel ? line.label : trimSeparators(heading?.paragraph.text ?? '');
    const items = line.items.length > 0 ? line.items : [line.label];
    const type = getGroupType(label, items, sectionType);
    groups.push({ label, type, skills: parseItems(items, type) });
    if (heading) heading.isUsed = true;
  }
  return { groups, remarks };
}
