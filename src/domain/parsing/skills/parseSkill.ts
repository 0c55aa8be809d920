import { LEVEL_WORDS, SPOKEN_LANGUAGES } from '@/data/parsing/languageNames';
import type { SectionType, SkillEntry } from '@/types/resume.types';

import { createFoldedWordSet, listWords, splitAtWhitespace } from '../textShape';

export type Skill = Omit<SkillEntry, 'id'>;

const LANGUAGES = createFoldedWordSet(SPOKEN_LANGUAGES);
const LEVELS = createFoldedWordSet(LEVEL_WORDS);
const NUMERIC_LEVEL_PATTERN =
  /^(?:\d{1,3} ?%|\d{1,2} ?\/ ?\d{1,2}|(?:less than )?\d{1,2}\+? (?:years?|yrs?))$/i;
/** Words of a level that are a skill when they stand alone. */
const SKILL_WORD_PATTERN = /^(?:business|speaker|working|level|or|full|very)$/i;
const MAX_LEVEL_LENGTH = 50;

export function isLevel(text: string): boolean {
  if (text.length > MAX_LEVEL_LENGTH) return false;
  const words = listWords(text);
  const hasOnlyLevelWords = words.length > 0 && words.every((word) => LEVELS.has(word));
  return (hasOnlyLevelWords && !SKILL_WORD_PATTERN.test(text)) || NUMERIC_LEVEL_PATTERN.test(text);
}

export function mentionsSpokenLanguage(text: string): boolean {
  return listWords(text).some((word) => LANGUAGES.has(word)) || /sign language/i.test(text);
}

/** True for "French" and "Mandarin Chinese", false for "French cuisine". */
export function isSpokenLanguage(name: string): boolean {
  const words = listWords(name);
  return (
    (words.length > 0 && words.every((word) => LANGUAGES.has(word))) || /sign language$/i.test(name)
  );
}

/** Reads "SQL (Advanced)", "SQL – Advanced" and "French B2". Any remark after a language is its level. */
export function parseSkill(text: string, type: SectionType): Skill {
  const isLanguage = type === 'languages';
  const match =
    /^([^()]{1,60}) \(([^()]+)\)$/.exec(text) ?? /^(.{1,60}?)(?: [–—-]|:) (.+)$/.exec(text);
  const [, name = '', level = ''] = match ?? [];
  if (match && (isLevel(level) || isLanguage)) return { name, level };

  const words = splitAtWhitespace(text);
  const levelIndex = words
    .slice(0, 4)
    .findIndex((_, index) => index > 0 && isLevel(words.slice(index).join(' ')));
  const hasBareLevel =
    levelIndex > 0 &&
    (isLanguage ||
      /^(?:expert|advanced|intermediate|beginner|\d+%)$/i.test(words[levelIndex] ?? ''));
  return hasBareLevel
    ? { name: words.slice(0, levelIndex).join(' '), level: words.slice(levelIndex).join(' ') }
    : { name: text };
}
