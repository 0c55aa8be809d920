import { memoizeShortText } from '@/utils/memoizeShortText';

import { findChunkEnd } from './findChunkEnd';
import { normalizeWord } from './normalizeWord';

/** The strongest punctuation between a token and the one before it. `stop` starts a sentence. */
export type Separator =
  'space' | 'hyphen' | 'slash' | 'comma' | 'open' | 'close' | 'colon' | 'stop';

export interface Token {
  /** The characters as written. */
  text: string;
  /** `text` in lower case, without accents, apostrophes and inner full stops. */
  word: string;
  /** `word` in the singular and with American spelling. Equal keys are the same word. */
  key: string;
  start: number;
  end: number;
  separator: Separator;
}

/**
 * Letters and digits, joined by an apostrophe, an ampersand or a full stop ("Node.js", "P&L"), with
 * the signs of "C++", "C#", ".NET", "510(k)" and the licence class "C+E". A full stop before a
 * capitalized word ends a sentence.
 */
const TOKEN =
  /\d{3}\([a-zA-Z]\)(?:\(\d\))?|[B-D]1?\+E\b|(?:\.(?=net\b|NET\b|Net\b))?[\da-zA-Z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u1FFF\u3040-\uD7FF]+(?:(?:['’&]|\.(?![A-Z][a-z]))[\da-zA-Z\u00C0-\u024F]+)*(?:\+\+|[+#](?![a-zA-Z]))?|&/g;
/** "RNs" is a plural, whereas the three letters of "AWS" and "gas" are not. */
const SHORT_PLURAL = /^[A-Z]{2}s$/;
const SENTENCE_MARKS = /[.!?•●▪■◦·]/g;
const SPACE_CODE = 0x20;
const SPECIAL_CHARACTER = /[^\da-z]/;
/** The full stop after "e.g", "B.S" or "incl" ends no sentence. */
const ABBREVIATION = /^(?:(?:[a-z]{1,2}\.)+[a-z]|eg|ie|vs|incl|approx|min|sr|jr|st)$/i;

/** A token of a chunk. `start` and `end` are relative to the chunk. */
type ChunkToken = Omit<Token, 'separator'>;

function simplifyWord(lowerCaseText: string): string {
  if (!SPECIAL_CHARACTER.test(lowerCaseText) || lowerCaseText === '.net') return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’.()]/g, '')
    .replace('&', 'and');
}

const classifyGap = memoizeShortText((gap): Separator => {
  if (/^[-‐‑]$/.test(gap)) return 'hyphen';
  if (gap.includes('\n') || gap.search(SENTENCE_MARKS) >= 0) return 'stop';
  if (/[([]/.test(gap)) return 'open';
  if (gap.includes(':')) return 'colon';
  if (/[,;|]/.test(gap)) return 'comma';
  if (/[)\]]/.test(gap)) return 'close';
  if (gap.includes('/')) return 'slash';
  return /[-–—+]/.test(gap) ? 'comma' : 'space';
});

function classifySeparator(text: string, previous: Token | undefined, start: number): Separator {
  if (!previous) return 'stop';
  if (start === previous.end + 1 && text.charCodeAt(previous.end) === SPACE_CODE) return 'space';
  const gap = text.slice(previous.end, start);
  const separator = classifyGap(gap);
  return separator === 'stop' && ABBREVIATION.test(previous.text)
    ? classifyGap(gap.replace(SENTENCE_MARKS, ' '))
    : separator;
}

const tokenizeChunk = memoizeShortText((chunk): ChunkToken[] => {
  let end = 0;
  return (chunk.match(TOKEN) ?? []).map((text) => {
    const start = chunk.indexOf(text, end);
    const word = simplifyWord(text.toLowerCase());
    const isShortPlural = text.length === 3 && SHORT_PLURAL.test(text);
    end = start + text.length;
    return { text, word, key: isShortPlural ? word.slice(0, -1) : normalizeWord(word), start, end };
  });
});

/** Call after tokenizing many words that will not recur: they make every later lookup slower. */
export function clearTokenCache(): void {
  tokenizeChunk.clearCache();
}

/** Splits `text` into words. "C++", "C#", ".NET", "Node.js" and "R&D" are one token each. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let previous: Token | undefined;
  for (let chunkStart = 0; chunkStart < text.length;) {
    const chunkEnd = findChunkEnd(text, chunkStart);
    for (const chunkToken of tokenizeChunk(text.slice(chunkStart, chunkEnd))) {
      const start = chunkStart + chunkToken.start;
      previous = {
        text: chunkToken.text,
        word: chunkToken.word,
        key: chunkToken.key,
        start,
        end: chunkStart + chunkToken.end,
        separator: classifySeparator(text, previous, start),
      };
      tokens.push(previous);
    }
    chunkStart = chunkEnd + 1;
  }
  return tokens;
}
