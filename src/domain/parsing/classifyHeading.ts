import {
  HEADING_MODIFIERS,
  HEADING_NOUNS,
  HEADING_PHRASES,
  type HeadingType,
} from '@/data/parsing/headingWords';

import { memoizeByText } from './memoizeByText';
import { createFoldedWordSet, listWords } from './textShape';

export interface HeadingMatch {
  type: HeadingType;
  /** Every word is heading vocabulary. "Culinary Experience" has a type but is not exact. */
  isExact: boolean;
}

export const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_WORD_COUNT = 6;

function createTypeIndex(
  lists: Record<HeadingType, string>,
  separator: string,
): ReadonlyMap<string, HeadingType> {
  return new Map(
    (Object.keys(lists) as HeadingType[]).flatMap((type) =>
      lists[type].split(separator).map((text) => [listWords(text).join(''), type] as const),
    ),
  );
}

const PHRASE_TYPES = createTypeIndex(HEADING_PHRASES, ',');
const NOUN_TYPES = createTypeIndex(HEADING_NOUNS, ' ');
const MODIFIERS = createFoldedWordSet(HEADING_MODIFIERS);

function isHeadingWord(word: string): boolean {
  return NOUN_TYPES.has(word) || MODIFIERS.has(word);
}

/** Splits letters that lost their word breaks, as in "WORKEXPERIENCE", into heading words. */
export function splitIntoHeadingWords(letters: string): string[] | null {
  const splits: (string[] | undefined)[] = [[]];
  for (let end = 1; end <= letters.length; end += 1) {
    for (let start = 0; start < end && !splits[end]; start += 1) {
      const prefix = splits[start];
      const word = letters.slice(start, end);
      if (prefix && (word === '&' || isHeadingWord(word.toLowerCase()))) {
        splits[end] = [...prefix, word];
      }
    }
  }
  return splits[letters.length] ?? null;
}

/** The first noun decides, except in headings such as "Volunteer Experience" and "Languages & Tools". */
function chooseType(types: HeadingType[], words: readonly string[]): HeadingType | undefined {
  const [firstType] = types;
  if (firstType === 'experience' && words.length === 2)
    return types[1] === 'summary' ? 'summary' : firstType;
  if (
    firstType === 'languages' &&
    words.some((word) => /^(?:programming|frameworks)$/.test(word))
  ) {
    return 'skills';
  }
  if (types.includes('skills') && firstType !== 'education' && firstType !== 'experience') {
    return words[words.length - 1] === 'experience' ? 'experience' : 'skills';
  }
  if (firstType === 'custom') return types.find((type) => type !== 'custom') ?? 'custom';
  return firstType;
}

/** Classifies `text` by its words alone. Whether a line is a heading also depends on its style. */
export const classifyHeading = memoizeByText((text): HeadingMatch | null => {
  if (text.length > MAX_HEADING_LENGTH) return null;
  const words = listWords(text.replace(/^\d{1,2}[.)]?\s/, ''));
  if (words.length > MAX_HEADING_WORD_COUNT) return null;
  const letters = words.join('');
  if (/\d/.test(letters)) return null;
  const phraseType = PHRASE_TYPES.get(letters);
  if (phraseType) return { type: phraseType, isExact: true };

  const types = words.map((word) => NOUN_TYPES.get(word)).filter((type) => type !== undefined);
  const type = chooseType(types, words);
  return type ? { type, isExact: words.every(isHeadingWord) } : null;
});

/** True for an exact heading, and for a part of one such as "Professional". */
export function hasOnlyHeadingWords(text: string): boolean {
  const words = listWords(text);
  return words.length > 0 && (words.every(isHeadingWord) || PHRASE_TYPES.has(words.join('')));
}

export function isReferencesHeading(heading: string): boolean {
  return /\brefere(?:nce|e)s?\b/i.test(heading);
}
