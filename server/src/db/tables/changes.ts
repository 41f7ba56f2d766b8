import type { Flag } from '../columns';

/** Says that a record was written, and not how. Triggers add the rows, but for an erasure's. */
export interface RecordChangeRow {
  /** On PostgreSQL the id of the transaction, on SQLite a counter. */
  position: number;
  patient_id: string;
  record_table: string;
  record_id: string;
  /** Set on all but a record's insert. Its next change takes this row's place, so the log keeps two at most. */
  is_replaceable: Flag;
}

export interface ChangeTables {
  record_changes: RecordChangeRow;
  /** One row. Positions mean something only under the id that they were read with. */
  change_log: { id: string; restore_id: string };
}

/** Positions belong to one database, so a backup leaves these out, and the next start fills them again. */
export const CHANGE_TABLES: readonly string[] = ['record_changes', 'change_log'] satisfies (keyof ChangeTables)[];
