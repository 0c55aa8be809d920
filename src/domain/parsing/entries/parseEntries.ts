import { EXTRA_FIELD_KEYS } from '@/data/sectionTypes';

import type { DetailSectionType, Entry } from '@/types/resume.types';

import type { Paragraph } from '../documentLine';

import { assignHeaderParts, getOrderEvidence, listNameParts } from './assignHeaderParts';
import { type ExpandedBlock, expandListedEntries } from './expandListedEntries';
import { getOrganizationScore } from './fieldScores';
import { groupIntoEntries } from './groupIntoEntries';
import { prepareParagraphs } from './prepareParagraphs';
import { readEntryBody } from './readEntryBody';
import { hasReversibleNames } from './sectionShape';
import { type HeaderFields, splitHeaderFields } from './splitHeaderFields';
import { splitTrailingLocation, takeUnknownTown } from './takeLocation';

export interface ParsedEntry extends Pick<ExpandedBlock, 'sharesOrganization'> {
  entry: Entry;
  /** Neither the words nor the other entries show which name is the title. */
  isOrderDoubtful: boolean;
  /** The organisation stands on a line of its own above the title. */
  isUnderEmployerLine: boolean;
  /** Only a comma separates the names, as in "VP, Finance". */
  mayBeOneTitle: boolean;
}

const DEFAULT_ORDER_BIAS = 0.25;
/** Lower than the evidence of one clear word, so that an entry in the other order is still read right. */
const MAX_ORDER_BIAS = 1.25;
const WITHOUT_EMPLOYER_PATTERN = /freelanc|self-employed|independent|career break/i;
const FULL_STOP_PATTERN = /(\p{L}{3})\.$/u;

/** Merges a role into the line above it that names only its organisation. */
function mergeWithParent(parent: Entry, entry: Entry): Entry {
  const dates = entry.endDate === null ? parent : entry;
  return {
    ...entry,
    startDate: dates.startDate,
    endDate: dates.endDate,
    bullets: [...parent.bullets, ...entry.bullets],
    extra: { ...parent.extra, ...entry.extra },
  };
}

/** Gives each role that is listed under one employer or school that organisation's name. */
function inheritOrganizations(parsedEntries: readonly ParsedEntry[]): ParsedEntry[] {
  const results: ParsedEntry[] = [];
  for (const parsed of parsedEntries) {
    const { entry } = parsed;
    const previous = results[results.length - 1];
    const isAfterParent = previous?.entry.title === '' && previous.entry.org !== '';
    const needsOrganization =
      entry.title !== '' &&
      (entry.org === '' || parsed.mayBeOneTitle) &&
      !WITHOUT_EMPLOYER_PATTERN.test(entry.title);
    const sharesOrganization =
      parsed.sharesOrganization ?? (isAfterParent || previous?.isUnderEmployerLine);
    if (!previous || !needsOrganization || !sharesOrganization) {
      results.push(parsed);
      continue;
    }
    const { org, location } = previous.entry;
    const title = [entry.title, entry.org].filter(Boolean).join(', ');
    const role = { ...entry, title, org, location: entry.location || location };
    if (isAfterParent) results.pop();
    results.push({
      ...parsed,
      entry: isAfterParent ? mergeWithParent(previous.entry, role) : role,
      isUnderEmployerLine: isAfterParent || previous.isUnderEmployerLine,
    });
  }
  return results;
}

function completeLocations(
  allFields: readonly HeaderFields[],
  type: DetailSectionType,
): HeaderFields[] {
  const locationCount = allFields.filter(({ location }) => location).length;
  const expectsLocation = hasReversibleNames(type) && locationCount * 2 >= allFields.length;
  return allFields.map((fields) =>
    expectsLocation && !fields.location
      ? { ...fields, ...takeUnknownTown(fields.parts, type) }
      : fields,
  );
}

/** The location stands inside the header in "Owens College, Toledo, OH – Diploma". */
function splitOrganizationLocation(text: string): [org: string, location: string] {
  const [org, location] = splitTrailingLocation(text);
  return org && location.includes(',') ? [org, location] : [text, ''];
}

/** "Lund, Sweden." ends a sentence; "Washington, D.C." does not. */
function removeFullStop(location: string): string {
  return location.endsWith('.') ? location.replace(FULL_STOP_PATTERN, '$1') : location;
}

function findWebLink(header: readonly Paragraph[]): string | undefined {
  return header.flatMap(({ links }) => links).find((link) => /^https?:/i.test(link));
}

/** Reads the entries of one section. */
export function parseEntries(
  paragraphs: readonly Paragraph[],
  type: DetailSectionType,
  createId: () => string,
): ParsedEntry[] {
  const blocks = groupIntoEntries(prepareParagraphs(paragraphs, type), type).flatMap((block) =>
    expandListedEntries(block, type),
  );
  const allFields = completeLocations(
    blocks.map(({ header }) => splitHeaderFields(header, type)),
    type,
  );
  const allNameParts = allFields.map(({ parts }) => listNameParts(parts, type));
  const sectionEvidence = hasReversibleNames(type)
    ? allNameParts.reduce(
        (sum, parts) => sum + getOrderEvidence(parts, type, DEFAULT_ORDER_BIAS),
        0,
      )
    : 0;
  const orderBias =
    Math.max(-MAX_ORDER_BIAS, Math.min(MAX_ORDER_BIAS, sectionEvidence)) || DEFAULT_ORDER_BIAS;

  const parsedEntries = allFields.map(
    ({ parts, remarks, location, extra, startDate, endDate }, index): ParsedEntry => {
      const { header = [], body = [], sharesOrganization } = blocks[index] ?? {};
      const names = assignHeaderParts(allNameParts[index] ?? [], type, orderBias);
      const { title, org: orgText, texts } = readEntryBody(body, names, type);
      const [org, orgLocation] =
        location || names.location ? [orgText, ''] : splitOrganizationLocation(orgText);
      const url = EXTRA_FIELD_KEYS[type].includes('url') ? findWebLink(header) : undefined;
      const bulletTexts = [location && names.location, ...names.remarks, ...remarks, ...texts];
      return {
        entry: {
          id: createId(),
          startDate,
          endDate,
          title,
          org,
          location: removeFullStop(location || names.location || orgLocation),
          extra: url ? { url, ...extra } : extra,
          bullets: bulletTexts.filter(Boolean).map((text) => ({ id: createId(), text })),
        },
        isOrderDoubtful: names.org !== '' && Math.abs(names.orderEvidence + sectionEvidence) < 1,
        isUnderEmployerLine: names.isUnderEmployerLine,
        sharesOrganization,
        mayBeOneTitle:
          sharesOrganization === undefined &&
          parts.length === 1 &&
          parts[0]?.text === `${title}, ${org}` &&
          getOrganizationScore(org) === 0,
      };
    },
  );
  return hasReversibleNames(type) ? inheritOrganizations(parsedEntries) : parsedEntries;
}
