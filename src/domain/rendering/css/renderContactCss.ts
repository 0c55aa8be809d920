import type { Design } from '../createDesign';
import { BAND_SURFACES } from '../headerSurfaces';
import { declareRule } from './cssHelpers';

function renderBarCss({ traits, page, palette, scaleGap }: Design): string {
  const inset = `margin:${scaleGap(12)}px ${page.marginX}px 0`;
  if (traits.contact === 'plain') return '';
  if (traits.contact === 'ruled') {
    return `.contact-bar{${inset}}.contact-bar>.contacts{padding:6px 0}
.contact-bar::before,.contact-bar::after{${declareRule(1, 'var(--accent)')}}`;
  }
  const background = traits.contact === 'solidBar' ? palette.solid.background : palette.paper.tint;
  const box = BAND_SURFACES[traits.header]
    ? `padding:8px ${page.marginX}px`
    : `${inset};padding:7px 12px;border-radius:3px`;
  return `.contact-bar{${box};background:${background}}.contact-bar>.contacts{color:var(--text)}`;
}

export function renderContactCss(design: Design): string {
  const { lineHeight, scaleGap } = design;
  return `
.contacts{font-size:.94em;color:var(--muted)}
.identity>.contacts{margin-top:${scaleGap(7)}px}
.contact{display:inline-flex;max-width:100%;vertical-align:top;gap:7px}
.contact>span{min-width:0}
.contact>svg{flex:none;width:13px;height:${lineHeight}px;fill:none;stroke:var(--accent);stroke-width:1.4;stroke-linecap:round;stroke-linejoin:round}
.icon-row>.contact:not(:last-child){margin-right:12px}
.contacts.grid{display:grid;grid-template-columns:auto auto;justify-content:start;gap:3px 32px}
${renderBarCss(design)}`;
}
