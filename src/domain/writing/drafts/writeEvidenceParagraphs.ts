import type { Entry } from '@/types/resume.types';

import type { WritingFacts } from './collectFacts';
import type { Clause } from './createClause';
import { formatOrganization, formatRole, formatTitle, removeTrailingNote } from './formatNames';
import { insertMissingArticle } from './insertMissingArticle';
import {
  formatOptional,
  isStrongEvidence,
  joinSentences,
  listCitableEvidence,
  selectEvidence,
  type CitableEvidence,
} from './phrasing';
import { compareByRecency, isCareerBreak } from './resumeEntries';

const MAX_ENTRY_COUNT = 2;
const CLAUSE_COUNTS = [3, 2];
const MAX_JOINED_CLAUSE_LENGTH = 64;
const COMPOUND_CLAUSE = /,| (?:and|&|that|which|who|if|when) /;
const COPULA = /^(?:was|am) /;

/** The phrase that says where a bullet happened, such as "At Fernhill Markets". */
function describeSetting(
  { entry, sectionType }: CitableEvidence,
  facts: WritingFacts,
  paragraphIndex: number,
): string {
  const [title, organization] = [formatTitle(entry.title), formatOrganization(entry.org)];
  if (sectionType === 'education')
    return `During my studies${formatOptional(' at ', organization)}`;
  if (isCareerBreak(title)) return 'During a career break';
  if (sectionType === 'volunteering')
    return `As a volunteer${formatOptional(' with ', organization)}`;
  if (sectionType === 'projects') {
    const name = removeTrailingNote(entry.title).replace(/^(?:the|an?|my) | project$|:.*/gi, '');
    return name ? `For my ${name} project` : 'In one project';
  }
  const isIntroduced =
    !facts.leadsWithEducation &&
    [facts.position, facts.earlierPosition].some((position) => position?.title === title);
  if (organization && (isIntroduced || !title)) return `At ${organization}`;
  if (isIntroduced && paragraphIndex === 0 && !facts.earlierPosition) return 'In that role';
  if (title) return `As ${formatRole(title)}${formatOptional(' at ', organization)}`;
  return entry.endDate === 'present' ? 'In my current role' : 'In a previous role';
}

/** "Our" in a letter would name the reader's company. */
function formatPredicate({ text }: Clause): string {
  return (COPULA.test(text) ? text : insertMissingArticle(text)).replace(/\bour (?!own)/g, 'the ');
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
function writeParagraph(setting: string, clauses: readonly Clause[], allowsAlso: boolean): string {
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

/** The entries with the best evidence. A position in the job's field is never left out. */
function selectEntries(evidence: readonly CitableEvidence[], facts: WritingFacts): Entry[] {
  const { position, earlierPosition, leadsWithEducation } = facts;
  const isInField = !leadsWithEducation && Boolean(position?.isRelated || earlierPosition);
  const ownEvidence = evidence.filter(
    (item) => item.entry.id === position?.entryId && (isInField || isStrongEvidence(item)),
  );
  const bestEvidence = [...evidence.slice(0, 1), ...ownEvidence, ...evidence];
  const entries = [...new Set(bestEvidence.map(({ entry }) => entry))].slice(0, MAX_ENTRY_COUNT);
  if (!isInField) return entries;
  const getRank = (entry: Entry): number => (entry.id === position?.entryId ? 0 : 1);
  return entries.sort(
    (left, right) => getRank(left) - getRank(right) || compareByRecency(left, right),
  );
}

/** Writes a paragraph for each of the best entries, from its best bullets. */
export function writeEvidenceParagraphs(facts: WritingFacts, variant: number): string[] {
  const evidence = listCitableEvidence(facts.evidence);
  return selectEntries(evidence, facts).map((entry, paragraphIndex) => {
    const items = selectEvidence(
      evidence.filter((item) => item.entry === entry),
      CLAUSE_COUNTS[paragraphIndex] ?? 1,
      variant,
    );
    // "It was also my job to" cannot be said twice.
    const clauses = items
      .map(({ clause }) => clause)
      .filter(({ tense }, index) => tense !== 'infinitive' || index < 2);
    return items[0]
      ? writeParagraph(
          describeSetting(items[0], facts, paragraphIndex),
          clauses,
          paragraphIndex === 0,
        )
      : '';
  });
}
