import type { Page } from '@telehf/domain/wire';
import * as z from 'zod';

import { readCursor, toPage } from '../http/paging';

const position = z.tuple([z.int().min(0)]);

/** Pages a list that the content files keep short, and that is in memory anyway. */
export function pageOfShortList<Item>(
  items: Item[],
  { cursor, limit }: { cursor?: string; limit: number },
): Page<Item> {
  const [start] = readCursor(cursor, position) ?? [0];
  return toPage(items.slice(start), limit, () => [start + limit]);
}
