import type { PDFPageProxy, PageViewport } from 'pdfjs-dist/legacy/build/pdf.mjs';

import {
  ImportError,
  MAX_IMPORT_PAGE_COUNT,
  rejectMissingReader,
} from '@/domain/parsing/ImportError';
import type { PageLink, PositionedPage, TextFragment } from '@/domain/parsing/layout/pageLayout';
import { hasLostWordSpaces, restoreWordSpaces } from '@/domain/parsing/layout/restoreWordSpaces';

import type { Checkpoint } from './readOptions';

type Pdfjs = typeof import('pdfjs-dist/legacy/build/pdf.mjs');
type PageItem = Awaited<ReturnType<PDFPageProxy['getTextContent']>>['items'][number];

let loadedPdfjs: Pdfjs | undefined;

async function loadPdfjs(): Promise<Pdfjs> {
  const [pdfjs] = await Promise.all([
    import('pdfjs-dist/legacy/build/pdf.mjs'),
    import('pdfjs-dist/legacy/build/pdf.worker.mjs'),
  ]);
  return pdfjs;
}

/** The characters that the page draws. Unlike `getTextContent`, it adds no space between spaced letters. */
async function readDrawnText({ AnnotationMode, OPS }: Pdfjs, page: PDFPageProxy): Promise<string> {
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  return fnArray
    .flatMap((operator, index): ({ unicode: string } | number)[] =>
      operator === OPS.showText ? argsArray[index][0] : [],
    )
    .map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode))
    .join('');
}

function convertTextItem(
  { Util }: Pdfjs,
  viewport: PageViewport,
  item: PageItem,
  nextItem?: PageItem,
): TextFragment | null {
  if (!('str' in item) || !item.str.trim()) return null;
  const [, , skewX = 0, scaleY = 0, left = 0, baseline = 0]: number[] = Util.transform(
    viewport.transform,
    item.transform,
  );
  const size = Math.hypot(skewX, scaleY) || 1;
  const text = nextItem && 'str' in nextItem && nextItem.str === ' ' ? `${item.str} ` : item.str;
  return { text, left, right: left + item.width, baseline, size, font: item.fontName };
}

async function readPage(pdfjs: Pdfjs, page: PDFPageProxy): Promise<PositionedPage> {
  const { Util } = pdfjs;
  const viewport = page.getViewport({ scale: 1 });
  const [{ items }, annotations] = await Promise.all([
    page.getTextContent(),
    page.getAnnotations(),
  ]);
  const fragments = items
    .map((item, index) => convertTextItem(pdfjs, viewport, item, items[index + 1]))
    .filter((fragment) => fragment !== null);
  const links = annotations.flatMap(
    ({ url, rect }: { url?: string; rect: number[] }): PageLink[] => {
      const [left = 0, top = 0, right = 0, bottom = 0]: number[] = Util.normalizeRect(
        viewport.convertToViewportRectangle(rect),
      );
      return url ? [{ url, left, top, right, bottom }] : [];
    },
  );
  // Reading the drawn text doubles the page's cost, so it is done only for a name or a headline.
  const needsDrawnText = page.pageNumber === 1 && fragments.some(hasLostWordSpaces);
  return {
    width: viewport.width,
    height: viewport.height,
    fragments: needsDrawnText
      ? restoreWordSpaces(fragments, await readDrawnText(pdfjs, page))
      : fragments,
    links,
  };
}

/** Extracts the positioned text and the links of every page. */
export async function readPdfPages(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<PositionedPage[]> {
  const pdfjs = (loadedPdfjs ??= await loadPdfjs().catch(rejectMissingReader));
  const loadingTask = pdfjs.getDocument({
    // pdfjs detaches the buffer that it is given, and rejects Node's Buffer subclass.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    useSystemFonts: false,
    disableFontFace: true,
    // Pictures above one pixel are skipped instead of decoded.
    maxImageSize: 1,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise.catch((error: Error) => {
      throw new ImportError(error.name === 'PasswordException' ? 'passwordProtected' : 'damaged', {
        cause: error,
      });
    });
    if (document.numPages > MAX_IMPORT_PAGE_COUNT) throw new ImportError('tooLong');
    const pages: PositionedPage[] = [];
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      await checkpoint(pageNumber / (document.numPages + 1));
      pages.push(await readPage(pdfjs, await document.getPage(pageNumber)));
    }
    return pages;
  } finally {
    await loadingTask.destroy();
  }
}
