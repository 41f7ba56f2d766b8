import type { Kysely } from 'kysely';

import { key, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('sessions').addColumn('scope', 'text').execute();
  await db.schema
    .createTable('alert_mails')
    .addColumn('alert_id', 'text', (column) => key(column).references('alerts.id'))
    .addColumn('claimed_until', 'bigint', required)
    .addColumn('mailed_at', 'bigint')
    .execute();
  await db.schema.createIndex('alert_mails_by_time').on('alert_mails').column('mailed_at').execute();
}
