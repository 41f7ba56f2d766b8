import type { Page } from '@telehf/domain/wire';
import type * as z from 'zod';

import { invalid } from './errors';

/** `rows` is the result of a query for `limit + 1`; the extra row only shows that there is a next page. */
export function toPage<Row>(rows: Row[], limit: number, sortKey: (row: Row) => (string | number)[]): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, next: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null };
}

/** The sort key of the last row of the previous page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('invalid', 'cursor: Not a cursor of this list', 'cursor');
  }
}
