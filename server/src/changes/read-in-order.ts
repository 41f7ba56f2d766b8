import { id } from '@telehf/domain/wire';
import * as z from 'zod';

import type { Store } from '../db/store';
import type { RecordChangeRow } from '../db/tables/changes';
import { readPage } from '../http/paging';
import { ERASURE, FEED_TABLES } from './log';
import { firstUnseen, type Progress, progress, readProgress } from './progress';

/** A reader goes in passes. Each takes what was committed when it began, over as many pages as that needs. */
export const bookmark = z.object({ seen: progress, pass: z.object({ until: progress, page: z.string() }).optional() });
export type Bookmark = z.infer<typeof bookmark>;

export type Change = Pick<RecordChangeRow, 'patient_id' | 'record_table' | 'record_id'>;

/** The next page of the whole programme's changes to the feed's tables. It is empty only if nothing is left. */
export async function readChangesInOrder(
  store: Store,
  { seen, pass }: Bookmark,
  limit: number,
): Promise<{ changes: Change[]; bookmark: Bookmark }> {
  const until: Progress = pass?.until ?? (await readProgress(store));
  const [[seenBefore, unseen], [committedBefore, uncommitted]] = [seen, until];
  const query = store.db
    .selectFrom('record_changes')
    .select(['patient_id', 'record_table', 'record_id'])
    .where('record_table', 'in', [...FEED_TABLES, ERASURE])
    .where('position', '>=', firstUnseen(seen))
    .where('position', '<', committedBefore)
    .where((row) => row.or([row('position', '>=', seenBefore), ...unseen.map((open) => row('position', '=', open))]))
    .where((row) => row.and(uncommitted.map((open) => row('position', '!=', open))));
  const { items, next } = await readPage(query, { cursor: pass?.page, limit }, [
    ['position', z.int()],
    ['record_id', id],
  ]);
  // What was left of the pass has been written again since, and so belongs to the next.
  if (pass && items.length === 0) return readChangesInOrder(store, { seen: until }, limit);
  return { changes: items, bookmark: next ? { seen, pass: { until, page: next } } : { seen: until } };
}
