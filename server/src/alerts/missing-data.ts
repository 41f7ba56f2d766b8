import { RANK } from '@telehf/domain/alerts/ranking';
import { DAY } from '@telehf/domain/time';
import type { SelectQueryBuilder } from 'kysely';

import { dateAt } from '../calendar';
import type { Db, Store, Tx } from '../db/store';
import type { Tables } from '../db/tables';
import type { PatientRow } from '../db/tables/patients';
import { lockPatient } from '../patients/access';
import { raiseAlerts } from './raise';
import { type Moment, silenceStart, SILENT_DAYS } from './silence';
import { takeStep } from './steps';

/** After a long outage the rest follow on the next runs, so that the start is not held up. */
const MOST_PER_RUN = 1000;
const PATIENTS_PER_COMMIT = 50;

function silentPatients(db: Db, moment: Moment): SelectQueryBuilder<Tables, 'patients', { id: string }> {
  const since = silenceStart(moment);
  return db
    .selectFrom('patients')
    .select('patients.id')
    .where('patients.status', '!=', 'ended')
    .where('enrolled_at', '<', since)
    .where(({ and, not, exists, selectFrom }) => {
      const readings = selectFrom('vital_entries')
        .select('measured_at')
        .whereRef('vital_entries.patient_id', '=', 'patients.id')
        .where('deleted', '=', 0);
      const alertsInTheWay = selectFrom('alerts')
        .select('alerts.id')
        .whereRef('alerts.patient_id', '=', 'patients.id')
        .where('kind', '=', 'missing_data')
        .where((alert) =>
          alert.or([
            alert('alerts.status', 'in', ['open', 'escalated']),
            alert.and([
              alert('quiet_until', '>', moment.now),
              // A patient who is home early and records again is watched again.
              not(exists(readings.where('measured_at', '>', alert.ref('handled_at').$notNull()))),
            ]),
          ]),
        );
      return and([not(exists(readings.where('measured_at', '>=', since))), not(exists(alertsInTheWay))]);
    });
}

/** Decides under the patient's lock, so that a reading or another server's timer cannot cross it. */
export async function raiseIfSilent(tx: Tx, patientId: string, moment: Moment): Promise<void> {
  const patient = await lockPatient(tx, patientId);
  if (!(await silentPatients(tx.db, moment).where('patients.id', '=', patientId).executeTakeFirst())) return;

  const last = await tx.db
    .selectFrom('vital_entries')
    .select('measured_at')
    .where('patient_id', '=', patientId)
    .where('deleted', '=', 0)
    .orderBy('measured_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  const measured_at = last?.measured_at ?? patient.enrolled_at;
  const dayNumber = (at: number): number => Date.parse(dateAt(at, moment.timeZone)) / DAY;
  const silence = { measured_at, value: dayNumber(moment.now) - dayNumber(measured_at) - 1, limit_value: SILENT_DAYS };
  await raiseAlerts(tx, patient, [{ ...silence, kind: 'missing_data', severity: 'low', source_id: null }], moment.now);
}

export async function raiseMissingData(store: Store, moment: Moment): Promise<void> {
  const silent = await silentPatients(store.db, moment).orderBy('patients.id').limit(MOST_PER_RUN).execute();
  while (silent.length > 0) {
    const group = silent.splice(0, PATIENTS_PER_COMMIT);
    await store.write(async (tx) => {
      for (const { id } of group) await raiseIfSilent(tx, id, moment);
    });
  }
}

/** Called with the patient locked, whenever readings have been stored. */
export async function closeMissingData(
  tx: Tx,
  patient: PatientRow,
  { measuredAt, ...moment }: Moment & { measuredAt: number },
): Promise<void> {
  if (patient.rank === RANK.none || measuredAt < silenceStart(moment)) return;
  const alerts = await tx.db
    .selectFrom('alerts')
    .selectAll()
    .where('patient_id', '=', patient.id)
    .where('status', 'in', ['open', 'escalated'])
    .where('kind', '=', 'missing_data')
    .execute();
  for (const alert of alerts) await takeStep(tx, patient, alert, { status: 'closed' }, moment);
}
