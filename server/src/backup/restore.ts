import { sql } from 'kysely';

import { systemClock } from '../clock';
import { flag } from '../db/columns';
import { refuseNewerRelease, schemaVersion } from '../db/migrate';
import { migrateStore } from '../db/open';
import type { Db, Store } from '../db/store';
import { type Heading, readLines, type Row, verify } from './file';
import { recordRestore } from './restores';
import { type AnyDb, listTables, untyped } from './tables';

/** Keeps one statement under the databases' limits on parameters. */
const ROWS_PER_INSERT = 200;
/** Any start fills these from the content files, so their rows are nobody's data. */
const CONTENT_TABLES = ['questionnaire_editions', 'disclaimer_editions'];

interface RestoreOptions {
  now?: number;
  /** Nothing has happened since the backup, as in a move, so nobody has to be confirmed. */
  isUnchanged?: boolean;
}

type Load = (db: Db) => Promise<void>;

/** One transaction in which rows may come in any order. References are checked at its end. */
const LOAD_THEN_CHECK: Record<Store['dialect'], (store: Store, load: Load) => Promise<void>> = {
  async sqlite(store, load) {
    await sql`pragma foreign_keys = off`.execute(store.db);
    try {
      await store.write(async ({ db }) => {
        await load(db);
        const { rows } = await sql`select 1 from pragma_foreign_key_check limit 1`.execute(db);
        if (rows.length > 0) throw new Error('The backup has rows that refer to missing ones');
      });
    } finally {
      await sql`pragma foreign_keys = on`.execute(store.db);
    }
  },
  postgres: (store, load) =>
    store.write(async ({ db }) => {
      const { rows: keys } = await sql<{ remove: string; add: string }>`
        select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
      for (const key of keys) await sql.raw(key.remove).execute(db);
      await load(db);
      for (const key of keys) await sql.raw(key.add).execute(db);
    }),
};

async function requireEmpty(db: AnyDb): Promise<void> {
  for (const { table } of await listTables(db)) {
    if (!CONTENT_TABLES.includes(table) && (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst())) {
      throw new Error(`This database holds data (in ${table}). Restore needs an empty one. Nothing was changed.`);
    }
  }
}

async function insertRows(db: AnyDb, file: string): Promise<number> {
  let heading: Heading = { table: '', columns: [] };
  const rows: Row[] = [];
  let total = 0;

  async function flush(): Promise<void> {
    if (rows.length === 0) return;
    total += rows.length;
    const { table, columns } = heading;
    const values = rows.splice(0).map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
    await db.insertInto(table).values(values).execute();
  }

  for await (const line of readLines(file)) {
    if (!Array.isArray(line)) {
      await flush();
      if (!('table' in line)) continue;
      heading = line;
      if (CONTENT_TABLES.includes(line.table)) await db.deleteFrom(line.table).execute();
    } else if (rows.push(line) === ROWS_PER_INSERT) await flush();
  }
  return total;
}

/** Fills an empty database, wholly or not at all, and then migrates it to this release. */
export async function restoreBackup(
  store: Store,
  file: string,
  { now = systemClock.now(), isUnchanged = false }: RestoreOptions = {},
): Promise<{ rows: number; backupMadeAt: string }> {
  const { schema, created_at } = await verify(file);
  refuseNewerRelease('backup', schema);
  const existing = await schemaVersion(store.db);
  refuseNewerRelease('database', existing);
  await requireEmpty(untyped(store.db));
  if (existing && existing > schema)
    throw new Error('This backup is from an older release. Restore it into a new database.');

  await migrateStore(store, schema);
  let rows = 0;
  await LOAD_THEN_CHECK[store.dialect](store, async (db) => {
    await requireEmpty(untyped(db));
    rows = await insertRows(untyped(db), file);
    await recordRestore(db, {
      backup_made_at: Date.parse(created_at),
      restored_at: now,
      needs_review: flag(!isUnchanged),
    });
  });
  await migrateStore(store);
  // Without statistics, PostgreSQL plans the first morning's queries for empty tables.
  if (store.dialect === 'postgres') await sql`analyze`.execute(store.db);
  return { rows, backupMadeAt: created_at };
}
