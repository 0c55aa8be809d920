import type { SidebarTraits } from '@/types/template.types';

import type { Design } from '../createDesign';
import { BAND_SURFACES } from '../headerSurfaces';

/** The space between a column's text and the edge of the sidebar. */
export const COLUMN_PADDING = 28;
const MAX_OUTER_MARGIN = 44;

function declareSidebarBox({ page }: Design, { side, fill }: SidebarTraits): string {
  if (fill !== 'rule') return `padding:0 ${COLUMN_PADDING}px;background:var(--background)`;
  const innerSide = side === 'left' ? 'right' : 'left';
  return `padding-${side}:${Math.min(page.marginX, MAX_OUTER_MARGIN)}px;padding-${innerSide}:22px;border-${innerSide}:1px solid var(--rule)`;
}

/** Space above the columns' text: inside them when a fill must meet the band or be its own margin. */
function renderTopSpaceCss(design: Design, { fill, nameColumn }: SidebarTraits): string {
  const gap = design.scaleGap(22);
  if (nameColumn === 'top' && fill === 'rule') return `.columns{margin-top:${gap}px}`;
  const needsPadding = nameColumn === 'top' || (!design.canPaintMargins && fill !== 'rule');
  return needsPadding ? `.columns>*{padding-top:${gap}px}` : '';
}

/** Aligns a full-width header with the text of the columns. */
function renderTopHeaderCss(
  { traits }: Design,
  { side, fill }: SidebarTraits,
  margin: number,
): string {
  const property = BAND_SURFACES[traits.header] ? 'padding' : 'margin';
  const sidebarMargin = fill === 'rule' ? margin : COLUMN_PADDING;
  return `.page>.header,.page>.contact-bar{${property}-inline:${margin}px;${property}-${side}:${sidebarMargin}px}`;
}

export function renderColumnCss(design: Design): string {
  const { traits, page, canPaintMargins, scaleGap } = design;
  const { sidebar } = traits;
  if (!sidebar) return '';
  const outerMargin = Math.min(page.marginX, MAX_OUTER_MARGIN);
  const isFirstColumnOnLeft = (sidebar.nameColumn === 'sidebar') === (sidebar.side === 'left');
  // Without a page background, the sidebar itself has to reach the bottom of a short page.
  const stretchCss = canPaintMargins
    ? ''
    : `.page{display:flex;flex-direction:column;min-height:${page.height - 2 * page.marginY - 4}px}.columns{flex:1}`;
  return `
.columns{display:flex;flex-direction:${isFirstColumnOnLeft ? 'row' : 'row-reverse'}}
.main{flex:1;min-width:0;padding:0 ${outerMargin}px;padding-${sidebar.side}:${COLUMN_PADDING}px}
.sidebar{flex:none;width:${sidebar.width}px;${declareSidebarBox(design, sidebar)}}
.columns .header{margin:0}
.columns .section:first-child{margin-top:0}
.sidebar .section{margin-top:${scaleGap(24)}px}
.sidebar .header{flex-direction:column;align-items:${traits.headerAlign === 'center' ? 'center' : 'flex-start'};row-gap:16px}
.sidebar .identity{flex:none;width:100%}
.sidebar .contacts{color:var(--text)}
.sidebar .contacts>p+p{margin-top:${scaleGap(5)}px}
.sidebar .skill-label{display:block}
.sidebar .section>.skill-group{margin-top:${scaleGap(9)}px}
.sidebar .dates{white-space:normal}
${renderTopSpaceCss(design, sidebar)}
${renderTopHeaderCss(design, sidebar, outerMargin)}
${stretchCss}`;
}
