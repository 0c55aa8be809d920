import type { FontService } from '@/services/fonts/fonts.types';

/** Each file holds its family and face name in place of font data. */
export function createFakeFontService(): FontService {
  return {
    loadFontFiles: async (family) => ({
      regular: btoa(`${family} regular`),
      bold: btoa(`${family} bold`),
      italic: btoa(`${family} italic`),
    }),
  };
}
