import type { TemplateTraits } from '@/types/template.types';

import type { Design } from '../createDesign';
import { declareFontSize, declareRule } from './cssHelpers';

const ENTRY_GAP = 12;
const BULLET_GAP = 2;

/** Every block of a section in the main column, except its heading. */
const SECTION_BODY = '.main :is(.entry,.summary,.skill-group)';

const SUBTITLE_DECLARATIONS: Record<TemplateTraits['entrySubtitle'], string> = {
  plain: '',
  italic: 'font-style:italic',
  accent: 'color:var(--accent)',
};

function declareSummary({ traits, fontSize, lineHeight }: Design): string {
  switch (traits.summary) {
    case 'plain':
      return '';
    case 'lead':
      return declareFontSize(fontSize * 1.12, lineHeight / fontSize);
    case 'italic':
      return 'font-style:italic';
    case 'panel':
      return 'padding:9px 13px;border-radius:5px;background:var(--tint)';
    case 'accentBar':
      return 'padding-left:13px;border-left:3px solid var(--accent)';
  }
}

function renderSectionBodyCss({ traits, scaleGap }: Design): string {
  switch (traits.sectionBody) {
    case 'plain':
      return '';
    case 'indented':
      return `${SECTION_BODY}{margin-left:17px}`;
    case 'hanging':
      return `${SECTION_BODY}{margin-left:32px}`;
    case 'timeline':
      return `.main .entry{margin-left:4px;padding-left:16px;border-left:1px solid var(--rule)}
.main .section>.entry-start{margin-top:0;padding-top:${scaleGap(ENTRY_GAP)}px}
.main .entry-lead::before{content:"";display:inline-block;width:9px;height:9px;margin:0 12px 0 -21px;border-radius:50%;background:var(--accent)}`;
    case 'divided':
      return `.main .section>.entry-start{margin-top:${scaleGap(7)}px}
.main .section>.entry-start::before{${declareRule(1, 'var(--tint)')};margin-bottom:${scaleGap(7)}px}`;
  }
}

/**
 * Makes the row with a right-aligned date one block for pdftotext, apart from the lines below it.
 * The date is otherwise read inside a wrapped title, or after the bullets.
 */
function renderDateRowCss({ traits, lineHeight, blockDistance }: Design): string {
  if (traits.sidebar || traits.dates !== 'right') return '';
  const rowLineHeight = Math.min(lineHeight, blockDistance - 2);
  const clearance = Math.max(0, blockDistance - Math.floor((rowLineHeight + lineHeight) / 2));
  return `.entry-row{line-height:${rowLineHeight}px}
.entry-row+p{margin-top:${clearance}px}
.entry-row+.bullets>li{padding-top:${Math.max(clearance, BULLET_GAP)}px}`;
}

/** Adds space around the lines that quote CJK text, and keeps each row on one baseline. */
function renderCjkCss({ lineHeight, cjkClearance }: Design): string {
  if (cjkClearance === 0) return '';
  return `:is(.entry,.summary) .cjk{line-height:${lineHeight + 2 * cjkClearance}px}
.entry-row:has(.cjk){align-items:baseline}
.skill-group:has(.cjk)>.skill{vertical-align:baseline}
.skill:has(.cjk){margin-block:${cjkClearance}px}`;
}

/** Gaps are top margins only: a bottom margin after the last line could start a blank page. */
export function renderContentCss(design: Design): string {
  const { traits, lineHeight, scaleGap } = design;
  return `
.section{margin-top:${scaleGap(20)}px}
.summary{${declareSummary(design)}}
.summary>p+p{margin-top:${scaleGap(5)}px}
.entry-start{break-inside:avoid}
.section>.entry-start{margin-top:${scaleGap(ENTRY_GAP)}px}
.entry-row{display:flex;justify-content:space-between;gap:24px}
.entry-lead{min-width:0}
.meta>a{display:inline-block;max-width:100%;vertical-align:top}
.entry-title{display:inline;font-weight:700}
.entry-subtitle{${SUBTITLE_DECLARATIONS[traits.entrySubtitle]}}
.entry-row>.dates{flex:none;margin-left:auto}
.dates{white-space:nowrap}
.citation{padding-left:24px}
.citation .entry-lead{text-indent:-24px}
.bullets{padding-left:1.15em;list-style-type:"•  "}
.bullets>li{break-inside:avoid;padding-top:${scaleGap(BULLET_GAP)}px}
.bullets>li::marker{color:var(--accent);font-variant-numeric:normal}
.letter{margin-top:${scaleGap(32)}px}
.letter>p+p{margin-top:${Math.round(lineHeight * 0.75)}px}
${renderCjkCss(design)}
${renderDateRowCss(design)}
${renderSectionBodyCss(design)}`;
}
