import type { Kysely } from 'kysely';

import { key, refersTo, required, unique } from './constraints';

/** A restore also makes these in a database of an older schema, to be on record in the transaction that loads it. */
export async function createRestoreTables(db: Pick<Kysely<unknown>, 'schema'>): Promise<void> {
  await db.schema
    .createTable('restores')
    .ifNotExists()
    .addColumn('id', 'text', key)
    .addColumn('position', 'integer', unique)
    .addColumn('backup_made_at', 'bigint', required)
    .addColumn('restored_at', 'bigint', required)
    .addColumn('needs_review', 'integer', required)
    .execute();

  await db.schema
    .createTable('waiting_accounts')
    .ifNotExists()
    .addColumn('profile_id', 'text', (column) => refersTo('profiles')(column).primaryKey())
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createRestoreTables(db);
  await db.schema
    .createTable('disclaimer_editions')
    .addColumn('version', 'integer', key)
    .addColumn('text', 'text', required)
    .execute();
}
