import type { Contact } from '@/types/resume.types';

import { classifyHeading } from './classifyHeading';
import { findEmail, findPhone, findUrl } from './contactPatterns';
import { type DocumentLine, getLineText } from './documentLine';
import { getOrganizationScore, getTitleScore } from './entries/fieldScores';
import { isProse } from './entries/isProse';
import { findName } from './findName';
import { isPageLabel } from './lines/isPageLabel';
import { type WrapStyle, joinWrappedLines } from './lines/joinWrappedLines';
import { hasPlaceNameShape, isAddress, isLocation } from './locations';
import { collapseSpaces, splitAtSpaces, trimSeparators } from './textShape';

export interface ParsedHeader {
  contact: Contact;
  headline: string;
  /** Sentences above the first heading. */
  summary: string[];
  leftovers: string[];
  isNameDoubtful: boolean;
}

const ITEM_SEPARATOR_PATTERN =
  /\t|[|•·∙⋅◦▪●◆♦◇❖⋄]|\s,\s|\s\/\s|[\u2600-\u27bf\u{1f300}-\u{1faff}]\ufe0f?/u;
const LABEL_WORDS =
  'e-?mail(?: address| id)?|mail|(?:tele)?phone(?: number| no)?|tel|mobile(?: number| no)?|mob|cell|home|contact(?: number| no)?|address|location|linkedin|github|gitlab|twitter|web(?:site)?|portfolio|blog|url';
const LABEL_ONLY_PATTERN = new RegExp(`^\\(?(?:${LABEL_WORDS}|[emptwahc])[.:)]?$`, 'i');
const LABEL_PREFIX_PATTERN = new RegExp(`^(?:${LABEL_WORDS}|[emptwa])\\.?: ?`, 'i');
const LOCATION_LABEL_PATTERN = /^(?:address|location|based in|city):? /i;
const MAX_HEADLINE_WORD_COUNT = 14;

function getLinkKey(url: string): string {
  return url.toLowerCase().replace(/^https?:\/\/|www\.|\/$/g, '');
}

/** Moves the email, phone and links of `item` into `contact`, and returns the other text. */
function takeContactDetails(item: string, contact: Contact): string[] {
  const remainders = [item];
  const unplaced: string[] = [];
  for (let text = remainders.pop(); text !== undefined; text = remainders.pop()) {
    const email = findEmail(text);
    const url = email ? undefined : findUrl(text);
    const detail = email ?? url ?? findPhone(text);
    if (!detail) {
      unplaced.push(trimSeparators(text));
      continue;
    }
    const field = email ? 'email' : 'phone';
    if (url) contact.links.push(url);
    else if (!contact[field]) contact[field] = detail;
    else if (contact[field] !== detail) unplaced.push(detail);
    const start = text.indexOf(detail);
    remainders.push(
      text.slice(start + detail.length),
      text.slice(0, start).replace(/mailto:$/, ''),
    );
  }
  return unplaced.filter((text) => /[\p{L}\d]/u.test(text) && !LABEL_ONLY_PATTERN.test(text));
}

function addLinkTargets(contact: Contact, targets: readonly string[]): void {
  for (const target of targets) {
    if (/^mailto:/i.test(target)) contact.email ||= findEmail(target) ?? '';
    else if (/^tel:/i.test(target)) contact.phone ||= target.slice('tel:'.length);
    else if (
      /^https?:/i.test(target) &&
      !contact.links.some((link) => getLinkKey(target).startsWith(getLinkKey(link)))
    )
      contact.links.push(target);
  }
}

/** Joins an address or a link that wrapped in a narrow column. */
function joinBrokenAddresses(texts: readonly string[]): string[] {
  const joined: string[] = [];
  for (const text of texts) {
    const lastWord = joined[joined.length - 1]?.slice(-100).split(/\s/).pop() ?? '';
    const isOneWord = /^[\p{Ll}\d@./_-][^\s]*$/u.test(text);
    const isBroken =
      (isOneWord &&
        !findEmail(lastWord) &&
        findEmail(lastWord + text) === lastWord + text &&
        (lastWord.includes('@') || text.startsWith('@') || /[._-]$/.test(lastWord))) ||
      (isOneWord && /^\p{Ll}{1,2}$/u.test(text) && Boolean(findEmail(lastWord))) ||
      (isOneWord &&
        Boolean(findUrl(lastWord)) &&
        !findUrl(text) &&
        !findEmail(text) &&
        !findPhone(text) &&
        (/[/-]$/.test(lastWord) || lastWord.includes('/')));
    joined.push(isBroken ? `${joined.pop() ?? ''}${text}` : text);
  }
  return joined;
}

function isSummaryText(text: string): boolean {
  const wordCount = splitAtSpaces(text).length;
  return (
    isProse(text.replace(/ [|•·] .*/, '')) &&
    (wordCount > 9 || text.endsWith('.')) &&
    !(findEmail(text) && wordCount < 20)
  );
}

/** Reads the text above the first heading, and the lines under a heading such as "Contact". */
export function parseContact(
  headerLines: readonly DocumentLine[],
  contactLines: readonly DocumentLine[],
  wrapStyle: WrapStyle,
): ParsedHeader {
  const contact: Contact = { name: '', email: '', phone: '', location: '', links: [] };
  const allLines = [...headerLines, ...contactLines].filter(
    (line) => !isPageLabel(getLineText(line)),
  );
  const name = findName(allLines);
  contact.name = name.text;

  const summary: string[] = [];
  const texts = joinWrappedLines(name.remainingLines, wrapStyle).flatMap((paragraph) => {
    if (isSummaryText(paragraph.text)) summary.push(collapseSpaces(paragraph.text));
    return isSummaryText(paragraph.text) ? [] : paragraph.sourceTexts;
  });
  const itemsByLine = joinBrokenAddresses(texts).map((text) =>
    text.split(ITEM_SEPARATOR_PATTERN).flatMap((item) => takeContactDetails(item.trim(), contact)),
  );
  addLinkTargets(
    contact,
    allLines.flatMap((line) => line.links),
  );

  const locations: string[] = [];
  const otherLines = itemsByLine.map((items) =>
    items.filter((item) => {
      const text = item.replace(LOCATION_LABEL_PATTERN, '').replace(LABEL_PREFIX_PATTERN, '');
      const isPlace = LOCATION_LABEL_PATTERN.test(item) || isAddress(text);
      if (isPlace) locations.push(text);
      const isLinkText = contact.links.some((link) =>
        getLinkKey(link).includes(text.toLowerCase().replace(/^@/, '')),
      );
      return !isPlace && !isLinkText && text.toLowerCase() !== contact.name.toLowerCase();
    }),
  );
  const isHeadline = (items: readonly string[], index: number): boolean => {
    const text = items.join(' ');
    const isAlone = items.length === texts[index]?.split(ITEM_SEPARATOR_PATTERN).length;
    return (
      items.length > 0 &&
      splitAtSpaces(text).length <= MAX_HEADLINE_WORD_COUNT &&
      !/:|^@/.test(text) &&
      !classifyHeading(text)?.isExact &&
      (getTitleScore(text) > getOrganizationScore(text) || (index === 0 && isAlone))
    );
  };
  const headlineIndex = otherLines.findIndex(isHeadline);
  const headlineItems = headlineIndex < 0 ? [] : (otherLines.splice(headlineIndex, 1)[0] ?? []);
  const headlineText = texts[headlineIndex] ?? '';
  const leftovers = otherLines.flat();
  const placeIndex = locations.length === 0 ? leftovers.findIndex(hasPlaceNameShape) : -1;
  if (placeIndex >= 0) locations.push(...leftovers.splice(placeIndex, 1));
  contact.location = [...new Set(locations)].join(
    locations.length > 1 && locations.every(isLocation) ? ' / ' : ', ',
  );
  contact.links = [...new Set(contact.links)];
  const isWholeLine = headlineItems.length === headlineText.split(ITEM_SEPARATOR_PATTERN).length;
  return {
    contact,
    headline: isWholeLine ? collapseSpaces(headlineText) : headlineItems.join(' | '),
    summary,
    leftovers,
    isNameDoubtful: name.isDoubtful,
  };
}
