import { Asset } from 'expo-asset';

import { RESUME_FONTS } from '@/data/resumeFonts';

import { createFontService } from './fontService';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ base64: async () => `base64 of ${uri}` })),
}));

const downloadAsync = jest.fn();

beforeEach(() => {
  // As in an Android build, `uri` is a resource name and `localUri` is set only by the download.
  downloadAsync.mockReset().mockResolvedValue({ localUri: 'file:///cache/ExponentAsset-1.ttf' });
  jest
    .mocked(Asset.fromModule)
    .mockReturnValue({ uri: 'font_resource', localUri: null, downloadAsync } as unknown as Asset);
});

test.each(RESUME_FONTS.map(({ family }) => family))(
  'reads the faces of %s from their downloaded files',
  async (family) => {
    const expectedFile = 'base64 of file:///cache/ExponentAsset-1.ttf';
    expect(await createFontService().loadFontFiles(family)).toEqual({
      regular: expectedFile,
      bold: expectedFile,
      italic: expectedFile,
    });
  },
);

test('reads a family once for consecutive calls', async () => {
  const service = createFontService();
  await service.loadFontFiles('Lora');
  await service.loadFontFiles('Lora');
  expect(downloadAsync).toHaveBeenCalledTimes(3);
});

test('reads again after a failure', async () => {
  const service = createFontService();
  downloadAsync.mockRejectedValueOnce(new Error('Unable to download asset'));
  await expect(service.loadFontFiles('Lora')).rejects.toThrow('Unable to download asset');
  await expect(service.loadFontFiles('Lora')).resolves.toHaveProperty('bold');
});
