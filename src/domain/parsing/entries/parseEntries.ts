import { createEntry } from '@/domain/editing/resumeFactories';
import type { DetailSectionType, Entry } from '@/types/resume.types';

import type { Paragraph } from '../documentLine';
import { collapseSpaces } from '../textShape';
import { assignHeaderParts } from './assignHeaderParts';
import { groupIntoEntries } from './groupIntoEntries';
import { splitHeaderFields } from './splitHeaderFields';

export interface ParsedEntry {
  entry: Entry;
  /** Neither the words nor the other entries show which name is the title. */
  isOrderDoubtful: boolean;
  /** The organisation stands on the header's first line, above the title. */
  isUnderEmployerLine: boolean;
}

const DEFAULT_ORDER_BIAS = 0.25;
const MAX_ORDER_BIAS = 1.25;

/** Gives each role that is listed under one employer or school that organisation's name. */
function inheritOrganizations(parsedEntries: readonly ParsedEntry[]): ParsedEntry[] {
  const results: ParsedEntry[] = [];
  for (const parsed of parsedEntries) {
    const previous = results[results.length - 1];
    const { entry } = parsed;
    const isParent = previous && !previous.entry.title && previous.entry.org !== '';
    if (
      !previous ||
      entry.org ||
      !entry.title ||
      !(isParent || previous.isUnderEmployerLine) ||
      /freelanc|self-employed|independent|career break/i.test(entry.title)
    ) {
      results.push(parsed);
      continue;
    }
    const parent = previous.entry;
    const hasDates = entry.endDate !== null;
    if (isParent) results.pop();
    results.push({
      ...parsed,
      isUnderEmployerLine: true,
      entry: {
        ...entry,
        org: parent.org,
        location: entry.location || parent.location,
        ...(isParent && {
          bullets: [...parent.bullets, ...entry.bullets],
          extra: { ...parent.extra, ...entry.extra },
        }),
        ...(isParent && !hasDates && { startDate: parent.startDate, endDate: parent.endDate }),
      },
    });
  }
  return results;
}

/** Reads the entries of one section. */
export function parseEntries(
  paragraphs: readonly Paragraph[],
  type: DetailSectionType,
  createId: () => string,
): ParsedEntry[] {
  const blocks = groupIntoEntries(paragraphs, type).map((block) => ({
    ...block,
    fields: splitHeaderFields(block.header, type),
  }));
  const sectionEvidence = blocks.reduce(
    (sum, { fields }) =>
      sum + assignHeaderParts(fields.parts, type, DEFAULT_ORDER_BIAS).orderEvidence,
    0,
  );
  const orderBias =
    Math.max(-MAX_ORDER_BIAS, Math.min(MAX_ORDER_BIAS, sectionEvidence)) || DEFAULT_ORDER_BIAS;

  const parsedEntries = blocks.map(({ header, body, fields }): ParsedEntry => {
    const { parts, ...values } = fields;
    const names = assignHeaderParts(parts, type, orderBias);
    const remarks = [
      ...(values.location && names.location ? [names.location] : []),
      ...names.remarks,
    ];
    const [link] = header.flatMap(({ links }) => links).filter((url) => /^https?:/i.test(url));
    const hasUrlField = type === 'projects' || type === 'certifications' || type === 'publications';
    return {
      entry: {
        ...createEntry(createId()),
        ...values,
        extra: link && hasUrlField ? { url: link, ...values.extra } : values.extra,
        title: names.title,
        org: names.org,
        location: values.location || names.location,
        bullets: [...remarks, ...body.map(({ text }) => collapseSpaces(text))].map((text) => ({
          id: createId(),
          text,
        })),
      },
      isOrderDoubtful: names.org !== '' && Math.abs(names.orderEvidence + sectionEvidence) < 1,
      isUnderEmployerLine:
        names.orgLineIndex === 0 &&
        header.length > 1 &&
        parts.filter(({ lineIndex }) => lineIndex === 0).length === 1,
    };
  });
  const hasRoles = type === 'experience' || type === 'volunteering' || type === 'education';
  return hasRoles ? inheritOrganizations(parsedEntries) : parsedEntries;
}
