import { type Kysely, sql } from 'kysely';

import type { Db } from '../db/store';
import { CHANGE_TABLES } from '../db/tables/changes';
import type { Heading, Row } from './file';

export type Values = Record<string, Row[number]>;
/** A database whose tables are known only at run time. */
export type AnyDb = Kysely<Record<string, Values>>;

export function untyped(db: Db): AnyDb {
  return db as unknown as AnyDb;
}

/** Every table that holds the programme's data, as the database itself lists them. */
export async function listTables(db: AnyDb): Promise<Heading[]> {
  const tables = await db.introspection.getTables();
  const ownSchema = tables.some((table) => table.schema)
    ? (await sql<{ name: string }>`select current_schema() as name`.execute(db)).rows[0]?.name
    : undefined;
  return tables
    .filter(({ name, schema, isView }) => !isView && schema === ownSchema && !CHANGE_TABLES.includes(name))
    .map(({ name, columns }) => ({ table: name, columns: columns.map((column) => column.name) }));
}
