import { shareAsync } from 'expo-sharing';

import { FILE_FORMATS, type ShareService } from './share.types';

export function createShareService(): ShareService {
  return {
    shareFile({ name, uri }, format) {
      const { mimeType, uti } = FILE_FORMATS[format];
      return shareAsync(uri, { mimeType, UTI: uti, dialogTitle: name });
    },
  };
}
