// A patient's row keeps their last days in brief. So a new reading needs no look at the history to be judged for
// worsening, and the lists of worsening and silent patients each read one index.
import { DAY } from '@telehf/domain/time';
import { condenseDays, type DayValues, USUAL_WEIGHT_DAYS } from '@telehf/domain/worsening/rule';

import { dateOfDayNumber, dayNumberAt, type Moment } from '../calendar';
import { countedEntries } from '../db/counted-entries';
import { sharedQuery } from '../db/shared-query';
import type { Db, Store, Tx } from '../db/store';
import type { VitalEntryRow } from '../db/tables/vitals';
import { type LockedPatient, lockPatient } from './access';
import { judgeWorsening } from './worsening';

const PATIENTS_PER_COMMIT = 200;
/** Covers a day of any length, wherever in it a reading lies. */
const MARGIN = 2 * DAY;

type Entry = Pick<VitalEntryRow, 'measured_at' | 'weight_tenths' | 'wellbeing'>;

function toDayValues(entries: readonly Entry[], timeZone: string): DayValues[] {
  return entries.map((entry) => [dayNumberAt(entry.measured_at, timeZone), entry.weight_tenths, entry.wellbeing]);
}

const storeDays = sharedQuery<{ id: string; days: string; reportedOn: string }>(
  { id: 'text', days: 'text', reportedOn: 'text' },
  (db, asked) =>
    db
      .updateTable('patients')
      .from(asked)
      .set(({ ref }) => ({ recent_days: ref('asked.days'), reported_on: ref('asked.reportedOn') }))
      .whereRef('patients.id', '=', 'asked.id'),
);

async function keepDays(tx: Tx, patient: LockedPatient, values: DayValues[], moment: Moment): Promise<void> {
  const days = condenseDays(values);
  const json = JSON.stringify(days);
  const [lastDay] = days.at(-1) ?? [];
  if (json !== patient.recent_days) {
    const reportedOn = lastDay === undefined ? '' : dateOfDayNumber(lastDay);
    await storeDays(tx.db, [{ id: patient.id, days: json, reportedOn }]);
  }
  await judgeWorsening(tx, patient, days, moment);
}

/** The three weeks up to the last entry, and the day with an entry before those, however long ago. */
async function loadEntries(db: Db, patientId: string): Promise<Entry[]> {
  const entries = countedEntries(db).where('patient_id', '=', patientId);
  const latestFirst = entries.select('measured_at').orderBy('measured_at', 'desc').limit(1);
  const last = await latestFirst.executeTakeFirst();
  if (!last) return [];
  const start = last.measured_at - USUAL_WEIGHT_DAYS.to * DAY - MARGIN;
  const before = await latestFirst.where('measured_at', '<', start).executeTakeFirst();
  return entries
    .select(['measured_at', 'weight_tenths', 'wellbeing'])
    .where('measured_at', '>=', (before?.measured_at ?? start) - MARGIN)
    .execute();
}

/** Call after an entry has been edited, deleted or struck, or the limits have changed. */
export async function rebuildRecentDays(tx: Tx, patient: LockedPatient, moment: Moment): Promise<void> {
  await keepDays(tx, patient, toDayValues(await loadEntries(tx.db, patient.id), moment.timeZone), moment);
}

/** Call once new entries and their alerts are stored. */
export function addToRecentDays(
  tx: Tx,
  patient: LockedPatient,
  added: readonly Entry[],
  moment: Moment,
): Promise<void> {
  if (patient.recent_days === null) return rebuildRecentDays(tx, patient, moment);
  const kept: DayValues[] = JSON.parse(patient.recent_days);
  return keepDays(tx, patient, [...kept, ...toDayValues(added, moment.timeZone)], moment);
}

/** For the readings that an earlier release stored. */
export async function fillInRecentDays(store: Store, moment: Moment): Promise<void> {
  const patients = await store.db
    .selectFrom('patients')
    .select('id')
    .where('recent_days', 'is', null)
    .orderBy('id')
    .execute();
  while (patients.length > 0) {
    const group = patients.splice(0, PATIENTS_PER_COMMIT);
    await store.write(async (tx) => {
      for (const { id } of group) await rebuildRecentDays(tx, await lockPatient(tx, id), moment);
    });
  }
}
