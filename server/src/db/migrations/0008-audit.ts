import type { Kysely } from 'kysely';

import { key, refersTo, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('audit_events')
    .addColumn('id', 'text', key)
    .addColumn('at', 'bigint', required)
    .addColumn('actor_id', 'text', refersTo('profiles'))
    .addColumn('action', 'text', required)
    .addColumn('target_id', 'text')
    .addColumn('patient_id', 'text')
    .addColumn('status', 'integer', required)
    .execute();
  await db.schema.createIndex('audit_by_patient').on('audit_events').columns(['patient_id', 'id']).execute();
  await db.schema.createIndex('audit_by_actor').on('audit_events').columns(['actor_id', 'id']).execute();
}
