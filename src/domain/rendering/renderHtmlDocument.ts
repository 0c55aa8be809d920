import type { DesignOptions } from './createDesign';
import { escapeHtml } from './escapeHtml';

/** A document without its fonts, in the parts that a live preview replaces. */
export interface RenderedDocument {
  title: string;
  css: string;
  body: string;
}

export interface RenderOptions extends DesignOptions {
  /** From `renderFontCss`. Without it, the text is set in a system font. */
  fontCss?: string;
}

export function renderHtmlDocument({ title, css, body }: RenderedDocument, fontCss = ''): string {
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<title>${escapeHtml(title)}</title>`,
    `<style>${fontCss}</style>`,
    `<style>body{margin:0}${css}</style>`,
    `</head><body>${body}</body></html>`,
  ].join('');
}
