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
  const collectKeywords = (isProven: boolean): Set<JobKeyword> =>
    new Set(
      mentions
        .filter((mention) => mention.isProven === isProven)
        .flatMap(({ text }) => findKeywordRanges(text, keywords).map(({ keyword }) => keyword)),
    );
  const unprovenKeywords = collectKeywords(false);
  if (unprovenKeywords.size === 0) return [];
  const provenKeywords = collectKeywords(true);
  return keywords.filter(
    (keyword) => unprovenKeywords.has(keyword) && !provenKeywords.has(keyword),
  );
}
