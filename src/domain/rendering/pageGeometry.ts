import type { PaperSize, ResumeStyle } from '@/types/resume.types';
import type { Template, TemplateTraits } from '@/types/template.types';

const POINTS_PER_PIXEL = 0.75;

const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 794, height: 1123 },
  letter: { width: 816, height: 1056 },
};

const MARGINS: Record<TemplateTraits['margins'], { marginX: number; marginY: number }> = {
  narrow: { marginX: 40, marginY: 36 },
  normal: { marginX: 56, marginY: 44 },
  wide: { marginX: 72, marginY: 52 },
};

/** Whole CSS pixels, at 96 to the inch. */
export interface PageGeometry {
  paper: PaperSize;
  width: number;
  height: number;
  marginX: number;
  marginY: number;
}

/** In points, as `Print.printToFileAsync` takes them. */
export interface PrintPageSetup {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export function getPageGeometry(template: Template, style: ResumeStyle): PageGeometry {
  const paper = style.paper ?? 'a4';
  return { paper, ...PAPER_DIMENSIONS[paper], ...MARGINS[template.traits.margins] };
}

/** The side margins are 0: the document pads its text, so that fills reach the paper's edge. */
export function getPrintPageSetup(template: Template, style: ResumeStyle): PrintPageSetup {
  const { width, height, marginY } = getPageGeometry(template, style);
  const margin = marginY * POINTS_PER_PIXEL;
  return {
    width: Math.floor(width * POINTS_PER_PIXEL),
    height: Math.floor(height * POINTS_PER_PIXEL),
    margins: { top: margin, right: 0, bottom: margin, left: 0 },
  };
}
