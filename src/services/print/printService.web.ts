import type { PrintService } from './print.types';

const PRINT_FRAME_ID = 'print-frame';

/** The frame stays until the next export, because mobile browsers read it after `print` returns. */
async function loadPrintFrame(html: string): Promise<Window> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, {
    id: PRINT_FRAME_ID,
    title: 'Document to print',
    srcdoc: html,
    inert: true,
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  // With `display: none` the frame has no layout, so its fonts would not load.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error('The print frame was detached before it loaded.');
  await Promise.all(Array.from(frameWindow.document.fonts, (fontFace) => fontFace.load()));
  return frameWindow;
}

export function createPrintService(): PrintService {
  return {
    usesPrintDialog: true,
    canPaintMargins: true,
    async exportPdf({ html, fileName }) {
      const frameWindow = await loadPrintFrame(html);
      // Browsers propose a document title as the file name: some the frame's, some the page's.
      const pageTitle = document.title;
      document.title = frameWindow.document.title = fileName.replace(/\.pdf$/, '');
      try {
        frameWindow.print();
      } finally {
        document.title = pageTitle;
      }
    },
  };
}
