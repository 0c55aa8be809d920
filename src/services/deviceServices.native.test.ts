import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { createDeviceService } from './device/deviceService';
import { createFilePicker } from './files/filePicker';
import { createFileStore } from './files/fileStore';
import { createShareService } from './share/shareService';
import { createKeyValueStore } from './storage/keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.unmock('expo-file-system');

describe('keyValueStore', () => {
  test('reads values in the order of the keys, with undefined for an absent key', async () => {
    const store = createKeyValueStore();
    await store.writeEntries([
      ['a', '1'],
      ['b', '2'],
    ]);
    expect(await store.readValues(['b', 'absent', 'a'])).toEqual(['2', undefined, '1']);
  });

  test('does not pass an empty batch to AsyncStorage, which rejects it', async () => {
    AsyncStorage.multiSet.mockClear();
    await createKeyValueStore().writeEntries([]);
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });
});

describe('fileStore', () => {
  test('replaces a file of the same name', async () => {
    const store = createFileStore();
    await store.save('resume.txt', 'Old and longer');
    const file = await store.save('resume.txt', new Uint8Array([1, 2]));
    expect([...(await store.read(file))]).toEqual([1, 2]);
  });

  test('lists a saved file until it is removed', async () => {
    const store = createFileStore();
    const file = await store.save('backup.json', '{}');
    expect(await store.list()).toContainEqual(file);
    await store.remove(file);
    expect(await store.list()).not.toContainEqual(file);
  });
});

describe('filePicker', () => {
  test('returns the copy in the cache directory, with its size', async () => {
    const file = { name: 'cv.pdf', uri: 'file:///cache/cv.pdf', size: 12 };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });
    expect(await createFilePicker().pickFile()).toEqual(file);
  });

  test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createFilePicker().pickFile()).toBeNull();
  });
});

test('shareFile passes the MIME type for Android and the UTI for iOS', async () => {
  await createShareService().shareFile({ name: 'cv.pdf', uri: 'file:///cache/cv.pdf' }, 'pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/cv.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'cv.pdf',
  });
});

test('copyText rejects when the clipboard refuses the text', async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(createDeviceService().copyText('Summary')).rejects.toThrow('returned false');
});

test('the inactive state of iOS counts as the background', () => {
  const listener = jest.fn();
  createDeviceService().subscribeToActivity(listener);
  AppState.addEventListener.mock.lastCall[1]('inactive');
  expect(listener).toHaveBeenCalledWith('background');
});
