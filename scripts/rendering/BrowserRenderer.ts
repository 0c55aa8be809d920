import { readFileSync } from 'node:fs';

import type { Browser, Page } from '@playwright/test';

import { getResumeFont, RESUME_FONTS } from '@/data/resumeFonts';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import type { DesignOptions } from '@/domain/rendering/createDesign';
import { PREVIEW_CSS, PREVIEW_SCRIPT } from '@/domain/rendering/previewRuntime';
import { renderFontCss } from '@/domain/rendering/renderFontCss';
import type { RenderedDocument } from '@/domain/rendering/renderHtmlDocument';
import { renderResumeParts } from '@/domain/rendering/renderResumeHtml';
import type { ResumeContent, ResumeStyle } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

declare global {
  interface Window {
    renderPages: (parts: RenderedDocument) => Promise<number>;
    findBulletTop: (id: string) => number | null;
  }
}

/** Content that is only printed needs no screen layout or paint. */
const PRINT_ONLY_CSS = '@media screen{#pages>.page{display:none}}';

/** The `@font-face` rules of a bundled font, with the files embedded as the app embeds them. */
export function readFontCss(family: string): string {
  const { packageName, files } = getResumeFont(family);
  const readDataUri = (file: string): string =>
    `data:font/ttf;base64,${readFileSync(require.resolve(`${packageName}/${file}`), 'base64')}`;
  return renderFontCss(family, {
    regular: readDataUri(files.regular),
    bold: readDataUri(files.bold),
    italic: readDataUri(files.italic),
  });
}

/** Prints and previews resumes in one Chromium page, which loads each font only once. */
export class BrowserRenderer {
  private constructor(readonly page: Page) {}

  static async create(browser: Browser, deviceScaleFactor = 1): Promise<BrowserRenderer> {
    const page = await browser.newPage({
      viewport: { width: 816, height: 1123 },
      deviceScaleFactor,
    });
    await page.setContent(
      `<!DOCTYPE html><meta charset="utf-8"><style>body{margin:0}${PREVIEW_CSS}${PRINT_ONLY_CSS}</style><div id="pages"></div><script>${PREVIEW_SCRIPT}</script>`,
    );
    for (const font of RESUME_FONTS) await page.addStyleTag({ content: readFontCss(font.family) });
    await page.evaluate(() =>
      Promise.all([...document.fonts].map((face) => face.load())).then(() => null),
    );
    return new BrowserRenderer(page);
  }

  /** Shows the preview in `page` and returns its page count. */
  async renderPreview(
    resume: ResumeContent,
    template: Template,
    style: ResumeStyle = template.defaultStyle,
    options: DesignOptions = {},
  ): Promise<number> {
    const parts = renderResumeParts(buildResumeLayout(resume), template, style, options);
    return this.page.evaluate((renderedDocument) => window.renderPages(renderedDocument), parts);
  }

  async renderPdf(
    resume: ResumeContent,
    template: Template,
    style: ResumeStyle = template.defaultStyle,
    options: DesignOptions = {},
  ): Promise<Buffer> {
    const parts = renderResumeParts(buildResumeLayout(resume), template, style, options);
    await this.page.evaluate(async ({ title, css, body }) => {
      await window.renderPages({ title, css, body: '' });
      document.title = title;
      document
        .querySelector('.sheet')
        ?.replaceWith(document.createRange().createContextualFragment(body));
    }, parts);
    return this.page.pdf({ preferCSSPageSize: true });
  }
}
