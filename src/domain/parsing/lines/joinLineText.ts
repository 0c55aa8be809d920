import { findUrl } from '../contactPatterns';
import { startsWithLowerCaseLetter } from '../textShape';

/** First halves that keep their hyphen when a line breaks after them. */
const COMPOUND_PREFIX_PATTERN =
  /^(?:self|cross|well|high|low|full|part|long|short|real|non|multi|end|first|third|year|data|user|in|on|off|open|front|back|large|small|fast|co|e|to|of|the)$/i;
/** Second halves that are words of their own in compounds. */
const COMPOUND_SUFFIX_PATTERN =
  /^(?:based|driven|facing|focused|oriented|level|time|term|scale|wide|up|to|end|led|free|friendly|making|solving|specific|related|critical|functional|winning|paced|year|person|bed|quality|party|site|house)\b/;
const WORD_PATTERN = /^\W?\p{L}+$/u;
const TRAILING_HYPHEN_PATTERN = /\p{L}-$/u;

/**
 * What joins `nextText` to a line that ends in `text`. A hyphen that only breaks a word is removed
 * when the document hyphenates, which browsers and Word do not do by default.
 */
export function joinLineText(
  text: string,
  nextText: string,
  isHyphenated: boolean,
): { removedLength: number; separator: string } {
  const tail = text.slice(-80);
  if (tail.endsWith('\u00ad')) return { removedLength: 1, separator: '' };
  const lastWord = tail.slice(tail.lastIndexOf(' ') + 1);
  if (/\S[/–—]$/.test(lastWord) || (findUrl(lastWord) && /[?=&_-]$/.test(lastWord)))
    return { removedLength: 0, separator: '' };
  if (!/\S-$/.test(lastWord)) return { removedLength: 0, separator: ' ' };
  if (/^(?:and|or) /.test(nextText)) return { removedLength: 0, separator: ' ' };

  const prefix = lastWord.slice(0, -1);
  const isBrokenWord =
    isHyphenated &&
    WORD_PATTERN.test(prefix) &&
    startsWithLowerCaseLetter(nextText) &&
    !COMPOUND_PREFIX_PATTERN.test(prefix) &&
    !COMPOUND_SUFFIX_PATTERN.test(nextText);
  return { removedLength: isBrokenWord ? 1 : 0, separator: '' };
}

/** Second halves that are no word, so the hyphen before them can only come from hyphenation. */
const WORD_ENDING_PATTERN =
  /^(?:\p{Ll}{0,4}(?:tions?|sions?|tional|ments?|ments)|[b-df-hj-np-tv-z]?(?:ing|ed|ers?|ity|ities|ive|ous|ally|ly|ance|ence|ent|ure|ures|ics?|ical|ized|ised|ated|ating|ates?)|ness|ble|ple|cess|ware|ogy|gies)(?!\p{L})/u;

/** True when some line of `texts` ends in a hyphen that breaks a word. */
export function usesHyphenation(texts: readonly string[]): boolean {
  return texts.some((text, index) => {
    const nextText = texts[index + 1] ?? '';
    return (
      text.endsWith('-') &&
      TRAILING_HYPHEN_PATTERN.test(text.slice(-3)) &&
      WORD_ENDING_PATTERN.test(nextText) &&
      !COMPOUND_SUFFIX_PATTERN.test(nextText)
    );
  });
}
