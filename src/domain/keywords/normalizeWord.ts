import { createWordSet } from '@/utils/createWordSet';

const IRREGULAR_WORDS = new Map([
  ['&', 'and'],
  ['ageing', 'aging'],
  ['analyse', 'analyze'],
  ['analysing', 'analyzing'],
  ['catalogue', 'catalog'],
  ['cataloguing', 'cataloging'],
  ['centre', 'center'],
  ['cheque', 'check'],
  ['counselling', 'counseling'],
  ['defence', 'defense'],
  ['diagnoses', 'diagnosis'],
  ['enquiry', 'inquiry'],
  ['enrolment', 'enrollment'],
  ['fibre', 'fiber'],
  ['fulfilment', 'fulfillment'],
  ['jewellery', 'jewelry'],
  ['labelling', 'labeling'],
  ['licence', 'license'],
  ['modelling', 'modeling'],
  ['moulding', 'molding'],
  ['programme', 'program'],
  ['signalling', 'signaling'],
  ['theatre', 'theater'],
  ['tyre', 'tire'],
]);

/** Words whose singular means something else: "securities" is not "security". */
const INVARIANT_WORDS = createWordSet(`
  bearings briefs canvas collections containers equities lettings macros markdowns motions pandas
  rails relays sales securities showings teams vitals windows
`);

const IRREGULAR_KEYS = new Map([
  ...[...IRREGULAR_WORDS].flatMap(([word, key]) => [
    [word, key] as const,
    [word.replace(/y$/, 'ie') + 's', key] as const,
  ]),
  ...[...INVARIANT_WORDS].map((word) => [word, word] as const),
  ['analyses', 'analysis'],
]);

const MIN_PLURAL_LENGTH = 4;
const MIN_BRITISH_SPELLING_LENGTH = 6;
const BRITISH_SPELLING = /is(?=ation|e$|ed$|ing$)|our(?=$|al$|ing$)|ae|oe(?=[ds])/;
const AMERICAN_SPELLINGS: Record<string, string> = { is: 'iz', our: 'or', ae: 'e', oe: 'e' };

function singularizeWord(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH || word[word.length - 1] !== 's') return word;
  const ending = word.slice(-3);

  if (ending === 'ies') return `${word.slice(0, -3)}y`;
  if (ending === 'xes' || (ending[1] === 'e' && /(?:ss|ch|sh)es$/.test(word))) {
    return word.slice(0, -2);
  }
  return ending[1] === 's' || ending === 'sis' || ending === 'ics' ? word : word.slice(0, -1);
}

/**
 * The comparison key of `lowerCaseWord`: singular, with American spelling. The key need not be a
 * real word, since both sides of a comparison are normalized alike.
 */
export function normalizeWord(lowerCaseWord: string): string {
  const irregularKey = IRREGULAR_KEYS.get(lowerCaseWord);
  if (irregularKey) return irregularKey;
  const singular = singularizeWord(lowerCaseWord);
  if (singular.length < MIN_BRITISH_SPELLING_LENGTH || !BRITISH_SPELLING.test(singular)) {
    return singular;
  }
  return singular.replace(BRITISH_SPELLING, (letters) => AMERICAN_SPELLINGS[letters] ?? letters);
}

/** Whether `normalizeWord` changes more of `lowerCaseWord` than its plural ending. */
export function isBritishSpelling(lowerCaseWord: string): boolean {
  const key = normalizeWord(lowerCaseWord);
  return key !== lowerCaseWord && key !== singularizeWord(lowerCaseWord) && !key.endsWith('sis');
}
