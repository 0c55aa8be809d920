import { tokenizeText, type Token } from '../tokenizeText';

import { getMentionKeys, isProperName, type Mention } from './mention';
import { isIgnoredZone } from './postingZones';
import type { PostingSentence } from './splitPosting';
import { startsWithCapital } from './wordClasses';

const VERBS_AFTER_EMPLOYER = /^(?:is|has|offers|provides|inc|llc|ltd)$/;
const WORDS_BEFORE_EMPLOYER = /^(?:at|about|join)$/;

export interface EmployerNames {
  /** The keys of the words in the employer's own name. */
  ownKeys: ReadonlySet<string>;
  /** The keys of every capitalized word in the blurb, benefits and details: brands and places. */
  blurbKeys: ReadonlySet<string>;
}

/** "About Stripe", "At Stripe, we" and "Stripe is hiring" name the employer. */
function findOwnName({ tokens, zone }: PostingSentence): Token | undefined {
  if (zone !== 'company' && zone !== 'overview') return undefined;
  const [first, second, third] = tokens;
  if (!first || !second) return undefined;
  if (WORDS_BEFORE_EMPLOYER.test(first.word)) return startsWithCapital(second) ? second : undefined;
  const describesEmployer =
    zone === 'company' || /^(?:hiring|seeking|looking)$/.test(third?.word ?? '');
  return describesEmployer && VERBS_AFTER_EMPLOYER.test(second.word) ? first : undefined;
}

export function findEmployerNames(
  sentences: readonly PostingSentence[],
  company = '',
): EmployerNames {
  const ownKeys = new Set(tokenizeText(company).map(({ key }) => key));
  const blurbKeys = new Set<string>();
  for (const sentence of sentences) {
    const ownName = findOwnName(sentence);
    if (ownName) ownKeys.add(ownName.key);
    if (!isIgnoredZone(sentence.zone)) continue;
    for (const { key } of sentence.tokens.filter(startsWithCapital)) blurbKeys.add(key);
  }
  return { ownKeys, blurbKeys };
}

/** A posting by Stripe does not ask for Stripe, but one by Apex Welding does ask for welding. */
export function namesEmployer(mention: Mention, { ownKeys, blurbKeys }: EmployerNames): boolean {
  if (mention.skill && (mention.kind !== 'tool' || !/^[A-Z]/.test(mention.spelling))) return false;
  const keys = getMentionKeys(mention);
  if (!isProperName(mention.type)) return keys.every((key) => ownKeys.has(key));
  return keys.some((key) => ownKeys.has(key)) || keys.every((key) => blurbKeys.has(key));
}
