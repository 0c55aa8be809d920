import { formatCount } from '@/utils/formatCount';

import { formatCell } from './formatCell';
import { measureColumn } from './measureColumn';
import type { Table, TableColumn } from './table.types';

// Widths are in characters of 9 pt text.
const PORTRAIT_WIDTH = 98;
const LANDSCAPE_WIDTH = 146;
const CELL_PADDING_WIDTH = 3;
/** Longer text wraps. */
const MAX_TEXT_WIDTH = 22;

export const PRINTED_FONT_SIZE_PT = 9;
export const PRINTED_MARGIN_PT = 36;
export const PRINTED_COLORS = { header: '#EFEDF4', border: '#C9C5D0', mutedText: '#5D5966' };

export interface PrintedColumn {
  label: string;
  isNumeric: boolean;
  /** The column's share of the table's width, from 0 to 1. */
  widthShare: number;
}

export interface PrintedRow {
  cells: string[];
  /** Non-empty fields that are printed under `cells`, across the whole width. */
  details: { label: string; text: string }[];
}

/** A table as the PDF and DOCX writers draw it. */
export interface PrintedTable {
  title: string;
  caption: string;
  isLandscape: boolean;
  columns: PrintedColumn[];
  rows: PrintedRow[];
}

interface MeasuredColumn extends TableColumn {
  index: number;
  width: number;
}

function measureColumns(table: Table): MeasuredColumn[] {
  return table.columns.map((column, index) => {
    const headerWidth = Math.max(...column.label.split(' ').map((word) => word.length));
    const textWidth = Math.min(MAX_TEXT_WIDTH, measureColumn(table, column, index));
    return { ...column, index, width: Math.max(headerWidth, textWidth) + CELL_PADDING_WIDTH };
  });
}

function sumWidths(columns: MeasuredColumn[]): number {
  return columns.reduce((sum, { width }) => sum + width, 0);
}

/** The short columns, less the last text columns while they are too wide for a landscape page. */
function selectGridColumns(columns: MeasuredColumn[]): MeasuredColumn[] {
  const shortColumns = columns.filter(({ kind }) => kind !== 'longText');
  let gridColumns = shortColumns.length > 0 ? shortColumns : columns.slice(0, 1);
  const movableColumns = gridColumns.slice(1).filter(({ kind }) => kind === 'text');
  while (sumWidths(gridColumns) > LANDSCAPE_WIDTH && movableColumns.length > 0) {
    const movedColumn = movableColumns.pop();
    gridColumns = gridColumns.filter((column) => column !== movedColumn);
  }
  return gridColumns;
}

/** Fits `table` to a page at a readable size: fields that do not fit go under their row. */
export function layOutPrintedTable(table: Table, exportDate: string): PrintedTable {
  const columns = measureColumns(table);
  const gridColumns = selectGridColumns(columns);
  const detailColumns = columns.filter((column) => !gridColumns.includes(column));
  const gridWidth = sumWidths(gridColumns);
  const dateText = formatCell(exportDate, { label: '', kind: 'date' });
  return {
    title: table.title,
    caption: `${formatCount(table.rows.length, 'row')} · Exported on ${dateText}`,
    isLandscape: gridWidth > PORTRAIT_WIDTH,
    columns: gridColumns.map(({ label, kind, width }) => ({
      label,
      isNumeric: kind === 'number',
      widthShare: width / gridWidth,
    })),
    rows: table.rows.map((row) => ({
      cells: gridColumns.map((column) => formatCell(row[column.index], column)),
      details: detailColumns
        .map((column) => ({ label: column.label, text: formatCell(row[column.index], column) }))
        .filter(({ text }) => text),
    })),
  };
}
