import { QUESTION_TEMPLATES } from '@/data/writing/questionTemplates';
import { STOP_WORDS } from '@/data/stopWords';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import { formatKeywordInSentence } from '@/domain/keywords/formatKeyword';
import { getJobKeywords, matchJob } from '@/domain/keywords/matchJob';
import { tokenizeText } from '@/domain/keywords/tokenizeText';
import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';
import type { Resume } from '@/types/resume.types';

import { cleanTitle } from '../drafts/describeBackground';
import { formatOptional, selectVariant } from '../drafts/phrasing';
import { rankEvidence, type Evidence } from '../drafts/rankEvidence';
import { addIndefiniteArticle } from '../formatText';
import { sortRequiredFirst } from './findSkillGap';

export interface InterviewQuestion {
  question: string;
  advice: string;
  /** The bullet to answer from. `isDirect` is false when it is only the nearest experience. */
  bullet?: { text: string; source: string; target: FieldTarget; isDirect: boolean };
}

export interface QuestionGroup {
  title: string;
  questions: InterviewQuestion[];
}

const MAX_QUESTIONS_PER_GROUP = 4;

function citeBullet(
  evidence: Evidence | undefined,
  isDirect: boolean,
): InterviewQuestion['bullet'] {
  if (!evidence) return undefined;
  const { text, target, entry } = evidence;
  return {
    text,
    target,
    isDirect,
    source: [entry.title.trim(), entry.org.trim()].filter(Boolean).join(' · '),
  };
}

function listContentWords(text: string): string[] {
  return tokenizeText(text)
    .filter(({ word }) => !STOP_WORDS.has(word))
    .map(({ key }) => key);
}

/** The bullet that shares the most words with the posting's sentence, or else the strongest one. */
function findNearestEvidence(
  { sentence }: JobKeyword,
  evidence: readonly Evidence[],
): Evidence | undefined {
  const sentenceWords = new Set(listContentWords(sentence));
  const overlapCounts = evidence.map(
    ({ text }) => listContentWords(text).filter((word) => sentenceWords.has(word)).length,
  );
  return evidence[overlapCounts.indexOf(Math.max(...overlapCounts))];
}

function formatSkill(keyword: JobKeyword): string {
  const skill = formatKeywordInSentence(keyword);
  const isCountable =
    keyword.kind === 'credential' &&
    /(?:licen[cs]e|certificate|degree|diploma|card|check|permit)$/i.test(skill);
  return isCountable ? addIndefiniteArticle(skill) : skill;
}

function createKeywordQuestions(
  keywords: readonly JobKeyword[],
  group: 'matched' | 'missing',
  evidence: readonly Evidence[],
): InterviewQuestion[] {
  return sortRequiredFirst(keywords)
    .slice(0, MAX_QUESTIONS_PER_GROUP)
    .map((keyword, index) => {
      const { questions, advice } = QUESTION_TEMPLATES[group][keyword.kind];
      const directEvidence = evidence.find((item) =>
        item.keywords.some(({ term }) => term === keyword.term),
      );
      return {
        question: selectVariant(questions, index).replace('{skill}', () => formatSkill(keyword)),
        advice,
        bullet: citeBullet(
          directEvidence ?? findNearestEvidence(keyword, evidence),
          directEvidence !== undefined,
        ),
      };
    });
}

function createBulletQuestion(evidence: Evidence, index: number): InterviewQuestion {
  const { questions, advice } =
    QUESTION_TEMPLATES.bullets[evidence.hasNumber ? 'withNumber' : 'withoutNumber'];
  return {
    question: `Your resume says “${evidence.text.replace(/\.$/, '')}”. ${selectVariant(questions, index)}`,
    advice,
    bullet: citeBullet(evidence, true),
  };
}

function createMotivationQuestion(
  { role = '', company = '' }: JobPosting,
  evidence: Evidence | undefined,
): InterviewQuestion {
  const title = cleanTitle(role);
  return {
    question: `Why do you want ${title ? `the ${title} role` : 'this role'}${formatOptional(' at ', company.trim())}, and why are you right for it?`,
    advice: 'Name one thing in the posting that draws you, then give your strongest result.',
    bullet: citeBullet(evidence, true),
  };
}

/** Likely questions on the job's skills, the resume's bullets and the gaps between the two. */
export function listInterviewQuestions(resume: Resume, job: JobPosting): QuestionGroup[] {
  const { matched, missing } = matchJob(resume, job);
  const evidence = rankEvidence(resume, getJobKeywords(job).active);
  return [
    { title: 'To open', questions: [createMotivationQuestion(job, evidence[0])] },
    {
      title: 'On the job’s skills',
      questions: createKeywordQuestions(matched, 'matched', evidence),
    },
    {
      title: 'On your experience',
      questions: evidence.slice(0, MAX_QUESTIONS_PER_GROUP).map(createBulletQuestion),
    },
    { title: 'On the gaps', questions: createKeywordQuestions(missing, 'missing', evidence) },
  ].filter((group) => group.questions.length > 0);
}

export function getBulletLabel({ isDirect }: { isDirect: boolean }): string {
  return isDirect ? 'Answer from' : 'Nearest experience';
}

export function formatInterviewQuestions(groups: readonly QuestionGroup[]): string {
  const formatQuestion = ({ question, advice, bullet }: InterviewQuestion): string =>
    [question, advice, ...(bullet ? [`${getBulletLabel(bullet)}: ${bullet.text}`] : [])].join('\n');
  return groups
    .flatMap(({ title, questions }) => [title.toUpperCase(), ...questions.map(formatQuestion)])
    .join('\n\n');
}
