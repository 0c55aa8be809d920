import type { DocumentLine, TextCell } from '../documentLine';
import { findMostCommon, startsWithLowerCaseWord } from '../textShape';
import { cleanText } from './cleanText';
import { removeLetterSpacing } from './removeLetterSpacing';

export const NOMINAL_FONT_SIZE = 10;
const CHARACTER_WIDTH = 5;
const TAB_COLUMN_COUNT = 4;
/** Editors and mail clients wrap between these line lengths. */
const MIN_WRAP_LENGTH = 50;
const MAX_WRAP_LENGTH = 135;
const RULE_PATTERN = /^[\s=_*~#─━═—–+|:.-]*$/;
const MARKDOWN_HEADING_PATTERN = /^#{1,6} /;
const MARKDOWN_LINK_PATTERN = /\[([^[\]]{1,200})\]\(([^()\s]{1,500})\)/g;

/** Splits at tabs, runs of spaces and dot leaders, and estimates positions from the text length. */
export function splitIntoCells(text: string, indent = 0): TextCell[] {
  const expandedText = text
    .replace(/\t|[._]{4,}/g, ' '.repeat(TAB_COLUMN_COUNT))
    .replace(/(^|[^ ])( {2,})/g, (match, before: string, spaces: string) =>
      // Two spaces separate the words of letter-spaced text, or follow a full stop.
      spaces.length === 2 && before ? `${before}\u00a0` : match,
    );
  return [...expandedText.matchAll(/[^ ]+(?: [^ ]+)*/g)]
    .map((match) => ({
      text: match[0].split('\u00a0').map(removeLetterSpacing).join(' ').trim(),
      left: indent + match.index * CHARACTER_WIDTH,
      right: indent + (match.index + match[0].length) * CHARACTER_WIDTH,
    }))
    .filter((cell) => cell.text);
}

/** The line length at which the text was hard-wrapped, or null when nothing shows that it was. */
function findWrapLength(rows: readonly string[]): number | null {
  const wrappedLengths = rows.flatMap((row, index) =>
    row.length >= MIN_WRAP_LENGTH && startsWithLowerCaseWord(rows[index + 1]?.trim() ?? '')
      ? [row.length]
      : [],
  );
  const longestLength = wrappedLengths.reduce((left, right) => Math.max(left, right), 0);
  const overlongCount = rows.filter((row) => row.length > longestLength * 1.2).length;
  const isWrapped = longestLength > 0 && longestLength <= MAX_WRAP_LENGTH && overlongCount <= 2;
  return isWrapped ? longestLength : null;
}

function removeMarkdown(row: string): string {
  return row
    .replace(MARKDOWN_HEADING_PATTERN, '')
    .replace(MARKDOWN_LINK_PATTERN, '$1')
    .replace(/\*\*|`/g, '')
    .replace(/(^|\s)[*_]([^\s*_][^*_]{0,200})[*_](?=[\s,]|$)/g, '$1$2');
}

function getFace(row: string): string {
  return MARKDOWN_HEADING_PATTERN.exec(row)?.[0] ?? (row.startsWith('**') ? 'bold' : 'regular');
}

/** Reads plain text or Markdown. */
export function convertTextToLines(text: string): DocumentLine[] {
  const allRows = text
    .split(/\r\n|[\n\r\f\v\u0085\u2028\u2029]/)
    .map((row) => cleanText(row).trimEnd());
  const rows = allRows
    .map((row, index) => ({ row, index }))
    .filter(({ row }) => !RULE_PATTERN.test(row));
  const distances = rows.map(({ index }, order) => index - (rows[order - 1]?.index ?? index));
  // Text with an empty line after every line has a usual distance of 2.
  const isDoubleSpaced = !distances.includes(1);
  const usualDistance = isDoubleSpaced ? findMostCommon(distances, (distance) => distance) || 1 : 1;
  const wrapLength = findWrapLength(rows.map(({ row }) => row));

  return rows
    .map(({ row, index }, order) => ({
      cells: splitIntoCells(removeMarkdown(row)),
      size: NOMINAL_FONT_SIZE,
      face:
        /^(?:={3}|-{3})/.test(allRows[index + usualDistance]?.trim() ?? '') && row.length < 40
          ? 'underlined'
          : getFace(row),
      leadLength: Math.max(0, row.startsWith('**') ? row.indexOf('**', 2) - 2 : 0),
      spaceBefore: order === 0 ? null : (distances[order] ?? 1) > usualDistance ? 2 : 1,
      rightEdge: wrapLength && wrapLength * CHARACTER_WIDTH,
      links: [...row.matchAll(MARKDOWN_LINK_PATTERN)].map((match) => match[2] ?? ''),
    }))
    .filter((line) => line.cells.length > 0);
}
