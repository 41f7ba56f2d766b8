import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import type { Store } from '../db/store';

/**
 * How far a reader has come: it has seen every position before `next`, but for the `open` ones. Those are PostgreSQL's
 * transactions that were still running. They commit in any order, so one number alone would pass over the slow ones.
 */
export const progress = z.tuple([z.int().describe('next'), z.array(z.int()).describe('open')]);
export type Progress = z.infer<typeof progress>;

export const NOTHING_SEEN: Progress = [Number.MIN_SAFE_INTEGER, []];

/** What the statement that selects this can see, in the form of PostgreSQL's snapshots: `oldest:next:open,open`. */
export const SNAPSHOT: Record<Store['dialect'], RawBuilder<string>> = {
  postgres: sql`pg_current_snapshot()::text`,
  sqlite: sql`(select ':' || (coalesce(max(position), 0) + 1) || ':' from record_changes)`,
};

export function parseSnapshot(snapshot: string): Progress {
  const [, next, open] = snapshot.split(':');
  return [Number(next), open ? open.split(',').map(Number) : []];
}

export async function readProgress({ db, dialect }: Pick<Store, 'db' | 'dialect'>): Promise<Progress> {
  const { snapshot } = await db.selectNoFrom(SNAPSHOT[dialect].as('snapshot')).executeTakeFirstOrThrow();
  return parseSnapshot(snapshot);
}

export function firstUnseen([next, open]: Progress): number {
  return Math.min(next, ...open);
}

export function hasSeen([next, open]: Progress, position: number): boolean {
  return position < next && !open.includes(position);
}
