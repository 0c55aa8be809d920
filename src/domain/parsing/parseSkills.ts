import { LEVEL_WORDS, SPOKEN_LANGUAGES } from '@/data/parsing/languageNames';
import type { SkillEntry, SkillSectionType } from '@/types/resume.types';

import { classifyHeading } from './classifyHeading';
import { type Paragraph, getStyleKey } from './documentLine';
import { splitSkillList } from './splitSkillList';
import {
  collapseSpaces,
  createFoldedWordSet,
  isConnector,
  listWords,
  splitAtSpaces,
  trimSeparators,
} from './textShape';

export type Skill = Omit<SkillEntry, 'id'>;

/** One line of a skills section. */
export interface SkillGroup {
  label: string;
  /** The section that the line belongs in, such as `languages` for "Languages: French, Urdu". */
  type: SkillSectionType | 'certifications' | 'awards' | 'custom';
  skills: Skill[];
}

const LANGUAGES = createFoldedWordSet(SPOKEN_LANGUAGES);
const LEVELS = createFoldedWordSet(LEVEL_WORDS);
const RATING_PATTERN = /[●○◐★☆■□▪▫◼◻⬤◯█░▰▱•]{2}[●○◐★☆■□▪▫◼◻⬤◯█░▰▱•]*|(?:[●○★☆■□] ){2,9}[●○★☆■□]/g;
const NUMERIC_LEVEL_PATTERN = /^(?:\d{1,3} ?%|\d{1,2} ?\/ ?\d{1,2}|\d{1,2}\+? (?:years?|yrs?))$/i;
const SENTENCE_START_PATTERN =
  /^(?:also|i|able|ability|proficient|experienced?|familiar|skilled|knowledge|strong|excellent|good|solid|comfortable|capable|proven|extensive)\b/i;
const MIN_WRAPPED_LIST_LENGTH = 60;

function isLevel(text: string): boolean {
  const words = listWords(text);
  const isWordLevel =
    words.length > 0 &&
    words.every((word) => LEVELS.has(word)) &&
    !/^(?:business|professional|speaker|working)$/i.test(text);
  return isWordLevel || NUMERIC_LEVEL_PATTERN.test(text);
}

function isSpokenLanguage(text: string): boolean {
  return listWords(text).some((word) => LANGUAGES.has(word)) || /sign language/i.test(text);
}

/** Reads "SQL (Advanced)", "SQL – Advanced" and "French: B2". Any remark after a language is its level. */
function parseSkill(text: string, type: SkillGroup['type']): Skill {
  const match =
    /^([^()]{1,60}) \(([^()]+)\)$/.exec(text) ?? /^(.{1,60}?)(?: [–—-]|:) (.+)$/.exec(text);
  const [, name = '', level = ''] = match ?? [];
  if (match && (isLevel(level) || type === 'languages')) return { name, level };
  const [firstWord = '', ...otherWords] = splitAtSpaces(text);
  const isLanguageWithLevel =
    type === 'languages' && isSpokenLanguage(firstWord) && isLevel(otherWords.join(' '));
  return isLanguageWithLevel ? { name: firstWord, level: otherWords.join(' ') } : { name: text };
}

/** A sentence is one skill; its commas do not separate a list. */
function isSentence(text: string): boolean {
  const items = splitSkillList(text);
  const words = splitAtSpaces(items[0] ?? '');
  if (/[|•·;\t]/.test(text)) return false;
  return (
    /, (?:with|such as|including|able to|which|especially) /.test(text) ||
    (SENTENCE_START_PATTERN.test(text) && words.length >= 3 && words.some(isConnector)) ||
    (words.length >= 7 && !/\(/.test(items[0] ?? ''))
  );
}

function splitLabel({ text, leadLength }: Paragraph, isTable: boolean): [string, string] {
  const label = /^[^:\t]{1,45}(?=:(?:\s|$))/.exec(text)?.[0];
  if (label) return [label, text.slice(label.length + 1).trim()];
  const cells = text.split('\t');
  const dashLabel = /^[^,()\t]{1,35}(?= [–—-] [^,]+,)/.exec(text)?.[0];
  const isLeadLabel =
    leadLength > 0 && !/[,·•|(]/.test(text.slice(0, leadLength + 2)) && text.includes(',');
  const labelLength =
    isTable && cells.length === 2 && !cells[0]?.includes(',')
      ? (cells[0]?.length ?? 0)
      : (dashLabel?.length ?? (isLeadLabel ? leadLength : 0));
  return [
    text.slice(0, labelLength),
    labelLength > 0 ? trimSeparators(text.slice(labelLength)) : text,
  ];
}

function getGroupType(
  label: string,
  items: readonly string[],
  sectionType: SkillSectionType,
): SkillGroup['type'] {
  const heading = classifyHeading(label);
  const languageCount = items.filter(isSpokenLanguage).length;
  if (
    languageCount > items.length / 2 &&
    (label !== '' || languageCount === items.length) &&
    (heading?.type === 'languages' ||
      items.every(
        (item) =>
          isSpokenLanguage(item.split(' ')[0] ?? '') &&
          (item.split(' ').length === 1 || /[(:–-]/.test(item)),
      ))
  )
    return 'languages';
  if (sectionType === 'languages')
    return languageCount === 0 && /programming|tools|frameworks|software/i.test(label)
      ? 'skills'
      : 'languages';
  const isOtherSection =
    heading?.isExact &&
    (heading.type === 'certifications' ||
      heading.type === 'awards' ||
      /interests|hobbies/i.test(label));
  return isOtherSection &&
    (heading.type === 'certifications' || heading.type === 'awards' || heading.type === 'custom')
    ? heading.type
    : 'skills';
}

/** Plain text does not show where it wrapped, but one word below a long list is the end of that list. */
function joinWrappedItems(paragraphs: readonly Paragraph[]): Paragraph[] {
  const joined: Paragraph[] = [];
  paragraphs.forEach((paragraph, index) => {
    const previous = paragraphs[index - 1];
    const isRemainder =
      previous !== undefined &&
      previous.text.length >= MIN_WRAPPED_LIST_LENGTH &&
      previous.text.includes(',') &&
      !previous.text.endsWith('.') &&
      !paragraph.isListItem &&
      paragraph.spaceBefore === 1 &&
      getStyleKey(paragraph) === getStyleKey(previous) &&
      !/[:\t]/.test(paragraph.text) &&
      (previous.text.lastIndexOf('(') > previous.text.lastIndexOf(')') ||
        (!paragraph.text.includes(',') && !paragraphs[index + 1]?.text.includes(',')));
    const last = isRemainder ? joined.pop() : undefined;
    joined.push(last ? { ...last, text: `${last.text} ${paragraph.text}` } : paragraph);
  });
  return joined;
}

/** True for a line such as "Databases" that stands above its skills, in another style or above a list. */
function isGroupHeading(
  paragraph: Paragraph,
  next: Paragraph | undefined,
  type: SkillSectionType,
): boolean {
  if (
    !next ||
    type === 'languages' ||
    /[,\t·•|]/.test(paragraph.text) ||
    splitAtSpaces(paragraph.text).length > 5
  )
    return false;
  if (next.text.split('\t').every(isLevel) || /^[^:]{1,45}: /.test(next.text)) return false;
  if (paragraph.isListItem)
    return (
      next.isListItem &&
      next.left > paragraph.left + 3 &&
      next.left < paragraph.left + next.size * 5
    );
  return (
    next.isListItem ||
    (getStyleKey(paragraph) !== getStyleKey(next) &&
      (/[,\t·•|]/.test(next.text) || paragraph.face !== next.face) &&
      (paragraph.spaceBefore ?? Infinity) >= (next.spaceBefore ?? 0) - 0.3) ||
    (next.text.includes(',') && classifyHeading(paragraph.text) !== null)
  );
}

/** Reads a skills or languages section. Sentences outside a list are returned as `prose`. */
export function parseSkills(
  sectionParagraphs: readonly Paragraph[],
  type: SkillSectionType,
): { groups: SkillGroup[]; prose: Paragraph[] } {
  const paragraphs = joinWrappedItems(
    sectionParagraphs
      .map((paragraph) => ({
        ...paragraph,
        text: trimSeparators(
          paragraph.text.replace(RATING_PATTERN, '\t').replace(/:$/, ':\u0020\u200b'),
        ).replace(/ \u200b$/, ''),
      }))
      .filter(({ text }) => text),
  );
  const isTable = paragraphs.some(
    ({ text }) => /^[^\t,]+\t[^\t]*[,·•|]/.test(text) && text.split('\t').length === 2,
  );
  const groups: SkillGroup[] = [];
  const prose: Paragraph[] = [];
  let heading: Paragraph | null = null;
  for (const [index, paragraph] of paragraphs.entries()) {
    const previousSkills = groups[groups.length - 1]?.skills ?? [];
    const cells = paragraph.text.split(/\t+/);
    if (
      cells.every(isLevel) &&
      cells.length === previousSkills.length &&
      previousSkills.every(({ level }) => !level)
    ) {
      previousSkills.forEach((skill, cellIndex) =>
        Object.assign(skill, { level: cells[cellIndex] }),
      );
      continue;
    }
    const [ownLabel, listText] = splitLabel(paragraph, isTable);
    const isHeading: boolean =
      !ownLabel &&
      isGroupHeading(paragraph, paragraphs[index + 1], type) &&
      (!heading || getStyleKey(heading) === getStyleKey(paragraph)) &&
      heading !== paragraphs[index - 1];
    if (
      (!listText && paragraphs[index + 1] && !paragraphs[index + 1]?.text.includes(':')) ||
      isHeading
    ) {
      heading = paragraph;
      continue;
    }
    const isSingleSkill =
      ownLabel !== '' &&
      (!listText ||
        isLevel(listText) ||
        (isSpokenLanguage(ownLabel) &&
          splitAtSpaces(ownLabel).length <= 2 &&
          (type === 'languages' || !listText.includes(','))));
    if (
      !ownLabel &&
      !paragraph.isListItem &&
      isSentence(listText) &&
      listText.endsWith('.') &&
      groups.length > 0 &&
      !groups.some(({ skills }) => skills.some(({ name }) => isSentence(name)))
    ) {
      prose.push(paragraph);
      continue;
    }
    const label = isSingleSkill || !ownLabel ? trimSeparators(heading?.text ?? '') : ownLabel;
    const items = isSingleSkill
      ? [trimSeparators(collapseSpaces(`${ownLabel}: ${listText}`))]
      : isSentence(listText)
        ? [listText]
        : splitSkillList(listText);
    const groupType = getGroupType(label, items, type);
    const skills: Skill[] = [];
    for (const item of items) {
      const last = skills[skills.length - 1];
      if (last && !last.level && isLevel(item)) last.level = item;
      else skills.push(parseSkill(item, groupType));
    }
    groups.push({ label, type: groupType, skills });
  }
  return { groups, prose };
}
