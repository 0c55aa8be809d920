import { HEADING_PATTERNS, HEADING_WORDS, type PostingZone } from '@/data/postings/postingHeadings';
import { STOP_WORDS } from '@/data/stopWords';

import type { Token } from '../tokenizeText';

export interface Heading {
  /** Undefined for a heading that says nothing about its section, such as "Accounting:". */
  zone: PostingZone | undefined;
  /** The number of tokens that hold no keyword. */
  tokenCount: number;
  /** The heading is a label with text after it: "Location: Leeds". */
  isInline: boolean;
}

const MAX_HEADING_LENGTH = 9;
const MAX_LABEL_LENGTH = 5;

function hasOnlyHeadingWords(tokens: readonly Token[]): boolean {
  return tokens.every(
    ({ word, key }) => HEADING_WORDS.has(word) || STOP_WORDS.has(word) || key === 'and',
  );
}

function classifyHeading(tokens: readonly Token[], isInline: boolean): Heading {
  const text = tokens.map(({ word }) => word).join(' ');
  const zone = HEADING_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  // "Benefits administration:" and "Budget and schedule control:" introduce duties.
  const isTopic =
    (zone === 'benefits' || zone === 'details') &&
    /administration|management|development|security|control|therapy|planning|support/.test(text);
  if (isTopic) return { zone: undefined, tokenCount: 0, isInline };
  return { zone, tokenCount: zone && hasOnlyHeadingWords(tokens) ? tokens.length : 0, isInline };
}

/** The heading that the sentence `text` is or starts with. `isWholeLine` allows one without a colon. */
export function findHeading(
  text: string,
  tokens: readonly Token[],
  isWholeLine: boolean,
): Heading | undefined {
  const labelLength = tokens.findIndex((token) => token.separator === 'colon');
  if (labelLength > 0 && labelLength <= MAX_LABEL_LENGTH) {
    return classifyHeading(tokens.slice(0, labelLength), true);
  }
  if (tokens.length > MAX_HEADING_LENGTH) return undefined;
  if (text.endsWith(':')) return classifyHeading(tokens, false);
  if (!isWholeLine) return undefined;

  const opensWithQuestionWord = /^(?:about|why|what|who|how|life at)\b/i.test(text);
  const isHeading = hasOnlyHeadingWords(tokens) || (opensWithQuestionWord && !text.endsWith('.'));
  return isHeading ? classifyHeading(tokens, false) : undefined;
}
