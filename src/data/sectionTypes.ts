import type { DetailSectionType, SectionType } from '@/types/resume.types';

export const DEFAULT_SECTION_TITLES: Record<SectionType, string> = {
  experience: 'Experience',
  education: 'Education',
  projects: 'Projects',
  certifications: 'Certifications',
  awards: 'Awards',
  volunteering: 'Volunteering',
  publications: 'Publications',
  skills: 'Skills',
  languages: 'Languages',
  custom: 'Additional Information',
};

export type ExtraFieldKey = 'grade' | 'url' | 'credentialId' | 'authors';

/** The keys of `Entry.extra` that each section type edits and prints. */
export const EXTRA_FIELD_KEYS: Record<DetailSectionType, readonly ExtraFieldKey[]> = {
  experience: [],
  education: ['grade'],
  projects: ['url'],
  certifications: ['credentialId', 'url'],
  awards: [],
  volunteering: [],
  publications: ['authors', 'url'],
  custom: ['url'],
};

/** Section types whose entries usually have one date, stored in `endDate`, instead of a range. */
export const SINGLE_DATE_SECTION_TYPES: readonly SectionType[] = [
  'certifications',
  'awards',
  'publications',
];
