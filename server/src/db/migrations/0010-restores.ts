import type { Kysely } from 'kysely';

import { key, refersTo, required, unique } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('restores')
    .addColumn('id', 'text', key)
    .addColumn('position', 'integer', unique)
    .addColumn('backup_made_at', 'bigint', required)
    .addColumn('restored_at', 'bigint', required)
    .addColumn('needs_review', 'integer', required)
    .execute();

  await db.schema
    .createTable('waiting_accounts')
    .addColumn('profile_id', 'text', (column) => refersTo('profiles')(column).primaryKey())
    .execute();

  await db.schema
    .createTable('disclaimer_editions')
    .addColumn('version', 'integer', key)
    .addColumn('text', 'text', required)
    .execute();
}
