import { QUESTION_TEMPLATES } from '@/data/writing/questionTemplates';
import { STOP_WORDS } from '@/data/stopWords';
import { formatKeywordInSentence } from '@/domain/keywords/formatKeyword';
import { getJobKeywords, matchJob } from '@/domain/keywords/matchJob';
import { tokenizeText } from '@/domain/keywords/tokenizeText';
import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';
import type { Resume } from '@/types/resume.types';

import { formatOrganization, formatTitle } from '../drafts/formatNames';
import { formatOptional, selectVariant } from '../drafts/phrasing';
import { rankEvidence, type Evidence } from '../drafts/rankEvidence';
import { isCareerBreak } from '../drafts/resumeEntries';
import { addIndefiniteArticle } from '../formatText';
import { describesLearning } from '../learningNotes';
import { sortRequiredFirst } from './findSkillGap';
import { listUnprovenKeywords } from './listUnprovenKeywords';

export interface InterviewQuestion {
  question: string;
  advice: string;
  /** The bullet to answer from, unless `question` quotes it. `isDirect` is false when it is only the nearest experience. */
  bullet?: { text: string; source: string; isDirect: boolean };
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
  const { text, entry } = evidence;
  return {
    text,
    isDirect,
    source: [entry.title.trim(), entry.org.trim()].filter(Boolean).join(' · '),
  };
}

function listContentWords(text: string): string[] {
  return tokenizeText(text)
    .filter(({ word }) => !STOP_WORDS.has(word))
    .map(({ key }) => key);
}

/** The bullet that shares the most words with the keyword and its sentence, if any shares one. */
function findNearestEvidence(
  { term, sentence, kind }: JobKeyword,
  evidence: readonly Evidence[],
): Evidence | undefined {
  if (kind === 'credential' || kind === 'language') return undefined;
  const keywordWords = [...listContentWords(term), ...new Set(listContentWords(sentence))];
  const overlapCounts = evidence.map(({ text }) => {
    const bulletWords = new Set(listContentWords(text));
    return keywordWords.filter((word) => bulletWords.has(word)).length;
  });
  return evidence[overlapCounts.indexOf(Math.max(1, ...overlapCounts))];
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

function createUnprovenQuestion(keyword: JobKeyword): InterviewQuestion {
  const [question, advice] = QUESTION_TEMPLATES.unproven;
  return { question: question.replace('{skill}', () => formatSkill(keyword)), advice };
}

function createBulletQuestions(evidence: readonly Evidence[]): InterviewQuestion[] {
  return evidence.slice(0, MAX_QUESTIONS_PER_GROUP).map((item, index) => {
    const [question, advice] = selectVariant(
      QUESTION_TEMPLATES.bullets[item.hasNumber ? 'withNumber' : 'withoutNumber'],
      evidence.slice(0, index).filter(({ hasNumber }) => hasNumber === item.hasNumber).length,
    );
    return {
      question: `Your resume says “${item.text}”. ${question}`,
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
  const unproven = listUnprovenKeywords(resume, matched);
  const proven = matched.filter((keyword) => !unproven.includes(keyword));
  // A course, and a bullet about learning, describe no work to ask about.
  const workEvidence = evidence.filter(
    ({ text, entry, sectionType, clause }) =>
      !describesLearning(text) &&
      !isCareerBreak(entry.title) &&
      (sectionType !== 'education' || clause),
  );
  const strongestEvidence = workEvidence.find(({ clause, hasNumber }) => clause ?? hasNumber);
  return [
    { title: 'To open', questions: [createMotivationQuestion(job, strongestEvidence)] },
    {
      title: 'On the job’s skills',
      questions: createKeywordQuestions(proven, 'matched', evidence),
    },
    {
      title: 'On your experience',
      questions: createBulletQuestions(workEvidence),
    },
    {
      title: 'On the gaps',
      questions: [
        ...unproven.map(createUnprovenQuestion),
        ...createKeywordQuestions(missing, 'missing', workEvidence),
      ].slice(0, MAX_QUESTIONS_PER_GROUP),
    },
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
