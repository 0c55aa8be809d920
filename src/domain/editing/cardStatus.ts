import { formatDateRange } from '@/domain/dates/resumeDates';
import { MIN_SKILL_COUNT } from '@/domain/scoring/categories/sections';
import { countDistinctSkills, listSkillNames } from '@/domain/scoring/collectResumeFacts';
import { isValidEmail, isValidPhone } from '@/domain/scoring/contactValidation';
import { containsResultNumber } from '@/domain/scoring/containsResultNumber';
import { countWords } from '@/domain/scoring/countWords';
import type { Contact, Entry, Resume } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

import { hasDateError } from './dateEdits';
import { isBulletTooLong } from './findBulletHint';
import { findSection } from './resumeLookup';
import { getVisibleSections, isBlankEntry, isDetailSection } from './resumeSections';

/** The short text in a card's header. */
export interface CardStatus {
  text: string;
  needsAttention: boolean;
}

function createStatus(text: string): CardStatus {
  return { text, needsAttention: false };
}

function createWarning(text: string): CardStatus {
  return { text, needsAttention: true };
}

export function getContactStatus({ name, email, phone }: Contact): CardStatus {
  if (!name.trim()) return createWarning('Name missing');
  if (!isValidEmail(email)) return createWarning(email.trim() ? 'Check email' : 'Email missing');
  if (!isValidPhone(phone)) return createWarning(phone.trim() ? 'Check phone' : 'Phone missing');
  return createStatus('Complete');
}

export function getSummaryStatus(summary: string): CardStatus {
  return summary.trim()
    ? createStatus(formatCount(countWords(summary), 'word'))
    : createWarning('Empty');
}

/** Names an error that the user must correct inside `entry`. */
export function findEntryError(entry: Entry): string | undefined {
  if (hasDateError(entry)) return 'Check dates';
  return entry.bullets.some(({ text }) => isBulletTooLong(text)) ? 'Bullet too long' : undefined;
}

export function getSectionStatus(resume: Resume, sectionId: string): CardStatus {
  const section = findSection(resume, sectionId);
  if (!section || section.hidden) return createStatus('Hidden');
  if (section.type === 'skills') {
    const skillCount = countDistinctSkills(listSkillNames(getVisibleSections(resume)));
    if (skillCount === 0) return createWarning(`Add ${MIN_SKILL_COUNT} skills`);
    if (skillCount < MIN_SKILL_COUNT)
      return createWarning(`Add ${MIN_SKILL_COUNT - skillCount} more`);
  }
  const entryCount = section.entries.length;
  const isEmpty = isDetailSection(section) ? section.entries.every(isBlankEntry) : entryCount === 0;
  if (isEmpty) return createWarning('Empty');
  if (!isDetailSection(section)) {
    return createStatus(formatCount(entryCount, section.type === 'skills' ? 'skill' : 'language'));
  }
  const error = section.entries.map(findEntryError).find(Boolean);
  return error ? createWarning(error) : createStatus(formatCount(entryCount, 'entry', 'entries'));
}

/** The entry's dates without their months, such as "2023 – Present", for a narrow row. */
export function formatYearRange(entry: Entry): string {
  const [startYear = null, endYear = null] = [entry.startDate, entry.endDate].map(
    (date) => date?.split('-')[0],
  );
  return formatDateRange({ startDate: startYear, endDate: endYear });
}

/** Such as "2 of 5 have a number". Blank bullets are not counted. */
export function formatNumberShare({ bullets }: Entry): string {
  const texts = bullets.map(({ text }) => text).filter((text) => text.trim());
  if (texts.length === 0) return '';
  const count = texts.filter((text) => containsResultNumber(text)).length;
  return `${count} of ${texts.length} ${count === 1 ? 'has' : 'have'} a number`;
}
