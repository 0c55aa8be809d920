import type { HeadingType } from '@/data/parsing/headingWords';

import { classifyHeading } from './classifyHeading';
import { containsContactDetail } from './contactPatterns';
import { type DocumentLine, getLineText } from './documentLine';
import { findDateRange } from './findDateRange';
import { findHeadings } from './findHeadings';
import { trimSeparators } from './textShape';

export interface LineSection {
  /** `header` is the text before any heading; `unknown` is under a heading that was not recognised. */
  type: HeadingType | 'header' | 'unknown';
  heading: string;
  lines: DocumentLine[];
}

const REFERENCES_NOTE_PATTERN = /^references (?:are )?(?:available|(?:up)?on request)/i;

/** What follows a heading on its own line: the body beside a gutter, or the text after a colon. */
function takeRemainder(
  line: DocumentLine,
  heading: string,
  nextLine?: DocumentLine,
): DocumentLine[] {
  const [firstCell, ...otherCells] = line.cells;
  const inlineText = firstCell?.text.slice(heading.length).replace(/^[:\s]+/, '');
  const cells = [
    ...(firstCell && inlineText ? [{ ...firstCell, text: inlineText }] : []),
    ...otherCells,
  ];
  if (cells.length === 0) return [];
  const style = line.secondCellStyle ?? nextLine ?? line;
  return [
    {
      ...line,
      cells,
      size: style.size,
      face: style.face,
      leadLength: line.secondCellStyle?.leadLength ?? 0,
      secondCellStyle: undefined,
      hasHeadingStyle: false,
    },
  ];
}

/** Text at the top of a second column is part of the header, unless it continues a list or an entry. */
function continuesSection(lines: readonly DocumentLine[]): boolean {
  const texts = lines.map(getLineText);
  return (
    !texts.some(containsContactDetail) &&
    (lines.some((line) => line.isListItem) || texts.some((text) => findDateRange(text)?.isRange))
  );
}

/** Cuts the lines at their headings. */
export function groupIntoSections(lines: readonly DocumentLine[]): LineSection[] {
  const headings = findHeadings(lines);
  const header: LineSection = { type: 'header', heading: '', lines: [] };
  const sections = [header];
  let section = header;
  lines.forEach((line, index) => {
    const heading = headings.get(line);
    if (heading !== undefined) {
      const type = classifyHeading(heading)?.type ?? 'unknown';
      section = {
        type,
        heading: trimSeparators(heading),
        lines: takeRemainder(line, heading, lines[index + 1]),
      };
      sections.push(section);
      return;
    }
    if (REFERENCES_NOTE_PATTERN.test(getLineText(line)) && section.type !== 'custom') {
      section = { type: 'custom', heading: 'References', lines: [] };
      sections.push(section);
    }
    if (line.startsColumn) {
      const nextHeadingIndex = lines.findIndex(
        (other, otherIndex) => otherIndex > index && headings.has(other),
      );
      if (
        !continuesSection(lines.slice(index, nextHeadingIndex < 0 ? undefined : nextHeadingIndex))
      )
        section = header;
    }
    section.lines.push(line);
  });
  return sections;
}
