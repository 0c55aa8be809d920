import { findLeadingVerb } from '@/domain/writing/findLeadingVerb';

const NUMBER_WORD_PATTERN =
  /\b(?:zero|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|(?:dozen|hundred|thousand|million|billion)s?|(?:doubl|tripl|quadrupl|halv)(?:ed|ing)|(?:two|three|four|five|ten)fold|twice|(?:by|in) (?:half|a third|a quarter)|a (?:third|quarter|fifth) of)\b(?![ -](?:sigma|factor|trust|way|dimensional|based)\b|\.js)/i;

/** A percentage or a sum of money, which needs no context. */
const PLAIN_AMOUNT_PATTERN = /\d%|[$€£]\d/;

/** Digits with their separators, then any letters, percent sign or plus sign attached to them. */
const NUMERAL_PATTERN = /(\d+(?:[.,:/]\d+)*)([a-z%+×]*)/gi;
const CONTEXT_LENGTH = 24;

const CURRENCY_PREFIX_PATTERN = /(?:[$€£¥₹₦#]|\b(?:USD|EUR|GBP|CAD|AUD|CHF|INR|AED|Rs\.?)) ?$/;
const UNIT_SUFFIX_PATTERN =
  /^(?:[%+×xX]|(?:[kKmMB]|MM|[bm]n|[KMGTP]B|[kMG]Wh?|ms|s|h|hrs?|min|kg|km|st|nd|rd|th|bps|pp|pts)(?![A-Za-z]))/;
const UNIT_WORD_PATTERN =
  /^ ?(?:[%€£]|(?:percent|per cent|points?|times|thousand|million|billion|(?:second|minute|hour|day|week|month|year)s)\b)/;

/** Plans, tax forms and filings whose names look like amounts. */
const NAMED_NUMERAL_PATTERN =
  /^(?:40[13] ?\(?[kb]\b|501 ?\(?c|(?:10|8)-[kq]\b|24\/7|1:1|360[ -](?:degree|feedback|review))/i;
const YEAR_PATTERN = /^(?:\d\d?[./]){0,2}(?:19[5-9]|20[0-4])\d(?:\/\d+)?$/;
const DATE_PREPOSITION_PATTERN = /\b(?:in|since|until|during|the|year) $/i;
/** "S3", "COVID-19", "v2.1", "802.11ac" */
const ATTACHED_NAME_PATTERN = /(?:[A-Za-z]|[A-Z][A-Za-z]*[-.])$/;
const LABEL_WORD_PATTERN =
  /^(?:version|release|tier|level|phase|stage|grades?|type|series|section|title|year|form)$/i;
const QUANTITY_WORD_PATTERN =
  /^(?:top|over|about|nearly|all|for|with|in|within|from|gpa|nps|csat|i|we|\w+(?:ed|ing))$/i;
/** Joins two versions or years: "Java 8 to 17", "2019–21". */
const RANGE_CONNECTOR_PATTERN = /^(?: (?:to|and|or) | ?[-–→] ?|, )$/;
const PLURAL_NOUN_PATTERN = /^ [a-z]+s\b/;

interface Numeral {
  digits: string;
  suffix: string;
  /** Up to `CONTEXT_LENGTH` characters on each side. */
  before: string;
  after: string;
}

function hasUnit({ suffix, before, after }: Numeral): boolean {
  return (
    CURRENCY_PREFIX_PATTERN.test(before) ||
    (suffix ? UNIT_SUFFIX_PATTERN.test(suffix) : UNIT_WORD_PATTERN.test(after))
  );
}

/** "2000 customers" is the one round amount that falls among plausible years. */
function isYear({ digits, before, after }: Numeral): boolean {
  const isAmount =
    digits === '2000' && /^ [a-z]/.test(after) && !DATE_PREPOSITION_PATTERN.test(before);
  return YEAR_PATTERN.test(digits) && !isAmount;
}

/** True after a product name or a label: "Windows 11", "iOS 17", "tier 2". */
function followsName({ before, after }: Numeral): boolean {
  if (!before.endsWith(' ')) return false;
  const words = before.trim();
  const wordStart = words.lastIndexOf(' ') + 1;
  const word = words.slice(wordStart);
  if (LABEL_WORD_PATTERN.test(word)) return true;
  if (!/[A-Z]/.test(word) || /[,.:;)]$/.test(word) || QUANTITY_WORD_PATTERN.test(word))
    return false;
  // The first word of a sentence has a capital letter whether or not it is a name.
  const isFirstWord = /^$|[ .:;•-] $/.test(words.slice(0, wordStart));
  if (!isFirstWord || /.[A-Z]/.test(word)) return true;
  return !findLeadingVerb(`${word} the`) && !PLURAL_NOUN_PATTERN.test(after);
}

function isQuantity(numeral: Numeral, continuesName: boolean): boolean {
  const { digits, suffix, before, after } = numeral;
  if (CURRENCY_PREFIX_PATTERN.test(before)) return true;
  if (ATTACHED_NAME_PATTERN.test(before) || NAMED_NUMERAL_PATTERN.test(digits + suffix + after)) {
    return false;
  }
  const isOpenEndedVersion = suffix === '+' && followsName(numeral);
  if (hasUnit(numeral)) return !isOpenEndedVersion;
  return !suffix && !continuesName && !isYear(numeral) && !followsName(numeral);
}

/** True when `text` states an amount. Years and the numbers in product names do not count. */
export function containsResultNumber(text: string): boolean {
  if (PLAIN_AMOUNT_PATTERN.test(text)) return true;
  let previousEnd: number | null = null;
  NUMERAL_PATTERN.lastIndex = 0;
  for (let match = NUMERAL_PATTERN.exec(text); match; match = NUMERAL_PATTERN.exec(text)) {
    const [token, digits = '', suffix = ''] = match;
    const end = match.index + token.length;
    const before = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const after = text.slice(end, end + CONTEXT_LENGTH);
    const connector = previousEnd === null ? '' : text.slice(previousEnd, match.index);
    const continuesName =
      RANGE_CONNECTOR_PATTERN.test(connector) && !PLURAL_NOUN_PATTERN.test(after);
    if (isQuantity({ digits, suffix, before, after }, continuesName)) return true;
    previousEnd = end;
  }
  return NUMBER_WORD_PATTERN.test(text);
}
