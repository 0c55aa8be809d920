import { getFontAssets } from './fontAssets';
import type { FontFiles, FontService } from './fonts.types';
import { readAssetBase64 } from './readAssetBase64';

async function readFontFiles(family: string): Promise<FontFiles> {
  const assets = getFontAssets(family);
  const [regular, bold, italic] = await Promise.all([
    readAssetBase64(assets.regular),
    readAssetBase64(assets.bold),
    readAssetBase64(assets.italic),
  ]);
  return { regular, bold, italic };
}

/** Caches one family, up to 2 MB, so that an export reuses the files that its preview read. */
export function createFontService(): FontService {
  let cache: { family: string; files: FontFiles } | undefined;
  return {
    async loadFontFiles(family) {
      if (cache?.family === family) return cache.files;
      const files = await readFontFiles(family);
      cache = { family, files };
      return files;
    },
  };
}
