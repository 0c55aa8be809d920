import { countLocationParts, isLocation } from '@/domain/parsing/locations';

import { findLabeledValue, getHeaderLines, isCapitalized, splitSegments } from './postingLines';

const LOCATION_LABEL = /^(?:(?:job|work|primary) )?locations?$/i;
const REMOTE_REGION = /^(?:[A-Z]\w+ or )?(?:Remote|Hybrid)(?: in| \(|,)/;

/** True for "Remote", "Leeds, England (Hybrid)" and "12 Main Street, Dallas, TX 75201". */
export function isPostingLocation(text: string): boolean {
  const [firstLocation = ''] = text.replace(/ \([^()]*\)$/, '').split('; ');
  const hasStreetAddress =
    /^\d+ \D/.test(firstLocation) && countLocationParts(firstLocation.split(', ')) > 0;
  return (
    isLocation(firstLocation) ||
    hasStreetAddress ||
    (REMOTE_REGION.test(text) && text.split(' ').length <= 6)
  );
}

/** `excludedText` is the role and company, which can contain a location: "Analyst, Germany". */
export function proposeLocation(
  lines: readonly string[],
  excludedText: readonly string[],
): string | undefined {
  return (
    findLabeledValue(lines, LOCATION_LABEL, (value) => value.split(' ').some(isCapitalized)) ??
    getHeaderLines(lines)
      .flatMap(splitSegments)
      .find(
        (segment) =>
          isPostingLocation(segment) && !excludedText.some((text) => segment.includes(text)),
      )
  );
}
