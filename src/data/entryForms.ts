import type { DetailSectionType, SkillSectionType } from '@/types/resume.types';

import type { ExtraFieldKey } from './sectionTypes';

/** The editor's wording for the entries of one section type. */
export interface EntryForm {
  addLabel: string;
  untitledLabel: string;
  titleLabel: string;
  orgLabel: string;
  hasLocation: boolean;
  /** The label of the date field when the entry has no start date field. */
  singleDateLabel?: string;
  /** The label of the shortcut that sets the end date to Present. */
  currentLabel?: string;
  bulletPlaceholder: string;
}

export const ENTRY_FORMS: Record<DetailSectionType, EntryForm> = {
  experience: {
    addLabel: 'Add experience',
    untitledLabel: 'New position',
    titleLabel: 'Job title',
    orgLabel: 'Company',
    hasLocation: true,
    currentLabel: 'I work here now',
    bulletPlaceholder: 'What you did, and what came of it',
  },
  education: {
    addLabel: 'Add education',
    untitledLabel: 'New qualification',
    titleLabel: 'Degree or course',
    orgLabel: 'School',
    hasLocation: true,
    currentLabel: 'I study here now',
    bulletPlaceholder: 'Thesis, honours or relevant courses',
  },
  projects: {
    addLabel: 'Add project',
    untitledLabel: 'New project',
    titleLabel: 'Project name',
    orgLabel: 'Role or client',
    hasLocation: false,
    currentLabel: 'This is ongoing',
    bulletPlaceholder: 'What you made, and who used it',
  },
  certifications: {
    addLabel: 'Add certification',
    untitledLabel: 'New certification',
    titleLabel: 'Certification',
    orgLabel: 'Issuer',
    hasLocation: false,
    singleDateLabel: 'Date earned',
    bulletPlaceholder: 'What it covers, or when it expires',
  },
  awards: {
    addLabel: 'Add award',
    untitledLabel: 'New award',
    titleLabel: 'Award',
    orgLabel: 'Awarded by',
    hasLocation: false,
    singleDateLabel: 'Date awarded',
    bulletPlaceholder: 'What it was for',
  },
  volunteering: {
    addLabel: 'Add volunteering',
    untitledLabel: 'New role',
    titleLabel: 'Role',
    orgLabel: 'Organisation',
    hasLocation: true,
    currentLabel: 'I volunteer here now',
    bulletPlaceholder: 'What you did, and who it helped',
  },
  publications: {
    addLabel: 'Add publication',
    untitledLabel: 'New publication',
    titleLabel: 'Title',
    orgLabel: 'Published in',
    hasLocation: false,
    singleDateLabel: 'Date published',
    bulletPlaceholder: 'The main finding, or your part in it',
  },
  custom: {
    addLabel: 'Add entry',
    untitledLabel: 'New entry',
    titleLabel: 'Title',
    orgLabel: 'Subtitle',
    hasLocation: true,
    currentLabel: 'This is ongoing',
    bulletPlaceholder: 'Details',
  },
};

export const EXTRA_FIELD_LABELS: Record<ExtraFieldKey, string> = {
  grade: 'Grade or GPA',
  url: 'Link',
  credentialId: 'Credential ID',
  authors: 'Authors',
};

/** The editor's wording for a skills or languages section. */
export interface SkillForm {
  noun: string;
  addLabel: string;
  nameLabel: string;
  levels: readonly string[];
  hasGroups: boolean;
}

export const SKILL_FORMS: Record<SkillSectionType, SkillForm> = {
  skills: {
    noun: 'skill',
    addLabel: 'Add skills',
    nameLabel: 'Skill',
    levels: ['Beginner', 'Intermediate', 'Advanced', 'Expert'],
    hasGroups: true,
  },
  languages: {
    noun: 'language',
    addLabel: 'Add languages',
    nameLabel: 'Language',
    levels: ['Basic', 'Conversational', 'Professional', 'Fluent', 'Native'],
    hasGroups: false,
  },
};
