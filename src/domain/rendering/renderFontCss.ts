import { FONT_FACE_NAMES, getResumeFont, type FontFaceName } from '@/data/resumeFonts';

const FACE_DESCRIPTORS: Record<FontFaceName, string> = {
  regular: 'font-weight:400',
  bold: 'font-weight:700',
  italic: 'font-weight:400;font-style:italic',
};

type CodePointRange = [first: number, last: number];

const COMBINING_MARKS: CodePointRange = [0x300, 0x36f];
const GREEK: CodePointRange = [0x370, 0x3ff];
const CURLY_QUOTES: CodePointRange = [0x2018, 0x201f];

/**
 * Characters that are left to a system font, in ascending order. The bundled font draws some of
 * them with another character's glyph, which pdfjs then extracts: Inter's ’ (U+2019) as U+02BC, and
 * PT Serif's Ế, composed from a combining mark, as Ê. Of Greek, three fonts have only a few symbols.
 */
const EXCLUDED_RANGES: Record<string, CodePointRange[]> = {
  Inter: [GREEK, CURLY_QUOTES],
  Lato: [GREEK],
  Lora: [GREEK],
  'PT Serif': [COMBINING_MARKS, GREEK],
};

function getUnicodeRange(family: string): string {
  const excludedRanges = EXCLUDED_RANGES[family] ?? [];
  const starts = [0, ...excludedRanges.map(([, last]) => last + 1)];
  const ends = [...excludedRanges.map(([first]) => first - 1), 0x10ffff];
  return starts
    .map((start, index) => ({ start, end: ends[index] ?? start }))
    .filter(({ start, end }) => start <= end)
    .map(({ start, end }) => `U+${start.toString(16)}-${end.toString(16)}`)
    .join(',');
}

/** The `@font-face` rules of a bundled font. Each source is a URL or a `data:` URI of a TTF. */
export function renderFontCss(family: string, sources: Record<FontFaceName, string>): string {
  const font = getResumeFont(family);
  return FONT_FACE_NAMES.map(
    (face) =>
      `@font-face{font-family:"${font.family}";${FACE_DESCRIPTORS[face]};unicode-range:${getUnicodeRange(font.family)};src:url("${sources[face]}")}`,
  ).join('\n');
}
