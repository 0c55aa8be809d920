import { findDateRange } from '../findDateRange';
import { MAX_HEADER_LENGTH, isProse } from './isProse';

/** True when a date stands at an end of the text or between separators, as in an entry's header. */
export function hasHeaderDate(text: string): boolean {
  const date = text.length > MAX_HEADER_LENGTH ? null : findDateRange(text);
  if (!date) return false;
  const [before, after] = [text.slice(0, date.start), text.slice(date.end)];
  if (/\t$/.test(before) || /^\t/.test(after)) return true;
  const isSetApart =
    (before === '' || /^(?:$|\s?[,|·•:–—)-])/.test(after)) &&
    !/\b(?:in|of|by|for|during|and|\d{4},) $/.test(before);
  return isSetApart && !isProse(`${before}${after}`.trim());
}
