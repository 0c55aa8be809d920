import type {
  Bullet,
  DetailSection,
  Entry,
  Resume,
  Section,
  SkillSection,
} from '@/types/resume.types';

import { isDetailSection, isSkillSection } from './resumeSections';

export interface EntryLocation {
  sectionId: string;
  entryId: string;
}

export interface BulletLocation extends EntryLocation {
  bulletId: string;
}

export function findSection(resume: Resume, sectionId: string): Section | undefined {
  return resume.sections.find((section) => section.id === sectionId);
}

export function findDetailSection(resume: Resume, sectionId: string): DetailSection | undefined {
  const section = findSection(resume, sectionId);
  return section && isDetailSection(section) ? section : undefined;
}

export function findSkillSection(resume: Resume, sectionId: string): SkillSection | undefined {
  const section = findSection(resume, sectionId);
  return section && isSkillSection(section) ? section : undefined;
}

export function findSectionOfEntry(resume: Resume, entryId: string): DetailSection | undefined {
  return resume.sections
    .filter(isDetailSection)
    .find((section) => section.entries.some((entry) => entry.id === entryId));
}

export function findEntry(resume: Resume, location: EntryLocation): Entry | undefined {
  return findDetailSection(resume, location.sectionId)?.entries.find(
    (entry) => entry.id === location.entryId,
  );
}

export function findBullet(resume: Resume, location: BulletLocation): Bullet | undefined {
  return findEntry(resume, location)?.bullets.find((bullet) => bullet.id === location.bulletId);
}
