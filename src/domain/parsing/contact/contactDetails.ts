import type { Contact } from '@/types/resume.types';

import { containsContactDetail, findEmail, findPhone, findUrl } from '../contactPatterns';
import { containsLetterOrDigit, trimSeparators } from '../textShape';

const LABEL_WORDS =
  'e-?mail(?: address| id)?|mail|(?:tele)?phone(?: number| no)?|ph|tel|mobile(?: number| no)?|mob|cell|home|contact(?: number| no)?|address|location|linkedin|github|gitlab|twitter|web(?:site)?|portfolio|blog|url|[emptwahc]';
const LABEL_PATTERN = new RegExp(`^\\(?(?:${LABEL_WORDS})\\.?\\)?$`, 'i');
/** A labelled number that is not a phone number, although it has as many digits. */
const REGISTRATION_PATTERN =
  /^(?:gmc|nmc|hcpc|gdc|npi|ahpra|pin|licen[cs]e|registration|passport|bar|student|id)\b[^\d:]{0,20}:? ?#?[\w -]+$/i;
const MAX_ITEM_LENGTH = 600;
const ADDRESS_PART_PATTERN = /^[\p{Ll}\d@./_-]\S*(?: \(\w+\))?$/u;
const DOMAIN_END_PATTERN = /^(?:\p{Ll}{1,2}|\.\p{Ll}[\p{Ll}.]*)$/u;

/** Equal for two spellings of one address, such as with and without the scheme or percent-encoding. */
export function getLinkKey(url: string): string {
  return url.toLowerCase().replace(/^https?:\/\/|www\.|\/$|%[\da-f]{2}|[^!-~]/g, '');
}

/** Moves the email, phone and links of `item` into `contact`. Returns the other text, without labels. */
export function takeContactDetails(item: string, contact: Contact): string[] {
  if (item.length > MAX_ITEM_LENGTH) return [item];
  const email = findEmail(item);
  const url = email ? undefined : findUrl(item);
  const detail = email ?? url ?? (REGISTRATION_PATTERN.test(item) ? undefined : findPhone(item));
  if (!detail) {
    const text = trimSeparators(item);
    return containsLetterOrDigit(text) && !LABEL_PATTERN.test(text) ? [text] : [];
  }
  const start = item.indexOf(detail);
  const textsBefore = takeContactDetails(item.slice(0, start).replace(/mailto:$/, ''), contact);
  const field = email ? 'email' : 'phone';
  if (url) contact.links.push(url);
  else contact[field] ||= detail;
  const isSurplus = !url && contact[field] !== detail;
  return [
    ...textsBefore,
    ...(isSurplus ? [detail] : []),
    ...takeContactDetails(item.slice(start + detail.length), contact),
  ];
}

/** Adds the targets of hyperlinks whose text, such as "LinkedIn", does not spell them out. */
export function addLinkTargets(contact: Contact, targets: readonly string[]): void {
  for (const target of new Set(targets)) {
    const isListed = contact.links.some((link) => getLinkKey(target).startsWith(getLinkKey(link)));
    if (/^mailto:/i.test(target)) contact.email ||= findEmail(target) ?? '';
    else if (/^tel:/i.test(target)) contact.phone ||= target.slice('tel:'.length);
    else if (/^https?:/i.test(target) && !isListed) contact.links.push(target);
  }
}

function continuesAddress(lastWord: string, text: string): boolean {
  if (!ADDRESS_PART_PATTERN.test(text)) return false;
  if (findEmail(lastWord))
    return DOMAIN_END_PATTERN.test(text) || (/[.-]$/.test(lastWord) && !findEmail(text));
  if (findEmail(lastWord + text) === lastWord + text)
    return /@|[._-]$/.test(lastWord) || text.startsWith('@');
  return (
    lastWord.includes('/') &&
    Boolean(findUrl(lastWord)) &&
    !findUrl(text) &&
    !containsContactDetail(text)
  );
}

/** Joins an email address or a link that wrapped in a narrow column. */
export function joinWrappedAddresses(texts: readonly string[]): string[] {
  const joined: string[] = [];
  for (const text of texts) {
    const lastWord = joined[joined.length - 1]?.slice(-100).split(/\s/).pop() ?? '';
    joined.push(continuesAddress(lastWord, text) ? `${joined.pop() ?? ''}${text}` : text);
  }
  return joined;
}
