import { findLabeledValue, getHeaderLines, isProperName, splitSegments } from './postingLines';

const LOCATION_LABEL = /^(?:(?:job|work|primary) )?locations?$/i;
const WORKPLACE_TYPE = /^(?:fully )?(?:remote|hybrid|on-?site)\b/i;
const LEGAL_SUFFIX = /, (?:inc|llc|llp|ltd|plc|co|corp)\.?$/i;

/** True for "Remote", "Columbus, OH 43215" and "Leeds, England (Hybrid)". */
export function isLocation(text: string): boolean {
  const parts = text.replace(/ \([^()]*\)$/, '').split(', ');
  return (
    (WORKPLACE_TYPE.test(text) && text.split(' ').length <= 5) ||
    (parts.length > 1 && parts.length <= 3 && parts.every(isProperName) && !LEGAL_SUFFIX.test(text))
  );
}

/** `excludedText` is the role and company, which can have the same shape: "Analyst, Pricing". */
export function proposeLocation(
  lines: readonly string[],
  excludedText: readonly string[],
): string | undefined {
  return (
    findLabeledValue(lines, LOCATION_LABEL) ??
    getHeaderLines(lines)
      .flatMap(splitSegments)
      .find(
        (segment) => isLocation(segment) && !excludedText.some((text) => segment.includes(text)),
      )
  );
}
