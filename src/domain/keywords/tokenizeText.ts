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
 * the signs of "C++", "C#" and ".NET". A full stop before a capitalized word ends a sentence.
 */
const TOKEN =
  /(?:\.(?=net\b|NET\b|Net\b))?[\da-zA-Z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u1FFF\u3040-\uD7FF]+(?:(?:['’&]|\.(?![A-Z][a-z]))[\da-zA-Z\u00C0-\u024F]+)*(?:\+\+|[+#](?![a-zA-Z]))?|&/g;
/** Matches in a text that may hold a token for `simplifyWord`. Most lines hold none. */
const SPECIAL_WORD = /['&\u00C0-\u024F’]|\.\w/;
const SPECIAL_CHARACTER = /[^\da-z]/;
/** The full stop after "e.g", "B.S" or "incl" ends no sentence. */
const ABBREVIATION = /^(?:(?:[a-z]{1,2}\.)+[a-z]|eg|ie|vs|incl|approx|min|sr|jr|st)$/i;

function simplifyWord(lowerCaseText: string): string {
  if (!SPECIAL_CHARACTER.test(lowerCaseText) || lowerCaseText === '.net') return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’.]/g, '')
    .replace('&', 'and');
}

/** "RNs" is a plural, whereas the three letters of "AWS" and "gas" are not. */
function isShortPlural(text: string): boolean {
  return text[2] === 's' && /^[A-Z]{2}/.test(text);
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

/** Splits `text` into words. "C++", "C#", ".NET", "Node.js" and "R&D" are one token each. */
export function tokenizeText(text: string): Token[] {
  const hasPlainWords = !SPECIAL_WORD.test(text);
  let end = 0;
  let previousText = '';
  return (text.match(TOKEN) ?? []).map((tokenText) => {
    const start = text.indexOf(tokenText, end);
    const followsSpace = start === end + 1 && text[end] === ' ';
    const separator =
      end === 0
        ? 'stop'
        : followsSpace
          ? 'space'
          : classifySeparator(text.slice(end, start), previousText);
    const word = hasPlainWords ? tokenText.toLowerCase() : simplifyWord(tokenText.toLowerCase());
    const key =
      tokenText.length === 3 && isShortPlural(tokenText) ? word.slice(0, -1) : normalizeWord(word);
    end = start + tokenText.length;
    previousText = tokenText;
    return { text: tokenText, word, key, start, end, separator };
  });
}
