import { findDateRange } from './findDateRange';

const EMAIL_PATTERN = /[\p{L}\d][\p{L}\d._%+'-]{0,63}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5}/u;
/** Also accepts letters that OCR or a typist put for digits, so that the number is kept for review. */
const PHONE_PATTERN = /(?:\(?\+ ?)?\(?\d[\dOXx() ./–-]{5,24}[\dXx](?: ?ext\.? ?\d{1,5})?/g;
const COMMON_DOMAINS =
  'com|org|net|io|dev|me|co|edu|gov|app|ai|info|xyz|tech|site|design|art|studio|page|blog|games|example|online|us|uk|ca|au|de|fr|es|it|nl|in|eu|ch|se|pl|br|ee|ly|gg|tv';
const URL_PATTERN = new RegExp(
  `(?:https?://|www\\.)[^\\s|,;<>()]+|\\b(?:[a-z\\d][a-z\\d-]{0,62}\\.){1,4}(?:(?:${COMMON_DOMAINS})\\b(?:/[^\\s|,;<>()]*)?|[a-z]{2,10}/[^\\s|,;<>()]+)`,
  'i',
);
/** Product names with the shape of a domain. */
const PRODUCT_NAME_PATTERN = /^(?:(?:asp|vb|ado)\.net|socket\.io|[bm]\.(?:tech|com)|\w+\.js\/)/i;
const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 17;

export function findEmail(text: string): string | undefined {
  return text.includes('@') ? EMAIL_PATTERN.exec(text)?.[0] : undefined;
}

/** Finds text with the shape of a phone number. It need not be a valid number. */
export function findPhone(text: string): string | undefined {
  return text.match(PHONE_PATTERN)?.find((candidate) => {
    const digitCount = candidate.replace(/[^\dXx]/g, '').length;
    if (digitCount < MIN_PHONE_DIGIT_COUNT || digitCount > MAX_PHONE_DIGIT_COUNT) return false;
    const date = findDateRange(candidate);
    const isDate = date !== null && date.end - date.start >= candidate.length - 1;
    const isPostcode = /^\d{5}-\d{4}$/.test(candidate);
    return !isDate && !isPostcode;
  });
}

/** Finds a web address. The domain of an email address is not one. */
export function findUrl(text: string): string | undefined {
  if (!text.includes('.')) return undefined;
  const url = URL_PATTERN.exec(text.replace(findEmail(text) ?? '', ' '))?.[0].replace(/\.$/, '');
  return url && !PRODUCT_NAME_PATTERN.test(url) ? url : undefined;
}

export function containsContactDetail(text: string): boolean {
  return Boolean(findEmail(text) ?? findPhone(text));
}
