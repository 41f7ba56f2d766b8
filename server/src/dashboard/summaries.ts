import { rankOf } from '@telehf/domain/alerts/ranking';
import type { PatientDetail, PatientSummary } from '@telehf/domain/dashboard/schemas';
import { toInstant, toOptionalInstant } from '@telehf/domain/time';
import { toKilograms } from '@telehf/domain/vitals/weight';

import { loadPeople } from '../accounts/people';
import { summariseAlerts } from '../alerts/present';
import type { Moment } from '../calendar';
import { currentSummary } from '../clinical-summary/summaries';
import { countedEntries } from '../db/counted-entries';
import type { Db } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import type { VitalEntryRow } from '../db/tables/vitals';
import { valuesOf } from '../db/vital-columns';
import { currentStays } from '../hospital-stays/queries';
import { notFound } from '../http/errors';
import { thresholdsOf } from '../patients/threshold-columns';
import { parseSigns } from '../patients/worsening';
import { openRechecks } from '../triage/rechecks';
import { nextVisitStarts } from '../visits/next-visits';
import { sparklineWeighings, weightChanges } from './weights';

function byPatient<Row extends { patient_id: string }>(rows: readonly Row[]): (patientId: string) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.patient_id);
    if (group) group.push(row);
    else groups.set(row.patient_id, [row]);
  }
  return (patientId) => groups.get(patientId) ?? [];
}

function lastEntries(db: Db, patientIds: string[]): Promise<VitalEntryRow[]> {
  const lastIds = db
    .selectFrom('patients')
    .select((patient) =>
      countedEntries(db)
        .select('vital_entries.id')
        .where('patient_id', '=', patient.ref('patients.id'))
        .orderBy('measured_at', 'desc')
        .limit(1)
        .as('id'),
    )
    .where('patients.id', 'in', patientIds);
  return db.selectFrom('vital_entries').selectAll().where('id', 'in', lastIds).execute();
}

/** What a row of the list shows, in a fixed number of queries. The caller has checked who may see these patients. */
export async function summarisePatients(
  db: Db,
  patients: readonly PatientRow[],
  moment: Moment,
): Promise<PatientSummary[]> {
  if (patients.length === 0) return [];
  const ids = patients.map((patient) => patient.id);
  const alerts = await db
    .selectFrom('alerts')
    .selectAll()
    .where('patient_id', 'in', ids)
    .where('status', 'in', ['open', 'escalated'])
    .execute();
  alerts.sort((a, b) => rankOf(a) - rankOf(b) || a.created_at - b.created_at || a.id.localeCompare(b.id));

  const alertsOf = byPatient(await summariseAlerts(db, alerts));
  const weighingsOf = byPatient(await sparklineWeighings(db, ids, moment.now));
  const nextVisits = await nextVisitStarts(db, ids, moment.now);
  const stays = await currentStays(db, ids, moment);
  const lastEntryOf = byPatient(await lastEntries(db, ids));
  const watchedIds = patients.flatMap(({ id, recheck_on }) => (recheck_on ? id : []));
  const rechecksOf = byPatient(await openRechecks(db, watchedIds, moment));
  const personOf = await loadPeople(
    db,
    patients.map((patient) => patient.profile_id),
  );

  return patients.map(({ id, profile_id, code, region, status, assistant_id, worsening_signs, worsening_from }) => {
    const signs = parseSigns(worsening_signs);
    const [last] = lastEntryOf(id);
    return {
      ...{ id, code, region, status, assistant_id },
      display_name: personOf(profile_id).display_name,
      alerts: alertsOf(id),
      last_entry: last ? { ...valuesOf(last), measured_at: toInstant(last.measured_at) } : null,
      recent_weights: weighingsOf(id).map(({ measured_at, weight_tenths }) => ({
        measured_at: toInstant(measured_at),
        weight_kg: toKilograms(weight_tenths),
      })),
      next_visit_at: toOptionalInstant(nextVisits.get(id) ?? null),
      hospital_stay: stays.get(id) ?? null,
      rechecks: rechecksOf(id),
      worsening: signs.map(({ reason }) => reason),
      worsening_signs: signs,
      worsening_seen_until: worsening_from !== null && worsening_from > moment.now ? toInstant(worsening_from) : null,
    };
  });
}

export async function describePatient(db: Db, patient: PatientRow, moment: Moment): Promise<PatientDetail> {
  const [summary] = await summarisePatients(db, [patient], moment);
  if (!summary) throw notFound('patient');
  const { phone, diagnosis_date, discharge_date, assistant_id, diagnosing_specialist_id } = patient;
  const personOf = await loadPeople(db, [assistant_id, diagnosing_specialist_id]);
  return {
    ...summary,
    ...{ phone, diagnosis_date, discharge_date },
    assistant: personOf(assistant_id),
    diagnosing_specialist: personOf(diagnosing_specialist_id),
    thresholds: thresholdsOf(patient),
    clinical_summary: await currentSummary(db, patient.id),
    weight_change_kg: await weightChanges(db, patient.id),
  };
}
