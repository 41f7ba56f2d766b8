import { DAY, toInstant } from '@telehf/domain/time';
import { type Kysely, sql } from 'kysely';

import { required } from './constraints';

/** An earlier task was due on the day that it was made. A migration is not told the time zone, so that is UTC's. */
async function extendTasks(db: Kysely<unknown>): Promise<void> {
  const tasks = db.schema.alterTable('tasks');
  await tasks.addColumn('kind', 'text', (column) => required(column).defaultTo('alert')).execute();
  await tasks.addColumn('due_on', 'text', (column) => required(column).defaultTo('')).execute();
  await sql`update tasks set kind = 'visit' where alert_id is null`.execute(db);
  const day = sql<number>`created_at - created_at % ${sql.lit(DAY)}`;
  const { rows } = await sql<{ start: number }>`select distinct ${day} as start from tasks`.execute(db);
  for (const { start } of rows)
    await sql`update tasks set due_on = ${toInstant(start).slice(0, 10)} where ${day} = ${start}`.execute(db);

  await db.schema
    .createIndex('open_tasks')
    .on('tasks')
    .column('due_on')
    .where(sql.ref('closed_at'), 'is', null)
    .execute();
  await db.schema.createIndex('tasks_by_author').on('tasks').columns(['created_by', 'closed_at']).execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await extendTasks(db);
}
