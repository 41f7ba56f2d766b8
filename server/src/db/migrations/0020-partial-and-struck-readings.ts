import type { Kysely } from 'kysely';

import { key, mayReferTo, refersTo, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const table of ['vital_entries', 'vital_versions']) {
    for (const column of ['weight_tenths', 'systolic', 'diastolic', 'pulse']) {
      await db.schema
        .alterTable(table)
        .alterColumn(column, (value) => value.dropNotNull())
        .execute();
    }
  }
  const entries = db.schema.alterTable('vital_entries');
  await entries.addColumn('entered_by', 'text', mayReferTo('profiles')).execute();
  await entries.addColumn('struck', 'integer', (column) => column.notNull().defaultTo(0)).execute();

  await db.schema
    .createTable('vital_strikes')
    .addColumn('id', 'text', key)
    .addColumn('entry_id', 'text', refersTo('vital_entries'))
    .addColumn('reason', 'text', required)
    .addColumn('struck_by', 'text', refersTo('profiles'))
    .addColumn('struck_at', 'bigint', required)
    .addColumn('undone_by', 'text', mayReferTo('profiles'))
    .addColumn('undone_at', 'bigint')
    .execute();
  await db.schema.createIndex('vital_strikes_by_entry').on('vital_strikes').column('entry_id').execute();
}
