import { type DocumentLine, type Paragraph, getLineText } from '../documentLine';
import { completesDate, isDateText } from '../findDateRange';
import { type ParagraphEnd, continuesParagraph, endsMidPhrase } from './continuesParagraph';
import { joinLineText } from './joinLineText';
import type { WrapStyle } from './wrapStyle';

interface OpenParagraph extends ParagraphEnd {
  /** For each cell of the first line, its lines with the separators between them. */
  cellTexts: string[][];
  lines: DocumentLine[];
}

/** The length of a degree such as "PhD", which may hang left of its entry as a date does. */
const MAX_GUTTER_LABEL_LENGTH = 4;

/** Points `paragraph` at the cell of its first line that `line` would continue. */
function selectCell(paragraph: OpenParagraph, line: DocumentLine, isLastCellOpen: boolean): void {
  const { cells } = paragraph.firstLine;
  const left = line.cells[0]?.left ?? 0;
  const index = isLastCellOpen ? -1 : cells.findIndex((cell) => cell.right > left);
  paragraph.cellIndex = index < 0 ? cells.length - 1 : index;
  paragraph.lastCell = cells[paragraph.cellIndex] ?? paragraph.lastCell;
}

function appendLine(paragraph: OpenParagraph, line: DocumentLine, style: WrapStyle): void {
  const texts = paragraph.cellTexts[paragraph.cellIndex] ?? [];
  const lastText = texts.pop() ?? '';
  const text = getLineText(line);
  const { removedLength, separator } = joinLineText(lastText, text, style.isHyphenated);
  texts.push(lastText.slice(0, lastText.length - removedLength), separator, text);
  paragraph.lines.push(line);
  paragraph.lastLine = line;
  paragraph.lastCell = line.cells[line.cells.length - 1] ?? paragraph.lastCell;
}

function closeParagraph({ firstLine, cellTexts, lines }: OpenParagraph): Paragraph {
  const { spaceBefore, cells } = firstLine;
  const firstText = cells[0]?.text ?? '';
  const isInGutter = firstText.length <= MAX_GUTTER_LABEL_LENGTH || isDateText(firstText);
  const mainCell = cells[1] && isInGutter && !isDateText(cells[1].text) ? cells[1] : cells[0];
  const { size, face, leadLength } =
    (mainCell !== cells[0] && firstLine.secondCellStyle) || firstLine;
  return {
    text: cellTexts
      .map((texts) => texts.join(''))
      .join('\t')
      .replace(/\u00ad/g, ''),
    sourceTexts: lines.map(getLineText),
    mainCellIndex: mainCell === cells[0] ? 0 : firstText.length + 1,
    left: mainCell?.left ?? 0,
    isListItem: Boolean(firstLine.isListItem),
    links: lines.length === 1 ? firstLine.links : lines.flatMap((line) => line.links),
    size,
    face,
    leadLength,
    spaceBefore,
  };
}

/** Joins the lines that a line wrap separated. */
export function joinWrappedLines(lines: readonly DocumentLine[], style: WrapStyle): Paragraph[] {
  const paragraphs: OpenParagraph[] = [];
  for (const line of lines) {
    const [cell] = line.cells;
    if (!cell) continue;
    const paragraph = paragraphs[paragraphs.length - 1];
    const previousText = paragraph?.lastLine.cells[paragraph.lastLine.cells.length - 1]?.text ?? '';
    const isDateWrapped =
      !line.isListItem && line.rightEdge !== null && completesDate(previousText, cell.text);
    if (paragraph?.lines.length === 1)
      selectCell(paragraph, line, isDateWrapped || endsMidPhrase(previousText));
    if (paragraph && (isDateWrapped || continuesParagraph(paragraph, line, style))) {
      appendLine(paragraph, line, style);
    } else {
      const cellTexts = line.cells.map(({ text }) => [text]);
      paragraphs.push({
        firstLine: line,
        lastLine: line,
        cellIndex: 0,
        lastCell: cell,
        cellTexts,
        lines: [line],
      });
    }
  }
  return paragraphs.map(closeParagraph);
}
