import type { FieldTarget } from '@/domain/editing/fieldPath';

import { analyzeProse, type ProseAnalysis } from './analyzeProse';
import type { SectionEntry } from './collectResumeFacts';

/** A field that holds sentences: the summary or a bullet. */
export interface ProseField {
  text: string;
  target: FieldTarget;
  /** Absent for the summary. */
  parent?: SectionEntry;
  analysis: ProseAnalysis;
}

export function createBulletTarget(
  { section, entry }: SectionEntry,
  bulletId: string,
): FieldTarget {
  return { kind: 'bullet', sectionId: section.id, entryId: entry.id, bulletId };
}

function getAnalysis(text: string, previous: ProseField | undefined): ProseAnalysis {
  return previous?.text === text ? previous.analysis : analyzeProse(text);
}

/** A text that equals the one at the same index of `previousFields` is not analyzed again. */
export function listProseFields(
  summary: string,
  entries: SectionEntry[],
  previousFields: ProseField[] = [],
): ProseField[] {
  const fields: ProseField[] = [];
  if (summary.trim()) {
    const analysis = getAnalysis(summary, previousFields[0]);
    fields.push({ text: summary, target: { kind: 'summary' }, parent: undefined, analysis });
  }
  for (const parent of entries) {
    for (const { id, text } of parent.entry.bullets) {
      const analysis = getAnalysis(text, previousFields[fields.length]);
      fields.push({ text, target: createBulletTarget(parent, id), parent, analysis });
    }
  }
  return fields;
}
