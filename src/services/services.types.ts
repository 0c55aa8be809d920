import type { DomainContext } from '@/types/common.types';

import type { AiClient } from './ai/ai.types';
import type { DeviceService } from './device/device.types';
import type { FilePicker, FileStore } from './files/files.types';
import type { CloudService } from './firebase/cloud.types';
import type { FontService } from './fonts/fonts.types';
import type { NotificationService } from './notifications/notifications.types';
import type { PrintService } from './print/print.types';
import type { SecretStore } from './secrets/secrets.types';
import type { ShareService } from './share/share.types';
import type { KeyValueStore } from './storage/keyValueStore.types';

/** Everything that the app does outside its own memory. An entry point builds it and passes it in. */
export interface Services extends DomainContext {
  aiClient: AiClient;
  device: DeviceService;
  filePicker: FilePicker;
  fileStore: FileStore;
  fonts: FontService;
  keyValueStore: KeyValueStore;
  /** Loads Firebase. It is `null` when the build has no Firebase project. */
  loadCloud: (() => Promise<CloudService>) | null;
  notifications: NotificationService;
  print: PrintService;
  secretStore: SecretStore;
  share: ShareService;
}
