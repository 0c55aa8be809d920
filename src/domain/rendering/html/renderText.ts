import type { LayoutText } from '@/types/layout.types';

import { CJK_RUN_PATTERN } from '../cjkText';
import { escapeHtml } from '../escapeHtml';

const HYPHEN_PATTERN = /(-+ ?\S\p{M}*)/u;
const ADDRESS_BREAK_PATTERN = /(?<=[^/]\/)(?!\/)|(?=@)/;
/** An amount, percentage or count as a whole word. A bare year is not one. */
const NUMBER_PATTERN =
  /((?<![^\s(])(?!(?:19|20)\d\d\b)[$€£+]?\d+(?:[,.]\d+)*(?:[%kKMBx]|bn)?\+?(?![^\s),.;:]))/;

/** Renders the parts of `text` that the capture group of `pattern` matches, and the rest, apart. */
function renderMatches(
  text: string,
  pattern: RegExp,
  renderMatch: (match: string) => string,
  renderRest: (rest: string) => string,
): string {
  if (!pattern.test(text)) return renderRest(text);
  return text
    .split(pattern)
    .map((part, index) => (index % 2 === 1 ? renderMatch(part) : renderRest(part)))
    .join('');
}

function escapeAndMarkCjk(text: string): string {
  return renderMatches(
    text,
    CJK_RUN_PATTERN,
    (run) => `<span class="cjk">${run}</span>`,
    escapeHtml,
  );
}

/** Escapes `text` and prevents a line break after a hyphen, which extractors would delete. */
export function renderText(text: string): string {
  return renderMatches(
    text,
    HYPHEN_PATTERN,
    (match) => `<span class="no-break">${escapeAndMarkCjk(match)}</span>`,
    escapeAndMarkCjk,
  );
}

export function renderTextWithBoldNumbers(text: string): string {
  return renderMatches(text, NUMBER_PATTERN, (match) => `<b>${match}</b>`, renderText);
}

/** An address that is wider than its column wraps after a slash or before the `@`, if it can. */
export function renderLink({ text, href }: LayoutText): string {
  if (!href) return renderText(text);
  const segments = text.split(ADDRESS_BREAK_PATTERN).map(renderText);
  return `<a href="${escapeHtml(href)}">${segments.join('<wbr>')}</a>`;
}

/** Returns an empty string when `html` is empty. */
export function renderElement(tagName: string, className: string, html: string): string {
  return html && `<${tagName} class="${className}">${html}</${tagName}>`;
}

/** Joins the non-empty items with a visible character, so that a parser can tell them apart. */
export function joinWithSeparator(htmlItems: string[], separator: string): string {
  return htmlItems.filter(Boolean).join(`<span class="separator"> ${separator}</span> `);
}
