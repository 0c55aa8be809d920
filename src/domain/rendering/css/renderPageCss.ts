import type { Design } from '../createDesign';
import { declareRule } from './cssHelpers';
import { getPageBackgrounds } from './pageBackgrounds';

/** Replaces a page edge that the print engine cannot draw. */
function renderEdgeFallbackCss({ traits, page, canPaintMargins }: Design): string {
  if (canPaintMargins || traits.pageEdge === 'none') return '';
  return `.page::before{${declareRule(4, 'var(--accent)')};margin:0 ${page.marginX}px 14px}`;
}

/**
 * `@page` describes the printed page, and `.sheet` with `.flow` the same page in the preview.
 * The empty margin boxes remove the browser's own header and footer.
 */
export function renderPageCss(design: Design): string {
  const { paper, width, height, marginX, marginY } = design.page;
  const backgrounds = getPageBackgrounds(design);
  return `
html{-webkit-print-color-adjust:exact;print-color-adjust:exact}
@page{size:${paper};margin:${marginY}px 0;background:${backgrounds.otherPages};print-color-adjust:exact;
@top-center{content:""}@bottom-center{content:""}}
@page:first{background:${backgrounds.firstPage}}
.sheet{box-sizing:border-box;width:${width}px;height:${height}px;padding:${marginY}px 0;overflow:hidden;overflow:clip;background:${backgrounds.otherPages}}
.sheet:first-child{background:${backgrounds.firstPage}}
.flow{height:${height - 2 * marginY}px;column-width:${width}px;column-gap:0;column-fill:auto}
.page{width:${width}px}
.main{padding:0 ${marginX}px}
${renderEdgeFallbackCss(design)}`;
}
