import type { ResumeLayout } from '@/types/layout.types';

import type { Design } from '../createDesign';
import { renderColumnCss } from './renderColumnCss';
import { renderContactCss } from './renderContactCss';
import { renderContentCss } from './renderContentCss';
import { renderHeaderCss } from './renderHeaderCss';
import { renderHeadingCss } from './renderHeadingCss';
import { renderNameCss } from './renderNameCss';
import { renderPageCss } from './renderPageCss';
import { renderSkillCss } from './renderSkillCss';

function renderSurfaceCss({ palette }: Design): string {
  return Object.entries(palette)
    .map(
      ([name, colors]) =>
        `.on-${name}{color:${colors.text};--background:${colors.background};--text:${colors.text};--muted:${colors.muted};--accent:${colors.accent};--on-accent:${colors.onAccent};--tint:${colors.tint};--highlight:${colors.highlight};--rule:${colors.rule}}`,
    )
    .join('\n');
}

/** Ligatures and kerning are off because extractors misread them as symbols and as spaces. */
function renderBaseCss({ font, fontSize, lineHeight }: Design): string {
  return `
.page{font:${fontSize.toFixed(2)}px/${lineHeight}px "${font.family}",${font.category};
font-variant-ligatures:none;font-kerning:none;font-feature-settings:"locl" 0;text-rendering:geometricPrecision;
-webkit-text-size-adjust:none;text-size-adjust:none;text-align:left;overflow-wrap:anywhere;orphans:2;widows:2}
.page :where(*){margin:0;padding:0;box-sizing:border-box}
.page :where(h1,h2,h3){font:inherit}
.page :where(p,li,h1){unicode-bidi:plaintext}
.page a{color:inherit;text-decoration:none}
.keep{break-inside:avoid}
.no-break{white-space:nowrap}
.meta,.dates{color:var(--muted)}
.separator{color:var(--muted);white-space:pre;margin:0 .12em}`;
}

export function renderDocumentCss(design: Design, layout: ResumeLayout): string {
  return [
    renderBaseCss(design),
    renderSurfaceCss(design),
    renderPageCss(design, layout),
    renderHeaderCss(design),
    renderNameCss(design, layout.name),
    renderContactCss(design),
    renderHeadingCss(design),
    renderContentCss(design),
    renderSkillCss(design),
    renderColumnCss(design),
  ].join('\n');
}
