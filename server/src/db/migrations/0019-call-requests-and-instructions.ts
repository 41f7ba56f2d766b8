import { type Kysely, sql } from 'kysely';

import { key, mayReferTo, refersTo, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('call_requests')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('task_id', 'text', refersTo('tasks'))
    .addColumn('reason', 'text', required)
    .addColumn('requested_at', 'bigint', required)
    .addColumn('received_at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('call_requests_by_patient')
    .on('call_requests')
    .columns(['patient_id', 'received_at'])
    .execute();

  await db.schema
    .createTable('instructions')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('text', 'text', required)
    .addColumn('created_by', 'text', refersTo('profiles'))
    .addColumn('created_at', 'bigint', required)
    .addColumn('delivered_at', 'bigint')
    .addColumn('read_at', 'bigint')
    .addColumn('withdrawn_by', 'text', mayReferTo('profiles'))
    .addColumn('withdrawn_at', 'bigint')
    .addColumn('task_id', 'text', mayReferTo('tasks'))
    .execute();
  await db.schema
    .createIndex('instructions_by_patient')
    .on('instructions')
    .columns(['patient_id', 'created_at', 'id'])
    .execute();
  await db.schema
    .createIndex('unread_instructions_without_task')
    .on('instructions')
    .column('created_at')
    .where(sql<boolean>`read_at is null and withdrawn_at is null and task_id is null`)
    .execute();
}
