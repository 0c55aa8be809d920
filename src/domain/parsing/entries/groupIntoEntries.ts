import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';
import type { DetailSectionType } from '@/types/resume.types';

import { type Paragraph, getStyleKey } from '../documentLine';
import { findDateRange, isDateText } from '../findDateRange';
import { isLocation } from '../locations';
import { splitIntoRuns } from '../textShape';
import { findEntryDetail } from './entryDetails';
import { getDegreeScore, getOrganizationScore, getSchoolScore, getTitleScore } from './fieldScores';
import { hasHeaderDate } from './hasHeaderDate';
import { MAX_HEADER_LENGTH, isProse } from './isProse';
import { splitHeaderRun } from './splitHeaderRun';

/** The paragraphs of one entry: those that name it, and those that describe it. */
export interface EntryBlock {
  header: Paragraph[];
  body: Paragraph[];
}

interface SectionShape {
  type: DetailSectionType;
  /** The style of the first paragraph, when descriptions have another. */
  leadStyle: string | null;
  /** The position of list items that name an entry, when the section is a list of entries. */
  listedEntryLeft: number | null;
  headerLeft: number;
}

const INDENT_TOLERANCE = 3;
/** An indent wider than this many font sizes is a column or centring, not a list. */
const MAX_LIST_INDENT = 5;
const LABEL_PATTERN = /^[\p{L} &/'-]{2,32}:(?:\s|$)/u;
export const FIELD_LABEL_PATTERN =
  /^(?:company(?: name)?|employer|organi[sz]ation|client|role|position|(?:job )?title|designation|location|degree|school|institution|university|issuer|issued by|project(?: name)?)\s?:\s/i;

export function hasPositions(type: DetailSectionType): boolean {
  return type === 'experience' || type === 'volunteering';
}

function describeSection(
  paragraphs: readonly Paragraph[],
  first: Paragraph,
  type: DetailSectionType,
): SectionShape {
  const leadStyle = getStyleKey(first);
  const isSharedWithBody = paragraphs.some(
    (paragraph) =>
      getStyleKey(paragraph) === leadStyle &&
      paragraph.leadLength === 0 &&
      paragraph !== first &&
      (paragraph.isListItem
        ? !first.isListItem
        : isProse(paragraph.text) && (hasPositions(type) || paragraph.text.endsWith('.'))),
  );
  const isOnlyStyle = paragraphs.every((paragraph) => getStyleKey(paragraph) === leadStyle);
  return {
    type,
    leadStyle: isSharedWithBody || isOnlyStyle ? null : leadStyle,
    listedEntryLeft: first.isListItem ? first.left : null,
    headerLeft: first.left,
  };
}

function isHeaderParagraph(
  paragraph: Paragraph,
  shape: SectionShape,
  previous?: Paragraph,
): boolean {
  const { text, left, size } = paragraph;
  const { type } = shape;
  if (text.length > MAX_HEADER_LENGTH && type !== 'publications') return false;
  if (paragraph.isListItem) {
    if (shape.listedEntryLeft === null || left > shape.listedEntryLeft + INDENT_TOLERANCE)
      return false;
    if (hasPositions(type))
      return (
        hasHeaderDate(text) ||
        (!isProse(text) &&
          (getTitleScore(text) > 1 || getOrganizationScore(text) > 1 || type === 'volunteering'))
      );
    return (
      type !== 'education' || hasHeaderDate(text) || getDegreeScore(text) + getSchoolScore(text) > 0
    );
  }
  if (FIELD_LABEL_PATTERN.test(text) || isDateText(text)) return true;
  const isIndented =
    left > shape.headerLeft + INDENT_TOLERANCE &&
    left < shape.headerLeft + size * MAX_LIST_INDENT &&
    shape.listedEntryLeft === null;
  if (isIndented)
    return (
      hasHeaderDate(text) &&
      (text.includes('\t') || (getTitleScore(text) > 0 && findDateRange(text)?.isRange === true))
    );
  if (hasHeaderDate(text)) return true;
  if (
    EXTRA_FIELD_KEYS[type].some(
      (key) => findEntryDetail(text, key)?.source.length === text.split(/\t| [|·•] /)[0]?.length,
    )
  )
    return true;
  if (
    LABEL_PATTERN.test(text) &&
    previous &&
    getTitleScore(text) + getDegreeScore(text) === 0 &&
    (hasPositions(type) ||
      text.endsWith(':') ||
      getStyleKey(paragraph) !== shape.leadStyle ||
      /^(?:tech|tools|stack|built|relevant|course)/i.test(text))
  )
    return false;
  if (getStyleKey(paragraph) === shape.leadStyle) return true;
  if (!previous && !hasPositions(type)) return type !== 'custom' || !isProse(text);
  if (type === 'education' && /^(?:major|minor)\b/i.test(text)) return true;
  if (type === 'publications' || type === 'certifications' || type === 'awards')
    return !shape.leadStyle && shape.listedEntryLeft === null
      ? type === 'publications' || !text.endsWith('.')
      : !isProse(text);
  return !isProse(text.split('\t')[0] ?? '');
}

/** The index in a run of header-like paragraphs after a description at which the next entry starts. */
function findEntryStart(
  run: readonly Paragraph[],
  shape: SectionShape,
  maxDateIndex: number,
): number {
  const dateIndex = run.findIndex(({ text }) => hasHeaderDate(text));
  const leadIndex = run.findIndex(
    (paragraph) => paragraph.isListItem || getStyleKey(paragraph) === shape.leadStyle,
  );
  if (leadIndex >= 0 && (dateIndex < 0 || leadIndex <= dateIndex)) return leadIndex;
  const namesEntry = ({ text }: Paragraph): boolean =>
    shape.type === 'education'
      ? getDegreeScore(text) > 2 || getSchoolScore(text) > 0
      : !hasPositions(shape.type) || getTitleScore(text) > 1 || getOrganizationScore(text) > 1;
  if (dateIndex >= 0) {
    const namedIndex = run.findIndex(
      (paragraph) => namesEntry(paragraph) || (paragraph.spaceBefore ?? 0) >= 1.9,
    );
    const startIndex = Math.max(0, dateIndex - maxDateIndex);
    return namedIndex >= 0 && namedIndex < startIndex
      ? Math.max(namedIndex, dateIndex - 3)
      : startIndex;
  }
  const isPosition = hasPositions(shape.type) || shape.type === 'education';
  return shape.leadStyle && !isPosition ? -1 : run.findIndex(namesEntry);
}

/** Groups the paragraphs of a section into entries. */
export function groupIntoEntries(
  paragraphs: readonly Paragraph[],
  type: DetailSectionType,
): EntryBlock[] {
  const [first] = paragraphs;
  if (!first) return [];
  const shape = describeSection(paragraphs, first, type);
  const classified = paragraphs.map((paragraph, index) => ({
    paragraph,
    isHeader: isHeaderParagraph(paragraph, shape, paragraphs[index - 1]),
  }));
  const firstDateIndex = paragraphs.slice(0, 4).findIndex(({ text }) => hasHeaderDate(text));

  const blocks: EntryBlock[] = [];
  for (const run of splitIntoRuns(
    classified,
    (item, previous) => item.isHeader !== previous.isHeader,
  )) {
    const runParagraphs = run.map(({ paragraph }) => paragraph);
    const block = blocks[blocks.length - 1];
    if (!run[0].isHeader) {
      if (block) block.body = block.body.concat(runParagraphs);
      else blocks.push({ header: [], body: runParagraphs });
      continue;
    }
    const isTrailingDetail = ({ text }: Paragraph): boolean =>
      isDateText(text) ||
      isLocation(text) ||
      EXTRA_FIELD_KEYS[type].some((key) => findEntryDetail(text, key)?.source === text);
    while (
      block &&
      runParagraphs[0] &&
      isTrailingDetail(runParagraphs[0]) &&
      !(isDateText(runParagraphs[0].text) && block.header.some(({ text }) => hasHeaderDate(text)))
    ) {
      block.header.push(...runParagraphs.splice(0, 1));
    }
    const startIndex = block
      ? findEntryStart(runParagraphs, shape, Math.max(1, firstDateIndex))
      : 0;
    const descriptions = runParagraphs.splice(
      0,
      startIndex < 0 ? runParagraphs.length : startIndex,
    );
    if (block) block.body = block.body.concat(descriptions);
    const headers = splitHeaderRun(runParagraphs, type, shape.leadStyle);
    for (const header of headers) blocks.push({ header, body: [] });
  }
  return blocks;
}
