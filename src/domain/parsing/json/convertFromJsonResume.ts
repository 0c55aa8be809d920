import { EXTRA_FIELD_KEYS, type ExtraFieldKey } from '@/data/sectionTypes';
import type {
  DetailSectionType,
  Entry,
  ResumeContent,
  Section,
  SkillEntry,
} from '@/types/resume.types';

import { parseResumeDate } from '../parseResumeDate';
import type { JsonResume, JsonResumeItem } from './jsonResumeSchema';

function parseJsonDate(text: string): string | null {
  return parseResumeDate(text.replace(/[T ]\d\d:\d\d.*$/, ''));
}

function getNames(item: JsonResumeItem, type: DetailSectionType): Pick<Entry, 'title' | 'org'> {
  if (type === 'experience' || type === 'volunteering') {
    return {
      title: item.position || item.title,
      org: item.organization || item.company || item.name,
    };
  }
  if (type === 'education') {
    return {
      title: [item.studyType, item.area].filter(Boolean).join(', '),
      org: item.institution || item.name,
    };
  }
  return {
    title: item.title || item.name,
    org: item.entity || item.issuer || item.awarder || item.publisher,
  };
}

function convertEntry(
  item: JsonResumeItem,
  type: DetailSectionType,
  createId: () => string,
): Entry {
  const endText = item.endDate || item.date || item.releaseDate;
  const startDate = parseJsonDate(item.startDate);
  const details: Record<ExtraFieldKey, string> = {
    grade: item.score || item.gpa,
    url: item.url || item.website,
    credentialId: item.credentialId,
    authors: item.authors.join(', '),
  };
  const bulletTexts = [
    // A date that cannot be read stays visible as text.
    ...[item.startDate, endText].filter((text) => parseJsonDate(text) === null),
    item.roles.join(', '),
    ...[item.description, item.summary, item.reference].flatMap((text) => text.split('\n')),
    ...item.highlights,
    ...item.courses,
    item.keywords.join(', '),
  ];
  return {
    id: createId(),
    ...getNames(item, type),
    location: item.location,
    startDate: startDate === 'present' ? null : startDate,
    // The format marks a current position by the absence of `endDate`.
    endDate: startDate && !endText ? 'present' : parseJsonDate(endText),
    bullets: bulletTexts
      .filter((text) => text.trim())
      .map((text) => ({ id: createId(), text: text.trim() })),
    extra: Object.fromEntries(
      EXTRA_FIELD_KEYS[type].filter((key) => details[key]).map((key) => [key, details[key]]),
    ),
  };
}

function convertSkills(item: JsonResumeItem, createId: () => string): SkillEntry[] {
  const name = item.language || item.name;
  const level = item.fluency || item.level;
  const skills =
    item.keywords.length > 0
      ? item.keywords.map((keyword) => ({ name: keyword, ...(name && { group: name }) }))
      : [{ name }];
  return skills
    .filter((skill) => skill.name)
    .map((skill) => ({ id: createId(), ...skill, ...(level && { level }) }));
}

export function convertFromJsonResume(resume: JsonResume, createId: () => string): ResumeContent {
  const createDetailSection = (
    type: DetailSectionType,
    items: JsonResumeItem[],
    title?: string,
  ): Section => ({
    id: createId(),
    type,
    collapsed: false,
    ...(title && { title }),
    entries: items.map((item) => convertEntry(item, type, createId)),
  });
  // The format has no custom section, so the app exports one as projects whose `type` is its heading.
  const isCustom = ({ type }: JsonResumeItem): boolean => /^\p{Lu}/u.test(type);
  const customTitles = [...new Set(resume.projects.filter(isCustom).map(({ type }) => type))];
  const sections = [
    createDetailSection('experience', resume.work),
    createDetailSection('education', resume.education),
    ...(['skills', 'languages'] as const).map((type): Section => ({
      id: createId(),
      type,
      collapsed: false,
      entries: resume[type].flatMap((item) => convertSkills(item, createId)),
    })),
    createDetailSection(
      'projects',
      resume.projects.filter((item) => !isCustom(item)),
    ),
    createDetailSection('certifications', resume.certificates),
    createDetailSection('awards', resume.awards),
    createDetailSection('volunteering', resume.volunteer),
    createDetailSection('publications', resume.publications),
    ...customTitles.map((title) =>
      createDetailSection(
        'custom',
        resume.projects.filter(({ type }) => type === title),
        title,
      ),
    ),
    createDetailSection('custom', resume.interests, 'Interests'),
    createDetailSection('custom', resume.references, 'References'),
  ].filter((section) => section.entries.length > 0);

  const { name, label, email, phone, location, summary, url, website, profiles } = resume.basics;
  const profileLinks = profiles.map(
    (profile) => profile.url || [profile.network, profile.username].filter(Boolean).join(': '),
  );
  return {
    ...(label && { headline: label }),
    contact: {
      name,
      email,
      phone,
      location,
      links: [url, website, ...profileLinks].filter(Boolean),
    },
    summary,
    sections,
    sectionOrder: sections.map((section) => section.id),
  };
}
