import { ACTION_VERBS, ORDINARY_VERBS } from '@/data/writing/actionVerbs';
import {
  BRITISH_BASE_FORMS,
  BRITISH_DOUBLING_VERBS,
  DOUBLING_VERBS,
  IRREGULAR_PAST_FORMS,
  VERBS_WITH_TWO_PAST_FORMS,
} from '@/data/writing/verbInflections';

/** In lookup priority: "cut" and "set" are read as past forms. */
export const VERB_FORMS = ['past', 'base', 'thirdPerson', 'gerund'] as const;
export type VerbForm = (typeof VERB_FORMS)[number];
export type Conjugation = Record<VerbForm, string>;

export interface VerbMatch {
  conjugation: Conjugation;
  form: VerbForm;
  isActionVerb: boolean;
}

const CONSONANT_Y_ENDING = /[^aeiou]y$/;
const VERB_PREFIX = /^(?:co|re|pre|self|hand|fine|cold|stress|fact|peer|open|project)-|^(?:co|re)/;

function createConjugation(base: string, doublesConsonant: boolean): Conjugation {
  const stem = doublesConsonant ? base + base.slice(-1) : base.replace(/e$/, '');
  const suffixStem = CONSONANT_Y_ENDING.test(base) ? `${base.slice(0, -1)}i` : stem;
  return {
    base,
    past: `${suffixStem}ed`,
    thirdPerson: /(?:[^aeiou]y|[sxzo]|[cs]h)$/.test(base) ? `${suffixStem}es` : `${base}s`,
    gerund: base.endsWith('ee') ? `${base}ing` : `${stem}ing`,
  };
}

function conjugateVerb(base: string): Conjugation {
  const conjugation = createConjugation(base, DOUBLING_VERBS.has(base));
  return { ...conjugation, past: IRREGULAR_PAST_FORMS.get(base) ?? conjugation.past };
}

/** Conjugates the first word of `verbPhrase`: ("care for", "past") gives "cared for". */
export function conjugateVerbPhrase(verbPhrase: string, form: VerbForm): string {
  const [verb = '', ...particles] = verbPhrase.split(' ');
  return [conjugateVerb(verb)[form], ...particles].join(' ');
}

function listSpellings(base: string): Conjugation[] {
  const britishBase = BRITISH_BASE_FORMS.get(base) ?? base.replace(/([iy])ze$/, '$1se');
  return [
    conjugateVerb(base),
    ...(britishBase === base ? [] : [conjugateVerb(britishBase)]),
    ...(BRITISH_DOUBLING_VERBS.has(base) ? [createConjugation(base, true)] : []),
    ...(VERBS_WITH_TWO_PAST_FORMS.has(base)
      ? [createConjugation(base, DOUBLING_VERBS.has(base))]
      : []),
  ];
}

function buildVerbIndex(): Map<string, VerbMatch> {
  const index = new Map<string, VerbMatch>();
  const addVerbs = (verbs: ReadonlySet<string>, isActionVerb: boolean): void => {
    for (const conjugation of [...verbs].flatMap(listSpellings)) {
      for (const form of VERB_FORMS) {
        const word = conjugation[form];
        if (!index.has(word)) index.set(word, { conjugation, form, isActionVerb });
      }
    }
  };
  addVerbs(ACTION_VERBS, true);
  addVerbs(ORDINARY_VERBS, false);
  // "Found" is far more often the past form of "find" than the base form of "founded".
  index.set('found', { conjugation: conjugateVerb('find'), form: 'past', isActionVerb: true });
  return index;
}

let verbIndex: Map<string, VerbMatch> | undefined;

/** Looks up a lower-case `word` in any tense or spelling, with prefixes such as "co-" and "re". */
export function findVerb(word: string): VerbMatch | undefined {
  verbIndex ??= buildVerbIndex();
  const match = verbIndex.get(word);
  if (match) return match;

  const prefix = VERB_PREFIX.exec(word)?.[0];
  const stemMatch = prefix && verbIndex.get(word.slice(prefix.length));
  // Without a hyphen only a past form is safe: "resource" and "reorder" may be nouns.
  if (!stemMatch || (!prefix.endsWith('-') && stemMatch.form !== 'past')) return undefined;
  const { base, past, thirdPerson, gerund } = stemMatch.conjugation;
  return {
    ...stemMatch,
    conjugation: {
      base: prefix + base,
      past: prefix + past,
      thirdPerson: prefix + thirdPerson,
      gerund: prefix + gerund,
    },
  };
}
