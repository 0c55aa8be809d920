import { produce } from 'immer';

import type { ResumeContent, SectionType } from '@/types/resume.types';

import { addSectionContent } from './addSectionContent';
import { getDegreeScore, getTitleScore } from './entries/fieldScores';
import { hasHeaderDate } from './entries/hasHeaderDate';
import { isProse } from './entries/isProse';
import { convertTextToParagraphs } from './parseResumeLines';
import type { ImportNote } from './resumeDraft';
import { splitSkillList } from './splitSkillList';

export type NotePlacement = SectionType | 'summary' | 'discard';

const TOPIC_PATTERNS: readonly (readonly [NotePlacement, RegExp])[] = [
  ['volunteering', /volunt|charit|giving back|fundrais/i],
  ['certifications', /certifi|licen[cs]e/i],
  ['awards', /\b(?:award|prize|winner)/i],
  ['publications', /\b(?:journal|proceedings|doi)\b/i],
];
const SUGGESTION_COUNT = 2;

/** The likeliest sections for `note`, best first. */
export function suggestPlacements({ heading, text, paragraphs }: ImportNote): NotePlacement[] {
  const nameTexts = paragraphs
    .slice(0, 3)
    .map((paragraph) => paragraph.text)
    .filter((line) => !isProse(line));
  const isDated = nameTexts.some(hasHeaderDate);
  const isList = !isDated && nameTexts.length > 0 && splitSkillList(text).length > 2;
  const suggestions: (NotePlacement | false)[] = [
    isDated && nameTexts.some((line) => getDegreeScore(line) > 2) && 'education',
    ...TOPIC_PATTERNS.map(([placement, pattern]) => pattern.test(heading) && placement),
    isDated && nameTexts.some((line) => getTitleScore(line) > 0) && 'experience',
    ...TOPIC_PATTERNS.map(([placement, pattern]) => pattern.test(text) && placement),
    isList && 'skills',
    'custom',
    isDated ? 'experience' : 'summary',
  ];
  return [...new Set(suggestions.filter((placement) => placement !== false))].slice(
    0,
    SUGGESTION_COUNT,
  );
}

/** Returns `content` with the text of `note` parsed as the section that the user chose. */
export function placeNote(
  content: ResumeContent,
  note: ImportNote,
  placement: NotePlacement,
  createId: () => string,
): ResumeContent {
  if (placement === 'discard') return content;
  const hasBody = note.paragraphs.length > 0;
  const paragraphs = hasBody ? note.paragraphs : convertTextToParagraphs(note.heading);
  const heading = hasBody && placement === 'custom' ? note.heading : '';
  return produce(content, (draftContent) => {
    const draft = { content: draftContent, notes: [] as ImportNote[], doubtfulPaths: [] };
    addSectionContent(draft, { type: placement, heading, paragraphs }, createId);
    // Sentences among skills have no other note to go to.
    for (const remainder of draft.notes) {
      addSectionContent(
        draft,
        { type: 'custom', heading: '', paragraphs: remainder.paragraphs },
        createId,
      );
    }
  });
}
