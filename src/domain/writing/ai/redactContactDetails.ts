import type { Contact } from '@/types/resume.types';

export interface Redaction {
  text: string;
  /** Puts the original details back into a reply that kept their placeholders. */
  restoreDetails: (reply: string) => string;
}

const EMAIL_PATTERN = String.raw`[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63})+`;
const LINK_PATTERN = String.raw`(?:https?://|www\.|\b[a-z\d-]{1,63}\.(?:com|org|io|dev|me)/)\S*[^\s.,;)]`;
/** Nine or more digits, so that a range of years or an amount is not taken for a phone number. */
const PHONE_PATTERN = String.raw`\+?\(?\d(?:[ ().-]{0,2}\d){8,14}`;
const MIN_NAME_PART_LENGTH = 2;

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** In "Maria Okafor, RN, BSN", the letters are qualifications that the model needs to read. */
function removePostNominals(name: string): string {
  return /[a-z]/.test(name) ? name.replace(/, ?(?:[A-Z]{2,5}|Ph\.?D\.?)(?=,|$)/g, '') : name;
}

function createDetailPattern({ name, email, phone, location, links }: Contact): RegExp {
  const bareLinks = links.map((link) =>
    link.replace(/^\s*https?:\/\/(?:www\.)?/i, '').replace(/\/\s*$/, ''),
  );
  const nameParts = removePostNominals(name)
    .split(/[\s,]+/)
    .filter((part) => part.length >= MIN_NAME_PART_LENGTH);
  const literalPatterns = [name, email, phone, location, ...bareLinks, ...nameParts]
    .map((detail) => detail.trim())
    .filter(Boolean)
    .sort((left, right) => right.length - left.length)
    .map(
      (detail) =>
        `${/^\w/.test(detail) ? '\\b' : ''}${escapeRegExp(detail)}${/\w$/.test(detail) ? '\\b' : ''}`,
    );
  const phoneDigits = phone.match(/\d/g)?.slice(-7) ?? [];
  const localPhonePatterns = phoneDigits.length === 7 ? [phoneDigits.join('[ .-]?')] : [];
  return new RegExp(
    [EMAIL_PATTERN, LINK_PATTERN, PHONE_PATTERN, ...literalPatterns, ...localPhonePatterns].join(
      '|',
    ),
    'gi',
  );
}

/** Replaces the details of `contact`, and any other email, phone number or link, with placeholders. */
export function redactContactDetails(text: string, contact: Contact): Redaction {
  const details: string[] = [];
  const nameParts = contact.name.split(/\s+/);
  const redactedText = text.replace(createDetailPattern(contact), (detail, offset: number) => {
    // For a person named Will, "will" is an ordinary word, but "@will" is a handle.
    const standsAlone = text[offset - 1] === ' ' && text[offset + detail.length] === ' ';
    const isOrdinaryWord =
      standsAlone && nameParts.some((part) => part !== detail && part.toLowerCase() === detail);
    if (isOrdinaryWord) return detail;
    if (!details.includes(detail)) details.push(detail);
    return `[PRIVATE_${details.indexOf(detail) + 1}]`;
  });
  return {
    text: redactedText,
    restoreDetails: (reply) =>
      reply.replace(
        /\[PRIVATE_(\d+)\]/g,
        (placeholder, number: string) => details[Number(number) - 1] ?? placeholder,
      ),
  };
}
