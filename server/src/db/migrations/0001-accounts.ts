import type { Kysely } from 'kysely';

import { key, refersTo, required, unique } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('profiles')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', required)
    .addColumn('user_key', 'text', unique)
    .addColumn('role', 'text', required)
    .addColumn('display_name', 'text', required)
    .addColumn('search_text', 'text', required)
    .addColumn('password_hash', 'text', required)
    .addColumn('must_change_password', 'integer', required)
    .addColumn('active', 'integer', required)
    .addColumn('disclaimer_version', 'integer', required)
    .addColumn('locale', 'text')
    .addColumn('created_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('profiles_by_role').on('profiles').columns(['role', 'user_key']).execute();

  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', key)
    .addColumn('profile_id', 'text', refersTo('profiles'))
    .addColumn('expires_at', 'bigint', required)
    .addColumn('last_request_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('sessions_by_profile').on('sessions').column('profile_id').execute();

  await db.schema
    .createTable('password_failures')
    .addColumn('attempt_key', 'text', key)
    .addColumn('user_hash', 'text', required)
    .addColumn('failures', 'integer', required)
    .addColumn('last_failed_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('password_failures_by_user').on('password_failures').column('user_hash').execute();
}
