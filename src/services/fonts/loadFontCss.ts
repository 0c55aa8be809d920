import { renderFontCss } from '@/domain/rendering/renderFontCss';

import type { FontService } from './fonts.types';

const DATA_URI_PREFIX = 'data:font/ttf;base64,';

/** The `@font-face` rules of `family`, with the font files embedded. */
export async function loadFontCss(fonts: FontService, family: string): Promise<string> {
  const { regular, bold, italic } = await fonts.loadFontFiles(family);
  return renderFontCss(family, {
    regular: DATA_URI_PREFIX + regular,
    bold: DATA_URI_PREFIX + bold,
    italic: DATA_URI_PREFIX + italic,
  });
}
