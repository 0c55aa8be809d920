import { cleanText } from '../lines/cleanText';
import { isListMarker } from '../lines/listMarkers';
import { isLetterSpaced } from '../lines/removeLetterSpacing';
import { splitIntoRuns } from '../textShape';
import { MIN_WORD_GAP, joinFragments } from './joinFragments';
import type { PageLink, PositionedPage, Row, Segment, TextFragment } from './pageLayout';

type GetFace = (font: string) => string;

/** Gaps, in multiples of the font size. A space is about 0.25 wide, or 0.6 in a monospaced font. */
const MIN_CELL_GAP = 0.85;
const MAX_MARKER_GAP = 3;
/** Superscripts and text of another size sit this far from the baseline of their row. */
const MAX_BASELINE_OFFSET = 0.45;
const BASELINE_PRECISION = 0.1;
const MIN_WORD_LENGTH = 3;

export function groupIntoRows<Item extends Pick<TextFragment, 'baseline' | 'size' | 'left'>>(
  items: readonly Item[],
): [Item, ...Item[]][] {
  return splitIntoRuns(
    [...items].sort((first, second) => first.baseline - second.baseline),
    (item, previous, row) =>
      item.baseline - previous.baseline > BASELINE_PRECISION &&
      item.baseline - row[0].baseline >
        MAX_BASELINE_OFFSET * Math.min(item.size, row[0].size * 1.6),
  ).map((row) => row.sort((first, second) => first.left - second.left));
}

function areAdjacent(left?: TextFragment, right?: TextFragment): boolean {
  return Boolean(left && right && Math.abs(right.left - left.right) < left.size * MIN_WORD_GAP);
}

/** An icon font maps its pictures to arbitrary characters, and never draws a word. */
function removeIcons(fragments: readonly TextFragment[], getFace: GetFace): TextFragment[] {
  const textFaces = new Set<string>();
  fragments.forEach((fragment, index) => {
    const isText =
      fragment.text.length >= MIN_WORD_LENGTH ||
      areAdjacent(fragments[index - 1], fragment) ||
      areAdjacent(fragment, fragments[index + 1]);
    if (isText) textFaces.add(getFace(fragment.font));
  });
  // Beyond Latin-1 a character is what it claims to be, as are separators.
  const isIcon = ({ font, text }: TextFragment): boolean =>
    !textFaces.has(getFace(font)) && /^[!-ÿ]$/.test(text.trim()) && !/[|&/,:@•·*-]/.test(text);
  return fragments.filter((fragment) => !isIcon(fragment) || fragment.text === 'o');
}

function startsSegment(
  fragment: TextFragment,
  previous: TextFragment,
  run: readonly TextFragment[],
): boolean {
  const gap = fragment.left - previous.right;
  if (run.length === 1 && isListMarker(previous.text.trim()))
    return gap > MAX_MARKER_GAP * fragment.size;
  const spacing =
    previous.isLetterSpaced || (gap > fragment.size / 2 && isLetterSpaced(previous.text)) ? 2 : 1;
  return gap > spacing * MIN_CELL_GAP * Math.min(fragment.size, previous.size);
}

/** Some writers fake bold by drawing the text twice. */
function isOverprint(fragment: TextFragment, previous?: TextFragment): boolean {
  return fragment.text === previous?.text && fragment.left - previous.left < fragment.size * 0.1;
}

function findLinks(links: readonly PageLink[], { left, right, baseline, size }: Segment): string[] {
  const middle = baseline - size / 3;
  return links
    .filter(
      (link) => link.left < right && link.right > left && link.top < middle && link.bottom > middle,
    )
    .map((link) => link.url);
}

function cleanFragment(fragment: TextFragment): TextFragment {
  const text = cleanText(fragment.text);
  return text === fragment.text ? fragment : { ...fragment, text };
}

/** Joins the fragments of a page into segments, without icons, and groups them by baseline. */
export function buildRows(page: PositionedPage, getFace: GetFace): Row[] {
  const fragments = page.fragments.map(cleanFragment).filter((fragment) => fragment.text.trim());
  const segments: Segment[] = [];
  for (const row of groupIntoRows(removeIcons(fragments, getFace))) {
    const printedRow = row.filter((fragment, index) => !isOverprint(fragment, row[index - 1]));
    for (const run of splitIntoRuns(printedRow, startsSegment))
      segments.push(joinFragments(run, getFace));
  }
  if (page.links.length > 0)
    for (const segment of segments) segment.links = findLinks(page.links, segment);
  return groupIntoRows(segments);
}
