import { type Kysely, PostgresAdapter, sql } from 'kysely';

import { key, required } from './constraints';

/** The server fills these when it starts, and sets the triggers that keep them. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  const table = db.schema.createTable('record_changes');
  const positioned = isPostgres
    ? table.addColumn('position', 'bigint', (column) =>
        column.notNull().defaultTo(sql`pg_current_xact_id()::text::bigint`),
      )
    : table.addColumn('position', 'integer', (column) => column.primaryKey().autoIncrement());
  await positioned
    .addColumn('patient_id', 'text', required)
    .addColumn('record_table', 'text', required)
    .addColumn('record_id', 'text', required)
    .addColumn('is_replaceable', 'integer', required)
    .execute();

  const index = (name: string) => db.schema.createIndex(`record_changes_${name}`).on('record_changes');
  if (isPostgres) await index('in_order').column('position').execute();
  await index('by_patient').columns(['patient_id', 'position']).execute();
  await index('replaceable').column('record_id').where(sql.ref('is_replaceable'), '=', 1).execute();

  await db.schema
    .createTable('change_log')
    .addColumn('id', 'text', key)
    .addColumn('restore_id', 'text', required)
    .execute();
}
