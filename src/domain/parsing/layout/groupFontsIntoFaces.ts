import type { TextFragment } from './pageLayout';

/** One word with a bold prefix proves nothing; a split typeface alternates in many words. */
const MIN_SHARED_WORD_COUNT = 2;
const TRAILING_LETTER_PATTERN = /\p{L}$/u;
const LEADING_LETTER_PATTERN = /^\p{L}/u;

function continuesWord(previous: TextFragment, fragment: TextFragment): boolean {
  return (
    Math.abs(fragment.left - previous.right) < fragment.size * 0.08 &&
    Math.abs(fragment.baseline - previous.baseline) < 1 &&
    TRAILING_LETTER_PATTERN.test(previous.text.slice(-2)) &&
    LEADING_LETTER_PATTERN.test(fragment.text)
  );
}

/**
 * PDF writers split one typeface over several font resources, by script or by glyph range. Fonts
 * that alternate inside words are therefore one face. Returns the face of a font.
 */
export function groupFontsIntoFaces(fragments: readonly TextFragment[]): (font: string) => string {
  const parents = new Map<string, string>();
  const pairCounts = new Map<string, number>();
  const getFace = (font: string): string => {
    const parent = parents.get(font);
    return parent ? getFace(parent) : font;
  };
  fragments.forEach((fragment, index) => {
    const previous = fragments[index - 1];
    if (!previous || previous.font === fragment.font || !continuesWord(previous, fragment)) return;
    const [previousFace, face] = [getFace(previous.font), getFace(fragment.font)];
    if (previousFace === face) return;
    const pairKey = [previousFace, face].sort().join(' ');
    const pairCount = (pairCounts.get(pairKey) ?? 0) + 1;
    pairCounts.set(pairKey, pairCount);
    if (pairCount >= MIN_SHARED_WORD_COUNT) parents.set(face, previousFace);
  });
  return getFace;
}
