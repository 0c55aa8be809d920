import {
  AlignmentType,
  BorderStyle,
  Document,
  HeadingLevel,
  Packer,
  PageOrientation,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
  type ITableCellOptions,
} from 'docx';

import {
  PRINTED_COLORS,
  PRINTED_FONT_SIZE_PT,
  PRINTED_MARGIN_PT,
  type PrintedColumn,
  type PrintedRow,
  type PrintedTable,
} from '@/domain/tables/layOutPrintedTable';
import { PAGE_SIZES } from '@/services/documentWriters/docxStyles';
import type { PaperSize } from '@/types/resume.types';

// Lengths are in twips, 20 to the point, and font sizes in half-points.
const PAGE_MARGIN = PRINTED_MARGIN_PT * 20;
const CELL_MARGINS = { top: 60, right: 80, bottom: 60, left: 80 };
const DETAIL_CELL_MARGINS = { top: 0, left: 280 };
const ROW_BORDERS = { top: { style: BorderStyle.SINGLE, size: 4, color: PRINTED_COLORS.border } };

function createGridCell(
  paragraph: { children: TextRun[]; keepNext: boolean },
  column: PrintedColumn | undefined,
  options: Omit<ITableCellOptions, 'children'>,
): TableCell {
  const alignment = column?.isNumeric ? AlignmentType.RIGHT : undefined;
  return new TableCell({ ...options, children: [new Paragraph({ ...paragraph, alignment })] });
}

function createHeaderRow(columns: PrintedColumn[]): TableRow {
  const children = columns.map((column) =>
    createGridCell(
      { children: [new TextRun({ text: column.label, bold: true })], keepNext: false },
      column,
      { shading: { fill: PRINTED_COLORS.header }, verticalAlign: 'bottom' },
    ),
  );
  return new TableRow({ tableHeader: true, children });
}

function createRecordRows({ cells, details }: PrintedRow, columns: PrintedColumn[]): TableRow[] {
  const keepNext = details.length > 0;
  const gridCells = cells.map((text, index) =>
    createGridCell({ children: [new TextRun(text)], keepNext }, columns[index], {
      borders: ROW_BORDERS,
    }),
  );
  const detailRows = details.map(({ label, text }) => {
    const labelRun = new TextRun({
      text: `${label}: `,
      bold: true,
      color: PRINTED_COLORS.mutedText,
    });
    const cell = new TableCell({
      columnSpan: columns.length,
      margins: DETAIL_CELL_MARGINS,
      children: [new Paragraph({ children: [labelRun, new TextRun(text)] })],
    });
    return new TableRow({ children: [cell] });
  });
  return [new TableRow({ children: gridCells }), ...detailRows];
}

export async function createTableDocx(table: PrintedTable, paper: PaperSize): Promise<Uint8Array> {
  const { title, caption, isLandscape, columns, rows } = table;
  const pageSize = PAGE_SIZES[paper];
  const tableWidth = (isLandscape ? pageSize.height : pageSize.width) - 2 * PAGE_MARGIN;
  const orientation = isLandscape ? PageOrientation.LANDSCAPE : PageOrientation.PORTRAIT;
  const document = new Document({
    title,
    creator: 'ClearVitae',
    lastModifiedBy: 'ClearVitae',
    styles: {
      default: {
        document: { run: { font: 'Arial', size: PRINTED_FONT_SIZE_PT * 2 } },
        title: { run: { size: 32, bold: true } },
      },
    },
    sections: [
      {
        properties: {
          page: {
            size: { ...pageSize, orientation },
            margin: {
              top: PAGE_MARGIN,
              right: PAGE_MARGIN,
              bottom: PAGE_MARGIN,
              left: PAGE_MARGIN,
            },
          },
        },
        children: [
          new Paragraph({ text: title, heading: HeadingLevel.TITLE }),
          new Paragraph({
            spacing: { after: 160 },
            children: [new TextRun({ text: caption, color: PRINTED_COLORS.mutedText })],
          }),
          new Table({
            layout: TableLayoutType.FIXED,
            width: { size: tableWidth, type: WidthType.DXA },
            columnWidths: columns.map(({ widthShare }) => Math.floor(widthShare * tableWidth)),
            borders: TableBorders.NONE,
            margins: CELL_MARGINS,
            rows: [
              createHeaderRow(columns),
              ...rows.flatMap((row) => createRecordRows(row, columns)),
            ],
          }),
        ],
      },
    ],
  });
  return new Uint8Array(await Packer.toArrayBuffer(document));
}
