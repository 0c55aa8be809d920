import { findDateRange } from '../findDateRange';
import { memoizeByText } from '../memoizeByText';
import { MAX_HEADER_LENGTH, isProse } from './isProse';

/** True when a date stands at an end of the text or between separators, as in an entry's header. */
export const hasHeaderDate = memoizeByText((text): boolean => {
  const date = text.length > MAX_HEADER_LENGTH ? null : findDateRange(text);
  if (!date) return false;
  const before = text.slice(0, date.start);
  const after = text.slice(date.end);
  if (/\t$/.test(before) || /^\t/.test(after)) return true;
  // Several years, as in "Award 2012, 2013 and 2014", belong to a sentence.
  if (/\d{4}(?:,| and) $/.test(before) && !date.isRange && /^\d{4}/.test(text.slice(date.start)))
    return false;
  if (/^(?:,| and) \d{4}/.test(after)) return false;
  const isSetApart =
    (before === '' || /^(?:$|\s?[,;|/·•:–—)-])/.test(after)) &&
    !/\b(?:in|of|by|for|during) $/.test(before);
  return isSetApart && !isProse(`${before}${after}`.trim());
});
