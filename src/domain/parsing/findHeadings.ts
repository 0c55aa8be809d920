import { classifyHeading } from './classifyHeading';
import { findUrl } from './contactPatterns';
import { type DocumentLine, getLineText } from './documentLine';
import { getDegreeScore, getOrganizationScore, getTitleScore } from './entries/fieldScores';
import { findDateRange } from './findDateRange';
import {
  type HeadingCandidate,
  type HeadingStyles,
  MAIN_HEADING_TYPES,
  createHeadingCandidate,
  findHeadingStyles,
} from './headingStyles';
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
const SENTENCE_CASE_PATTERN = /^\S+ \p{Ll}{4}.* /u;

function isLargerThanBody({ size }: DocumentLine, styles: HeadingStyles): boolean {
  return size > styles.bodySize + SIZE_TOLERANCE;
}

/** Whether text with the words of a heading is styled like one. Otherwise it is a label in its section. */
function isExactHeading(
  candidate: HeadingCandidate,
  styles: HeadingStyles,
  isRepeated: boolean,
): boolean {
  const { line, text, styleKey, isInline, match } = candidate;
  const isInGutter = line.cells.length > 1 && isLargerThanBody(line, styles);
  const isInlineLabel = isInline && !isInGutter && LABEL_PATTERN.test(text) && !isUpperCase(text);
  if (styles.exclusive.has(styleKey))
    return !isInlineLabel || isLargerThanBody(line, styles) || line.cells.length > 1;
  if (line.isListItem || isRepeated || isInlineLabel) return false;
  if (isInline) {
    const isSetApart =
      isUpperCase(text) ||
      line.cells.length > 1 ||
      MAIN_HEADING_TYPES.some((type) => type === match?.type);
    return styles.main.has(styleKey) && isSetApart;
  }
  const isProminent =
    line.size > styles.mainSize - SIZE_TOLERANCE && isLargerThanBody(line, styles);
  return (
    styles.main.has(styleKey) ||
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

/** Whether text without the exact words of a heading is one, which only its style can show. */
function isInexactHeading(
  candidate: HeadingCandidate,
  styles: HeadingStyles,
  nextLine?: DocumentLine,
): boolean {
  const { line, text, styleKey, isInline } = candidate;
  const isProminent = isLargerThanBody(line, styles) || Boolean(line.hasHeadingStyle);
  if (line.isListItem || /[\d@|]/.test(text) || findUrl(text)) return false;
  if (isInline && (line.cells.length === 1 || !(isProminent || isUpperCase(text)))) return false;
  const hasSpaceAbove = (line.spaceBefore ?? Infinity) > MIN_SPACE_ABOVE;
  if (!styles.exclusive.has(styleKey)) {
    const namesSection =
      /^(?:\S+ ){1,3}(?:experience|skills|projects)\W?$/i.test(text) &&
      !SENTENCE_CASE_PATTERN.test(text);
    return styles.main.has(styleKey) && hasSpaceAbove && namesSection;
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
  const candidates = lines.map(createHeadingCandidate).filter((candidate) => candidate !== null);
  const styles = findHeadingStyles(lines, candidates);
  const textCounts = new Map<string, number>();
  for (const { text } of candidates) textCounts.set(text, (textCounts.get(text) ?? 0) + 1);

  const headings = new Map<DocumentLine, string>();
  function isHeading(candidate: HeadingCandidate): boolean {
    const { line, index, text, match, styleKey, isInline } = candidate;
    const previousLine = lines[index - 1];
    // A heading is followed by content, so the next line needs the full style of a heading to be one.
    const followsHeading =
      previousLine !== undefined && headings.get(previousLine) === getLineText(previousLine);
    if (match?.isExact) {
      if (
        followsHeading &&
        !styles.exclusive.has(styleKey) &&
        (isInline || !styles.main.has(styleKey) || LABEL_PATTERN.test(text))
      )
        return false;
      const isRepeated =
        (textCounts.get(text) ?? 0) > 1 &&
        match.type !== 'experience' &&
        match.type !== 'education';
      return isExactHeading(candidate, styles, isRepeated);
    }
    const isInHeader =
      line.startsColumn ||
      (headings.size === 0 && index < HEADER_LINE_COUNT) ||
      previousLine?.startsColumn;
    if (followsHeading || (isInHeader && !endsWithHeadingNoun(candidate))) return false;
    return isInexactHeading(candidate, styles, lines[index + 1]);
  }
  for (const candidate of candidates) {
    if (isHeading(candidate)) headings.set(candidate.line, candidate.text);
  }
  return headings;
}
