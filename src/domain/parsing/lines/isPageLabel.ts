import { trimSeparators } from '../textShape';

const PAGE_LABEL_PATTERN =
  /(?:^|[|–—·•,-] )(?:page \d{1,2}(?: ?(?:of|\/) ?\d{1,2})?|\d ?(?:of|\/) ?\d)$|^(?:r[eé]sum[eé]|cv|curriculum vitae)\W{0,4}\d{0,2}$|^last updated\b/i;
const MAX_LABEL_LENGTH = 80;

/** True for text such as "Page 2 of 3", "Ana Ruiz – 2/3" and "Curriculum Vitae". */
export function isPageLabel(text: string): boolean {
  return text.length <= MAX_LABEL_LENGTH && PAGE_LABEL_PATTERN.test(trimSeparators(text));
}
