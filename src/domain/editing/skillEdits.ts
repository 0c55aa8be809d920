import type { Resume, SkillEntry } from '@/types/resume.types';

import { findSkillSection, type EntryLocation } from './resumeLookup';

export type SkillField = 'name' | 'level' | 'group';

export interface SkillGroup {
  /** Empty for the skills without a group. */
  name: string;
  skills: SkillEntry[];
}

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

/**
 * Appends `skills` to the section. A skill that it already lists, in any case, is shown again if it
 * was hidden. Returns the names that were listed and visible already.
 */
export function addSkills(draft: Resume, sectionId: string, skills: SkillEntry[]): string[] {
  const entries = findSkillSection(draft, sectionId)?.entries ?? [];
  const entriesByName = new Map(entries.map((entry) => [normalizeName(entry.name), entry]));
  const duplicateNames: string[] = [];
  for (const skill of skills) {
    const existing = entriesByName.get(normalizeName(skill.name));
    if (!existing) {
      entries.push(skill);
      entriesByName.set(normalizeName(skill.name), skill);
    } else if (existing.hidden) existing.hidden = false;
    else duplicateNames.push(existing.name);
  }
  return duplicateNames;
}

export function findSkill(resume: Resume, location: EntryLocation): SkillEntry | undefined {
  return findSkillSection(resume, location.sectionId)?.entries.find(
    (entry) => entry.id === location.entryId,
  );
}

/** Empty `text` removes the level or the group. */
export function setSkillText(
  draft: Resume,
  location: EntryLocation,
  field: SkillField,
  text: string,
): void {
  const skill = findSkill(draft, location);
  if (!skill) return;
  if (field === 'name' || text) skill[field] = text;
  else delete skill[field];
}

/** Groups in the order of their first skills. */
export function groupSkills(skills: readonly SkillEntry[]): SkillGroup[] {
  const groups = new Map<string, SkillGroup>();
  for (const skill of skills) {
    const name = skill.group?.trim() ?? '';
    const group = groups.get(name) ?? { name, skills: [] };
    group.skills.push(skill);
    groups.set(name, group);
  }
  return [...groups.values()];
}
