import JSZip from 'jszip';

import { getTemplate } from '@/data/templates';
import { convertToJsonResume } from '@/domain/exporting/convertToJsonResume';
import { createExportFileName } from '@/domain/exporting/createExportFileName';
import { buildResumeLayout } from '@/domain/rendering/buildResumeLayout';
import { createResumeDocx } from '@/services/documentWriters/createResumeDocx';
import { createFakeFontService } from '@test/fakes/fakeFontService';
import { NON_ASCII_RESUME } from '@test/fixtures/sampleResumes';

import { assertEqual } from '../assertEqual';

export async function run(): Promise<void> {
  const { contact, style, templateId } = NON_ASCII_RESUME;
  assertEqual('File name', createExportFileName('Diseño / 简历: v2?', 'pdf'), 'Diseño 简历 v2.pdf');
  assertEqual(
    'JSON Resume has the name',
    JSON.stringify(convertToJsonResume(NON_ASCII_RESUME)).includes(contact.name),
    true,
  );

  const docx = await createResumeDocx({
    layout: buildResumeLayout(NON_ASCII_RESUME),
    template: getTemplate(templateId),
    style,
    fontFiles: await createFakeFontService().loadFontFiles(style.font),
  });
  const documentXml = await (
    await JSZip.loadAsync(docx)
  )
    .file('word/document.xml')
    ?.async('string');
  assertEqual('DOCX has the name', documentXml?.includes(contact.name), true);
}
