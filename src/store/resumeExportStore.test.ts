import type { ExportFormat, ExportRequest } from '@/services/documentWriters/exportDocument';
import { createFakePrintService } from '@test/fakes/fakePrintService';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import { createTestStores } from '@test/support/createTestStores';

const entries = [
  buildEntry({ bullets: ['Kept "R&D" waste <2%'] }),
  buildEntry({ org: 'Hidden Ltd', hidden: true }),
];
const resume = buildResume({ sections: [buildSection('experience', entries)] });

function buildRequest(format: ExportFormat): ExportRequest {
  return { resume, format, baseName: 'Diseño / 简历: v2?' };
}

test.each([
  ['docx', 'Diseño 简历 v2.docx'],
  ['txt', 'Diseño 简历 v2.txt'],
  ['json', 'Diseño 简历 v2.json'],
  ['jsonResume', 'Diseño 简历 v2.json'],
] as const)('shares %s as "%s"', async (format, expectedName) => {
  const { resumeExportStore, services } = await createTestStores();
  await resumeExportStore.getState().startExport(buildRequest(format));
  expect(resumeExportStore.getState().status).toEqual({ state: 'idle' });
  expect(services.sharedFiles.map(({ name }) => name)).toEqual([expectedName]);
});

test.each(['txt', 'json', 'jsonResume'] as const)(
  '%s holds the visible entry and not the hidden one',
  async (format) => {
    const { resumeExportStore, services } = await createTestStores();
    await resumeExportStore.getState().startExport(buildRequest(format));
    const text = String(services.sharedFiles[0]?.content);
    expect(text).toContain('waste <2%');
    expect(text).not.toContain('Hidden Ltd');
  },
);

test("prints a PDF on the resume's paper with its font embedded", async () => {
  const { resumeExportStore, services } = await createTestStores();
  await resumeExportStore.getState().startExport(buildRequest('pdf'));
  expect(services.print.requests).toMatchObject([
    {
      fileName: 'Diseño 简历 v2.pdf',
      pageSetup: { width: 595, height: 842 },
      html: expect.stringContaining(`data:font/ttf;base64,${btoa('Inter bold')}`),
    },
  ]);
});

test("prints a cover letter without the resume's sections", async () => {
  const { resumeExportStore, services } = await createTestStores();
  await resumeExportStore
    .getState()
    .startExport({ ...buildRequest('pdf'), letterText: 'Dear Ms Hale,' });
  expect(services.print.requests[0]?.html).toContain('Dear Ms Hale,');
  expect(services.print.requests[0]?.html).not.toContain('Fernhill');
});

test('ignores a second export while one is running', async () => {
  const { resumeExportStore, services } = await createTestStores();
  const { startExport } = resumeExportStore.getState();
  await Promise.all([startExport(buildRequest('txt')), startExport(buildRequest('json'))]);
  expect(services.sharedFiles.map(({ format }) => format)).toEqual(['txt']);
});

test.each(['pdf', 'docx'] as const)(
  'a %s export names a font that fails to load',
  async (format) => {
    const fonts = { loadFontFiles: () => Promise.reject(new Error('Failed to fetch')) };
    const { resumeExportStore } = await createTestStores({}, { fonts });
    await resumeExportStore.getState().startExport(buildRequest(format));
    expect(resumeExportStore.getState().status).toMatchObject({
      reason: 'The Inter font couldn’t be loaded.',
    });
  },
);

describe('when printing fails', () => {
  const print = {
    ...createFakePrintService(),
    exportPdf: () => Promise.reject(new Error('No space left on device')),
  };

  test('reports the reason', async () => {
    const { resumeExportStore } = await createTestStores({}, { print });
    await resumeExportStore.getState().startExport(buildRequest('pdf'));
    expect(resumeExportStore.getState().status).toEqual({
      state: 'failed',
      format: 'pdf',
      reason: 'No space left on device',
    });
  });

  test('ignores the failure of an export that was reset', async () => {
    const { resumeExportStore } = await createTestStores({}, { print });
    const exportPromise = resumeExportStore.getState().startExport(buildRequest('pdf'));
    resumeExportStore.getState().resetExport();
    await exportPromise;
    expect(resumeExportStore.getState().status).toEqual({ state: 'idle' });
  });
});
