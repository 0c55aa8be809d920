import { getTemplate } from '@/data/templates';
import { convertToJsonResume } from '@/domain/exporting/convertToJsonResume';
import { createExportFileName } from '@/domain/exporting/createExportFileName';
import { serializeResumeJson } from '@/domain/exporting/serializeResumeJson';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { getPrintPageSetup } from '@/domain/rendering/pageGeometry';
import { renderCoverLetterHtml } from '@/domain/rendering/renderCoverLetterHtml';
import { renderResumeHtml } from '@/domain/rendering/renderResumeHtml';
import { renderResumeText } from '@/domain/rendering/renderResumeText';
import { loadFontCss } from '@/services/fonts/loadFontCss';
import type { Services } from '@/services/services.types';
import { saveAndShareFile } from '@/services/share/saveAndShareFile';
import type { FileFormat } from '@/services/share/share.types';
import type { Resume } from '@/types/resume.types';

export type ExportFormat = 'pdf' | 'docx' | 'txt' | 'json' | 'jsonResume';

export interface ExportRequest {
  resume: Resume;
  format: ExportFormat;
  /** The file name without its extension. */
  baseName: string;
  /** Makes a `pdf` or `docx` export a cover letter under the resume's header. */
  letterText?: string;
}

type ExportServices = Pick<Services, 'fonts' | 'print' | 'fileStore' | 'share'>;

/** Replaces a loader's error, such as "Failed to fetch", with one that names what is missing. */
function explainLoadFailure<Value>(loadPromise: Promise<Value>, subject: string): Promise<Value> {
  return loadPromise.catch((cause: unknown) => {
    throw new Error(`${subject} couldn’t be loaded.`, { cause });
  });
}

async function exportPdf(
  { fonts, print }: ExportServices,
  { resume, baseName, letterText }: ExportRequest,
): Promise<void> {
  const { style } = resume;
  const layout = buildResumeLayout(resume);
  const template = getTemplate(resume.templateId);
  const options = {
    fontCss: await explainLoadFailure(loadFontCss(fonts, style.font), `The ${style.font} font`),
    canPaintMargins: print.canPaintMargins,
  };
  await print.exportPdf({
    html:
      letterText === undefined
        ? renderResumeHtml(layout, template, style, options)
        : renderCoverLetterHtml(layout, template, style, { ...options, text: letterText }),
    fileName: createExportFileName(baseName, 'pdf'),
    pageSetup: getPrintPageSetup(template, style),
  });
}

async function createDocx(
  { fonts }: ExportServices,
  { resume, letterText }: ExportRequest,
): Promise<Uint8Array> {
  // Compressing the fonts blocks the thread, so the progress indicator is painted first.
  await new Promise((resolve) => setTimeout(resolve, 0));
  // The docx library is large, so it loads on first use.
  const { createCoverLetterDocx, createResumeDocx } = await explainLoadFailure(
    import('./docxWriters'),
    'The Word exporter',
  );
  const source = {
    layout: buildResumeLayout(resume),
    template: getTemplate(resume.templateId),
    style: resume.style,
    fontFiles: await explainLoadFailure(
      fonts.loadFontFiles(resume.style.font),
      `The ${resume.style.font} font`,
    ),
  };
  return letterText === undefined
    ? createResumeDocx(source)
    : createCoverLetterDocx(source, letterText);
}

/** Creates the file that `request` describes and hands it to the user. */
export async function exportDocument(
  services: ExportServices,
  request: ExportRequest,
): Promise<void> {
  const { resume, baseName } = request;
  const shareFile = (format: FileFormat, content: Uint8Array | string): Promise<void> =>
    saveAndShareFile(services, { name: createExportFileName(baseName, format), format, content });

  switch (request.format) {
    case 'pdf':
      return exportPdf(services, request);
    case 'docx':
      return shareFile('docx', await createDocx(services, request));
    case 'txt':
      return shareFile('txt', `${renderResumeText(buildResumeLayout(resume))}\n`);
    case 'json':
      return shareFile('json', serializeResumeJson(resume));
    case 'jsonResume':
      return shareFile('json', `${JSON.stringify(convertToJsonResume(resume), null, 2)}\n`);
  }
}
