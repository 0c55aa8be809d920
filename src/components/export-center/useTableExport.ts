import { useState } from 'react';

import { toCalendarDate } from '@/domain/dates/calendarDates';
import { getDefaultPaper } from '@/domain/editing/defaultStyle';
import type { Table } from '@/domain/tables/table.types';
import { findFormatRefusal, type TableFormat } from '@/domain/tables/tableFormats';
import { useServices } from '@/hooks/useStores';
import { exportTable } from '@/services/tableWriters/exportTable';

const EXPORT_FAILED_MESSAGE =
  'The file couldn’t be exported. Check that there’s free space, then try again.';

export interface TableExport {
  isExporting: boolean;
  errorMessage: string | null;
  startExport: (table: Table, format: TableFormat) => Promise<void>;
  clearError: () => void;
}

export function useTableExport(): TableExport {
  const services = useServices();
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startExport(table: Table, format: TableFormat): Promise<void> {
    const refusal = findFormatRefusal(table, format);
    setErrorMessage(refusal);
    if (refusal) return;
    setIsExporting(true);
    // Lets the busy state paint before a large table blocks the thread.
    await new Promise((resolve) => setTimeout(resolve));
    try {
      await exportTable(services, table, {
        format,
        paper: getDefaultPaper(services.device.getRegionCode()),
        exportDate: toCalendarDate(services.getNow()),
      });
    } catch {
      setErrorMessage(EXPORT_FAILED_MESSAGE);
    }
    setIsExporting(false);
  }

  return { isExporting, errorMessage, startExport, clearError: () => setErrorMessage(null) };
}
