import { classifyHeading } from '../classifyHeading';
import { type DocumentLine, getLineText } from '../documentLine';
import { findDateRange } from '../findDateRange';
import { cleanText } from '../lines/cleanText';
import { splitIntoCells } from '../lines/convertTextToLines';
import { isPageLabel } from '../lines/isPageLabel';
import { isListMarker } from '../lines/listMarkers';
import { containsLetterOrDigit } from '../textShape';

/** An element of a Word document: a paragraph, run, text, hyperlink, table, row or cell. */
export interface WordElement {
  type: string;
  children?: WordElement[];
  value?: string;
  href?: string;
  styleName?: string | null;
  numbering?: { level: string } | null;
  indent?: { start: string | null; hanging: string | null };
  isBold?: boolean;
  isItalic?: boolean;
  fontSize?: number | null;
}

interface Span {
  text: string;
  face: string;
  size?: number;
  href?: string;
}

/** Word's default. The size that a paragraph inherits from its style is not in the model. */
const DEFAULT_FONT_SIZE = 11;
const TITLE_FONT_SIZE = 24;
const TWIPS_PER_POINT = 20;
const LIST_LEVEL_INDENT = 18;
/** The `spaceBefore` after an empty paragraph, and of a cell that stands beside another block of text. */
const EMPTY_LINE_SPACE = 2;
/** Keeps the cells of a table row in order from left to right. */
const TABLE_COLUMN_WIDTH = 600;
const CONTROL_TEXTS: Record<string, string> = { tab: '\t', break: '\n' };

function listSpans(element: WordElement, inherited: Span): Span[] {
  const text = element.type === 'text' ? element.value : CONTROL_TEXTS[element.type];
  if (text !== undefined) return [{ ...inherited, text }];
  const span = { ...inherited, href: element.href ?? inherited.href };
  if (element.type === 'run') {
    const isBold = element.isBold || element.styleName === 'Strong';
    span.face = [inherited.face, isBold && 'bold', element.isItalic && 'italic']
      .filter(Boolean)
      .join(' ');
    span.size = element.fontSize ?? inherited.size;
  }
  return (element.children ?? []).flatMap((child) => listSpans(child, span));
}

function convertParagraph(paragraph: WordElement): DocumentLine[] {
  const styleName = (paragraph.styleName ?? '').replace(
    /^(?:normal|body text|no spacing|list paragraph)$/i,
    '',
  );
  const spansByLine: Span[][] = [[]];
  for (const span of listSpans(paragraph, { text: '', face: styleName })) {
    if (span.text === '\n') spansByLine.push([]);
    else spansByLine[spansByLine.length - 1]?.push(span);
  }
  const { numbering, indent } = paragraph;
  const hasHeadingStyle = /^heading|section/i.test(styleName);
  const isListItem = (Boolean(numbering) && !hasHeadingStyle) || /bullet/i.test(styleName);
  const indentWidth =
    (Number(indent?.start ?? 0) - Number(indent?.hanging ?? 0)) / TWIPS_PER_POINT || 0;
  const left = isListItem ? (Number(numbering?.level ?? 0) + 1) * LIST_LEVEL_INDENT : indentWidth;

  return spansByLine.map((spans, index) => {
    const wordSpans = spans.filter(({ text }) => containsLetterOrDigit(text));
    const [first] = wordSpans;
    const otherFaceSpan = wordSpans.find(({ face }) => face !== first?.face);
    const joinSpans = (items: Span[]): string =>
      cleanText(items.map(({ text }) => text).join('')).replace(/\u00ad/g, '');
    const leadText = otherFaceSpan
      ? joinSpans(spans.slice(0, spans.indexOf(otherFaceSpan))).trim()
      : '';
    return {
      cells: splitIntoCells(joinSpans(spans).trimStart(), left),
      size:
        first?.size ?? (/^(?:title|name)$/i.test(styleName) ? TITLE_FONT_SIZE : DEFAULT_FONT_SIZE),
      face: first?.face ?? '',
      leadLength: leadText.includes('\t') ? 0 : leadText.length,
      spaceBefore: 1,
      rightEdge: null,
      links: [...new Set(spans.flatMap(({ href }) => href ?? []))],
      isListItem: isListItem && index === 0,
      hasHeadingStyle,
    };
  });
}

function joinSideBySide(first: DocumentLine, others: readonly DocumentLine[]): DocumentLine {
  const lines = [first, ...others];
  return {
    ...first,
    secondCellStyle: others[0],
    isListItem: first.isListItem,
    cells: lines.flatMap((line, index) =>
      line.cells.map((cell) => ({
        ...cell,
        left: cell.left + index * TABLE_COLUMN_WIDTH,
        right: cell.right + index * TABLE_COLUMN_WIDTH,
      })),
    ),
    links: lines.flatMap((line) => line.links),
  };
}

function isShortLabel(column: readonly DocumentLine[]): boolean {
  return (
    column.length <= 3 && column.every((line) => !line.isListItem && getLineText(line).length < 45)
  );
}

/**
 * Cells of one line each are read across. Longer cells are columns and are read one after another,
 * except that a short cell with a date is moved up to the first line of its entry.
 */
function convertTableRow(row: WordElement, isFirstRow: boolean): DocumentLine[] {
  const columns = (row.children ?? [])
    .map((cell) => convertWordBodyToLines(cell.children ?? []))
    .filter((column) => column.length > 0);
  const [first, ...others] = columns.flat();
  if (!first) return [];
  if (columns.every((column) => column.length === 1) && !others.some((line) => line.isListItem))
    return [joinSideBySide(first, others)];

  const dateColumn = columns.find(
    (column) => isShortLabel(column) && column.some((line) => findDateRange(getLineText(line))),
  );
  const [entryStart, ...entryLines] = columns.filter((column) => column !== dateColumn).flat();
  if (
    dateColumn &&
    entryStart &&
    !entryStart.isListItem &&
    !classifyHeading(getLineText(entryStart))?.isExact
  ) {
    return [joinSideBySide(entryStart, dateColumn), ...entryLines];
  }
  const isPageColumns =
    isFirstRow &&
    columns.length > 1 &&
    columns.every((column) => !isShortLabel(column)) &&
    columns.some((column) => column.some((line) => classifyHeading(getLineText(line))?.isExact));
  const areBlocks = columns.length > 1 && columns.every((column) => column.length > 1);
  return columns.flatMap((column) =>
    column.map((line, index) =>
      index === 0
        ? {
            ...line,
            startsColumn: isPageColumns || line.startsColumn,
            spaceBefore: areBlocks ? EMPTY_LINE_SPACE : line.spaceBefore,
          }
        : line,
    ),
  );
}

function convertElement(element: WordElement): DocumentLine[] {
  if (element.type === 'paragraph') return convertParagraph(element);
  if (element.type !== 'table') return (element.children ?? []).flatMap(convertElement);
  return (element.children ?? []).flatMap((row, index) => convertTableRow(row, index === 0));
}

/** Converts the elements of a body or a table cell. An empty paragraph becomes space above the next. */
export function convertWordBodyToLines(elements: readonly WordElement[]): DocumentLine[] {
  const isBlank = (line?: DocumentLine): boolean =>
    line !== undefined &&
    (line.cells.length === 0 ||
      isPageLabel(getLineText(line).replace(/^page(?: of)?$/i, 'page 1')) ||
      isListMarker(getLineText(line)) ||
      /^[_=–—-]+$/.test(getLineText(line)));
  return elements
    .flatMap(convertElement)
    .map((line, index, lines) =>
      isBlank(lines[index - 1]) ? { ...line, spaceBefore: EMPTY_LINE_SPACE } : line,
    )
    .filter((line) => !isBlank(line));
}
