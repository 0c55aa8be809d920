import { findLeadingVerb } from '../findLeadingVerb';
import { findWeakPhrases } from '../findWeakPhrases';
import { capitalizeFirstLetter } from '../formatText';
import { describesLearning } from '../learningNotes';
import { normalizeBulletText } from '../normalizeBulletText';
import { rewriteWeakPhrases } from '../rewriteWeakPhrases';
import { findUnsupportedNumbers } from '../textRanges';
import { usesPresentTense } from '../usesPresentTense';
import { COPULA } from './createClause';
import { isStrongEvidence } from './phrasing';
import type { Evidence } from './rankEvidence';

const MIN_FRAGMENT_WORD_COUNT = 4;
const PLACEHOLDER = /[[\]?]|\b(?:XX|TBC|TBD)\b/;

/** True for a bullet that is no clause but is worth listing: "132% of quota in FY25". */
export function isListableFragment(evidence: Evidence): boolean {
  const { text, sectionType } = evidence;
  return (
    isStrongEvidence(evidence) &&
    sectionType !== 'education' &&
    text.split(' ').length >= MIN_FRAGMENT_WORD_COUNT &&
    /[a-z]/.test(text) &&
    !PLACEHOLDER.test(text) &&
    !describesLearning(text) &&
    findWeakPhrases(text).every(({ rule }) => rule.kind !== 'vague')
  );
}

/** A bullet as a list item of a letter, in the user's own words. */
export function formatHighlight({ text, entry, clause }: Evidence): string {
  // A clause is in the tense of its role, but it omits any later sentence and its numbers.
  const isWholeClause =
    clause && !COPULA.test(clause.text) && findUnsupportedNumbers(text, clause.text).length === 0;
  const plainText = isWholeClause ? clause.text : normalizeBulletText(text);
  const withoutPronoun = plainText.replace(/^I /, '');
  const highlight = rewriteWeakPhrases(
    findLeadingVerb(withoutPronoun) ? withoutPronoun : plainText,
    {
      isCurrentRole: usesPresentTense(entry),
    },
  );
  // "iOS" and "eBay" keep their lower-case initial.
  return `• ${/^\S[A-Z]/.test(highlight) ? highlight : capitalizeFirstLetter(highlight)}`;
}
