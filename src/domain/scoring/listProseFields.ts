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

/** A text that equals the one at the same index of `previousFields` is not analyzed again. */
export function listProseFields(
  summary: string,
  entries: SectionEntry[],
  previousFields: ProseField[] = [],
): ProseField[] {
  const fields: ProseField[] = [];
  function addField(text: string, target: FieldTarget, parent?: SectionEntry): void {
    const previous = previousFields[fields.length];
    const analysis = previous?.text === text ? previous.analysis : analyzeProse(text);
    fields.push({ text, target, parent, analysis });
  }
  if (summary.trim()) addField(summary, { kind: 'summary' });
  for (const parent of entries) {
    for (const { id, text } of parent.entry.bullets) {
      addField(text, createBulletTarget(parent, id), parent);
    }
  }
  return fields;
}
