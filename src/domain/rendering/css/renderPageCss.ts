import type { ResumeLayout } from '@/types/layout.types';

import { hasPageFooter } from '../adaptTraits';
import type { Design } from '../createDesign';
import { declareRule, quoteCssString } from './cssHelpers';
import { getPageBackgrounds } from './pageBackgrounds';

/**
 * Draws the page background in a margin box that covers the sheet, behind the text. Declaring
 * margin boxes also removes the browser's own header and footer.
 */
function renderBackgroundCss(design: Design): string {
  const { width, height, marginY } = design.page;
  const { firstPage, otherPages } = getPageBackgrounds(design);
  return `
@page{@top-center{content:"";width:${width}px;height:${height}px;margin-bottom:${marginY - height}px;z-index:-1;background:${otherPages}}@bottom-left{content:""}}
@page:first{@top-center{background:${firstPage}}}
.sheet{background:${otherPages}}
.sheet:first-child{background:${firstPage}}`;
}

/** Replaces a page edge that the print engine cannot draw. */
function renderEdgeFallbackCss({ traits, page, canPaintMargins }: Design): string {
  if (canPaintMargins || traits.pageEdge === 'none') return '';
  return `.page::before{${declareRule(4, 'var(--accent)')};margin:0 ${page.marginX}px 14px}`;
}

/**
 * Numbers the pages that have right-aligned dates. Without text below it at the right margin,
 * pdftotext takes a page's last date for a second column and moves it to the end of the page.
 * Chromium stores this footer before the page's content, so it starts with the person's name.
 */
function renderPageNumberCss(design: Design, layout: ResumeLayout): string {
  const { traits, page, palette, font } = design;
  if (!hasPageFooter(layout, traits)) return '';
  const prefix = quoteCssString(layout.name ? `${layout.name} – Page ` : 'Page ');
  const declarations = `padding:6px ${page.marginX}px 0 0;font:10px/14px "${font.family}",${font.category};font-kerning:none;font-variant-ligatures:none;white-space:nowrap;color:${palette.paper.muted};text-align:right`;
  return `
@page{@bottom-right{content:${prefix} counter(page) " of " counter(pages);vertical-align:top;${declarations}}}
.sheet::after{content:${prefix} attr(data-page-number) " of " attr(data-page-count);display:block;${declarations}}`;
}

/**
 * `@page` describes the printed page, and `.sheet` with `.flow` the same page in the preview.
 * Layout containment keeps a last line whose font is taller than its line from adding a blank page.
 */
export function renderPageCss(design: Design, layout: ResumeLayout): string {
  const { paper, width, height, marginX, marginY } = design.page;
  return `
html{-webkit-print-color-adjust:exact;print-color-adjust:exact}
@page{size:${paper};margin:${marginY}px 0}
.sheet{box-sizing:border-box;width:${width}px;height:${height}px;padding:${marginY}px 0;overflow:hidden;overflow:clip}
.flow{height:${height - 2 * marginY}px;column-width:${width}px;column-gap:0;column-fill:auto}
.page{width:${width}px;contain:layout}
.main{padding:0 ${marginX}px}
${renderBackgroundCss(design)}
${renderEdgeFallbackCss(design)}
${renderPageNumberCss(design, layout)}`;
}
