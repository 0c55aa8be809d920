import type { Entry } from '@/types/resume.types';

import { findLeadingVerb } from './findLeadingVerb';

/** True for a current role, unless most of its bullets are written in the past tense. */
export function usesPresentTense({ endDate, bullets }: Entry): boolean {
  if (endDate !== 'present') return false;
  const forms = bullets.flatMap((bullet) => findLeadingVerb(bullet.text)?.form ?? []);
  return forms.filter((form) => form === 'past').length * 2 <= forms.length;
}
