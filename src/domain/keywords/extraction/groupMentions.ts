import type { Skill } from '../skillDictionary';

import { getMentionKeys, type Mention } from './mention';
import type { ScoredMention } from './scoreMentions';
import { isUsageNoun } from './wordClasses';

const SHORT_FORM = /^[A-Z][A-Za-z&]?[A-Z]+s?$/;

type TermKey = Skill | string;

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

function getTermKey(mention: Mention): TermKey {
  return mention.skill ?? getMentionKeys(mention).join('');
}

/** The mention of the tool whose use `mention` names: "ventilators" for "ventilator management". */
function findUsedTool(mention: Mention, toolsByName: Map<string, Mention>): Mention | undefined {
  if (!isUsageNoun(mention.sentence.tokens[mention.endIndex - 1])) return undefined;
  return toolsByName.get(getMentionKeys(mention).slice(0, -1).join(''));
}

/** Maps the key of each term that repeats another term of `mentions` to the key of that one. */
function findMergedKeys(mentions: readonly Mention[]): Map<TermKey, TermKey> {
  const toolsByName = new Map<string, Mention>();
  for (const mention of mentions) {
    if (mention.kind === 'tool' && mention.type === 'skill') {
      toolsByName.set(getMentionKeys(mention).join(''), mention);
    }
  }
  const mergedKeys = new Map<TermKey, TermKey>();
  mentions.forEach((mention, index) => {
    const previous = mentions[index - 1];
    const original = definesAcronym(previous, mention)
      ? previous
      : findUsedTool(mention, toolsByName);
    if (original) mergedKeys.set(getTermKey(mention), getTermKey(original));
  });
  return mergedKeys;
}

/** Groups the mentions of the same term, in the order of their first occurrence. */
export function groupMentions(scoredMentions: readonly ScoredMention[]): ScoredMention[][] {
  const mergedKeys = findMergedKeys(scoredMentions.map(({ mention }) => mention));
  const groups = new Map<TermKey, ScoredMention[]>();
  for (const scored of scoredMentions) {
    const ownKey = getTermKey(scored.mention);
    const key = mergedKeys.get(ownKey) ?? ownKey;
    const group = groups.get(key);
    if (group) group.push(scored);
    else groups.set(key, [scored]);
  }
  return [...groups.values()];
}
