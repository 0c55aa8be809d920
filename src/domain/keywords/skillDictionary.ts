import { SKILL_FIELDS } from '@/data/skills';
import { KEYWORD_KINDS, type KeywordKind } from '@/types/keyword.types';

import {
  addPhrase,
  getPhraseKey,
  splitPhraseList,
  type Phrase,
  type PhraseIndex,
} from './phraseIndex';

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

const MARKERS = /^[!?~]+/;
/** One or two letters need their capitals even without a marker: "R", "BI". */
const SHORT_SPELLING = /^[A-Z][A-Za-z]?$/;

let dictionary: PhraseIndex<SkillSpelling> | undefined;

function parseSkill(entry: string, kind: KeywordKind, field: string): Skill {
  const skill: Skill = { spellings: [], kind, field };
  skill.spellings = entry.split('|').map((source) => {
    const text = source.replace(MARKERS, '');
    return {
      text,
      skill,
      isAmbiguous: source.includes('!') || SHORT_SPELLING.test(text),
      isGeneral: source.includes('?'),
      isInformal: source.includes('~'),
    };
  });
  return skill;
}

export function listSkills(): Skill[] {
  return Object.entries(SKILL_FIELDS).flatMap(([field, entriesByKind]) =>
    KEYWORD_KINDS.flatMap((kind) => {
      const entries = entriesByKind[kind];
      return entries ? splitPhraseList(entries).map((entry) => parseSkill(entry, kind, field)) : [];
    }),
  );
}

export function buildSkillDictionary(): PhraseIndex<SkillSpelling> {
  const index: PhraseIndex<SkillSpelling> = new Map();
  for (const { spellings } of listSkills()) {
    for (const spelling of spellings) addPhrase(index, spelling.text, spelling);
  }
  return index;
}

/** The index of every spelling of every skill. It is built on first use. */
export function getSkillDictionary(): PhraseIndex<SkillSpelling> {
  dictionary ??= buildSkillDictionary();
  return dictionary;
}

/** The dictionary spelling of `term`. One with the same capitals wins: "dbt" is not "DBT". */
export function findSkillSpelling(term: string): Phrase<SkillSpelling> | undefined {
  const phrases = getSkillDictionary().get(getPhraseKey(term));
  return phrases?.find((phrase) => phrase.text === term) ?? phrases?.[0];
}

/** The spellings that prove `skill`. A general one does not: "assessment" is not patient assessment. */
export function listAliases(skill: Skill | undefined): string[] {
  return (skill?.spellings ?? [])
    .filter((spelling, index) => index === 0 || !spelling.isGeneral)
    .map(({ text }) => text);
}
