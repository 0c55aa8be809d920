import { buildResume } from '@test/fixtures/builders';

import { createExportBaseName, createExportFileName } from './createExportFileName';

describe('createExportBaseName', () => {
  const resume = buildResume({ title: 'Draft 3', headline: 'Data Analyst' });

  test("uses the person's name and the job's role", () => {
    expect(createExportBaseName(resume, { jobRole: 'BI Lead' })).toBe('Priya Raman - BI Lead');
  });

  test('prefers the headline to the private title', () => {
    expect(createExportBaseName(resume)).toBe('Priya Raman - Data Analyst');
  });

  test('keeps the letters of a title with reserved characters', () => {
    expect(createExportBaseName(buildResume({ title: 'Diseño / 简历: v2?' }))).toBe(
      'Priya Raman - Diseño 简历 v2',
    );
  });

  test('does not repeat a title that equals the name', () => {
    expect(createExportBaseName(buildResume({ title: 'Priya Raman' }))).toBe('Priya Raman');
  });

  test('appends the document label', () => {
    expect(createExportBaseName(resume, { documentLabel: 'Cover letter' })).toBe(
      'Priya Raman - Data Analyst - Cover letter',
    );
  });
});

describe('createExportFileName', () => {
  test.each([
    ['../../notes/a', 'notes a.pdf'],
    ['C# developer', 'C# developer.pdf'],
    ['Lead\n\tnurse\u0000. ', 'Lead nurse.pdf'],
    ['cv\u202Excod', 'cvxcod.pdf'],
    ['Resume.PDF', 'Resume.pdf'],
    ['CON', 'CON_.pdf'],
    ['???', 'Resume.pdf'],
  ])('converts %j to %j', (baseName, expectedFileName) => {
    expect(createExportFileName(baseName, 'pdf')).toBe(expectedFileName);
  });

  test('truncates between characters to stay under 255 bytes', () => {
    expect(createExportFileName('𠮷'.repeat(300), 'docx')).toBe(`${'𠮷'.repeat(50)}.docx`);
  });
});
