import type { FieldTarget } from '@/domain/editing/fieldPath';
import { getVisibleSections } from '@/domain/editing/resumeSections';
import type { Resume, SectionType } from '@/types/resume.types';

import { MIN_SKILL_COUNT } from './categories/sections';
import {
  countDistinctSkills,
  hasDate,
  listEntries,
  listSkillNames,
  WORK_SECTION_TYPES,
  type SectionEntry,
} from './collectResumeFacts';
import { isValidEmail, isValidPhone } from './contactValidation';
import { containsResultNumber } from './containsResultNumber';
import { createEntryLocation, createUndatedLocation } from './fixLocations';
import { createBulletTarget } from './listProseFields';

export interface CompletenessCheck {
  /** Names what the check looks for, such as "Phone number". */
  label: string;
  passed: boolean;
  target: FieldTarget;
}

const EXPERIENCE_TARGET: FieldTarget = { kind: 'sectionType', sectionType: 'experience' };

/** A custom section may hold interests or references, which have no dates. */
function checkDates(entries: SectionEntry[]): CompletenessCheck {
  const datableEntries = entries.filter(({ section }) => section.type !== 'custom');
  const undatedEntry = datableEntries.find(({ entry }) => !hasDate(entry));
  return {
    label: 'Dates on every entry',
    passed: datableEntries.length > 0 && !undatedEntry,
    target: undatedEntry ? createUndatedLocation(undatedEntry).target : EXPERIENCE_TARGET,
  };
}

function getFirstBulletTarget(parent: SectionEntry): FieldTarget {
  const [bullet] = parent.entry.bullets;
  return bullet
    ? createBulletTarget(parent, bullet.id)
    : createEntryLocation(parent, 'bullets').target;
}

function checkResultNumber(entries: SectionEntry[]): CompletenessCheck {
  const workEntry = entries.find(({ section }) => WORK_SECTION_TYPES.includes(section.type));
  return {
    label: 'A bullet with a number',
    passed: entries.some(({ entry }) =>
      entry.bullets.some(({ text }) => containsResultNumber(text)),
    ),
    target: workEntry ? getFirstBulletTarget(workEntry) : EXPERIENCE_TARGET,
  };
}

/** The ten checks of the completeness meter. Hidden content passes none. */
export function calculateCompleteness(resume: Resume): CompletenessCheck[] {
  const { title, contact, summary } = resume;
  const sections = getVisibleSections(resume);
  const entries = listEntries(sections);
  const checkSection = (label: string, sectionType: SectionType): CompletenessCheck => ({
    label,
    passed: sections.some(({ type }) => type === sectionType),
    target: { kind: 'sectionType', sectionType },
  });
  return [
    { label: 'Resume title', passed: title.trim() !== '', target: { kind: 'title' } },
    {
      label: 'Name',
      passed: contact.name.trim() !== '',
      target: { kind: 'contact', field: 'name' },
    },
    {
      label: 'Email',
      passed: isValidEmail(contact.email),
      target: { kind: 'contact', field: 'email' },
    },
    {
      label: 'Phone number',
      passed: isValidPhone(contact.phone),
      target: { kind: 'contact', field: 'phone' },
    },
    { label: 'Summary', passed: summary.trim() !== '', target: { kind: 'summary' } },
    checkSection('Work experience', 'experience'),
    checkSection('Education', 'education'),
    {
      label: `At least ${MIN_SKILL_COUNT} skills`,
      passed: countDistinctSkills(listSkillNames(sections)) >= MIN_SKILL_COUNT,
      target: { kind: 'sectionType', sectionType: 'skills' },
    },
    checkDates(entries),
    checkResultNumber(entries),
  ];
}
