import type { Clause } from './createClause';
import type { Evidence } from './rankEvidence';

export type CitableEvidence = Evidence & { clause: Clause };

/** Bullets that open with this many identical words say the same thing. */
const REPEATED_WORD_COUNT = 4;

export function selectVariant<Item>(items: readonly [Item, ...Item[]], variant: number): Item {
  return items[variant % items.length] ?? items[0];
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

export function isStrongEvidence({ hasNumber, keywords }: Evidence): boolean {
  return hasNumber || keywords.length > 0;
}

export function isCitableEvidence(evidence: Evidence): evidence is CitableEvidence {
  return evidence.clause !== undefined;
}

export function omitRepeatedEvidence<Item extends Evidence>(evidence: readonly Item[]): Item[] {
  const openings = new Set<string>();
  return evidence.filter(({ clause, text }) => {
    const opening = (clause?.text ?? text).split(' ', REPEATED_WORD_COUNT).join(' ');
    if (openings.has(opening)) return false;
    openings.add(opening);
    return true;
  });
}

/** The best `count` items of `evidence`. Each `variant` omits a different one but the first. */
export function selectEvidence(
  evidence: readonly Evidence[],
  count: number,
  variant: number,
): Evidence[] {
  const candidates = evidence
    .filter((item, index) => index < count || isStrongEvidence(item))
    .slice(0, count + 1);
  const omittedIndex = count - (variant % count);
  return candidates.length > count
    ? candidates.filter((_, index) => index !== omittedIndex)
    : candidates;
}
