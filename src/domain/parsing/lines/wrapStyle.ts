import { type DocumentLine, getLineText } from '../documentLine';
import { findMostCommon, startsWithLowerCaseWord } from '../textShape';
import { usesHyphenation } from './joinLineText';

/** How a document wraps its text. */
export interface WrapStyle {
  /** The distance between the lines of one paragraph, in font sizes. Null when none wraps visibly. */
  lineDistance: number | null;
  /** The font size of the text that `lineDistance` was measured on. */
  size: number;
  isHyphenated: boolean;
  /** The lines are running text, so a new sentence is not a new item. */
  isRunningText?: boolean;
  /** The usual `spaceBefore` in a section of short items, where a full line alone proves no wrap. */
  itemDistance?: number;
}

const DEFAULT_MAX_LINE_DISTANCE = 1.65;
/** Browsers round each baseline to a whole pixel, which is 0.075 of a 10-point font. */
const LINE_DISTANCE_TOLERANCE = 0.11;
const MIN_WRAPPED_LENGTH = 25;

/** Measures the lines that surely continue another: those that start in lower case. */
export function findWrapStyle(lines: readonly DocumentLine[]): WrapStyle {
  const texts = lines.map(getLineText);
  const continuations = lines.filter(
    ({ spaceBefore, isListItem }, index) =>
      spaceBefore &&
      !isListItem &&
      startsWithLowerCaseWord(texts[index] ?? '') &&
      (texts[index - 1]?.length ?? 0) > MIN_WRAPPED_LENGTH,
  );
  return {
    lineDistance:
      findMostCommon(
        continuations,
        ({ spaceBefore }) => Math.round((spaceBefore ?? 0) * 50) / 50,
      ) ?? null,
    size: findMostCommon(continuations, ({ size }) => size) ?? 0,
    isHyphenated: usesHyphenation(texts),
  };
}

/** Adapts the document's style to the lines of a section of `type`. */
export function getSectionWrapStyle(
  style: WrapStyle,
  type: string,
  lines: readonly DocumentLine[],
): WrapStyle {
  if (type === 'summary') return { ...style, isRunningText: true };
  if (type !== 'skills' && type !== 'languages') return style;
  const distance = findMostCommon(
    lines.slice(1),
    ({ spaceBefore }) => Math.round((spaceBefore ?? 0) * 10) / 10,
  );
  return { ...style, itemDistance: (distance ?? 0) - LINE_DISTANCE_TOLERANCE };
}

/** The greatest `spaceBefore` of a wrapped line. Smaller text often keeps the body's line height. */
export function getMaxLineDistance({ lineDistance, size }: WrapStyle, line: DocumentLine): number {
  if (lineDistance === null) return DEFAULT_MAX_LINE_DISTANCE;
  return lineDistance * Math.max(1, size / line.size) + LINE_DISTANCE_TOLERANCE;
}
