import type { ShareService } from './share.types';

export function createShareService(): ShareService {
  return {
    async shareFile({ name, uri }) {
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
  };
}
