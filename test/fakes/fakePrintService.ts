import type { PdfRequest, PrintService } from '@/services/print/print.types';

export interface FakePrintService extends PrintService {
  requests: PdfRequest[];
}

export function createFakePrintService(): FakePrintService {
  const requests: PdfRequest[] = [];
  return {
    requests,
    usesPrintDialog: false,
    canPaintMargins: true,
    async exportPdf(request) {
      requests.push(request);
    },
  };
}
