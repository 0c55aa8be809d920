import { HEADING_PATTERNS, HEADING_WORDS, type PostingZone } from '@/data/postings/postingHeadings';
import { STOP_WORDS } from '@/data/stopWords';

import type { Token } from '../tokenizeText';

import { startsWithCapital } from './wordClasses';

export interface Heading {
  /** Undefined for a heading that says nothing about its section, such as "Accounting:". */
  zone: PostingZone | undefined;
  /** The number of tokens at the start of the sentence that hold no keyword. */
  tokenCount: number;
  /** The heading is a label with text after it: "Location: Leeds". */
  isInline: boolean;
}

const MAX_HEADING_LENGTH = 9;
const MAX_LABEL_LENGTH = 5;
const SECTION_NAME = /(?:Responsibilities|Duties|Qualifications|Requirements)$/;
/** A heading that lost its line break: "Key Responsibilities Prepare the monthly…". */
const RUN_IN_LABEL =
  /^(?:[A-Z][a-z]+ )?(?:Responsibilities|Duties|Qualifications)(?= [A-Z\d]\S* [a-z])/;
const OPEN_HEADING = /^(?:about|why|what|who|how|life at)\b/i;

function hasOnlyHeadingWords(tokens: readonly Token[]): boolean {
  return tokens.every(
    ({ word, key }) => HEADING_WORDS.has(word) || STOP_WORDS.has(word) || key === 'and',
  );
}

function readsAsHeading(text: string, tokens: readonly Token[]): boolean {
  return (
    hasOnlyHeadingWords(tokens) ||
    SECTION_NAME.test(text) ||
    (OPEN_HEADING.test(text) && !text.endsWith('.'))
  );
}

function isTitleCaseHeading(tokens: readonly Token[]): boolean {
  return tokens.length > 1 && tokens.every(startsWithCapital) && hasOnlyHeadingWords(tokens);
}

function createHeading(tokens: readonly Token[], isInline: boolean): Heading {
  const text = tokens.map(({ word }) => word).join(' ');
  const zone = HEADING_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  return { zone, tokenCount: zone && hasOnlyHeadingWords(tokens) ? tokens.length : 0, isInline };
}

/**
 * The heading that the sentence `text` is or starts with. `standsAlone` says that the sentence
 * is a whole line without a bullet.
 */
export function findHeading(
  text: string,
  tokens: readonly Token[],
  standsAlone: boolean,
): Heading | undefined {
  const labelLength = text.includes(':')
    ? tokens.findIndex((token) => token.separator === 'colon')
    : 0;
  if (labelLength > 0 && labelLength <= MAX_LABEL_LENGTH) {
    // "Offer negotiation: lead the…" is a duty with a label of its own.
    const label = tokens.slice(0, labelLength);
    return hasOnlyHeadingWords(label) || OPEN_HEADING.test(text)
      ? createHeading(label, true)
      : undefined;
  }
  const runInLabel = RUN_IN_LABEL.exec(text)?.[0];
  if (runInLabel) return createHeading(tokens.slice(0, runInLabel.split(' ').length), true);
  if (tokens.length > MAX_HEADING_LENGTH) return undefined;

  const isHeading =
    text.endsWith(':') || (standsAlone ? readsAsHeading(text, tokens) : isTitleCaseHeading(tokens));
  return isHeading ? createHeading(tokens, false) : undefined;
}
