import { CITY_NAMES, REGION_CODES, REGION_NAMES } from '@/data/parsing/placeNames';
import { createWordSet } from '@/utils/createWordSet';

import { getOrganizationScore, getTitleScore } from './entries/fieldScores';
import { memoizeByText } from './memoizeByText';
import { createFoldedWordSet, listWords, splitAtWhitespace } from './textShape';

const MAX_LOCATION_LENGTH = 60;
const MAX_LOCATION_PART_COUNT = 3;
const MAX_CITY_WORD_COUNT = 4;
const WORK_MODE_PATTERN = /^(?:fully )?(?:remote|hybrid|on-?site|online|virtual|worldwide)$/i;
const WORK_MODE_SUFFIX_PATTERN = / ?[(/](?: ?remote|hybrid|on-?site)\)?$/i;
const POSTCODE_PATTERN = /(?:^| )(?:\d{4,6}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d]?)$/;
const TOWN_NAME_PATTERN = /^\p{Lu}[\p{L} .,'’-]*$/u;
const STREET_PATTERN =
  /^\d{1,5}[a-z]?,? \p{Lu}|\b(?:street|road|avenue|lane|apt|flat|suite)\b|(?:straße|strasse|str\.) \d/iu;

function createNameSet(names: string): ReadonlySet<string> {
  return new Set(names.split(',').map((name) => listWords(name).join(' ')));
}

const CODES = createWordSet(REGION_CODES);
const REGIONS = createNameSet(REGION_NAMES);
const CITIES = createNameSet(CITY_NAMES);

const LAST_WORDS = createFoldedWordSet(
  `${REGION_CODES} ${REGION_NAMES} ${CITY_NAMES} remote hybrid site onsite online virtual worldwide`,
);

function isRegionCode(text: string): boolean {
  return CODES.has(text.replace(POSTCODE_PATTERN, '').replace(/\./g, ''));
}

export const isRegion = memoizeByText((text): boolean => {
  return isRegionCode(text) || REGIONS.has(listWords(text.replace(POSTCODE_PATTERN, '')).join(' '));
});

function isKnownCity(text: string): boolean {
  const name = text.replace(POSTCODE_PATTERN, '').replace(/^(?:\d{4,5}|Greater) | Area$/g, '');
  return CITIES.has(listWords(name).join(' ')) || CITIES.has(listWords(text).join(' '));
}

/** A quick test that spares most text the full one: every location ends in a known word or a postcode. */
function mayEndLocation(text: string): boolean {
  const words = listWords(text);
  return LAST_WORDS.has(words[words.length - 1] ?? '') || /[\d.)]$|\d[A-Z]{2}$|\.[A-Z]$/.test(text);
}

/** True for a few capitalised words that name neither a job nor an organisation. */
export function hasTownNameShape(text: string): boolean {
  return (
    TOWN_NAME_PATTERN.test(text) &&
    !text.includes(' - ') &&
    splitAtWhitespace(text).length <= MAX_CITY_WORD_COUNT &&
    getTitleScore(text) <= 0 &&
    getOrganizationScore(
      text.replace(/ City\b|^(?:College|University) (?=Station|Park|Heights|Place)/, ''),
    ) <= 0
  );
}

/**
 * How many of the last comma-separated `parts` form a location, such as 2 for
 * ["Acme", "Austin", "TX"]. An unknown town is recognised by the region after it.
 */
export function countLocationParts(parts: readonly string[]): number {
  const lastPart = parts[parts.length - 1] ?? '';
  if (!mayEndLocation(lastPart)) return 0;
  const names = parts
    .slice(-MAX_LOCATION_PART_COUNT)
    .map((part) => part.replace(WORK_MODE_SUFFIX_PATTERN, '').replace(/\.$/, ''));
  const getName = (count: number): string => names[names.length - 1 - count] ?? '';
  if (WORK_MODE_PATTERN.test(getName(0)) || /^Remote \(/.test(getName(0))) return 1;

  let count = 0;
  while (count < 2 && isRegion(getName(count))) count += 1;
  const city = getName(count);
  if (isKnownCity(city) || WORK_MODE_PATTERN.test(city)) return count + 1;
  // In "New York, NY" the second region is the city.
  const hasCity = count === 2 && !isRegionCode(getName(1)) && isRegionCode(getName(0));
  if (count > 0 && !hasCity && hasTownNameShape(city)) return count + 1;
  // "Austin TX" and "Brunswick VIC 3056" have no comma.
  const [, town = '', code = '', postcode] =
    /^(.{2,30}) ([A-Z]{2,3})( \d{4,5})?$/.exec(getName(0)) ?? [];
  if (
    count === 0 &&
    isRegionCode(code) &&
    (isKnownCity(town) || (postcode && hasTownNameShape(town)))
  )
    return 1;
  // A lone code, such as "MA" or "MD", is as likely to be a degree.
  return count === 1 && /^[A-Z]{2}$/.test(getName(0)) && !/^U[KS]$/.test(getName(0)) ? 0 : count;
}

export const isLocation = memoizeByText((text): boolean => {
  if (text.length > MAX_LOCATION_LENGTH) return false;
  const parts = text.split(',').map((part) => part.trim());
  return countLocationParts(parts) === parts.length;
});

/** True for a location, or a postal address that has a house number or a postcode. */
export function isAddress(text: string): boolean {
  const parts = text
    .replace(/ \(([^()]+)\)$/, ', $1')
    .split(',')
    .map((part) => part.trim());
  const locationPartCount = countLocationParts(parts);
  if (locationPartCount === parts.length) return true;
  if (splitAtWhitespace(text).length > 12) return false;
  const hasStreet = STREET_PATTERN.test(text) && /\d/.test(text) && !/\byears?\b/i.test(text);
  const hasPostcodeAndCity = parts.some((part) => /^\d{4,5} /.test(part) && isKnownCity(part));
  return (
    hasStreet ||
    hasPostcodeAndCity ||
    (parts.length > 1 &&
      (POSTCODE_PATTERN.test(text) || (locationPartCount > 0 && parts.every(hasTownNameShape))))
  );
}
