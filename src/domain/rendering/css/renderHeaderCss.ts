import { SPLIT_CONTACTS_WIDTH_RATIO } from '../adaptTraits';
import type { Design } from '../createDesign';
import { declareDoubleRule, declareRule } from './cssHelpers';
import { getBandImage } from './pageBackgrounds';

const MONOGRAM_SIZE = 76;

function renderAlignmentCss({ traits }: Design): string {
  switch (traits.headerAlign) {
    case 'left':
      return '';
    case 'center':
      return `.header,.contact-bar{text-align:center}.header{justify-content:center}.identity::after{margin-inline:auto}`;
    case 'right':
      return '.header,.contact-bar{text-align:right}.identity::after{margin-left:auto}';
    case 'split':
      // Top alignment keeps the name the first text that an extractor meets.
      return `.page>.header{align-items:flex-start}.header>.contacts{max-width:${SPLIT_CONTACTS_WIDTH_RATIO * 100}%;padding-top:6px;text-align:right}`;
  }
}

function renderBandCss(design: Design): string {
  const { page, canPaintMargins, scaleGap } = design;
  // The page background continues the band through the top margin, which then pads the text.
  const [top, bottom] = canPaintMargins ? [0, scaleGap(28)] : [scaleGap(20), scaleGap(20)];
  return `.header{margin:0;padding:${top}px ${page.marginX}px ${bottom}px;background:${getBandImage(design, page.marginY)}}`;
}

function renderDecorationCss(design: Design): string {
  const { traits, scaleGap } = design;
  const renderRuleBelow = (declarations: string): string =>
    `.header::after{${declarations};width:100%;margin-top:${scaleGap(14)}px}`;
  switch (traits.header) {
    case 'plain':
      return '';
    case 'rule':
      return renderRuleBelow(declareRule(1, 'var(--accent)'));
    case 'thickRule':
      return renderRuleBelow(declareRule(3, 'var(--accent)'));
    case 'doubleRule':
      return renderRuleBelow(declareDoubleRule(4, 'var(--accent)'));
    case 'shortRule':
      return `.identity::after{${declareRule(2, 'var(--accent)')};width:56px;margin-top:${scaleGap(14)}px}`;
    case 'topRule':
      return `.header::before{${declareRule(6, 'var(--accent)')};width:100%;margin-bottom:${scaleGap(16)}px}`;
    case 'accentBar':
      return '.header{border-left:6px solid var(--accent);padding-left:18px}';
    case 'frame':
      return `.header{padding:${scaleGap(20)}px 24px;outline:4px double var(--accent);outline-offset:-4px}`;
    case 'panel':
    case 'tintPanel':
      return `.header{padding:${scaleGap(20)}px 24px;border-radius:10px;background:var(--background)}`;
    case 'ruledTintBand':
      return `${renderBandCss(design)}.header{box-shadow:0 3px 0 var(--accent);margin-bottom:3px}`;
    case 'band':
    case 'darkBand':
    case 'diagonalBand':
    case 'tintBand':
      return renderBandCss(design);
  }
}

function renderMonogramCss({ traits }: Design): string {
  if (traits.monogram === 'none') return '';
  const fill =
    traits.monogram === 'ring'
      ? 'color:var(--accent);outline:2px solid;outline-offset:-2px'
      : 'color:var(--on-accent);background:var(--accent);font-weight:700';
  return `.monogram{flex:none;width:${MONOGRAM_SIZE}px;height:${MONOGRAM_SIZE}px;line-height:${MONOGRAM_SIZE}px;font-size:28px;text-align:center;white-space:nowrap;border-radius:${traits.monogram === 'square' ? '6px' : '50%'};${fill}}`;
}

export function renderHeaderCss(design: Design): string {
  return `
.header{display:flex;flex-wrap:wrap;align-items:center;column-gap:22px;margin:0 ${design.page.marginX}px}
.identity{flex:1;min-width:0}
${renderAlignmentCss(design)}
${renderDecorationCss(design)}
${renderMonogramCss(design)}`;
}
