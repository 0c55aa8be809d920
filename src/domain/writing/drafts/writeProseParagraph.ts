import { COPULA, type Clause } from './createClause';
import { joinSentences } from './phrasing';

const MAX_JOINED_CLAUSE_LENGTH = 64;
const COMPOUND_CLAUSE = /,| (?:and|&|that|which|who|if|when) /;

/** "Our" in a letter would name the reader's company. */
function formatPredicate({ text }: Clause): string {
  return text.replace(/\bour (?!own)/g, 'the ');
}

function formatStatement(clause: Clause): string {
  return `${clause.tense === 'infinitive' ? 'my role was to' : 'I'} ${formatPredicate(clause)}`;
}

function formatAddition(clause: Clause): string {
  const predicate = formatPredicate(clause);
  if (clause.tense === 'infinitive') return `It was also my job to ${predicate}`;
  return COPULA.test(predicate)
    ? `I ${predicate.replace(COPULA, '$&also ')}`
    : `I also ${predicate}`;
}

function canJoinClauses(first: Clause, second: Clause): boolean {
  return (
    first.tense === second.tense &&
    first.text.split(' ')[0] !== second.text.split(' ')[0] &&
    [first, second].every(
      ({ text }) =>
        text.length <= MAX_JOINED_CLAUSE_LENGTH &&
        !COPULA.test(text) &&
        !COMPOUND_CLAUSE.test(text),
    )
  );
}

/** Two short clauses share a sentence. At most one sentence says "also". */
export function writeProseParagraph(
  setting: string,
  allClauses: readonly Clause[],
  allowsAlso: boolean,
): string {
  // "It was also my job to" cannot be said twice.
  const clauses = allClauses.filter(({ tense }, index) => tense !== 'infinitive' || index < 2);
  const [first, second] = clauses;
  if (!first) return '';
  const isJoined = second !== undefined && canJoinClauses(first, second);
  const opening = `${setting}, ${formatStatement(first)}${isJoined ? ` and ${formatPredicate(second)}` : ''}`;
  const otherClauses = clauses.slice(isJoined ? 2 : 1);
  const addition =
    otherClauses.find(({ tense }) => tense === 'infinitive') ??
    (allowsAlso ? otherClauses[otherClauses.length - 1] : undefined);
  return joinSentences([
    opening,
    ...otherClauses.map((clause) =>
      clause === addition ? formatAddition(clause) : formatStatement(clause),
    ),
  ]);
}
