import { setImmediate as nextLoopTurn } from 'node:timers/promises';

import { DAY } from '@telehf/domain/time';
import { type SelectQueryBuilder, sql } from 'kysely';

import { addDays, dateAt, type Moment } from '../calendar';
import { countedEntries, countedWeighings, lastWeighing } from '../db/counted-entries';
import { sharedQuery } from '../db/shared-query';
import type { Db, Store, Tx } from '../db/store';
import type { Tables } from '../db/tables';
import type { VitalEntryRow } from '../db/tables/vitals';
import { endPauseByReading, staysDuring, unendedStays } from '../hospital-stays/pause';
import { type LockedPatient, lockPatient } from '../patients/access';
import { raiseAlerts } from './raise';
import { silenceStart, SILENT_DAYS } from './silence';
import { takeStep } from './steps';

/** After a long outage the rest follow on the next runs, so that the start is not held up. */
const MOST_PER_RUN = 1000;
/** Other requests are served between these, and so wait for a few milliseconds at most. */
const PATIENTS_PER_LOOK = 200;
const PATIENTS_PER_COMMIT = 10;

/** A literal, since a parameter would rule out the partial index. */
const MISSING_DATA = sql.lit('missing_data' as const);
const NOT_CLOSED = ['open', 'acknowledged', 'escalated'] as const;

function silentPatients(db: Db, moment: Moment): SelectQueryBuilder<Tables, 'patients', { id: string }> {
  const since = silenceStart(moment);
  const firstDay = dateAt(since, moment.timeZone);
  const stays = staysDuring(db, firstDay, addDays(firstDay, SILENT_DAYS - 1));
  return db
    .selectFrom('patients')
    .select('patients.id')
    .where('patients.status', '!=', 'ended')
    .where('enrolled_at', '<', since)
    .where(({ eb, and, or, not, exists, selectFrom, ref }) => {
      const readings = countedEntries(db).select('measured_at').where('patient_id', '=', ref('patients.id'));
      const alertsInTheWay = selectFrom('alerts')
        .select('alerts.id')
        .whereRef('alerts.patient_id', '=', 'patients.id')
        .where('kind', '=', MISSING_DATA)
        .where((alert) =>
          alert.or([alert('alerts.status', 'in', ['open', 'escalated']), alert('quiet_until', '>', moment.now)]),
        );
      return and([
        not(
          exists(countedWeighings(db).where('patient_id', '=', ref('patients.id')).where('measured_at', '>=', since)),
        ),
        // The enrolment's discharge date may be a plan or a typo. Past a first try on the ward, a reading overrules it.
        or([
          eb('discharge_date', '<', firstDay),
          exists(readings.where('measured_at', '>=', eb('enrolled_at', '+', DAY))),
        ]),
        not(exists(stays.where('hospital_stays.patient_id', '=', ref('patients.id')))),
        not(exists(alertsInTheWay)),
      ]);
    });
}

/** Decides under the patient's lock, so that a reading or another server's timer cannot cross it. */
export async function raiseIfSilent(tx: Tx, patientId: string, moment: Moment): Promise<void> {
  const patient = await lockPatient(tx, patientId);
  if (!(await silentPatients(tx.db, moment).where('patients.id', '=', patientId).executeTakeFirst())) return;

  const last = await lastWeighing(tx.db, patientId);
  const measured_at = last?.measured_at ?? patient.enrolled_at;
  const dayNumber = (at: number): number => Date.parse(dateAt(at, moment.timeZone)) / DAY;
  const silence = { measured_at, value: dayNumber(moment.now) - dayNumber(measured_at) - 1, limit_value: SILENT_DAYS };
  await raiseAlerts(tx, patient, [{ ...silence, kind: 'missing_data', severity: 'low', source_id: null }], moment.now);
}

async function findSilentPatients(db: Db, moment: Moment): Promise<{ id: string }[]> {
  const silent: { id: string }[] = [];
  let lastId = '';
  while (silent.length < MOST_PER_RUN) {
    const next = db.selectFrom('patients').select('id').where('id', '>', lastId).orderBy('id');
    const ids = (await next.limit(PATIENTS_PER_LOOK).execute()).map(({ id }) => id);
    if (ids.length === 0) break;
    silent.push(...(await silentPatients(db, moment).where('patients.id', 'in', ids).orderBy('patients.id').execute()));
    lastId = ids.at(-1) ?? lastId;
    await nextLoopTurn();
  }
  return silent;
}

export async function raiseMissingData(store: Store, moment: Moment): Promise<void> {
  const silent = await findSilentPatients(store.db, moment);
  while (silent.length > 0) {
    const group = silent.splice(0, PATIENTS_PER_COMMIT);
    await store.write(async (tx) => {
      for (const { id } of group) await raiseIfSilent(tx, id, moment);
    });
  }
}

/** Nearly every reading has nothing to end, and learns so from this one query. */
const awaitingAReading = sharedQuery<{ patientId: string }, object>({ patientId: 'text' }, (db, asked) =>
  db
    .selectFrom(asked)
    .select('caller')
    .where(({ or, exists, ref }) => {
      const alerts = db
        .selectFrom('alerts')
        .select('id')
        .where('kind', '=', MISSING_DATA)
        .where('status', 'in', NOT_CLOSED.map(sql.lit));
      return or([
        exists(alerts.where('patient_id', '=', ref('asked.patientId'))),
        exists(unendedStays(db).where('patient_id', '=', ref('asked.patientId'))),
      ]);
    }),
);

/** Called whenever readings begin to count. Any of them ends a hospital stay's pause, but only a weight the alert. */
export async function closeMissingData(
  tx: Tx,
  patient: LockedPatient,
  readings: readonly Pick<VitalEntryRow, 'measured_at' | 'weight_tenths'>[],
  moment: Moment,
): Promise<void> {
  if ((await awaitingAReading(tx.db, [{ patientId: patient.id }])).length === 0) return;
  await endPauseByReading(tx, patient, Math.max(...readings.map((reading) => reading.measured_at)), moment.timeZone);
  const since = silenceStart(moment);
  if (!readings.some((reading) => reading.weight_tenths !== null && reading.measured_at >= since)) return;
  const alerts = await tx.db
    .selectFrom('alerts')
    .selectAll()
    .where('patient_id', '=', patient.id)
    .where('kind', '=', MISSING_DATA)
    .where('status', 'in', NOT_CLOSED)
    .execute();
  for (const alert of alerts) await takeStep(tx, patient, alert, { status: 'closed' }, moment);
}
