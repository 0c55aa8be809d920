import type { DetailSectionType } from '@/types/resume.types';

import { countLocationParts, hasTownNameShape, isLocation } from '../locations';
import { trimSeparators } from '../textShape';
import type { HeaderPart } from './splitHeaderFields';
import { getTitleEvidence, splitNamePair } from './splitNamePair';

export interface LocatedParts {
  location: string;
  parts: HeaderPart[];
}

const PIECE_SEPARATOR_PATTERN = /(, | [–—-] )/;
const STATE_CODE_PATTERN = /^(?!U[KS]A?$)[A-Z]{2,3}\b/;
const EMPLOYER_AND_TOWN_PATTERN = /^([^-]+)-(\p{Lu}[^-]+)$/u;

/** Splits "Acme, Austin, TX", "Acme – Austin, TX" and "Acme (Remote)" into name and location. */
export function splitTrailingLocation(text: string): [name: string, location: string] {
  const [, name, bracketed] = /^(.+) \(([^()]+)\)$/.exec(text) ?? [];
  if (name && bracketed && isLocation(bracketed) && !isLocation(text)) {
    const [org, town] = splitTrailingLocation(`${name}, ${bracketed}`);
    return org ? [org, town] : [name, bracketed];
  }
  // Names are at the even indexes, and their separators at the odd ones.
  const pieces = text.split(PIECE_SEPARATOR_PATTERN);
  const locationPartCount = countLocationParts(pieces.filter((_, index) => index % 2 === 0));
  if (locationPartCount === 0) return [text, ''];
  const lastDashIndex = pieces
    .map((piece, index) => index % 2 === 1 && piece !== ', ')
    .lastIndexOf(true);
  const nameEnd = Math.max(0, pieces.length - locationPartCount * 2, lastDashIndex);
  return [pieces.slice(0, nameEnd).join(''), trimSeparators(pieces.slice(nameEnd).join(''))];
}

function replaceText(parts: readonly HeaderPart[], part: HeaderPart, text: string): HeaderPart[] {
  return parts
    .map((other) => (other === part ? { ...part, text } : other))
    .filter((other) => other.text);
}

function countNames(parts: readonly HeaderPart[], type: DetailSectionType): number {
  const [first] = parts;
  return first && parts.length === 1
    ? splitNamePair(first.text, first.leadLength, type).length
    : parts.length;
}

/** "Globex, Germany" has the shape of a town and its country. It names the employer if nothing else does. */
function recoverOrganization(
  { location, parts }: LocatedParts,
  type: DetailSectionType,
): LocatedParts {
  const [name = '', ...regions] = location.split(', ');
  const [first] = parts;
  const lacksOrganization =
    first && countNames(parts, type) === 1 && getTitleEvidence(first.text, type) > 0;
  if (!lacksOrganization) return { location, parts };
  // Indeed writes "Globex-Austin, TX".
  const [, employer, town] = isLocation(name) ? [] : (EMPLOYER_AND_TOWN_PATTERN.exec(name) ?? []);
  const isUnknownTown =
    regions.length > 0 && !isLocation(name) && !STATE_CODE_PATTERN.test(regions[0] ?? '');
  if (!isUnknownTown && !town) return { location, parts };
  return {
    location: [...(isUnknownTown ? [] : [town]), ...regions].join(', '),
    parts: [
      first,
      {
        text: isUnknownTown ? name : (employer ?? name),
        lineIndex: first.lineIndex,
        leadLength: 0,
      },
    ],
  };
}

/** Takes a known location out of the parts of a header. */
export function takeLocation(parts: readonly HeaderPart[], type: DetailSectionType): LocatedParts {
  // A part that is wholly a location outranks the end of "University of California, Berkeley".
  const wholePart =
    parts.length > 1 ? parts.filter(({ text }) => isLocation(text)).pop() : undefined;
  if (wholePart)
    return recoverOrganization(
      { location: wholePart.text, parts: replaceText(parts, wholePart, '') },
      type,
    );
  for (const part of type === 'publications' ? [] : [...parts].reverse()) {
    const [name, location] = splitTrailingLocation(part.text);
    if (location && (name || parts.length > 1))
      return recoverOrganization({ location, parts: replaceText(parts, part, name) }, type);
  }
  return { location: '', parts: [...parts] };
}

/** Takes a town that is in no list, for a section whose other entries have a location. */
export function takeUnknownTown(
  parts: readonly HeaderPart[],
  type: DetailSectionType,
): LocatedParts {
  for (const part of [...parts].reverse()) {
    const pieces = part.text.split(PIECE_SEPARATOR_PATTERN);
    const location = pieces[pieces.length - 1] ?? '';
    const otherParts = replaceText(parts, part, pieces.slice(0, -2).join(''));
    const isAfterTitle = pieces.length === 3 && getTitleEvidence(pieces[0] ?? '', type) > 0;
    if (hasTownNameShape(location) && !isAfterTitle && countNames(otherParts, type) === 2)
      return { location, parts: otherParts };
  }
  return { location: '', parts: [...parts] };
}
