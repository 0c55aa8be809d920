import type { JobPosting } from '@/types/job.types';

import { getTokenKeys } from '../phraseIndex';

import { findContextMentions } from './findContextMentions';
import { findEmployerNames, namesEmployer } from './findEmployerNames';
import { findSkillMentions, getFieldSize, type SkillsByField } from './findSkillMentions';
import { groupMentions } from './groupMentions';
import { getMentionKeys, type Mention } from './mention';
import { isIgnoredZone } from './postingZones';
import { scoreMentions, type ScoredMention } from './scoreMentions';
import type { PostingSentence } from './splitPosting';

/** All the mentions of one term. */
export interface Candidate {
  mentions: Mention[];
  bestMention: Mention;
  score: number;
}

const MAX_REPETITION_POINTS = 2;
const MAIN_FIELD_POINTS = 2;
const OFF_FIELD_POINTS = -2.5;
/** With this many skills, a field is one that the job belongs to. */
const MIN_MAIN_FIELD_SIZE = 4;
const UNIVERSAL_FIELDS = ['general', 'languages', 'administration'];
/** A common word or a short acronym, which may have another meaning in another field. */
const POLYSEMOUS_SPELLING = /^(?:[a-z]+|[A-Z]{2,3})$/;

/** "Framing" is a skill among construction skills, and probably not among marketing skills. */
function getFieldPoints({ skill, type, spelling }: Mention, skillsByField: SkillsByField): number {
  if (!skill || UNIVERSAL_FIELDS.includes(skill.field)) return 0;
  const fieldSize = getFieldSize(skill, skillsByField);
  if (fieldSize >= MIN_MAIN_FIELD_SIZE) return MAIN_FIELD_POINTS;
  const isAlone =
    type === 'skill' ? fieldSize === 1 && POLYSEMOUS_SPELLING.test(spelling) : fieldSize === 0;
  const hasMainField =
    isAlone && [...skillsByField.values()].some(({ size }) => size >= MIN_MAIN_FIELD_SIZE);
  return hasMainField ? OFF_FIELD_POINTS : 0;
}

function namesRole(mention: Mention, roleKey: string): boolean {
  return roleKey !== '' && !mention.skill && getMentionKeys(mention).join('') === roleKey;
}

function createCandidate(group: readonly ScoredMention[], skillsByField: SkillsByField): Candidate {
  const best = group.reduce((left, right) => (right.score > left.score ? right : left));
  const repetitionPoints = Math.min(MAX_REPETITION_POINTS, Math.log2(group.length));
  return {
    mentions: group.map(({ mention }) => mention),
    bestMention: best.mention,
    score: best.score + repetitionPoints + getFieldPoints(best.mention, skillsByField),
  };
}

/** Every term of the posting that may be a keyword, with its score, in order of occurrence. */
export function findCandidates(
  sentences: readonly PostingSentence[],
  { company, role = '' }: Pick<JobPosting, 'company' | 'role'>,
): Candidate[] {
  const employerNames = findEmployerNames(sentences, company);
  const roleKey = getTokenKeys(role).join('');

  const skillsByField: SkillsByField = new Map();
  const scoredMentions: ScoredMention[] = [];
  for (const sentence of sentences) {
    if (isIgnoredZone(sentence.zone)) continue;
    const skillMentions = findSkillMentions(sentence, skillsByField);
    const mentions = skillMentions.concat(findContextMentions(sentence, skillMentions));
    for (const scored of scoreMentions(mentions)) {
      if (namesEmployer(scored.mention, employerNames) || namesRole(scored.mention, roleKey))
        continue;
      scoredMentions.push(scored);
    }
  }
  return groupMentions(scoredMentions).map((group) => createCandidate(group, skillsByField));
}
