import type { DetailSectionType } from '@/types/resume.types';

import type { Paragraph } from '../documentLine';
import { splitIntoRuns } from '../textShape';
import { isDetailLine } from './entryDetails';
import { getDegreeScore, getOrganizationScore, getSchoolScore, getTitleScore } from './fieldScores';
import { hasHeaderDate } from './hasHeaderDate';
import { isHeaderParagraph } from './isHeaderParagraph';
import {
  type SectionShape,
  describeSection,
  hasLeadStyle,
  hasPositions,
  hasReversibleNames,
} from './sectionShape';
import { splitEarlierJobs } from './splitEntryList';
import { splitHeaderRun } from './splitHeaderRun';

/** The paragraphs of one entry: those that name it, and those that describe it. */
export interface EntryBlock {
  header: Paragraph[];
  body: Paragraph[];
}

/** A `spaceBefore` of at least this much is an empty line. */
const MIN_EMPTY_LINE_SPACE = 1.9;
const MAX_LINES_ABOVE_DATE = 3;

function isDated({ text }: Paragraph): boolean {
  return hasHeaderDate(text);
}

function followsEmptyLine({ spaceBefore }: Paragraph): boolean {
  return (spaceBefore ?? 0) >= MIN_EMPTY_LINE_SPACE;
}

function namesEntry({ text }: Paragraph, type: DetailSectionType): boolean {
  if (type === 'education') return getDegreeScore(text) > 2 || getSchoolScore(text) > 0;
  return !hasPositions(type) || getTitleScore(text) > 1 || getOrganizationScore(text) > 1;
}

/** The index at which the next entry starts in header-like paragraphs after a description, or -1. */
function findEntryStart(run: readonly Paragraph[], shape: SectionShape): number {
  const { type } = shape;
  const dateIndex = run.findIndex(isDated);
  const leadIndex = run.findIndex(
    (paragraph) => paragraph.isListItem || hasLeadStyle(paragraph, shape),
  );
  if (leadIndex >= 0 && (dateIndex < 0 || leadIndex <= dateIndex)) return leadIndex;
  if (dateIndex >= 0) {
    const usualIndex = Math.max(0, dateIndex - Math.max(0, shape.dateIndex));
    const isOpening = (paragraph: Paragraph, index: number): boolean =>
      index >= dateIndex - MAX_LINES_ABOVE_DATE &&
      !/\d{4}/.test(paragraph.text) &&
      (followsEmptyLine(paragraph) ||
        getOrganizationScore(paragraph.text) > 1 ||
        (index === dateIndex - 1 &&
          namesEntry(paragraph, type) &&
          !paragraph.text.includes(' the ')));
    const earlierIndex = run.slice(0, usualIndex).findIndex(isOpening);
    return earlierIndex >= 0 ? earlierIndex : usualIndex;
  }
  if (shape.leadStyle !== null && !hasReversibleNames(type)) return -1;
  // Among dated jobs, a line without a date needs more than a job word to start another.
  const needsSpace = hasPositions(type) && shape.dateIndex >= 0;
  return run.findIndex(
    (paragraph) => namesEntry(paragraph, type) && (!needsSpace || followsEmptyLine(paragraph)),
  );
}

/** The number of leading paragraphs of `run` that only add a date or a detail to `block`. */
function countTrailingDetails(
  run: readonly Paragraph[],
  block: EntryBlock,
  type: DetailSectionType,
): number {
  const hasDate = block.header.some(isDated);
  const index = run.findIndex(
    (paragraph) => !isDetailLine(paragraph.text, type) || (hasDate && isDated(paragraph)),
  );
  return index < 0 ? run.length : index;
}

/** Groups the paragraphs of a section into entries. */
export function groupIntoEntries(
  paragraphs: readonly Paragraph[],
  type: DetailSectionType,
): EntryBlock[] {
  const [first] = paragraphs;
  if (!first) return [];
  const shape = describeSection(paragraphs, first, type);
  const headerParagraphs = new Set(
    paragraphs.filter(
      (paragraph) =>
        !(hasPositions(type) && splitEarlierJobs(paragraph.text)) &&
        isHeaderParagraph(paragraph, shape, paragraph === first),
    ),
  );
  const runs = splitIntoRuns(
    paragraphs,
    (paragraph, previous) => headerParagraphs.has(paragraph) !== headerParagraphs.has(previous),
  );

  const blocks: EntryBlock[] = headerParagraphs.has(first) ? [] : [{ header: [], body: [] }];
  for (const run of runs) {
    const block = blocks[blocks.length - 1];
    const isHeaderRun = headerParagraphs.has(run[0]);
    if (block) {
      if (isHeaderRun) block.header.push(...run.splice(0, countTrailingDetails(run, block, type)));
      const startIndex = isHeaderRun ? findEntryStart(run, shape) : -1;
      for (const paragraph of run.splice(0, startIndex < 0 ? run.length : startIndex))
        block.body.push(paragraph);
    }
    for (const header of splitHeaderRun(run, shape)) blocks.push({ header, body: [] });
  }
  return blocks;
}
