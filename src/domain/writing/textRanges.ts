import { NUMBER_WORDS } from '@/data/writing/functionWords';

import { isPunctuation, splitWords } from './splitWords';

export interface TextRange {
  start: number;
  end: number;
}

const NUMBER_PATTERN = new RegExp(
  `[$£€]?\\d+(?:[.,]\\d+)*(?:%|[kmx]\\b)?|\\b(?:${NUMBER_WORDS.slice(2).join('|')}|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|\\w{3,5}teen|(?:dozen|hundred|thousand|million|billion)s?|doubled|tripled|halved)\\b`,
  'gi',
);

function normalizeNumber(number: string): string {
  const wordValue = NUMBER_WORDS.indexOf(number.toLowerCase());
  return wordValue >= 0 ? String(wordValue) : number.toLowerCase().replace(/,/g, '');
}

function isListNumber(text: string, index: number): boolean {
  return (
    (index === 0 || text[index - 1] === '\n') && /^\d\d?[.)] /.test(text.slice(index, index + 4))
  );
}

/** The numbers in `text` that `sourceText` lacks. "Five" equals "5"; "5%" and "$5" differ from it. */
export function findUnsupportedNumbers(text: string, sourceText: string): TextRange[] {
  const sourceNumbers = new Set(sourceText.match(NUMBER_PATTERN)?.map(normalizeNumber));
  return Array.from(text.matchAll(NUMBER_PATTERN))
    .filter((match) => !isListNumber(text, match.index))
    .filter(([number]) => !sourceNumbers.has(normalizeNumber(number)))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}

/** The runs of words in `text` that `otherText` lacks. Each word is paired at most once. */
export function findChangedRanges(text: string, otherText: string): TextRange[] {
  const remainingCounts = new Map<string, number>();
  for (const word of splitWords(otherText)) {
    remainingCounts.set(word.text, (remainingCounts.get(word.text) ?? 0) + 1);
  }
  const ranges: TextRange[] = [];
  // Edits gather at the start of a bullet, so words are paired from its end.
  for (const { text: word, start, end } of splitWords(text).reverse()) {
    const remainingCount = remainingCounts.get(word) ?? 0;
    remainingCounts.set(word, remainingCount - 1);
    if (remainingCount > 0 || isPunctuation(word)) continue;
    const nextRange = ranges[ranges.length - 1];
    if (nextRange?.start === end + 1) nextRange.start = start;
    else ranges.push({ start, end });
  }
  return ranges.reverse();
}
