import type { Bullet, Resume } from '@/types/resume.types';

import { findItemIndex, insertItems, moveItem, removeItem } from './listEdits';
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

/**
 * When `resume` lacks the bullet that `previousResume` had at `location`, returns the nearest bullet
 * above it that both have.
 */
export function findBulletAboveRemoved(
  previousResume: Resume,
  resume: Resume,
  location: BulletLocation,
): Bullet | undefined {
  const previousBullets = getBullets(previousResume, location);
  const removedIndex = findItemIndex(previousBullets, location.bulletId);
  if (removedIndex < 0 || findBullet(resume, location)) return undefined;
  const idsAbove = previousBullets.slice(0, removedIndex).map(({ id }) => id);
  return getBullets(resume, location)
    .filter(({ id }) => idsAbove.includes(id))
    .pop();
}
