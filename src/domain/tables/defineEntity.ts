import type { RecordSet } from '@/types/records.types';

import type { EntityDefinition, Table, TableCell } from './table.types';

/** Characters that XML forbids, which would make an XLSX or DOCX file unreadable. */
const INVALID_CHARACTER_PATTERN =
  /[\0-\x08\x0E-\x1F\uFFFE\uFFFF]|[\uD800-\uDBFF][\uDC00-\uDFFF]?|[\uDC00-\uDFFF]/g;
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u2028\u2029]/g;
const SURROGATE_PAIR_LENGTH = 2;

/** A kind of record that can be exported as a table. */
export interface TableEntity {
  title: string;
  noun: string;
  fieldLabels: string[];
  defaultLabels: string[];
  countRows: (records: RecordSet) => number;
  /** Columns follow the order of `fieldLabels`, whatever the order of `selectedLabels`. */
  buildTable: (records: RecordSet, selectedLabels: string[], maxRowCount?: number) => Table;
}

function normalizeCell(cell: TableCell | undefined): TableCell {
  if (typeof cell !== 'string') return cell ?? null;
  const text = cell
    .replace(INVALID_CHARACTER_PATTERN, (match) =>
      match.length === SURROGATE_PAIR_LENGTH ? match : '',
    )
    .replace(LINE_BREAK_PATTERN, '\n')
    .trim();
  return text || null;
}

export function defineEntity<Row>(definition: EntityDefinition<Row>): TableEntity {
  const { title, noun, fields, defaultLabels, listRows } = definition;
  return {
    title,
    noun,
    defaultLabels,
    fieldLabels: fields.map(({ label }) => label),
    countRows: (records) => listRows(records).length,
    buildTable(records, selectedLabels, maxRowCount) {
      const selectedFields = fields.filter(({ label }) => selectedLabels.includes(label));
      return {
        title,
        columns: selectedFields.map(({ label, kind }) => ({ label, kind })),
        rows: listRows(records)
          .slice(0, maxRowCount)
          .map((row) => selectedFields.map(({ getCell }) => normalizeCell(getCell(row)))),
      };
    },
  };
}
