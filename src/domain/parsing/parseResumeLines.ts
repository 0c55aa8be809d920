import { formatFieldPath } from '@/domain/editing/fieldPath';
import { isValidEmail, isValidPhone } from '@/domain/scoring/contactValidation';

import { addNote, addSectionContent } from './addSectionContent';
import { isReferencesHeading } from './classifyHeading';
import { type ParsedHeader, parseContact } from './contact/parseContact';
import { takeBodyContactLines } from './contact/takeBodyContactLines';
import { containsContactDetail, findEmail } from './contactPatterns';
import { type DocumentLine, type Paragraph, getLineText } from './documentLine';
import { hasHeaderDate } from './entries/hasHeaderDate';
import { type LineSection, groupIntoSections } from './groupIntoSections';
import { convertTextToLines } from './lines/convertTextToLines';
import { joinWrappedHeadings } from './lines/joinWrappedHeadings';
import { joinWrappedLines } from './lines/joinWrappedLines';
import { extractListMarkers } from './lines/listMarkers';
import { moveWrappedSeparators } from './lines/moveWrappedSeparators';
import { orderReferenceColumns } from './lines/orderReferenceColumns';
import { findWrapStyle, getSectionWrapStyle } from './lines/wrapStyle';
import { clearTextCaches } from './memoizeByText';
import type { ResumeDraft } from './resumeDraft';

/** A header longer than this is followed by body text that has no heading. */
const MAX_HEADER_LINE_COUNT = 25;

export function convertTextToParagraphs(text: string): Paragraph[] {
  const lines = convertTextToLines(text).flatMap(extractListMarkers);
  return joinWrappedLines(lines, findWrapStyle(lines));
}

/** Splits the lines above the first heading where entries without a heading begin. */
function splitHeader(lines: readonly DocumentLine[]): [DocumentLine[], DocumentLine[]] {
  const datedIndex = lines.findIndex(
    (line, index) =>
      index > 1 &&
      /\d{4} ?(?:[–—-]|to) ?\S/.test(getLineText(line)) &&
      hasHeaderDate(getLineText(line)),
  );
  if (datedIndex < 0)
    return [lines.slice(0, MAX_HEADER_LINE_COUNT), lines.slice(MAX_HEADER_LINE_COUNT)];
  const lastContactIndex = lines
    .slice(0, datedIndex)
    .map((line) => containsContactDetail(getLineText(line)))
    .lastIndexOf(true);
  const bodyIndex = Math.max(1, lastContactIndex + 1);
  return [lines.slice(0, bodyIndex), lines.slice(bodyIndex)];
}

function listDoubtfulContactPaths({ contact, isNameDoubtful }: ParsedHeader): string[] {
  const doubts = {
    name: isNameDoubtful,
    email: !isValidEmail(contact.email),
    phone: !isValidPhone(contact.phone),
  };
  return (['name', 'email', 'phone'] as const)
    .filter((field) => doubts[field])
    .map((field) => formatFieldPath({ kind: 'contact', field }));
}

/** Columns are read one after the other, so References or Interests at the end of the first would precede the second. */
function listBodySections(sections: readonly LineSection[], hasColumns: boolean): LineSection[] {
  const bodySections = sections.filter(({ type }) => type !== 'header' && type !== 'contact');
  if (!hasColumns) return bodySections;
  return [
    ...bodySections.filter(({ type }) => type !== 'custom'),
    ...bodySections.filter(({ type }) => type === 'custom'),
  ];
}

/** Parses the lines of any reader. Yields between stages and sections, so that a caller can pause. */
export function* parseLinesInSteps(
  documentLines: readonly DocumentLine[],
  createId: () => string,
): Generator<void, ResumeDraft> {
  const lines = joinWrappedHeadings(
    moveWrappedSeparators(documentLines).flatMap(extractListMarkers),
  );
  yield;
  const wrapStyle = findWrapStyle(lines);
  const sections = groupIntoSections(lines);
  yield;
  const getLines = (type: LineSection['type']): DocumentLine[] =>
    sections.filter((section) => section.type === type).flatMap((section) => section.lines);
  const [headerLines, untitledLines] = splitHeader(getLines('header'));
  const bodySections = listBodySections(
    sections,
    lines.some((line) => line.startsColumn),
  );
  const contactLines = getLines('contact');
  const hasEmail = [...headerLines, ...contactLines].some((line) => findEmail(getLineText(line)));
  const header = parseContact(
    [...headerLines, ...contactLines, ...(hasEmail ? [] : takeBodyContactLines(bodySections))],
    wrapStyle,
  );

  const draft: ResumeDraft = {
    content: {
      ...(header.headline && { headline: header.headline }),
      contact: header.contact,
      summary: header.summary.join('\n'),
      sections: [],
      sectionOrder: [],
    },
    notes: [],
    doubtfulPaths: listDoubtfulContactPaths(header),
  };
  addNote(draft, '', convertTextToParagraphs(header.unassignedTexts.join('\n\n')), createId);
  addNote(draft, '', joinWrappedLines(untitledLines, wrapStyle), createId);
  for (const { type, heading, lines: sectionLines } of bodySections) {
    yield;
    const paragraphs = joinWrappedLines(
      isReferencesHeading(heading) ? orderReferenceColumns(sectionLines) : sectionLines,
      getSectionWrapStyle(wrapStyle, type, sectionLines),
    );
    yield;
    if (type === 'unknown' || type === 'header' || type === 'contact')
      addNote(draft, heading, paragraphs, createId);
    else addSectionContent(draft, { type, heading, paragraphs }, createId);
  }
  clearTextCaches();
  return draft;
}

/** Parses without a pause. Text that fits no field is returned in `notes`. */
export function parseResumeLines(
  lines: readonly DocumentLine[],
  createId: () => string,
): ResumeDraft {
  const steps = parseLinesInSteps(lines, createId);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
