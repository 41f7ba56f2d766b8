import { toInstant } from '@telehf/domain/time';
import { sql } from 'kysely';

import { refuseNewerRelease, schemaVersion } from '../db/migrate';
import type { Db, Store } from '../db/store';
import { FORMAT, type Line, writeLines } from './file';
import { type AnyDb, listTables, untyped, type Values } from './tables';

const ROWS_PER_READ = 500;

type ReadTable = (db: AnyDb, table: string) => AsyncIterable<Values[]>;

const READ_TABLE: Record<Store['dialect'], ReadTable> = {
  async *sqlite(db, table) {
    const rows: Values[] = [];
    for await (const row of db.selectFrom(table).selectAll().stream()) {
      if (rows.push(row) === ROWS_PER_READ) yield rows.splice(0);
    }
    yield rows;
  },
  async *postgres(db, table) {
    await sql`declare backup no scroll cursor for select * from ${sql.table(table)}`.execute(db);
    let rows: Values[];
    do {
      ({ rows } = await sql<Values>`fetch ${sql.lit(ROWS_PER_READ)} from backup`.execute(db));
      yield rows;
    } while (rows.length > 0);
    await sql`close backup`.execute(db);
  },
};

async function writeSnapshot(snapshot: Db, readTable: ReadTable, file: string, now: number): Promise<number> {
  const schema = await schemaVersion(snapshot);
  if (!schema) throw new Error('This database holds no TeleHF programme');
  refuseNewerRelease('database', schema);
  const db = untyped(snapshot);
  let total = 0;

  async function* lines(header: Line): AsyncGenerator<Line[]> {
    yield [header];
    for (const heading of await listTables(db)) {
      yield [heading];
      for await (const rows of readTable(db, heading.table)) {
        total += rows.length;
        yield rows.map((row) => heading.columns.map((column) => row[column] ?? null));
      }
    }
    yield [{ total_rows: total }];
  }
  await writeLines(file, lines({ format: FORMAT, schema, created_at: toInstant(now) }));
  return total;
}

/** Streams one consistent snapshot, and holds up no server's writes. Returns the number of rows. */
export function createBackup({ db, dialect }: Store, file: string, now: number): Promise<number> {
  // On SQLite every transaction is a snapshot, and the level is ignored.
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((snapshot) => writeSnapshot(snapshot, READ_TABLE[dialect], file, now));
}
