import { useState } from 'react';

import { toCalendarDate } from '@/domain/dates/calendarDates';
import { getDefaultPaper } from '@/domain/editing/defaultStyle';
import { layOutPrintedTable } from '@/domain/tables/layOutPrintedTable';
import type { Table } from '@/domain/tables/table.types';
import {
  findFormatRefusal,
  findLengthWarning,
  type TableFormat,
} from '@/domain/tables/tableFormats';
import { useServices } from '@/hooks/useStores';
import { exportTable } from '@/services/tableWriters/exportTable';

const EXPORT_FAILED_MESSAGE =
  'The file couldn’t be exported. Check that there’s free space, then try again.';

interface PendingExport {
  warning: string;
  confirm: () => void;
}

export interface TableExport {
  isExporting: boolean;
  errorMessage: string | null;
  startExport: (table: Table, format: TableFormat) => void;
  /** An export that waits for the user's confirmation because it is very long. */
  pendingExport: PendingExport | null;
  cancelPendingExport: () => void;
  clearError: () => void;
}

export function useTableExport(): TableExport {
  const services = useServices();
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [pendingExport, setPendingExport] = useState<PendingExport | null>(null);
  const getExportDate = (): string => toCalendarDate(services.getNow());

  async function runExport(table: Table, format: TableFormat): Promise<void> {
    setPendingExport(null);
    setIsExporting(true);
    // Lets the busy state paint before a large table blocks the thread.
    await new Promise((resolve) => setTimeout(resolve));
    try {
      await exportTable(services, table, {
        format,
        paper: getDefaultPaper(services.device.getRegionCode()),
        exportDate: getExportDate(),
      });
    } catch {
      setErrorMessage(EXPORT_FAILED_MESSAGE);
    }
    setIsExporting(false);
  }

  function startExport(table: Table, format: TableFormat): void {
    const refusal = findFormatRefusal(table, format);
    setErrorMessage(refusal);
    if (refusal) return;
    const warning = findLengthWarning(layOutPrintedTable(table, getExportDate()), format);
    const confirm = (): void => void runExport(table, format);
    if (warning) setPendingExport({ warning, confirm });
    else confirm();
  }

  return {
    isExporting,
    errorMessage,
    startExport,
    pendingExport,
    cancelPendingExport: () => setPendingExport(null),
    clearError: () => setErrorMessage(null),
  };
}
