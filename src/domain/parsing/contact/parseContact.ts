import type { Contact } from '@/types/resume.types';

import { classifyHeading } from '../classifyHeading';
import { containsContactDetail, findEmail, findUrl } from '../contactPatterns';
import { type DocumentLine, type Paragraph, getLineText } from '../documentLine';
import { getOrganizationScore, getTitleScore } from '../entries/fieldScores';
import { isProse } from '../entries/isProse';
import { isPageLabel } from '../lines/isPageLabel';
import { joinWrappedLines } from '../lines/joinWrappedLines';
import type { WrapStyle } from '../lines/wrapStyle';
import { hasTownNameShape, isAddress } from '../locations';
import { collapseSpaces, splitAtWhitespace } from '../textShape';
import {
  addLinkTargets,
  getLinkKey,
  joinWrappedAddresses,
  takeContactDetails,
} from './contactDetails';
import { findName } from './findName';

export interface ParsedHeader {
  contact: Contact;
  headline: string;
  /** Sentences above the first heading. */
  summary: string[];
  unassignedTexts: string[];
  isNameDoubtful: boolean;
}

/** A line of the header, and its items that no field has taken. */
interface HeaderLine {
  text: string;
  items: string[];
  /** No field has taken anything from the line. */
  isIntact: boolean;
}

const ITEM_SEPARATOR_PATTERN =
  /\t|[|•·∙⋅◦▪●◆♦◇❖⋄]|\s[,/~]\s|[\u2600-\u27bf\u{1f300}-\u{1faff}]\ufe0f?/u;
const LOCATION_LABEL_PATTERN = /^(?:(?:address|location|city|a):|based in) ?/i;
const CREDENTIALS_PATTERN = /^[A-Z][A-Za-z.-]{1,6}(?:, [A-Z][A-Za-z.-]{1,6})*$/;
const PERSONAL_DETAIL_PATTERN =
  /\b(?:sex|gender|male|female|nationality|citizen|single|married|details)\b/i;
const MAX_HEADLINE_WORD_COUNT = 16;
const MIN_SUMMARY_WORD_COUNT = 10;
const MAX_CONTACT_WORD_COUNT = 20;

function isSummaryText({ text }: Paragraph): boolean {
  const wordCount = splitAtWhitespace(text).length;
  if (findEmail(text) && wordCount <= MAX_CONTACT_WORD_COUNT) return false;
  return (
    isProse(text.split(/ [|•·] /)[0] ?? '') &&
    (wordCount >= MIN_SUMMARY_WORD_COUNT || text.endsWith('.'))
  );
}

/** A wrapped headline is one text. Contact details that fill a narrow column only look wrapped. */
function listLineTexts({ text, sourceTexts }: Paragraph): string[] {
  const hasDetails = sourceTexts.some(
    (lineText) =>
      lineText.includes('@') ||
      containsContactDetail(lineText) ||
      findUrl(lineText) ||
      isAddress(lineText),
  );
  return hasDetails ? sourceTexts : [text];
}

/** Fills `contact` from one line, and collects the parts of its address in `locations`. */
function readHeaderLine(text: string, contact: Contact, locations: Set<string>): HeaderLine {
  const allItems = text.split(ITEM_SEPARATOR_PATTERN).map((item) => item.trim());
  const items = allItems
    .flatMap((item) => takeContactDetails(item, contact))
    .filter((item) => {
      const isLocationItem = LOCATION_LABEL_PATTERN.test(item) || isAddress(item);
      if (isLocationItem)
        locations.add(item.replace(LOCATION_LABEL_PATTERN, '').replace(/ \((?:home|work)\)$/i, ''));
      return (
        !isLocationItem && !isPageLabel(item) && item.toLowerCase() !== contact.name.toLowerCase()
      );
    });
  return { text, items, isIntact: items.join() === allItems.join() };
}

function isHeadline({ items, isIntact }: HeaderLine, index: number): boolean {
  const text = items.join(' ');
  if (
    !text ||
    splitAtWhitespace(text).length > MAX_HEADLINE_WORD_COUNT ||
    /:|^@/.test(text) ||
    classifyHeading(text)?.isExact
  )
    return false;
  return (
    (index === 0 && isIntact) ||
    items.some((item) => getTitleScore(item) > getOrganizationScore(item))
  );
}

/** The headline, followed by the letters after the name, such as "RN, BSN", when there are both. */
function listHeadlineLines(lines: readonly HeaderLine[]): HeaderLine[] {
  const [first, second] = lines.filter(isHeadline);
  if (first && second && CREDENTIALS_PATTERN.test(first.text)) return [second, first];
  return first ? [first] : [];
}

/** Reads the text above the first heading, and the lines under a heading such as "Contact". */
export function parseContact(
  documentLines: readonly DocumentLine[],
  wrapStyle: WrapStyle,
): ParsedHeader {
  const name = findName(documentLines.filter((line) => !isPageLabel(getLineText(line))));
  const contact: Contact = { name: name.text, email: '', phone: '', location: '', links: [] };
  const paragraphs = joinWrappedLines(name.remainingLines, wrapStyle);
  const summaryParagraphs = new Set(paragraphs.filter(isSummaryText));
  const locations = new Set<string>();
  const lines = joinWrappedAddresses(
    paragraphs.filter((paragraph) => !summaryParagraphs.has(paragraph)).flatMap(listLineTexts),
  ).map((text) => readHeaderLine(text, contact, locations));
  contact.links = [...new Set(contact.links)];
  addLinkTargets(
    contact,
    documentLines.flatMap((line) => line.links),
  );

  const headlineLines = listHeadlineLines(lines);
  const linkKeys = contact.links.map(getLinkKey).join(' ');
  const unassignedTexts = lines
    .flatMap((line) => (headlineLines.includes(line) ? [] : line.items))
    .filter((item) => !linkKeys.includes(item.toLowerCase().replace(/^@/, '')));
  const unknownTown =
    locations.size === 0
      ? unassignedTexts.find(
          (item) => hasTownNameShape(item) && !PERSONAL_DETAIL_PATTERN.test(item),
        )
      : undefined;
  contact.location = unknownTown ?? [...locations].join(', ');
  return {
    contact,
    headline: headlineLines
      .map(({ isIntact, text, items }) => (isIntact ? collapseSpaces(text) : items.join(' | ')))
      .join(' | '),
    summary: [...summaryParagraphs].map(({ text }) => collapseSpaces(text)),
    unassignedTexts: unassignedTexts.filter((item) => item !== unknownTown),
    isNameDoubtful: name.isDoubtful,
  };
}
