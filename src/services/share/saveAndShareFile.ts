import type { FileStore } from '@/services/files/files.types';

import type { FileFormat, ShareService } from './share.types';

export interface OutgoingFile {
  /** The file name, extension included. */
  name: string;
  format: FileFormat;
  content: Uint8Array | string;
}

export async function saveAndShareFile(
  { fileStore, share }: { fileStore: FileStore; share: ShareService },
  { name, format, content }: OutgoingFile,
): Promise<void> {
  await share.shareFile(await fileStore.save(name, content), format);
}
