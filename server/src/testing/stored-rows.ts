import { listTables, untyped, type Values } from '../backup/tables';
import type { Db } from '../db/store';
import { CHANGE_TABLES } from '../db/tables/changes';

/** Every row of every table that the database itself lists. */
export async function storedRows(db: Db): Promise<Record<string, Values[]>> {
  const rows: Record<string, Values[]> = {};
  for (const table of [...(await listTables(untyped(db))).map((each) => each.table), ...CHANGE_TABLES])
    rows[table] = await untyped(db).selectFrom(table).selectAll().execute();
  return rows;
}
