import type { FieldTarget } from '@/domain/editing/fieldPath';

import type { SectionEntry } from './collectResumeFacts';

/** A field that holds sentences: the summary or a bullet. */
export interface ProseField {
  text: string;
  target: FieldTarget;
  /** Absent for the summary. */
  parent?: SectionEntry;
}

export function listProseFields(summary: string, entries: SectionEntry[]): ProseField[] {
  const bulletFields = entries.flatMap((parent) =>
    parent.entry.bullets.map(({ id, text }): ProseField => ({
      text,
      parent,
      target: {
        kind: 'bullet',
        sectionId: parent.section.id,
        entryId: parent.entry.id,
        bulletId: id,
      },
    })),
  );
  return summary.trim()
    ? [{ text: summary, target: { kind: 'summary' } }, ...bulletFields]
    : bulletFields;
}
