import { EXTRA_FIELD_KEYS, type ExtraFieldKey } from '@/data/sectionTypes';
import { formatDateRange } from '@/domain/dates/resumeDates';
import {
  getSectionTitle,
  getVisibleSections,
  isSkillSection,
} from '@/domain/editing/resumeSections';
import type {
  LayoutContact,
  LayoutEntry,
  LayoutSection,
  LayoutSkill,
  LayoutSkillGroup,
  LayoutText,
  ResumeLayout,
} from '@/types/layout.types';
import type {
  Contact,
  DetailSectionType,
  Entry,
  ResumeContent,
  Section,
  SkillEntry,
} from '@/types/resume.types';

import { getEmailHref, getPhoneHref, getWebHref } from './linkTargets';
import { normalizeLine, splitIntoLines } from './normalizeText';

const DETAIL_LABELS: Partial<Record<ExtraFieldKey, string>> = {
  grade: 'Grade',
  credentialId: 'Credential ID',
  authors: 'Authors',
};
/** Matches a value that carries its own label, such as "GPA 3.8". */
const LABELED_DETAIL_PATTERN = /\b(?:c?gpa|grade|id|licen[cs]e)\b/i;
/** A typed list marker, which would follow the printed one. A dash before a digit may be a sign. */
const TYPED_MARKER_PATTERN = /^(?:• ?|[-–*] (?=\p{L}))/u;

function buildContacts({ email, phone, location, links }: Contact): LayoutContact[] {
  const buildContact = (
    kind: LayoutContact['kind'],
    value: string,
    getHref: (text: string) => string | null,
  ): LayoutContact => {
    const text = normalizeLine(value);
    return { kind, text, href: getHref(text) };
  };
  return [
    buildContact('email', email, getEmailHref),
    buildContact('phone', phone, getPhoneHref),
    buildContact('location', location, () => null),
    ...links.map((link) => buildContact('link', link, getWebHref)),
  ].filter((contact) => contact.text);
}

function buildDetails(entry: Entry, sectionType: DetailSectionType): LayoutText[] {
  return EXTRA_FIELD_KEYS[sectionType].flatMap((key) => {
    const value = normalizeLine(entry.extra[key] ?? '');
    if (!value) return [];
    const label = LABELED_DETAIL_PATTERN.test(value) ? undefined : DETAIL_LABELS[key];
    return {
      text: label ? `${label}: ${value}` : value,
      href: key === 'url' ? getWebHref(value) : null,
    };
  });
}

function buildEntry(entry: Entry, sectionType: DetailSectionType): LayoutEntry {
  return {
    id: entry.id,
    title: normalizeLine(entry.title),
    organization: normalizeLine(entry.org),
    location: normalizeLine(entry.location),
    dates: formatDateRange(entry),
    details: buildDetails(entry, sectionType),
    bullets: entry.bullets
      .map(({ id, text }) => ({ id, text: normalizeLine(text).replace(TYPED_MARKER_PATTERN, '') }))
      .filter((bullet) => bullet.text),
  };
}

/** Ungrouped skills come first: after a labelled group, a parser would read them as part of it. */
function buildSkillGroups(entries: SkillEntry[]): LayoutSkillGroup[] {
  const skillsByLabel = new Map<string, LayoutSkill[]>([['', []]]);
  for (const entry of entries) {
    const label = normalizeLine(entry.group ?? '');
    const name = normalizeLine(entry.name);
    const level = normalizeLine(entry.level ?? '');
    const skills = skillsByLabel.get(label) ?? [];
    skills.push({ name, level, text: level ? `${name} (${level})` : name });
    skillsByLabel.set(label, skills);
  }
  return Array.from(skillsByLabel, ([label, skills]) => ({ label, skills })).filter(
    (group) => group.skills.length > 0,
  );
}

function buildSection(section: Section): LayoutSection {
  const heading = normalizeLine(getSectionTitle(section));
  if (isSkillSection(section)) {
    const groups = buildSkillGroups(section.entries);
    return { kind: 'skills', type: section.type, heading, groups };
  }
  const entries = section.entries.map((entry) => buildEntry(entry, section.type));
  return { kind: 'entries', type: section.type, heading, entries };
}

/** The content that every export prints: visible sections in order, with formatted dates. */
export function buildResumeLayout(resume: ResumeContent): ResumeLayout {
  const paragraphs = splitIntoLines(resume.summary);
  const summary: LayoutSection = {
    kind: 'summary',
    type: 'summary',
    heading: 'Summary',
    paragraphs,
  };
  return {
    name: normalizeLine(resume.contact.name),
    headline: normalizeLine(resume.headline ?? ''),
    contacts: buildContacts(resume.contact),
    sections: [
      ...(paragraphs.length > 0 ? [summary] : []),
      ...getVisibleSections(resume).map(buildSection),
    ],
  };
}

export function isBlankLayout({ name, headline, contacts, sections }: ResumeLayout): boolean {
  return !name && !headline && contacts.length === 0 && sections.length === 0;
}
