import { randomUUID } from 'node:crypto';

import type { ScheduleBody } from '@telehf/domain/visits/schemas';

import { lockProfile } from '../accounts/profiles';
import type { Moment } from '../calendar';
import type { Tx } from '../db/store';
import type { PatientRow } from '../db/tables/patients';
import type { VisitRow } from '../db/tables/visits';
import type { Actor } from '../http/actor';
import { conflict, invalid } from '../http/errors';
import { announceChange, type LockedPatient, lockPatient, requirePatient } from '../patients/access';
import { tellParties } from './change';
import { refuseBadStart, refuseOverlap, weeksLater } from './diary';

/** With the patient's assistant as its host. */
export function newVisit(patient: PatientRow, startsAt: number, durationMin: number, now: number): VisitRow {
  return {
    id: randomUUID(),
    patient_id: patient.id,
    assistant_id: patient.assistant_id,
    starts_at: startsAt,
    duration_min: durationMin,
    status: 'scheduled',
    revision: 0,
    series_id: null,
    created_at: now,
    patient_joined_at: null,
    assistant_joined_at: null,
    note: null,
    follow_up: 0,
    noted_at: null,
    noted_by: null,
    by_phone: 0,
    draft: null,
    draft_revision: 0,
    tentative: 0,
    moved_from: null,
    changed_at: null,
    first_connected_at: null,
    connected_since: null,
    disconnected_at: null,
    connected_ms: 0,
    was_cut_off: 0,
  };
}

export async function lockParticipatingPatient(tx: Tx, actor: Actor, patientId: string): Promise<LockedPatient> {
  const patient = await lockPatient(tx, patientId, actor);
  if (patient.status === 'ended')
    throw invalid('visit_patient_ended', 'patient_id: This patient no longer takes part', 'patient_id');
  return patient;
}

/** A specialist schedules for themselves, and a stand-in for the assistant whom they cover. */
function hostOf(actor: Actor, patient: PatientRow): string {
  return actor.role === 'specialist' ? actor.id : patient.assistant_id;
}

/** Whether an earlier attempt, whose reply was lost, has made this visit. */
async function isRepeat({ db }: Tx, visit: VisitRow): Promise<boolean> {
  const made = await db.selectFrom('televisits').selectAll().where('id', '=', visit.id).executeTakeFirst();
  if (!made) return false;
  const isSame = (['patient_id', 'starts_at', 'duration_min'] as const).every((field) => made[field] === visit[field]);
  if (isSame && Boolean(made.series_id) === Boolean(visit.series_id)) return true;
  throw conflict('already_scheduled', 'A visit with this id was scheduled with other values');
}

/** Makes the whole series or none of it, and returns the first visit's id. */
export async function scheduleVisits(
  tx: Tx,
  actor: Actor,
  { id = randomUUID(), patient_id, starts_at, duration_min, weeks }: ScheduleBody,
  { now, timeZone }: Moment,
): Promise<string> {
  // The host too, or two patients could be given one slot at the same moment.
  await lockProfile(tx, hostOf(actor, await requirePatient(tx.db, patient_id, actor)));
  const patient = await lockParticipatingPatient(tx, actor, patient_id);
  const first = {
    ...newVisit(patient, Date.parse(starts_at), duration_min, now),
    id,
    assistant_id: hostOf(actor, patient),
    series_id: weeks > 1 ? randomUUID() : null,
  };
  if (await isRepeat(tx, first)) return id;
  refuseBadStart(first.starts_at, now);

  const visits = Array.from({ length: weeks }, (_, week) =>
    week === 0 ? first : { ...first, id: randomUUID(), starts_at: weeksLater(first.starts_at, week, timeZone) },
  );
  for (const [week, visit] of visits.entries()) await refuseOverlap(tx.db, visit, week);
  await tx.db.insertInto('televisits').values(visits).execute();
  for (const visit of visits) tellParties(tx, { patient, visit });
  announceChange(tx, patient);
  return id;
}
