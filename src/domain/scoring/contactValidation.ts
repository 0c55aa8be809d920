const EMAIL_PATTERN = /^[^\s@.,;:<>]+(?:\.[^\s@.,;:<>]+)*@(?:[^\s@.,;:<>]+\.)+[^\s@.,;:<>\d]{2,}$/;

/** The shortest local number, and the E.164 maximum. */
const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_DIGIT_COUNT = 15;
/** A number with separators, then an optional extension or label: "ext. 12", "(mobile)". */
const PHONE_PATTERN =
  /^(\(?\+?[\d(][\d\s()./\u00B7\u2010-\u2015\u2212-]*)(?:(?:ext\.?|x|#) ?\d{1,6}|[a-z]+\))?$/i;
/** Phones add these invisible characters to a number that is copied from a contact card. */
const DIRECTION_MARK_PATTERN = /[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
/** Separates two numbers in one field. A slash without spaces is part of a German number. */
const PHONE_LIST_SEPARATOR_PATTERN = /[,;|]| \/ | or /;

export function isValidEmail(email: string): boolean {
  return EMAIL_PATTERN.test(email.trim());
}

function isSinglePhoneNumber(text: string): boolean {
  const digitCount = PHONE_PATTERN.exec(text.trim())?.[1]?.match(/\d/g)?.length ?? 0;
  return digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

/** Accepts the national and international notations of any country. */
export function isValidPhone(phone: string): boolean {
  const text = phone.replace(DIRECTION_MARK_PATTERN, '');
  return [text, ...text.split(PHONE_LIST_SEPARATOR_PATTERN)].some(isSinglePhoneNumber);
}
