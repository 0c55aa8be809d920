import {
  AlignmentType,
  BorderStyle,
  LevelFormat,
  LineRuleType,
  TabStopType,
  type INumberingOptions,
  type ISectionPropertiesOptions,
  type IStylesOptions,
} from 'docx';

import type { Design } from '@/domain/rendering/createDesign';
import type { PageGeometry } from '@/domain/rendering/pageGeometry';
import type { PaperSize } from '@/types/resume.types';

// Lengths are in twips, 1,440 to the inch, and font sizes in half-points.
const TWIPS_PER_PIXEL = 15;
const HALF_POINTS_PER_PIXEL = 1.5;
const BULLET_INDENT = 260;

export const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 11906, height: 16838 },
  letter: { width: 12240, height: 15840 },
};

export const BULLET_LIST_REFERENCE = 'bullets';

export const STYLE_IDS = {
  headline: 'Subtitle',
  contact: 'ContactDetails',
  entryDetails: 'EntryDetails',
  bullet: 'ListBullet',
  letterText: 'BodyText',
  /** A character style for the parts of an entry's heading that are not bold. */
  secondaryText: 'SecondaryText',
} as const;

export const DOCX_NUMBERING: INumberingOptions = {
  config: [
    {
      reference: BULLET_LIST_REFERENCE,
      levels: [
        {
          level: 0,
          format: LevelFormat.BULLET,
          text: '•',
          style: { paragraph: { indent: { left: BULLET_INDENT, hanging: BULLET_INDENT } } },
        },
      ],
    },
  ],
};

export function createPageProperties({
  paper,
  marginX,
  marginY,
}: PageGeometry): ISectionPropertiesOptions {
  const [horizontal, vertical] = [marginX * TWIPS_PER_PIXEL, marginY * TWIPS_PER_PIXEL];
  return {
    page: {
      size: PAGE_SIZES[paper],
      margin: { top: vertical, right: horizontal, bottom: vertical, left: horizontal },
    },
  };
}

/** Named styles hold all formatting, so that one change in Word restyles the whole document. */
export function createDocxStyles(design: Design): IStylesOptions {
  const { traits, page, palette, font, fontSize, lineHeight, scaleGap } = design;
  const { text, muted, accent, rule } = palette.paper;
  const textWidth = PAGE_SIZES[page.paper].width - 2 * page.marginX * TWIPS_PER_PIXEL;
  const line = lineHeight * TWIPS_PER_PIXEL;
  const getGap = (pixels: number): number => scaleGap(pixels) * TWIPS_PER_PIXEL;
  const getSize = (scale: number): number => Math.round(fontSize * HALF_POINTS_PER_PIXEL * scale);
  const alignment = traits.headerAlign === 'center' ? AlignmentType.CENTER : AlignmentType.LEFT;

  return {
    default: {
      document: {
        run: { font: font.family, size: getSize(1), color: text },
        paragraph: { spacing: { line, lineRule: LineRuleType.AT_LEAST } },
      },
      title: {
        run: {
          size: getSize(2.4),
          bold: true,
          color: traits.nameColor === 'accent' ? accent : text,
        },
        paragraph: { alignment },
      },
      heading1: {
        run: {
          size: getSize(1.1),
          bold: true,
          color: accent,
          allCaps: traits.headingText === 'capitals',
        },
        paragraph: {
          keepNext: true,
          outlineLevel: 0,
          spacing: { before: getGap(14), after: getGap(4) },
          border: { bottom: { style: BorderStyle.SINGLE, size: 6, space: 2, color: rule } },
        },
      },
      heading2: {
        run: { size: getSize(1), color: text },
        paragraph: {
          outlineLevel: 1,
          keepLines: true,
          spacing: { before: getGap(7) },
          tabStops: [{ type: TabStopType.RIGHT, position: textWidth }],
        },
      },
      hyperlink: { run: { color: accent } },
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true, paragraph: { widowControl: true } },
      {
        id: STYLE_IDS.headline,
        name: 'Subtitle',
        basedOn: 'Normal',
        run: { size: getSize(1.2), color: accent },
        paragraph: { alignment },
      },
      {
        id: STYLE_IDS.contact,
        name: 'Contact Details',
        basedOn: 'Normal',
        run: { color: muted },
        paragraph: { alignment, contextualSpacing: true, spacing: { before: getGap(4) } },
      },
      {
        id: STYLE_IDS.entryDetails,
        name: 'Entry Details',
        basedOn: 'Normal',
        run: { color: muted },
      },
      {
        id: STYLE_IDS.bullet,
        name: 'List Bullet',
        basedOn: 'Normal',
        paragraph: { keepLines: true, spacing: { before: getGap(1) } },
      },
      {
        id: STYLE_IDS.letterText,
        name: 'Body Text',
        basedOn: 'Normal',
        paragraph: { spacing: { before: line } },
      },
    ],
    characterStyles: [
      { id: STYLE_IDS.secondaryText, name: 'Secondary Text', run: { color: muted } },
    ],
  };
}
