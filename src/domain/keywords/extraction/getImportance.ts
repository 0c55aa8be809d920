import type { KeywordImportance } from '@/types/keyword.types';

import type { Token } from '../tokenizeText';

import type { Mention } from './mention';
import type { CueSpan } from './postingCues';

/** "Preferred: BSN" and "It is desirable to have BSN" put the marker this close to the start. */
const MAX_LEADING_MARKER_INDEX = 3;
const MAX_MARKER_DISTANCE = 60;

function isMarker({ cue }: CueSpan): boolean {
  return cue === 'required' || cue === 'preferred' || cue === 'preferredAfter';
}

/** In "SQL (Postgres preferred)" the marker is about Postgres, but in "SQL (preferred)" about SQL. */
function isInLaterBrackets(tokensUpToMarker: readonly Token[]): boolean {
  const separators = tokensUpToMarker.map(({ separator }) => separator);
  const openIndex = separators.lastIndexOf('open');
  return openIndex > separators.lastIndexOf('close') && openIndex < separators.length - 1;
}

function findMarker({ sentence, startIndex, endIndex }: Mention): CueSpan | undefined {
  const markers = sentence.cues.filter(isMarker);
  const previous = markers.filter((marker) => marker.endIndex <= startIndex).pop();
  if (previous?.cue === 'preferredAfter') return previous;

  const next = markers.find((marker) => marker.startIndex >= endIndex);
  const isNextApplicable =
    next !== undefined &&
    next.cue !== 'preferredAfter' &&
    next.startIndex - endIndex <= MAX_MARKER_DISTANCE &&
    !isInLaterBrackets(sentence.tokens.slice(endIndex, next.startIndex + 1));
  if (isNextApplicable) return next;
  return previous && previous.startIndex <= MAX_LEADING_MARKER_INDEX ? previous : undefined;
}

/**
 * The importance that the posting states for `mention`, if any. The nearest marker after it
 * decides ("RN required, BSN preferred"), then one before it ("ideally in retail"), then its heading.
 */
export function getImportance(mention: Mention): KeywordImportance | undefined {
  const marker = findMarker(mention);
  if (marker) return marker.cue === 'required' ? 'required' : 'preferred';
  if (mention.sentence.zone === 'preferred') return 'preferred';
  return mention.sentence.zone === 'requirements' ? 'required' : undefined;
}
