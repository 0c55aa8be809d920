import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { FileStore } from '@/services/files/files.types';
import { saveAndShareFile } from '@/services/share/saveAndShareFile';
import type { ShareService } from '@/services/share/share.types';

import type { PrintService } from './print.types';

/** Android's WebView otherwise scales the printed text by the system's font size setting. */
const TEXT_ZOOM_PERCENT = 100;

export function createPrintService(dependencies: {
  fileStore: FileStore;
  share: ShareService;
}): PrintService {
  const { fileStore } = dependencies;
  return {
    usesPrintDialog: false,
    canPaintMargins: Platform.OS !== 'ios',
    async exportPdf({ html, fileName, pageSetup }) {
      const { uri } = await printToFileAsync({ html, ...pageSetup, textZoom: TEXT_ZOOM_PERCENT });
      // expo-print names its output with a UUID, which the recipient would see.
      const printedFile = { name: fileName, uri };
      const content = await fileStore
        .read(printedFile)
        .finally(() => fileStore.remove(printedFile));
      await saveAndShareFile(dependencies, { name: fileName, format: 'pdf', content });
    },
  };
}
