import { SKILL_FIELDS } from '@/data/skills';
import { KEYWORD_KINDS, type KeywordKind } from '@/types/keyword.types';

import { addPhrase, getPhraseKey, type Phrase, type PhraseIndex } from './phraseIndex';

export interface Skill {
  /** The usual spelling first, without the markers of the source. */
  spellings: string[];
  kind: KeywordKind;
  field: string;
}

export interface SkillSpelling {
  skill: Skill;
  /** The spelling is also an ordinary word, such as "Go" or "Excel". */
  isAmbiguous: boolean;
  /** The spelling is too general to be a keyword unless the posting stresses it. */
  isGeneral: boolean;
}

const MAX_AMBIGUOUS_LENGTH = 2;

let dictionary: PhraseIndex<SkillSpelling> | undefined;

function addEntry(index: PhraseIndex<SkillSpelling>, entry: string, skill: Skill): void {
  for (const source of entry.split('|')) {
    const marker = source[0];
    const text = marker === '!' || marker === '?' ? source.slice(1) : source;
    const isShort = text.length <= MAX_AMBIGUOUS_LENGTH && /^[a-z]+$/i.test(text);
    skill.spellings.push(text);
    addPhrase(index, text, {
      skill,
      isAmbiguous: marker === '!' || isShort,
      isGeneral: marker === '?',
    });
  }
}

export function buildSkillDictionary(): PhraseIndex<SkillSpelling> {
  const index: PhraseIndex<SkillSpelling> = new Map();
  for (const [field, entriesByKind] of Object.entries(SKILL_FIELDS)) {
    for (const kind of KEYWORD_KINDS) {
      for (const entry of entriesByKind[kind]?.trim().split(/[,\n]\s*/) ?? []) {
        addEntry(index, entry, { spellings: [], kind, field });
      }
    }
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
