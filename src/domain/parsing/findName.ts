import { classifyHeading } from './classifyHeading';
import { findEmail } from './contactPatterns';
import { type DocumentLine, getLineText } from './documentLine';
import { getOrganizationScore, getTitleScore } from './entries/fieldScores';
import { isLocation } from './locations';
import {
  convertCapitalsToTitleCase,
  isConnector,
  listWords,
  splitAtSpaces,
  trimSeparators,
} from './textShape';

export interface NameMatch {
  text: string;
  isDoubtful: boolean;
  /** The lines without the name. */
  remainingLines: DocumentLine[];
}

interface NameCandidate {
  text: string;
  /** The lines that hold the name, and what else the last one holds. */
  lines: DocumentLine[];
  remainder: string;
  score: number;
}

const MAX_CANDIDATE_LINE_COUNT = 30;
const MAX_NAME_WORD_COUNT = 6;
const MIN_CONFIDENT_SCORE = 2;
const PREFIX_PATTERN =
  /^(?:(?:r[eé]sum[eé]|cv|curriculum vitae)(?: of|:| [–—-]) |(?:full )?name ?: ?)/i;
const NAME_END_PATTERN = /\t| ?[|•·,] ?| [–—-] | (?=\S+@|[+(]?\d)| (?:r[eé]sum[eé]|cv)$/i;

function hasNameShape(text: string): boolean {
  return (
    /^\p{L}[\p{L}\p{M} .'’"“”()-]{1,70}$/u.test(text) &&
    splitAtSpaces(text).length <= MAX_NAME_WORD_COUNT
  );
}

function scoreName(text: string, emailLetters: string): number {
  const words = splitAtSpaces(text);
  const isCapitalized = words.every((word) => !/^\p{Ll}/u.test(word) || isConnector(word));
  const isInEmail = listWords(text).some((word) => word.length > 2 && emailLetters.includes(word));
  const isUncasedScript = text.toLowerCase() === text.toUpperCase();
  return (
    (words.length > 1 || isUncasedScript ? 1 : -1) +
    (isCapitalized ? 0 : -1) +
    (isInEmail ? 2 : 0) -
    getTitleScore(text) -
    getOrganizationScore(text) -
    (classifyHeading(text) ? 2 : 0) -
    (isLocation(text) ? 2 : 0)
  );
}

/** A large name may be set on two lines, one word or two on each. */
function continuesName(
  line: DocumentLine,
  next: DocumentLine | undefined,
  largestSize: number,
): next is DocumentLine {
  const text = next?.cells[0]?.text ?? '';
  return (
    next !== undefined &&
    line.size === largestSize &&
    line.size >= 14 &&
    Math.abs(next.size - line.size) < 0.5 &&
    hasNameShape(text) &&
    getTitleScore(text) === 0 &&
    splitAtSpaces(text).length <= 2 &&
    !isLocation(text)
  );
}

function listCandidates(
  line: DocumentLine,
  next: DocumentLine | undefined,
  largestSize: number,
): Omit<NameCandidate, 'score'>[] {
  const cellTexts = line.cells.map((cell) => cell.text);
  const isSpacedName =
    line.size === largestSize &&
    cellTexts.length > 1 &&
    cellTexts.every((text) => /^\p{L}+\.?$/u.test(text));
  if (isSpacedName) return [{ text: cellTexts.join(' '), lines: [line], remainder: '' }];
  return cellTexts.map((cellText, cellIndex) => {
    const content = cellText.replace(PREFIX_PATTERN, '');
    const text = content.slice(0, NAME_END_PATTERN.exec(content)?.index);
    const otherCells = cellTexts.filter(
      (_, index) => index !== cellIndex && !/^(?:full )?name:?$/i.test(cellTexts[index] ?? ''),
    );
    const remainder = [
      content.slice(text.length).replace(/ (?:r[eé]sum[eé]|cv)$/i, ''),
      ...otherCells,
    ].join('\t');
    return cellIndex === 0 && text === content && continuesName(line, next, largestSize)
      ? {
          text: `${text} ${next.cells[0]?.text ?? ''}`,
          lines: [line, next],
          remainder: [remainder, ...next.cells.slice(1).map((cell) => cell.text)].join('\t'),
        }
      : { text, lines: [line], remainder };
  });
}

/** Letter spacing can hide the space in a name. The email address may show where it was. */
function restoreSpace(name: string, email: string): string {
  const [firstPart = '', secondPart = ''] = email.toLowerCase().split(/[._@-]/);
  const lowerName = name.toLowerCase();
  const endIndex = lowerName.endsWith(secondPart) ? name.length - secondPart.length : 0;
  const index =
    firstPart.length > 1 && lowerName.startsWith(firstPart) ? firstPart.length : endIndex;
  return name.includes(' ') || index < 2 || index > name.length - 2
    ? name
    : `${name.slice(0, index)} ${name.slice(index)}`;
}

/** Chooses the name by its size, its position, its words and its likeness to the email address. */
export function findName(lines: readonly DocumentLine[]): NameMatch {
  const topLines = lines.slice(0, MAX_CANDIDATE_LINE_COUNT);
  const email = topLines.map((line) => findEmail(getLineText(line))).find(Boolean) ?? '';
  const emailLetters = listWords(email.split('@')[0] ?? '').join('');
  // A monogram is larger than the name.
  const sizes = topLines
    .filter((line) => !/^\p{Lu}(?: ?\p{Lu})?$/u.test(getLineText(line)))
    .map((line) => line.size);
  const [largestSize, smallestSize] = [Math.max(...sizes), Math.min(...sizes)];
  const [best] = topLines
    .flatMap((line, index) =>
      listCandidates(line, topLines[index + 1], largestSize)
        .filter(({ text }) => hasNameShape(text) && !/^\p{Lu} ?\p{Lu}$/u.test(text))
        .map((candidate) => ({
          ...candidate,
          score:
            scoreName(candidate.text, emailLetters) +
            (line.size === largestSize && largestSize > smallestSize + 1 ? 4 : 0) +
            (index === 0 ? 2 : -index / 10) +
            (PREFIX_PATTERN.test(getLineText(line)) ? 3 : 0),
        })),
    )
    .sort((left, right) => right.score - left.score);
  if (!best || best.score < 0) return { text: '', isDoubtful: true, remainingLines: [...lines] };

  const text = convertCapitalsToTitleCase(restoreSpace(best.text, email));
  const initials = splitAtSpaces(text).map((word) => word.charAt(0).toUpperCase());
  const monograms = [
    initials.join(''),
    `${initials[0] ?? ''}${initials[initials.length - 1] ?? ''}`,
  ];
  const remainder = trimSeparators(best.remainder);
  const remainingLines = lines.flatMap((line): DocumentLine[] => {
    if (line === best.lines[0] && remainder && !monograms.includes(remainder))
      return [{ ...line, cells: [{ text: remainder, left: 0, right: 0 }] }];
    return best.lines.includes(line) || monograms.includes(getLineText(line).replace(' ', ''))
      ? []
      : [line];
  });
  return {
    text,
    isDoubtful: best.score < MIN_CONFIDENT_SCORE || /^[\p{Lu}\p{Ll}]+$/u.test(text),
    remainingLines,
  };
}
