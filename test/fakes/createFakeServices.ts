import { createAiClient } from '@/services/ai/aiClient';
import type { PickedFile } from '@/services/files/files.types';
import { createSecretStore } from '@/services/secrets/secretStore.web';
import type { Services } from '@/services/services.types';
import type { FileFormat } from '@/services/share/share.types';
import { TEST_CONTEXT } from '@test/fixtures/builders';

import { createFakeDeviceService } from './fakeDeviceService';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeFontService } from './fakeFontService';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeNotificationService } from './fakeNotificationService';
import { createFakePrintService } from './fakePrintService';

export function createFakeServices() {
  const fileStore = createFakeFileStore();
  const pickedFiles: PickedFile[] = [];
  const sharedFiles: { name: string; format: FileFormat; content: Buffer }[] = [];

  const services = {
    ...TEST_CONTEXT,
    aiClient: createAiClient(),
    device: createFakeDeviceService(),
    filePicker: { pickFile: async () => pickedFiles.shift() ?? null },
    fileStore,
    fonts: createFakeFontService(),
    keyValueStore: createFakeKeyValueStore(),
    loadCloud: null as Services['loadCloud'],
    notifications: createFakeNotificationService(),
    print: createFakePrintService(),
    secretStore: createSecretStore(),
    share: {
      async shareFile(file, format) {
        sharedFiles.push({
          name: file.name,
          format,
          content: Buffer.from(await fileStore.read(file)),
        });
      },
    },
  } satisfies Services;

  /** Makes the file picker return this file the next time that it opens. */
  async function queuePickedFile(
    name: string,
    content: Uint8Array | string,
    size = content.length,
  ) {
    pickedFiles.push({ ...(await fileStore.save(name, content)), size });
  }

  return { ...services, sharedFiles, queuePickedFile };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
