import type { KeywordKind } from '@/types/keyword.types';

import type { TokenSpan } from '../phraseIndex';
import type { Skill } from '../skillDictionary';

import type { PostingSentence } from './splitPosting';

/** Why a span may be a keyword. */
export type MentionType =
  /** A dictionary spelling. */
  | 'skill'
  /** A dictionary spelling with its words apart: "manage budgets". */
  | 'rewordedSkill'
  /** A general dictionary spelling, or a name without its capitals: "training", "excel". */
  | 'generalSkill'
  | 'acronym'
  /** A word with a capital or digit inside it: "TimeSolv". */
  | 'productName'
  /** Capitalized words in the middle of a sentence. */
  | 'name'
  /** A noun phrase that ends like a skill: "tariff analysis". */
  | 'skillPhrase'
  | 'phrase'
  | 'word';

/** One occurrence of a possible keyword. */
export interface Mention extends TokenSpan {
  sentence: PostingSentence;
  type: MentionType;
  /** The form for the middle of a sentence. */
  spelling: string;
  kind: KeywordKind;
  /** Undefined for a term that was found from its context. */
  skill: Skill | undefined;
}

export function getSpanText({ line, tokens }: PostingSentence, span: TokenSpan): string {
  return line.slice(tokens[span.startIndex]?.start, tokens[span.endIndex - 1]?.end);
}

export function getMentionKeys({ sentence, startIndex, endIndex }: Mention): string[] {
  return sentence.tokens.slice(startIndex, endIndex).map(({ key }) => key);
}

export function isProperName(type: MentionType): boolean {
  return type === 'name' || type === 'productName' || type === 'acronym';
}
