import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';
import type { DetailSectionType, Entry } from '@/types/resume.types';

import type { Paragraph } from '../documentLine';
import { type DateRangeMatch, findDateRange } from '../findDateRange';
import { countLocationParts, isLocation } from '../locations';
import { splitOutsideBrackets, trimSeparators } from '../textShape';
import { findEntryDetail } from './entryDetails';
import { getDegreeScore, getOrganizationScore, getTitleScore } from './fieldScores';
import { FIELD_LABEL_PATTERN } from './groupIntoEntries';

/** Text of a header that is neither a date, a location nor a detail. */
export interface HeaderPart {
  text: string;
  lineIndex: number;
  /** The field that a label such as "Employer:" assigns. */
  labeledField?: 'title' | 'org';
  /** The length of the leading text in another face, or 0. */
  leadLength: number;
}

export interface HeaderFields extends Pick<Entry, 'startDate' | 'endDate' | 'location' | 'extra'> {
  parts: HeaderPart[];
}

const FIELD_SEPARATOR_PATTERN = /\t|\s?\|\s?|\s[·•∙⋅◦▪◆♦]\s?|\s\/\/\s/g;
const TITLE_LABEL_PATTERN = /^(?:role|position|job title|title|designation|degree|project)/i;

/** The header's date: its first range, or else its first single date. */
function findHeaderDate(
  texts: readonly string[],
): { lineIndex: number; date: DateRangeMatch } | undefined {
  const dates = texts.flatMap((text, lineIndex) => {
    // A cell that is a date outranks a year inside a name.
    const cellStart = text.lastIndexOf('\t') + 1;
    const cellDate = cellStart > 0 ? findDateRange(text.slice(cellStart)) : null;
    const date = cellDate
      ? { ...cellDate, start: cellDate.start + cellStart, end: cellDate.end + cellStart }
      : findDateRange(text);
    return date ? [{ lineIndex, date }] : [];
  });
  const standsAlone = ({ lineIndex, date }: (typeof dates)[number]): boolean =>
    /(?:^|[\t|·•] ?)$/.test(texts[lineIndex]?.slice(0, date.start) ?? '');
  return dates.find(({ date }) => date.isRange) ?? dates.find(standsAlone) ?? dates[0];
}

/** Closes the brackets that the removal of a date or a detail left open. */
function removeRange(text: string, start: number, end: number): string {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (before.lastIndexOf('(') > before.lastIndexOf(')')) {
    return `${trimSeparators(before)}${trimSeparators(after)}`.replace(/ ?\(\)/, '');
  }
  return `${before}\t${after.replace(/^\./, '')}`;
}

/** Splits "Acme, Austin, TX", "Acme – Austin, TX" and "Acme (Remote)" into name and location. */
function splitTrailingLocation(text: string): [string, string] {
  const bracketed = /^(.+) \(([^()]+)\)$/.exec(text);
  if (bracketed?.[1] && bracketed[2] && isLocation(bracketed[2]) && !isLocation(text))
    return [bracketed[1], bracketed[2]];
  const pieces = text.split(/(, | [–—-] )/);
  const locationPartCount = countLocationParts(pieces.filter((_, index) => index % 2 === 0));
  let nameEnd = Math.max(0, pieces.length - locationPartCount * 2);
  // A location does not reach back across a dash.
  pieces.forEach((piece, index) => {
    if (index > nameEnd && index % 2 === 1 && piece !== ', ' && !/remote|hybrid|site/i.test(text))
      nameEnd = index;
  });
  if (locationPartCount === 0) return [text, ''];
  return [pieces.slice(0, nameEnd).join(''), trimSeparators(pieces.slice(nameEnd).join(''))];
}

/** "Globex, Germany" has the shape of a town and its country. It names the employer if nothing else does. */
function recoverOrganization(fields: HeaderFields): HeaderFields {
  const [name = '', ...regions] = fields.location.split(', ');
  const [onlyPart, secondPart] = fields.parts;
  const isUnknownTown =
    regions.length > 0 &&
    !isLocation(name) &&
    !/^[A-Z]{2,3}\b/.test(regions[0]?.replace(/^U(?:K|SA?)$/, '') ?? '');
  const isOnlyTitle =
    onlyPart &&
    !secondPart &&
    getTitleScore(onlyPart.text) + getDegreeScore(onlyPart.text) >
      getOrganizationScore(onlyPart.text) &&
    !/,| (?:at|@|[–—-]) /.test(onlyPart.text);
  if (!isUnknownTown || !isOnlyTitle) return fields;
  return {
    ...fields,
    location: regions.join(', '),
    parts: [onlyPart, { text: name, lineIndex: onlyPart.lineIndex, leadLength: 0 }],
  };
}

/** Takes the dates, the location and the details out of an entry's header. */
export function splitHeaderFields(
  header: readonly Paragraph[],
  type: DetailSectionType,
): HeaderFields {
  const extra: Entry['extra'] = {};
  const texts = header.map(({ text }) =>
    EXTRA_FIELD_KEYS[type].reduce((remainingText, key) => {
      const detail = extra[key] ? null : findEntryDetail(remainingText, key);
      if (
        !detail ||
        (key === 'url' &&
          remainingText === text &&
          text.startsWith(detail.source) &&
          header[0]?.text === text &&
          !detail.source.includes('/'))
      )
        return remainingText;
      extra[key] = detail.value;
      const start = remainingText.indexOf(detail.source);
      return removeRange(remainingText, start, start + detail.source.length);
    }, text),
  );
  const headerDate = findHeaderDate(texts);
  if (headerDate) {
    const { lineIndex, date } = headerDate;
    texts[lineIndex] = removeRange(texts[lineIndex] ?? '', date.start, date.end);
  }

  let location = '';
  const parts = texts
    .flatMap((text, lineIndex) =>
      splitOutsideBrackets(text, FIELD_SEPARATOR_PATTERN).map((partText): HeaderPart => {
        const label = FIELD_LABEL_PATTERN.exec(`${partText} `)?.[0] ?? '';
        const isLineStart = header[lineIndex]?.text.startsWith(partText) === true;
        return {
          text: trimSeparators(partText.slice(label.length)),
          lineIndex,
          leadLength: isLineStart && !label ? (header[lineIndex]?.leadLength ?? 0) : 0,
          ...(label &&
            !/^location/i.test(label) && {
              labeledField: TITLE_LABEL_PATTERN.test(label) ? 'title' : 'org',
            }),
        };
      }),
    )
    .filter((part) => part.text);

  // A part that is wholly a location outranks the end of a name such as "University of California, Berkeley".
  const locationPart = parts.filter((part) => isLocation(part.text) && parts.length > 1).pop();
  if (locationPart) {
    location = locationPart.text;
    locationPart.text = '';
  }
  for (const part of type === 'publications' ? [] : [...parts].reverse()) {
    if (location) break;
    [part.text, location] = splitTrailingLocation(part.text);
  }
  return recoverOrganization({
    startDate: headerDate?.date.startDate ?? null,
    endDate: headerDate?.date.endDate ?? null,
    location,
    extra,
    parts: parts.filter((part) => part.text),
  });
}
