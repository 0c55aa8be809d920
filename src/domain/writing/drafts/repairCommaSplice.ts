import { CLAUSE_OPENERS, PREPOSITIONS } from '@/data/writing/functionWords';

import { hasForm } from '../conjugateClause';
import { findLeadingVerb } from '../findLeadingVerb';
import { isConjunction } from '../findObject';
import { splitWords } from '../splitWords';

/** Besides prepositions and clause openers, these attach a phrase to the clause before a comma. */
const MODIFIER_OPENING =
  /^(?:an?|all|both|down|each|plus|such|then|up|ahead|e\.g|[a-z]{2,}ing|[a-z]{3,}ly)$/;

/**
 * Makes one sentence of a `clause` whose last comma stands for "and": "trained staff, wrote rotas".
 * Returns `undefined` when the text after that comma does not attach: "ran the page, likes up 40%".
 */
export function repairCommaSplice(clause: string): string | undefined {
  const words = splitWords(clause.replace(/\([^()]*\)/g, (note) => ' '.repeat(note.length)));
  const commaIndex = words.map(({ text }) => text).lastIndexOf(',');
  const comma = words[commaIndex];
  const tailWords = words.slice(commaIndex + 1);
  const [firstWord, secondWord] = tailWords;
  if (!comma || !firstWord) return clause;
  const isAttached =
    tailWords.some(({ text }) => isConjunction(text)) ||
    PREPOSITIONS.has(firstWord.text) ||
    CLAUSE_OPENERS.has(firstWord.text) ||
    MODIFIER_OPENING.test(firstWord.text) ||
    (hasForm(firstWord, 'past') && secondWord?.text === 'by');
  if (isAttached) return clause;

  const form = findLeadingVerb(clause)?.form;
  // Before a preposition, the word may be a participle: "wrote a paper, published in Nature".
  const isSecondVerb =
    form && hasForm(firstWord, form) && secondWord && !PREPOSITIONS.has(secondWord.text);
  return isSecondVerb ? `${clause.slice(0, comma.start)} and${clause.slice(comma.end)}` : undefined;
}
