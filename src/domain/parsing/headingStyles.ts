import type { HeadingType } from '@/data/parsing/headingWords';

import { type HeadingMatch, MAX_HEADING_LENGTH, classifyHeading } from './classifyHeading';
import { type DocumentLine, getLineText, getStyleKey } from './documentLine';
import { containsLetter, findMostCommon, isUpperCase } from './textShape';

/** A line that is short enough to be a heading. */
export interface HeadingCandidate {
  line: DocumentLine;
  index: number;
  text: string;
  match: HeadingMatch | null;
  /** Equal for lines that look alike. */
  styleKey: string;
  /** Other text follows on the same line. */
  isInline: boolean;
}

export interface HeadingStyles {
  /** The style keys of the document's main headings. */
  main: Set<string>;
  /** The main style keys that nothing but headings has, so that they identify unknown headings too. */
  exclusive: Set<string>;
  bodySize: number;
  mainSize: number;
}

/** Types that are rarely a label inside another section, so their style is that of the headings. */
export const MAIN_HEADING_TYPES: readonly HeadingType[] = [
  'experience',
  'education',
  'skills',
  'summary',
  'contact',
];

function getHeadingStyleKey(
  line: Pick<DocumentLine, 'size' | 'face' | 'hasHeadingStyle'>,
  text: string,
): string {
  return `${getStyleKey(line)} ${isUpperCase(text)} ${Boolean(line.hasHeadingStyle)}`;
}

export function createHeadingCandidate(line: DocumentLine, index: number): HeadingCandidate | null {
  const cellText = line.cells[0]?.text ?? '';
  const label = cellText.includes(': ') ? /^[^:]{3,40}(?=: \S)/.exec(cellText)?.[0] : undefined;
  const text = label ?? cellText;
  if (text.length > MAX_HEADING_LENGTH || /[.,;]$/.test(text) || !containsLetter(text)) return null;
  const isInline = text !== cellText || line.cells.length > 1;
  return {
    line,
    index,
    text,
    match: classifyHeading(text),
    styleKey: getHeadingStyleKey(line, text),
    isInline,
  };
}

function getProminence({ line, text, isInline }: HeadingCandidate): number {
  return (
    line.size +
    Number(isUpperCase(text)) +
    Number(Boolean(line.hasHeadingStyle)) -
    Number(isInline) * 1.5
  );
}

/** The most prominent exact heading of each main type. */
function listMainHeadings(candidates: readonly HeadingCandidate[]): HeadingCandidate[] {
  const exactCandidates = candidates
    .filter(({ match, line, text }) => match?.isExact && (!line.isListItem || isUpperCase(text)))
    .sort((first, second) => getProminence(second) - getProminence(first));
  const mainHeadings = exactCandidates.filter(
    ({ match }, index) =>
      MAIN_HEADING_TYPES.some((type) => type === match?.type) &&
      exactCandidates.findIndex((other) => other.match?.type === match?.type) === index,
  );
  const [best = exactCandidates[0]] = mainHeadings;
  if (!best) return [];
  // "Tools: …" inside a job does not set the style of headings when real headings exist.
  return [
    best,
    ...mainHeadings
      .slice(1)
      .filter((heading) => !heading.isInline || heading.styleKey === best.styleKey),
  ];
}

/** The style keys of the first lines under `heading`, which entries and skills have too. */
function listContentStyleKeys(
  { line, index, match }: HeadingCandidate,
  lines: readonly DocumentLine[],
): string[] {
  const lineCount = match?.type === 'experience' || match?.type === 'education' ? 2 : 1;
  const styledTexts = [
    ...(line.secondCellStyle
      ? [{ style: line.secondCellStyle, text: line.cells[1]?.text ?? '' }]
      : []),
    ...lines
      .slice(index + 1, index + 1 + lineCount)
      .map((next) => ({ style: next, text: next.cells[0]?.text ?? '' })),
  ];
  return styledTexts
    .slice(0, lineCount)
    .filter(({ text }) => !classifyHeading(text.split(':')[0] ?? '')?.isExact)
    .map(({ style, text }) => getHeadingStyleKey(style, text));
}

function getTextLength(line: DocumentLine): number {
  return getLineText(line).length;
}

/** Learns how this document styles its headings from the well-known ones. */
export function findHeadingStyles(
  lines: readonly DocumentLine[],
  candidates: readonly HeadingCandidate[],
): HeadingStyles {
  const mainHeadings = listMainHeadings(candidates);
  const bodySize = findMostCommon(lines, ({ size }) => size, getTextLength);
  const bodyStyleKey = findMostCommon(
    lines,
    (line) => getHeadingStyleKey(line, getLineText(line)),
    getTextLength,
  );
  const usualStyleKey = findMostCommon(mainHeadings, ({ styleKey }) => styleKey);
  const main = new Set(
    mainHeadings
      .map(({ styleKey }) => styleKey)
      .filter((styleKey) => styleKey !== bodyStyleKey || styleKey === usualStyleKey),
  );
  const contentStyleKeys = [
    bodyStyleKey,
    ...mainHeadings.flatMap((heading) => listContentStyleKeys(heading, lines)),
  ];
  return {
    main,
    exclusive: new Set([...main].filter((styleKey) => !contentStyleKeys.includes(styleKey))),
    bodySize: bodySize ?? 0,
    mainSize: Math.min(...mainHeadings.map(({ line }) => line.size)),
  };
}
