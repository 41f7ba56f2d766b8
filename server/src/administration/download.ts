import type { PatientData } from '@telehf/domain/administration/schemas';
import { toInstant } from '@telehf/domain/time';
import { sql } from 'kysely';

import type { Db } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import { PATIENT_TABLES } from './patient-tables';

type Row = Record<string, unknown>;

const INTERNAL_COLUMNS = ['password_hash', 'user_key', 'search_text', 'recent_days'];
/** The year 1973. No count or measured value comes near it, so a number from here on is a time. */
const EARLIEST_TIME = 1e11;

function readable(row: Row): Row {
  const columns = Object.entries(row).filter(([column]) => !INTERNAL_COLUMNS.includes(column));
  return Object.fromEntries(
    columns.map(([column, value]) => [
      column,
      typeof value === 'number' && value >= EARLIEST_TIME ? toInstant(value) : value,
    ]),
  );
}

/** All that is stored about a patient, table by table, with the names of the staff whom it refers to. */
export async function readPatientData(db: Db, patient: PatientRow, now: number): Promise<PatientData> {
  const tables: Record<string, Row[]> = {};
  for (const { name, rowsOf } of PATIENT_TABLES.filter((table) => !table.isInternal).reverse()) {
    const { rows } = await sql<Row>`select * from ${sql.table(name)} where ${rowsOf(patient)}`.execute(db);
    tables[name] = rows.map(readable);
  }
  const mentioned = new Set(Object.values(tables).flatMap((rows) => rows.flatMap((row) => Object.values(row))));
  const staff = await db.selectFrom('profiles').select(['id', 'display_name']).where('role', '!=', 'patient').execute();
  return { exported_at: toInstant(now), staff: staff.filter(({ id }) => mentioned.has(id)), tables };
}
