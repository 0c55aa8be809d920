import type { TextCell } from '../documentLine';

/** Positions are in points from the top left corner of the page. */
export interface TextFragment extends TextCell {
  baseline: number;
  size: number;
  /** Identifies the font resource. One typeface may be split over several. */
  font: string;
  /** The letters are spaced out, although `text` no longer shows it. */
  isLetterSpaced?: boolean;
}

export interface PageLink {
  url: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The text of one page of a fixed-layout document, in drawing order. */
export interface PositionedPage {
  width: number;
  height: number;
  fragments: TextFragment[];
  links: PageLink[];
}

/** Fragments that follow each other on one baseline without a wide gap. */
export interface Segment extends TextCell {
  baseline: number;
  size: number;
  face: string;
  leadLength: number;
  links: string[];
}

/** The segments of one baseline, from left to right. */
export type Row = [Segment, ...Segment[]];

export interface PageRows extends Pick<PositionedPage, 'width' | 'height'> {
  rows: Row[];
}
