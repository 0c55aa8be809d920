import type { RecordSet } from '@/types/records.types';

/** `longText` may span paragraphs. A `date` cell holds a local calendar date, `YYYY-MM-DD`. */
export type ColumnKind = 'text' | 'longText' | 'number' | 'date';

export interface TableColumn {
  label: string;
  kind: ColumnKind;
}

/** `null` is an empty cell. */
export type TableCell = string | number | null;

/** The model that every export format is written from. */
export interface Table {
  title: string;
  columns: TableColumn[];
  rows: TableCell[][];
}

export interface TableField<Row> extends TableColumn {
  getCell: (row: Row) => TableCell | undefined;
}

export interface EntityDefinition<Row> {
  title: string;
  /** The singular name of a row, such as "job". */
  noun: string;
  /** Labels are unique, so a label identifies a field. */
  fields: TableField<Row>[];
  defaultLabels: string[];
  listRows: (records: RecordSet) => Row[];
}
