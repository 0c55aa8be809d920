import { containsContactDetail } from '../contactPatterns';
import { type DocumentLine, type Paragraph, type TextCell, getLineText } from '../documentLine';
import { findDateRange, isDateText } from '../findDateRange';
import { findMostCommon, isConnector, startsInLowerCase } from '../textShape';
import { joinLineText, usesHyphenation } from './joinLineText';

/** How the document wraps its text. */
export interface WrapStyle {
  /** The distance between the lines of one paragraph, in font sizes. Null when none wraps visibly. */
  lineDistance: number | null;
  isHyphenated: boolean;
}

const DEFAULT_MAX_LINE_DISTANCE = 1.65;
/** Browsers round each baseline to a whole pixel, which is 0.075 of a 10-point font. */
const LINE_DISTANCE_TOLERANCE = 0.1;
const MIN_WRAPPED_LENGTH = 40;

export function findWrapStyle(lines: readonly DocumentLine[]): WrapStyle {
  const texts = lines.map(getLineText);
  const distances = lines.flatMap(({ spaceBefore, isListItem }, index) =>
    spaceBefore &&
    !isListItem &&
    startsInLowerCase(texts[index] ?? '') &&
    (texts[index - 1]?.length ?? 0) > 25
      ? [[Math.round(spaceBefore * 20) / 20, 1] as const]
      : [],
  );
  return { lineDistance: findMostCommon(distances) ?? null, isHyphenated: usesHyphenation(texts) };
}

/** True when the first word of `next` would not have fitted between `cell` and `edge`. */
function isFull(cell: TextCell, next: TextCell, edge: number): boolean {
  const firstWordLength = /^[^\s-]*-?/.exec(next.text)?.[0].length ?? 0;
  const characterWidth = (next.right - next.left) / next.text.length;
  return cell.right + (firstWordLength + 1) * characterWidth * 1.15 > edge;
}

function endsMidPhrase(text: string): boolean {
  const tail = text.slice(-20);
  return (
    /(?:[,&\u00ad]|\S[/-]|\d [–—-])$/.test(tail) ||
    (tail.includes(' ') && isConnector(tail.slice(tail.lastIndexOf(' ') + 1)))
  );
}

interface OpenParagraph {
  firstLine: DocumentLine;
  lastLine: DocumentLine;
  /** The texts of each cell of the first line, with the separators between them. */
  cellTexts: string[][];
  /** The cell that the next line would continue, and its index. */
  lastCell: TextCell;
  cellIndex: number;
  links: string[];
  sourceTexts: string[];
}

function continuesLine(paragraph: OpenParagraph, line: DocumentLine, style: WrapStyle): boolean {
  const { firstLine, lastLine, lastCell } = paragraph;
  const [cell] = line.cells;
  if (!cell || line.isListItem || line.startsColumn || Math.abs(line.size - lastLine.size) > 0.7)
    return false;
  const maxDistance = (style.lineDistance ?? DEFAULT_MAX_LINE_DISTANCE) + LINE_DISTANCE_TOLERANCE;
  const distance = line.spaceBefore ?? 0;
  if (distance > maxDistance + 0.35) return false;

  const nextCell = lastLine === firstLine ? firstLine.cells[paragraph.cellIndex + 1] : undefined;
  const isBesideCell = nextCell !== undefined && nextCell.left > lastCell.left;
  const edge = isBesideCell ? nextCell.left - line.size : line.rightEdge;
  const isLineFull = edge !== null && line.rightEdge !== null && isFull(lastCell, cell, edge);
  const isSentenceEnd = /[.!?]$/.test(lastCell.text);
  if (
    startsInLowerCase(cell.text) &&
    !(isBesideCell && !isLineFull) &&
    !/^[^ ]+:/.test(cell.text)
  ) {
    return (
      isLineFull ||
      (!isSentenceEnd &&
        (lastCell.text.length > MIN_WRAPPED_LENGTH || endsMidPhrase(lastCell.text)))
    );
  }
  if (line.cells.length > 1) return false;
  if (endsMidPhrase(lastCell.text)) return true;
  if (distance > maxDistance || isDateText(cell.text) || containsContactDetail(cell.text))
    return false;

  const indent = cell.left - (firstLine.cells[paragraph.cellIndex]?.left ?? 0);
  const hasDateRange = findDateRange(cell.text)?.isRange === true;
  // Text under the words of a list item, rather than under its marker, belongs to the item.
  if (
    firstLine.isListItem &&
    indent > 2 &&
    indent < line.size * 3 &&
    lastCell.text.length > MIN_WRAPPED_LENGTH &&
    !hasDateRange
  ) {
    return line.rightEdge !== null || !isSentenceEnd;
  }
  if (!isLineFull || hasDateRange || /^[\p{L} &/-]{2,30}: /u.test(cell.text)) return false;
  if (firstLine.isListItem)
    return (
      indent > 2 ||
      (indent > -2 && !isSentenceEnd && line.face === lastLine.face && line.spaceBefore !== null)
    );
  const isSameFace =
    line.face === lastLine.face ||
    (lastLine.leadLength > 0 && !isBesideCell) ||
    (paragraph.cellIndex > 0 && !isDateText(firstLine.cells[0]?.text ?? ''));
  const endsWithDate =
    findDateRange(lastCell.text.slice(-40))?.end === Math.min(40, lastCell.text.length);
  // At the top of a page the distance is unknown, so a finished sentence ends its paragraph.
  return (
    isSameFace &&
    !endsWithDate &&
    indent < line.size * 3 &&
    indent > -line.size * 2 &&
    !(isSentenceEnd && (line.spaceBefore === null || style.lineDistance === null))
  );
}

/** The cell of a paragraph's first line that `line` starts under. */
function findContinuedCellIndex({ cells }: DocumentLine, line: DocumentLine): number {
  const left = line.cells[0]?.left ?? 0;
  const isJustified = cells.length > 3 && startsInLowerCase(line.cells[0]?.text ?? '');
  const index = isJustified ? cells.length - 1 : cells.findIndex((cell) => cell.right > left);
  return index < 0 ? cells.length - 1 : index;
}

function appendLine(paragraph: OpenParagraph, line: DocumentLine, style: WrapStyle): void {
  const texts = paragraph.cellTexts[paragraph.cellIndex] ?? [];
  const lastText = texts.pop() ?? '';
  const text = line.cells.map((cell) => cell.text).join(' ');
  const { removedLength, separator } = joinLineText(lastText, text, style.isHyphenated);
  texts.push(lastText.slice(0, lastText.length - removedLength), separator, text);
  paragraph.lastLine = line;
  paragraph.lastCell = line.cells[line.cells.length - 1] ?? paragraph.lastCell;
  paragraph.sourceTexts.push(getLineText(line));
  paragraph.links.push(...line.links);
}

function closeParagraph({ firstLine, cellTexts, links, sourceTexts }: OpenParagraph): Paragraph {
  const { size, face, leadLength, spaceBefore, cells } = firstLine;
  const mainCell = cells.find((cell) => !isDateText(cell.text)) ?? cells[0];
  return {
    text: cellTexts
      .map((texts) => texts.join(''))
      .join('\t')
      .replace(/\u00ad/g, ''),
    left: mainCell?.left ?? 0,
    isListItem: Boolean(firstLine.isListItem),
    size,
    face,
    leadLength,
    spaceBefore,
    links,
    sourceTexts,
  };
}

/** Joins the lines that a line wrap separated. */
export function joinWrappedLines(lines: readonly DocumentLine[], style: WrapStyle): Paragraph[] {
  const paragraphs: OpenParagraph[] = [];
  for (const line of lines) {
    const paragraph = paragraphs[paragraphs.length - 1];
    if (paragraph && paragraph.lastLine === paragraph.firstLine) {
      paragraph.cellIndex = findContinuedCellIndex(paragraph.firstLine, line);
      paragraph.lastCell = paragraph.firstLine.cells[paragraph.cellIndex] ?? paragraph.lastCell;
    }
    if (paragraph && continuesLine(paragraph, line, style)) {
      appendLine(paragraph, line, style);
    } else if (line.cells[0]) {
      const cellTexts = line.cells.map((cell) => [cell.text]);
      paragraphs.push({
        firstLine: line,
        lastLine: line,
        cellTexts,
        lastCell: line.cells[0],
        cellIndex: 0,
        links: [...line.links],
        sourceTexts: [getLineText(line)],
      });
    }
  }
  return paragraphs.map(closeParagraph);
}
