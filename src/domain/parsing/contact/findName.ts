import { classifyHeading } from '../classifyHeading';
import { findEmail } from '../contactPatterns';
import { type DocumentLine, type TextCell, getLineText } from '../documentLine';
import { getOrganizationScore, getTitleScore } from '../entries/fieldScores';
import { isLocation } from '../locations';
import {
  convertCapitalsToTitleCase,
  isConnector,
  isUpperCase,
  listWords,
  splitAtWhitespace,
  splitIntoRuns,
  startsWithLowerCaseLetter,
  trimSeparators,
} from '../textShape';

export interface NameMatch {
  text: string;
  isDoubtful: boolean;
  /** The lines without the name and its monogram. */
  remainingLines: DocumentLine[];
}

interface NameCandidate {
  text: string;
  /** The cells that hold the name, and the text that follows it in the first one. */
  cells: TextCell[];
  remainder: string;
}

const MAX_CANDIDATE_LINE_COUNT = 30;
const MAX_NAME_WORD_COUNT = 6;
const MIN_DISPLAY_SIZE = 14;
const MIN_CONFIDENT_SCORE = 2;
const SCORES = { largest: 6, labeled: 3, firstLine: 2, inEmail: 2, otherMeaning: -2 };
const PREFIX_PATTERN =
  /^(?:(?:r[eé]sum[eé]|cv|curriculum vitae)(?: of|:| [–—-]) |(?:full )?name ?:(?: |$))/i;
const SUFFIX_PATTERN = /(?: [–—-])? (?:r[eé]sum[eé]|cv|curriculum vitae)$/i;
const NAME_END_PATTERN = / ?[|•·,]| [–—-] | (?=\S+@|[+(]?\d)/;
/** Letters after a full name without a comma, as in "Ana Ruiz RN BSN". */
const POST_NOMINALS_PATTERN =
  /^(\S+ .*?\S) (?:RN|MD|CPA|CFA|PMP|MBA|PhD|Ph\.D\.|MBBS|MBChB|MSc|BSc|BSN|MSN|LPN|ACCA|CEng)(?: .*)?$/;
const MONOGRAM_PATTERN = /^\p{Lu}(?: ?\p{Lu})?$/u;
const NAME_PATTERN = /^\p{L}[\p{L}\p{M} .'’"“”()-]{1,70}$/u;
const NAME_WORD_PATTERN = /^\p{L}+\.?$/u;
const SINGLE_CASED_WORD_PATTERN = /^[\p{Lu}\p{Ll}]+$/u;

function hasNameShape(text: string): boolean {
  return (
    NAME_PATTERN.test(text) &&
    splitAtWhitespace(text).length <= MAX_NAME_WORD_COUNT &&
    !MONOGRAM_PATTERN.test(text)
  );
}

function scoreWords(text: string, emailLetters: string): number {
  const words = splitAtWhitespace(text);
  const hasFullName = words.length > 1 || text.toLowerCase() === text.toUpperCase();
  const isCapitalized = words.every(
    (word) => !startsWithLowerCaseLetter(word) || isConnector(word),
  );
  const isInEmail = listWords(text).some((word) => word.length > 2 && emailLetters.includes(word));
  return (
    (hasFullName ? 1 : -1) +
    (isCapitalized ? 0 : -1) +
    (isInEmail ? SCORES.inEmail : 0) +
    (classifyHeading(text) || isLocation(text) ? SCORES.otherMeaning : 0) -
    getTitleScore(text) -
    getOrganizationScore(text)
  );
}

/** A large name may be spaced out into cells, or wrap onto further lines of its size. */
function listDisplayNameCells(line: DocumentLine, laterLines: readonly DocumentLine[]): TextCell[] {
  const isNamePiece = ({ text }: TextCell): boolean =>
    hasNameShape(text) && getTitleScore(text) === 0;
  const isSpacedOut = line.cells.every(({ text }) => NAME_WORD_PATTERN.test(text));
  const firstCells = isSpacedOut ? line.cells : line.cells.slice(0, 1);
  const wrappedCells = laterLines
    .filter((other) => line.size >= MIN_DISPLAY_SIZE && Math.abs(other.size - line.size) < 0.5)
    .flatMap((other) => other.cells.slice(0, 1))
    .filter((cell) => splitAtWhitespace(cell.text).length <= 2);
  return firstCells.every(isNamePiece) ? [...firstCells, ...wrappedCells.filter(isNamePiece)] : [];
}

function listCandidates(line: DocumentLine, displayCells: TextCell[]): NameCandidate[] {
  if (displayCells.length > 1) {
    const text = displayCells
      .map((cell) => cell.text)
      .join(' ')
      .replace(/(\p{L})- /u, '$1-');
    return [{ text, cells: displayCells, remainder: '' }];
  }
  return line.cells.map((cell) => {
    const content = cell.text.slice(0, 300).replace(PREFIX_PATTERN, '').replace(SUFFIX_PATTERN, '');
    const text = content
      .slice(0, NAME_END_PATTERN.exec(content)?.index)
      .replace(POST_NOMINALS_PATTERN, '$1');
    const remainder = cell.text
      .slice(cell.text.indexOf(text) + text.length)
      .replace(SUFFIX_PATTERN, '');
    return { text, cells: [cell], remainder: trimSeparators(remainder) };
  });
}

function removeName(
  lines: readonly DocumentLine[],
  { text, cells, remainder }: NameCandidate,
): DocumentLine[] {
  const initials = splitAtWhitespace(text.toUpperCase()).map((word) => word.charAt(0));
  const monograms = [initials.join(''), `${initials[0]}${initials[initials.length - 1]}`];
  const keepCell = (cell: TextCell): TextCell[] => {
    if (cell === cells[0] && remainder) return [{ ...cell, text: remainder }];
    const isNamePart =
      cells.includes(cell) ||
      monograms.includes(cell.text.replace(' ', '')) ||
      cell.text.replace(PREFIX_PATTERN, '') === '';
    return isNamePart ? [] : [cell];
  };
  return lines
    .map((line) => ({ ...line, cells: line.cells.flatMap(keepCell) }))
    .filter((line) => line.cells.length > 0);
}

/** Rewrites a name in capitals as it is usually spelt, with "McLeod" and "III". */
function convertNameCapitals(name: string): string {
  if (!isUpperCase(name)) return name;
  return convertCapitalsToTitleCase(name)
    .replace(/\bMc(\p{Ll})/gu, (_, letter: string) => `Mc${letter.toUpperCase()}`)
    .replace(/ I(?:ii?|v)$/, (suffix) => suffix.toUpperCase());
}

/** Joins "Ana Ruiz, BSN," to the "RN" that wrapped below it. */
function joinWrappedPostNominals(lines: readonly DocumentLine[]): DocumentLine[] {
  const continuesName = (line: DocumentLine, previous: DocumentLine): boolean =>
    line.size >= MIN_DISPLAY_SIZE &&
    line.size === previous.size &&
    previous.cells.length === 1 &&
    getLineText(previous).endsWith(',');
  return splitIntoRuns(lines, (line, previous) => !continuesName(line, previous)).map((run) => {
    const [first, second] = run;
    const text = run.map(getLineText).join(' ');
    return second ? { ...first, cells: first.cells.map((cell) => ({ ...cell, text })) } : first;
  });
}

/** Chooses the name by its size, its position, its words and its likeness to the email address. */
export function findName(headerLines: readonly DocumentLine[]): NameMatch {
  const lines = joinWrappedPostNominals(headerLines);
  const topLines = lines.slice(0, MAX_CANDIDATE_LINE_COUNT);
  const email = topLines.map((line) => findEmail(getLineText(line))).find(Boolean) ?? '';
  const emailLetters = listWords(email.split('@')[0] ?? '').join('');
  // A monogram is larger than the name.
  const sizes = topLines
    .filter((line) => !MONOGRAM_PATTERN.test(line.cells[0]?.text ?? ''))
    .map((line) => line.size);
  const largestSize = Math.max(...sizes, Math.min(...sizes) + 1.5);

  const [best] = topLines
    .flatMap((line, index) => {
      const isLargest = line.size >= largestSize;
      const lineScore =
        (isLargest ? SCORES.largest : 0) +
        (index === 0 ? SCORES.firstLine : -index / 10) +
        (PREFIX_PATTERN.test(line.cells[0]?.text ?? '') ? SCORES.labeled : 0);
      return listCandidates(
        line,
        isLargest ? listDisplayNameCells(line, topLines.slice(index + 1, index + 6)) : [],
      )
        .filter(({ text }) => hasNameShape(text))
        .map((candidate) => ({
          ...candidate,
          score: lineScore + scoreWords(candidate.text, emailLetters) + candidate.cells.length - 1,
        }));
    })
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < 0) return { text: '', isDoubtful: true, remainingLines: lines };
  return {
    text: convertNameCapitals(best.text),
    isDoubtful: best.score < MIN_CONFIDENT_SCORE || SINGLE_CASED_WORD_PATTERN.test(best.text),
    remainingLines: removeName(lines, best),
  };
}
