import type { Mention, MentionType } from './mention';
import {
  areListNeighbors,
  isFieldOfStudy,
  isInListAfter,
  isListItem,
  namesColleagues,
  precedesImportanceMarker,
  precedesSkillNoun,
} from './mentionContext';
import { hasCue } from './postingCues';
import type { PostingSentence } from './splitPosting';
import { introducesActivity, isAdjective } from './wordClasses';

export interface ScoredMention {
  mention: Mention;
  score: number;
}

const TYPE_POINTS: Record<MentionType, number> = {
  skill: 6,
  rewordedSkill: 1,
  productName: 4,
  acronym: 3,
  skillPhrase: 3,
  generalSkill: 2,
  name: 1,
  phrase: 2,
  word: 0,
};
/** Under a heading for duties or requirements, or in a sentence about the job. */
const SECTION_POINTS = 1;
const SKILL_CUE_POINTS = 2;
const EXAMPLE_CUE_POINTS = 1;
const SKILL_NEIGHBOR_POINTS = 2;
const LIST_ITEM_POINTS = 1;

/** A field of study or a department is no skill. A tool or credential is one wherever it stands. */
function namesSomethingElse(mention: Mention): boolean {
  const isActivity = mention.kind === 'method' || mention.kind === 'domain';
  return (isActivity || !mention.skill) && (isFieldOfStudy(mention) || namesColleagues(mention));
}

/** "Hydraulic" in "hydraulic benders". */
function isMereAdjective(mention: Mention): boolean {
  const { type, sentence, endIndex } = mention;
  return (
    type === 'generalSkill' &&
    isAdjective(sentence.tokens[endIndex - 1]) &&
    !isListItem(mention) &&
    !precedesSkillNoun(mention)
  );
}

function isAboutJob({ zone, cues }: PostingSentence): boolean {
  return zone !== 'overview' || hasCue(cues, 'role');
}

function getCuePoints(mention: Mention): number {
  const isAskedFor =
    precedesSkillNoun(mention) ||
    isInListAfter(mention, 'skillList') ||
    (mention.skill && introducesActivity(mention.sentence.tokens, mention.startIndex - 1)) ||
    (mention.type === 'acronym' && precedesImportanceMarker(mention));
  if (isAskedFor || mention.kind === 'credential') return SKILL_CUE_POINTS;
  return isInListAfter(mention, 'examples') ? EXAMPLE_CUE_POINTS : 0;
}

function getListPoints(mention: Mention, previous?: Mention, next?: Mention): number {
  if (!isListItem(mention)) return 0;
  const hasSkillNeighbor =
    (previous?.type === 'skill' && areListNeighbors(previous, mention)) ||
    (next?.type === 'skill' && areListNeighbors(mention, next));
  return hasSkillNeighbor ? SKILL_NEIGHBOR_POINTS : LIST_ITEM_POINTS;
}

/** Scores how likely each of one sentence's `mentions` is a skill that the job asks for. */
export function scoreMentions(mentions: readonly Mention[]): ScoredMention[] {
  return mentions
    .filter((mention) => !namesSomethingElse(mention) && !isMereAdjective(mention))
    .sort((left, right) => left.startIndex - right.startIndex)
    .map((mention, index, ordered) => ({
      mention,
      score:
        TYPE_POINTS[mention.type] +
        (isAboutJob(mention.sentence) ? SECTION_POINTS : 0) +
        getCuePoints(mention) +
        getListPoints(mention, ordered[index - 1], ordered[index + 1]),
    }));
}
