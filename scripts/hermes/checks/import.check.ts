import { importResumeFile } from '@/services/documents/importResume';
import { createTestId } from '@test/fixtures/builders';
import { describeContent } from '@test/fixtures/describeContent';
import docxBytes from '@test/fixtures/import/twoColumns.docx';
import pdfBytes from '@test/fixtures/import/twoColumns.pdf';

import { assertEqual } from '../assertEqual';

const EXPECTED_FIELDS = [
  "name: Maeve O'Connell-Reyes",
  'phone: (503) 555-0148',
  'title: Charge Nurse, Medical ICU',
  'dates: Mar 2021 – Present',
  'bullet: Served on the Rapid Response Team',
  'title: Bachelor of Science in Nursing',
  'skill: Wound care; group: Clinical',
];
/** "Inés Ruiz" in Windows-1252. */
const TEXT_BYTES = Uint8Array.from('In\u00e9s Ruiz', (character) => character.charCodeAt(0));

async function importFields(bytes: Uint8Array): Promise<string[]> {
  return describeContent((await importResumeFile(bytes, { createId: createTestId })).content);
}

export async function run(): Promise<void> {
  for (const [format, bytes] of Object.entries({ PDF: pdfBytes, DOCX: docxBytes })) {
    const fields = await importFields(bytes);
    assertEqual(
      `The list of fields missing from the ${format}`,
      EXPECTED_FIELDS.filter((field) => !fields.includes(field)),
      [],
    );
  }
  assertEqual('The imported text', await importFields(TEXT_BYTES), ['name: Inés Ruiz']);
}
