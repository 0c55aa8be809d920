import { POSTING_CUES, type PostingCue } from '@/data/postings/postingCues';

import {
  addPhrase,
  createPhraseIndex,
  findPhraseAt,
  splitPhraseList,
  type PhraseIndex,
  type TokenSpan,
} from '../phraseIndex';
import type { Token } from '../tokenizeText';

export interface CueSpan extends TokenSpan {
  cue: PostingCue;
}

let cueIndex: PhraseIndex<PostingCue> | undefined;

function buildCueIndex(): PhraseIndex<PostingCue> {
  const index = createPhraseIndex<PostingCue>();
  for (const cue of Object.keys(POSTING_CUES) as PostingCue[]) {
    for (const phrase of splitPhraseList(POSTING_CUES[cue])) addPhrase(index, phrase, cue);
  }
  return index;
}

/** The cue phrases among `tokens`, in order. A cue inside a longer one is left out. */
export function findCues(tokens: readonly Token[]): CueSpan[] {
  cueIndex ??= buildCueIndex();
  const cues: CueSpan[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const match = findPhraseAt(cueIndex, tokens, index);
    if (!match) continue;
    const { startIndex, endIndex } = match;
    for (const { value } of match.phrases) cues.push({ cue: value, startIndex, endIndex });
    index = endIndex - 1;
  }
  return cues;
}

export function hasCue(cues: readonly CueSpan[], cue: PostingCue): boolean {
  return cues.some((span) => span.cue === cue);
}
