import type { Kysely } from 'kysely';

import { key, refersTo, required } from './constraints';

const INDEXES = {
  visits_by_start: ['starts_at', 'id'],
  visits_by_patient: ['patient_id', 'starts_at'],
  visits_by_assistant: ['assistant_id', 'starts_at'],
  visits_by_state: ['status', 'noted_at', 'starts_at'],
};

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('televisits')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('assistant_id', 'text', refersTo('profiles'))
    .addColumn('starts_at', 'bigint', required)
    .addColumn('duration_min', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('series_id', 'text')
    .addColumn('created_at', 'bigint', required)
    .addColumn('patient_joined_at', 'bigint')
    .addColumn('assistant_joined_at', 'bigint')
    .addColumn('note', 'text')
    .addColumn('follow_up', 'integer', required)
    .addColumn('noted_at', 'bigint')
    .addColumn('draft', 'text')
    .execute();
  for (const [name, columns] of Object.entries(INDEXES))
    await db.schema.createIndex(name).on('televisits').columns(columns).execute();

  await db.schema
    .createTable('visit_seats')
    .addColumn('visit_id', 'text', refersTo('televisits'))
    .addColumn('party', 'text', required)
    .addColumn('connection_id', 'text', required)
    .addColumn('stay_id', 'text', required)
    .addColumn('paired', 'integer', required)
    .addColumn('heard_at', 'bigint', required)
    .addColumn('closed', 'integer', required)
    .addPrimaryKeyConstraint('visit_seats_key', ['visit_id', 'party'])
    .execute();
}
