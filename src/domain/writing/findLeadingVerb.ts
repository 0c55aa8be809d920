import { NON_VERB_PARTICIPLES } from '@/data/writing/actionVerbs';

import { findVerb, type VerbMatch } from './verbForms';

export interface LeadingVerb extends VerbMatch {
  start: number;
  end: number;
}

/** Groups: list markers, an optional adverb, the first word, the following word. */
const OPENING_WORDS =
  /^([\s•·▪●*–—"“'‘-]*)((?:[a-z][a-z-]*ly|also) +)?([a-z][a-z-]*)(?: +([a-z]+))?/i;

/** After these words a present form is a noun: "Design of…", "Project manager for…". */
const NOUN_FOLLOWER =
  /^(?:of|is|are|was|were|has|had|include[ds]?|manager|assistant|officer|member|lead|leader|coordinator|analyst|engineer|specialist|representative|experience|skills|nurse)$/i;

/** Job titles whose first word is also a verb: "Volunteer instructor", "Lead programmer on…". */
const TITLE_OPENING =
  /^(?:volunteer (?!(?:a[st]|for|in|on|to|with|[a-z]+ly)\b)[a-z]|lead (?:[a-z-]+ )?(?:programmer|developer|designer|engineer|author|instructor|teacher|technician|organi[sz]er) (?:on|for|of|at|in)\b)/i;

/** No list holds every trade's verbs, so an unknown word such as "debrided" counts by its ending. */
function guessPastVerb(word: string): VerbMatch | undefined {
  const lastPart = word.slice(word.lastIndexOf('-') + 1);
  const isCompoundAdjective =
    /^(?:self|well|highly|results|detail|goal|team|customer|data|fast)-/.test(word);
  if (
    !/^[a-z]{3,}[^e]ed$/.test(lastPart) ||
    NON_VERB_PARTICIPLES.has(lastPart) ||
    isCompoundAdjective
  )
    return undefined;
  const conjugation = { base: word, past: word, thirdPerson: word, gerund: word };
  return { conjugation, form: 'past', isActionVerb: true };
}

/** Scoring calls this for every bullet, where an object spread is measurably slower. */
function locateVerb(
  { conjugation, form, isActionVerb }: VerbMatch,
  start: number,
  word: string,
): LeadingVerb {
  return { conjugation, form, isActionVerb, start, end: start + word.length };
}

/** Finds the verb that opens `text`, after any list marker and adverb. */
export function findLeadingVerb(text: string): LeadingVerb | undefined {
  const [, marker = '', adverb = '', word = '', nextWord = ''] = OPENING_WORDS.exec(text) ?? [];
  const adverbAsVerb = adverb ? findVerb(adverb.trim().toLowerCase()) : undefined;
  // "Apply" and "Supply" end like adverbs.
  if (adverbAsVerb) return locateVerb(adverbAsVerb, marker.length, adverb.trim());
  const verb = findVerb(word.toLowerCase()) ?? guessPastVerb(word.toLowerCase());
  if (!verb) return undefined;
  // "Monthly reports" is a noun phrase; "Regularly report" is a verb phrase.
  const followsAdjective = /^(?:dai|week|month|quarter|year|night|fami|ear|assemb)ly/i.test(adverb);
  if (verb.form !== 'past' && (followsAdjective || NOUN_FOLLOWER.test(nextWord))) return undefined;
  const start = marker.length + adverb.length;
  if (TITLE_OPENING.test(text.slice(start))) return undefined;
  return locateVerb(verb, start, word);
}
