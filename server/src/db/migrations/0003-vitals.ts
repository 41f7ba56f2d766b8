import type { CreateTableBuilder, Kysely } from 'kysely';

import { key, refersTo, required } from './constraints';

function withValues(table: CreateTableBuilder<string, string>): CreateTableBuilder<string, string> {
  return table
    .addColumn('weight_tenths', 'integer', required)
    .addColumn('systolic', 'integer', required)
    .addColumn('diastolic', 'integer', required)
    .addColumn('pulse', 'integer', required)
    .addColumn('spo2', 'integer')
    .addColumn('wellbeing', 'integer', required)
    .addColumn('synced_at', 'bigint', required)
    .addColumn('high_alert', 'integer', required);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await withValues(db.schema.createTable('vital_entries').addColumn('id', 'text', key))
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('measured_at', 'bigint', required)
    .addColumn('window_start', 'bigint', required)
    .addColumn('phone_measured_at', 'bigint')
    .addColumn('measured_by', 'bigint')
    .addColumn('deleted', 'integer', required)
    .addColumn('edited', 'integer', required)
    .addColumn('delivered_late', 'integer', required)
    .execute();
  await db.schema
    .createIndex('vital_entries_by_patient')
    .on('vital_entries')
    .columns(['patient_id', 'measured_at'])
    .execute();

  await withValues(db.schema.createTable('vital_versions').addColumn('entry_id', 'text', refersTo('vital_entries')))
    .addColumn('position', 'integer', required)
    .addColumn('op', 'text', required)
    .addColumn('change_id', 'text')
    .addColumn('device_id', 'text')
    .addColumn('changed_at', 'bigint', required)
    .addColumn('applied', 'integer', required)
    .addPrimaryKeyConstraint('vital_versions_key', ['entry_id', 'position'])
    .execute();
}
