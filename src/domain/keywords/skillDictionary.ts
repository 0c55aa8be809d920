import { SKILL_FIELDS } from '@/data/skills';
import { KEYWORD_KINDS, type KeywordKind } from '@/types/keyword.types';

import {
  addPhrase,
  createPhraseIndex,
  getPhrases,
  getTokenKeys,
  splitPhraseList,
  type Phrase,
  type PhraseIndex,
} from './phraseIndex';
import { clearTokenCache } from './tokenizeText';

export interface Skill {
  /** The usual spelling first. */
  spellings: SkillSpelling[];
  kind: KeywordKind;
  field: string;
}

export interface SkillSpelling {
  text: string;
  skill: Skill;
  /** The spelling is also an ordinary word, such as "Go" or "Excel". */
  isAmbiguous: boolean;
  /** The spelling is too general to be a keyword unless the posting stresses it. */
  isGeneral: boolean;
  /** The spelling is slang, a verb or an adjective, and is never shown. */
  isInformal: boolean;
}

const MARKERS = '!?~';
const LEADING_MARKERS = /^[!?~]+/;
/** One or two letters need their capitals even without a marker: "R", "BI". */
const SHORT_SPELLING = /^[A-Z][A-Za-z]?$/;

const dictionary = createPhraseIndex<SkillSpelling>();
const unindexedFields = Object.keys(SKILL_FIELDS);

function parseSkill(entry: string, kind: KeywordKind, field: string): Skill {
  const skill: Skill = { spellings: [], kind, field };
  skill.spellings = entry.split('|').map((source) => {
    const hasMarkers = MARKERS.includes(source.charAt(0));
    const text = hasMarkers ? source.replace(LEADING_MARKERS, '') : source;
    return {
      text,
      skill,
      isAmbiguous:
        (hasMarkers && source.includes('!')) || (text.length <= 2 && SHORT_SPELLING.test(text)),
      isGeneral: hasMarkers && source.includes('?'),
      isInformal: hasMarkers && source.includes('~'),
    };
  });
  return skill;
}

export function listSkills(field: string): Skill[] {
  return KEYWORD_KINDS.flatMap((kind) => {
    const entries = SKILL_FIELDS[field]?.[kind];
    return entries ? splitPhraseList(entries).map((entry) => parseSkill(entry, kind, field)) : [];
  });
}

/**
 * Indexes one more field, and returns false when none was left. A caller that must not block the
 * main thread calls it in separate tasks before its first match.
 */
export function indexNextSkillField(): boolean {
  const field = unindexedFields.shift();
  if (field === undefined) return false;
  for (const { spellings } of listSkills(field)) {
    for (const spelling of spellings) addPhrase(dictionary, spelling.text, spelling);
  }
  if (unindexedFields.length === 0) clearTokenCache();
  return true;
}

/** The index of every spelling of every skill. It is built on first use. */
export function getSkillDictionary(): PhraseIndex<SkillSpelling> {
  while (unindexedFields.length > 0) indexNextSkillField();
  return dictionary;
}

/** The dictionary spelling of `term`. One with the same capitals wins: "dbt" is not "DBT". */
export function findSkillSpelling(term: string): Phrase<SkillSpelling> | undefined {
  const phrases = getPhrases(getSkillDictionary(), getTokenKeys(term));
  return phrases?.find((phrase) => phrase.text === term) ?? phrases?.[0];
}

/** The spellings that prove `skill`. A general one does not: "assessment" is not patient assessment. */
export function listAliases(skill: Skill | undefined): string[] {
  return (skill?.spellings ?? [])
    .filter((spelling, index) => index === 0 || !spelling.isGeneral)
    .map(({ text }) => text);
}
