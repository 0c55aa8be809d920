import { escapeHtml } from '@/domain/rendering/escapeHtml';
import type { PrintPageSetup } from '@/domain/rendering/pageGeometry';
import { renderHtmlDocument } from '@/domain/rendering/renderHtmlDocument';
import type { PaperSize } from '@/types/resume.types';

import {
  PRINTED_COLORS,
  PRINTED_FONT_SIZE_PT,
  PRINTED_MARGIN_PT,
  type PrintedColumn,
  type PrintedRow,
  type PrintedTable,
} from './layOutPrintedTable';

const PAPER_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export function getTablePageSetup({ isLandscape }: PrintedTable, paper: PaperSize): PrintPageSetup {
  const { width, height } = PAPER_SIZES_PT[paper];
  const margin = PRINTED_MARGIN_PT;
  return {
    ...(isLandscape ? { width: height, height: width } : { width, height }),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  };
}

/** The margin boxes replace the browser's own header and footer. */
function renderCss({ width, height }: PrintPageSetup): string {
  const { header, border, mutedText } = PRINTED_COLORS;
  return `
@page{size:${width}pt ${height}pt;margin:${PRINTED_MARGIN_PT}pt;@top-center{content:""}@bottom-center{content:counter(page);font:8pt Arial,sans-serif}}
body{font:${PRINTED_FONT_SIZE_PT}pt/1.35 Arial,sans-serif;font-variant-ligatures:none;font-kerning:none;-webkit-print-color-adjust:exact}
h1{margin:0;font-size:16pt}
p{margin:0 0 8pt;color:${mutedText}}
table{width:100%;table-layout:fixed;border-spacing:0}
th,td{padding:4pt;text-align:left;vertical-align:top;white-space:pre-wrap;overflow-wrap:anywhere}
th{background:${header};vertical-align:bottom}
.record td{border-top:0.5pt solid ${border}}
.record{break-inside:avoid}
.record+.detail{break-before:avoid}
.detail td{padding:0 4pt 4pt 14pt}
.detail b{color:${mutedText}}
.number{text-align:right}`;
}

function renderClass(column: PrintedColumn | undefined): string {
  return column?.isNumeric ? ' class="number"' : '';
}

function renderRow({ cells, details }: PrintedRow, columns: PrintedColumn[]): string {
  const cellHtml = cells.map(
    (text, index) => `<td${renderClass(columns[index])}>${escapeHtml(text)}</td>`,
  );
  const detailHtml = details.map(
    ({ label, text }) =>
      `<tr class="detail"><td colspan="${columns.length}"><b>${escapeHtml(label)}:</b> ${escapeHtml(text)}</td></tr>`,
  );
  return `<tr class="record">${cellHtml.join('')}</tr>${detailHtml.join('')}`;
}

export function renderTableHtml(table: PrintedTable, pageSetup: PrintPageSetup): string {
  const { title, caption, columns, rows } = table;
  const headerHtml = columns.map(
    (column) =>
      `<th${renderClass(column)} style="width:${(column.widthShare * 100).toFixed(2)}%">${escapeHtml(column.label)}</th>`,
  );
  const body = [
    `<h1>${escapeHtml(title)}</h1><p>${escapeHtml(caption)}</p>`,
    `<table><thead><tr>${headerHtml.join('')}</tr></thead><tbody>`,
    rows.map((row) => renderRow(row, columns)).join(''),
    '</tbody></table>',
  ].join('');
  return renderHtmlDocument({ title, css: renderCss(pageSetup), body });
}
