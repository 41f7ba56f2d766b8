import type { Kysely } from 'kysely';

import { key } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.createTable('unannounced_commits').addColumn('id', 'text', key).execute();
}
