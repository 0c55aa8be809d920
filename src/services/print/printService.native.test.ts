import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createFakeFileStore } from '@test/fakes/fakeFileStore';

import { createPrintService } from './printService';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const PDF_BYTES = Uint8Array.of(37, 80, 68, 70);
const REQUEST = {
  html: '<p>Priya Raman</p>',
  fileName: 'Priya Raman - Diseño.pdf',
  pageSetup: { width: 595, height: 842, margins: { top: 33, right: 0, bottom: 33, left: 0 } },
};

function createTestService() {
  const fileStore = createFakeFileStore();
  const shareFile = jest.fn(async () => {});
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const { uri } = await fileStore.save('5f1c0b9e-random.pdf', PDF_BYTES);
    return { uri, numberOfPages: 1 };
  });
  return { fileStore, shareFile, service: createPrintService({ fileStore, share: { shareFile } }) };
}

test('passes the page size, the margins for iOS and the text zoom for Android', async () => {
  await createTestService().service.exportPdf(REQUEST);
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: REQUEST.html,
    ...REQUEST.pageSetup,
    textZoom: 100,
  });
});

test('shares the printed bytes under fileName', async () => {
  const { service, shareFile, fileStore } = createTestService();
  await service.exportPdf(REQUEST);
  const sharedFile = { name: REQUEST.fileName, uri: `memory://${REQUEST.fileName}` };
  expect(shareFile).toHaveBeenCalledWith(sharedFile, 'pdf');
  expect(await fileStore.read(sharedFile)).toEqual(PDF_BYTES);
});

test('removes the file that expo-print wrote', async () => {
  const { service, fileStore } = createTestService();
  await service.exportPdf(REQUEST);
  expect((await fileStore.list()).map(({ name }) => name)).toEqual([REQUEST.fileName]);
});

test('rejects and shares nothing when rendering fails', async () => {
  const { service, shareFile } = createTestService();
  jest
    .mocked(printToFileAsync)
    .mockRejectedValueOnce(new Error('Error occurred while printing to PDF'));
  await expect(service.exportPdf(REQUEST)).rejects.toThrow('printing to PDF');
  expect(shareFile).not.toHaveBeenCalled();
});

test('paints the page margins on Android only', () => {
  expect(createTestService().service.canPaintMargins).toBe(Platform.OS === 'android');
});
