import { PRESENT_WORDS } from '@/data/parsing/dateWords';

import { classifyHeading, hasOnlyHeadingWords } from '../classifyHeading';
import { findPhone } from '../contactPatterns';
import { isDateText } from '../findDateRange';
import { isLocation } from '../locations';
import { memoizeByText } from '../memoizeByText';
import { MONTH_SOURCE } from '../parseResumeDate';
import { containsLetter } from '../textShape';
import type { Segment } from './pageLayout';

export type SegmentKind = 'heading' | 'headingPart' | 'entryDetail' | 'content';

const MAX_DETAIL_LENGTH = 50;
const DATE_WORD_PATTERN = new RegExp(`\\b(?:${MONTH_SOURCE}|${PRESENT_WORDS}|to)(?!\\w)`, 'gi');

function isHeadingText(text: string): boolean {
  return text.length <= MAX_DETAIL_LENGTH && !/[.,]$/.test(text) && hasOnlyHeadingWords(text);
}

const classifyText = memoizeByText((text): SegmentKind => {
  if (isHeadingText(text)) {
    return classifyHeading(text) ? 'heading' : 'headingPart';
  }
  const isPartOfDate =
    /\d/.test(text) && !containsLetter(text.replace(DATE_WORD_PATTERN, '')) && !findPhone(text);
  return isPartOfDate || isDateText(text) || isLocation(text) ? 'entryDetail' : 'content';
});

/** What a segment is by its words: a heading, a line of a wrapped one, a date or location, or other text. */
export function getSegmentKind(segment: Segment): SegmentKind {
  return segment.text.length > MAX_DETAIL_LENGTH ? 'content' : classifyText(segment.text);
}

const isCompleteHeading = memoizeByText(
  (text): boolean => isHeadingText(text) && classifyHeading(text) !== null,
);

export function isHeadingSegment({ text }: Segment): boolean {
  return text.length <= MAX_DETAIL_LENGTH && isCompleteHeading(text);
}
