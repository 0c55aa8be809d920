import type { DesignOptions } from './createDesign';
import { escapeHtml } from './escapeHtml';
import { PREVIEW_CSS, PREVIEW_SCRIPT } from './previewRuntime';

/** A document without its fonts, in the parts that a live preview replaces. */
export interface RenderedDocument {
  title: string;
  css: string;
  body: string;
}

export interface RenderOptions extends DesignOptions {
  /** From `renderFontCss`. Without it, the text is set in a system font. */
  fontCss?: string;
  /** `preview` draws the pages on screen; `window.pageCount` resolves to their count. */
  mode?: 'print' | 'preview';
}

function renderPreviewBody({ css, body }: RenderedDocument): string {
  const parts = JSON.stringify({ css, body }).replaceAll('<', '\\u003c');
  return `<div id="pages"></div><script>${PREVIEW_SCRIPT}window.pageCount=renderPages(${parts})</script>`;
}

export function renderHtmlDocument(
  parts: RenderedDocument,
  { fontCss = '', mode = 'print' }: RenderOptions,
): string {
  const isPreview = mode === 'preview';
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<title>${escapeHtml(parts.title)}</title>`,
    `<style>${fontCss}</style>`,
    `<style>body{margin:0}${isPreview ? PREVIEW_CSS : parts.css}</style>`,
    `</head><body>${isPreview ? renderPreviewBody(parts) : parts.body}</body></html>`,
  ].join('');
}
