import {
  getSectionTitle,
  getVisibleSections,
  isDetailSection,
  isSkillSection,
} from '@/domain/editing/resumeSections';
import { getWebHref } from '@/domain/rendering/linkTargets';
import type {
  DetailSection,
  DetailSectionType,
  Entry,
  Resume,
  SkillEntry,
  SkillSectionType,
} from '@/types/resume.types';

const SCHEMA_URL = 'https://raw.githubusercontent.com/jsonresume/resume-schema/v1.0.0/schema.json';

type JsonValue = string | string[] | JsonObject | JsonObject[] | undefined;
interface JsonObject {
  [key: string]: JsonValue;
}

function isEmptyValue(value: JsonValue): boolean {
  return (
    value === undefined ||
    Object.keys(typeof value === 'string' ? value.trim() : value).length === 0
  );
}

/** The schema's `email` and `uri` formats reject an empty string, so empty fields are omitted. */
function omitEmptyFields(fields: JsonObject): JsonObject {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => !isEmptyValue(value)));
}

function convertUrl(text = ''): string {
  return getWebHref(text.trim()) ?? text;
}

/** The format marks a current position by the absence of `endDate`. */
function convertDateRange({ startDate, endDate }: Entry): JsonObject {
  return { startDate: startDate ?? '', endDate: endDate === 'present' ? '' : (endDate ?? '') };
}

function getSingleDate({ startDate, endDate }: Entry): string {
  return (endDate === 'present' ? startDate : (endDate ?? startDate)) ?? '';
}

/** Maps an entry to the format's fields. Those that it lacks are added, as its schema allows. */
function convertEntry(entry: Entry, section: DetailSection): JsonObject {
  const { title, org, extra } = entry;
  const highlights = entry.bullets.map((bullet) => bullet.text);
  const summary = highlights.join('\n');
  const range = convertDateRange(entry);
  const date = getSingleDate(entry);
  const fieldsByType: Record<DetailSectionType, JsonObject> = {
    experience: { name: org, position: title, ...range, highlights },
    volunteering: { organization: org, position: title, ...range, highlights },
    education: {
      institution: org,
      studyType: title,
      ...range,
      score: extra.grade,
      courses: highlights,
    },
    projects: { name: title, entity: org, ...range, highlights },
    custom: { name: title, entity: org, ...range, highlights, type: getSectionTitle(section) },
    certifications: { name: title, issuer: org, date, credentialId: extra.credentialId, summary },
    awards: { title, awarder: org, date, summary },
    publications: {
      name: title,
      publisher: org,
      releaseDate: date,
      authors: extra.authors,
      summary,
    },
  };
  return omitEmptyFields({
    ...fieldsByType[section.type],
    location: entry.location,
    url: convertUrl(extra.url),
  });
}

/** Skills of one group and level become one item whose `keywords` are the skills. */
function convertSkills(skills: SkillEntry[]): JsonObject[] {
  const items = new Map<string, { name: string; level?: string; keywords: string[] }>();
  for (const { id, name, level, group } of skills) {
    const groupName = group?.trim();
    const key = groupName ? JSON.stringify([groupName, level ?? '']) : id;
    const item = items.get(key) ?? { name: groupName || name, level, keywords: [] };
    if (groupName) item.keywords.push(name);
    items.set(key, item);
  }
  return [...items.values()].map(omitEmptyFields);
}

function convertBasics({ contact, headline, summary }: Resume): JsonObject {
  const links = contact.links.map((link) => link.trim()).filter(Boolean);
  const [url, ...profileUrls] = links.flatMap((link) => getWebHref(link) ?? []);
  const usernames = links.filter((link) => !getWebHref(link));
  const [city, ...regionParts] = contact.location.split(',');
  return omitEmptyFields({
    name: contact.name,
    label: headline,
    email: contact.email.trim(),
    phone: contact.phone,
    url,
    summary,
    location: omitEmptyFields({ city: city?.trim(), region: regionParts.join(',').trim() }),
    profiles: [
      ...profileUrls.map((profileUrl) => ({ url: profileUrl })),
      ...usernames.map((username) => ({ username })),
    ],
  });
}

/** The visible content of `resume` in version 1.0.0 of the JSON Resume format. */
export function convertToJsonResume(resume: Resume): JsonObject {
  const sections = getVisibleSections(resume);
  const convertEntries = (...types: DetailSectionType[]): JsonObject[] =>
    sections
      .filter(isDetailSection)
      .filter((section) => types.includes(section.type))
      .flatMap((section) => section.entries.map((entry) => convertEntry(entry, section)));
  const getSkillEntries = (type: SkillSectionType): SkillEntry[] =>
    sections
      .filter(isSkillSection)
      .flatMap((section) => (section.type === type ? section.entries : []));

  return omitEmptyFields({
    $schema: SCHEMA_URL,
    basics: convertBasics(resume),
    work: convertEntries('experience'),
    volunteer: convertEntries('volunteering'),
    education: convertEntries('education'),
    awards: convertEntries('awards'),
    certificates: convertEntries('certifications'),
    publications: convertEntries('publications'),
    skills: convertSkills(getSkillEntries('skills')),
    languages: getSkillEntries('languages').map(({ name, level }) =>
      omitEmptyFields({ language: name, fluency: level }),
    ),
    projects: convertEntries('projects', 'custom'),
  });
}
