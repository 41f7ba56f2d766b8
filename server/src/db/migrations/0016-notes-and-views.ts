import { type CreateTableBuilder, type Kysely, sql } from 'kysely';

import { key, mayReferTo, refersTo, required } from './constraints';

function createRecordTable({ schema }: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
  return schema
    .createTable(name)
    .addColumn('id', 'text', key)
    .addColumn('created_by', 'text', refersTo('profiles'))
    .addColumn('created_at', 'bigint', required);
}

async function createTables(db: Kysely<unknown>): Promise<void> {
  const aboutPatient = (name: string) =>
    createRecordTable(db, name).addColumn('patient_id', 'text', refersTo('patients'));

  await aboutPatient('notes')
    .addColumn('kind', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('alert_id', 'text', mayReferTo('alerts'))
    .addColumn('task_id', 'text', mayReferTo('tasks'))
    .execute();
  await createRecordTable(db, 'note_amendments')
    .addColumn('note_id', 'text', refersTo('notes'))
    .addColumn('text', 'text', required)
    .execute();
  await aboutPatient('clinical_summaries')
    .addColumn('revision', 'integer', required)
    .addColumn('changed', 'text', required)
    .addColumn('heart_failure_type', 'text')
    .addColumn('nyha_class', 'integer')
    .addColumn('target_weight_tenths', 'integer')
    .addColumn('medication', 'text', required)
    .addColumn('family_doctor', 'text', required)
    .addColumn('family_doctor_phone', 'text', required)
    .addColumn('relative', 'text', required)
    .addColumn('relative_phone', 'text', required)
    .addUniqueConstraint('clinical_summaries_by_patient', ['patient_id', 'revision'])
    .execute();
  await aboutPatient('rechecks')
    .addColumn('alert_id', 'text', refersTo('alerts'))
    .addColumn('due_on', 'text', required)
    .addColumn('comment', 'text', required)
    .addColumn('closed_by', 'text', mayReferTo('profiles'))
    .addColumn('closed_at', 'bigint')
    .addColumn('outcome', 'text')
    .addColumn('next_on', 'text')
    .execute();
  await aboutPatient('worsening_reviews')
    .addColumn('signs', 'text', required)
    .addColumn('comment', 'text', required)
    .addColumn('overtaken', 'integer', required)
    .execute();
}

/** The columns that come from readings are filled at the next start, which knows the programme's time zone. */
async function addColumns({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('alert_steps').addColumn('recheck_on', 'text').execute();
  const patients = schema.alterTable('patients');
  await patients.addColumn('recheck_on', 'text').execute();
  await patients.addColumn('reported_on', 'text', (column) => required(column).defaultTo('')).execute();
  await patients.addColumn('worsening_from', 'bigint').execute();
  await patients.addColumn('worsening_signs', 'text').execute();
  await patients.addColumn('recent_days', 'text').execute();
}

const INDEXES: [name: string, table: string, columns: string[], where?: string][] = [
  ['notes_by_patient', 'notes', ['patient_id', 'created_at']],
  ['notes_by_task', 'notes', ['task_id'], 'task_id is not null'],
  ['amendments_by_note', 'note_amendments', ['note_id']],
  ['rechecks_by_patient', 'rechecks', ['patient_id', 'closed_at']],
  ['worsening_reviews_by_patient', 'worsening_reviews', ['patient_id', 'created_at']],
  ['alerts_in_time', 'alerts', ['patient_id', 'created_at']],
  ['unended_stays', 'hospital_stays', ['admitted_on'], 'discharged_on is null and home_reading_on is null'],
  ['patients_watched', 'patients', ['recheck_on', 'code'], 'recheck_on is not null'],
  ['patients_worsening', 'patients', ['worsening_from', 'code'], 'worsening_from is not null'],
  ['patients_by_last_report', 'patients', ['reported_on', 'code'], "status != 'ended'"],
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await createTables(db);
  await addColumns(db);
  for (const [name, table, columns, where] of INDEXES) {
    const index = db.schema.createIndex(name).on(table).columns(columns);
    await (where ? index.where(sql.raw<boolean>(where)) : index).execute();
  }
}
