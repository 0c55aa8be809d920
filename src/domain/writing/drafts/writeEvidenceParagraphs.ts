import type { Entry } from '@/types/resume.types';

import { capitalizeFirstLetter, lowercaseFirstLetter } from '../formatText';
import type { WritingFacts } from './collectFacts';
import { formatHighlight, isListableFragment } from './formatHighlight';
import {
  formatOrganization,
  formatRolePhrase,
  formatTitle,
  removeTrailingNote,
} from './formatNames';
import { mayOmitArticle } from './mayOmitArticle';
import {
  formatOptional,
  isCitableEvidence,
  isStrongEvidence,
  omitRepeatedEvidence,
  selectEvidence,
  type CitableEvidence,
} from './phrasing';
import type { Evidence } from './rankEvidence';
import { compareByRecency, isCareerBreak } from './resumeEntries';
import { writeProseParagraph } from './writeProseParagraph';

const MAX_ENTRY_COUNT = 2;
const BULLET_COUNTS = [3, 2];

/** The phrase that says where a bullet happened, such as "At Fernhill Markets". */
function describeSetting(
  { entry, sectionType }: Evidence,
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
    return name ? `In the ${name} project` : 'In one project';
  }
  const isIntroduced =
    !facts.leadsWithEducation &&
    [facts.position, facts.earlierPosition].some((position) => position?.title === title);
  if (organization && (isIntroduced || !title)) return `At ${organization}`;
  if (isIntroduced && paragraphIndex === 0 && !facts.earlierPosition) return 'In that role';
  if (title)
    return capitalizeFirstLetter(formatRolePhrase(title)) + formatOptional(' at ', organization);
  return entry.endDate === 'present' ? 'In my current role' : 'In a previous role';
}

/** The entries with the best evidence. A position in the job's field is never left out. */
function selectEntries(evidence: readonly Evidence[], facts: WritingFacts): Entry[] {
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

function isSentenceEvidence(item: Evidence): item is CitableEvidence {
  return isCitableEvidence(item) && !mayOmitArticle(item.clause.text);
}

/**
 * Writes `items` as prose when they read as sentences. Otherwise it lists them in the user's own
 * words, since a rule cannot supply the missing articles and verbs of a bullet.
 */
function writeParagraph(setting: string, items: readonly Evidence[], isFirst: boolean): string {
  const clauses = items.filter(isSentenceEvidence).map(({ clause }) => clause);
  const needsList =
    items.some((item) => isStrongEvidence(item) && !isSentenceEvidence(item)) ||
    (clauses.length === 0 && items.length > 1);
  if (!needsList) return writeProseParagraph(setting, clauses, isFirst);
  const subject = items.length > 1 ? 'Highlights' : 'One highlight';
  const heading = isFirst ? `${subject} of my work ${lowercaseFirstLetter(setting)}` : setting;
  return [`${heading}:`, ...items.map(formatHighlight)].join('\n');
}

/** Writes a paragraph for each of the best entries, from its best bullets. */
export function writeEvidenceParagraphs(facts: WritingFacts, variant: number): string[] {
  const evidence = omitRepeatedEvidence(
    facts.evidence.filter((item) => item.clause !== undefined || isListableFragment(item)),
  );
  return selectEntries(evidence, facts).map((entry, paragraphIndex) => {
    const items = selectEvidence(
      evidence.filter((item) => item.entry === entry),
      BULLET_COUNTS[paragraphIndex] ?? 1,
      variant,
    );
    return items[0]
      ? writeParagraph(
          describeSetting(items[0], facts, paragraphIndex),
          items,
          paragraphIndex === 0,
        )
      : '';
  });
}
