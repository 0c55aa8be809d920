const CJK_CHARACTERS = '\\u3040-\\u30FF\\u3400-\\u9FFF';
/** Digits and the letters of every other script. Punctuation, bullets and emoji are excluded. */
const WORD_START_CHARACTERS = '\\dA-Za-z\\u00C0-\\u00D6\\u00D8-\\u1FFF\\uAC00-\\uD7AF';

/** Chinese and Japanese have no spaces, so two characters count as one word. */
const WORD_PATTERN = new RegExp(
  `[${WORD_START_CHARACTERS}][^\\s${CJK_CHARACTERS}]*|[${CJK_CHARACTERS}]{1,2}`,
  'g',
);

export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}
