import type { Bullet, Resume } from '@/types/resume.types';

import { insertItems, moveItem, removeItem } from './listEdits';
import { findBullet, findEntry, type BulletLocation, type EntryLocation } from './resumeLookup';

function getBullets(resume: Resume, location: EntryLocation): Bullet[] {
  return findEntry(resume, location)?.bullets ?? [];
}

export function setBulletText(draft: Resume, location: BulletLocation, text: string): void {
  const bullet = findBullet(draft, location);
  if (bullet) bullet.text = text;
}

/** Inserts `bullets` after the bullet `previousId`, or at the end of the entry without it. */
export function insertBullets(
  draft: Resume,
  location: EntryLocation,
  bullets: Bullet[],
  previousId?: string,
): void {
  insertItems(getBullets(draft, location), bullets, previousId);
}

export function moveBullet(draft: Resume, location: BulletLocation, targetId: string): void {
  moveItem(getBullets(draft, location), location.bulletId, targetId);
}

export function deleteBullet(draft: Resume, location: BulletLocation): void {
  removeItem(getBullets(draft, location), location.bulletId);
}
