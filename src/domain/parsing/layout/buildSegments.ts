import { cleanText } from '../lines/cleanText';
import { isListMarker } from '../lines/listMarkers';
import { isLetterSpaced, removeLetterSpacing } from '../lines/removeLetterSpacing';
import { splitIntoRuns } from '../textShape';
import type { PageLink, PositionedPage, Row, Segment, TextFragment } from './pageLayout';

/** Gaps, in multiples of the font size. A space is about 0.25 wide, or 0.6 in a monospaced font. */
const MIN_WORD_GAP = 0.12;
const MIN_CELL_GAP = 0.85;
const MAX_MARKER_GAP = 3;
/** Superscripts and text of another size sit this far from the baseline of their row. */
const MAX_BASELINE_OFFSET = 0.45;
const MIN_TEXT_FONT_LENGTH = 3;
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

type Positioned = Pick<TextFragment, 'baseline' | 'size' | 'left'>;

export function groupIntoRows<Item extends Positioned>(
  items: readonly Item[],
): [Item, ...Item[]][] {
  return splitIntoRuns(
    [...items].sort((left, right) => left.baseline - right.baseline),
    (item, previous, [first = previous]) =>
      item.baseline - first.baseline > MAX_BASELINE_OFFSET * Math.min(item.size, first.size * 1.6),
  ).map((row) => row.sort((left, right) => left.left - right.left));
}

/** An icon font maps its pictures to arbitrary characters, and never draws a word. */
function findIconFonts(
  fragments: readonly TextFragment[],
  getFace: (font: string) => string,
): Set<string> {
  const iconFonts = new Set(fragments.map(({ font }) => getFace(font)));
  fragments.forEach((fragment, index) => {
    const touches = (left?: TextFragment, right?: TextFragment): boolean =>
      Boolean(left && right && Math.abs(right.left - left.right) < fragment.size * MIN_WORD_GAP);
    const isText =
      fragment.text.length >= MIN_TEXT_FONT_LENGTH ||
      touches(fragments[index - 1], fragment) ||
      touches(fragment, fragments[index + 1]);
    if (isText) iconFonts.delete(getFace(fragment.font));
  });
  return iconFonts;
}

function startsSegment(
  fragment: TextFragment,
  previous: TextFragment,
  run: readonly TextFragment[],
): boolean {
  const gap = (fragment.left - previous.right) / Math.min(fragment.size, previous.size);
  if (run.length === 1 && isListMarker(previous.text)) {
    return fragment.left - previous.right > MAX_MARKER_GAP * fragment.size;
  }
  return gap > (isLetterSpaced(previous.text) ? 2 : 1) * MIN_CELL_GAP;
}

/** Some writers fake bold by drawing the text twice. */
function isOverprint(fragment: TextFragment, previous?: TextFragment): boolean {
  return fragment.text === previous?.text && fragment.left - previous.left < fragment.size * 0.1;
}

function findLinks(
  links: readonly PageLink[],
  { left, right, baseline, size }: Omit<Segment, 'links'>,
): string[] {
  const middle = baseline - size / 3;
  return links
    .filter(
      (link) => link.left < right && link.right > left && link.top < middle && link.bottom > middle,
    )
    .map((link) => link.url);
}

function joinFragments(
  run: [TextFragment, ...TextFragment[]],
  getFace: (font: string) => string,
): Omit<Segment, 'links'> {
  const firstWord =
    run.find((fragment) => /[\p{L}\d]/u.test(fragment.text) && !isListMarker(fragment.text)) ??
    run[0];
  const face = getFace(firstWord.font);
  let text = '';
  let leadLength = 0;
  run.forEach((fragment, index) => {
    const previous = run[index - 1];
    const hasSpace = previous && fragment.left - previous.right > MIN_WORD_GAP * fragment.size;
    const changesFace = fragment.left > firstWord.left && getFace(fragment.font) !== face;
    if (!leadLength && hasSpace && changesFace && /\p{L}/u.test(fragment.text))
      leadLength = text.length;
    text += (hasSpace ? ' ' : '') + removeLetterSpacing(fragment.text);
  });
  return {
    text: removeLetterSpacing(text)
      .replace(/([´`¨˜ˆˇ¸]) ?(\p{L})/gu, (match, accent: string, letter: string) =>
        run.length > 1
          ? (letter.replace('ı', 'i') + COMBINING_ACCENTS[accent]).normalize('NFC')
          : match,
      )
      .replace(/ {2,}/g, ' '),
    left: run[0].left,
    right: (run[run.length - 1] ?? run[0]).right,
    baseline: firstWord.baseline,
    size: firstWord.size,
    face,
    leadLength,
  };
}

/** Joins the fragments of a page into segments, without icons, and groups them by baseline. */
export function buildRows(page: PositionedPage, getFace: (font: string) => string): Row[] {
  const fragments = page.fragments
    .map((fragment) => ({ ...fragment, text: cleanText(fragment.text).trim() }))
    .filter((fragment) => fragment.text);
  const iconFonts = findIconFonts(fragments, getFace);
  const isIcon = ({ font, text }: TextFragment): boolean =>
    iconFonts.has(getFace(font)) &&
    text.length === 1 &&
    !isListMarker(text) &&
    !/[|&–—/,:@]/.test(text);

  const segments = groupIntoRows(fragments.filter((fragment) => !isIcon(fragment)))
    .map((row) => row.filter((fragment, index) => !isOverprint(fragment, row[index - 1])))
    .flatMap((row) => splitIntoRuns(row, startsSegment))
    .map((run) => joinFragments(run, getFace))
    .map((segment) => ({ ...segment, links: findLinks(page.links, segment) }));
  return groupIntoRows(segments);
}
