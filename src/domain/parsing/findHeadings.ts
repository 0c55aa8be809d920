import type { HeadingType } from '@/data/parsing/headingWords';

import { type HeadingMatch, MAX_HEADING_LENGTH, classifyHeading } from './classifyHeading';
import { findUrl } from './contactPatterns';
import { type DocumentLine, getLineText, getStyleKey } from './documentLine';
import { getDegreeScore, getOrganizationScore, getTitleScore } from './entries/fieldScores';
import { findDateRange } from './findDateRange';
import { isLocation } from './locations';
import { findMostCommon, isUpperCase, splitAtSpaces } from './textShape';

interface Candidate {
  line: DocumentLine;
  index: number;
  text: string;
  match: HeadingMatch | null;
  /** Equal for lines that look alike. */
  look: string;
  /** Other text follows on the same line. */
  isInline: boolean;
}

interface HeadingLooks {
  /** The looks of the document's main headings. */
  main: Set<string>;
  /** The main looks that nothing but headings has, so that they identify unknown headings too. */
  exclusive: Set<string>;
  bodyLook: string;
  bodySize: number;
  mainSize: number;
}

/** Types that are rarely a label inside another section, so their style is that of the headings. */
const MAIN_TYPES: readonly HeadingType[] = [
  'experience',
  'education',
  'skills',
  'summary',
  'contact',
];
const MAX_UNKNOWN_WORD_COUNT = 5;
const NEARBY_DATE_LINE_COUNT = 1;

function getLook(line: DocumentLine, text: string): string {
  return `${getStyleKey(line)} ${isUpperCase(text)} ${Boolean(line.hasHeadingStyle)}`;
}

function createCandidate(line: DocumentLine, index: number): Candidate | null {
  const cellText = line.cells[0]?.text ?? '';
  const text = /^[^:]{3,40}(?=: \S)/.exec(cellText)?.[0] ?? cellText;
  if (text.length > MAX_HEADING_LENGTH || /[.,;]$/.test(text) || !/\p{L}/u.test(text)) return null;
  const isInline = text !== cellText || line.cells.length > 1;
  return { line, index, text, match: classifyHeading(text), look: getLook(line, text), isInline };
}

/** The most prominent exact heading of each main type. */
function listMainHeadings(candidates: readonly Candidate[]): Candidate[] {
  const getProminence = ({ line, text, isInline }: Candidate): number =>
    line.size +
    Number(isUpperCase(text)) +
    Number(Boolean(line.hasHeadingStyle)) -
    Number(isInline) * 1.5;
  const exactCandidates = candidates
    .filter(
      ({ match, line, text }) =>
        match?.isExact && (!line.isListItem || isUpperCase(text) || line.hasHeadingStyle),
    )
    .sort((left, right) => getProminence(right) - getProminence(left));
  const mainHeadings = MAIN_TYPES.flatMap(
    (type) => exactCandidates.find(({ match }) => match?.type === type) ?? [],
  );
  const [best = exactCandidates[0]] = [...mainHeadings].sort(
    (left, right) => getProminence(right) - getProminence(left),
  );
  if (!best) return [];
  // "Tools: …" inside a job does not set the style of headings when real headings exist.
  return [
    best,
    ...mainHeadings.filter(
      (heading) => !heading.isInline || heading.look === best.look || best.isInline,
    ),
  ];
}

function findHeadingLooks(
  lines: readonly DocumentLine[],
  candidates: readonly Candidate[],
): HeadingLooks {
  const mainHeadings = listMainHeadings(candidates);
  const weigh = <Key>(getKey: (line: DocumentLine) => Key): Key | undefined =>
    findMostCommon(lines.map((line) => [getKey(line), getLineText(line).length] as const));
  const bodyLook = weigh((line) => getLook(line, getLineText(line))) ?? '';
  const headingLook = findMostCommon(mainHeadings.map(({ look }) => [look, 1] as const));
  const main = new Set(
    mainHeadings
      .map(({ look }) => look)
      .filter((look) => look !== bodyLook || look === headingLook),
  );

  const exclusive = new Set(main);
  exclusive.delete(bodyLook);
  for (const { index, isInline, match } of mainHeadings) {
    // The first entry of a section shows the looks that entries have.
    const entryLineCount = match?.type === 'experience' || match?.type === 'education' ? 2 : 1;
    for (const line of isInline ? [] : lines.slice(index + 1, index + 1 + entryLineCount)) {
      const text = line.cells[0]?.text ?? '';
      if (!classifyHeading(text)?.isExact) exclusive.delete(getLook(line, text));
    }
  }
  const mainSize = Math.min(...mainHeadings.map(({ line }) => line.size));
  return { main, exclusive, bodyLook, bodySize: weigh((line) => line.size) ?? 0, mainSize };
}

function isExactHeading(
  { line, text, look, isInline, match }: Candidate,
  looks: HeadingLooks,
  isRepeated: boolean,
): boolean {
  if (looks.exclusive.has(look))
    return !isInline || line.cells.length > 1 || match?.type !== 'languages' || isUpperCase(text);
  if (line.isListItem || isRepeated) return false;
  // Among plain lines, a label such as "Languages: Go, Rust" must not end the skills section.
  if (isInline)
    return (
      looks.main.has(look) &&
      match?.type !== 'languages' &&
      (isUpperCase(text) || MAIN_TYPES.some((type) => type === match?.type)) &&
      !/^(?:tools|technologies|software|tech stack|programming)/i.test(text)
    );
  if (looks.main.has(look)) return true;
  const isProminent = line.size >= looks.mainSize - 0.3 && line.size > looks.bodySize + 0.6;
  return isProminent || Boolean(line.hasHeadingStyle) || (isUpperCase(text) && !text.endsWith(':'));
}

function resemblesEntryText(text: string): boolean {
  return (
    getTitleScore(text) > 1 ||
    getOrganizationScore(text) > 1 ||
    getDegreeScore(text) > 0 ||
    isLocation(text)
  );
}

function isInexactHeading(
  candidate: Candidate,
  looks: HeadingLooks,
  lines: readonly DocumentLine[],
): boolean {
  const { line, index, text, look, match, isInline } = candidate;
  if (line.isListItem || /\d|@|\|/.test(text) || findUrl(text)) return false;
  if (
    isInline &&
    (line.cells.length === 1 || (line.size <= looks.bodySize + 0.6 && !isUpperCase(text)))
  )
    return false;
  const endsWithHeadingNoun = classifyHeading(splitAtSpaces(text).pop() ?? '')?.isExact === true;
  const hasSpaceAbove = line.spaceBefore === null || line.spaceBefore > 1.4;
  if (!looks.exclusive.has(look)) {
    return (
      looks.main.has(look) &&
      hasSpaceAbove &&
      /\b(?:experience|skills|projects)\W?$/i.test(text) &&
      !/ \p{Ll}{4}.* /u.test(text)
    );
  }
  if (line.size > looks.bodySize + 0.6 || line.hasHeadingStyle || (match && endsWithHeadingNoun))
    return true;
  // Capitals or bold at body size also mark employers and skills, so more evidence is needed.
  const isBesideDate = lines
    .slice(index, index + 1 + NEARBY_DATE_LINE_COUNT)
    .some((other) => findDateRange(getLineText(other))?.start === 0);
  return (
    hasSpaceAbove &&
    text.length > 4 &&
    !text.includes(',') &&
    splitAtSpaces(text).length <= MAX_UNKNOWN_WORD_COUNT &&
    !resemblesEntryText(text) &&
    !isBesideDate
  );
}

/**
 * Finds the section headings and their text. The style of the well-known headings decides which
 * other lines are headings, so "Languages" under Skills stays a label and an unknown heading is seen.
 */
export function findHeadings(lines: readonly DocumentLine[]): Map<DocumentLine, string> {
  const candidates = lines.flatMap((line, index) => createCandidate(line, index) ?? []);
  const looks = findHeadingLooks(lines, candidates);
  const textCounts = new Map<string, number>();
  for (const { text } of candidates) textCounts.set(text, (textCounts.get(text) ?? 0) + 1);
  const largestSize = candidates.reduce((size, { line }) => Math.max(size, line.size), 0);

  const headings = new Map<DocumentLine, string>();
  for (const candidate of candidates) {
    const { line, index, text, match } = candidate;
    const previousLine = lines[index - 1];
    const followsHeading =
      previousLine !== undefined && headings.has(previousLine) && previousLine.cells.length === 1;
    // The name and the headline can share the look of the headings.
    const isInHeader =
      headings.size === 0 &&
      (index < 3 || (line.size === largestSize && line.size > looks.mainSize));
    const isRepeated =
      (textCounts.get(text) ?? 0) > 1 &&
      match?.type !== 'experience' &&
      match?.type !== 'education';
    const isHeading = match?.isExact
      ? isExactHeading(candidate, looks, isRepeated) &&
        !(
          followsHeading &&
          !looks.exclusive.has(candidate.look) &&
          (candidate.isInline || !looks.main.has(candidate.look))
        )
      : !isInHeader && !followsHeading && isInexactHeading(candidate, looks, lines);
    if (isHeading) headings.set(line, text);
  }
  return headings;
}
