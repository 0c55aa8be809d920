import { MAX_BULLET_LENGTH } from '@/constants/limits';

import { findWeakPhrases, type WeakPhrase } from './findWeakPhrases';
import { capitalizeFirstLetter, matchCapitalization } from './formatText';
import { rewriteOpener, type OpenerRewrites } from './rewriteOpener';
import { findVerb, type VerbForm } from './verbForms';

export interface TenseOptions {
  /** Selects the present tense for a phrase that has no tense of its own. */
  isCurrentRole: boolean;
}

/** Words before an opening phrase that the rewrite drops: "I was", "My main", "Also". */
const DROPPED_PREFIX =
  /^(?:(?:i|my|was|am|also|main|key|daily|primary|primarily|mainly|actively|heavily|directly|solely|fully) )*$/i;

function findPhraseVerbForm(phrase: string): VerbForm | undefined {
  return findVerb(phrase.toLowerCase().split(/\s/)[0] ?? '')?.form;
}

/** `opening` is the text up to the end of `phrase`. Its own tense takes priority over `options`. */
function selectVerbForm(opening: string, phrase: string, options: TenseOptions): VerbForm {
  if (/\b(?:was|had)\b|(?:included|involved)$/i.test(opening)) return 'past';
  const phraseForm = findPhraseVerbForm(phrase);
  if (phraseForm && phraseForm !== 'gerund') return phraseForm;
  return options.isCurrentRole ? 'base' : 'past';
}

/** The rewrites of the weak phrase that opens `text`, or `undefined` when none opens it. */
export function listOpenerRewrites(
  text: string,
  options: TenseOptions,
): OpenerRewrites | undefined {
  const [weakPhrase] = findWeakPhrases(text);
  if (weakPhrase?.rule.kind !== 'opener') return undefined;
  const { phrase, start, end, rule } = weakPhrase;
  if (!DROPPED_PREFIX.test(text.slice(0, start).trimStart())) return undefined;
  const form = selectVerbForm(text.slice(0, end), phrase, options);
  const complement = text.slice(end).replace(/^[\s:]+/, '');
  return rewriteOpener({ phrase, claim: rule.claim }, complement, form);
}

function replaceWordyPhrase(text: string, { phrase, start, end, rule }: WeakPhrase): string {
  if (rule.kind !== 'wordy') return text;
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (rule.replacement) return before + matchCapitalization(rule.replacement, phrase) + after;
  // Deleting the adverb would break "safely and successfully" and "a successfully audited".
  const isBoundToNeighbor =
    /(?:ly and|\ban?) $/i.test(before.slice(-8)) || /^(?:,| and )/.test(after);
  if (isBoundToNeighbor) return text;
  return after.startsWith(' ')
    ? before + matchCapitalization(after.trimStart(), phrase)
    : before.trimEnd() + after;
}

/** Replaces phrases such as "in order to", whose replacement fits any sentence. */
function replaceWordyPhrases(text: string): string {
  return findWeakPhrases(text).reduceRight(replaceWordyPhrase, text);
}

/** Rewrites a weak phrase that opens a second clause: "Built X and helped with Y". */
function replaceCoordinatedOpener(text: string, { phrase, start, end, rule }: WeakPhrase): string {
  const opensClause = /(?:\band|[,;.]) $/.test(text.slice(Math.max(0, start - 5), start));
  if (rule.kind !== 'opener' || !opensClause || findPhraseVerbForm(phrase) !== 'past') return text;
  // Reading a bounded clause keeps the time linear in an overlong text.
  const clauseEnd = end + MAX_BULLET_LENGTH;
  const { choices, isSafe } = rewriteOpener(
    { phrase, claim: rule.claim },
    text.slice(end, clauseEnd).trimStart(),
    'past',
  );
  const [choice] = choices;
  const precedingText = text.slice(Math.max(0, start - MAX_BULLET_LENGTH), start).toLowerCase();
  if (!choice || !isSafe || precedingText.includes(choice.verb)) return text;
  return (
    text.slice(0, start) +
    matchCapitalization(choice.verb, phrase) +
    choice.complement +
    text.slice(clauseEnd)
  );
}

/** Rewrites every weak phrase except one that opens `text`. */
export function rewriteInnerPhrases(text: string): string {
  const conciseText = replaceWordyPhrases(text);
  return findWeakPhrases(conciseText).reduceRight(replaceCoordinatedOpener, conciseText);
}

/**
 * Rewrites the weak phrases in `text` without claiming more than they do. A phrase with no safe
 * rewrite is left unchanged.
 */
export function rewriteWeakPhrases(text: string, options: TenseOptions): string {
  const rewrittenText = rewriteInnerPhrases(text);
  const rewrites = listOpenerRewrites(rewrittenText, options);
  const [choice] = rewrites?.isSafe ? rewrites.choices : [];
  return choice ? capitalizeFirstLetter(choice.verb) + choice.complement : rewrittenText;
}
