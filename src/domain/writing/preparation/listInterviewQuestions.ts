import { QUESTION_TEMPLATES } from '@/data/writing/questionTemplates';
import { STOP_WORDS } from '@/data/stopWords';
import type { FieldTarget } from '@/domain/editing/fieldPath';
import { formatKeywordInSentence } from '@/domain/keywords/formatKeyword';
import { getJobKeywords, matchJob } from '@/domain/keywords/matchJob';
import { tokenizeText } from '@/domain/keywords/tokenizeText';
import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';
import type { Resume } from '@/types/resume.types';

import { formatOrganization, formatTitle } from '../drafts/formatNames';
import { formatOptional, selectVariant } from '../drafts/phrasing';
import { rankEvidence, type Evidence } from '../drafts/rankEvidence';
import { addIndefiniteArticle } from '../formatText';
import { sortRequiredFirst } from './findSkillGap';

export interface InterviewQuestion {
  question: string;
  advice: string;
  /** The bullet to answer from, unless `question` quotes it. `isDirect` is false when it is only the nearest experience. */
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

/** The bullet that shares the most words with the keyword and its sentence, or else the strongest. */
function findNearestEvidence(
  { term, sentence }: JobKeyword,
  evidence: readonly Evidence[],
): Evidence | undefined {
  const keywordWords = [...listContentWords(term), ...new Set(listContentWords(sentence))];
  const overlapCounts = evidence.map(({ text }) => {
    const bulletWords = new Set(listContentWords(text));
    return keywordWords.filter((word) => bulletWords.has(word)).length;
  });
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
  const citedEvidence = new Set<Evidence | undefined>();
  return sortRequiredFirst(keywords)
    .slice(0, MAX_QUESTIONS_PER_GROUP)
    .map((keyword, index, selectedKeywords) => {
      const kindIndex = selectedKeywords
        .slice(0, index)
        .filter(({ kind }) => kind === keyword.kind).length;
      const [question, advice] = selectVariant(QUESTION_TEMPLATES[group][keyword.kind], kindIndex);
      // Among equally good bullets, one that no earlier answer uses comes first.
      const candidates = [...evidence.filter((item) => !citedEvidence.has(item)), ...evidence];
      const directEvidence = candidates.find((item) =>
        item.keywords.some(({ term }) => term === keyword.term),
      );
      const answerEvidence = directEvidence ?? findNearestEvidence(keyword, candidates);
      citedEvidence.add(answerEvidence);
      return {
        question: question.replace('{skill}', () => formatSkill(keyword)),
        advice,
        bullet: citeBullet(answerEvidence, directEvidence !== undefined),
      };
    });
}

function createBulletQuestions(evidence: readonly Evidence[]): InterviewQuestion[] {
  return evidence.slice(0, MAX_QUESTIONS_PER_GROUP).map((item, index) => {
    const [question, advice] = selectVariant(
      QUESTION_TEMPLATES.bullets[item.hasNumber ? 'withNumber' : 'withoutNumber'],
      evidence.slice(0, index).filter(({ hasNumber }) => hasNumber === item.hasNumber).length,
    );
    return {
      question: `Your resume says “${item.text.replace(/\.$/, '')}”. ${question}`,
      advice,
    };
  });
}

function createMotivationQuestion(
  { role = '', company = '' }: JobPosting,
  evidence: Evidence | undefined,
): InterviewQuestion {
  const title = formatTitle(role);
  return {
    question: `Why do you want ${title ? `the ${title} role` : 'this role'}${formatOptional(' at ', formatOrganization(company))}, and why are you right for it?`,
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
      questions: createBulletQuestions(evidence),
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
