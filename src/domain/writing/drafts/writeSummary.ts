import { findWeakPhrases } from '../findWeakPhrases';
import { addIndefiniteArticle, capitalizeFirstLetter, joinList } from '../formatText';
import { isCareer, type WritingFacts } from './collectFacts';
import type { Education } from './describeEducation';
import type { Position } from './describePositions';
import { formatRolePhrase, formatTitle, isFieldTitle, isUniqueTitle } from './formatNames';
import {
  formatOptional,
  isCitableEvidence,
  isStrongEvidence,
  joinSentences,
  omitRepeatedEvidence,
  selectVariant,
  type CitableEvidence,
} from './phrasing';
import { isCareerBreak } from './resumeEntries';

const MAX_SKILL_COUNT = 5;
const MIN_SKILL_COUNT = 4;
/** Later drafts lead with one of this many bullets in place of the best one. */
const MAX_ALTERNATIVE_COUNT = 3;
const MAX_EVIDENCE_LENGTH = 240;
const FIRST_PERSON = /\b(?:I|[Mm]e|[Mm]y|[Ww]e|[Oo]ur|us)\b/;

function describeStudies(
  { qualification, isDegree, isSecondarySchool, school, status }: Education,
  variant: number,
): string {
  if (status === 'inProgress') {
    const course = `${isDegree ? 'for ' : ''}${qualification}`;
    return selectVariant(
      [
        `Studying ${course}${formatOptional(' at ', school)}`,
        `Student${formatOptional(' at ', school)}, studying ${course}`,
      ],
      variant,
    );
  }
  if (status !== 'completed' || !isDegree)
    return `Education includes ${qualification}${formatOptional(' at ', school)}`;
  if (isSecondarySchool) return school ? `Graduate of ${school}` : 'High school graduate';
  return selectVariant(
    [
      `Graduate${formatOptional(' of ', school)} with ${qualification}`,
      `Holds ${qualification}${formatOptional(' from ', school)}`,
    ],
    variant,
  );
}

function describeWork({ title, employer, duration, isCurrent }: Position, variant: number): string {
  const role = capitalizeFirstLetter(title);
  const background = `${formatRolePhrase(title)}${formatOptional(' at ', employer)}`;
  if (isFieldTitle(title))
    return duration
      ? `${capitalizeFirstLetter(duration)} of experience ${formatRolePhrase(title)}`
      : `Experience ${background}`;
  if (duration) {
    const experience = `with ${duration} of experience`;
    const withEmployer = isCurrent
      ? `${role}${employer ? ` at ${employer},` : ''} ${experience}`
      : `${role} ${experience}${formatOptional(', most recently at ', employer)}`;
    return isUniqueTitle(title)
      ? withEmployer
      : selectVariant([`${role} ${experience}`, withEmployer], variant);
  }
  return selectVariant(
    [
      isCurrent && employer ? `${role} at ${employer}` : `Background ${background}`,
      `Experience ${background}`,
    ],
    variant,
  );
}

function writeIntroduction(facts: WritingFacts, variant: number): string {
  const { position, earlierPosition, education, leadsWithEducation } = facts;
  if (education && leadsWithEducation) {
    const career =
      position && isCareer(position)
        ? `, with ${position.duration} of experience ${formatRolePhrase(position.title)}`
        : '';
    return describeStudies(education, variant) + career;
  }
  if (!position) return '';
  if (!earlierPosition) return describeWork(position, variant);
  const workplace = position.isCurrent ? formatOptional(' at ', position.employer) : '';
  return `${capitalizeFirstLetter(position.title)}${workplace}, with earlier experience ${formatRolePhrase(earlierPosition.title)}`;
}

function writeSkills({ matchedSkills, otherSkills }: WritingFacts, variant: number): string {
  const skillCount = Math.min(MAX_SKILL_COUNT, Math.max(MIN_SKILL_COUNT, matchedSkills.length));
  const skills = joinList([...matchedSkills, ...otherSkills].slice(0, skillCount));
  return formatOptional(
    selectVariant(['Skills include ', 'Strengths include ', 'Core skills include '], variant),
    skills,
  );
}

/** The summary goes into the resume, so it must not repeat what the report flags. */
function suitsSummary({ clause: { text, tense }, entry }: CitableEvidence): boolean {
  if (isCareerBreak(entry.title)) return false;
  return tense !== 'infinitive' && !FIRST_PERSON.test(text) && findWeakPhrases(text).length === 0;
}

/** Work in progress outside the introduced position names its role, or it would read as part of it. */
function formatAchievement(
  { clause, entry, sectionType }: CitableEvidence,
  facts: WritingFacts,
): string {
  const { text, tense, thirdPersonText } = clause;
  if (tense === 'past') return capitalizeFirstLetter(text.replace(/^was /, ''));
  const statement = thirdPersonText ?? (/^[a-z]+ly /.test(text) ? text : `currently ${text}`);
  const title = sectionType === 'volunteering' ? 'volunteer' : formatTitle(entry.title);
  const isOtherRole =
    (sectionType === 'experience' || sectionType === 'volunteering') &&
    (facts.leadsWithEducation || entry.id !== facts.position?.entryId);
  return isOtherRole && title
    ? capitalizeFirstLetter(`${formatRolePhrase(title)}, ${statement}`)
    : capitalizeFirstLetter(statement);
}

/** Two present-tense sentences may differ in person, and two with one verb are repetitive. */
function canFollow(first: CitableEvidence, second: CitableEvidence): boolean {
  const [left, right] = [first.clause, second.clause];
  const areBothPresent = left.tense === 'present' && right.tense === 'present';
  return (
    left.text.split(' ')[0] !== right.text.split(' ')[0] &&
    left.text.length + right.text.length <= MAX_EVIDENCE_LENGTH &&
    (!areBothPresent ||
      (first.entry === second.entry && Boolean(left.thirdPersonText && right.thirdPersonText)))
  );
}

function writeAchievements(facts: WritingFacts, variant: number): string[] {
  const [best, ...others] = omitRepeatedEvidence(
    facts.evidence.filter(isCitableEvidence).filter(suitsSummary),
  );
  if (!best) return [];
  const candidates = [
    best,
    ...others.filter(isStrongEvidence).slice(0, MAX_ALTERNATIVE_COUNT),
  ] as const;
  const first = selectVariant(candidates, variant);
  const second = candidates.find((item) => canFollow(first, item));
  return (second ? [first, second] : [first]).map((item) => formatAchievement(item, facts));
}

/** A change of field is stated, so that the summary does not imply experience in the target role. */
function writeObjective(
  { targetRole, position, earlierPosition, leadsWithEducation }: WritingFacts,
  variant: number,
): string {
  const isSameField = !leadsWithEducation && (position?.isRelated || earlierPosition);
  if (!targetRole || isSameField) return '';
  const objective = `Looking for ${addIndefiniteArticle(targetRole)} role`;
  return isFieldTitle(targetRole)
    ? objective
    : selectVariant([`Seeking a position ${formatRolePhrase(targetRole)}`, objective], variant);
}

/** Writes a resume summary. Empty when the resume has no position, education, skill or bullet. */
export function writeSummary(facts: WritingFacts, variant: number): string {
  const [achievements, skills] = [writeAchievements(facts, variant), writeSkills(facts, variant)];
  const sentences = [
    writeIntroduction(facts, variant),
    ...selectVariant(
      [
        [...achievements, skills],
        [skills, ...achievements],
      ],
      variant,
    ),
    formatOptional('Credentials include ', joinList(facts.certifications)),
  ];
  return sentences.some(Boolean)
    ? joinSentences([...sentences, writeObjective(facts, variant)])
    : '';
}
