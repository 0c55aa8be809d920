import type { PostingZone } from '@/data/postings/postingHeadings';

import { tokenizeText, type Token } from '../tokenizeText';

import { findHeading } from './findHeading';
import { findCues, hasCue, type CueSpan } from './postingCues';
import { getSectionZone, getSentenceZone } from './postingZones';
import { splitPostingLines } from './splitPostingLines';

export interface PostingSentence {
  /** The line that holds the sentence. The offsets of `tokens` refer to it. */
  line: string;
  tokens: Token[];
  cues: CueSpan[];
  zone: PostingZone;
  /** In title case a capital marks no name, and in upper case no acronym either. */
  letterCase: 'sentence' | 'title' | 'upper';
}

const BULLET = /^[-–—•●▪■◦·*+>]/;
const FIRST_PERSON_WORDS = new Set(['we', 'weve', 'our', 'us']);
const MIN_CONTENT_WORD_LENGTH = 4;
/** Text without full stops is cut, at a comma if possible, which keeps the time linear. */
const MAX_SENTENCE_LENGTH = 160;

function splitSentences(tokens: readonly Token[]): Token[][] {
  const sentences: Token[][] = [];
  let sentence: Token[] = [];
  for (const token of tokens) {
    const maxLength = token.separator === 'comma' ? MAX_SENTENCE_LENGTH / 2 : MAX_SENTENCE_LENGTH;
    if (token.separator === 'stop' || sentence.length >= maxLength) {
      sentence = [];
      sentences.push(sentence);
    }
    sentence.push(token);
  }
  return sentences;
}

/** The text of `tokens` with the punctuation mark after it. */
function getSentenceText(line: string, tokens: readonly Token[]): string {
  const end = tokens[tokens.length - 1]?.end ?? 0;
  const following = line.slice(end, end + 2);
  return line.slice(tokens[0]?.start, end) + (following.includes(':') ? ':' : following.charAt(0));
}

function getLetterCase(
  sentenceText: string,
  tokens: readonly Token[],
): PostingSentence['letterCase'] {
  if (
    tokens.some(
      ({ text, word }) => text === word && word.length >= MIN_CONTENT_WORD_LENGTH && word >= 'a',
    )
  ) {
    return 'sentence';
  }
  return /[a-z]/.test(sentenceText) ? 'title' : 'upper';
}

function isInJobSection({ zone }: PostingSentence): boolean {
  return zone === 'duties' || zone === 'requirements';
}

/**
 * What a posting with sections says about "us" before it turns to the job is its blurb. A text that
 * never turns to the job, such as a note of two lines, has no blurb.
 */
function markBlurb(sentences: PostingSentence[]): PostingSentence[] {
  const jobStartIndex = sentences.findIndex(
    (sentence) => isInJobSection(sentence) || hasCue(sentence.cues, 'role'),
  );
  if (jobStartIndex < 0) {
    return sentences.map((sentence) =>
      hasCue(sentence.cues, 'company') && !hasCue(sentence.cues, 'boilerplate')
        ? { ...sentence, zone: 'overview' }
        : sentence,
    );
  }
  if (!sentences.some(isInJobSection)) return sentences;
  const blurbLines = new Set(
    sentences
      .slice(0, jobStartIndex)
      .filter(
        ({ zone, tokens }) =>
          zone === 'company' || tokens.some(({ word }) => FIRST_PERSON_WORDS.has(word)),
      )
      .map(({ line }) => line),
  );
  return sentences.map((sentence, index) =>
    index < jobStartIndex && blurbLines.has(sentence.line)
      ? { ...sentence, zone: 'company' }
      : sentence,
  );
}

/** Splits a posting into sentences and gives each its zone. Headings are left out. */
export function splitPosting(description: string): PostingSentence[] {
  const sentences: PostingSentence[] = [];
  let sectionZone: PostingZone = 'overview';
  for (const line of splitPostingLines(description)) {
    const tokenLists = splitSentences(tokenizeText(line));
    const standsAlone = tokenLists.length === 1 && !BULLET.test(line);
    let labelZone: PostingZone | undefined;
    for (const allTokens of tokenLists) {
      const text = getSentenceText(line, allTokens);
      const heading = findHeading(text, allTokens, standsAlone);
      if (heading) {
        sectionZone = getSectionZone(heading, sectionZone);
        labelZone = heading.zone === 'requirements' ? undefined : heading.zone;
      }
      const tokens = heading ? allTokens.slice(heading.tokenCount) : allTokens;
      if (tokens.length === 0) continue;
      const cues = findCues(tokens);
      const zone = getSentenceZone(tokens, cues, labelZone ?? sectionZone);
      // The blurb or the list of facts often runs into the job's description without a heading.
      if (zone === 'overview' && (sectionZone === 'company' || sectionZone === 'details'))
        sectionZone = zone;
      sentences.push({ line, tokens, cues, zone, letterCase: getLetterCase(text, tokens) });
    }
  }
  return markBlurb(sentences);
}
