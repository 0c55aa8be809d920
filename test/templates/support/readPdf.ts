import { execFileSync } from 'node:child_process';

export interface PdfLine {
  text: string;
  /** In CSS pixels from the left and the top of the page; `baseline` is that of the first item. */
  left: number;
  right: number;
  baseline: number;
}

export interface PdfContent {
  title: string;
  /** The lines of each page, in the order in which the file stores them. */
  pages: PdfLine[][];
  text: string;
  links: string[];
  pageSize: { width: number; height: number };
}

const PIXELS_PER_POINT = 4 / 3;
/** Text further apart on one baseline belongs to another column, and starts a new line. */
const MIN_COLUMN_GAP = 40;

/** `disableNormalization` keeps the ligature characters that pdfjs expands by default. */
export async function readWithPdfjs(
  pdf: Buffer,
  { disableNormalization = false } = {},
): Promise<PdfContent> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(pdf), verbosity: 0 }).promise;
  const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
  const pages: PdfLine[][] = [];
  const links: string[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent({ disableNormalization });
    const lines: PdfLine[] = [];
    let currentLine: PdfLine | undefined;
    for (const item of items.filter((candidate) => 'str' in candidate)) {
      const left = item.transform[4] * PIXELS_PER_POINT;
      if (item.str.trim() && (!currentLine || left - currentLine.right > MIN_COLUMN_GAP)) {
        const baseline = (height - item.transform[5]) * PIXELS_PER_POINT;
        currentLine = { text: '', left, right: left, baseline };
        lines.push(currentLine);
      }
      if (currentLine) currentLine.text += item.str;
      if (currentLine && item.str.trim()) currentLine.right = left + item.width * PIXELS_PER_POINT;
      if (item.hasEOL) currentLine = undefined;
    }
    pages.push(lines);
    links.push(...(await page.getAnnotations()).map((annotation) => annotation.unsafeUrl));
  }
  const { info } = await document.getMetadata();
  await document.destroy();
  return {
    title: (info as { Title: string }).Title,
    pages,
    text: pages.map(getPageText).join('\n'),
    links,
    pageSize: { width, height },
  };
}

export function getPageText(lines: PdfLine[] = []): string {
  return lines.map((line) => line.text).join('\n');
}

/** Reads `pdf` with pdftotext in its default mode, which infers the reading order from positions. */
export function readWithPdftotext(pdf: Buffer): string {
  return execFileSync('pdftotext', ['-enc', 'UTF-8', '-', '-'], { input: pdf, encoding: 'utf8' });
}

export function listPdfFonts(pdf: Buffer): { name: string; isEmbedded: boolean }[] {
  const rows = execFileSync('pdffonts', ['-'], { input: pdf, encoding: 'utf8' }).trim().split('\n');
  return rows.slice(2).map((row) => {
    const columns = row.split(/\s+/);
    return { name: (columns[0] ?? '').replace(/^\w+\+/, ''), isEmbedded: columns.at(-5) === 'yes' };
  });
}

export async function readWithBothExtractors(pdf: Buffer): Promise<string[]> {
  const { text } = await readWithPdfjs(pdf, { disableNormalization: true });
  return [readWithPdftotext(pdf), text];
}
