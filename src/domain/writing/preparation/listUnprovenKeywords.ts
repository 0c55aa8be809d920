import { getVisibleSections, isSkillSection } from '@/domain/editing/resumeSections';
import { findKeywordRanges } from '@/domain/keywords/findKeywordRanges';
import type { JobKeyword } from '@/types/keyword.types';
import type { ResumeContent, Section } from '@/types/resume.types';

import { describesLearning, hasUnfinishedNote, isBeginnerSkill } from '../learningNotes';

interface Mention {
  text: string;
  isProven: boolean;
}

function listMentions(section: Section): Mention[] {
  if (isSkillSection(section))
    return section.entries.map((skill) => ({
      text: skill.name,
      isProven: !isBeginnerSkill(skill),
    }));
  const isQualification = section.type === 'certifications' || section.type === 'education';
  return section.entries.flatMap(({ title, bullets }) => [
    { text: title, isProven: !isQualification || !hasUnfinishedNote(title) },
    ...bullets.map(({ text }) => ({ text, isProven: !describesLearning(text) })),
  ]);
}

/** The `keywords` that `resume` names only as being learned, at beginner level or not held. */
export function listUnprovenKeywords(
  resume: ResumeContent,
  keywords: readonly JobKeyword[],
): JobKeyword[] {
  const mentions = getVisibleSections(resume).flatMap(listMentions);
  const isMentioned = (keyword: JobKeyword, isProven: boolean): boolean =>
    mentions.some(
      (mention) =>
        mention.isProven === isProven && findKeywordRanges(mention.text, [keyword]).length > 0,
    );
  return keywords.filter((keyword) => isMentioned(keyword, false) && !isMentioned(keyword, true));
}
