import { joinList } from '../formatText';
import { isCareer, type WritingFacts } from './collectFacts';
import type { Education } from './describeEducation';
import type { Position } from './describePositions';
import { formatRolePhrase, isUniqueTitle } from './formatNames';
import { formatOptional, joinSentences, selectVariant } from './phrasing';
import { writeEvidenceParagraphs } from './writeEvidenceParagraphs';

const MAX_SKILL_COUNT = 4;

function writeOpening({ targetRole, company }: WritingFacts, variant: number): string {
  const formatVacancy = (noun: string): string =>
    `the ${targetRole || (company ? 'open' : 'advertised')} ${noun}${formatOptional(' at ', company)}`;
  return selectVariant(
    [
      `I am applying for ${formatVacancy('role')}`,
      `I would like to be considered for ${formatVacancy('position')}`,
      `Please accept my application for ${formatVacancy('role')}`,
      `I am writing to apply for ${formatVacancy('position')}`,
    ],
    variant,
  );
}

function writePosition(
  { title, employer, duration, isCurrent, hasSingleTitle }: Position,
  variant: number,
): string {
  // "Owner" alone says nothing, so such a title names its organization.
  const role =
    formatRolePhrase(title) + (isUniqueTitle(title) ? formatOptional(' at ', employer) : '');
  if (!duration) return `${isCurrent ? 'I currently work' : 'I have worked'} ${role}`;
  const experience = `${selectVariant(['I have', 'I bring'], variant)} ${duration} of experience`;
  if (hasSingleTitle) return `${experience} ${role}`;
  return isCurrent
    ? `${experience} and currently work ${role}`
    : `${experience}, most recently ${role}`;
}

function writeEducation({ qualification, isDegree, school, status }: Education): string {
  if (status === 'inProgress')
    return `I am studying ${isDegree ? 'for ' : ''}${qualification}${formatOptional(' at ', school)}`;
  return status === 'completed' && isDegree
    ? `I hold ${qualification}${formatOptional(' from ', school)}`
    : `My education includes ${qualification}${formatOptional(' at ', school)}`;
}

function writeBackground(facts: WritingFacts, variant: number): string {
  const { position, earlierPosition, education, leadsWithEducation } = facts;
  if (education && leadsWithEducation) {
    if (!position) return writeEducation(education);
    const role = formatRolePhrase(position.title);
    if (isCareer(position))
      return `${writeEducation(education)}, and have ${position.duration} of experience ${role}`;
    // A later paragraph names a position that has a bullet to cite.
    const isCited = facts.evidence.some(
      ({ entry, clause }) => clause && entry.id === position.entryId,
    );
    return writeEducation(education) + (isCited ? '' : `, and have worked ${role}`);
  }
  if (!position) return '';
  return earlierPosition
    ? `${writePosition({ ...position, duration: '' }, variant)}, and previously worked ${formatRolePhrase(earlierPosition.title)}`
    : writePosition(position, variant);
}

function writeSkills({ matchedSkills, otherSkills }: WritingFacts, variant: number): string {
  if (matchedSkills.length < 2) {
    return formatOptional(
      'My skills include ',
      joinList([...matchedSkills, ...otherSkills].slice(0, MAX_SKILL_COUNT)),
    );
  }
  const skills = joinList(matchedSkills.slice(0, MAX_SKILL_COUNT));
  return selectVariant(
    [
      `The skills I would bring to this job include ${skills}`,
      `My relevant skills include ${skills}`,
      `Among the skills you ask for, I can offer ${skills}`,
    ],
    variant,
  );
}

function writeQualifications({
  education,
  leadsWithEducation,
  certifications,
}: WritingFacts): string {
  const mentionsEducation =
    education?.isDegree && !leadsWithEducation && !education.isSecondarySchool;
  return joinSentences([
    mentionsEducation ? writeEducation(education) : '',
    formatOptional('My credentials include ', joinList(certifications)),
  ]);
}

function writeClosing({ company }: WritingFacts, variant: number): string {
  const employer = company || 'your team';
  return joinSentences([
    selectVariant(
      [
        `I would welcome the chance to discuss what I can bring to ${employer}`,
        `I would be glad to talk about how I could contribute to ${employer}`,
        'I would value the opportunity to discuss the role with you',
      ],
      variant,
    ),
    selectVariant(
      ['Thank you for considering my application', 'Thank you for your time and consideration'],
      variant,
    ),
  ]);
}

/** Writes a cover letter from the resume's best evidence for the job. `variant` selects the wording. */
export function writeCoverLetter(facts: WritingFacts, variant: number): string {
  return [
    'Dear Hiring Manager,',
    joinSentences([
      writeOpening(facts, variant),
      writeBackground(facts, variant),
      writeSkills(facts, variant),
    ]),
    ...writeEvidenceParagraphs(facts, variant),
    writeQualifications(facts),
    writeClosing(facts, variant),
    `Sincerely,${formatOptional('\n', facts.name)}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
