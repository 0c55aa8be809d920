import { randomUUID } from 'expo-crypto';

import { getFirebaseOptions } from '@/config/firebase';

import { createAiClient } from './ai/aiClient';
import { createDeviceService } from './device/deviceService';
import { createFilePicker } from './files/filePicker';
import { createFileStore } from './files/fileStore';
import { createFontService } from './fonts/fontService';
import { createNotificationService } from './notifications/notificationService';
import { createPrintService } from './print/printService';
import { createSecretStore } from './secrets/secretStore';
import type { Services } from './services.types';
import { createShareService } from './share/shareService';
import { createKeyValueStore } from './storage/keyValueStore';

export function createServices(): Services {
  const fileStore = createFileStore();
  const firebaseOptions = getFirebaseOptions();
  const share = createShareService();
  return {
    getNow: () => new Date(),
    createId: randomUUID,
    aiClient: createAiClient(),
    device: createDeviceService(),
    filePicker: createFilePicker(),
    fileStore,
    fonts: createFontService(),
    keyValueStore: createKeyValueStore(),
    loadCloud:
      firebaseOptions &&
      (async () => (await import('./firebase/connectFirebase')).connectFirebase(firebaseOptions)),
    notifications: createNotificationService(),
    print: createPrintService({ fileStore, share }),
    secretStore: createSecretStore(),
    share,
  };
}
