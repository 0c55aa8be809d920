import type { PostingZone } from '@/data/postings/postingHeadings';

import { tokenizeText, type Token } from '../tokenizeText';

import { findHeading, type Heading } from './findHeading';
import { findCues, hasCue, type CueSpan } from './postingCues';
import { splitPostingLines } from './splitPostingLines';

export interface PostingSentence {
  /** The line that holds the sentence. The offsets of `tokens` refer to it. */
  line: string;
  tokens: Token[];
  cues: CueSpan[];
  zone: PostingZone;
  /** The sentence is in capitals or title case, so its capitals mark no names. */
  isCapitalized: boolean;
  /** The sentence is in capitals, so they mark no acronyms either. */
  isUpperCase: boolean;
}

const MIN_CAPITALIZED_WORD_COUNT = 2;
const ENDS_WITH_COLON = /^\s*:/;

export function isIgnoredZone(zone: PostingZone): boolean {
  return zone === 'company' || zone === 'benefits' || zone === 'details';
}

function splitSentences(tokens: readonly Token[]): Token[][] {
  const sentences: Token[][] = [];
  for (const token of tokens) {
    if (token.separator === 'stop') sentences.push([token]);
    else sentences[sentences.length - 1]?.push(token);
  }
  return sentences;
}

function getSentenceText(line: string, tokens: readonly Token[]): string {
  const end = tokens[tokens.length - 1]?.end ?? 0;
  const punctuation = ENDS_WITH_COLON.test(line.slice(end, end + 2)) ? ':' : (line[end] ?? '');
  return line.slice(tokens[0]?.start, end) + punctuation;
}

function isCapitalized(tokens: readonly Token[]): boolean {
  const isLongWord = ({ text }: Token): boolean => text.length > 3;
  return (
    !tokens.some((token) => token.text === token.word && isLongWord(token)) &&
    tokens.filter(isLongWord).length >= MIN_CAPITALIZED_WORD_COUNT
  );
}

/** The zone of the section after `heading`. A label such as "Salary:" does not end a section. */
function getSectionZone(heading: Heading, currentZone: PostingZone): PostingZone {
  if (!heading.zone)
    return currentZone === 'company' && !heading.isInline ? 'overview' : currentZone;
  if (!heading.isInline) return heading.zone;
  if (currentZone === 'preferred' && heading.tokenCount <= 1) return currentZone;
  return isIgnoredZone(heading.zone) || heading.zone === 'preferred' ? currentZone : heading.zone;
}

/** A sentence's own words overrule its section: benefits and legal text turn up anywhere. */
function getSentenceZone(cues: readonly CueSpan[], sectionZone: PostingZone): PostingZone {
  const asksForSkills = hasCue(cues, 'skillList');
  if (hasCue(cues, 'boilerplate') && !(asksForSkills && !isIgnoredZone(sectionZone))) {
    return 'benefits';
  }
  if (hasCue(cues, 'role')) {
    if (sectionZone === 'benefits') return asksForSkills ? 'overview' : sectionZone;
    return isIgnoredZone(sectionZone) ? 'overview' : sectionZone;
  }
  return sectionZone === 'overview' && hasCue(cues, 'company') ? 'company' : sectionZone;
}

/** Splits a posting into sentences and gives each its zone. Headings are left out. */
export function splitPosting(description: string): PostingSentence[] {
  const sentences: PostingSentence[] = [];
  let sectionZone: PostingZone = 'overview';
  for (const line of splitPostingLines(description)) {
    const tokenLists = splitSentences(tokenizeText(line));
    let labelZone: PostingZone | undefined;
    for (const allTokens of tokenLists) {
      const text = getSentenceText(line, allTokens);
      const heading = findHeading(text, allTokens, tokenLists.length === 1);
      if (heading) {
        sectionZone = getSectionZone(heading, sectionZone);
        const keepsPreferred = sectionZone === 'preferred' && heading.zone === 'requirements';
        labelZone = keepsPreferred ? undefined : heading.zone;
      }
      const tokens = heading ? allTokens.slice(heading.tokenCount) : allTokens;
      if (tokens.length === 0) continue;
      const cues = findCues(tokens);
      const zone = getSentenceZone(cues, labelZone ?? sectionZone);
      // The blurb or the list of facts often runs into the job's description without a heading.
      if (zone === 'overview' && sectionZone !== 'benefits' && isIgnoredZone(sectionZone)) {
        sectionZone = zone;
      }
      sentences.push({
        line,
        tokens,
        cues,
        zone,
        isCapitalized: isCapitalized(tokens),
        isUpperCase: !/[a-z]/.test(text),
      });
    }
  }
  return sentences;
}
