import { formatDateRange } from '@/domain/dates/resumeDates';
import { getSectionTitle, isSkillSection } from '@/domain/editing/resumeSections';
import type { Resume, Section } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

/** The footer repeats the name, and must not stand in for the name in the header. */
const PAGE_FOOTER_PATTERN = /^.* – Page \d+ of \d+$/gm;

/** Fields that follow the previous step and precede the next, in any order among themselves. */
type ReadingStep = string[];

function listSectionSteps(section: Section): ReadingStep[] {
  if (isSkillSection(section)) {
    return section.entries.flatMap(({ group, name, level }, index) => [
      ...(group && group !== section.entries[index - 1]?.group ? [[group]] : []),
      [level ? `${name} (${level})` : name],
    ]);
  }
  return section.entries.flatMap((entry) => [
    [entry.title, entry.org, entry.location, formatDateRange(entry), ...Object.values(entry.extra)],
    ...entry.bullets.map((bullet) => [bullet.text]),
  ]);
}

/** Every field of `resume`, taken from the record and not from the layout under test. */
export function listReadingSteps(resume: Resume, { traits }: Template): ReadingStep[] {
  const { name, email, phone, location, links } = resume.contact;
  const hasCapitalName = traits.name === 'capitals' || traits.name === 'boldCapitals';
  const formatHeading = (heading: string): string =>
    traits.headingText === 'capitals' ? heading.toUpperCase() : heading;
  return [
    [hasCapitalName ? name.toUpperCase() : name],
    [resume.headline ?? '', email, phone, location, ...links],
    [formatHeading('Summary')],
    [resume.summary],
    ...resume.sections.flatMap((section) => [
      [formatHeading(getSectionTitle(section))],
      ...listSectionSteps(section),
    ]),
  ].map((step) => step.filter(Boolean));
}

/** A line may wrap at a space or beside a dash or an ideograph. Any other gap breaks the field. */
function createFieldPattern(field: string): RegExp {
  const source = field
    .replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')
    .replace(/ /g, '\\s+')
    .replace(/[—\p{Script=Han}]/gu, '\\n?$&\\n?');
  return new RegExp(source, 'g');
}

/** The fields that `extractedText` lacks, holds in pieces, or holds out of order. */
export function findMisreadFields(extractedText: string, steps: ReadingStep[]): string[] {
  const text = extractedText.replace(PAGE_FOOTER_PATTERN, '');
  const misreadFields: string[] = [];
  let stepStart = 0;
  for (const step of steps) {
    let stepEnd = stepStart;
    for (const field of step) {
      const pattern = createFieldPattern(field);
      pattern.lastIndex = stepStart;
      if (pattern.test(text)) stepEnd = Math.max(stepEnd, pattern.lastIndex);
      else misreadFields.push(field);
    }
    stepStart = stepEnd;
  }
  return misreadFields;
}
