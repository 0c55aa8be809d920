import { CREDENTIAL_NAMES } from '@/data/parsing/entryWords';
import type { DetailSectionType } from '@/types/resume.types';

import { findDateRange, isDateText } from '../findDateRange';
import { isRegion } from '../locations';
import { listMatches, splitOutsideBrackets, trimSeparators } from '../textShape';
import { getDegreeScore, getOrganizationScore, getTitleScore } from './fieldScores';
import { MAX_HEADER_LENGTH, isProse } from './isProse';
import { hasPositions } from './sectionShape';

/** The end of a date and the separator after it. */
const DATE_END_PATTERN =
  /(?:\d{4}|[–—-] ?\d\d|present|current|now)\)?(?:[;,](?: and)? | (?:[|/·•&→]|and) )/gi;
const TWO_YEARS_PATTERN = /\d{4}\D.*\d{4}/;
const ITEM_SEPARATOR_PATTERN = /[;,](?: and)? | (?:[|/·•&–—-]|and) |\t/g;
/** Words that lead a further date of the same licence. */
const VALIDITY_PATTERN =
  /^(?:exp|valid|renew|recertif|issued|since|active|inactive|current|through|until)/i;
const LICENSE_PREFIX_PATTERN =
  /^(?:admitted|licensed|registered)(?: to practi[cs]e(?: law)?)?(?: in| to| before|:) /i;
const CREDENTIAL_PATTERN = new RegExp(
  `(?:^|[ (])(?:${CREDENTIAL_NAMES.trim().split(/,\s+/).join('|').replace(/\+/g, '\\+')})(?![\\w+])`,
);
const COURT_PATTERN = /\bcourts?\b|\bcircuit\b|\bbar\b|^district of |^(?:[A-Z]\.){3,4}$/i;
const EARLIER_LABEL_PATTERN =
  /^(?:earl(?:y|ier)|previous(?:ly)?|prior|past|formerly|additional|other)(?: (?:work|career|employment|experience|roles?|positions?|jobs?)){0,2}(?::| [–—-])\s/i;
const CAPITALIZED_PATTERN = /^\p{Lu}/u;
const SEPARATE_DATE_PATTERN = /(?:\)|[,:–—-] (?:\p{L}+\.? )?[\d/]{4,7})$/u;

function removeDate(text: string): string {
  const date = findDateRange(text);
  return date ? trimSeparators(text.slice(0, date.start) + text.slice(date.end)) : text;
}

function isJob(name: string): boolean {
  return getTitleScore(name) > 0 && !isProse(name);
}

function namesEntry(name: string, type: DetailSectionType): boolean {
  if (hasPositions(type)) return isJob(name);
  if (type === 'education') return getDegreeScore(name) > 2 && !/^(?:major|minor)/i.test(name);
  return CAPITALIZED_PATTERN.test(name) && !VALIDITY_PATTERN.test(name) && !isProse(name);
}

function splitAfterDates(text: string): string[] {
  const ends = listMatches(text, DATE_END_PATTERN).map((match) => match.index + match[0].length);
  return [0, ...ends].map((start, index) =>
    trimSeparators(text.slice(start, ends[index]).replace(/ (?:and|[&→]) $/, '')),
  );
}

/** True unless a year could be part of a name, as in "Innovation Award 2019 | Acme | 2020". */
function endsWithSeparateDate(text: string): boolean {
  return SEPARATE_DATE_PATTERN.test(text);
}

/** Splits "Lead (2019–2022); Analyst (2016–2019), Acme". Text after the last date is added to each item. */
function splitDatedItems(text: string, type: DetailSectionType): string[] | null {
  if (!TWO_YEARS_PATTERN.test(text)) return null;
  const areEntries = (items: readonly string[]): boolean =>
    items.length > 1 &&
    items.every((item) => findDateRange(item) && namesEntry(removeDate(item), type));
  const items = splitAfterDates(text);
  const suffix = findDateRange(items[items.length - 1] ?? '') ? undefined : items.pop();
  if (areEntries(items) && (hasPositions(type) || items.every(endsWithSeparateDate)))
    return suffix ? items.map((item) => `${item}\t${suffix}`) : items;
  const semicolonItems = text.includes(';') ? splitOutsideBrackets(text, /;/g) : [];
  return areEntries(semicolonItems) ? semicolonItems : null;
}

function isIssuer(item: string): boolean {
  return (
    getOrganizationScore(item) > 0 ||
    /^(?:(?:\w+ )?Red Cross|AHA|FINRA|PMI|CompTIA|Cisco)$/.test(item)
  );
}

function isLicense(item: string): boolean {
  return CREDENTIAL_PATTERN.test(item) && !isIssuer(item);
}

function isJurisdiction(item: string): boolean {
  const name = item.replace(/ \([^()]*\)$/, '');
  return isRegion(name) || COURT_PATTERN.test(name);
}

/** Splits "BLS, ACLS, PALS" and "Ohio and Texas". An issuer or a date after the list is added to each item. */
function splitLicenseNames(text: string): string[] | null {
  const items = splitOutsideBrackets(text, ITEM_SEPARATOR_PATTERN);
  if (items.length < 2) return null;
  if (items.every(isJurisdiction)) {
    const regionCount = new Set(items.filter((item) => !COURT_PATTERN.test(item))).size;
    if (text.includes(';')) return splitOutsideBrackets(text, /;/g);
    return regionCount > 1 ? items : null;
  }
  const suffixIndex = items.findIndex(
    (item) => isDateText(item) || VALIDITY_PATTERN.test(item) || isIssuer(item),
  );
  const names = suffixIndex < 0 ? items : items.slice(0, suffixIndex);
  const suffix = suffixIndex < 0 ? [] : items.slice(suffixIndex);
  // "First Aid and CPR" is one certificate.
  if (/^ (?:and|&) /.test(text.slice(names[0]?.length))) return null;
  const licenseCount = names.filter(isLicense).length;
  if (licenseCount < 2 || licenseCount <= names.length / 2 || suffix.some(isLicense)) return null;
  return names.map((name) => [name, ...suffix].join('\t'));
}

function splitLicenses(text: string): string[] | null {
  const prefix = LICENSE_PREFIX_PATTERN.exec(text)?.[0] ?? '';
  const list = prefix ? text.slice(prefix.length).replace(/(\w\w|\))\.$/, '$1') : text;
  const items = splitLicenseNames(list) ?? splitDatedItems(list, 'certifications');
  return items && items.map((item) => prefix + item);
}

/** The header text of each entry in a line that lists several. Null for any other line. */
export function splitEntryList(text: string, type: DetailSectionType): string[] | null {
  if (text.length > MAX_HEADER_LENGTH) return null;
  if (type === 'certifications') return splitLicenses(text);
  const mayListEntries = hasPositions(type) || type === 'education' || type === 'awards';
  return mayListEntries ? splitDatedItems(text, type) : null;
}

/** The header text of each job in a line such as "Earlier: Clerk, Acme (2010–2012)". Null for any other line. */
export function splitEarlierJobs(text: string): string[] | null {
  const label = EARLIER_LABEL_PATTERN.exec(text)?.[0];
  if (!label || text.length > MAX_HEADER_LENGTH * 2) return null;
  const list = text.slice(label.length).replace(/(\w{4}|\))\.$/, '$1');
  const items = splitDatedItems(list, 'experience') ?? splitOutsideBrackets(list, /;/g);
  return items.length > 0 && items.map(removeDate).every(isJob) ? items : null;
}
