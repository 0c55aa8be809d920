import type { Skill } from '../skillDictionary';

import { getMentionKeys, type Mention } from './mention';
import type { ScoredMention } from './scoreMentions';

const SHORT_FORM = /^[A-Z][A-Za-z&]?[A-Z]+s?$/;

/** Whether one mention abbreviates the other in brackets: "Fair Labor Standards Act (FLSA)". */
function definesAcronym(first: Mention | undefined, second: Mention): boolean {
  if (first?.sentence !== second.sentence || first.endIndex !== second.startIndex) return false;
  if (second.sentence.tokens[second.startIndex]?.separator !== 'open') return false;
  const [shortForm, longForm] = SHORT_FORM.test(second.spelling)
    ? [second, first]
    : [first, second];
  return (
    SHORT_FORM.test(shortForm.spelling) &&
    longForm.endIndex - longForm.startIndex > 1 &&
    longForm.spelling[0]?.toUpperCase() === shortForm.spelling[0]
  );
}

function getKey({ mention }: ScoredMention): Skill | string {
  return mention.skill ?? getMentionKeys(mention).join('');
}

/** Groups the mentions of the same term, in the order of their first occurrence. */
export function groupMentions(scoredMentions: readonly ScoredMention[]): ScoredMention[][] {
  const mergedKeys = new Map<Skill | string, Skill | string>();
  scoredMentions.forEach((scored, index) => {
    const previous = scoredMentions[index - 1];
    if (previous && definesAcronym(previous.mention, scored.mention)) {
      mergedKeys.set(getKey(scored), getKey(previous));
    }
  });

  const groups = new Map<Skill | string, ScoredMention[]>();
  for (const scored of scoredMentions) {
    const ownKey = getKey(scored);
    const key = mergedKeys.get(ownKey) ?? ownKey;
    const group = groups.get(key);
    if (group) group.push(scored);
    else groups.set(key, [scored]);
  }
  return [...groups.values()];
}
