import { DAY, HOUR, toInstant } from '@telehf/domain/time';
import { type Kysely, sql } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';

import { key, mayReferTo, refersTo, required } from './constraints';

const WIDEST_ZONE_OFFSET = 14 * HOUR;

interface Pause {
  alert_id: string;
  patient_id: string;
  paused_until: string;
  quiet_until: number | null;
  taken_by: string;
  taken_at: number;
  next_reading_at: number | null;
  next_pause_at: number | null;
}

/** The stay begins on the day that the pause was set, since nothing stored says more. */
async function turnIntoStay(db: Kysely<unknown>, pause: Pause): Promise<void> {
  // A migration is not told the programme's time zone, but a pause that still stands ends at its midnight.
  const offset = Date.parse(pause.paused_until) + DAY - (pause.quiet_until ?? 0);
  const stands = Math.abs(offset) <= WIDEST_ZONE_OFFSET;
  const dayOf = (at: number): string => toInstant(at + (stands ? offset : 0)).slice(0, 10);
  const withinPause = (at: number | null): string =>
    at !== null && dayOf(at) < pause.paused_until ? dayOf(at) : pause.paused_until;
  const admittedOn = withinPause(pause.taken_at);

  await sql`
    insert into hospital_stays
      (id, patient_id, admitted_on, expected_until, home_readings_from, home_reading_on, revision, created_by, created_at)
    values (${timeOrderedId()}, ${pause.patient_id}, ${admittedOn}, ${withinPause(pause.next_pause_at)}, ${pause.taken_at},
      ${pause.next_reading_at === null ? null : dayOf(pause.next_reading_at)}, 1, ${pause.taken_by}, ${pause.taken_at})
  `.execute(db);
  if (!stands) return;
  const afterThreeWholeDays = Date.parse(admittedOn) + 4 * DAY - offset;
  await sql`update alerts set quiet_until = ${afterThreeWholeDays} where id = ${pause.alert_id}`.execute(db);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('hospital_stays')
    .addColumn('id', 'text', key)
    .addColumn('patient_id', 'text', refersTo('patients'))
    .addColumn('admitted_on', 'text', required)
    .addColumn('expected_until', 'text')
    .addColumn('discharged_on', 'text')
    .addColumn('for_heart_failure', 'integer')
    .addColumn('home_readings_from', 'bigint', required)
    .addColumn('home_reading_on', 'text')
    .addColumn('revision', 'integer', required)
    .addColumn('created_by', 'text', refersTo('profiles'))
    .addColumn('created_at', 'bigint', required)
    .addColumn('changed_by', 'text', mayReferTo('profiles'))
    .addColumn('changed_at', 'bigint')
    .addColumn('removed_by', 'text', mayReferTo('profiles'))
    .addColumn('removed_at', 'bigint')
    .execute();
  await db.schema
    .createIndex('hospital_stays_by_patient')
    .on('hospital_stays')
    .columns(['patient_id', 'admitted_on'])
    .execute();
  await db.schema
    .createIndex('missing_data_by_patient')
    .on('alerts')
    .columns(['patient_id', 'status'])
    .where(sql.ref('kind'), '=', 'missing_data')
    .execute();

  const { rows: pauses } = await sql<Pause>`
    select alert_id, patient_id, paused_until, quiet_until, taken_by, taken_at,
      (select min(measured_at) from vital_entries
        where vital_entries.patient_id = alerts.patient_id and measured_at >= taken_at) as next_reading_at,
      lead(taken_at) over (partition by patient_id order by taken_at) as next_pause_at
    from alert_steps join alerts on alerts.id = alert_id
    where paused_until is not null
    order by taken_at
  `.execute(db);
  for (const pause of pauses) await turnIntoStay(db, pause);
}
