import { PREVIEW_CSS, PREVIEW_SCRIPT } from '@/domain/rendering/previewRuntime';

import { createFrameScript, PAGE_INSET } from './previewFrameScript';

export const PREVIEW_FRAME_TITLE = 'Resume preview';

/** The frame makes no network request: its fonts and icons arrive as data URIs. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; img-src data:";

// The page is white in every theme, so these colours do not come from the theme.
const FRAME_CSS = `
:root { --highlight: rgb(98 0 238 / 12%); -webkit-text-size-adjust: none; text-size-adjust: none; }
:root, :root > body { margin: 0; background: transparent; overflow: hidden; }
#viewport { position: fixed; inset: 0; overflow: auto scroll; overflow-anchor: none; touch-action: pan-x pan-y;
  overscroll-behavior: contain; scrollbar-width: thin; scrollbar-color: rgb(128 128 128 / 50%) transparent; }
/* The frame's background follows the app's theme, so the ring has a dark and a light line. */
#viewport:focus-visible { outline: none; }
#viewport:focus-visible::after { content: ''; position: fixed; inset: 0; border: 2px solid #6200ee;
  box-shadow: inset 0 0 0 2px #fff; pointer-events: none; }
#stage { position: relative; box-sizing: content-box; margin: 0 auto; padding: 12px ${PAGE_INSET}px ${PAGE_INSET}px; }
#pages { position: absolute; width: max-content; margin: 0; padding: 0; transform-origin: 0 0; }
/* A touch ends when its target is removed, so the pages, which are replaced, are never the target. */
@media (pointer: coarse) { #pages { pointer-events: none; } }
#pages .sheet { box-shadow: 0 3px 14px rgb(0 0 0 / 16%); }
/* Each sheet holds a copy of the whole resume, so a sheet outside the viewport skips its layout. */
#pages .sheet + .sheet { content-visibility: auto; }
`;

/** An empty page that stays loaded; the app sends it the fonts once and the content on each edit. */
export function createFrameDocument(bridgeScript: string): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<title>${PREVIEW_FRAME_TITLE}</title><style>${PREVIEW_CSS}${FRAME_CSS}</style></head>
<body><div id="viewport" role="region" aria-label="Pages" tabindex="0"><div id="stage"><div id="pages"></div></div></div>
<script>${PREVIEW_SCRIPT}</script><script>${createFrameScript(bridgeScript)}</script></body></html>`;
}
