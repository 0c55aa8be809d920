const MIN_PHONE_DIGIT_COUNT = 5;

/** Returns an http or https URL, or null when `text` has another scheme or is not an address. */
export function getWebHref(text: string): string | null {
  if (/\s/.test(text)) return null;
  if (/^https?:\/\/[^/]/i.test(text)) return text;
  const isBareAddress = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#]|$)/u.test(text);
  return isBareAddress ? `https://${text}` : null;
}

export function getEmailHref(text: string): string | null {
  return /^[^\s@?#%:]+@[^\s@?#%:]+$/.test(text) ? `mailto:${text}` : null;
}

/** Omits a trunk prefix written as "(0)" and any text after the number, such as an extension. */
export function getPhoneHref(text: string): string | null {
  const phoneNumber = /[+\d][\d\s()./\u2010-\u2015-]*/.exec(text)?.[0] ?? '';
  const dialString = phoneNumber.replace('(0)', '').replace(/[^+\d]/g, '');
  return dialString.length >= MIN_PHONE_DIGIT_COUNT ? `tel:${dialString}` : null;
}
