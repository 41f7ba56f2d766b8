import { type RawBuilder, sql } from 'kysely';

import type { Db, Store } from '../db/store';

type Load = (db: Db) => Promise<void>;

/** The statements that take a key or an index away, and that put it back. */
interface Removable {
  remove: string;
  add: string;
}

/** Holds the index of two million readings' ids, which arrive in no order. */
const SQLITE_CACHE_KIB = 128_000;

const SQLITE_INDEXES = sql<Removable>`
  select 'drop index "' || name || '"' as remove, sql as "add" from sqlite_master
  where type = 'index' and sql is not null order by rowid`;

const POSTGRES_REFERENCES_AND_INDEXES = sql<Removable>`
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
  from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
  union all
  select format('drop index %s', oid::regclass), pg_get_indexdef(oid)
  from pg_class where relkind = 'i' and relnamespace = current_schema()::regnamespace
    and oid not in (select conindid from pg_constraint)`;

async function loadWithout(removables: RawBuilder<Removable>, db: Db, load: Load): Promise<void> {
  const { rows } = await removables.execute(db);
  for (const { remove } of rows) await sql.raw(remove).execute(db);
  await load(db);
  for (const { add } of rows) await sql.raw(add).execute(db);
}

async function loadIntoSqlite(store: Store, load: Load): Promise<void> {
  const set = async (pragmas: string[]): Promise<void> => {
    for (const pragma of pragmas) await sql.raw(`pragma ${pragma}`).execute(store.db);
  };
  // Otherwise each index would be sorted wholly in memory.
  await set(['foreign_keys = off', 'temp_store = file', `cache_size = -${SQLITE_CACHE_KIB}`]);
  try {
    await store.write(async ({ db }) => {
      await loadWithout(SQLITE_INDEXES, db, load);
      const { rows } = await sql`select 1 from pragma_foreign_key_check limit 1`.execute(db);
      if (rows.length > 0) throw new Error('The backup has rows that refer to missing ones');
    });
  } finally {
    await set(['foreign_keys = on']);
  }
}

/**
 * One transaction in which rows may come in any order. References are checked and indexes built at its end, which is
 * several times quicker than row by row.
 */
export function loadInBulk(store: Store, load: Load): Promise<void> {
  if (store.dialect === 'sqlite') return loadIntoSqlite(store, load);
  return store.write(({ db }) => loadWithout(POSTGRES_REFERENCES_AND_INDEXES, db, load));
}
