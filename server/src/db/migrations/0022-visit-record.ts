import { type Kysely, sql } from 'kysely';

import { key, mayReferTo, refersTo, required } from './constraints';

const COUNTERS_AND_FLAGS = ['draft_revision', 'by_phone', 'tentative', 'was_cut_off'];
const TIMES = ['moved_from', 'changed_at', 'first_connected_at', 'connected_since', 'disconnected_at', 'connected_ms'];
const OPEN_INDEXES = {
  open_visits_by_start: ['starts_at', 'id'],
  open_visits_by_patient: ['patient_id', 'starts_at'],
  open_visits_by_host: ['assistant_id', 'starts_at'],
};

export async function up(db: Kysely<unknown>): Promise<void> {
  const visits = db.schema.alterTable('televisits');
  for (const name of COUNTERS_AND_FLAGS)
    await visits.addColumn(name, 'integer', (column) => column.notNull().defaultTo(0)).execute();
  for (const name of TIMES) await visits.addColumn(name, 'bigint').execute();
  await visits.addColumn('noted_by', 'text', mayReferTo('profiles')).execute();
  await sql`update televisits set noted_by = assistant_id where noted_at is not null`.execute(db);
  // Of a visit that has begun, nothing stored says whether the two were connected.
  await sql`update televisits set connected_ms = 0 where status = 'scheduled'`.execute(db);

  for (const [name, columns] of Object.entries(OPEN_INDEXES)) {
    await db.schema
      .createIndex(name)
      .on('televisits')
      .columns(columns)
      .where(sql<boolean>`status not in ('completed', 'no_show', 'aborted', 'cancelled')`)
      .execute();
  }

  await db.schema
    .alterTable('call_participants')
    .addColumn('has_media', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await db.schema
    .createTable('visit_addenda')
    .addColumn('id', 'text', key)
    .addColumn('visit_id', 'text', refersTo('televisits'))
    .addColumn('text', 'text', required)
    .addColumn('created_by', 'text', refersTo('profiles'))
    .addColumn('created_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('visit_addenda_by_visit').on('visit_addenda').column('visit_id').execute();
}
