import { addIndefiniteArticle, joinList } from '../formatText';
import type { WritingFacts } from './collectFacts';
import {
  cleanTitle,
  formatOrganization,
  isCareerBreak,
  type Education,
  type Position,
} from './describeBackground';
import {
  formatOptional,
  joinSentences,
  selectEvidence,
  selectVariant,
  type CitableEvidence,
} from './phrasing';

const MAX_SKILL_COUNT = 4;
const EVIDENCE_COUNT = 5;
const MAX_CLAUSES_PER_ENTRY = 3;
const MAX_ENTRY_COUNT = 2;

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
  const role = addIndefiniteArticle(title);
  if (!duration)
    return `${isCurrent ? 'I currently work' : 'I have worked'} as ${role}${formatOptional(' at ', employer)}`;
  const experience = `${selectVariant(['I have', 'I bring'], variant)} ${duration} of experience`;
  if (hasSingleTitle) return `${experience} as ${role}`;
  return isCurrent
    ? selectVariant(
        [
          `I am ${role} with ${duration} of experience`,
          `${experience} and currently work as ${role}`,
        ],
        variant,
      )
    : `${experience}, including time as ${role}`;
}

function writeEducation({ qualification, isDegree, school, status }: Education): string {
  if (status === 'inProgress')
    return `I am studying ${isDegree ? 'for ' : ''}${qualification}${formatOptional(' at ', school)}`;
  return status === 'completed' && isDegree
    ? `I hold ${qualification}${formatOptional(' from ', school)}`
    : `My education includes ${qualification}${formatOptional(' at ', school)}`;
}

function writeSkills({ matchedSkills, otherSkills }: WritingFacts, variant: number): string {
  if (matchedSkills.length < 2) {
    return formatOptional(
      'My skills include ',
      joinList([...matchedSkills, ...otherSkills].slice(0, MAX_SKILL_COUNT)),
    );
  }
  const skills = joinList(matchedSkills.slice(0, MAX_SKILL_COUNT));
  const quantifier = matchedSkills.length === 2 ? 'both' : 'all';
  return selectVariant(
    [
      `My skills include ${skills}, ${quantifier} of which your posting asks for`,
      `The role calls for ${skills}, which are ${quantifier} part of my background`,
      `I would bring skills in ${skills} to your team`,
    ],
    variant,
  );
}

/** The phrase that says where a bullet happened, such as "At Fernhill Markets". */
function describeSetting({ entry, sectionType }: CitableEvidence, facts: WritingFacts): string {
  const [title, organization] = [cleanTitle(entry.title), formatOrganization(entry.org)];
  if (sectionType === 'education')
    return `During my studies${formatOptional(' at ', organization)}`;
  if (isCareerBreak(title)) return 'During a career break';
  if (sectionType === 'volunteering')
    return `As a volunteer${formatOptional(' with ', organization)}`;
  if (sectionType === 'projects')
    return title
      ? `For my ${title.replace(/^(?:the|an?|my) | project$/gi, '')} project`
      : 'In one project';
  const isIntroduced =
    !facts.leadsWithEducation &&
    facts.position?.title === title &&
    facts.position.employer === organization;
  if (title && !isIntroduced)
    return `As ${addIndefiniteArticle(title)}${formatOptional(' at ', organization)}`;
  if (organization && facts.position?.duration) return `At ${organization}`;
  return entry.endDate === 'present'
    ? 'In my current role'
    : `In ${isIntroduced ? 'that' : 'a previous'} role`;
}

function writeEvidenceParagraph(
  items: readonly CitableEvidence[],
  facts: WritingFacts,
  variant: number,
): string {
  return joinSentences(
    items.slice(0, MAX_CLAUSES_PER_ENTRY).map((item, index) => {
      const { text, tense } = item.clause;
      const statement = tense === 'infinitive' ? `my role was to ${text}` : `I ${text}`;
      if (index === 0) return `${describeSetting(item, facts)}, ${statement}`;
      if (index > 1)
        return `${selectVariant(['In addition', 'Beyond that'], variant)}, ${tense === 'infinitive' ? `my duty was to ${text}` : statement}`;
      if (tense === 'infinitive') return `It was also my job to ${text}`;
      return text.startsWith('was ') ? `I was also ${text.slice(4)}` : `I also ${text}`;
    }),
  );
}

function writeEvidenceParagraphs(facts: WritingFacts, variant: number): string[] {
  const entries = [
    ...new Set(facts.evidence.filter((item) => item.clause).map((item) => item.entry)),
  ].slice(0, MAX_ENTRY_COUNT);
  const evidence = selectEvidence(
    facts.evidence.filter((item) => entries.includes(item.entry)),
    EVIDENCE_COUNT,
    variant,
  );
  return entries.map((entry) =>
    writeEvidenceParagraph(
      evidence.filter((item) => item.entry === entry),
      facts,
      variant,
    ),
  );
}

function writeQualifications({
  education,
  leadsWithEducation,
  certifications,
}: WritingFacts): string {
  const mentionsEducation =
    education?.isDegree && !leadsWithEducation && !/high school/i.test(education.qualification);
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
  const { position, education, leadsWithEducation, name } = facts;
  const background =
    education && leadsWithEducation
      ? writeEducation(education)
      : position && writePosition(position, variant);
  return [
    'Dear Hiring Manager,',
    joinSentences([writeOpening(facts, variant), background ?? '', writeSkills(facts, variant)]),
    ...writeEvidenceParagraphs(facts, variant),
    writeQualifications(facts),
    writeClosing(facts, variant),
    `Sincerely,${formatOptional('\n', name)}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
