import type { FieldTarget } from '@/domain/editing/fieldPath';
import { getVisibleSections } from '@/domain/editing/resumeSections';
import type { ResumeContent, SectionType } from '@/types/resume.types';

import { listEntries, listSkillNames } from './collectResumeFacts';

export interface ParsedField {
  label: string;
  /** What the parser read. */
  value: string;
  /** `missed`: the resume has the field and the parser read nothing. `absent`: it has none. */
  status: 'correct' | 'misread' | 'missed' | 'absent';
  target: FieldTarget;
}

interface FieldReader extends Pick<ParsedField, 'label' | 'target'> {
  readValue: (content: ResumeContent) => string;
}

/** The entry with the latest date. Of entries with equal dates, the first. */
function describeLatestEntry(content: ResumeContent, type: SectionType): string {
  // "present" sorts after every date.
  const datedEntries = listEntries(getVisibleSections(content))
    .filter(({ section }) => section.type === type)
    .map(({ entry }) => ({ entry, date: entry.endDate ?? entry.startDate ?? '' }));
  const latest = datedEntries.find(({ date }) => datedEntries.every((other) => other.date <= date));
  return [latest?.entry.title.trim(), latest?.entry.org.trim()].filter(Boolean).join(', ');
}

const FIELD_READERS: FieldReader[] = [
  {
    label: 'Name',
    target: { kind: 'contact', field: 'name' },
    readValue: ({ contact }) => contact.name,
  },
  {
    label: 'Email',
    target: { kind: 'contact', field: 'email' },
    readValue: ({ contact }) => contact.email,
  },
  {
    label: 'Phone',
    target: { kind: 'contact', field: 'phone' },
    readValue: ({ contact }) => contact.phone,
  },
  {
    label: 'Last job',
    target: { kind: 'sectionType', sectionType: 'experience' },
    readValue: (content) => describeLatestEntry(content, 'experience'),
  },
  {
    label: 'Education',
    target: { kind: 'sectionType', sectionType: 'education' },
    readValue: (content) => describeLatestEntry(content, 'education'),
  },
  {
    label: 'Skills',
    target: { kind: 'sectionType', sectionType: 'skills' },
    readValue: (content) => listSkillNames(getVisibleSections(content)).join(', '),
  },
];

function removePunctuation(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s,;()|–-]/g, '');
}

function getStatus(expectedValue: string, parsedValue: string): ParsedField['status'] {
  if (!expectedValue) return 'absent';
  if (!parsedValue) return 'missed';
  return removePunctuation(parsedValue) === removePunctuation(expectedValue)
    ? 'correct'
    : 'misread';
}

/** Compares the main fields that a parser read from the text of `resume` with what it holds. */
export function compareParsedFields(resume: ResumeContent, parsed: ResumeContent): ParsedField[] {
  return FIELD_READERS.map(({ label, target, readValue }) => {
    const value = readValue(parsed).trim();
    return { label, target, value, status: getStatus(readValue(resume).trim(), value) };
  });
}
