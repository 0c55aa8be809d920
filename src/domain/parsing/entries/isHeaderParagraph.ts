import type { Paragraph } from '../documentLine';
import { findDateRange, isDateText } from '../findDateRange';
import {
  DESCRIPTION_LABEL_PATTERN,
  EUROPASS_LABEL_PATTERN,
  FIELD_LABEL_PATTERN,
  startsWithDetail,
} from './entryDetails';
import { getDegreeScore, getOrganizationScore, getSchoolScore, getTitleScore } from './fieldScores';
import { hasHeaderDate } from './hasHeaderDate';
import { MAX_HEADER_LENGTH, isProse } from './isProse';
import { type SectionShape, hasLeadStyle, hasPositions, hasReversibleNames } from './sectionShape';

const INDENT_TOLERANCE = 3;
/** An indent wider than this many font sizes is a column or centring, not a list. */
const MAX_LIST_INDENT = 5;
const LABEL_PATTERN = /^[\p{L} &/'-]{2,32}:(?:\s|$)/u;

function isListedEntry(
  { text, left }: Paragraph,
  { type, isList, headerLeft }: SectionShape,
): boolean {
  if (!isList || left > headerLeft + INDENT_TOLERANCE) return false;
  if (!hasReversibleNames(type) || hasHeaderDate(text)) return true;
  if (type === 'education') return getDegreeScore(text) + getSchoolScore(text) > 0;
  return (
    !isProse(text) &&
    (type === 'volunteering' || getTitleScore(text) > 1 || getOrganizationScore(text) > 1)
  );
}

/** An indented paragraph is a bullet whose marker is a graphic, unless it is a dated role or a citation. */
function isIndentedHeader(paragraph: Paragraph, shape: SectionShape): boolean {
  const { text } = paragraph;
  if (shape.type === 'publications') return / [|·•] /.test(text) || !isProse(text);
  if (!hasHeaderDate(text)) return false;
  return (
    /\t| [|·•] /.test(text) || (getTitleScore(text) > 0 && findDateRange(text)?.isRange === true)
  );
}

/** True for a line such as "Technologies: Go, Redis". "Acme: Engineer" names an entry instead. */
function isLabeledDescription(paragraph: Paragraph, shape: SectionShape): boolean {
  const { text } = paragraph;
  if (!LABEL_PATTERN.test(text)) return EUROPASS_LABEL_PATTERN.test(text);
  if (text.endsWith(':') || DESCRIPTION_LABEL_PATTERN.test(text)) return true;
  const namesEntry = getTitleScore(text) + getDegreeScore(text) > 0 && !isProse(text);
  return (
    !namesEntry &&
    (hasReversibleNames(shape.type) ||
      (shape.leadStyle !== null && !hasLeadStyle(paragraph, shape)))
  );
}

/** Whether `paragraph` may name an entry. Otherwise it describes the entry above it. */
export function isHeaderParagraph(
  paragraph: Paragraph,
  shape: SectionShape,
  isFirst: boolean,
): boolean {
  const { text, left, size } = paragraph;
  const { type } = shape;
  if (text.length > MAX_HEADER_LENGTH && type !== 'publications') return false;
  if (paragraph.isListItem) return isListedEntry(paragraph, shape);
  if (FIELD_LABEL_PATTERN.test(text) || isDateText(text)) return true;

  const indent = left - shape.headerLeft;
  const isIndented = !shape.isList && indent > INDENT_TOLERANCE && indent < size * MAX_LIST_INDENT;
  if (isIndented) return isIndentedHeader(paragraph, shape);
  if (hasHeaderDate(text) || startsWithDetail(text, type)) return true;
  if (type === 'education' && /^(?:major|minor)\b/i.test(text)) return true;
  if (!isFirst && isLabeledDescription(paragraph, shape)) return false;
  if (hasLeadStyle(paragraph, shape)) return true;
  if (isFirst && !hasPositions(type) && type !== 'custom') return true;

  // Titles of papers and awards read like sentences, so in plain text only a full stop marks a description.
  const isPlainText = shape.leadStyle === null && !shape.isList;
  if (isPlainText && type === 'publications') return true;
  if (isPlainText && (type === 'certifications' || type === 'awards')) return !text.endsWith('.');
  return !isProse(text.split(/\t| [|·•] /)[0] ?? '');
}
