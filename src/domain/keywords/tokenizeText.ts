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
 * the signs of "C++", "C#", ".NET" and "510(k)". A full stop before a capitalized word ends a
 * sentence.
 */
const TOKEN =
  /\d{3}\([a-zA-Z]\)(?:\(\d\))?|(?:\.(?=net\b|NET\b|Net\b))?[\da-zA-Z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u1FFF\u3040-\uD7FF]+(?:(?:['’&]|\.(?![A-Z][a-z]))[\da-zA-Z\u00C0-\u024F]+)*(?:\+\+|[+#](?![a-zA-Z]))?|&/g;
/** "RNs" is a plural, whereas the three letters of "AWS" and "gas" are not. */
const SHORT_PLURAL = /^[A-Z]{2}s$/;
const MAX_VOCABULARY_SIZE = 20_000;
const SPECIAL_CHARACTER = /[^\da-z]/;
/** The full stop after "e.g", "B.S" or "incl" ends no sentence. */
const ABBREVIATION = /^(?:(?:[a-z]{1,2}\.)+[a-z]|eg|ie|vs|incl|approx|min|sr|jr|st)$/i;

type WordForms = Pick<Token, 'word' | 'key'>;

/** Most words of a text have been seen before, so each distinct word is normalized once. */
const formsByText = new Map<string, WordForms>();

function simplifyWord(lowerCaseText: string): string {
  if (!SPECIAL_CHARACTER.test(lowerCaseText) || lowerCaseText === '.net') return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’.()]/g, '')
    .replace('&', 'and');
}

function classifySeparator(gap: string, previousText: string): Separator {
  if (gap === '') return 'space';
  if (gap === ', ') return 'comma';
  if (/^[-‐‑]$/.test(gap)) return 'hyphen';
  if (gap.includes('\n')) return 'stop';
  if (/[.!?•●▪■◦·]/.test(gap) && !ABBREVIATION.test(previousText)) return 'stop';
  if (/[([]/.test(gap)) return 'open';
  if (gap.includes(':')) return 'colon';
  if (/[,;|]/.test(gap)) return 'comma';
  if (/[)\]]/.test(gap)) return 'close';
  if (gap.includes('/')) return 'slash';
  return /[-–—+]/.test(gap) ? 'comma' : 'space';
}

function getWordForms(text: string): WordForms {
  const knownForms = formsByText.get(text);
  if (knownForms) return knownForms;
  const word = simplifyWord(text.toLowerCase());
  const forms = { word, key: SHORT_PLURAL.test(text) ? word.slice(0, -1) : normalizeWord(word) };
  if (formsByText.size >= MAX_VOCABULARY_SIZE) formsByText.clear();
  formsByText.set(text, forms);
  return forms;
}

/** Splits `text` into words. "C++", "C#", ".NET", "Node.js" and "R&D" are one token each. */
export function tokenizeText(text: string): Token[] {
  const tokenTexts = text.match(TOKEN) ?? [];
  const tokens: Token[] = [];
  let end = 0;
  for (let index = 0; index < tokenTexts.length; index++) {
    const tokenText = tokenTexts[index] ?? '';
    const start = text.indexOf(tokenText, end);
    let separator: Separator = 'space';
    if (index === 0) separator = 'stop';
    else if (start !== end + 1 || text[end] !== ' ') {
      separator = classifySeparator(text.slice(end, start), tokenTexts[index - 1] ?? '');
    }
    const { word, key } = getWordForms(tokenText);
    end = start + tokenText.length;
    tokens.push({ text: tokenText, word, key, start, end, separator });
  }
  return tokens;
}
