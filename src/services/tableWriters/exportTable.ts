import { createExportFileName } from '@/domain/exporting/createExportFileName';
import { layOutPrintedTable } from '@/domain/tables/layOutPrintedTable';
import { getTablePageSetup, renderTableHtml } from '@/domain/tables/renderTableHtml';
import type { Table } from '@/domain/tables/table.types';
import type { TableFormat } from '@/domain/tables/tableFormats';
import type { Services } from '@/services/services.types';
import { saveAndShareFile } from '@/services/share/saveAndShareFile';
import type { PaperSize } from '@/types/resume.types';

export interface TableExportOptions {
  format: TableFormat;
  paper: PaperSize;
  /** Today's calendar date, `YYYY-MM-DD`. */
  exportDate: string;
}

/** Each writer is loaded on first use, because its library is large. */
async function createFileContent(
  table: Table,
  { format, paper, exportDate }: TableExportOptions,
): Promise<Uint8Array | string> {
  if (format === 'csv') return (await import('./createTableCsv')).createTableCsv(table);
  if (format === 'xlsx') return (await import('./createTableXlsx')).createTableXlsx(table);
  const { createTableDocx } = await import('../documentWriters/docxWriters');
  return createTableDocx(layOutPrintedTable(table, exportDate), paper);
}

/** Writes `table` to a file and hands it to the share sheet. */
export async function exportTable(
  services: Pick<Services, 'fileStore' | 'share' | 'print'>,
  table: Table,
  options: TableExportOptions,
): Promise<void> {
  const { format, paper, exportDate } = options;
  const name = createExportFileName(`ClearVitae ${table.title} ${exportDate}`, format);
  if (format === 'pdf') {
    const printedTable = layOutPrintedTable(table, exportDate);
    const pageSetup = getTablePageSetup(printedTable, paper);
    const html = renderTableHtml(printedTable, pageSetup);
    return services.print.exportPdf({ html, fileName: name, pageSetup });
  }
  const content = await createFileContent(table, options);
  return saveAndShareFile(services, { name, format, content });
}
