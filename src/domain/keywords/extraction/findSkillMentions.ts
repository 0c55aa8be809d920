import { STOP_WORDS } from '@/data/stopWords';

import { findRewordedPhrase } from '../findRewordedPhrase';
import { findPhraseAt, type PhraseMatch, type TokenSpan } from '../phraseIndex';
import { getSkillDictionary, type Skill, type SkillSpelling } from '../skillDictionary';
import { endsListItem, meansSpelling } from '../spellingContext';
import type { Token } from '../tokenizeText';

import { adoptRegionalSpelling } from './adoptRegionalSpelling';
import { getSpanText, type Mention } from './mention';
import type { PostingSentence } from './splitPosting';
import { isUsageNoun } from './wordClasses';

const WORD_AFTER_LANGUAGE =
  /^(?:speak|langu|fluen|proficien|bilingual|skill|prefer|requir|desir|essential|help|strongly|highly|written|translat|teach)/;
const PLURAL_WORD = /^[a-z]+s$/;

/** The skills found so far in a posting, by their field of the dictionary. */
export type SkillsByField = Map<string, Set<Skill>>;

export function getFieldSize({ field }: Skill, skillsByField: SkillsByField): number {
  return skillsByField.get(field)?.size ?? 0;
}

/** "GCP" is a cloud platform among software skills, and Good Clinical Practice in a laboratory. */
function chooseMeaning(
  spellings: SkillSpelling[],
  text: string,
  skillsByField: SkillsByField,
): SkillSpelling | undefined {
  if (spellings.length < 2) return spellings[0];
  return spellings.sort(
    (left, right) =>
      getFieldSize(right.skill, skillsByField) - getFieldSize(left.skill, skillsByField) ||
      Number(right.text === text) - Number(left.text === text),
  )[0];
}

/** "French polishing" and "Italian restaurant" ask for no language. */
function namesLanguage(tokens: readonly Token[], span: TokenSpan): boolean {
  const next = tokens[span.endIndex];
  return (
    !next ||
    endsListItem(tokens, span) ||
    STOP_WORDS.has(next.word) ||
    WORD_AFTER_LANGUAGE.test(next.word)
  );
}

/** A general word, a name without its capitals, or a modifier: "injection" in "injection molded". */
function isWeakEvidence(spelling: SkillSpelling, text: string, isModifier: boolean): boolean {
  if (spelling.isAmbiguous) return !text.startsWith(spelling.text.slice(0, 2));
  return spelling.isGeneral || (isModifier && PLURAL_WORD.test(spelling.text) && !/s$/i.test(text));
}

function createSkillMention(
  match: PhraseMatch<SkillSpelling>,
  sentence: PostingSentence,
  skillsByField: SkillsByField,
): Mention | undefined {
  const text = getSpanText(sentence, match);
  const spellings = match.phrases
    .filter((phrase) => meansSpelling(sentence.tokens, match, phrase))
    .map(({ value }) => value);
  const spelling = chooseMeaning(spellings, text, skillsByField);
  if (!spelling)
    return match.shorterMatch && createSkillMention(match.shorterMatch, sentence, skillsByField);

  const { skill } = spelling;
  if (skill.kind === 'language' && !namesLanguage(sentence.tokens, match)) return undefined;
  const isUsedTool = skill.kind === 'tool' && isUsageNoun(sentence.tokens[match.endIndex]);
  const isModifier = !isUsedTool && !endsListItem(sentence.tokens, match);
  const shownSpelling = spelling.isInformal ? skill.spellings[0] : spelling;
  return {
    startIndex: match.startIndex,
    endIndex: match.endIndex,
    sentence,
    type: isWeakEvidence(spelling, text, isModifier) ? 'generalSkill' : 'skill',
    spelling: adoptRegionalSpelling(shownSpelling?.text ?? text, text),
    kind: skill.kind,
    skill,
  };
}

function recordSkill({ type, skill }: Mention, skillsByField: SkillsByField): void {
  if (type !== 'skill' || !skill) return;
  const fieldSkills = skillsByField.get(skill.field);
  if (fieldSkills) fieldSkills.add(skill);
  else skillsByField.set(skill.field, new Set([skill]));
}

/**
 * The dictionary skills in `sentence`, which are also added to `skillsByField`. The longest
 * spelling at each position wins.
 */
export function findSkillMentions(
  sentence: PostingSentence,
  skillsByField: SkillsByField,
): Mention[] {
  const dictionary = getSkillDictionary();
  const { tokens } = sentence;
  const mentions: Mention[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const match = findPhraseAt(dictionary, tokens, index);
    const mention = match && createSkillMention(match, sentence, skillsByField);
    const rewordedMatch = findRewordedPhrase(dictionary, tokens, index);
    const reworded = rewordedMatch && createSkillMention(rewordedMatch, sentence, skillsByField);
    if (
      reworded?.type === 'skill' &&
      (mention?.type !== 'skill' || reworded.startIndex >= mention.endIndex)
    ) {
      mentions.push({ ...reworded, type: 'rewordedSkill' });
    }
    if (!mention) continue;
    mentions.push(mention);
    recordSkill(mention, skillsByField);
    index = mention.endIndex - 1;
  }
  return mentions;
}
