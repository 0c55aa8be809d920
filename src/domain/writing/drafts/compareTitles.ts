import { TITLE_FAMILIES } from '@/data/writing/titleFamilies';
import { createWordSet } from '@/utils/createWordSet';

import { formatTitle } from './formatNames';

const RANK_WORDS = createWordSet(`
  and assistant associate chief deputy for freelance graduate head intern junior lead of part
  principal senior staff student the time trainee`);
/** Professions that exist in unrelated fields: a civil engineer is not a software engineer. */
const BROAD_PROFESSIONS = createWordSet(`
  administrator advisor agent analyst assistant associate clerk consultant coordinator designer
  director engineer executive lead manager officer operator representative specialist supervisor
  technician worker`);
const STEM_LENGTH = 5;

function listTitleWords(title: string): string[] {
  return (
    formatTitle(title)
      .toLowerCase()
      .match(/[a-z]{2,}/g) ?? []
  );
}

function listFieldStems(title: string): string[] {
  return listTitleWords(title)
    .filter((word) => !RANK_WORDS.has(word) && !BROAD_PROFESSIONS.has(word))
    .map((word) => word.slice(0, STEM_LENGTH));
}

/** The last word before any "of": "nurse" in "Staff Nurse", "head" in "Head of Sales". */
function getProfession(title: string): string {
  const words = listTitleWords(title);
  return words[(words.includes('of') ? words.indexOf('of') : words.length) - 1] ?? '';
}

function areInSameFamily(left: string, right: string): boolean {
  return TITLE_FAMILIES.some((family) => family.test(left) && family.test(right));
}

/** True for titles in one field, such as "Teaching Assistant" and "Teacher". */
export function areTitlesRelated(left: string, right: string): boolean {
  const rightStems = listFieldStems(right);
  return (
    formatTitle(left) === formatTitle(right) ||
    areInSameFamily(left, right) ||
    listFieldStems(left).some((stem) => rightStems.includes(stem))
  );
}

/** True when years under one title are experience in the other, as for two kinds of nurse. */
export function isSameProfession(left: string, right: string): boolean {
  if (/\bintern\b/i.test(left) !== /\bintern\b/i.test(right)) return false;
  if (areInSameFamily(left, right)) return true;
  if (getProfession(left) !== getProfession(right)) return false;
  const lacksField = listFieldStems(left).length === 0 || listFieldStems(right).length === 0;
  return lacksField || areTitlesRelated(left, right);
}
