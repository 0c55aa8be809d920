import { startsWithActionVerb } from '@/domain/writing/startsWithActionVerb';

import { containsContactDetail, findUrl } from '../contactPatterns';
import type { DocumentLine, TextCell } from '../documentLine';
import { getDegreeScore, getSchoolScore } from '../entries/fieldScores';
import { isProse } from '../entries/isProse';
import { findDateRange, isDateText } from '../findDateRange';
import { countLocationParts, isLocation } from '../locations';
import { isConnector, startsWithLowerCaseWord } from '../textShape';
import { type WrapStyle, getMaxLineDistance } from './wrapStyle';

/** The end of a paragraph, which the next line may continue. */
export interface ParagraphEnd {
  firstLine: DocumentLine;
  lastLine: DocumentLine;
  /** The index in `firstLine` of the cell that wraps, and the latest line of that cell. */
  cellIndex: number;
  lastCell: TextCell;
}

const SIZE_TOLERANCE = 0.7;
/** When the words show that a line continues, it may be this many font sizes further down. */
const EXTRA_LINE_DISTANCE = 0.35;
const MIN_WRAPPED_LENGTH = 40;
const MIN_WRAPPED_CELL_LENGTH = 14;
const MAX_HANGING_INDENT = 3;
const INDENT_TOLERANCE = 2;
/** Allows for a first word whose letters are wider than the line's average. */
const WORD_WIDTH_MARGIN = 1.15;
const LABEL_PATTERN = /^[\p{L} &/-]{2,30}: /u;
const CAPITALIZED_PHRASE_PATTERN = /^\p{Lu}\S* \S/u;
const SENTENCE_START_PATTERN = /^\p{Lu}\S+ [\p{Ll}\d]/u;

/** An upper estimate of the width of the first word of `cell` and a space. */
function estimateFirstWordWidth({ text, left, right }: TextCell): number {
  const wordLength = /^[^\s-]*-?/.exec(text)?.[0].length ?? 0;
  return (((wordLength + 1) * (right - left)) / text.length) * WORD_WIDTH_MARGIN;
}

/** True when the first word of `cell` would not have fitted on the paragraph's last line. */
function isLastLineFull(
  { firstLine, lastLine, cellIndex, lastCell }: ParagraphEnd,
  cell: TextCell,
): boolean {
  const { rightEdge, cells, size } = lastLine;
  if (rightEdge === null || lastCell.text.length < MIN_WRAPPED_CELL_LENGTH / 2) return false;
  const nextCell = lastLine === firstLine ? cells[cellIndex + 1] : undefined;
  // Only text that is aligned at the right margin makes the cell before it wrap.
  const isBoundedByNextCell =
    nextCell &&
    rightEdge - (cells[cells.length - 1]?.right ?? 0) < size / 2 &&
    lastCell.text.length >= MIN_WRAPPED_CELL_LENGTH;
  return (
    lastCell.right + estimateFirstWordWidth(cell) >
    (isBoundedByNextCell ? nextCell.left - size : rightEdge)
  );
}

export function endsMidPhrase(text: string): boolean {
  const tail = text.slice(-20);
  const spaceIndex = tail.lastIndexOf(' ');
  return (
    /(?:[,&\u00ad]|\S[/-]| [|·•])$/.test(tail) ||
    (spaceIndex >= 0 && isConnector(tail.slice(spaceIndex + 1)))
  );
}

/** True for text that starts a field of its own, such as a label, a date range or an address. */
function startsField(text: string, previousText: string): boolean {
  if (LABEL_PATTERN.test(text) || findDateRange(text)?.isRange) return true;
  if (isProse(previousText)) return false;
  const endsWithField =
    (/\([A-Z]{2,6}\)$/.test(previousText) && CAPITALIZED_PHRASE_PATTERN.test(text)) ||
    findDateRange(previousText)?.end === previousText.length ||
    countLocationParts(previousText.split(', ')) > 1;
  const isSchoolBelowDegree =
    getDegreeScore(previousText) > 2 &&
    !/[,|–—/]| - /.test(previousText) &&
    getSchoolScore(text) > 0;
  return endsWithField || isSchoolBelowDegree || findUrl(text) === text || isLocation(text);
}

function continuesListItem(
  end: ParagraphEnd,
  line: DocumentLine,
  cell: TextCell,
  indent: number,
): boolean {
  const isSentenceEnd = /[.!?]$/.test(end.lastCell.text);
  const isFull = isLastLineFull(end, cell);
  if (findDateRange(cell.text)?.isRange && !isProse(cell.text)) return false;
  // Text under the words of an item, rather than under its marker, belongs to the item.
  if (indent > INDENT_TOLERANCE && indent < line.size * MAX_HANGING_INDENT) {
    return (
      isFull ||
      (end.lastCell.text.length > MIN_WRAPPED_LENGTH && (line.rightEdge !== null || !isSentenceEnd))
    );
  }
  const isAligned =
    Math.abs(indent) <= INDENT_TOLERANCE &&
    line.face === end.lastLine.face &&
    line.spaceBefore !== null;
  return isAligned && isFull && !isSentenceEnd && !startsField(cell.text, end.lastCell.text);
}

function continuesPlainText(
  end: ParagraphEnd,
  line: DocumentLine,
  cell: TextCell,
  style: WrapStyle,
): boolean {
  const { lastLine, lastCell, cellIndex } = end;
  if (!isLastLineFull(end, cell)) return false;
  if (style.isRunningText) return true;
  const isShortItem =
    style.itemDistance !== undefined && !/[,·•|(]/.test(lastCell.text + cell.text);
  if (isShortItem && (line.spaceBefore ?? Infinity) > (style.itemDistance ?? 0)) return false;
  // In a column of single items, a level or an abbreviation in brackets ends its item.
  const isOneItemPerLine =
    style.itemDistance !== undefined && !/[,·•|]/.test(lastCell.text + cell.text);
  if (isOneItemPerLine && lastCell.text.endsWith(')')) return false;
  const hasChangedFace =
    lastLine.leadLength > 0 || (cellIndex > 0 && !isDateText(lastLine.cells[0]?.text ?? ''));
  if ((line.face !== lastLine.face && !hasChangedFace) || startsField(cell.text, lastCell.text))
    return false;
  if (line.spaceBefore === null && !isProse(lastCell.text)) return false;
  // Without a measured distance, a finished sentence ends its paragraph.
  const isSentenceEnd = /[.!?]$/.test(lastCell.text);
  if (isSentenceEnd && (line.spaceBefore === null || style.lineDistance === null)) return false;
  // Where list markers are graphics, a capitalised verb is the only sign of the next item.
  return !(SENTENCE_START_PATTERN.test(cell.text) && startsWithActionVerb(cell.text));
}

/** Whether `line` is the result of a line wrap, rather than the start of a paragraph. */
export function continuesParagraph(
  end: ParagraphEnd,
  line: DocumentLine,
  style: WrapStyle,
): boolean {
  const { firstLine, lastLine, lastCell } = end;
  const [cell] = line.cells;
  const excessDistance = (line.spaceBefore ?? 0) - getMaxLineDistance(style, line);
  if (!cell || line.isListItem || line.startsColumn) return false;
  // Rows of chips are further apart than lines of text.
  const endsInSeparator = / [|·•]$/.test(lastCell.text);
  if (excessDistance > EXTRA_LINE_DISTANCE * (endsInSeparator ? 2 : 1)) return false;
  if (Math.abs(line.size - lastLine.size) > SIZE_TOLERANCE && lastLine.leadLength === 0)
    return false;

  if (startsWithLowerCaseWord(cell.text) && !/^[^ ]+:/.test(cell.text)) {
    const isOpen =
      (firstLine.isListItem || lastCell.text.length > MIN_WRAPPED_LENGTH) &&
      !/[.!?]$/.test(lastCell.text) &&
      (lastLine !== firstLine || lastCell === lastLine.cells[lastLine.cells.length - 1]);
    return (
      isOpen ||
      /^(?:of|and) /.test(cell.text) ||
      endsMidPhrase(lastCell.text) ||
      isLastLineFull(end, cell)
    );
  }
  if (endsMidPhrase(lastCell.text)) return true;
  if (line.cells.length > 1) return false;
  if (excessDistance > 0 || containsContactDetail(cell.text)) return false;

  const indent = cell.left - (firstLine.cells[end.cellIndex]?.left ?? 0);
  if (firstLine.isListItem) return continuesListItem(end, line, cell, indent);
  const isAligned = style.isRunningText || Math.abs(indent) < line.size * MAX_HANGING_INDENT;
  return isAligned && !isDateText(cell.text) && continuesPlainText(end, line, cell, style);
}
