import type { DetailSectionType } from '@/types/resume.types';

import type { Paragraph } from '../documentLine';
import type { EntryBlock } from './groupIntoEntries';
import { hasPositions } from './sectionShape';
import { splitEarlierJobs, splitEntryList } from './splitEntryList';

export interface ExpandedBlock extends EntryBlock {
  /** For an item of a list: whether it has the previous entry's organisation unless it names one. */
  sharesOrganization?: boolean;
}

function replaceText(paragraph: Paragraph, text: string): Paragraph {
  return { ...paragraph, text, leadLength: 0, mainCellIndex: 0 };
}

/** Each item gets the header's other lines. The first item keeps the description. */
function expandHeader(block: ExpandedBlock, type: DetailSectionType): ExpandedBlock[] {
  // Below the name of a licence, a list of regions is its location.
  for (const listParagraph of type === 'certifications' ? block.header.slice(0, 1) : block.header) {
    const items = splitEntryList(listParagraph.text, type);
    if (!items) continue;
    return items.map((text, index) => ({
      header: block.header.map((paragraph) =>
        paragraph === listParagraph ? replaceText(paragraph, text) : paragraph,
      ),
      body: index === 0 ? block.body : [],
      sharesOrganization: index > 0 || block.sharesOrganization,
    }));
  }
  return [block];
}

/**
 * Takes "Earlier: …" lines out of a description. One that stands directly below the header names
 * roles at the same employer, so the bullets after it stay with `block`.
 */
function expandEarlierJobs(block: EntryBlock): ExpandedBlock[] {
  const mainBlock: EntryBlock = { header: block.header, body: [] };
  const blocks: ExpandedBlock[] = [mainBlock];
  let describedBlock = mainBlock;
  for (const paragraph of block.body) {
    const jobs = splitEarlierJobs(paragraph.text);
    if (!jobs) describedBlock.body.push(paragraph);
    const isBelowHeader = block.header.length > 0 && mainBlock.body.length === 0;
    for (const text of jobs ?? []) {
      const header = [replaceText(paragraph, text)];
      const job = { header, body: [], sharesOrganization: isBelowHeader };
      blocks.push(job);
      if (!isBelowHeader && !paragraph.isListItem) describedBlock = job;
    }
  }
  return blocks.filter(({ header, body }) => header.length + body.length > 0);
}

/** Makes an entry of each job, degree, licence or award that `block` lists on one line. */
export function expandListedEntries(block: EntryBlock, type: DetailSectionType): ExpandedBlock[] {
  const hasEarlierJobs =
    hasPositions(type) && block.body.some(({ text }) => splitEarlierJobs(text));
  return hasEarlierJobs
    ? expandEarlierJobs(block).flatMap((part) => expandHeader(part, type))
    : expandHeader(block, type);
}
