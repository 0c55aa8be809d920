import { classifyHeading } from './classifyHeading';
import { findUrl } from './contactPatterns';
import { type DocumentLine, getLineText } from './documentLine';
import { getDegreeScore, getOrganizationScore, getTitleScore } from './entries/fieldScores';
import { findDateRange } from './findDateRange';
import {
  type HeadingCandidate,
  type HeadingLooks,
  MAIN_HEADING_TYPES,
  createHeadingCandidate,
  findHeadingLooks,
} from './headingLooks';
import { isLocation } from './locations';
import { isUpperCase, splitAtWhitespace } from './textShape';

const MAX_UNKNOWN_WORD_COUNT = 5;
/** Font sizes that differ by less than this look equal. */
const SIZE_TOLERANCE = 0.6;
const MIN_SPACE_ABOVE = 1.4;
/** The name and the headline are among this many first lines, and can look like headings. */
const HEADER_LINE_COUNT = 3;
/** Labels that entries and skill lists use, although they can also be headings. */
const LABEL_PATTERN = /^(?:languages?|tools|technologies|software|tech stack|programming)\b/i;

function isLargerThanBody({ size }: DocumentLine, looks: HeadingLooks): boolean {
  return size > looks.bodySize + SIZE_TOLERANCE;
}

/** Whether text with the words of a heading is styled like one. Otherwise it is a label in its section. */
function isExactHeading(
  candidate: HeadingCandidate,
  looks: HeadingLooks,
  isRepeated: boolean,
): boolean {
  const { line, text, look, isInline, match } = candidate;
  const isInGutter = line.cells.length > 1 && isLargerThanBody(line, looks);
  const isInlineLabel = isInline && !isInGutter && LABEL_PATTERN.test(text) && !isUpperCase(text);
  if (looks.exclusive.has(look))
    return !isInlineLabel || isLargerThanBody(line, looks) || line.cells.length > 1;
  if (line.isListItem || isRepeated || isInlineLabel) return false;
  if (isInline) {
    const isSetApart =
      isUpperCase(text) ||
      line.cells.length > 1 ||
      MAIN_HEADING_TYPES.some((type) => type === match?.type);
    return looks.main.has(look) && isSetApart;
  }
  const isProminent = line.size > looks.mainSize - SIZE_TOLERANCE && isLargerThanBody(line, looks);
  return (
    looks.main.has(look) ||
    isProminent ||
    Boolean(line.hasHeadingStyle) ||
    (isUpperCase(text) && !text.endsWith(':'))
  );
}

function resemblesEntryText(text: string): boolean {
  return (
    getTitleScore(text) > 1 ||
    getOrganizationScore(text) > 1 ||
    getDegreeScore(text) > 0 ||
    isLocation(text)
  );
}

/** True for a heading such as "Culinary Experience", whose last word gives its type. */
function endsWithHeadingNoun({ match, text }: HeadingCandidate): boolean {
  return match !== null && classifyHeading(splitAtWhitespace(text).pop() ?? '') !== null;
}

/** Whether text without the exact words of a heading is one, which only its look can show. */
function isInexactHeading(
  candidate: HeadingCandidate,
  looks: HeadingLooks,
  nextLine?: DocumentLine,
): boolean {
  const { line, text, look, isInline } = candidate;
  const isProminent = isLargerThanBody(line, looks) || Boolean(line.hasHeadingStyle);
  if (line.isListItem || /[\d@|]/.test(text) || findUrl(text)) return false;
  if (isInline && (line.cells.length === 1 || !(isProminent || isUpperCase(text)))) return false;
  const hasSpaceAbove = (line.spaceBefore ?? Infinity) > MIN_SPACE_ABOVE;
  if (!looks.exclusive.has(look)) {
    const namesSection =
      /^(?:\S+ ){1,3}(?:experience|skills|projects)\W?$/i.test(text) &&
      !/^\S+ \p{Ll}{4}.* /u.test(text);
    return looks.main.has(look) && hasSpaceAbove && namesSection;
  }
  if (endsWithHeadingNoun(candidate)) return true;
  const isBesideDate = [line, nextLine].some(
    (other) => other && findDateRange(getLineText(other).split('\t').pop() ?? '')?.start === 0,
  );
  if (isProminent) return !(isBesideDate && resemblesEntryText(text));
  // Capitals or bold at body size also mark employers and skills, so more evidence is needed.
  const isShortPhrase =
    text.length > 4 &&
    !text.includes(',') &&
    splitAtWhitespace(text).length <= MAX_UNKNOWN_WORD_COUNT;
  // Word files do not tell the space above a paragraph.
  const isSetApart = hasSpaceAbove || line.face.includes('bold');
  return isSetApart && isShortPhrase && !resemblesEntryText(text) && !(isBesideDate && isInline);
}

/**
 * Finds the section headings and their text. The style of the well-known headings decides which
 * other lines are headings, so "Languages" under Skills stays a label and an unknown heading is seen.
 */
export function findHeadings(lines: readonly DocumentLine[]): Map<DocumentLine, string> {
  const candidates = lines.flatMap((line, index) => createHeadingCandidate(line, index) ?? []);
  const looks = findHeadingLooks(lines, candidates);
  const textCounts = new Map<string, number>();
  for (const { text } of candidates) textCounts.set(text, (textCounts.get(text) ?? 0) + 1);

  const headings = new Map<DocumentLine, string>();
  function isHeading(candidate: HeadingCandidate): boolean {
    const { line, index, text, match, look, isInline } = candidate;
    const previousLine = lines[index - 1];
    // A heading is followed by content, so the next line needs the full look of a heading to be one.
    const followsHeading =
      previousLine !== undefined && headings.get(previousLine) === getLineText(previousLine);
    if (match?.isExact) {
      if (
        followsHeading &&
        !looks.exclusive.has(look) &&
        (isInline || !looks.main.has(look) || LABEL_PATTERN.test(text))
      )
        return false;
      const isRepeated =
        (textCounts.get(text) ?? 0) > 1 &&
        match.type !== 'experience' &&
        match.type !== 'education';
      return isExactHeading(candidate, looks, isRepeated);
    }
    const isInHeader =
      line.startsColumn ||
      (headings.size === 0 && index < HEADER_LINE_COUNT) ||
      previousLine?.startsColumn;
    if (followsHeading || (isInHeader && !endsWithHeadingNoun(candidate))) return false;
    return isInexactHeading(candidate, looks, lines[index + 1]);
  }
  for (const candidate of candidates) {
    if (isHeading(candidate)) headings.set(candidate.line, candidate.text);
  }
  return headings;
}
