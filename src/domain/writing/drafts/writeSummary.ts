import { addIndefiniteArticle, capitalizeFirstLetter, joinList } from '../formatText';
import type { WritingFacts } from './collectFacts';
import { areTitlesRelated, type Education } from './describeBackground';
import {
  formatOptional,
  joinSentences,
  selectEvidence,
  selectVariant,
  type CitableEvidence,
} from './phrasing';

const MAX_SKILL_COUNT = 5;
const MIN_SKILL_COUNT = 4;
const MAX_EVIDENCE_LENGTH = 240;

function describeStudies(
  { qualification, isDegree, school, status }: Education,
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
  return status === 'completed' && isDegree
    ? `${selectVariant(['Graduate with', 'Holder of'], variant)} ${qualification}${formatOptional(' from ', school)}`
    : `${selectVariant(['Education includes', 'Studies include'], variant)} ${qualification}${formatOptional(' at ', school)}`;
}

function writeIntroduction(
  { position, education, leadsWithEducation }: WritingFacts,
  variant: number,
): string {
  if (education && leadsWithEducation) return describeStudies(education, variant);
  if (!position) return '';
  const { title, employer, duration, isCurrent } = position;
  const role = capitalizeFirstLetter(title);
  const workplace = formatOptional(isCurrent ? ', currently at ' : ', most recently at ', employer);
  return selectVariant(
    duration
      ? [
          `${role} with ${duration} of experience`,
          `${role} with ${duration} of experience${workplace}`,
          `${role} bringing ${duration} of hands-on experience`,
        ]
      : [
          employer
            ? `${role} ${isCurrent ? 'at' : 'with experience at'} ${employer}`
            : `Background as ${addIndefiniteArticle(title)}`,
          `Experience as ${addIndefiniteArticle(title)}${formatOptional(' at ', employer)}`,
        ],
    variant,
  );
}

function writeSkills({ matchedSkills, otherSkills }: WritingFacts, variant: number): string {
  const skillCount = Math.min(MAX_SKILL_COUNT, Math.max(MIN_SKILL_COUNT, matchedSkills.length));
  const skills = joinList([...matchedSkills, ...otherSkills].slice(0, skillCount));
  return formatOptional(
    selectVariant(['Skilled in ', 'Strengths include ', 'Core skills include '], variant),
    skills,
  );
}

function writeAchievements(evidence: readonly CitableEvidence[]): string[] {
  return evidence
    .filter(
      (item, index) =>
        index === 0 || item.text.length + (evidence[0]?.text.length ?? 0) <= MAX_EVIDENCE_LENGTH,
    )
    .map(({ clause }) => clause)
    .map(({ text, tense }, index, clauses) => {
      if (tense === 'present')
        return `${clauses[index - 1]?.tense === 'present' ? 'Also' : 'Currently'} ${text}`;
      return capitalizeFirstLetter(text.replace(/^was /, ''));
    });
}

/** A change of field is stated, so that the summary does not imply experience in the target role. */
function writeObjective(
  { targetRole, position, leadsWithEducation }: WritingFacts,
  variant: number,
): string {
  const isSameField =
    position && !leadsWithEducation && areTitlesRelated(position.title, targetRole);
  if (!targetRole || isSameField) return '';
  return `${selectVariant(['Seeking', 'Looking for'], variant)} ${addIndefiniteArticle(targetRole)} position`;
}

/** Writes a resume summary. Empty when the resume has no position, education, skill or bullet. */
export function writeSummary(facts: WritingFacts, variant: number): string {
  const sentences = [
    writeIntroduction(facts, variant),
    writeSkills(facts, variant),
    ...writeAchievements(
      selectEvidence(
        facts.evidence.filter(({ clause }) => clause?.tense !== 'infinitive'),
        2,
        variant,
      ),
    ),
    formatOptional('Credentials include ', joinList(facts.certifications)),
  ];
  return sentences.some(Boolean)
    ? joinSentences([...sentences, writeObjective(facts, variant)])
    : '';
}
