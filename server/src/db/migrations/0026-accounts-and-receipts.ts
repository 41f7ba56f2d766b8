import { type Kysely, sql } from 'kysely';

import { key, required } from './constraints';

const AUDIT_FILTERS = {
  audit_in_time: [],
  audit_by_patient: ['patient_id'],
  audit_by_actor: ['actor_id'],
  audit_by_patient_and_actor: ['patient_id', 'actor_id'],
};

/** Without these, an erasure would read each of the tables once for every row that it deletes. */
const REFERENCES = [
  ['tasks', 'alert_id'],
  ['notes', 'alert_id'],
  ['rechecks', 'alert_id'],
  ['call_requests', 'task_id'],
  ['instructions', 'task_id'],
  ['vital_entries', 'entered_by'],
] as const;

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('profiles').addColumn('password_issued_at', 'bigint').execute();
  await schema
    .createTable('write_receipts')
    .addColumn('id', 'text', key)
    .addColumn('created_at', 'bigint', required)
    .addColumn('sealed_answer', 'text', required)
    .execute();

  for (const [name, filters] of Object.entries(AUDIT_FILTERS)) {
    await schema.dropIndex(name).ifExists().execute();
    await schema
      .createIndex(name)
      .on('audit_events')
      .columns([...filters, 'at', 'id'])
      .execute();
  }
  for (const [table, column] of REFERENCES) {
    const index = schema.createIndex(`${table}_by_${column}`).on(table).column(column);
    await index.where(sql.ref(column), 'is not', null).execute();
  }
}
