import { MAX_BULLET_LENGTH } from '@/constants/limits';
import { WORK_SECTION_TYPES } from '@/domain/scoring/collectResumeFacts';
import { containsResultNumber } from '@/domain/scoring/containsResultNumber';
import { findWeakPhrases } from '@/domain/writing/findWeakPhrases';
import { startsWithActionVerb } from '@/domain/writing/startsWithActionVerb';
import type { TextRange } from '@/domain/writing/textRanges';
import type { Bullet, Entry, SectionType } from '@/types/resume.types';
import { formatCount } from '@/utils/formatCount';

export interface BulletHint {
  kind: 'tooLong' | 'weakPhrase' | 'noActionVerb' | 'noNumber';
  title: string;
  advice: string;
  /** The character ranges of the weak phrases, in order. */
  ranges: TextRange[];
}

const WEAK_PHRASE_ADVICE = {
  opener: 'Start with what you did.',
  wordy: 'Say it in fewer words.',
  vague: 'Give an example instead.',
};

export function isBulletTooLong(text: string): boolean {
  return text.length > MAX_BULLET_LENGTH;
}

/** The most important advice for a bullet with `text` in a section of `sectionType`. */
export function findBulletHint(text: string, sectionType: SectionType): BulletHint | undefined {
  if (!text.trim()) return undefined;
  if (isBulletTooLong(text)) {
    const excess = formatCount(text.length - MAX_BULLET_LENGTH, 'character');
    return {
      kind: 'tooLong',
      title: `${excess} over the limit of ${MAX_BULLET_LENGTH}.`,
      advice: 'Your text is kept. Shorten it, or press Enter inside it to split it.',
      ranges: [],
    };
  }
  const weakPhrases = findWeakPhrases(text);
  if (weakPhrases[0]) {
    const advice = WEAK_PHRASE_ADVICE[weakPhrases[0].rule.kind];
    return { kind: 'weakPhrase', title: 'Weak phrase.', advice, ranges: weakPhrases };
  }
  if (!WORK_SECTION_TYPES.includes(sectionType)) return undefined;
  if (!startsWithActionVerb(text)) {
    const advice = 'Start with one, such as Led or Built.';
    return { kind: 'noActionVerb', title: 'No action verb.', advice, ranges: [] };
  }
  if (!containsResultNumber(text)) {
    const advice = 'How many, how much or how fast?';
    return { kind: 'noNumber', title: 'No number.', advice, ranges: [] };
  }
  return undefined;
}

/** An edit replaces only the bullet that it changes, so the other results stay cached. */
const hintPresenceCache = new WeakMap<Bullet, boolean>();

/** The number of bullets in `entry` that have a hint. */
export function countBulletHints(entry: Entry, sectionType: SectionType): number {
  return entry.bullets.filter((bullet) => {
    const hasHint =
      hintPresenceCache.get(bullet) ?? findBulletHint(bullet.text, sectionType) !== undefined;
    hintPresenceCache.set(bullet, hasHint);
    return hasHint;
  }).length;
}
