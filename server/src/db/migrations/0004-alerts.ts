import { type Kysely, sql } from 'kysely';

import { key, mayReferTo, refersTo, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('alerts')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('kind', 'text', required)
    .addColumn('severity', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('triggered_at', 'bigint', required)
    .addColumn('revision', 'integer', required)
    .addColumn('handled_by', 'text', mayReferTo('profiles'))
    .addColumn('comment', 'text')
    .addColumn('handled_at', 'bigint')
    .addColumn('quiet_until', 'bigint')
    .execute();
  await db.schema.createIndex('alerts_by_patient').on('alerts').columns(['patient_id', 'status']).execute();
  await db.schema
    .createIndex('alerts_by_urgency')
    .on('alerts')
    .columns(['severity', 'triggered_at'])
    .where(sql.ref('status'), '=', 'open')
    .execute();
  await db.schema
    .createIndex('one_open_alert_of_a_kind')
    .unique()
    .on('alerts')
    .columns(['patient_id', 'kind'])
    .where(sql.ref('status'), '=', 'open')
    .execute();

  await db.schema
    .createTable('alert_triggers')
    .addColumn('id', 'text', key)
    .addColumn('alert_id', 'text', refersTo('alerts'))
    .addColumn('source_id', 'text')
    .addColumn('severity', 'text', required)
    .addColumn('measured_at', 'bigint', required)
    .addColumn('value', 'double precision', required)
    .addColumn('limit_value', 'double precision', required)
    .addColumn('baseline_value', 'double precision')
    .addColumn('baseline_at', 'bigint')
    .addColumn('created_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('triggers_by_alert').on('alert_triggers').columns(['alert_id', 'measured_at']).execute();

  await db.schema
    .createTable('alert_steps')
    .addColumn('alert_id', 'text', refersTo('alerts'))
    .addColumn('revision', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('taken_at', 'bigint', required)
    .addColumn('taken_by', 'text', mayReferTo('profiles'))
    .addColumn('comment', 'text')
    .addColumn('assistant_id', 'text', mayReferTo('profiles'))
    .addColumn('paused_until', 'text')
    .addPrimaryKeyConstraint('alert_steps_key', ['alert_id', 'revision'])
    .execute();

  await db.schema
    .createTable('tasks')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('alert_id', 'text', mayReferTo('alerts'))
    .addColumn('visit_id', 'text')
    .addColumn('text', 'text', required)
    .addColumn('created_by', 'text', refersTo('profiles'))
    .addColumn('created_at', 'bigint', required)
    .addColumn('closed_by', 'text', mayReferTo('profiles'))
    .addColumn('closed_at', 'bigint')
    .addColumn('comment', 'text')
    .execute();
  await db.schema.createIndex('tasks_by_patient').on('tasks').columns(['patient_id', 'closed_at']).execute();
}
