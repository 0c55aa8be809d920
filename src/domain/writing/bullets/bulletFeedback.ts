import { produce } from 'immer';

import { MAX_BULLET_LENGTH } from '@/constants/limits';
import { getTemplate } from '@/data/templates';
import { setBulletText } from '@/domain/editing/bulletEdits';
import type { BulletLocation } from '@/domain/editing/resumeLookup';
import { calculateAtsTotal } from '@/domain/scoring/calculateAtsTotal';
import { containsResultNumber } from '@/domain/scoring/containsResultNumber';
import type { Resume } from '@/types/resume.types';

import { findWeakPhrases } from '../findWeakPhrases';
import { startsWithActionVerb } from '../startsWithActionVerb';

export interface BulletAdvice {
  severity: 'error' | 'hint' | 'praise';
  message: string;
}

/** The change in the ATS total, without a job, when the bullet at `location` becomes `text`. */
export function calculateGainedPoints(
  resume: Resume,
  location: BulletLocation,
  text: string,
): number {
  const template = getTemplate(resume.templateId);
  const editedResume = produce(resume, (draft) => setBulletText(draft, location, text));
  return calculateAtsTotal(editedResume, template) - calculateAtsTotal(resume, template);
}

/** What only the user can still do about `text`. `undefined` when it lacks just a number. */
export function getBulletAdvice(text: string): BulletAdvice | undefined {
  if (text.length > MAX_BULLET_LENGTH) {
    return {
      severity: 'error',
      message: `This is ${text.length} characters. A bullet can have ${MAX_BULLET_LENGTH}.`,
    };
  }
  const [weakPhrase] = findWeakPhrases(text);
  if (weakPhrase) {
    return {
      severity: 'hint',
      message: `“${weakPhrase.phrase}” says little. Replace it with what you did.`,
    };
  }
  if (!startsWithActionVerb(text)) {
    return {
      severity: 'hint',
      message: 'Start with a verb for what you did, such as built, trained or resolved.',
    };
  }
  return containsResultNumber(text)
    ? { severity: 'praise', message: 'This bullet has an action verb and a number.' }
    : undefined;
}
