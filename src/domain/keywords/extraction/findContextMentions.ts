import type { KeywordKind } from '@/types/keyword.types';

import type { TokenSpan } from '../phraseIndex';
import type { Token } from '../tokenizeText';

import { getSpanText, isProperName, type Mention, type MentionType } from './mention';
import { hasCue } from './postingCues';
import { splitNounPhrases } from './splitNounPhrases';
import type { PostingSentence } from './splitPosting';
import {
  getWordClass,
  isAdjective,
  isSkillNoun,
  startsWithCapital,
  type WordClass,
} from './wordClasses';

const MAX_PHRASE_LENGTH = 3;
const MAX_NAME_LENGTH = 5;
const MAX_TERM_CHARACTER_COUNT = 48;
const ACRONYM = /^[A-Z][A-Z\d&]{2,5}s?\+?$/;
/** A capital or digit after the first letter, as in "NetDocs", "eClinical" and "S4". */
const PRODUCT_NAME = /^[A-Za-z][a-z]*(?:[A-Z][a-z]|\d)/;
const COMMON_NOUN_ENDING = /(?:ing|ion|ment|ity|er|s)$/;
const CREDENTIAL_NOUN =
  /^(?:certification|certificate|certified|license|licensure|credential|card)$/;
const TOOL_NOUN = /^(?:software|equipment|machine|system|tool|platform)$/;

function isName(words: readonly Token[], sentence: PostingSentence): boolean {
  const first = words[0];
  if (!first) return false;

  const startsClause = first === sentence.tokens[0] || first.separator === 'colon';
  if (startsClause || sentence.letterCase === 'upper' || !words.every(startsWithCapital))
    return false;
  // A list of names has only capitalized words too: "Word, Outlook, Worldox".
  return (
    sentence.letterCase === 'sentence' ||
    hasCue(sentence.cues, 'skillList') ||
    (words.length === 1 && !COMMON_NOUN_ENDING.test(first.word))
  );
}

function classifyPhrase(
  words: readonly Token[],
  classes: readonly WordClass[],
  sentence: PostingSentence,
): MentionType | undefined {
  const last = words[words.length - 1];
  const lastClass = classes[classes.length - 1];
  const hasSpecificWord = words.some(
    (word, index) => classes[index] === 'specific' && !isSkillNoun(word),
  );
  if (!last || !hasSpecificWord || lastClass === 'people' || classes.includes('commonName')) {
    return undefined;
  }
  if (words.length === 1 && PRODUCT_NAME.test(last.text)) return 'productName';
  if (words.length <= MAX_NAME_LENGTH && isName(words, sentence)) return 'name';
  if (words.length > MAX_PHRASE_LENGTH || last.text.length <= 2) return undefined;
  if (words.length > 1 && isSkillNoun(last)) return 'skillPhrase';
  if (isAdjective(last) || (lastClass !== 'specific' && !TOOL_NOUN.test(last.key)))
    return undefined;
  if (words.length === 1) return 'word';
  // "Devising campaigns" is a duty, and "lapping machines" a tool.
  return words[0]?.word.endsWith('ing') && !TOOL_NOUN.test(last.key) ? undefined : 'phrase';
}

function inferKind(
  { tokens }: PostingSentence,
  { endIndex }: TokenSpan,
  type: MentionType,
): KeywordKind {
  const next = tokens[endIndex];
  const keys = [tokens[endIndex - 1]?.key ?? '', next?.separator === 'space' ? next.key : ''];
  if (keys.some((key) => CREDENTIAL_NOUN.test(key))) return 'credential';
  if (type === 'name' || type === 'productName' || keys.some((key) => TOOL_NOUN.test(key)))
    return 'tool';
  return type === 'skillPhrase' ? 'method' : 'domain';
}

/** A common noun loses the capitals of a sentence's start or a title, and keeps an acronym's. */
function formatSpelling(text: string, type: MentionType): string {
  if (isProperName(type)) return text;
  if (text === text.toUpperCase()) return text.toLowerCase();
  return text.replace(/\b[A-Z][a-z]+\b/g, (word) => word.toLowerCase());
}

function createContextMention(
  sentence: PostingSentence,
  span: TokenSpan,
  type: MentionType,
): Mention | undefined {
  const text = getSpanText(sentence, span).replace(/\s+/g, ' ');
  if (text.length > MAX_TERM_CHARACTER_COUNT) return undefined;
  return {
    startIndex: span.startIndex,
    endIndex: span.endIndex,
    sentence,
    type,
    spelling: formatSpelling(text, type),
    kind: inferKind(sentence, span, type),
    skill: undefined,
  };
}

/** A general skill may be one word of a longer term: "rail freight". */
function overlapsSkill(span: TokenSpan, skillMentions: readonly Mention[]): boolean {
  return skillMentions.some(({ type, startIndex, endIndex }) =>
    type === 'generalSkill'
      ? startIndex <= span.startIndex && endIndex >= span.endIndex
      : startIndex < span.endIndex && endIndex > span.startIndex,
  );
}

/** The mention in the noun phrase `span`: the whole phrase, or else an acronym inside it. */
function findMention(
  sentence: PostingSentence,
  span: TokenSpan,
  classes: readonly WordClass[],
  skillMentions: readonly Mention[],
): Mention | undefined {
  const words = sentence.tokens.slice(span.startIndex, span.endIndex);
  const wordClasses = classes.slice(span.startIndex, span.endIndex);
  const type = overlapsSkill(span, skillMentions)
    ? undefined
    : classifyPhrase(words, wordClasses, sentence);
  const acronymOffset = words.findIndex(
    (word, offset) =>
      wordClasses[offset] === 'specific' && startsWithCapital(word) && ACRONYM.test(word.text),
  );
  if (
    acronymOffset >= 0 &&
    sentence.letterCase !== 'upper' &&
    !(type === 'name' && words.length > 1)
  ) {
    const startIndex = span.startIndex + acronymOffset;
    const acronym = { startIndex, endIndex: startIndex + 1 };
    return overlapsSkill(acronym, skillMentions)
      ? undefined
      : createContextMention(sentence, acronym, 'acronym');
  }
  // One unknown word is a candidate only where skills are listed.
  if (type === 'word' && !hasCue(sentence.cues, 'skillList')) return undefined;
  const isProduct = type === 'name' && sentence.tokens[span.endIndex]?.text === 'software';
  return type && createContextMention(sentence, span, isProduct ? 'productName' : type);
}

/** The acronyms, names and noun phrases of `sentence` that the dictionary lacks. */
export function findContextMentions(
  sentence: PostingSentence,
  skillMentions: readonly Mention[],
): Mention[] {
  const classes = sentence.tokens.map(getWordClass);
  return splitNounPhrases(sentence.tokens, classes)
    .map((span) => findMention(sentence, span, classes, skillMentions))
    .filter((mention) => mention !== undefined);
}
