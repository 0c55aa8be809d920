import { getResumeFont, type ResumeFont } from '@/data/resumeFonts';
import type { ResumeLayout } from '@/types/layout.types';
import type { ResumeStyle, Spacing } from '@/types/resume.types';
import type { Template, TemplateTraits } from '@/types/template.types';

import { adaptTraits } from './adaptTraits';
import { isWrittenInCjk } from './cjkText';
import { getPalette, type Palette } from './createPalette';
import { getPageGeometry, type PageGeometry } from './pageGeometry';

const PIXELS_PER_POINT = 4 / 3;
/** In body text of the widest bundled font, as a share of the font size. */
const MEAN_CHARACTER_WIDTH = 0.54;

const SPACING_SCALES: Record<Spacing, { lineHeight: number; gap: number }> = {
  compact: { lineHeight: 1.28, gap: 0.72 },
  normal: { lineHeight: 1.4, gap: 1 },
  relaxed: { lineHeight: 1.52, gap: 1.25 },
};

/** Fonts with a low x-height look loose at the line height of the others. */
const LINE_HEIGHT_SCALES: Record<string, number> = { 'EB Garamond': 0.88, 'Source Sans 3': 0.94 };

/** pdftotext merges lines into one block when their baselines are less than 1.5 em apart. */
const BLOCK_DISTANCE_RATIO = 1.51;
/**
 * Chromium embeds Noto Sans CJK as a Type 3 font, which pdftotext measures at twice its size. A
 * word in it is read out of order unless the lines around it are this far from its baseline.
 */
const CJK_LINE_DISTANCE_RATIO = 1.75;

export interface DesignOptions {
  /** False for a print engine that cannot draw in the page margins, as on iOS. Default: true. */
  canPaintMargins?: boolean;
}

/**
 * A template resolved against a style. Vertical lengths are whole CSS pixels, so that the preview
 * and the PDF round them alike and break pages at the same line.
 */
export interface Design {
  traits: TemplateTraits;
  page: PageGeometry;
  palette: Palette;
  font: ResumeFont;
  fontSize: number;
  lineHeight: number;
  /** The extra space above and below a line that quotes CJK text; 0 in a resume written in CJK. */
  cjkClearance: number;
  /** The least distance between two baselines that extractors read as separate blocks. */
  blockDistance: number;
  canPaintMargins: boolean;
  /** Scales a vertical gap, given in pixels at normal spacing, to the style's spacing. */
  scaleGap: (pixels: number) => number;
}

export function createDesign(
  layout: ResumeLayout,
  template: Template,
  style: ResumeStyle,
  { canPaintMargins = true }: DesignOptions,
): Design {
  const font = getResumeFont(style.font);
  const fontSize = style.sizePt * PIXELS_PER_POINT;
  const scales = SPACING_SCALES[style.spacing];
  const lineHeight = Math.round(
    fontSize * scales.lineHeight * (LINE_HEIGHT_SCALES[font.family] ?? 1),
  );
  const blockDistance = Math.ceil(fontSize * BLOCK_DISTANCE_RATIO);
  const page = getPageGeometry(template, style);
  const lineLength = (page.width - 2 * page.marginX) / (fontSize * MEAN_CHARACTER_WIDTH);
  const isCjk = isWrittenInCjk(layout);
  const cjkLineDistance = Math.ceil(fontSize * CJK_LINE_DISTANCE_RATIO);
  return {
    traits: adaptTraits(layout, template, { canPaintMargins, lineLength }),
    page,
    palette: getPalette(style.accent),
    font,
    fontSize,
    lineHeight: isCjk ? Math.max(lineHeight, blockDistance) : lineHeight,
    cjkClearance: isCjk ? 0 : cjkLineDistance - lineHeight,
    blockDistance,
    canPaintMargins,
    scaleGap: (pixels) => Math.round(pixels * scales.gap),
  };
}
