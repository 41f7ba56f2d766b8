import { type Kysely, sql } from 'kysely';

const WEIGHT_WINDOW = 72 * 60 * 60 * 1000;

export async function up(db: Kysely<unknown>): Promise<void> {
  const entries = db.schema.alterTable('vital_entries');
  await entries.renameColumn('measured_by', 'latest_measured_at').execute();
  await entries.addColumn('earliest_measured_at', 'bigint').execute();
  // `window_start` lay 72 hours before the earliest time that the entry could have been measured.
  await sql`
    update vital_entries set earliest_measured_at = window_start + ${sql.lit(WEIGHT_WINDOW)}
    where latest_measured_at is not null`.execute(db);
  // A client could name any last contact, and a time before 1970 may have no form that a list can show.
  await sql`update vital_entries set earliest_measured_at = 0 where earliest_measured_at < 0`.execute(db);
  await entries.dropColumn('window_start').execute();
  await db.schema
    .createIndex('vital_entries_of_uncertain_time')
    .on('vital_entries')
    .columns(['patient_id', 'latest_measured_at'])
    .where('latest_measured_at', 'is not', null)
    .execute();
}
