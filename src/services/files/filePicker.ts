import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from './files.types';

/** Offers every file, because cloud providers report wrong MIME types; readers check the content. */
export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
      const asset = assets?.[0];
      return asset ? { name: asset.name, uri: asset.uri, size: asset.size ?? 0 } : null;
    },
  };
}
