import type { Kysely } from 'kysely';

import { key, mayReferTo, refersTo, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('covers')
    .addColumn('id', 'text', key)
    .addColumn('absent_id', 'text', refersTo('profiles'))
    .addColumn('stand_in_id', 'text', refersTo('profiles'))
    .addColumn('starts_at', 'bigint', required)
    .addColumn('ends_at', 'bigint', required)
    .addColumn('created_by', 'text', refersTo('profiles'))
    .addColumn('created_at', 'bigint', required)
    .addColumn('ended_by', 'text', mayReferTo('profiles'))
    .execute();
  await db.schema.createIndex('covers_by_end').on('covers').columns(['ends_at', 'id']).execute();
}
