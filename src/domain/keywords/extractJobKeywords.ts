import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';

import { formatKeywordTerm } from './formatKeyword';
import { findPhrasesAt } from './phraseIndex';
import { getSkillDictionary, type Skill } from './skillDictionary';
import { isUsedAsName } from './spellingContext';
import { tokenizeText } from './tokenizeText';

export type { JobKeyword };

export const MAX_KEYWORD_COUNT = 30;

/** The keywords of a job description, best first. */
export function extractJobKeywords(
  description: string,
  { company }: Pick<JobPosting, 'company' | 'role'> = {},
): JobKeyword[] {
  const keywords = new Map<Skill, JobKeyword>();
  for (const sentence of description.split(/\n|\. /)) {
    const tokens = tokenizeText(sentence);
    const importance = /prefer|a plus|nice to have/i.test(sentence) ? 'preferred' : 'required';
    for (let index = 0; index < tokens.length; index++) {
      const [match] = findPhrasesAt(getSkillDictionary(), tokens, index);
      const phrase = match?.phrases[0];
      if (!match || !phrase || phrase.value.isGeneral || phrase.text === company) continue;
      if (phrase.value.isAmbiguous && !isUsedAsName(tokens, match, phrase.text)) continue;
      const { skill } = phrase.value;
      const term = formatKeywordTerm(phrase.text, skill.kind);
      if (!keywords.has(skill)) {
        keywords.set(skill, { term, importance, sentence: sentence.trim(), kind: skill.kind });
      }
      index = match.endIndex - 1;
    }
  }
  return [...keywords.values()].slice(0, MAX_KEYWORD_COUNT);
}
