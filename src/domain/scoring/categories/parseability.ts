import { DEFAULT_SECTION_TITLES } from '@/data/sectionTypes';
import { getSectionTitle } from '@/domain/editing/resumeSections';
import { renameSection } from '@/domain/editing/sectionEdits';
import { classifyHeading } from '@/domain/parsing/classifyHeading';
import type { Section, SectionType } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

import { formatShortList, quoteText } from '../adviceText';
import { hasDate, type ResumeFacts } from '../collectResumeFacts';
import { createEntryLocation, createProseLocation } from '../fixLocations';
import type { Deduction, Issue, ScoringInput } from '../scoring.types';
import { createUndatedIssue, MULTI_COLUMN_ISSUE, NO_EXPERIENCE_ISSUE } from '../sharedIssues';

export const MULTI_COLUMN_PARSEABILITY_CAP = 70;
export const CONTACT_LAYOUT_PENALTY = 10;
export const UNNAMED_JOB_PENALTY = 10;
export const UNDATED_JOB_PENALTY = 10;
export const SYMBOL_PENALTY = 10;
export const UNKNOWN_HEADING_PENALTY = 10;

/** The sections that a parser has to find by their headings. */
const CORE_SECTION_TYPES: readonly SectionType[] = ['experience', 'education', 'skills'];

/** Dingbats, private-use glyphs of icon fonts, the replacement character and emoji. */
const SYMBOL_PATTERN = /[\u2600-\u27BF\u2B50\uE000-\uF8FF\uFFFD]|[\uD83C-\uD83E][\uDC00-\uDFFF]/;

const CONTACT_LAYOUT_ISSUE: Issue = {
  id: MULTI_COLUMN_ISSUE.id,
  createAdvice: () => ({
    ...MULTI_COLUMN_ISSUE.createAdvice(),
    detail: 'Icons or a table can hide your contact details from a parser',
  }),
};

function findUnnamedJobDeductions({ jobs }: ResumeFacts): Deduction[] {
  const unnamedJobs = jobs.filter(({ entry }) => !entry.title.trim() || !entry.org.trim());
  if (unnamedJobs.length === 0) return [];
  const issue: Issue = {
    id: 'unnamedJobs',
    createAdvice: () => ({
      category: 'parseability',
      message: `Give ${formatCount(unnamedJobs.length, 'job')} a title and an employer`,
      detail: 'A parser needs both. “Self-employed” counts as an employer.',
      locations: unnamedJobs.map((job) =>
        createEntryLocation(job, job.entry.title.trim() ? 'org' : 'title'),
      ),
    }),
  };
  return [{ issue, points: unnamedJobs.length * UNNAMED_JOB_PENALTY }];
}

function findUndatedJobDeductions({ jobs }: ResumeFacts): Deduction[] {
  const undatedJobs = jobs.filter(({ entry }) => !hasDate(entry));
  if (undatedJobs.length === 0) return [];
  const issue = createUndatedIssue(undatedJobs, 'parseability');
  return [{ issue, points: undatedJobs.length * UNDATED_JOB_PENALTY }];
}

function findSymbolDeductions({ proseFields }: ResumeFacts): Deduction[] {
  const fields = proseFields.filter(({ text }) => SYMBOL_PATTERN.test(text));
  if (fields.length === 0) return [];
  const issue: Issue = {
    id: 'symbols',
    createAdvice: () => ({
      category: 'parseability',
      message: 'Replace emoji and symbols with words',
      detail: 'A parser may drop them or read them as stray characters',
      locations: fields.map(createProseLocation),
    }),
  };
  return [{ issue, points: SYMBOL_PENALTY }];
}

function createUnknownHeadingIssue(sections: Section[]): Issue {
  return {
    id: 'unknownHeadings',
    createAdvice: () => ({
      category: 'parseability',
      message: 'Use standard section headings',
      detail: `A parser may not recognise ${formatShortList(sections.map(getSectionTitle).map(quoteText))}`,
      locations: sections.map((section) => ({
        target: { kind: 'section', sectionId: section.id },
        label: 'Section heading',
        text: getSectionTitle(section),
        replacement: DEFAULT_SECTION_TITLES[section.type],
      })),
      automaticEdit: {
        confirmation: `Renamed ${formatCount(sections.length, 'section')}`,
        apply: (draft) => sections.forEach(({ id }) => renameSection(draft, id, '')),
      },
    }),
  };
}

function findHeadingDeductions({ sections }: ResumeFacts): Deduction[] {
  const hasUnknownHeading = ({ title }: Section): boolean =>
    Boolean(title?.trim()) && classifyHeading(title ?? '') === null;
  const renamedSections = CORE_SECTION_TYPES.flatMap((sectionType) => {
    const sectionsOfType = sections.filter(({ type }) => type === sectionType);
    return sectionsOfType.every(hasUnknownHeading) ? sectionsOfType.slice(0, 1) : [];
  });
  if (renamedSections.length === 0) return [];
  const points = renamedSections.length * UNKNOWN_HEADING_PENALTY;
  return [{ issue: createUnknownHeadingIssue(renamedSections), points }];
}

export function findParseabilityDeductions({ facts, template }: ScoringInput): Deduction[] {
  const deductions = [
    ...findUnnamedJobDeductions(facts),
    ...findUndatedJobDeductions(facts),
    ...findSymbolDeductions(facts),
    ...findHeadingDeductions(facts),
  ];
  if (!template.singleColumn) {
    deductions.push({ issue: MULTI_COLUMN_ISSUE, cap: MULTI_COLUMN_PARSEABILITY_CAP });
  }
  if (template.traits.contactIcons || template.traits.contactTable) {
    deductions.push({ issue: CONTACT_LAYOUT_ISSUE, points: CONTACT_LAYOUT_PENALTY });
  }
  if (!facts.hasBody) deductions.push({ issue: NO_EXPERIENCE_ISSUE, cap: 0 });
  return deductions;
}
