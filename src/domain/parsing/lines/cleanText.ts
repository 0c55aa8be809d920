/** Outside ASCII, the accented Latin letters and common punctuation, none of which needs cleaning. */
const UNCOMMON_CHARACTER_PATTERN = /[^\t -~\u00ae-\u017f–—‘’“”•]/;
/** Latin ligatures, and the CJK radicals that fonts share with ideographs. */
const LIGATURE_PATTERN = /[\u2f00-\u2fd5\ufb00-\ufb06]/g;
/** Control characters, zero-width spaces, direction marks and the byte order mark. */
const INVISIBLE_PATTERN = /[^\P{Cc}\t\n]|[\u200b\u200e\u200f\u2060\ufeff\ufffc]/gu;
const SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;
/** The private-use code points at which Symbol and Wingdings keep their list markers. */
const SYMBOL_FONT_MARKER_PATTERN = /^(\s*)[\uf0b7\uf0a7\uf0a8\uf076\uf0d8\uf0fc\uf06e\uf06c\uf09f]/;
const ICON_PATTERN = /[\ue000-\uf8ff]/g;

/** Fonts draw each pair with one glyph, and PDF writers map that glyph back to the rarer character. */
const SHARED_GLYPHS: Record<string, string> = {
  '\u02bc': '’',
  '\u201f': '“',
  '\u02ee': '”',
  '\u0269': 'ι',
};

/** Replaces typographic forms with plain characters, and icon-font glyphs with spaces. */
export function cleanText(text: string): string {
  if (!UNCOMMON_CHARACTER_PATTERN.test(text)) return text;
  return text
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
    .replace(INVISIBLE_PATTERN, '')
    .replace(SPACE_PATTERN, ' ')
    .replace(SYMBOL_FONT_MARKER_PATTERN, '$1•')
    .replace(ICON_PATTERN, ' ')
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/\u00ad(?!$)/g, '')
    .replace(/[\u02bc\u201f\u02ee\u0269]/g, (character) => SHARED_GLYPHS[character] ?? character)
    .normalize('NFC');
}
