import type { ResumeLayout } from '@/types/layout.types';
import type { ResumeStyle } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import { createDesign } from './createDesign';
import { renderDocumentCss } from './css/renderDocumentCss';
import { renderPage } from './html/renderPage';
import { renderText } from './html/renderText';
import { splitIntoParagraphs } from './normalizeText';
import { renderHtmlDocument, type RenderOptions } from './renderHtmlDocument';

export interface CoverLetterOptions extends RenderOptions {
  /** A blank line starts a paragraph, and a single line break is kept. */
  text: string;
}

function renderLetter(text: string): string {
  const paragraphs = splitIntoParagraphs(text).map(
    (lines) => `<p>${lines.map(renderText).join('<br>')}</p>`,
  );
  return `<div class="letter">${paragraphs.join('')}</div>`;
}

/** A letter under the header of the resume that `layout` describes, in the same template. */
export function renderCoverLetterHtml(
  layout: ResumeLayout,
  template: Template,
  style: ResumeStyle,
  options: CoverLetterOptions,
): string {
  const headerLayout = { ...layout, sections: [] };
  const design = createDesign(layout, template, style, options);
  return renderHtmlDocument(
    {
      title: layout.name ? `${layout.name} – Cover letter` : 'Cover letter',
      css: renderDocumentCss(design, headerLayout),
      body: renderPage(headerLayout, design.traits, renderLetter(options.text)),
    },
    options.fontCss,
  );
}
