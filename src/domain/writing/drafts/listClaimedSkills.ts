import { STOP_WORDS } from '@/data/stopWords';
import { PREPOSITIONS } from '@/data/writing/functionWords';
import { EVERYDAY_SKILL_NOUNS } from '@/data/writing/nounCategories';
import { getVisibleSections } from '@/domain/editing/resumeSections';
import { findKeywordRanges, type KeywordRange } from '@/domain/keywords/findKeywordRanges';
import { formatKeywordInSentence } from '@/domain/keywords/formatKeyword';
import { findSkillSpelling } from '@/domain/keywords/skillDictionary';
import type { JobKeyword } from '@/types/keyword.types';
import type { ResumeContent, SkillEntry } from '@/types/resume.types';

import { isSeparator } from '../conjugateClause';
import { findNounCategory } from '../findObject';
import { findWeakPhrases } from '../findWeakPhrases';
import { hasUnfinishedNote, isBeginnerSkill } from '../learningNotes';
import { isPunctuation, splitWords } from '../splitWords';
import { findVerb } from '../verbForms';
import { removeTrailingNote } from './formatNames';
import type { Evidence } from './rankEvidence';

/** Skills in their mid-sentence form. */
export interface ClaimedSkills {
  /** The job's skills that the resume shows. */
  matchedSkills: string[];
  otherSkills: string[];
}

const MAX_SKILL_WORD_COUNT = 4;
/** Traits and phrases that do not read after "skills include": "Punctual", "Fluent in Spanish". */
const NON_NOUN_SKILL =
  /^(?:able|fluent|proficient|experienced?|knowledge|good|great|strong|excellent|works?|own|valid|clean|full (?:UK|driv\w+|clean)|bilingual)\b|:|\bwpm\b|(?:ful|ous|ble|ly|ive|ed|ic|ate|ual|ent|ant|driven|working|listener|learner|solver|thinker|communicator|honest|polite|calm|outgoing|caring)$/i;
const ABSTRACT_NOUN = /(?:[st]ion|ment|ship|ity|ness|[ae]nce|ing|ics|work|skill)s?$/;
const SHARED_WORK = /^(?:help|assist|support|observ|collaborat|participat|involved|work\w* with)/i;
/** In "migrated from Oracle" and "reported to Finance", the keyword is not the writer's skill. */
const DISTANCING_PREFIX = /\b(?:from|to|by|for|without|no|not|replac\w+|instead of) (?:the )?$/i;

function isCommonWord(word: string): boolean {
  const spelling = findSkillSpelling(word)?.text;
  if (spelling) return spelling === spelling.toLowerCase();
  return (
    STOP_WORDS.has(word) ||
    EVERYDAY_SKILL_NOUNS.has(word) ||
    ABSTRACT_NOUN.test(word) ||
    Boolean(findNounCategory(word) ?? findVerb(word))
  );
}

/** A skill that the dictionary lacks loses its capitals only when every word is a common one. */
function formatListedSkill(name: string): string {
  if (findSkillSpelling(name)) return formatKeywordInSentence({ term: name, kind: 'tool' });
  const words = name.split(/[ -]/);
  const isCommonPhrase = words.every(
    (word) =>
      /^[A-Z]?[a-z]+$|^&$/.test(word) &&
      (word === word.toLowerCase() || isCommonWord(word.toLowerCase())),
  );
  return isCommonPhrase ? name.toLowerCase() : name;
}

function isSkillNoun(name: string): boolean {
  if (!name || name.split(' ').length > MAX_SKILL_WORD_COUNT) return false;
  if (findWeakPhrases(name).length > 0) return false;
  if (findSkillSpelling(name)?.value.isInformal === false) return true;
  return /ment$/i.test(name) || !NON_NOUN_SKILL.test(name);
}

function listSkillNames(skills: readonly SkillEntry[]): string[] {
  return skills
    .filter(
      (skill) => !isBeginnerSkill(skill) && !hasUnfinishedNote(skill.name.replace(/^[^(]*/, '')),
    )
    .flatMap(({ name }) =>
      removeTrailingNote(name)
        .replace(/\.$/, '')
        .replace(/\bmgmt\b/i, 'management')
        .split(', '),
    )
    .filter(isSkillNoun);
}

/** False for a mention that only describes another noun, as in "500 GitHub stars". */
function isUsedSkill(text: string, { keyword, start, end }: KeywordRange): boolean {
  const [nextWord] = splitWords(text.slice(end));
  const endsPhrase =
    !nextWord ||
    isSeparator(nextWord) ||
    isPunctuation(nextWord.text) ||
    PREPOSITIONS.has(nextWord.text);
  return (
    endsPhrase &&
    (keyword.kind === 'tool' || keyword.kind === 'method') &&
    text.slice(start, end).toLowerCase() === keyword.term.toLowerCase() &&
    !DISTANCING_PREFIX.test(text.slice(0, start))
  );
}

function listUsedKeywords(evidence: readonly Evidence[]): JobKeyword[] {
  return evidence
    .filter(({ text, keywords }) => keywords.length > 0 && !SHARED_WORK.test(text))
    .flatMap(({ text, keywords }) =>
      findKeywordRanges(text, keywords).filter((range) => isUsedSkill(text, range)),
    )
    .map(({ keyword }) => keyword);
}

/**
 * The skills that a draft may claim: those that the resume lists, in the user's own words, and
 * those of `keywords` that a bullet of `evidence` names as the writer's own work.
 */
export function listClaimedSkills(
  resume: ResumeContent,
  keywords: readonly JobKeyword[],
  evidence: readonly Evidence[],
): ClaimedSkills {
  const skills = getVisibleSections(resume).flatMap((section) =>
    section.type === 'skills' ? section.entries : [],
  );
  const beginnerKeywords = skills
    .filter(isBeginnerSkill)
    .flatMap(({ name }) => findKeywordRanges(name, keywords).map(({ keyword }) => keyword));
  const listedSkills = listSkillNames(skills).map((name) => ({
    text: formatListedSkill(name),
    keyword: findKeywordRanges(name, keywords)[0]?.keyword,
  }));
  const findListedText = (keyword: JobKeyword): string | undefined =>
    listedSkills.find((skill) => skill.keyword === keyword)?.text;
  const usedKeywords = new Set(
    listUsedKeywords(evidence).filter((keyword) => !beginnerKeywords.includes(keyword)),
  );
  const countSources = (keyword: JobKeyword): number =>
    (findListedText(keyword) ? 2 : 0) + (usedKeywords.has(keyword) ? 1 : 0);
  const matchedSkills = keywords
    .filter(({ kind }) => kind !== 'credential' && kind !== 'language')
    .filter((keyword) => countSources(keyword) > 0)
    .sort((left, right) => countSources(right) - countSources(left))
    .map((keyword) => findListedText(keyword) ?? formatKeywordInSentence(keyword));
  const otherSkills = listedSkills.filter(({ keyword }) => !keyword).map(({ text }) => text);
  return { matchedSkills, otherSkills: [...new Set(otherSkills)] };
}
