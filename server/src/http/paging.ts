import type { Page, PageQuery } from '@telehf/domain/wire';
import { type Expression, type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import * as z from 'zod';

import { invalid } from './errors';

export function encodeCursor(content: unknown): string {
  return Buffer.from(JSON.stringify(content)).toString('base64url');
}

export function decodeCursor<Content>(cursor: string, content: z.ZodType<Content>): Content | undefined {
  try {
    return content.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return undefined;
  }
}

/** `rows` is the result of a query for `limit + 1`; the extra row only shows that there is a next page. */
export function toPage<Row>(rows: Row[], limit: number, sortKey: (row: Row) => (string | number)[]): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, next: last ? encodeCursor(sortKey(last)) : null };
}

/** The sort key of the last row of the previous page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  const content = decodeCursor(cursor, key);
  if (!content) throw invalid('invalid', 'cursor: Not a cursor of this list', 'cursor');
  return content;
}

/** What a list is sorted by, with the schema that a cursor's value for it has to meet. The last one is unique. */
export type SortKey<Database, Table extends keyof Database> = readonly (readonly [
  StringReference<Database, Table> | Expression<number>,
  z.ZodType<string | number>,
])[];

/** The page of `query` after the cursor. It costs the same anywhere in the list, given an index on the key. */
export async function readPage<Database, Table extends keyof Database, Row>(
  query: SelectQueryBuilder<Database, Table, Row>,
  { cursor, limit }: PageQuery,
  key: NoInfer<SortKey<Database, Table>>,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const columns = key.map(([column]) => (typeof column === 'string' ? sql.ref(column) : sql`${column}`));
  const after = readCursor(cursor, z.tuple(key.map(([, schema]) => schema) as [z.ZodType]));
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  const rest = after ? query.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(after)})`) : query;

  const rows = await columns
    .reduce((sorted, column) => sorted.orderBy(column, direction), rest)
    .select(columns.map((column, index) => column.as(`sort_${index}`)))
    .limit(limit + 1)
    .$castTo<Row & Record<string, string | number>>()
    .execute();
  return toPage(rows, limit, (row) => key.map((_, index) => row[`sort_${index}`] ?? ''));
}

/** Pages a list that is kept short, and is in memory anyway. */
export function pageOfShortList<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const [start] = readCursor(cursor, z.tuple([z.int().min(0)])) ?? [0];
  return toPage(items.slice(start), limit, () => [start + limit]);
}
