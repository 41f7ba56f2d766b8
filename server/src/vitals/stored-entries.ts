import { type ColumnTypes, sharedQuery } from '../db/shared-query';
import type { VitalEntryRow } from '../db/tables/vitals';

export type StoredEntry = Pick<VitalEntryRow, 'id' | 'patient_id' | 'high_alert'>;

export const findStored = sharedQuery<{ id: string }, StoredEntry>({ id: 'text' }, (db, asked) =>
  db
    .selectFrom(asked)
    .innerJoin('vital_entries', 'vital_entries.id', 'asked.id')
    .select(['caller', 'vital_entries.id', 'patient_id', 'high_alert']),
);

const ENTRY_COLUMNS: ColumnTypes<VitalEntryRow> = {
  id: 'text',
  patient_id: 'text',
  measured_at: 'bigint',
  earliest_measured_at: 'bigint',
  latest_measured_at: 'bigint',
  phone_measured_at: 'bigint',
  weight_tenths: 'bigint',
  systolic: 'bigint',
  diastolic: 'bigint',
  pulse: 'bigint',
  spo2: 'bigint',
  wellbeing: 'bigint',
  synced_at: 'bigint',
  high_alert: 'bigint',
  entered_by: 'text',
  struck: 'bigint',
  deleted: 'bigint',
  edited: 'bigint',
  delivered_late: 'bigint',
};

export const insertEntries = sharedQuery<VitalEntryRow>(ENTRY_COLUMNS, (db, asked) => {
  const columns = Object.keys(ENTRY_COLUMNS) as (keyof VitalEntryRow)[];
  return db.insertInto('vital_entries').columns(columns).expression(db.selectFrom(asked).select(columns));
});
