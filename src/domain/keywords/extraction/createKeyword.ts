import type { JobKeyword, KeywordImportance } from '@/types/keyword.types';

import { formatKeywordTerm } from '../formatKeyword';
import { listAliases } from '../skillDictionary';

import type { Candidate } from './findCandidates';
import { getImportance } from './getImportance';
import type { Mention } from './mention';

/** A posting without punctuation is one long sentence, so a quote keeps this many words each side. */
const MAX_QUOTE_MARGIN = 24;

function quoteSentence({ sentence: { line, tokens }, startIndex, endIndex }: Mention): string {
  const firstIndex = Math.max(0, startIndex - MAX_QUOTE_MARGIN);
  const lastIndex = Math.min(tokens.length, endIndex + MAX_QUOTE_MARGIN) - 1;
  const end = tokens[lastIndex]?.end ?? 0;
  const closing = /^[)\]"”%]*[.!?]?/.exec(line.slice(end, end + 4))?.[0] ?? '';
  return [
    firstIndex > 0 ? '…' : '',
    line.slice(tokens[firstIndex]?.start, end),
    lastIndex < tokens.length - 1 ? '…' : closing,
  ].join('');
}

/** The posting's own spelling, which its parser searches for. Of several, the usual one. */
function chooseSpelling({ mentions, bestMention }: Candidate): string {
  const usualSpelling = bestMention.skill?.spellings[0]?.text;
  const usualMention = mentions.find(
    ({ spelling, type }) => spelling === usualSpelling && type === 'skill',
  );
  return (usualMention ?? bestMention).spelling;
}

/** A duty that uses a tool does not make it required when the posting calls it a plus. */
function chooseImportance(mentions: readonly Mention[]): KeywordImportance {
  const importances = mentions.map(getImportance);
  return importances.includes('preferred') && !importances.includes('required')
    ? 'preferred'
    : 'required';
}

export function createKeyword(candidate: Candidate): JobKeyword {
  const { bestMention, mentions } = candidate;
  const spelling = chooseSpelling(candidate);
  const aliases = new Set([
    ...listAliases(bestMention.skill),
    ...mentions.filter(({ type }) => type !== 'generalSkill').map((mention) => mention.spelling),
  ]);
  aliases.delete(spelling);
  return {
    term: formatKeywordTerm(spelling),
    importance: chooseImportance(mentions),
    sentence: quoteSentence(bestMention),
    kind: bestMention.kind,
    aliases: [...aliases],
  };
}
