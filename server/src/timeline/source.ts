import type { Person } from '@telehf/domain/patients/people';
import { toInstant } from '@telehf/domain/time';
import type { TimelineEntry } from '@telehf/domain/timeline/schemas';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { loadPeople } from '../accounts/people';
import type { Moment } from '../calendar';
import type { Db } from '../db/store';

export type Place = [at: number, id: string, step: number];

/** What every source is asked for: the patient's newest `limit` entries before a place. */
export interface Scope extends Moment {
  db: Db;
  patientId: string;
  before?: Place;
  since?: number;
  limit: number;
}

export type Source = (scope: Scope) => Promise<TimelineEntry[]>;

interface Placed {
  at: number | null;
  id: string;
  step: number;
  author: string | null;
}

/** Tells apart the entries that one record makes. */
export function step(number: number): RawBuilder<number> {
  return sql.lit(number);
}

/** The rows of `query` that the scope asks for, each with what every entry has. */
export async function readEntries<Database, Table extends keyof Database, Row extends Placed>(
  { db, before, since = 0, limit }: Scope,
  query: SelectQueryBuilder<Database, Table, Row>,
): Promise<(Omit<Row, 'at'> & { at: string; by: Person | null })[]> {
  const { rows } = await sql<Row & { at: number }>`
    select * from ${query} as entry
    where at >= ${since} ${before ? sql`and (at, id, step) < (${sql.join(before)})` : sql``}
    order by at desc, id desc, step desc
    limit ${limit}`.execute(db);
  const personOf = await loadPeople(
    db,
    rows.map((row) => row.author),
  );
  return rows.map((row) => ({ ...row, at: toInstant(row.at), by: row.author ? personOf(row.author) : null }));
}
