import type { Kysely } from 'kysely';

import { key, refersTo, required, unique } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('patients')
    .addColumn('id', 'text', key)
    .addColumn('profile_id', 'text', (column) => refersTo('profiles')(column).unique())
    .addColumn('code', 'text', unique)
    .addColumn('search_text', 'text', required)
    .addColumn('region', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('diagnosis_date', 'text', required)
    .addColumn('diagnosing_specialist_id', 'text', refersTo('profiles'))
    .addColumn('assistant_id', 'text', refersTo('profiles'))
    .addColumn('discharge_date', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('enrolled_at', 'bigint', required)
    .addColumn('first_sign_in_at', 'bigint')
    .addColumn('ended_at', 'bigint')
    .addColumn('weight_gain_tenths', 'integer', required)
    .addColumn('sys_min', 'integer', required)
    .addColumn('sys_max', 'integer', required)
    .addColumn('pulse_min', 'integer', required)
    .addColumn('pulse_max', 'integer', required)
    .addColumn('spo2_min', 'integer', required)
    .addColumn('rank', 'integer', required)
    .addColumn('waiting_since', 'bigint', required)
    .execute();
  await db.schema.createIndex('patients_ranked').on('patients').columns(['rank', 'waiting_since', 'code']).execute();
  await db.schema
    .createIndex('patients_by_assistant')
    .on('patients')
    .columns(['assistant_id', 'rank', 'waiting_since', 'code'])
    .execute();
  await db.schema
    .createIndex('patients_by_region')
    .on('patients')
    .columns(['region', 'rank', 'waiting_since', 'code'])
    .execute();

  await db.schema
    .createTable('patient_search')
    .addColumn('term', 'text', required)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addPrimaryKeyConstraint('patient_search_key', ['term', 'patient_id'])
    .execute();

  await db.schema
    .createTable('threshold_changes')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('field', 'text', required)
    .addColumn('old_value', 'double precision', required)
    .addColumn('new_value', 'double precision', required)
    .addColumn('changed_by', 'text', refersTo('profiles'))
    .addColumn('changed_at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('threshold_changes_by_patient')
    .on('threshold_changes')
    .columns(['patient_id', 'changed_at'])
    .execute();
}
