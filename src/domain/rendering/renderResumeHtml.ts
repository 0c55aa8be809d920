import type { ResumeLayout } from '@/types/layout.types';
import type { ResumeStyle } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import { createDesign, type DesignOptions } from './createDesign';
import { renderDocumentCss } from './css/renderDocumentCss';
import { renderPage } from './html/renderPage';
import {
  renderHtmlDocument,
  type RenderedDocument,
  type RenderOptions,
} from './renderHtmlDocument';

export function renderResumeParts(
  layout: ResumeLayout,
  template: Template,
  style: ResumeStyle,
  options: DesignOptions = {},
): RenderedDocument {
  const design = createDesign(layout, template, style, options);
  return {
    title: layout.name ? `${layout.name} – Resume` : 'Resume',
    css: renderDocumentCss(design, layout),
    body: renderPage(layout, design.traits),
  };
}

export function renderResumeHtml(
  layout: ResumeLayout,
  template: Template,
  style: ResumeStyle,
  options: RenderOptions = {},
): string {
  return renderHtmlDocument(renderResumeParts(layout, template, style, options), options.fontCss);
}
