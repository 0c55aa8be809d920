import type { FontFaceName } from '@/data/resumeFonts';

/** The TTF file of each face, as base64. */
export type FontFiles = Record<FontFaceName, string>;

export interface FontService {
  /** Reads a bundled resume font. An unknown `family` gives the default font. */
  loadFontFiles: (family: string) => Promise<FontFiles>;
}
