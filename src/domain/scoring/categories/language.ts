import { setBulletText } from '@/domain/editing/bulletEdits';
import { findWeakPhrases } from '@/domain/writing/findWeakPhrases';
import { rewriteWeakPhrases } from '@/domain/writing/rewriteWeakPhrases';
import { usesPresentTense } from '@/domain/writing/usesPresentTense';
import { formatCount } from '@/utils/formatCount';

import { formatShortList, quoteText } from '../adviceText';
import type { ResumeFacts } from '../collectResumeFacts';
import { findStuffedTerms, getMaxTermCount, type StuffedTerm } from '../findStuffedTerms';
import { createProseLocation, createSectionTypeLocation } from '../fixLocations';
import type { ProseField } from '../listProseFields';
import type { Advice, Deduction, ScoringInput } from '../scoring.types';
import { createNoBulletsIssue, createTooShortIssue, MIN_WORD_COUNT } from '../sharedIssues';

export const WEAK_PHRASE_PENALTY = 15;
export const STUFFED_TERM_PENALTY = 10;
export const MAX_STUFFING_PENALTY = 30;
/** With fewer words in the summary and bullets, the score is capped in proportion. */
export const MIN_PROSE_WORD_COUNT = 50;

interface WeakField extends ProseField {
  /** Set when a safe rewrite removes every weak phrase of the field. */
  replacement?: string;
}

function addReplacement(field: ProseField): WeakField {
  // A summary has no subject for a verb to agree with, so the user rewrites it.
  if (!field.parent) return field;
  const isCurrentRole = usesPresentTense(field.parent.entry);
  const replacement = rewriteWeakPhrases(field.text, { isCurrentRole });
  return findWeakPhrases(replacement).length === 0 ? { replacement, ...field } : field;
}

function listWeakPhrases(fields: ProseField[]): string[] {
  return fields.flatMap(({ analysis }) => analysis.weakPhrases);
}

function createWeakPhraseAdvice(fields: WeakField[], verb: string, noun = 'weak phrase'): Advice {
  const phrases = listWeakPhrases(fields);
  return {
    category: 'language',
    message: `${verb} ${formatCount(phrases.length, noun)}`,
    detail: formatShortList(phrases.map(quoteText)),
    locations: fields.map((field) => ({
      ...createProseLocation(field),
      replacement: field.replacement,
    })),
  };
}

function createRewriteAdvice(fields: WeakField[]): Advice {
  return {
    ...createWeakPhraseAdvice(fields, 'Replace'),
    automaticEdit: {
      confirmation: `Reworded ${formatCount(fields.length, 'bullet')}`,
      apply: (draft) => {
        for (const { target, replacement } of fields) {
          if (target.kind === 'bullet' && replacement) setBulletText(draft, target, replacement);
        }
      },
    },
  };
}

function findWeakPhraseDeductions({ proseFields }: ResumeFacts): Deduction[] {
  const fields = proseFields
    .filter(({ analysis }) => analysis.weakPhrases.length > 0)
    .map(addReplacement);
  const rewritable = fields.filter(({ replacement }) => replacement);
  const remaining = fields.filter(({ replacement }) => !replacement);
  const remainingNoun = rewritable.length > 0 ? 'other weak phrase' : 'weak phrase';
  return [
    {
      issue: { id: 'rewritableWeakPhrases', createAdvice: () => createRewriteAdvice(rewritable) },
      points: listWeakPhrases(rewritable).length * WEAK_PHRASE_PENALTY,
    },
    {
      issue: {
        id: 'weakPhrases',
        createAdvice: () => createWeakPhraseAdvice(remaining, 'Reword', remainingNoun),
      },
      points: listWeakPhrases(remaining).length * WEAK_PHRASE_PENALTY,
    },
  ].filter(({ points }) => points > 0);
}

function createStuffingAdvice(terms: StuffedTerm[], facts: ResumeFacts): Advice {
  const stuffedTerms = new Set(terms.map(({ term }) => term));
  const fields = facts.proseFields.filter(({ analysis }) =>
    analysis.terms.some((term) => stuffedTerms.has(term)),
  );
  const counts = terms.map(({ term, count }) => `${quoteText(term)} ${count} times`);
  return {
    category: 'language',
    message: `Repeat ${formatCount(terms.length, 'word')} less often`,
    detail: `${formatShortList(counts)}. More than ${getMaxTermCount(facts.wordCount)} can look like keyword stuffing.`,
    locations:
      fields.length > 0 ? fields.map(createProseLocation) : [createSectionTypeLocation('skills')],
  };
}

/** Job titles, employers and places are facts that the user cannot reword, so they do not count. */
function findStuffingDeductions(facts: ResumeFacts): Deduction[] {
  const termLists = facts.proseFields.map(({ analysis }) => analysis.terms);
  const terms = findStuffedTerms(termLists, facts.skillNames, facts.wordCount);
  if (terms.length === 0) return [];
  return [
    {
      issue: { id: 'stuffing', createAdvice: () => createStuffingAdvice(terms, facts) },
      points: Math.min(MAX_STUFFING_PENALTY, terms.length * STUFFED_TERM_PENALTY),
    },
  ];
}

function findLittleProseDeductions(facts: ResumeFacts): Deduction[] {
  const { proseWordCount, wordCount } = facts;
  if (proseWordCount >= MIN_PROSE_WORD_COUNT) return [];
  const isTooShort = proseWordCount > 0 && wordCount < MIN_WORD_COUNT;
  const issue = isTooShort ? createTooShortIssue(facts) : createNoBulletsIssue(facts);
  return [{ issue, cap: (100 * proseWordCount) / MIN_PROSE_WORD_COUNT }];
}

export function findLanguageDeductions({ facts }: ScoringInput): Deduction[] {
  return [
    ...findLittleProseDeductions(facts),
    ...findWeakPhraseDeductions(facts),
    ...findStuffingDeductions(facts),
  ];
}
