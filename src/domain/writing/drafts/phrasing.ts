import type { Clause } from './createClause';
import type { Evidence } from './rankEvidence';

export type CitableEvidence = Evidence & { clause: Clause };

export function selectVariant(phrasings: readonly string[], variant: number): string {
  return phrasings[variant % phrasings.length] ?? '';
}

/** Returns `prefix` followed by `value`, or nothing when `value` is empty. */
export function formatOptional(prefix: string, value: string): string {
  return value ? prefix + value : '';
}

/** Joins the non-empty `sentences`. "Acme Inc." at the end of a sentence keeps one full stop. */
export function joinSentences(sentences: readonly string[]): string {
  return sentences
    .filter(Boolean)
    .map((sentence) => (/[.!?]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}

/** The best `count` bullets that read as clauses. Each `variant` omits a different one but the first. */
export function selectEvidence(
  evidence: readonly Evidence[],
  count: number,
  variant: number,
): CitableEvidence[] {
  const candidates = evidence
    .filter((item): item is CitableEvidence => item.clause !== undefined)
    .filter((item, index) => index < count || item.hasNumber || item.keywords.length > 0)
    .slice(0, count + 1);
  const omittedIndex = count - (variant % count);
  return candidates.length > count
    ? candidates.filter((_, index) => index !== omittedIndex)
    : candidates;
}
