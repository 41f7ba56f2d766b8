import { randomUUID } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';

import type { Db, Store } from '../db/store';
import { parseSnapshot, SNAPSHOT } from './progress';
import { createTriggers, type WatchedTable } from './triggers';

/** The tables that are read from the log's very start. A phone that starts anew reads the tables themselves. */
export const FEED_TABLES = ['vital_entries', 'questionnaire_responses'] as const;

/** Stands in the place of a table's name for a patient who was erased. */
export const ERASURE = 'erasure';

export async function logErasure(db: Db, patientId: string): Promise<void> {
  await sql`
    insert into record_changes (patient_id, record_table, record_id, is_replaceable)
    values (${patientId}, ${ERASURE}, ${patientId}, 0)`.execute(db);
}

/** Has the feed send a patient's records again, since each of them carries the patient's code. */
export async function logFeedRecordsAgain(db: Db, patient_id: string): Promise<void> {
  for (const table of FEED_TABLES)
    await db
      .updateTable(table)
      .set((row) => ({ synced_at: row.ref('synced_at') }))
      .where('patient_id', '=', patient_id)
      .execute();
}

/** Before any that a write will be given. SQLite counts up by itself, and PostgreSQL's are transaction ids. */
const STORED_POSITION: Record<Store['dialect'], RawBuilder<unknown>> = {
  sqlite: sql`null`,
  postgres: sql`row_number() over (order by synced_at) - count(*) over () - 1`,
};

async function logStoredRecords({ db, dialect }: Pick<Store, 'db' | 'dialect'>): Promise<void> {
  const stored = FEED_TABLES.map(
    (table) => sql`select patient_id, ${sql.lit(table)} as record_table, id, synced_at from ${sql.table(table)}`,
  );
  await db.deleteFrom('record_changes').execute();
  await sql`
    insert into record_changes (position, patient_id, record_table, record_id, is_replaceable)
    select ${STORED_POSITION[dialect]}, patient_id, record_table, id, 0
    from (${sql.join(stored, sql` union all `)}) as stored order by synced_at`.execute(db);
}

/** A dump that PostgreSQL's own tools loaded into a new cluster holds positions which that one has yet to reach. */
async function isFromAnotherCluster({ db, dialect }: Pick<Store, 'db' | 'dialect'>): Promise<boolean> {
  const { last, snapshot } = await db
    .selectFrom('record_changes')
    .select((row) => [row.fn.max<number | null>('position').as('last'), SNAPSHOT[dialect].as('snapshot')])
    .executeTakeFirstOrThrow();
  const [next] = parseSnapshot(snapshot);
  return last !== null && last >= next;
}

/**
 * Has every later write to the watched tables logged, and returns the log's id. After an upgrade or a restore the log
 * begins anew, under a new id, which sends every reader back to the start.
 */
export function openChangeLog(store: Store, watched: readonly WatchedTable[], restoreId: string): Promise<string> {
  return store.write(async ({ db, locksRows }) => {
    const connection = { db, dialect: store.dialect };
    // Servers that start together take turns.
    if (locksRows) await sql`lock table change_log in exclusive mode`.execute(db);
    await createTriggers(connection, watched);
    const known = await db.selectFrom('change_log').selectAll().executeTakeFirst();
    if (known?.restore_id === restoreId && !(await isFromAnotherCluster(connection))) return known.id;

    const id = randomUUID();
    await logStoredRecords(connection);
    await db.deleteFrom('change_log').execute();
    await db.insertInto('change_log').values({ id, restore_id: restoreId }).execute();
    return id;
  });
}
