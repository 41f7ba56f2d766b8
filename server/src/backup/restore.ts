import { type CompiledQuery, sql } from 'kysely';

import { systemClock } from '../clock';
import { flag } from '../db/columns';
import { refuseNewerRelease, schemaVersion } from '../db/migrate';
import { migrateStore } from '../db/open';
import type { Store } from '../db/store';
import { loadInBulk } from './bulk-load';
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

async function requireEmpty(db: AnyDb): Promise<void> {
  for (const { table } of await listTables(db)) {
    if (!CONTENT_TABLES.includes(table) && (await db.selectFrom(table).selectAll().limit(1).executeTakeFirst())) {
      throw new Error(`This database holds data (in ${table}). Restore needs an empty one. Nothing was changed.`);
    }
  }
}

/** Building the statement costs more than running it, so that of a full batch is built once. */
function inserterFor(db: AnyDb, { table, columns }: Heading): (rows: Row[]) => Promise<unknown> {
  const blank = Object.fromEntries(columns.map((column) => [column, '']));
  const statementFor = (count: number): CompiledQuery =>
    db
      .insertInto(table)
      .values(Array.from({ length: count }, () => blank))
      .compile();
  const full = statementFor(ROWS_PER_INSERT);
  return (rows) => {
    if (rows.some((row) => row.length !== columns.length)) throw new Error(`The backup has a damaged row in ${table}`);
    const parameters = rows.flat();
    return db.executeQuery({ ...(rows.length === ROWS_PER_INSERT ? full : statementFor(rows.length)), parameters });
  };
}

async function insertRows(db: AnyDb, file: string): Promise<number> {
  let insert = inserterFor(db, { table: '', columns: [] });
  const rows: Row[] = [];
  let total = 0;

  async function flush(): Promise<void> {
    total += rows.length;
    if (rows.length > 0) await insert(rows.splice(0));
  }

  for await (const lines of readLines(file)) {
    for (const line of lines) {
      if (!Array.isArray(line)) {
        await flush();
        if (!('table' in line)) continue;
        insert = inserterFor(db, line);
        if (CONTENT_TABLES.includes(line.table)) await db.deleteFrom(line.table).execute();
      } else if (rows.push(line) === ROWS_PER_INSERT) await flush();
    }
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
  await loadInBulk(store, async (db) => {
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
