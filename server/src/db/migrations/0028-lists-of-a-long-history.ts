import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.createIndex('alerts_by_status').on('alerts').columns(['status', 'id']).execute();
  await db.schema
    .createIndex('closed_tasks')
    .on('tasks')
    .columns(['closed_at', 'id'])
    .where('closed_at', 'is not', null)
    .execute();
  await db.schema
    .createIndex('visits_by_host_and_note')
    .on('televisits')
    .columns(['assistant_id', 'noted_at', 'status'])
    .execute();
}
