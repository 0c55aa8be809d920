import { isListMarker } from '../lines/listMarkers';
import { isLetterSpaced, removeLetterSpacing } from '../lines/removeLetterSpacing';
import { containsLetter, containsLetterOrDigit } from '../textShape';
import type { Segment, TextFragment } from './pageLayout';

/** A gap wider than this many font sizes is a space. */
export const MIN_WORD_GAP = 0.12;

/** TeX draws an accent as a glyph of its own before the letter. */
const COMBINING_ACCENTS: Record<string, string> = {
  '´': '\u0301',
  '`': '\u0300',
  '¨': '\u0308',
  '˜': '\u0303',
  ˆ: '\u0302',
  ˇ: '\u030c',
  '¸': '\u0327',
};
const LOOSE_ACCENT_PATTERN = /([´¨˜ˆˇ¸]|\b`) ?([aeiouıyncszr])/gi;

function combineAccents(text: string): string {
  if (!/[´`¨˜ˆˇ¸]/.test(text)) return text;
  return text.replace(LOOSE_ACCENT_PATTERN, (_, accent: string, letter: string) =>
    `${letter.replace('ı', 'i')}${COMBINING_ACCENTS[accent] ?? ''}`.normalize('NFC'),
  );
}

function isWord({ text }: TextFragment): boolean {
  return containsLetterOrDigit(text) && !isListMarker(text.trim());
}

/** Joins fragments that follow each other. The style is that of the first word. */
export function joinFragments(
  run: readonly [TextFragment, ...TextFragment[]],
  getFace: (font: string) => string,
): Segment {
  const firstWord = run.length === 1 ? run[0] : (run.find(isWord) ?? run[0]);
  const face = getFace(firstWord.font);
  const isSpacedRun =
    run.length > 1 &&
    run.some((fragment) => fragment.isLetterSpaced || isLetterSpaced(fragment.text));
  let text = '';
  let leadLength = 0;
  let previous: TextFragment | undefined;
  for (const fragment of run) {
    const hasSpace =
      previous !== undefined &&
      (fragment.left - previous.right > MIN_WORD_GAP * fragment.size ||
        previous.text.endsWith(' ') ||
        fragment.text.startsWith(' '));
    const changesFace =
      !leadLength && fragment.left > firstWord.left && getFace(fragment.font) !== face;
    if (changesFace && (hasSpace || /^[,:] /.test(fragment.text)) && containsLetter(fragment.text))
      leadLength = text.length;
    // Alone, "o f" is too short to show that it is letter-spaced.
    const words = isSpacedRun
      ? fragment.text.trim().replace(/^(\S) (\S)$/, '$1$2')
      : fragment.text.trim();
    text += (hasSpace ? ' ' : '') + removeLetterSpacing(words);
    previous = fragment;
  }
  return {
    text: combineAccents(run.length > 1 ? removeLetterSpacing(text) : text).replace(/ {2,}/g, ' '),
    left: run[0].left,
    right: (run[run.length - 1] ?? run[0]).right,
    baseline: firstWord.baseline,
    size: firstWord.size,
    face,
    leadLength,
    links: [],
  };
}
