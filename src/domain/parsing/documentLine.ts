/** A run of text on one line, set apart from its neighbours by a tab or a wide gap. */
export interface TextCell {
  text: string;
  /** Horizontal bounds in points. Formats without geometry estimate them. */
  left: number;
  right: number;
}

/** What every reader produces and the parser consumes. */
export interface DocumentLine {
  cells: TextCell[];
  /** The font size in points. */
  size: number;
  /** Identifies the typeface and weight of the first word. Equal values mean an equal face. */
  face: string;
  /** The length of the leading text in `face` when the first cell changes face, else 0. */
  leadLength: number;
  /** The distance from the previous baseline in multiples of `size`. Null atop a page or column. */
  spaceBefore: number | null;
  /** Where the line would have wrapped. Null when the format keeps paragraphs whole. */
  rightEdge: number | null;
  /** The targets of the hyperlinks on the line. */
  links: string[];
  /** The style of the body text beside a heading in a gutter. */
  secondCellStyle?: Pick<DocumentLine, 'size' | 'face' | 'leadLength'>;
  isListItem?: boolean;
  /** The file marks the line as a heading. */
  hasHeadingStyle?: boolean;
  /** The first line of a column or a page header that starts at the top of the first page. */
  startsColumn?: boolean;
}

/** Wrapped lines joined together. Cells are separated by tabs in `text`. */
export interface Paragraph extends Pick<
  DocumentLine,
  'size' | 'face' | 'leadLength' | 'spaceBefore' | 'links'
> {
  text: string;
  /** The index in `text` of the cell that the style describes. A gutter label may come before it. */
  mainCellIndex: number;
  /** The text of each line before joining. */
  sourceTexts: string[];
  left: number;
  isListItem: boolean;
}

export function getLineText({ cells }: Pick<DocumentLine, 'cells'>): string {
  return cells.length === 1 ? (cells[0]?.text ?? '') : cells.map((cell) => cell.text).join('\t');
}

export type TextStyle = Pick<DocumentLine, 'size' | 'face'>;

/** Compares the face, and the size to half a point. */
export function hasSameStyle(first: TextStyle, second: TextStyle): boolean {
  return first.face === second.face && Math.round(first.size * 2) === Math.round(second.size * 2);
}

/** Equal for the styles that `hasSameStyle` accepts. */
export function getStyleKey({ size, face }: TextStyle): string {
  return `${Math.round(size * 2)} ${face}`;
}
