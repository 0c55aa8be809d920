import type { PrintPageSetup } from '@/domain/rendering/pageGeometry';

export interface PdfRequest {
  /** A complete document that needs no network and no script. */
  html: string;
  /** Includes the `.pdf` extension. */
  fileName: string;
  /** Must agree with the `@page` rule of `html`: each platform reads one of the two. */
  pageSetup: PrintPageSetup;
}

export interface PrintService {
  /** True when the user saves the PDF from the browser's print dialog instead of a share sheet. */
  usesPrintDialog: boolean;
  /** False when the print engine clips the page to its margins, so no fill reaches into them. */
  canPaintMargins: boolean;
  exportPdf: (request: PdfRequest) => Promise<void>;
}
