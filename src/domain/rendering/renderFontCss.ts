import { FONT_FACE_NAMES, getResumeFont, type FontFaceName } from '@/data/resumeFonts';

const FACE_DESCRIPTORS: Record<FontFaceName, string> = {
  regular: 'font-weight:400',
  bold: 'font-weight:700',
  italic: 'font-weight:400;font-style:italic',
};

/** The `@font-face` rules of a bundled font. Each source is a URL or a `data:` URI of a TTF. */
export function renderFontCss(family: string, sources: Record<FontFaceName, string>): string {
  return FONT_FACE_NAMES.map(
    (face) =>
      `@font-face{font-family:"${getResumeFont(family).family}";${FACE_DESCRIPTORS[face]};src:url("${sources[face]}")}`,
  ).join('\n');
}
