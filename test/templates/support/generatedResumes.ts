import type { Resume } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

const MAX_BULLET_COUNT = 128;

export function listBullets(count: number, text = 'Shipped release'): string[] {
  return Array.from({ length: count }, (_, index) => `${text} ${index + 1}`);
}

export function buildResumeWithBullets(bullets: string[]): Resume {
  return buildResume({ sections: [buildSection('experience', [buildEntry({ bullets })])] });
}

/** The highest bullet count for which `countPages` returns 1, by binary search. */
export async function findOnePageBulletCount(
  countPages: (bulletCount: number) => Promise<number>,
): Promise<number> {
  let bulletCount = 0;
  for (let step = MAX_BULLET_COUNT / 2; step >= 1; step /= 2) {
    if ((await countPages(bulletCount + step)) === 1) bulletCount += step;
  }
  return bulletCount;
}
